import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyBadge } from '../../components/capture/AccuracyBadge';
import { AppText, IconTile } from '../../components/common';
import { DistanceBadge } from '../../components/patrol/DistanceBadge';
import type { RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import type { Fix } from '../../services/rules/fixes';
import { spacing } from '../../theme';
import { InstructionsBanner } from './InstructionsBanner';

interface CheckpointSummaryProps {
  checkpoint: RouteCheckpoint;
  fix: Fix | null;
  prompt: string;
}

export function CheckpointSummary({
  checkpoint,
  fix,
  prompt,
}: CheckpointSummaryProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <IconTile icon={checkpoint.number} size={48} />
        <View style={styles.text}>
          <AppText variant="heading">{checkpoint.name}</AppText>
          <AppText variant="caption" color="muted">
            {prompt}
          </AppText>
        </View>
      </View>
      {checkpoint.verificationMode !== 'qrOnly' && (
        <View style={styles.badges}>
          <DistanceBadge checkpoint={checkpoint} fix={fix} />
          <AccuracyBadge fix={fix} />
        </View>
      )}
      <InstructionsBanner text={checkpoint.instructions} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
