import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoCameraProps, QrScannerProps } from '../../device/images';
import { useServices } from '../../hooks/useServices';
import { cameraColors, radii, sizes, spacing } from '../../theme';
import { AppText, Button, Icon } from '../common';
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
    <CameraGate camera={camera}>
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
    </CameraGate>
  );
}

export function ScannerView({
  camera,
  ...scannerProps
}: CameraViewProps & Omit<QrScannerProps, 'onError'>): ReactElement {
  const { QrScanner } = useServices().adapters.camera;
  return (
    <CameraGate camera={camera}>
      <QrScanner {...scannerProps} onError={() => camera.setStatus('failed')} />
      <CameraOverlay>
        <View style={styles.codeGuide} />
      </CameraOverlay>
    </CameraGate>
  );
}

function CameraGate({ camera, children }: CameraViewProps & { children: ReactNode }): ReactNode {
  if (camera.status !== 'denied' && camera.status !== 'failed') {
    return children;
  }
  const isDenied = camera.status === 'denied';
  return (
    <CameraOverlay>
      <Icon name="no-photography" size={36} color="onFill" />
      <AppText variant="bodyStrong" color="onFill" align="center" maxFontSizeMultiplier={1.5}>
        {isDenied ? 'Camera access is off' : "The camera didn't start"}
      </AppText>
      {isDenied ? (
        <AppText variant="caption" color="onHeaderMuted" align="center" maxFontSizeMultiplier={1.5}>
          Photos and QR codes need it.
        </AppText>
      ) : (
        <Button
          variant="secondary"
          label="Retry"
          onPress={() => camera.setStatus('starting')}
          style={styles.retry}
        />
      )}
    </CameraOverlay>
  );
}

/** Centres `children` in the part of the viewfinder between the header and the panel. */
function CameraOverlay({ children }: { children: ReactNode }): ReactElement {
  const paddingTop = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  return <View style={[styles.overlay, { paddingTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: radii.sheet + spacing.sm,
    paddingHorizontal: spacing.xl,
  },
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
  retry: { paddingHorizontal: spacing.xl },
});
