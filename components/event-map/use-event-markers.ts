import { useMemo } from 'react';
import type { FindMarker } from '../../models/find';
import { useServiceQuery } from '../app/queries';

export type EventMarkers = {
  hasEarlierFinds: boolean;
  /** The finds of the land's other events, or only the selected one while they are hidden. */
  dotMarkers: FindMarker[];
  selectedMarker: FindMarker | null;
};

/** Adds the land's other finds to an event's own `markers`, without delaying the first paint. */
export const useEventMarkers = (
  landId: string,
  markers: FindMarker[],
  areEarlierFindsShown: boolean,
  selectedFindId: string | null,
): EventMarkers => {
  const { data: landMarkers } = useServiceQuery(
    ['land-markers', landId],
    ({ finds }) => finds.listLandMarkers(landId),
  );
  const earlierMarkers = useMemo(() => {
    const ownIds = new Set(markers.map(({ id }) => id));
    return landMarkers?.filter(({ id }) => !ownIds.has(id)) ?? [];
  }, [landMarkers, markers]);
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
