import type { ReactElement } from 'react';

import { formatAccuracy } from '../../formatting/quantities';
import { isAccurate, type Fix } from '../../services/rules/fixes';
import { Badge } from '../common';

export function AccuracyBadge({ fix }: { fix: Fix | null }): ReactElement {
  if (fix === null) {
    return <Badge tone="warning" icon="gps-off" label="No GPS position" />;
  }
  const label = `GPS accuracy ${formatAccuracy(fix.accuracyM)}`;
  return isAccurate(fix) ? (
    <Badge tone="success" icon="gps-fixed" label={label} />
  ) : (
    <Badge tone="warning" icon="gps-not-fixed" label={label} />
  );
}
