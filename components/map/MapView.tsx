import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { clusterMarkers } from '../../geometry/rendering/marker-clusters';
import { createThemedStyles } from '../../stylesheets/theme';
import { getFindName } from '../../translation/find-name';
import { useServices } from '../app/app-context';
import { useShowDialog } from '../generic/DialogProvider';
import { useIsVisible } from '../app/live-state';
import { useGpsStatus, usePositionWatch } from '../location/location-hooks';
import { useStableValue } from '../generic/use-stable-value';
import { fitCamera, MAX_ZOOM } from './camera';
import type { MapLayout } from './camera';
import { createCameraController } from './camera-controller';
import type { MapViewProps } from './map-view-props';
import { MapCaptions } from './MapCaptions';
import { MapSurfaces } from './MapSurfaces';
import { useDrawnLayers } from './layers/use-drawn-layers';
import { useViewport } from './use-viewport';

/** A pressed cluster of up to this many finds is listed; a larger one is zoomed into. */
const MAX_LISTED_FIND_COUNT = 6;

const MeasuredMap = ({
  layout,
  fitRequestCount,
  mapStyle,
  markers,
  selectedFindId = null,
  pin = null,
  isFollowing,
  isCompassOn,
  ...props
}: MapViewProps & { layout: MapLayout }): ReactElement => {
  const { t } = useTranslation();
  const { location } = useServices();
  const showDialog = useShowDialog();
  const isVisible = useIsVisible();
  const { fix, quality } = useGpsStatus();

  const bounds = useStableValue(props.bounds);
  const [controller] = useState(() =>
    createCameraController(fitCamera(bounds, layout)),
  );
  useLayoutEffect(
    () => controller.resumeFitting(),
    [controller, fitRequestCount],
  );
  useLayoutEffect(
    () => controller.fitBounds(bounds, layout),
    [bounds, controller, fitRequestCount, layout],
  );
  useEffect(
    () =>
      controller.setFollowTarget(
        isFollowing && fix ? { lat: fix.lat, lng: fix.lng } : null,
      ),
    [controller, fix, isFollowing],
  );
  useEffect(() => {
    if (!isCompassOn) {
      controller.setHeading(0);
    }
    return isCompassOn && isVisible
      ? location.watchHeading(controller.setHeading)
      : undefined;
  }, [controller, isCompassOn, isVisible, location]);

  const viewport = useViewport(controller.store, layout);
  const drawnViewport = isVisible ? viewport : null;
  const [hasReadError, setHasReadError] = useState(false);
  const handleReadError = useLatestCallback(() => setHasReadError(true));
  const layers = useDrawnLayers(
    props.layers ?? [],
    drawnViewport,
    handleReadError,
  );
  const clusters = useMemo(
    () => clusterMarkers(markers ?? [], viewport),
    [markers, viewport],
  );
  const position = useMemo(
    () => fix && { ...fix, isStale: quality === 'waiting' },
    [fix, quality],
  );

  const handleClusterPress = (clusterKey: string): void => {
    const cluster = clusters.find(({ key }) => key === clusterKey);
    if (!cluster) {
      return;
    }
    const findCount = cluster.markers.length;
    if (findCount === 1) {
      props.onMarkerPress?.(cluster.markers[0].id);
    } else if (
      findCount > MAX_LISTED_FIND_COUNT &&
      controller.store.getState().zoom < MAX_ZOOM - 1
    ) {
      props.onDrag?.();
      controller.zoomInAt(cluster.coordinate);
    } else {
      showDialog({
        title: t('counts.finds', { count: findCount }),
        items: cluster.markers.map(marker => ({
          label: getFindName(marker),
          onPress: () => props.onMarkerPress?.(marker.id),
        })),
      });
    }
  };

  return (
    <MapSurfaces
      controller={controller}
      layout={layout}
      mapStyle={mapStyle}
      isVisible={isVisible}
      overlays={{
        layers,
        clusters,
        selectedFindId,
        pin,
        position,
      }}
      onGestureStart={controller.startGesture}
      onGestureEnd={useLatestCallback(() => {
        if (controller.endGesture()) {
          props.onDrag?.();
        }
      })}
      onPress={useLatestCallback(() => props.onPress?.())}
      onLongPress={useLatestCallback(coordinate =>
        props.onLongPress?.(coordinate),
      )}
      onClusterPress={useLatestCallback(handleClusterPress)}
      renderCaptions={hasImagery => (
        <MapCaptions
          cameraStore={controller.store}
          bottomDp={layout.padding.bottom}
          isEmbedded={props.isEmbedded}
          hasImagery={hasImagery}
          hasReadError={hasReadError}
        />
      )}
    />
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
}));
