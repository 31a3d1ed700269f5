import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import logo from '../../assets/logo.png';
import { AppText } from '../../components/common';
import { spacing } from '../../theme';

/** The logo and name, for a navy background. `isCompact` puts them on one line. */
export function Brand({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  return (
    <View style={[styles.brand, isCompact && styles.compactBrand]}>
      <Image source={logo} aria-hidden style={isCompact ? styles.compactLogo : styles.logo} />
      <AppText variant="display" color="onFill">
        Beatline
      </AppText>
      {!isCompact && (
        <AppText color="onHeaderMuted" align="center">
          Patrols, attendance and incidents
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  compactBrand: { flexDirection: 'row', gap: spacing.sm },
  logo: { width: 80, height: 80, marginBottom: spacing.sm },
  compactLogo: { width: 44, height: 44 },
});
