import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation, type RootStackParams } from '../../navigation/routes';
import { createStyleHook, radii, shadows, spacing } from '../../theme';
import { Icon, Touchable } from '../common';
import { PositionMap } from '../maps/PositionMap';

/** A static map that opens an interactive one. A map inside a scroll view would trap its gestures. */
export function PositionPreview(params: RootStackParams['PositionViewer']): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <View style={styles.frame}>
      <PositionMap {...params} isInteractive={false} />
      <Touchable
        aria-label="Open the map"
        onPress={() => navigation.navigate('PositionViewer', params)}
        style={styles.overlay}
      >
        <View style={styles.icon}>
          <Icon name="open-in-full" size={18} color="info" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    height: 160,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', padding: spacing.sm },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
