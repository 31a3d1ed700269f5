import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  /** A number is shown as text. */
  icon: IconName | number;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'info',
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors.tints[tone] },
      ]}
    >
      {typeof icon === 'number' ? (
        <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.4}>
          {icon}
        </AppText>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  round: { borderRadius: radii.pill },
});
