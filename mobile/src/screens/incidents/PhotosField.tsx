import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Banner, ErrorBanner } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices, useSession } from '../../hooks/useServices';
import { usePermission } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import { countFreePhotoSlots, MAX_PHOTO_COUNT } from '../../services/incidents/draftRules';
import { spacing } from '../../theme';
import { AddPhotoTile, PendingPhotoTile, PhotoTile } from './PhotoTiles';

export function PhotosField(): ReactElement {
  const navigation = useRootNavigation();
  const { adapters, device } = useServices();
  const { incidentDraft } = useSession();
  const photos = useStore(incidentDraft.store, state => state.draft.photos);
  const pendingPhotoCount = useStore(incidentDraft.store, state => state.pendingPhotoCount);
  const freeSlotCount = useStore(incidentDraft.store, countFreePhotoSlots);
  const libraryPermission = usePermission('photos');
  const [wasLibraryRefused, setWasLibraryRefused] = useState(false);
  const labelledPhotos = photos.map((photo, index) => ({ ...photo, label: `Photo ${index + 1}` }));

  const pickPhotos = useAsyncAction(async () => {
    if (libraryPermission === 'requestable') {
      await device.requestPermission('photos');
    }
    if (device.state.permissions.photos !== 'granted') {
      setWasLibraryRefused(true);
      return;
    }
    await incidentDraft.addPhotos(await adapters.photoLibrary.pickPhotos(freeSlotCount));
  });

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="muted">
          Photos
        </AppText>
        <AppText
          variant="label"
          color="muted"
          accessibilityLiveRegion="polite"
        >{`${photos.length} of ${MAX_PHOTO_COUNT}`}</AppText>
      </View>
      {wasLibraryRefused && libraryPermission !== 'granted' && (
        <Banner
          tone="warning"
          icon="hide-image"
          title="Photo access is off"
          message="Use the camera, or allow photos in settings."
          onPress={() => adapters.permissions.openAppSettings()}
        />
      )}
      <ErrorBanner error={pickPhotos.error} />
      <View style={styles.tiles}>
        {labelledPhotos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            onOpen={() =>
              navigation.navigate('PhotoViewer', { photos: labelledPhotos, initialIndex: index })
            }
            onRemove={() => incidentDraft.removePhoto(photo)}
          />
        ))}
        {Array.from({ length: pendingPhotoCount }, (_, index) => (
          <PendingPhotoTile key={index} />
        ))}
        {freeSlotCount > 0 && (
          <>
            <AddPhotoTile
              icon="photo-camera"
              label="Camera"
              onPress={() => navigation.navigate('IncidentPhoto')}
            />
            <AddPhotoTile icon="photo-library" label="Library" onPress={pickPhotos.run} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
