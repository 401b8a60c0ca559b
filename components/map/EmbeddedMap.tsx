import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MapViewProps } from './map-view-props';
import { MapStyleButton, useMapStyle } from './MapStyleButton';
import { MapView } from './MapView';

type Props = Omit<MapViewProps, 'mapStyle'> & {
  style: StyleProp<ViewStyle>;
};

/** A map inside a screen's content, with its own style switcher. */
export const EmbeddedMap = ({ style, ...mapProps }: Props): ReactElement => {
  const [mapStyle, setMapStyle] = useMapStyle();
  return (
    <View style={style}>
      <MapView {...mapProps} mapStyle={mapStyle} isEmbedded />
      <MapStyleButton
        value={mapStyle}
        onChange={setMapStyle}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 10, right: 10 },
});
