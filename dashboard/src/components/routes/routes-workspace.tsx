import type { RouteResponse } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { MapWorkspace, SidePanel } from '@/components/map-editor/map-workspace';
import { ZoneLayer } from '@/components/map/zone-layer';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import { useCheckpoints, useZones } from '@/lib/query/configuration';

import { RouteEditor } from './route-editor';
import { RoutesPanel } from './routes-panel';

/** The open editor. Without `route`, it adds a new one. */
export interface RouteSelection {
  route?: RouteResponse;
}

interface RoutesWorkspaceProps {
  selection: RouteSelection | undefined;
  onSelect: (selection: RouteSelection | undefined) => void;
}

function PanelContent({ selection, onSelect }: RoutesWorkspaceProps): ReactNode {
  const { data: checkpoints, error, refetch } = useCheckpoints();
  if (!checkpoints) {
    return (
      <SidePanel>
        <ListPlaceholder error={error} onRetry={refetch} />
      </SidePanel>
    );
  }
  if (!selection) {
    return <RoutesPanel checkpoints={checkpoints} onSelect={route => onSelect({ route })} />;
  }
  return (
    <RouteEditor
      route={selection.route}
      checkpoints={checkpoints}
      onClose={() => onSelect(undefined)}
    />
  );
}

export function RoutesWorkspace(props: RoutesWorkspaceProps): ReactNode {
  return (
    <MapWorkspace label="Map of routes">
      <ZoneLayer zones={useZones().data ?? []} />
      <PanelContent {...props} />
    </MapWorkspace>
  );
}
