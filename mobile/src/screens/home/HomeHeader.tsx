import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common';
import { SosButton } from '../../components/sos/SosButton';
import { formatDate } from '../../formatting/time';
import { useNowMs } from '../../hooks/useNowMs';
import { useUser } from '../../hooks/useStores';
import { createStyleHook, spacing } from '../../theme';

function getGreeting(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [firstName] = useUser().name.split(' ');
  const nowMs = useNowMs(60_000);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.text}>
        <AppText variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={1.3}>
          {formatDate(nowMs)}
        </AppText>
        <AppText
          variant="heading"
          color="onFill"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.greeting}
        >{`${getGreeting(nowMs)}, ${firstName}`}</AppText>
      </View>
      <SosButton />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  text: { flex: 1 },
  greeting: { fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
}));
