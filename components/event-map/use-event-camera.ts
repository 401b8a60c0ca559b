import { useMemo, useState } from 'react';
import { getDistanceToBoundsM } from '../../geometry/bounds';
import type { Bounds, Coordinate, Land } from '../../models';
import type { EventDetail } from '../../models/read-models';
import { useServices } from '../app/app-context';
import { useNextPosition } from '../location/location-hooks';
import {
  getContentBounds,
  getLandCenter,
  getPointBounds,
} from '../map/content-bounds';

/** Beyond this distance from the saved footprint, the map opens on the field and not on the user. */
const MAX_FOLLOW_START_DISTANCE_M = 500;

type EventCamera = {
  bounds: Bounds | null;
  isFollowing: boolean;
  setIsFollowing: (isFollowing: boolean) => void;
  applyFollowDefault: () => void;
  fitRequestCount: number;
  /** Stops following and shows the whole footprint. */
  fitFootprint: () => void;
};

/** Opens on the saved footprint and finds, else on the user, else on the land's centre. */
export const useEventCamera = (
  event: EventDetail,
  land: Land,
  markers: Coordinate[],
): EventCamera => {
  const { settings } = useServices();
  const [firstPosition, setFirstPosition] = useState<Coordinate | null>(null);
  // Null until the first position or the user decides it.
  const [isFollowing, setIsFollowing] = useState<boolean | null>(null);
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const contentBounds = useMemo(
    () => getContentBounds(event.footprintGeoJson, markers),
    [event.footprintGeoJson, markers],
  );

  useNextPosition(
    firstPosition === null,
    position => {
      const isNearby =
        !contentBounds ||
        getDistanceToBoundsM(position, contentBounds) <=
          MAX_FOLLOW_START_DISTANCE_M;
      const isFollowDefault =
        settings.store.getState().followDefault &&
        (isNearby || event.status === 'recording');
      setFirstPosition(position);
      setIsFollowing(current => current ?? isFollowDefault);
    },
    { isWeakFixAccepted: true },
  );

  return {
    bounds:
      contentBounds ?? getPointBounds(firstPosition ?? getLandCenter(land)),
    isFollowing: isFollowing ?? false,
    setIsFollowing,
    fitRequestCount,
    fitFootprint: () => {
      setIsFollowing(false);
      setFitRequestCount(fitRequestCount + 1);
    },
    applyFollowDefault: () =>
      setIsFollowing(
        current => current || settings.store.getState().followDefault,
      ),
  };
};
