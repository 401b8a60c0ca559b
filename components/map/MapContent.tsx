import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { getMetersPerDp } from '../../geometry/mercator';
import type { Coordinate } from '../../models';
import type { FindMarker } from '../../models/find';
import { useTheme } from '../../stylesheets/theme';
import { useIsVisible } from '../app/live-state';
import { getScreenCenter } from './camera';
import type { MapCamera, MapLayout } from './camera';
import type { ScreenRect } from './camera-fit';
import { useDrawnLayers } from './layers/use-drawn-layers';
import type { MapViewProps } from './map-view-props';
import { MapHandles } from './MapHandles';
import { MapSurfaces } from './MapSurfaces';
import { getAnchorStyle } from './MapSymbols';
import { getGuideLayers } from './markers/guide-layers';
import { useClusters } from './markers/use-clusters';
import { ScaleBar } from './ScaleBar';
import { useCameraController } from './use-camera-controller';
import { useMapPosition } from './use-map-position';
import { useMapPresses } from './use-map-presses';
import { useViewport } from './use-viewport';

const NO_MARKERS: FindMarker[] = [];

const pickCoordinate = (point: Coordinate | null): Coordinate | null =>
  point && { lat: point.lat, lng: point.lng };

type Props = MapViewProps & {
  layout: MapLayout;
  controlRects: ScreenRect[];
  onImageryChange: (hasImagery: boolean) => void;
  onReadError: () => void;
};

/** The camera, and everything that is drawn through it. */
export const MapContent = ({
  layout,
  fitRequestCount = 0,
  markers = NO_MARKERS,
  dotMarkers = NO_MARKERS,
  selectedFindId,
  followMode = 'off',
  isCompassOn = false,
  isEmbedded = false,
  ...props
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const isFocused = useIsFocused();
  const isVisible = useIsVisible();
  const position = useMapPosition();
  const selectedMarker = useMemo(
    () =>
      (selectedFindId &&
        markers.concat(dotMarkers).find(({ id }) => id === selectedFindId)) ||
      null,
    [dotMarkers, markers, selectedFindId],
  );

  const controller = useCameraController(
    {
      layout,
      // Avoiding the controls would move the center symbol off the middle of `bounds`.
      controlRects: props.centerSymbol ? [] : props.controlRects,
      bounds: props.bounds,
      fitRequestCount,
      followMode,
      position: pickCoordinate(position),
      selection: pickCoordinate(selectedMarker),
    },
    isCompassOn,
    props.onFollowEnd,
  );
  const reportCenter = useLatestCallback(({ center, zoom }: MapCamera) =>
    props.onCenterChange?.(center, getMetersPerDp(center.lat, zoom)),
  );
  useEffect(() => {
    reportCenter(controller.store.getState());
    return controller.store.subscribe(reportCenter);
  }, [controller, reportCenter]);

  const viewport = useViewport(controller.store, layout);
  const layers = useDrawnLayers(
    [
      ...(props.layers ?? []),
      ...getGuideLayers(position, selectedMarker, theme),
    ],
    isVisible ? viewport : null,
    useLatestCallback(props.onReadError),
  );
  const clusters = useClusters(controller.store, layout, {
    markers,
    dotMarkers,
    selectedMarker,
    position,
  });
  const pin = props.pin
    ? {
        lat: props.pin.lat,
        lng: props.pin.lng,
        label: props.pinLabel ?? t('map.pin'),
      }
    : null;
  const presses = useMapPresses(controller, layout, clusters, props);

  return (
    <>
      {/* On Android, a map that stays mounted under another screen leaks a renderer on each return. */}
      {isFocused && (
        <MapSurfaces
          controller={controller}
          layout={layout}
          mapStyle={props.mapStyle}
          overlays={{ layers, clusters, pin, position }}
          onPress={presses.handlePress}
          onLongPress={presses.handleLongPress}
          onImageryChange={props.onImageryChange}
        />
      )}
      {props.handles && (
        <MapHandles {...props} controller={controller} layout={layout} />
      )}
      {props.centerSymbol && (
        <View
          style={[getAnchorStyle(getScreenCenter(layout)), styles.centerSymbol]}
        >
          {props.centerSymbol}
        </View>
      )}
      <ScaleBar
        cameraStore={controller.store}
        isEmbedded={isEmbedded}
        bottomDp={layout.padding.bottom}
      />
      {presses.chooser}
    </>
  );
};

const styles = StyleSheet.create({ centerSymbol: { pointerEvents: 'none' } });
