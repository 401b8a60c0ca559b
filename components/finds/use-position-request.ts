import { useState } from 'react';
import { getGpsPosition } from '../../models/find';
import type { DraftPosition } from '../../models/find';
import { useServices } from '../app/app-context';
import { useClockSelector } from '../app/live-state';
import { useNextPosition, usePositionWatch } from '../location/location-hooks';
import { useAccessRequests } from '../location/use-access-requests';

/** After this time the user may have left the find, so a position needs a new request. */
const REQUEST_TIMEOUT_MS = 10_000;

export type PositionRequest = {
  status: 'idle' | 'waiting' | 'expired';
  startRequest: () => Promise<void>;
  cancelRequest: () => void;
};

/** Calls `onPosition` with the first usable fix within `REQUEST_TIMEOUT_MS` of each request. */
export const usePositionRequest = (
  initialRequestTimeMs: number | null,
  onPosition: (position: DraftPosition) => void,
): PositionRequest => {
  const { clock } = useServices();
  const { requestForegroundAccess } = useAccessRequests();
  const [requestTimeMs, setRequestTimeMs] = useState(initialRequestTimeMs);
  const isInTime = (nowMs: number): boolean =>
    requestTimeMs !== null &&
    Math.abs(nowMs - requestTimeMs) <= REQUEST_TIMEOUT_MS;
  const isWaiting = useClockSelector(isInTime);

  // Fixes continue after the timeout, so that the next request can succeed at once.
  usePositionWatch(requestTimeMs !== null);
  useNextPosition(isWaiting, (position, accuracyM) => {
    if (isInTime(clock.getTimeMs())) {
      setRequestTimeMs(null);
      onPosition(getGpsPosition({ ...position, accuracyM }));
    }
  });

  const inactiveStatus = requestTimeMs === null ? 'idle' : 'expired';
  return {
    status: isWaiting ? 'waiting' : inactiveStatus,
    startRequest: async () => {
      await requestForegroundAccess();
      setRequestTimeMs(clock.getTimeMs());
    },
    cancelRequest: () => setRequestTimeMs(null),
  };
};
