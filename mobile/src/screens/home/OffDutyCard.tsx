import type { ReactElement } from 'react';

import { AppText, Badge, Button } from '../../components/common';
import { useRootNavigation } from '../../navigation/routes';
import { DutyCard } from './DutyCard';

export function OffDutyCard(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <DutyCard
      action={
        <Button
          icon="login"
          label="Check in"
          onPress={() => navigation.navigate('AttendanceCapture')}
        />
      }
    >
      <Badge icon="bedtime" label="Off duty" />
      <AppText variant="title">You're not on shift</AppText>
      <AppText variant="caption" color="muted">
        Tracking starts only when you check in.
      </AppText>
    </DutyCard>
  );
}
