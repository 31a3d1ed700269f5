import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { markerColors, radii } from '../../theme';
import { Icon } from '../common';

export type CheckpointState = 'pending' | 'next' | 'visited' | 'missed';

const { surface } = markerColors;

const CHECKPOINT_COLORS: Record<CheckpointState, { fill: string; border: string; text: string }> = {
  pending: { fill: surface, border: markerColors.pending, text: markerColors.text },
  next: { fill: markerColors.primary, border: surface, text: surface },
  visited: { fill: markerColors.visited, border: surface, text: surface },
  missed: { fill: surface, border: markerColors.missed, text: markerColors.missed },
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
  incident: { backgroundColor: markerColors.missed, borderColor: surface },
  halo: {
    padding: 12,
    borderWidth: 1,
    borderColor: markerColors.haloBorder,
    borderRadius: radii.pill,
    backgroundColor: markerColors.halo,
  },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: surface,
    borderRadius: radii.pill,
    backgroundColor: markerColors.primary,
  },
});
