import { archiveRoute, type RouteResponse } from '@beatline/api-client';
import { Archive, CalendarPlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { ConfirmButton } from '@/components/map-editor/confirm-button';
import { NewScheduleDialog } from '@/components/schedule/form/new-schedule-dialog';
import { Button } from '@/components/ui/button';

interface RouteActionsProps {
  route: RouteResponse;
  onArchived: () => void;
}

export function RouteActions({ route, onArchived }: RouteActionsProps): ReactNode {
  const [isScheduling, setIsScheduling] = useState(false);
  return (
    <>
      {route.active && (
        <Button variant="secondary" onClick={() => setIsScheduling(true)}>
          <CalendarPlus />
          Assign
        </Button>
      )}
      <ConfirmButton
        icon={Archive}
        label="Archive route"
        dialogTitle={`Archive ${route.name}?`}
        dialogDescription="Its schedules will end and its upcoming rounds will be cancelled. Past patrols are kept."
        successMessage={`${route.name} archived`}
        resource="routes"
        sendRequest={() => archiveRoute({ path: { id: route.id } })}
        onDone={onArchived}
      />
      {isScheduling && (
        <NewScheduleDialog preset={{ routeId: route.id }} onClose={() => setIsScheduling(false)} />
      )}
    </>
  );
}
