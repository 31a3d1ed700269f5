import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WAITING_FOR_GPS } from '../../components/capture/LocationSummary';
import { AppText, IconButton } from '../../components/common';
import { SosButton } from '../../components/sos/SosButton';
import { formatAccuracy } from '../../formatting/quantities';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { usePermission } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import { isAccurate } from '../../services/rules/fixes';
import { createStyleHook, radii, shadows, sizes, spacing } from '../../theme';

function useTrackingStatus(): { text: string; hasAccurateFix: boolean } {
  const fix = useCurrentFix();
  if (usePermission('location') !== 'granted') {
    return { text: 'Not tracking', hasAccurateFix: false };
  }
  return fix && isAccurate(fix)
    ? { text: `Tracking · GPS ${formatAccuracy(fix.accuracyM)}`, hasAccurateFix: true }
    : { text: WAITING_FOR_GPS.title, hasAccurateFix: false };
}

export function PatrolTopBar({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const status = useTrackingStatus();
  return (
    <View style={styles.container}>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={styles.row}>
        <IconButton isFloating icon="arrow-back" label="Back" onPress={navigation.goBack} />
        <View style={styles.pill}>
          <AppText
            variant="bodyStrong"
            role="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={status.hasAccurateFix ? 'muted' : 'warning'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {status.text}
          </AppText>
        </View>
        <SosButton />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { position: 'absolute', top: 0, left: 0, right: 0 },
  // Keeps the status bar legible over any site plan.
  statusBarScrim: { backgroundColor: colors.surface, opacity: 0.7 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  pill: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
