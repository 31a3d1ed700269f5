import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/common';
import { formatDateTime } from '../../formatting/time';
import type { Sos } from '../../stores/sosStore';

export function SosSteps({ sos }: { sos: Sos }): ReactElement {
  const isDelivered = sos.stage === 'delivered' || sos.stage === 'acknowledged';
  // A step without `detail` has not happened.
  const steps = [
    {
      title: 'Raised on this phone',
      detail: `${formatDateTime(sos.createdAt)} · ${sos.hasPosition ? 'with your position' : 'no position, so say where you are'}`,
    },
    { title: 'Sent to the control room', detail: isDelivered ? 'Received' : null },
    { title: 'Seen by an admin', detail: sos.acknowledgedAt && formatDateTime(sos.acknowledgedAt) },
  ];
  return (
    <View>
      {steps.map(({ title, detail }, index) => (
        <ListRow
          key={title}
          index={index}
          rowCount={steps.length}
          icon={detail ? 'check' : 'hourglass-empty'}
          tone={detail ? 'success' : 'neutral'}
          title={title}
          subtitle={detail ?? 'Waiting'}
        />
      ))}
    </View>
  );
}
