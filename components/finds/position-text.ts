import type { Coordinate, Find, UnitSystem } from '../../models';
import { i18n } from '../../translation';
import {
  formatCoordinate,
  formatDistance,
} from '../../translation/measurements';

/** Some devices report an accuracy of 0, which no GPS achieves. */
const MIN_DISPLAYED_ACCURACY_M = 1;

/** "52.24310, 0.91720 · ±4 m". A find of schema version 1 has only its coordinate. */
export const formatFindPosition = (
  position: Coordinate,
  { positionSource, accuracyM }: Pick<Find, 'positionSource' | 'accuracyM'>,
  units: UnitSystem,
): string => {
  const coordinate = formatCoordinate(position);
  if (positionSource === 'manual') {
    return i18n.t('finds.manualPosition', { coordinate });
  }
  return accuracyM === null
    ? coordinate
    : i18n.t('finds.gpsPosition', {
        coordinate,
        accuracy: formatDistance(
          Math.max(accuracyM, MIN_DISPLAYED_ACCURACY_M),
          units,
        ),
      });
};
