import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../navigation/routes';
import { radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { useSyncNotices } from './useSyncNotices';

/** The most serious sync notice, small enough to float over a map. */
export function SyncPill(): ReactElement | null {
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const [notice] = useSyncNotices();
  if (!notice) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('SyncQueue')} style={styles.touchTarget}>
      <View style={[styles.pill, { backgroundColor: colors.tints[notice.tone] }]}>
        <Icon name={notice.icon} size={18} color={notice.tone} />
        <AppText variant="label" color={notice.tone} maxFontSizeMultiplier={1.2}>
          {notice.title}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
