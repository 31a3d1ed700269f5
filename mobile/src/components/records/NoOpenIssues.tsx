import type { ReactElement } from 'react';

import { EmptyState } from '../common';

export function NoOpenIssues(): ReactElement {
  return (
    <EmptyState
      icon="assignment-turned-in"
      title="No open issues"
      message="Issues your admin assigns to you show up here."
    />
  );
}
