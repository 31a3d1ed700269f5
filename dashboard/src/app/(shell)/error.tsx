'use client';

import type { ReactNode } from 'react';

import { CrashState } from '@/components/layout/crash-state';
import { Page } from '@/components/layout/page';

/** Replaces only the failed page, so that alerts and the SOS banner keep working. */
export default function ShellErrorPage(): ReactNode {
  return (
    <Page title="Something went wrong">
      <CrashState />
    </Page>
  );
}
