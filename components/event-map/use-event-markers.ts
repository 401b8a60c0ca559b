import { useMemo } from 'react';
import type { SearchEvent } from '../../models';
import type { FindMarker } from '../../models/find';
import { useLandMarkers } from '../lands/land-queries';

export type EventMarkers = {
  hasEarlierFinds: boolean;
  /** The finds of the land's other events, or only the selected one while they are hidden. */
  dotMarkers: FindMarker[];
  selectedMarker: FindMarker | null;
};

/** Adds the land's other finds to an event's own `markers`, without delaying the first paint. */
export const useEventMarkers = (
  { id: eventId, landId }: SearchEvent,
  markers: FindMarker[],
  areEarlierFindsShown: boolean,
  selectedFindId: string | null,
): EventMarkers => {
  const landMarkers = useLandMarkers(landId).data;
  // The two lists are read separately, so a deleted or moved find is briefly in only one, or in both.
  const earlierMarkers = useMemo(() => {
    const ownIds = new Set(markers.map(({ id }) => id));
    return (
      landMarkers?.filter(
        marker => marker.eventId !== eventId && !ownIds.has(marker.id),
      ) ?? []
    );
  }, [eventId, landMarkers, markers]);
  const isSelected = ({ id }: FindMarker): boolean => id === selectedFindId;
  const selectedEarlierMarkers = useMemo(
    () => earlierMarkers.filter(({ id }) => id === selectedFindId),
    [earlierMarkers, selectedFindId],
  );
  return {
    hasEarlierFinds: earlierMarkers.length > 0,
    dotMarkers: areEarlierFindsShown ? earlierMarkers : selectedEarlierMarkers,
    selectedMarker:
      selectedEarlierMarkers[0] ?? markers.find(isSelected) ?? null,
  };
};
