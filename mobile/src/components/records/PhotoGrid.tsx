import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation, type LabelledPhoto } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AppText, ProtectedImage, Touchable } from '../common';

interface PhotoGridProps {
  photos: LabelledPhoto[];
  hasCaptions?: boolean;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos, hasCaptions = false }: PhotoGridProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.url}
          aria-label={`View ${photo.label}`}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          style={styles.cell}
        >
          <ProtectedImage {...photo} style={styles.image} />
          {hasCaptions && (
            <AppText variant="caption" color="muted" align="center">
              {photo.label}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs },
  image: { aspectRatio: 1 },
});
