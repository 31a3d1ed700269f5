import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoCameraProps, QrScannerProps } from '../../device/images';
import { useServices } from '../../hooks/useServices';
import { cameraColors, radii } from '../../theme';
import { CameraNotice } from './CameraNotice';
import { CameraOverlay } from './CameraOverlay';
import type { CameraState } from './useCamera';

interface CameraViewProps {
  camera: CameraState;
}

export function PhotoView({
  camera,
  facing,
}: CameraViewProps & Pick<PhotoCameraProps, 'facing'>): ReactElement {
  const { PhotoCamera } = useServices().adapters.camera;
  return (
    <CameraBoundary camera={camera}>
      <PhotoCamera
        ref={camera.handleRef}
        facing={facing}
        onReady={() => camera.setStatus('ready')}
        onError={() => camera.setStatus('failed')}
      />
      {facing === 'front' && (
        <CameraOverlay>
          <View style={styles.faceGuide} />
        </CameraOverlay>
      )}
    </CameraBoundary>
  );
}

export function ScannerView({
  camera,
  ...scannerProps
}: CameraViewProps & Omit<QrScannerProps, 'onError'>): ReactElement {
  const { QrScanner } = useServices().adapters.camera;
  return (
    <CameraBoundary camera={camera}>
      <QrScanner {...scannerProps} onError={() => camera.setStatus('failed')} />
      <CameraOverlay>
        <View style={styles.codeGuide} />
      </CameraOverlay>
    </CameraBoundary>
  );
}

/** Renders `children` only while the camera is permitted and has not failed. */
function CameraBoundary({ camera, children }: PropsWithChildren<CameraViewProps>): ReactNode {
  switch (camera.status) {
    case 'denied':
      return (
        <CameraNotice
          icon="no-photography"
          title="Camera access is off"
          message="Photos and QR codes need it."
        />
      );
    case 'failed':
      return (
        <CameraNotice
          icon="no-photography"
          title="The camera didn't start"
          message="Another app may be using it."
          onRetry={() => camera.setStatus('starting')}
        />
      );
    default:
      return children;
  }
}

const styles = StyleSheet.create({
  faceGuide: {
    flex: 1,
    maxHeight: 320,
    aspectRatio: 0.77,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: cameraColors.guide,
    borderRadius: '50%',
  },
  codeGuide: {
    flex: 1,
    maxHeight: 250,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: cameraColors.guide,
    borderRadius: radii.sheet,
  },
});
