'use client';

import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { ErrorState } from '@/components/ui/error-state';

/** Replaces only the failed page, so that alerts and the SOS banner keep working. */
export default function ShellErrorPage({ error }: { error: Error }): ReactNode {
  return (
    <Page title="Something went wrong">
      <ErrorState error={error} onRetry={() => window.location.reload()} />
    </Page>
  );
}
