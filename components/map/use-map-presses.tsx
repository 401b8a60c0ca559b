import { useState } from 'react';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getMetersPerDp } from '../../geometry/mercator';
import type { Coordinate } from '../../models';
import { FindChooser } from '../finds/FindChooser';
import { blockSecondTap } from '../generic/double-tap-guard';
import { MAX_ZOOM } from './camera';
import type { MapLayout } from './camera';
import type { CameraController } from './camera-controller';
import type { FindCluster } from './map-surface';
import type { MapPointListener, MapViewProps } from './map-view-props';
import { findPressedCluster } from './markers/cluster-hit-test';

const ZOOM_IN_STEP = 2;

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
  { centerSymbol, onPress, onLongPress, onMarkerPress }: MapViewProps,
): MapPresses => {
  const [listedFindIds, setListedFindIds] = useState<string[] | null>(null);
  const reportPoint = (
    coordinate: Coordinate,
    listener?: MapPointListener,
  ): void => {
    if (centerSymbol) {
      controller.moveTo(coordinate);
    }
    listener?.(
      coordinate,
      getMetersPerDp(coordinate.lat, controller.store.getState().zoom),
    );
  };

  const handlePress = (coordinate: Coordinate): void => {
    blockSecondTap();
    const camera = controller.store.getState();
    const hit =
      onMarkerPress && findPressedCluster(clusters, coordinate, camera, layout);
    if (!hit) {
      reportPoint(coordinate, onPress);
    } else if (hit.findIds.length === 1) {
      onMarkerPress(hit.findIds[0]);
    } else if (hit.cluster.variant === 'count' && camera.zoom < MAX_ZOOM - 1) {
      controller.moveTo(hit.cluster.coordinate, ZOOM_IN_STEP);
    } else {
      setListedFindIds(hit.findIds);
    }
  };

  return {
    handlePress: useLatestCallback(handlePress),
    handleLongPress: useLatestCallback(coordinate =>
      reportPoint(coordinate, onLongPress),
    ),
    chooser: listedFindIds && (
      <FindChooser
        findIds={listedFindIds}
        onChoose={findId => onMarkerPress?.(findId)}
        onClose={() => setListedFindIds(null)}
      />
    ),
  };
};
