import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { getMetersPerDp } from '../../geometry/mercator';
import type { Coordinate } from '../../models';
import type { FindMarker } from '../../models/find';
import { createThemedStyles, useTheme } from '../../stylesheets/theme';
import { useIsVisible } from '../app/live-state';
import { useStableValue } from '../generic/use-stable-value';
import { usePositionWatch } from '../location/location-hooks';
import { getScreenCenter } from './camera';
import type { MapCamera, MapLayout } from './camera';
import { useDrawnLayers } from './layers/use-drawn-layers';
import type { MapViewProps } from './map-view-props';
import { FitButton } from './MapButton';
import { MapControls, useControlLayout } from './MapControls';
import { MapHandles } from './MapHandles';
import { MapNotes } from './MapNotes';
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

const MeasuredMap = ({
  layout,
  fitRequestCount = 0,
  markers = NO_MARKERS,
  dotMarkers = NO_MARKERS,
  selectedFindId,
  pin = null,
  followMode = 'off',
  isCompassOn = false,
  isEmbedded = false,
  ...props
}: MapViewProps & { layout: MapLayout }): ReactElement => {
  const styles = useStyles();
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

  const [fitPressCount, setFitPressCount] = useState(0);
  const controlLayout = useControlLayout(layout, isEmbedded);
  const controller = useCameraController(
    {
      layout,
      controlRects: controlLayout.rects,
      bounds: props.bounds,
      fitRequestCount: fitRequestCount + fitPressCount,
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
  const [hasImagery, setHasImagery] = useState(true);
  const [hasReadError, setHasReadError] = useState(false);
  const layers = useDrawnLayers(
    [
      ...(props.layers ?? []),
      ...getGuideLayers(position, selectedMarker, theme),
    ],
    isVisible ? viewport : null,
    useLatestCallback(() => setHasReadError(true)),
  );
  const clusters = useClusters(controller.store, layout, {
    markers,
    dotMarkers,
    selectedMarker,
    position,
  });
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
          onImageryChange={setHasImagery}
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
      <MapControls
        layout={layout}
        controlLayout={controlLayout}
        isEmbedded={isEmbedded}
        notes={<MapNotes hasImagery={hasImagery} hasReadError={hasReadError} />}
        buttons={
          <>
            {props.buttons}
            {props.hasFitButton && (
              <FitButton onPress={() => setFitPressCount(fitPressCount + 1)} />
            )}
          </>
        }
        scaleBar={<ScaleBar cameraStore={controller.store} />}
        action={props.action}
      />
      {presses.chooser}
    </>
  );
};

/** The app's only map. Fills its parent, and keeps foreground fixes running while it is visible. */
export const MapView = ({
  padding = { top: 0, bottom: 0 },
  ...props
}: MapViewProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const layout = useStableValue(
    frame && { width: frame.width, height: frame.height, padding },
  );
  usePositionWatch();
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      style={styles.map}
      onLayout={({ nativeEvent }) => {
        // A hidden screen can report an empty frame.
        if (nativeEvent.layout.width > 0) {
          setFrame(nativeEvent.layout);
        }
      }}
    >
      {layout && <MeasuredMap {...props} layout={layout} />}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: theme.mapBackground },
  centerSymbol: { pointerEvents: 'none' },
}));
