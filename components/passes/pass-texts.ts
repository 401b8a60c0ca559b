import type { Pass, UnitSystem } from '../../models';
import type { RoundedPass } from '../../models/pass-rounding';
import { formatDate } from '../../translation/locale-formats';
import {
  formatDistance,
  formatExactDuration,
} from '../../translation/measurements';

/** The start of the part that counts. */
export const formatPassStart = (pass: Pass): string =>
  formatDate(new Date((pass.trim ?? pass).startedAt), 'dayAndTime');

export const formatPassLength = (
  pass: Pick<RoundedPass, 'activeDurationS' | 'distanceM'>,
  units: UnitSystem,
): { duration: string; distance: string } => ({
  duration: formatExactDuration(pass.activeDurationS),
  distance: formatDistance(pass.distanceM, units),
});
