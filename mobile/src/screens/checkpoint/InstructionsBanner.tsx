import type { ReactElement } from 'react';

import { Banner } from '../../components/common';

export function InstructionsBanner({ text }: { text: string | null }): ReactElement | null {
  return text ? <Banner tone="neutral" icon="info-outline" message={text} /> : null;
}
