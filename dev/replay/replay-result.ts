import { sumBy } from 'es-toolkit/math';
import type { MultiLineString, MultiPolygon } from 'geojson';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';
import type { EventOverview, LandDetail } from '../../models/read-models';
import { splitIntoLines } from '../../models/track-point';
import type { Database } from '../../services/dependencies';
import {
  readEventIds,
  readEventOverview,
} from '../../services/storage/event-queries';
import { readLandDetail } from '../../services/storage/land-queries';
import { readPasses } from '../../services/storage/pass-queries';
import {
  readPointRange,
  readPoints,
} from '../../services/storage/point-queries';
import { requireEntity } from '../../services/storage/sql';
import { createTileReader } from '../../services/storage/tile-queries';
import type { TileOwner } from '../../services/storage/tile-queries';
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

type SummedMetric =
  'pointCount' | 'distanceM' | 'durationS' | 'activeDurationS';

type LandResult = Pick<ReplayResult, 'geometry'> & {
  metrics: Record<SummedMetric, number> &
    Pick<
      LandDetail,
      'eventCount' | 'passCount' | 'findCount' | 'coveredAreaM2'
    >;
};

const readFootprint = async (
  database: Database,
  owner: TileOwner,
): Promise<MultiPolygon> => {
  const reader = createTileReader(database, owner);
  const tiles = await reader.readTiles(await reader.listTiles());
  return {
    type: 'MultiPolygon',
    coordinates: tiles.flatMap(
      tile => (JSON.parse(tile.geoJson) as MultiPolygon).coordinates,
    ),
  };
};

export const readReplayResult = async (
  database: Database,
  { eventId, endTimeMs }: ReplayedEvent,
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
      footprint: await readFootprint(database, { type: 'event', id: eventId }),
    },
  };
};

/** Every event of the land is finished. */
export const readLandResult = async (
  database: Database,
  landId: string,
): Promise<LandResult> => {
  const { eventCount, passCount, findCount, coveredAreaM2 } = requireEntity(
    await readLandDetail(database, landId),
    'landId',
    landId,
  );
  const results = await Promise.all(
    (await readEventIds(database, landId)).map(eventId =>
      readReplayResult(database, { eventId, endTimeMs: Date.now() }),
    ),
  );
  const sumMetric = (name: SummedMetric): number =>
    sumBy(results, result => result.metrics[name]);
  return {
    metrics: {
      eventCount,
      passCount,
      pointCount: sumMetric('pointCount'),
      findCount,
      distanceM: sumMetric('distanceM'),
      coveredAreaM2,
      durationS: sumMetric('durationS'),
      activeDurationS: sumMetric('activeDurationS'),
    },
    geometry: {
      track: {
        type: 'MultiLineString',
        coordinates: results.flatMap(
          result => result.geometry.track.coordinates,
        ),
      },
      footprint: await readFootprint(database, { type: 'land', id: landId }),
    },
  };
};
