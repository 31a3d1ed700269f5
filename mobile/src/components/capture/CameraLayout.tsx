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
  /** Defaults to going back. */
  onClose?(): void;
}

export function CameraLayout({
  title,
  preview,
  children,
  onClose,
}: CameraLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <View style={styles.preview}>
        <View style={StyleSheet.absoluteFill}>{preview}</View>
        <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
          <IconButton
            icon="close"
            label="Close"
            color="onFill"
            onPress={onClose ?? navigation.goBack}
          />
          <AppText
            variant="heading"
            color="onFill"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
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
  preview: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: cameraColors.scrim,
  },
  title: { flex: 1 },
});
