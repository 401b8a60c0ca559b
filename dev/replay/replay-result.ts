import { sumBy } from 'es-toolkit/math';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import type { SearchEvent } from '../../models';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';
import type { Database } from '../../services/dependencies';
import {
  readEventOverview,
  readPasses,
} from '../../services/storage/event-queries';
import { readEventVertices } from '../../services/storage/point-queries';
import { requireEntity } from '../../services/storage/sql';
import { readAllEventTiles } from '../../services/storage/tile-queries';
import type { ReplayedEvent } from './replay-fix-log';

type ReplayResult = {
  metrics: Pick<
    SearchEvent,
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
  const vertices = await readEventVertices(
    database,
    eventId,
    1,
    Number.MAX_SAFE_INTEGER,
  );
  const tiles = await readAllEventTiles(database, eventId);

  const segments = new Map<string, Position[]>();
  for (const { passId, segment, lat, lng } of vertices) {
    const key = `${passId}/${segment}`;
    const positions = segments.get(key) ?? [];
    positions.push([lng, lat]);
    segments.set(key, positions);
  }
  const lines = [...segments.values()].filter(line => line.length >= 2);

  return {
    metrics: {
      status: event.status,
      passCount: passes.length,
      segmentCount: lines.length,
      pointCount: vertices.length,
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
