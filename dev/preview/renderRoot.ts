import './base.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(element: ReactElement): void {
  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'root';
  createRoot(container).render(element);
}
