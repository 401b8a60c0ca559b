import { useEffect, useMemo, useState } from 'react';
import { getCoordinateBounds } from '../../geometry/bounds';
import {
  canFollowInFrame,
  getEventFrame,
  getOpeningFrame,
} from '../../geometry/framing';
import type { Bounds, Coordinate } from '../../models';
import type { EventDetail, LandDetail } from '../../models/read-models';
import { logError } from '../../services/errors';
import { useServices } from '../app/app-context';
import { useServiceQuery } from '../app/queries';
import { useNextPosition } from '../location/location-hooks';
import { getContentBounds, useLandBounds } from '../map/content-bounds';
import type { FollowMode } from '../map/map-view-props';
import { readPassBounds } from './pass-bounds';

type Options = {
  event: EventDetail;
  land: LandDetail;
  markers: Coordinate[];
  hasSelectedFind: boolean;
  /** Framed in place of the event, with Follow suspended. */
  selectedPassId: string | null;
};

export type EventCamera = {
  bounds: Bounds | null;
  fitRequestCount: number;
  followMode: FollowMode;
  toggleFollow: () => void;
  endFollow: () => void;
  applyFollowDefault: () => void;
  /** Stops following, and shows the event's ground, or the land's if the event has none. */
  fitGround: () => void;
};

/** What the Event map frames, and whether it follows the position. */
export const useEventCamera = ({
  event,
  land,
  markers,
  hasSelectedFind,
  selectedPassId,
}: Options): EventCamera => {
  const { settings, location, passes } = useServices();
  const eventId = event.id;
  // The frame includes the position as it was when the map opened, or at the latest fit request.
  const [position, setPosition] = useState<Coordinate | null>(null);
  // Null until the first position or the user decides it.
  const [chosenMode, setChosenMode] = useState<FollowMode | null>(null);
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const [passBounds, setPassBounds] = useState<Bounds | null>(null);

  // The outline lacks the ground of a pass that is still open.
  const hasOpenPass = event.passes.some(pass => pass.endedAt === null);
  const { data: liveTiles, refetch: refetchLiveTiles } = useServiceQuery(
    ['live-tiles', eventId],
    async ({ footprints }) =>
      hasOpenPass
        ? footprints.getTileSource({ type: 'event', eventId }).listTiles()
        : [],
  );
  const frameInput = {
    eventBounds: useMemo(
      () => getContentBounds(event.footprintGeoJson, markers, liveTiles),
      [event.footprintGeoJson, liveTiles, markers],
    ),
    boundaryBounds: useMemo(
      () => getCoordinateBounds(land.boundary ?? []),
      [land.boundary],
    ),
    landBounds: useLandBounds(land),
  };

  useNextPosition(
    position === null,
    firstPosition => {
      const frame = getOpeningFrame({ ...frameInput, position: firstPosition });
      const canFollow = frame && canFollowInFrame(firstPosition, frame);
      const defaultMode =
        event.status === 'recording' ? 'on' : canFollow ? 'fitted' : 'off';
      const isDefaultApplied =
        settings.store.getState().followDefault && !hasSelectedFind;
      setPosition(firstPosition);
      setChosenMode(mode => mode ?? (isDefaultApplied ? defaultMode : 'off'));
    },
    { isWeakFixAccepted: true },
  );

  useEffect(() => {
    if (selectedPassId === null) {
      setPassBounds(null);
      return undefined;
    }
    let isCurrent = true;
    readPassBounds(passes, { id: selectedPassId, eventId }).then(
      bounds => {
        if (isCurrent) {
          setPassBounds(bounds);
          setFitRequestCount(count => count + 1);
        }
      },
      error => logError('read the bounds of a pass', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [eventId, passes, selectedPassId]);

  const getFrame = fitRequestCount === 0 ? getOpeningFrame : getEventFrame;
  const followMode = passBounds ? 'off' : (chosenMode ?? 'off');
  const chooseMode = (mode: FollowMode): void => {
    setPassBounds(null);
    setChosenMode(mode);
  };
  return {
    bounds: passBounds ?? getFrame({ ...frameInput, position }),
    fitRequestCount,
    followMode,
    toggleFollow: () => chooseMode(followMode === 'off' ? 'on' : 'off'),
    endFollow: () => setChosenMode('off'),
    applyFollowDefault: () =>
      chooseMode(
        followMode !== 'off' || settings.store.getState().followDefault
          ? 'on'
          : 'off',
      ),
    fitGround: () => {
      chooseMode('off');
      setPosition(location.store.getState().latestFix);
      setFitRequestCount(count => count + 1);
      refetchLiveTiles();
    },
  };
};
