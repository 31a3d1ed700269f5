'use client';

import type { ReactNode } from 'react';

import { CrashState } from '@/components/layout/crash-state';
import { StandalonePage } from '@/components/layout/standalone-page';

export default function RootErrorPage(): ReactNode {
  return (
    <StandalonePage title="Something went wrong">
      <CrashState />
    </StandalonePage>
  );
}
