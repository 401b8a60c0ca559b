import { clamp } from 'es-toolkit/math';
import { model as getMagneticModel } from 'geomagnetism';
import type { Coordinate } from './values';

/** Weight of the previous heading in the moving average. */
const SMOOTHING_FACTOR = 0.7;
/** A compass reports changes only, so an unbounded lag would persist after a turn. */
const MAX_LAG_DEG = 4;
/** The World Magnetic Model 2025 throws outside these dates. Declination drifts by about 0.1° a year. */
const MODEL_START_MS = Date.UTC(2025, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 10, 1);

/** The angle to add to a magnetic heading to get a true one. */
export const getDeclinationDeg = (
  { lat, lng }: Coordinate,
  timeMs: number,
): number =>
  getMagneticModel(new Date(clamp(timeMs, MODEL_START_MS, MODEL_END_MS))).point(
    [lat, lng],
  ).decl;

/** Moves `previousDeg` towards `measuredDeg` along the shorter arc. All headings are in [0, 360). */
export const smoothHeading = (
  previousDeg: number | null,
  measuredDeg: number,
): number => {
  if (previousDeg === null) {
    return measuredDeg;
  }
  const turnDeg = ((measuredDeg - previousDeg + 540) % 360) - 180;
  const lagDeg = Math.min(Math.abs(turnDeg) * SMOOTHING_FACTOR, MAX_LAG_DEG);
  return (measuredDeg - Math.sign(turnDeg) * lagDeg + 360) % 360;
};
