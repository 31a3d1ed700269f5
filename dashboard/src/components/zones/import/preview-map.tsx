import type { ReactNode } from 'react';

import { BaseMap } from '@/components/map/base-map';
import { CheckpointLayer } from '@/components/map/checkpoint-layer';
import { ZoneLayer } from '@/components/map/zone-layer';
import { CHECKPOINT_DEFAULTS } from '@/lib/zones/options';

import type { ImportRow } from './use-import-rows';

export function PreviewMap({ rows }: { rows: ImportRow[] }): ReactNode {
  const zones = rows.flatMap(({ id, name, kind, positions }) =>
    kind === 'checkpoint'
      ? []
      : [{ id, name, kind, polygon: positions, center: null, radiusM: null }],
  );
  const checkpoints = rows
    .filter(row => row.kind === 'checkpoint')
    .map(({ id, name, positions }) => ({ id, name, ...positions[0], ...CHECKPOINT_DEFAULTS }));

  return (
    <BaseMap
      label="Map of the file"
      fitPositions={rows.flatMap(row => row.positions)}
      fitKey={String(rows.length)}
    >
      <ZoneLayer zones={zones} />
      <CheckpointLayer checkpoints={checkpoints} />
    </BaseMap>
  );
}
