import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePermission } from '../../hooks/useStores';
import { cameraColors } from '../../theme';
import { BottomPanel, Button, ButtonRow, ErrorBanner, ProtectedImage } from '../common';
import { CameraLayout } from './CameraLayout';
import { PhotoView } from './CameraViews';
import { PermissionButtons } from './PermissionButtons';
import {
  useSelfieCapture,
  type SelfieCaptureOptions,
  type SelfieContext,
} from './useSelfieCapture';

interface SelfieCaptureProps<Context extends SelfieContext> extends SelfieCaptureOptions<Context> {
  title: string;
  /** Says where the user is, and why the capture is blocked if it is. */
  children: ReactNode;
}

/** The whole screen of a capture that is proved with a front-camera selfie. */
export function SelfieCapture<Context extends SelfieContext>({
  title,
  children,
  ...options
}: SelfieCaptureProps<Context>): ReactElement {
  const { camera, isFlashOn, pendingSelfie, primaryAction, discardSelfie } =
    useSelfieCapture(options);
  const isLocationGranted = usePermission('location') === 'granted';
  const actionProps = { isLoading: primaryAction.isRunning, onPress: primaryAction.run };

  function renderActions(): ReactElement {
    if (pendingSelfie) {
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="replay"
            label="Retake"
            isDisabled={primaryAction.isRunning}
            onPress={discardSelfie}
          />
          <Button icon="check" label={options.confirmLabel ?? 'Try again'} {...actionProps} />
        </ButtonRow>
      );
    }
    if (!isLocationGranted || camera.status === 'denied') {
      return <PermissionButtons name={isLocationGranted ? 'camera' : 'location'} />;
    }
    const isBlocked = options.context === null || camera.status !== 'ready';
    return (
      <Button icon="photo-camera" label="Take selfie" isDisabled={isBlocked} {...actionProps} />
    );
  }

  return (
    <CameraLayout
      title={title}
      preview={
        <>
          <PhotoView camera={camera} facing="front" />
          {pendingSelfie && (
            <ProtectedImage
              url={pendingSelfie.photo.url}
              label="Your selfie"
              style={styles.selfie}
            />
          )}
        </>
      }
    >
      <BottomPanel
        footer={
          <>
            <ErrorBanner error={primaryAction.error} />
            {renderActions()}
          </>
        }
      >
        {children}
      </BottomPanel>
      {isFlashOn && <View testID="screen-flash" style={styles.flash} />}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  selfie: { ...StyleSheet.absoluteFill, borderRadius: 0, backgroundColor: cameraColors.background },
  flash: { ...StyleSheet.absoluteFill, backgroundColor: cameraColors.flash },
});
