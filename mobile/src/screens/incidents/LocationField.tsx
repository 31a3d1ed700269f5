import type { ZoneResponse } from '@beatline/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, Icon } from '../../components/common';
import { formatAccuracy, formatDistance } from '../../formatting/quantities';
import { useSession } from '../../hooks/useServices';
import { useLoadedSnapshot, usePermission } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import { findClosestSite } from '../../services/rules/geofence';
import type { IncidentLocation } from '../../stores/incidentDraftStore';
import { spacing, useIsLargeText } from '../../theme';

function describeLocation(location: IncidentLocation, zones: ZoneResponse[]): string {
  const precision = location.source === 'gps' ? formatAccuracy(location.accuracyM) : 'pinned';
  const match = findClosestSite(zones, { accuracyM: 0, ...location });
  if (match === null) {
    return `Location set · ${precision}`;
  }
  const prefix = match.isInside ? '' : `${formatDistance(match.boundaryDistanceM)} outside `;
  return `${prefix}${match.site.name} · ${precision}`;
}

export function LocationField(): ReactElement {
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const { zones } = useLoadedSnapshot();
  const location = useStore(useSession().incidentDraft.store, state => state.draft.location);
  const missingReason =
    usePermission('location') === 'granted' ? 'No GPS position yet' : 'Location access is off';
  return (
    <View style={[styles.row, isLargeText && styles.wrappedRow]}>
      <Icon name={location ? 'place' : 'location-off'} color={location ? 'info' : 'warning'} />
      <AppText color={location ? 'text' : 'warning'} style={styles.text}>
        {location ? describeLocation(location, zones) : missingReason}
      </AppText>
      <Button
        variant="link"
        label={location ? 'Adjust on map' : 'Set on map'}
        onPress={() => navigation.navigate('IncidentLocation')}
        style={isLargeText ? styles.stackedButton : styles.inlineButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm },
  wrappedRow: { flexWrap: 'wrap' },
  inlineButton: { maxWidth: '40%' },
  stackedButton: { width: '100%', justifyContent: 'flex-start' },
});
