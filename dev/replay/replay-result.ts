import { sumBy } from 'es-toolkit/math';
import type { MultiLineString, MultiPolygon } from 'geojson';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';
import type { EventOverview } from '../../models/read-models';
import { splitIntoLines } from '../../models/track-point';
import type { Database } from '../../services/dependencies';
import { readEventOverview } from '../../services/storage/event-queries';
import { readPasses } from '../../services/storage/pass-queries';
import {
  readPointRange,
  readPoints,
} from '../../services/storage/point-queries';
import { requireEntity } from '../../services/storage/sql';
import { createTileReader } from '../../services/storage/tile-queries';
import type { ReplayedEvent } from './replay-fix-log';

type ReplayResult = {
  metrics: Pick<
    EventOverview,
    'status' | 'distanceM' | 'coveredAreaM2' | 'durationS'
  > & {
    passCount: number;
    /** Segments with at least two points. */
    segmentCount: number;
    pointCount: number;
    activeDurationS: number;
  };
  geometry: { track: MultiLineString; footprint: MultiPolygon };
};

export const readReplayResult = async (
  database: Database,
  { eventId, endTimeMs }: Omit<ReplayedEvent, 'landId'>,
): Promise<ReplayResult> => {
  const event = requireEntity(
    await readEventOverview(database, eventId),
    'eventId',
    eventId,
  );
  const passes = await readPasses(database, eventId);
  const tracks = await Promise.all(
    passes.map(async ({ id, trim }) =>
      readPoints(
        database,
        'track_points',
        id,
        await readPointRange(database, 'track_points', id, trim),
      ),
    ),
  );
  const lines = tracks
    .flatMap(splitIntoLines)
    .map(line => line.map(({ lat, lng }) => [lng, lat]));
  const reader = createTileReader(database, { type: 'event', id: eventId });
  const tiles = await reader.readTiles(await reader.listTiles());

  return {
    metrics: {
      status: event.status,
      passCount: passes.length,
      segmentCount: lines.length,
      pointCount: sumBy(tracks, points => points.length),
      distanceM: sumBy(passes, pass => pass.distanceM),
      coveredAreaM2: event.coveredAreaM2,
      durationS: getDurationS(passes, endTimeMs),
      activeDurationS: getActiveDurationS(passes, endTimeMs),
    },
    geometry: {
      track: { type: 'MultiLineString', coordinates: lines },
      footprint: {
        type: 'MultiPolygon',
        coordinates: tiles.flatMap(
          tile => (JSON.parse(tile.geoJson) as MultiPolygon).coordinates,
        ),
      },
    },
  };
};
