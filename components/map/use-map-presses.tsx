import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getMetersPerDp } from '../../geometry/mercator';
import type { Coordinate } from '../../models';
import { i18n } from '../../translation';
import { getFindName } from '../../translation/find-name';
import { useShowDialog } from '../generic/DialogProvider';
import { blockSecondTap } from '../generic/double-tap-guard';
import { MAX_ZOOM } from './camera';
import type { MapLayout } from './camera';
import type { CameraController } from './camera-controller';
import type { FindCluster } from './map-surface';
import type { MapViewProps } from './map-view-props';
import { findPressedCluster } from './markers/cluster-hit-test';

type MapPresses = {
  handlePress: (coordinate: Coordinate) => void;
  handleLongPress: (coordinate: Coordinate) => void;
  /** The open list of a pressed cluster's finds. */
  chooser: ReactNode;
};

/** A press opens the nearest find, lists a few merged ones, or zooms into many. */
export const useMapPresses = (
  controller: CameraController,
  layout: MapLayout,
  clusters: FindCluster[],
  {
    onPress,
    onLongPress,
    onMarkerPress,
  }: Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onMarkerPress'>,
): MapPresses => {
  const showDialog = useShowDialog();
  const getScale = ({ lat }: Coordinate): number =>
    getMetersPerDp(lat, controller.store.getState().zoom);

  const handlePress = (coordinate: Coordinate): void => {
    blockSecondTap();
    const camera = controller.store.getState();
    const hit =
      onMarkerPress && findPressedCluster(clusters, coordinate, camera, layout);
    if (!hit) {
      onPress?.(coordinate, getScale(coordinate));
    } else if (hit.findIds.length === 1) {
      onMarkerPress(hit.findIds[0]);
    } else if (hit.cluster.variant === 'count' && camera.zoom < MAX_ZOOM - 1) {
      controller.zoomInAt(hit.cluster.coordinate);
    } else {
      showDialog({
        title: i18n.t('counts.finds', { count: hit.cluster.markers.length }),
        items: hit.cluster.markers.map(marker => ({
          label: getFindName(marker),
          onPress: () => onMarkerPress(marker.id),
        })),
      });
    }
  };

  return {
    handlePress: useLatestCallback(handlePress),
    handleLongPress: useLatestCallback(coordinate =>
      onLongPress?.(coordinate, getScale(coordinate)),
    ),
    chooser: null,
  };
};
