'use client';

import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { ScheduleFilters, useScheduleFilters } from '@/components/schedule/schedule-filters';
import {
  NewScheduleDialog,
  type SchedulePreset,
} from '@/components/schedule/form/new-schedule-dialog';
import { ScheduleTable } from '@/components/schedule/schedule-table';
import { WeekView } from '@/components/schedule/week/week-view';
import { Button } from '@/components/ui/button';
import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { mergeClassNames } from '@/lib/class-names';
import { setUrlParams, useUrlParam } from '@/lib/hooks/use-url-params';

export default function SchedulePage(): ReactNode {
  const tab = useUrlParam('tab') === 'recurring' ? 'recurring' : 'week';
  const { userId, routeId } = useScheduleFilters();
  const [formPreset, setFormPreset] = useState<SchedulePreset>();
  const addButton = (
    <Button onClick={() => setFormPreset({ userId, routeId })}>
      <Plus />
      Schedule rounds
    </Button>
  );
  return (
    <Page title="Schedule" actions={addButton}>
      <Tabs
        className={mergeClassNames(tab === 'week' && 'flex h-full flex-col')}
        value={tab}
        onValueChange={value => setUrlParams({ tab: value })}
      >
        <div className="mb-4 flex flex-wrap justify-between gap-2">
          <TabsList aria-label="View">
            <TabsTrigger value="week">Week</TabsTrigger>
            <TabsTrigger value="recurring">Recurring schedules</TabsTrigger>
          </TabsList>
          <ScheduleFilters />
        </div>
        <TabsContent value="week" className="flex min-h-0 flex-col">
          <WeekView onAdd={setFormPreset} />
        </TabsContent>
        <TabsContent value="recurring">
          <ScheduleTable emptyAction={addButton} />
        </TabsContent>
      </Tabs>
      {formPreset && (
        <NewScheduleDialog preset={formPreset} onClose={() => setFormPreset(undefined)} />
      )}
    </Page>
  );
}
