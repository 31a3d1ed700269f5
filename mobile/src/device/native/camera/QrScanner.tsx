import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { QrScannerProps } from '../../images';
import { useIsInForeground } from './useIsInForeground';
import { useQrCodeOutput } from './useQrCodeOutput';

export function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps): ReactElement {
  const isInForeground = useIsInForeground();
  const device = useCameraDevice('back');
  const qrCodeOutput = useQrCodeOutput({ onScan, onError });
  const [isRunning, setIsRunning] = useState(false);

  // Android rejects every torch mode, 'off' included, on a stopped camera or one without a torch.
  const canSetTorch = isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isInForeground}
      outputs={[qrCodeOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
