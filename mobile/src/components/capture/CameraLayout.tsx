import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cameraColors, spacing } from '../../theme';
import { AppText, FocusedStatusBar, IconButton } from '../common';

interface CameraLayoutProps {
  title: string;
  /** A `PhotoView`, a `ScannerView` or an image. */
  preview: ReactNode;
  /** A `BottomPanel`. */
  children: ReactNode;
}

export function CameraLayout({ title, preview, children }: CameraLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <View style={styles.preview}>
        <View style={StyleSheet.absoluteFill}>{preview}</View>
        <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
          <IconButton icon="close" label="Close" color="onFill" onPress={navigation.goBack} />
          <AppText
            variant="heading"
            color="onFill"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraColors.background },
  // Long or large text scrolls inside the panel instead of covering the viewfinder.
  preview: { flex: 1, minHeight: '48%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: cameraColors.scrim,
  },
  title: { flex: 1 },
});
