import { sum, sumBy } from 'es-toolkit/math';
import { getLineAreaM2, matchApproximately } from './test-app';

/** The metrics of separate straight segments. */
export const matchSegments = (...lengthsM: number[]) => ({
  segmentCount: lengthsM.length,
  distanceM: matchApproximately(sum(lengthsM)),
  coveredAreaM2: matchApproximately(
    sumBy(lengthsM, lengthM => getLineAreaM2(lengthM)),
  ),
});
