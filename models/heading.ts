/** Weight of the previous heading in the moving average. */
const SMOOTHING_FACTOR = 0.7;
/** A compass reports changes only, so an unbounded lag would persist after a turn. */
const MAX_LAG_DEG = 4;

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
