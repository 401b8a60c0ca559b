import type { FindDraft } from '../../models';
import { getCurrentFix } from '../../models/gps-quality';
import { DEFAULT_MARKERS } from '../../models/markers';
import type { FindDetail } from '../../models/find';
import type { Services } from '../../services/types';
import type { RouteParams } from '../navigation';

const createEditDraft = ({
  id,
  eventId,
  lat,
  lng,
  type,
  markerColor,
  markerIcon,
  ...find
}: FindDetail): FindDraft => ({
  findId: id,
  eventId,
  position: { lat, lng },
  type,
  customLabel: find.customLabel ?? '',
  notes: find.notes ?? '',
  markerColor,
  markerIcon,
  isMarkerCustomized:
    markerColor !== DEFAULT_MARKERS[type].markerColor ||
    markerIcon !== DEFAULT_MARKERS[type].markerIcon,
  photos: find.photos,
});

/** The Find form's first values; null if the find or the stored draft no longer exists. */
export const readInitialDraft = async (
  { finds, location, clock }: Services,
  { eventId, findId, position, isRestored }: RouteParams['FindForm'],
): Promise<FindDraft | null> => {
  if (isRestored) {
    return finds.getStoredDraft();
  }
  if (findId !== undefined) {
    const find = await finds.getFind(findId);
    return find && createEditDraft(find);
  }
  const point =
    position ??
    getCurrentFix(location.store.getState().latestFix, clock.getTimeMs());
  return {
    findId: null,
    eventId,
    position: point && { lat: point.lat, lng: point.lng },
    type: 'coin',
    customLabel: '',
    notes: '',
    ...DEFAULT_MARKERS.coin,
    isMarkerCustomized: false,
    photos: [],
  };
};
