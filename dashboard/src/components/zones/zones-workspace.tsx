import type { Position } from '@beatline/api-client';
import { type ReactNode, useMemo } from 'react';

import { FitView } from '@/components/map-editor/fit-view';
import { MapWorkspace } from '@/components/map-editor/map-workspace';
import { CheckpointLayer } from '@/components/map/checkpoint-layer';
import { ZoneLayer } from '@/components/map/zone-layer';
import { useCheckpoints, useZones } from '@/lib/query/configuration';

import { CheckpointEditor } from './checkpoint-editor';
import { type EditorSelectionProps, getSelectionExtent } from './selection';
import { SitePlanEditor } from './site-plan-editor';
import { ZoneEditor } from './zone-editor';
import { ZonesPanel } from './zones-panel';

function PanelContent({ selection, onSelect }: EditorSelectionProps): ReactNode {
  const closeEditor = (): void => onSelect(undefined);
  switch (selection?.tab) {
    case 'zones':
      return <ZoneEditor zone={selection.record} onClose={closeEditor} />;
    case 'checkpoints':
      return <CheckpointEditor checkpoint={selection.record} onClose={closeEditor} />;
    case 'plans':
      return <SitePlanEditor plan={selection.record} onClose={closeEditor} />;
    default:
      return <ZonesPanel onSelect={onSelect} />;
  }
}

interface ZonesWorkspaceProps extends EditorSelectionProps {
  /** The map moves to each new value. */
  importedPositions: Position[] | undefined;
}

export function ZonesWorkspace({
  selection,
  onSelect,
  importedPositions,
}: ZonesWorkspaceProps): ReactNode {
  // The open editor draws its own record.
  const editedId = selection?.record?.id;
  const zones = useZones().data?.filter(zone => zone.id !== editedId) ?? [];
  const checkpoints = useCheckpoints().data?.filter(({ id }) => id !== editedId) ?? [];
  const selectionExtent = useMemo(() => selection && getSelectionExtent(selection), [selection]);

  function selectZone(zoneId: string): void {
    onSelect({ tab: 'zones', record: zones.find(({ id }) => id === zoneId) });
  }

  function selectCheckpoint(checkpointId: string): void {
    onSelect({ tab: 'checkpoints', record: checkpoints.find(({ id }) => id === checkpointId) });
  }

  return (
    <MapWorkspace label="Map of zones and checkpoints" hiddenSitePlanId={editedId}>
      <FitView positions={importedPositions} />
      <FitView positions={selectionExtent} />
      <ZoneLayer zones={zones} onSelect={selection ? undefined : selectZone} />
      <CheckpointLayer
        checkpoints={checkpoints}
        onSelect={selection ? undefined : selectCheckpoint}
      />
      <PanelContent selection={selection} onSelect={onSelect} />
    </MapWorkspace>
  );
}
