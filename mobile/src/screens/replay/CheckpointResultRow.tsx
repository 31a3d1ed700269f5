import type { ReactElement } from 'react';

import { AppText, ListRow, type RowPosition } from '../../components/common';
import { formatTime } from '../../formatting/time';
import type { CheckpointResult } from '../../services/records/patrols';

const METHOD_LABELS = { qr: 'QR', gps: 'GPS' };

interface CheckpointResultRowProps extends RowPosition {
  checkpoint: CheckpointResult;
  isPatrolActive: boolean;
}

export function CheckpointResultRow({
  checkpoint,
  isPatrolActive,
  ...rowPosition
}: CheckpointResultRowProps): ReactElement {
  const { name, number, visit } = checkpoint;
  if (visit) {
    const result = `${METHOD_LABELS[visit.method]} · ${formatTime(visit.at)}`;
    return (
      <ListRow
        {...rowPosition}
        title={name}
        icon="check"
        tone="success"
        trailing={<AppText color="muted">{result}</AppText>}
      />
    );
  }
  return isPatrolActive ? (
    <ListRow
      {...rowPosition}
      title={name}
      icon={number}
      tone="neutral"
      trailing={<AppText color="muted">Not yet</AppText>}
    />
  ) : (
    <ListRow
      {...rowPosition}
      title={name}
      icon="close"
      tone="danger"
      trailing={<AppText color="danger">Missed</AppText>}
    />
  );
}
