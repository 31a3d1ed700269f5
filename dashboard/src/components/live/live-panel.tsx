import type { ReactNode } from 'react';

import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { useMediaQuery } from '@/lib/hooks/use-media-query';

interface LivePanelProps {
  alertFeed: ReactNode;
  staffList: ReactNode;
}

/** Both lists beside the map, or one at a time below it on a phone. */
export function LivePanel({ alertFeed, staffList }: LivePanelProps): ReactNode {
  if (useMediaQuery('(width >= 48rem)')) {
    return (
      <div className="flex w-72 shrink-0 flex-col border-l bg-surface xl:w-85">
        <div className="flex max-h-[45%] shrink-0 flex-col border-b">{alertFeed}</div>
        {staffList}
      </div>
    );
  }
  return (
    <Tabs defaultValue="staff" className="flex min-h-0 flex-2 flex-col border-t bg-surface">
      <TabsList className="mx-4 mt-2">
        <TabsTrigger value="staff">Guards</TabsTrigger>
        <TabsTrigger value="alerts">Alerts</TabsTrigger>
      </TabsList>
      <TabsContent value="staff" className="flex min-h-0 flex-1 flex-col">
        {staffList}
      </TabsContent>
      <TabsContent value="alerts" className="flex min-h-0 flex-1 flex-col">
        {alertFeed}
      </TabsContent>
    </Tabs>
  );
}
