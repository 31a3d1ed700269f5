import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/common';
import { formatDateTime } from '../../formatting/time';
import type { Sos } from '../../stores/sosStore';

const STEP_APPEARANCES = {
  completed: { icon: 'check', tone: 'success' },
  pending: { icon: 'hourglass-empty', tone: 'neutral', subtitle: 'Waiting' },
  failed: { icon: 'close', tone: 'danger', subtitle: 'Not received' },
} as const;

export function SosSteps({ sos }: { sos: Sos }): ReactElement {
  const { completed, pending, failed } = STEP_APPEARANCES;
  const { stage, createdAt, acknowledgedAt, hasPosition } = sos;
  const positionText = hasPosition ? 'with your position' : 'no position, so say where you are';
  const creationStep = {
    ...completed,
    title: 'Raised on this phone',
    subtitle: `${formatDateTime(createdAt)} · ${positionText}`,
  };
  const deliveryStep = {
    ...(stage === 'sending' ? pending : { ...completed, subtitle: 'Received' }),
    title: 'Sent to the control room',
  };
  const acknowledgementStep = {
    ...(acknowledgedAt ? { ...completed, subtitle: formatDateTime(acknowledgedAt) } : pending),
    title: 'Seen by an admin',
  };
  const steps =
    stage === 'rejected'
      ? [creationStep, { ...deliveryStep, ...failed }]
      : [creationStep, deliveryStep, acknowledgementStep];

  return (
    <View>
      {steps.map((step, index) => (
        <ListRow key={step.title} {...step} index={index} rowCount={steps.length} />
      ))}
    </View>
  );
}
