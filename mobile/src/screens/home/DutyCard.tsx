import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, Card } from '../../components/common';
import { ReportIncidentButton } from '../../components/records/ReportIncidentButton';
import { spacing } from '../../theme';

interface DutyCardProps {
  /** The primary button of the current duty state. */
  action: ReactElement;
  children: ReactNode;
}

export function DutyCard({ action, children }: DutyCardProps): ReactElement {
  return (
    <Card isRaised>
      <View style={styles.summary}>{children}</View>
      <ButtonRow>
        {action}
        <ReportIncidentButton />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
