import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MapViewProps } from './map-view-props';
import { MapStyleButton, useMapStyle } from './MapStyleButton';
import { MapView } from './MapView';

type Props = Omit<MapViewProps, 'mapStyle'> & {
  style: StyleProp<ViewStyle>;
};

/** A map inside a screen's content, with its own style switcher before `buttons`. */
export const EmbeddedMap = ({
  style,
  buttons,
  ...mapProps
}: Props): ReactElement => {
  const [mapStyle, setMapStyle] = useMapStyle();
  return (
    <View style={style}>
      <MapView
        {...mapProps}
        mapStyle={mapStyle}
        isEmbedded
        buttons={
          <>
            <MapStyleButton value={mapStyle} onChange={setMapStyle} />
            {buttons}
          </>
        }
      />
    </View>
  );
};
