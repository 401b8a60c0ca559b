import { compact } from 'es-toolkit/array';
import { i18n } from '.';
import type { Coordinate, UnitSystem } from '../models';
import { AREA_SCALES, LENGTH_SCALES, toQuantity } from '../models/units';
import type { Quantity } from '../models/units';
import { formatNumber } from './locale-formats';

const MAX_EXACT_DURATION_S = 600;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

const splitDuration = (
  durationS: number,
): { hours: number; minutes: number; seconds: number } => {
  const totalS = Math.max(0, Math.floor(durationS));
  return {
    hours: Math.floor(totalS / 3600),
    minutes: Math.floor(totalS / 60) % 60,
    seconds: totalS % 60,
  };
};

export const formatQuantity = ({
  value,
  unit,
  fractionDigits,
}: Quantity): string =>
  `${formatNumber(value, fractionDigits)} ${i18n.t(`units.${unit}`)}`;

export const formatDistance = (distanceM: number, units: UnitSystem): string =>
  formatQuantity(toQuantity(distanceM, LENGTH_SCALES[units]));

export const formatArea = (areaM2: number, units: UnitSystem): string =>
  formatQuantity(toQuantity(areaM2, AREA_SCALES[units]));

export const getSwathUnitLabel = (units: UnitSystem): string =>
  i18n.t(`units.${LENGTH_SCALES[units].smallUnit}`);

export const formatSwath = (swathM: number, units: UnitSystem): string =>
  `${formatNumber(swathM / LENGTH_SCALES[units].smallUnitSize)} ${getSwathUnitLabel(units)}`;

const formatWholeMinutes = (durationS: number): string => {
  const { hours, minutes } = splitDuration(durationS);
  return hours > 0
    ? i18n.t('duration.hours', { hours, minutes: padTwoDigits(minutes) })
    : i18n.t('duration.minutes', { minutes });
};

/** "40 s", "42 min 17 s" or "1 h 02 min 5 s", for durations that the user may add up. */
export const formatExactDuration = (durationS: number): string => {
  const { seconds } = splitDuration(durationS);
  const hasMinutes = durationS >= 60;
  return compact([
    hasMinutes && formatWholeMinutes(durationS),
    (seconds > 0 || !hasMinutes) && i18n.t('duration.seconds', { seconds }),
  ]).join(' ');
};

/** "40 s", "5 min 27 s", "42 min" or "1 h 02 min". */
export const formatDuration = (durationS: number): string =>
  durationS < MAX_EXACT_DURATION_S
    ? formatExactDuration(durationS)
    : formatWholeMinutes(durationS);

/** "0:42:17". */
export const formatTimer = (durationS: number): string => {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
};

/** Always with decimal points, since a comma separates the two values. */
export const formatCoordinate = ({ lat, lng }: Coordinate): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
