import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `root` is a large title with no button, for a screen that has no predecessor. */
  variant?: 'back' | 'close' | 'root';
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isRoot = variant === 'root';
  return (
    <View style={[!isRoot && styles.surface, { paddingTop: insets.top }]}>
      <View style={[styles.row, isRoot && styles.rootRow]}>
        {variant === 'back' && (
          <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
        )}
        {variant === 'close' && (
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        )}
        <AppText
          variant={isRoot ? 'display' : 'heading'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        <View>{trailing}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  surface: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  rootRow: { paddingLeft: spacing.lg, paddingVertical: spacing.sm, minHeight: 48 },
  title: { flex: 1 },
}));
