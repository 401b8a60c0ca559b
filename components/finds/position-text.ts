import type { Find, UnitSystem } from '../../models';
import { i18n } from '../../translation';
import { formatDistance } from '../../translation/measurements';

/** Some devices report an accuracy of 0, which no GPS achieves. */
const MIN_DISPLAYED_ACCURACY_M = 1;

/** "±4 m" or "placed by hand"; null if the source of the position is unknown. */
export const formatPositionAccuracy = (
  { positionSource, accuracyM }: Pick<Find, 'positionSource' | 'accuracyM'>,
  units: UnitSystem,
): string | null => {
  if (positionSource === 'manual') {
    return i18n.t('finds.placedByHand');
  }
  return accuracyM === null
    ? null
    : `±${formatDistance(Math.max(accuracyM, MIN_DISPLAYED_ACCURACY_M), units)}`;
};
