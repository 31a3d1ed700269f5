import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Screen, ScreenHeader } from '../../components/common';
import type { MainTabParams } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AssignedIssueList } from './AssignedIssueList';
import { ReportedIncidentList } from './ReportedIncidentList';

const SCOPES = [
  { value: 'assigned', label: 'Assigned to me' },
  { value: 'reported', label: 'Reported by me' },
] as const;

export function IssuesScreen({
  navigation,
  route,
}: BottomTabScreenProps<MainTabParams, 'Issues'>): ReactElement {
  const scope = route.params?.scope ?? 'assigned';
  return (
    <Screen>
      <ScreenHeader title="Issues" variant="root" />
      <View style={styles.scopes}>
        <ChipGroup
          label="Issues to show"
          options={SCOPES}
          value={scope}
          onChange={value => navigation.setParams({ scope: value })}
        />
      </View>
      {scope === 'assigned' ? <AssignedIssueList /> : <ReportedIncidentList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
