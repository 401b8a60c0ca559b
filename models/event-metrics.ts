import { sumBy } from 'es-toolkit/math';
import type { MeasuredPass } from '.';
import { getDurationS } from './pass-duration';

export type EventMetrics = {
  coveredAreaM2: number;
  distanceM: number;
  durationS: number;
};

export const getEventMetrics = (
  passes: MeasuredPass[],
  nowMs: number,
): EventMetrics => ({
  coveredAreaM2: sumBy(passes, pass => pass.addedAreaM2),
  distanceM: sumBy(passes, pass => pass.distanceM),
  durationS: getDurationS(passes, nowMs),
});
