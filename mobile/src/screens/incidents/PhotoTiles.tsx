import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Icon, ProtectedImage, Touchable, type IconName } from '../../components/common';
import type { LabelledPhoto } from '../../navigation/routes';
import { createStyleHook, radii, sizes, spacing, useTheme } from '../../theme';

const TILE_SIZE = 76;

interface PhotoTileProps {
  photo: LabelledPhoto;
  onOpen(): void;
  onRemove(): void;
}

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function PhotoTile({ photo, onOpen, onRemove }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable aria-label={`View ${photo.label}`} onPress={() => onOpen()}>
        <ProtectedImage url={photo.url} label={photo.label} style={styles.tile} />
      </Touchable>
      <Touchable
        aria-label={`Remove ${photo.label}`}
        onPress={() => onRemove()}
        style={styles.removeTarget}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

export function PendingPhotoTile(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles.outlined]}>
      <ActivityIndicator color={colors.muted} aria-label="Saving the photo" />
    </View>
  );
}

export function AddPhotoTile({ icon, label, onPress }: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.tile, styles.outlined]}>
      <Icon name={icon} color="info" />
      <AppText variant="label" color="info">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: { minWidth: TILE_SIZE, minHeight: TILE_SIZE },
  outlined: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.control,
  },
  // The offset keeps the target off the photo's centre, where a tap opens the viewer.
  removeTarget: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    marginTop: spacing.sm,
    marginRight: spacing.sm,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
}));
