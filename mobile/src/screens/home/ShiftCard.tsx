import type { ShiftSummary } from '@beatline/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button } from '../../components/common';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { DutyCard } from './DutyCard';
import { useShiftText } from './useShiftText';

export function ShiftCard({ shift }: { shift: ShiftSummary }): ReactElement {
  const navigation = useRootNavigation();
  const { duration, siteAndStart } = useShiftText(shift);
  return (
    <DutyCard
      action={
        <Button
          icon="directions-walk"
          label="Start patrol"
          onPress={() => navigation.navigate('PatrolStart')}
        />
      }
    >
      <View style={styles.row}>
        <View style={styles.status}>
          <Badge tone="success" icon="check-circle-outline" label="On duty" />
          <AppText variant="display">{duration}</AppText>
        </View>
        <Button
          variant="secondary"
          label="Check out"
          onPress={() => navigation.navigate('AttendanceCapture')}
          style={styles.checkOut}
        />
      </View>
      <AppText variant="caption" color="muted">
        {siteAndStart}
      </AppText>
    </DutyCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  status: { gap: spacing.xs },
  checkOut: { paddingHorizontal: spacing.lg },
});
