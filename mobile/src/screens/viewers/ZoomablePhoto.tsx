import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { useImageUri } from '../../api/media';
import { CameraNotice } from '../../components/capture/CameraNotice';
import type { LabelledPhoto } from '../../navigation/routes';
import { cameraColors } from '../../theme';
import { useZoomGestures } from './useZoomGestures';
import type { Size } from './zoomTransform';

interface ZoomablePhotoProps {
  photo: LabelledPhoto;
  frame: Size;
  /** Must keep its identity between renders. */
  onZoomChange(isZoomed: boolean): void;
}

function useImageSize(uri: string | undefined): Size | null {
  const [size, setSize] = useState<Size | null>(null);
  useEffect(() => {
    if (uri !== undefined) {
      Image.getSize(
        uri,
        (width, height) => setSize({ width, height }),
        () => setSize(null),
      );
    }
  }, [uri]);
  return size;
}

export function ZoomablePhoto({ photo, frame, onZoomChange }: ZoomablePhotoProps): ReactElement {
  const { data: uri, isError, refetch } = useImageUri(photo.url);
  const photoSize = useImageSize(uri) ?? frame;
  const { transform, isZoomed, responderHandlers } = useZoomGestures(photoSize, frame);
  const { x: translateX, y: translateY, scale } = transform;

  useEffect(() => {
    if (!isZoomed) {
      return undefined;
    }
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  if (uri === undefined) {
    return (
      <View style={[styles.placeholder, frame]}>
        {isError ? (
          <CameraNotice
            icon="image-not-supported"
            title="Couldn't load this photo"
            message="Check your connection and try again."
            onRetry={refetch}
          />
        ) : (
          <ActivityIndicator color={cameraColors.guide} aria-label="Loading the photo" />
        )}
      </View>
    );
  }

  return (
    <View {...responderHandlers} style={[styles.frame, frame]}>
      <Image
        accessible
        aria-label={photo.label}
        source={{ uri }}
        resizeMode="contain"
        style={[frame, { transform: [{ translateX }, { translateY }, { scale }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
