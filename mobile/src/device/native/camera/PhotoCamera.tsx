import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { PhotoCameraProps } from '../../images';
import { useIsInForeground } from './useIsInForeground';

export function PhotoCamera({ ref, facing, onReady, onError }: PhotoCameraProps): ReactElement {
  const isInForeground = useIsInForeground();
  const device = useCameraDevice(facing);
  // Incident photos are often taken in the dark. The selfie screen provides its own light.
  const flashMode = facing === 'back' && device?.hasFlash ? 'auto' : 'off';
  const photoOutput = usePhotoOutput({
    // The default container is HEIC on iOS.
    containerFormat: 'jpeg',
    targetResolution: facing === 'front' ? CommonResolutions.FHD_4_3 : CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return `file://${filePath}`;
      },
    }),
    [photoOutput, flashMode],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={isInForeground}
      outputs={[photoOutput]}
      mirrorMode="off"
      onStarted={onReady}
      onError={onError}
    />
  );
}
