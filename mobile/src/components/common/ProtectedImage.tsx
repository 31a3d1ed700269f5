import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useImageUri } from '../../api/media';
import { createStyleHook, radii, useTheme } from '../../theme';
import { Icon } from './Icon';

interface ProtectedImageProps {
  /** A media path, `/media/{id}`. The photo may be on the server or still in the outbox. */
  url: string;
  /** The accessible name. */
  label: string;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
  resizeMode?: ImageResizeMode;
}

export function ProtectedImage({
  url,
  label,
  style,
  resizeMode = 'cover',
}: ProtectedImageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, status } = useImageUri(url);
  return (
    <View
      accessible
      role="img"
      aria-label={status === 'error' ? `${label}, not available` : label}
      style={[styles.frame, style]}
    >
      {status === 'pending' && <ActivityIndicator color={colors.muted} aria-hidden />}
      {status === 'error' && <Icon name="image-not-supported" color="muted" />}
      {status === 'success' && (
        <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tints.neutral,
  },
}));
