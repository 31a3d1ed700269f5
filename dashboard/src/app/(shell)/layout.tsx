'use client';

import type { ReactNode } from 'react';

import { SessionProvider } from '@/components/auth/session-provider';
import { Shell } from '@/components/layout/shell';
import { LiveProvider } from '@/lib/live/live-provider';
import { QueryProvider } from '@/lib/query/query-provider';

export default function ShellLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <QueryProvider>
      <SessionProvider>
        <LiveProvider>
          <Shell>{children}</Shell>
        </LiveProvider>
      </SessionProvider>
    </QueryProvider>
  );
}
