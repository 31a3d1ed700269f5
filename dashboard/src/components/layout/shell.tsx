import type { ReactNode } from 'react';

import { SosBanner } from '@/components/alerts/sos-banner';
import { Toaster } from '@/components/ui/toaster';
import { TooltipProvider } from '@/components/ui/tooltip';
import { useAlertAnnouncements } from '@/lib/alerts/use-alert-announcements';

import { CollapsibleSidebar } from './collapsible-sidebar';

export function Shell({ children }: { children: ReactNode }): ReactNode {
  useAlertAnnouncements();
  return (
    <TooltipProvider delayDuration={200}>
      <div className="flex h-dvh flex-col">
        <SosBanner />
        <div className="flex min-h-0 flex-1">
          <CollapsibleSidebar />
          <main className="flex min-w-0 flex-1 flex-col">{children}</main>
        </div>
      </div>
      <Toaster />
    </TooltipProvider>
  );
}
