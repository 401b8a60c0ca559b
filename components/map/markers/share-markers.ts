import type { FindMarker } from '../../../models/find';

const isSameMarker = (first: FindMarker, second: FindMarker): boolean =>
  first.id === second.id &&
  first.eventId === second.eventId &&
  first.lat === second.lat &&
  first.lng === second.lng &&
  first.type === second.type &&
  first.customLabel === second.customLabel &&
  first.markerColor === second.markerColor &&
  first.markerIcon === second.markerIcon;

/**
 * The `structuralSharing` of a query for markers: an unchanged list keeps its identity, and so its
 * cached groups. The default comparison of 20,000 markers blocks Hermes for over 100 ms.
 */
export const shareMarkers = (
  previousData: unknown,
  nextData: unknown,
): FindMarker[] => {
  const previous = previousData as FindMarker[] | undefined;
  const next = nextData as FindMarker[];
  return previous?.length === next.length &&
    next.every((marker, index) => isSameMarker(marker, previous[index]))
    ? previous
    : next;
};
