import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader } from '../../components/common';
import { PositionMap } from '../../components/maps/PositionMap';
import type { RootScreenProps } from '../../navigation/routes';

export function PositionViewerScreen({ route }: RootScreenProps<'PositionViewer'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Location" />
      <View style={styles.map}>
        <PositionMap {...route.params} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
