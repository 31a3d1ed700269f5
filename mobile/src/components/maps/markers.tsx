import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { mapColors, radii } from '../../theme';
import { Icon } from '../common';

export type CheckpointState = 'pending' | 'next' | 'visited' | 'missed';

const { markerSurface } = mapColors;

const CHECKPOINT_COLORS: Record<CheckpointState, { fill: string; border: string; text: string }> = {
  pending: { fill: markerSurface, border: mapColors.route, text: mapColors.markerText },
  next: { fill: mapColors.trail, border: markerSurface, text: markerSurface },
  visited: { fill: mapColors.visited, border: markerSurface, text: markerSurface },
  missed: { fill: markerSurface, border: mapColors.missed, text: mapColors.missed },
};

export function CheckpointMarker({
  number,
  state,
}: {
  number: number;
  state: CheckpointState;
}): ReactElement {
  const { fill, border, text } = CHECKPOINT_COLORS[state];
  return (
    <View style={[styles.disc, { backgroundColor: fill, borderColor: border }]}>
      {state === 'visited' ? (
        <Icon name="check" size={18} color="onFill" />
      ) : (
        <Text allowFontScaling={false} style={[styles.number, { color: text }]}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function UserMarker(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

export function IncidentMarker(): ReactElement {
  return (
    <View style={[styles.disc, styles.incident]}>
      <Icon name="priority-high" size={18} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  number: { fontSize: 13, fontWeight: '700' },
  incident: { backgroundColor: mapColors.missed, borderColor: markerSurface },
  halo: { padding: 13, borderRadius: radii.pill, backgroundColor: mapColors.halo },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: markerSurface,
    borderRadius: radii.pill,
    backgroundColor: mapColors.trail,
  },
});
