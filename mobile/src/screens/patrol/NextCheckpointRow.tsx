import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, IconTile } from '../../components/common';
import { DistanceBadge } from '../../components/patrol/DistanceBadge';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useRootNavigation } from '../../navigation/routes';
import type { RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import { spacing } from '../../theme';

/** `checkpoint` is null once every checkpoint has been visited. */
export function NextCheckpointRow({
  checkpoint,
}: {
  checkpoint: RouteCheckpoint | null;
}): ReactElement {
  const navigation = useRootNavigation();
  const fix = useCurrentFix();
  return (
    <View style={styles.row}>
      <IconTile icon={checkpoint?.number ?? 'check'} tone={checkpoint ? 'info' : 'success'} />
      <View style={styles.text}>
        {checkpoint && (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            Next checkpoint
          </AppText>
        )}
        <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {checkpoint?.name ?? 'All checkpoints visited'}
        </AppText>
      </View>
      <View>{checkpoint && <DistanceBadge checkpoint={checkpoint} fix={fix} />}</View>
      <IconButton
        icon="format-list-numbered"
        label="All checkpoints"
        color="info"
        onPress={() => navigation.navigate('CheckpointList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.sm },
});
