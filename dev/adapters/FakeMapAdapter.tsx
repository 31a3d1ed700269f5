import type { MapAdapter, MapViewProps } from '@beatline/mobile/src/device/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Renders only the markers. Tests read shapes from, and call `onPress` on, `lastProps`. */
export class FakeMapAdapter implements MapAdapter {
  lastProps: MapViewProps | null = null;

  MapView = (props: MapViewProps): ReactElement => {
    this.lastProps = props;
    return (
      <View accessibilityLabel={props.accessibilityLabel}>
        {props.markers.map(marker => (
          <View key={marker.id}>{marker.view}</View>
        ))}
      </View>
    );
  };
}
