import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common';
import { DetailCard } from '../../components/records/DetailCard';
import { useSnapshot, useUser } from '../../hooks/useStores';
import { createStyleHook, radii, spacing } from '../../theme';

function getInitials(name: string): string {
  const letters = name.split(/\s+/).map(word => Array.from(word)[0]);
  return [letters[0], letters.slice(1).at(-1)].join('');
}

export function JobProfile(): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const companyName = useSnapshot()?.settings.companyName;
  return (
    <>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="figure" color="onFill" allowFontScaling={false}>
            {getInitials(user.name)}
          </AppText>
        </View>
        <View style={styles.names}>
          <AppText variant="heading">{user.name}</AppText>
          <AppText color="muted">{user.jobTitle}</AppText>
        </View>
      </View>
      <View style={styles.details}>
        <DetailCard
          details={[
            { label: 'Employee ID', value: user.employeeId },
            { label: 'Company', value: companyName },
            { label: 'Department', value: user.department },
            { label: 'Work phone', value: user.phoneWork },
            { label: 'Email', value: user.email },
          ]}
        />
        <AppText variant="caption" color="muted">
          Only your admin can change these details.
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  names: { flex: 1 },
  details: { gap: spacing.sm },
}));
