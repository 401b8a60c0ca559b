import type { UseQueryResult } from '@tanstack/react-query';
import type { FindMarker } from '../../models/find';
import type { LandDetail } from '../../models/read-models';
import { useServiceQuery } from '../app/queries';
import { shareMarkers } from '../map/markers/share-markers';

/** The data is null for a deleted land, and for a null `landId`. */
export const useLand = (
  landId: string | null,
): UseQueryResult<LandDetail | null> =>
  useServiceQuery(['land-only', landId], async ({ lands }) =>
    landId === null ? null : lands.getLand(landId),
  );

export const useLandMarkers = (landId: string): UseQueryResult<FindMarker[]> =>
  useServiceQuery(
    ['land-markers', landId],
    ({ finds }, signal) => finds.listLandMarkers(landId, signal),
    { structuralSharing: shareMarkers },
  );
