import type { ReactElement } from 'react';

import { CameraLayout } from '../../components/capture/CameraLayout';
import { PhotoView } from '../../components/capture/CameraViews';
import { PermissionButtons } from '../../components/capture/PermissionButtons';
import { useCamera } from '../../components/capture/useCamera';
import { AppText, BottomPanel, Button, ErrorBanner } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';

export function IncidentPhotoScreen({
  navigation,
}: RootScreenProps<'IncidentPhoto'>): ReactElement {
  const { incidentDraft } = useSession();
  const camera = useCamera();
  const addPhoto = useAsyncAction(async () => {
    await incidentDraft.addPhotos([await camera.takePhoto()]);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <CameraLayout title="Add a photo" preview={<PhotoView camera={camera} facing="back" />}>
      <BottomPanel
        footer={
          <>
            <ErrorBanner error={addPhoto.error} />
            {camera.status === 'denied' ? (
              <PermissionButtons name="camera" />
            ) : (
              <Button
                icon="photo-camera"
                label="Take photo"
                isDisabled={camera.status !== 'ready'}
                isLoading={addPhoto.isRunning}
                onPress={addPhoto.run}
              />
            )}
          </>
        }
      >
        <AppText variant="caption" color="muted" align="center">
          Photos are optional. Take one only if it's safe.
        </AppText>
      </BottomPanel>
    </CameraLayout>
  );
}
