'use client';

import type { ReactNode } from 'react';

import { StandalonePage } from '@/components/layout/standalone-page';
import { ErrorState } from '@/components/ui/error-state';

export default function RootErrorPage({ error }: { error: Error }): ReactNode {
  return (
    <StandalonePage title="Something went wrong">
      <ErrorState error={error} onRetry={() => window.location.reload()} />
    </StandalonePage>
  );
}
