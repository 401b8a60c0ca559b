import { useMemo, useState } from 'react';
import { useGpsStatus } from '../location/location-hooks';
import type { UserPosition } from './map-surface';

/** The position that a map draws and follows. It stays in place while the latest fix is an outlier. */
export const useMapPosition = (): UserPosition | null => {
  const { fix: latestFix, quality } = useGpsStatus();
  const [previousFix, setPreviousFix] = useState(latestFix);
  const fix = latestFix?.isOutlier && previousFix ? previousFix : latestFix;
  if (fix !== previousFix) {
    setPreviousFix(fix);
  }
  const isStale = quality === 'waiting' || fix !== latestFix;
  return useMemo(
    () =>
      fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, isStale },
    [fix, isStale],
  );
};
