import type { CalendarDate, Coordinate, UnitSystem } from '../../models';
import {
  getBoundaryAreaM2,
  MAX_BOUNDARY_AREA_M2,
  MAX_CORNER_COUNT,
  MIN_CORNER_COUNT,
} from '../../models/boundary';
import type { BoundaryViolation } from '../../models/boundary';
import { parseCalendarDate } from '../../models/calendar-date';
import { AREA_SCALES, toQuantity } from '../../models/units';
import { i18n } from '../../translation';
import { formatDate } from '../../translation/locale-formats';
import { formatArea, formatQuantity } from '../../translation/measurements';

/** "since 1 Sep 2026", or a longer phrase that ends with it. */
export const formatCoveredSince = (
  date: CalendarDate,
  phrase: 'since' | 'coveredSince' | 'sinceCaption' = 'since',
): string =>
  i18n.t(`coverage.${phrase}`, { date: formatDate(parseCalendarDate(date)) });

/** "5 corners · 1.29 ha". A shape that encloses no definite area has only the count. */
export const formatBoundarySize = (
  corners: Coordinate[],
  units: UnitSystem,
  violation?: BoundaryViolation | null,
): string => {
  const countText = i18n.t('boundary.cornerCount', { count: corners.length });
  return violation?.rule === 'minCorners' ||
    violation?.rule === 'selfIntersection'
    ? countText
    : `${countText} · ${formatArea(getBoundaryAreaM2(corners), units)}`;
};

export const formatViolation = (
  { rule }: BoundaryViolation,
  units: UnitSystem,
): string =>
  i18n.t(`boundary.violations.${rule}`, {
    minCount: MIN_CORNER_COUNT,
    maxCount: MAX_CORNER_COUNT,
    maxArea: formatQuantity({
      ...toQuantity(MAX_BOUNDARY_AREA_M2, AREA_SCALES[units]),
      fractionDigits: 0,
    }),
  });
