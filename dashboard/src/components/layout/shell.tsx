import type { ReactNode } from 'react';

import { Toaster } from '@/components/ui/toaster';
import { TooltipProvider } from '@/components/ui/tooltip';

import { CollapsibleSidebar } from './collapsible-sidebar';

export function Shell({ children }: { children: ReactNode }): ReactNode {
  return (
    <TooltipProvider delayDuration={200}>
      <div className="flex h-dvh flex-col">
        <div className="flex min-h-0 flex-1">
          <CollapsibleSidebar />
          <main className="flex min-w-0 flex-1 flex-col">{children}</main>
        </div>
      </div>
      <Toaster />
    </TooltipProvider>
  );
}
