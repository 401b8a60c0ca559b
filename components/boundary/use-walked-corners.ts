import { useState } from 'react';
import type { Coordinate } from '../../models';
import { getDistanceM } from '../../models/track-distance';
import { i18n } from '../../translation';
import { formatDistance } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { useNextPosition } from '../location/location-hooks';
import { useAccessRequests } from '../location/use-access-requests';
import type { CornerEditor } from './use-corner-editor';

/** Positions that are closer differ by GPS error only, and would make the boundary cross itself. */
const MIN_CORNER_DISTANCE_M = 3;

type WalkedCorners = {
  isWaiting: boolean;
  /** The outcome of the latest request, until a corner is added or removed. */
  message: string | null;
  /** Adds the next accurate position as a corner, or cancels the wait for one. */
  toggleRequest: () => void;
};

export const useWalkedCorners = (
  { corners, addCorner }: CornerEditor,
  onCornerAdded: (corners: Coordinate[]) => void,
): WalkedCorners => {
  const units = useUnits();
  const { requestForegroundAccess } = useAccessRequests();
  const [isWaiting, setIsWaiting] = useState(false);
  const [outcome, setOutcome] = useState<{
    cornerCount: number;
    message: string;
  }>();

  useNextPosition(isWaiting, (position, accuracyM) => {
    setIsWaiting(false);
    if (
      corners.some(
        corner => getDistanceM(corner, position) < MIN_CORNER_DISTANCE_M,
      )
    ) {
      setOutcome({
        cornerCount: corners.length,
        message: i18n.t('boundary.hints.repeated'),
      });
    } else {
      addCorner(position);
      onCornerAdded([...corners, position]);
      setOutcome({
        cornerCount: corners.length + 1,
        message: i18n.t('boundary.hints.walked', {
          accuracy: formatDistance(accuracyM, units),
        }),
      });
    }
  });

  return {
    isWaiting,
    message: outcome?.cornerCount === corners.length ? outcome.message : null,
    toggleRequest: () => {
      setIsWaiting(!isWaiting);
      if (!isWaiting) {
        requestForegroundAccess();
      }
    },
  };
};
