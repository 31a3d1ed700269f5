import type { CheckpointResponse, RouteResponse } from '@beatline/api-client';
import { Route } from 'lucide-react';
import Link from 'next/link';
import { type ReactNode, useState } from 'react';

import { SearchFilter } from '@/components/filters/search-filter';
import { SidePanel } from '@/components/map-editor/map-workspace';
import { RecordList, type RowContent } from '@/components/map-editor/record-list';
import { CheckpointLayer } from '@/components/map/checkpoint-layer';
import { RouteLayer } from '@/components/map/route-layer';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { formatCount, formatDistance, formatDuration } from '@/lib/format';
import { useRoutes, useSites } from '@/lib/query/configuration';

import { computeLengthM, resolveCheckpoints } from './route-checkpoints';

function describeRoute(route: RouteResponse, checkpoints: CheckpointResponse[]): RowContent {
  const routeCheckpoints = resolveCheckpoints(route.checkpointIds, checkpoints);
  const details = [
    formatCount(routeCheckpoints.length, 'checkpoint'),
    formatDistance(computeLengthM(routeCheckpoints)),
    formatDuration(route.expectedMinutes),
  ];
  return {
    icon: Route,
    tone: route.active ? 'info' : 'neutral',
    description: details.join(' · '),
    badge: !route.active && <Badge>Inactive</Badge>,
  };
}

interface RoutesPanelProps {
  checkpoints: CheckpointResponse[];
  /** Called without a route to add one. */
  onSelect: (route?: RouteResponse) => void;
}

function EmptyStateAction({ checkpoints, onSelect }: RoutesPanelProps): ReactNode {
  const hasSites = useSites().length > 0;
  if (hasSites && checkpoints.length > 0) {
    return <Button onClick={() => onSelect()}>Build a route</Button>;
  }
  return (
    <Button asChild>
      <Link href={hasSites ? '/zones/?tab=checkpoints' : '/zones/'}>
        {hasSites ? 'Place checkpoints first' : 'Draw your site first'}
      </Link>
    </Button>
  );
}

export function RoutesPanel({ checkpoints, onSelect }: RoutesPanelProps): ReactNode {
  const routesQuery = useRoutes();
  const [highlightedId, setHighlightedId] = useState<string>();
  const visibleRoute =
    routesQuery.data?.find(({ id }) => id === highlightedId) ?? routesQuery.data?.at(0);
  const visibleCheckpointIds = visibleRoute?.checkpointIds ?? [];
  const emptyState = (
    <EmptyState
      icon={Route}
      title="No routes yet"
      description="A route is the list of checkpoints that a guard visits on one patrol."
      action={<EmptyStateAction checkpoints={checkpoints} onSelect={onSelect} />}
    />
  );
  return (
    <>
      <CheckpointLayer
        checkpoints={checkpoints.filter(({ id }) => !visibleCheckpointIds.includes(id))}
      />
      <RouteLayer checkpoints={resolveCheckpoints(visibleCheckpointIds, checkpoints)} />
      <SidePanel>
        <div className="border-b p-4">
          <SearchFilter label="Find a route" className="w-full" />
        </div>
        <RecordList
          query={routesQuery}
          highlightedId={visibleRoute?.id}
          onHighlight={route => setHighlightedId(route.id)}
          emptyState={emptyState}
          describeRecord={route => describeRoute(route, checkpoints)}
          onSelect={onSelect}
        />
      </SidePanel>
    </>
  );
}
