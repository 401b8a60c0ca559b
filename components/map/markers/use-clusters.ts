import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { StoreApi } from 'zustand';
import {
  completeComputation,
  runComputation,
  yieldWithTimer,
} from '../../../geometry/computation';
import { getMetersPerDp } from '../../../geometry/mercator';
import {
  clusterMarkers,
  MARKER_SIZES_DP,
} from '../../../geometry/rendering/marker-clusters';
import type { ClusterInput } from '../../../geometry/rendering/marker-clusters';
import type { Coordinate } from '../../../models';
import type { FindMarker } from '../../../models/find';
import { getDistanceM } from '../../../models/track-distance';
import { coalesceCalls } from '../../../services/concurrency/coalesce-calls';
import { useStableValue } from '../../generic/use-stable-value';
import { getInnerHeightDp } from '../camera';
import type { MapCamera, MapLayout } from '../camera';
import type { FindCluster } from '../map-surface';
import { useViewport } from '../use-viewport';

/** More markers are clustered in time slices, while the previous clusters stay on the map. */
const MAX_SYNCHRONOUS_MARKER_COUNT = 500;

const useClusterComputation = (
  input: ClusterInput<FindMarker>,
): FindCluster[] => {
  const immediateClusters = useMemo(
    () =>
      input.markers.length + input.dotMarkers.length <=
      MAX_SYNCHRONOUS_MARKER_COUNT
        ? completeComputation(clusterMarkers(input))
        : null,
    [input],
  );
  const [deferredClusters, setDeferredClusters] = useState<FindCluster[]>([]);
  const computeClusters = useLatestCallback(async () =>
    setDeferredClusters(
      await runComputation(clusterMarkers(input), yieldWithTimer),
    ),
  );
  const [scheduleComputation] = useState(() => coalesceCalls(computeClusters));
  useEffect(() => {
    if (!immediateClusters) {
      scheduleComputation();
    }
  }, [immediateClusters, input, scheduleComputation]);
  return immediateClusters ?? deferredClusters;
};

/** Draws `marker` on top as `variant`. A merged cluster that contains it stays beneath. */
const emphasizeMarker = (
  clusters: FindCluster[],
  marker: FindMarker | null,
  variant: 'full' | 'selected',
): FindCluster[] =>
  marker
    ? [
        ...clusters.filter(
          ({ markers }) => markers.length > 1 || markers[0].id !== marker.id,
        ),
        { key: variant, coordinate: marker, markers: [marker], variant },
      ]
    : clusters;

type Options = {
  markers: FindMarker[];
  dotMarkers: FindMarker[];
  selectedMarker: FindMarker | null;
  position: Coordinate | null;
};

/** The markers to draw in the part of the map that is inside the padding. */
export const useClusters = (
  cameraStore: StoreApi<MapCamera>,
  layout: MapLayout,
  { markers, dotMarkers, selectedMarker, position }: Options,
): FindCluster[] => {
  const innerLayout = useStableValue({
    width: layout.width,
    height: getInnerHeightDp(layout),
    padding: { top: 0, bottom: 0 },
  });
  const viewport = useViewport(cameraStore, innerLayout);
  const mapAreaDp2 = innerLayout.width * innerLayout.height;
  const hasSelection = selectedMarker !== null;
  const baseClusters = useClusterComputation(
    useMemo(
      () => ({ markers, dotMarkers, viewport, mapAreaDp2, hasSelection }),
      [dotMarkers, hasSelection, mapAreaDp2, markers, viewport],
    ),
  );

  // The position is drawn above the markers, where it would hide a find that has just been saved.
  const isUnderPosition = (coordinate: Coordinate): boolean =>
    position !== null &&
    getDistanceM(coordinate, position) /
      getMetersPerDp(position.lat, viewport.zoom) <
      MARKER_SIZES_DP.full / 2;
  const newMarker = markers.slice(-1).find(isUnderPosition) ?? null;
  const clusters = useMemo(
    () =>
      emphasizeMarker(
        emphasizeMarker(baseClusters, newMarker, 'full'),
        selectedMarker,
        'selected',
      ),
    [baseClusters, newMarker, selectedMarker],
  );
  const liftedKeys = useStableValue(
    clusters
      .filter(
        ({ variant, coordinate }) =>
          (variant === 'full' || variant === 'selected') &&
          isUnderPosition(coordinate),
      )
      .map(({ key }) => key),
  );
  return useMemo(
    () =>
      clusters.map(cluster =>
        liftedKeys.includes(cluster.key)
          ? { ...cluster, isLifted: true }
          : cluster,
      ),
    [clusters, liftedKeys],
  );
};
