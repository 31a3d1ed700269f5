import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, IconButton, Screen, ScreenHeader } from '../../components/common';
import { SiteMap } from '../../components/maps/SiteMap';
import { computeViewport } from '../../components/maps/viewport';
import type { DeviceFix } from '../../device/location';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useServices, useSession } from '../../hooks/useServices';
import { useDuty, useLoadedSnapshot } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { suggestLocation } from '../../services/incidents/suggestLocation';
import { spacing } from '../../theme';

const CLOSE_MARGIN_M = 120;
const WIDE_MARGIN_M = 450;

export function IncidentLocationScreen({
  navigation,
}: RootScreenProps<'IncidentLocation'>): ReactElement {
  const { incidentDraft } = useSession();
  const { lastFix } = useServices().location.store.getState();
  const { zones } = useLoadedSnapshot();
  const { shift } = useDuty();
  const fix = useCurrentFix();
  const [initialLocation] = useState(incidentDraft.draft.location);
  const [location, setLocation] = useState(
    () => initialLocation ?? suggestLocation(lastFix, zones, shift?.siteId),
  );
  const [viewport, setViewport] = useState(() =>
    computeViewport(location ? [location] : [], initialLocation ? CLOSE_MARGIN_M : WIDE_MARGIN_M),
  );

  function moveToFix(currentFix: DeviceFix): void {
    setLocation({ ...currentFix, source: 'gps' });
    setViewport(computeViewport([currentFix], CLOSE_MARGIN_M));
  }

  function confirmLocation(): void {
    void incidentDraft.updateDraft({ location });
    navigation.goBack();
  }

  return (
    <Screen
      footer={<Button label="Use this location" isDisabled={!location} onPress={confirmLocation} />}
    >
      <ScreenHeader title="Where did it happen?" />
      <Banner
        isFullWidth
        tone={initialLocation ? 'info' : 'warning'}
        icon="touch-app"
        message={
          initialLocation
            ? 'Tap the map to move the marker.'
            : 'No GPS position. Tap the place on the map, then submit your report.'
        }
      />
      <View style={styles.map}>
        <SiteMap
          label="Incident location map"
          viewport={viewport}
          incidentPosition={location}
          userPosition={location?.source === 'map' ? fix : null}
          onPress={position => setLocation({ ...position, source: 'map' })}
        />
        {fix && (
          <View style={styles.controls}>
            <IconButton
              isFloating
              color="info"
              icon="my-location"
              label="Move the marker to my position"
              onPress={() => moveToFix(fix)}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
