import type { LocationFix } from '../../models';

/** Returns the fixes of the simulated second that ends at `timeMs`. */
export type FixGenerator = (
  timeMs: number,
  isRecording: boolean,
) => LocationFix[];
