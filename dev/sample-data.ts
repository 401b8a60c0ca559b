import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import uuid from 'react-native-uuid';
import { FIND_TYPES } from '../models';
import type { Coordinate, FindType } from '../models';
import { toCalendarDate } from '../models/calendar-date';
import { DEFAULT_MARKERS } from '../models/markers';
import { toTimestamp } from '../models/timestamp';
import { getDistanceM } from '../models/track-distance';
import type { Database, SqlStatement } from '../services/dependencies';
import { buildFindInsert } from '../services/storage/find-queries';
import { buildInsert, buildInserts } from '../services/storage/sql';
import { generateLandTracks, generateVisitTracks } from './scenarios';
import { createRandom } from './scenarios/random';

const WEEK_MS = 7 * 24 * 3600 * 1000;
const EVENT_NAMES = [
  'First visit',
  'South strip',
  'After ploughing',
  'Along the hedge',
  'Morning pass',
];
const FIND_NOTES: Record<FindType, string[]> = {
  coin: ['Edward I penny, 15 cm down', 'Worn halfpenny', 'Victorian sixpence'],
  tool: ['Lead spindle whorl', 'Brass thimble'],
  jewelry: ['Copper ring', 'Brooch, pin missing'],
  relic: ['Spectacle buckle', 'Crotal bell, still rings'],
  trash: ['Ring pull', 'Shotgun cap'],
  custom: ['Flattened on one side'],
};

export type SampleSize = {
  name: string;
  eventCount: number;
  pointCount: number;
  findCount: number;
  swathM?: number;
  /** Each event covers the same hectare, instead of a plot of its own. */
  isRevisited?: boolean;
};

export const SAMPLE_SIZES = {
  small: { name: 'Paddock', eventCount: 1, pointCount: 200, findCount: 2 },
  field: {
    name: 'North Field',
    eventCount: 4,
    pointCount: 2400,
    findCount: 16,
  },
  day: { name: 'Long Acre', eventCount: 1, pointCount: 20_000, findCount: 40 },
  years: {
    name: 'Manor Farm',
    eventCount: 50,
    pointCount: 200_000,
    findCount: 2000,
  },
  visits: {
    name: 'Church Field',
    eventCount: 50,
    pointCount: 180_000,
    findCount: 250,
    isRevisited: true,
  },
  finds: {
    name: 'Old Fairground',
    eventCount: 10,
    pointCount: 20_000,
    findCount: 20_000,
  },
} satisfies Record<string, SampleSize>;

export type SampleSizeName = keyof typeof SAMPLE_SIZES;

type SampleEvent = {
  landId: string;
  name: string;
  startMs: number;
  track: Coordinate[];
  swathM: number;
  findCount: number;
  seed: number;
};

const getLengthM = (line: Coordinate[]): number =>
  sumBy(line.slice(1), (point, index) => getDistanceM(line[index], point));

/** A finished event of two passes, at one point per second. */
const buildEventStatements = ({
  landId,
  name,
  startMs,
  track,
  swathM,
  findCount,
  seed,
}: SampleEvent): SqlStatement[] => {
  const random = createRandom(seed);
  const eventId = uuid.v4();
  const getPointTimestamp = (pointIndex: number): string =>
    toTimestamp(startMs + pointIndex * 1000);
  const passLines = chunk(track, Math.ceil(track.length * 0.6));

  const passStatements = passLines.flatMap((line, passIndex) => {
    const passId = uuid.v4();
    const firstIndex = passIndex * passLines[0].length;
    const startedAt = getPointTimestamp(firstIndex);
    return [
      buildInsert('passes', {
        id: passId,
        eventId,
        index: passIndex + 1,
        startedAt,
        resumedAt: startedAt,
        endedAt: getPointTimestamp(firstIndex + line.length),
        pausedDurationS: 0,
        pointCount: line.length,
        distanceM: getLengthM(line),
      }),
      ...buildInserts(
        'track_points',
        line.map((point, index) => ({
          ...point,
          id: uuid.v4(),
          passId,
          sequence: index + 1,
          segment: 0,
          accuracyM: 4,
          timestamp: getPointTimestamp(firstIndex + index),
        })),
      ),
    ];
  });

  const findStatements = Array.from({ length: findCount }, (_, index) => {
    const pointIndex = Math.floor(
      (random.getUniform(index, index + 1) * track.length) / findCount,
    );
    const type =
      FIND_TYPES[Math.floor(random.getUniform(0, 1) ** 2 * FIND_TYPES.length)];
    const foundAt = getPointTimestamp(pointIndex);
    return buildFindInsert({
      ...track[pointIndex],
      ...DEFAULT_MARKERS[type],
      id: uuid.v4(),
      eventId,
      landId,
      type,
      customLabel: type === 'custom' ? 'Musket ball' : null,
      notes: FIND_NOTES[type][pointIndex % 3] ?? null,
      positionSource: 'gps',
      accuracyM: 4,
      foundAt,
      updatedAt: foundAt,
    });
  });

  return [
    buildInsert('events', {
      id: eventId,
      landId,
      name,
      date: toCalendarDate(startMs),
      swathM,
      status: 'finished',
      distanceM: sumBy(passLines, getLengthM),
      durationS: track.length,
      finishedAt: getPointTimestamp(track.length),
      createdAt: getPointTimestamp(0),
    }),
    ...passStatements,
    ...findStatements.flat(),
    buildInsert('dirty_events', { eventId }),
  ];
};

type SampleOptions = {
  size: SampleSize;
  origin: Coordinate;
  seed: number;
  onProgress?: (fraction: number) => void;
};

/** Inserts a land of weekly events, and resolves with its id. The app derives their footprints at its next launch. */
export const insertSampleLand = async (
  database: Database,
  { size, origin, seed, onProgress }: SampleOptions,
): Promise<string> => {
  const { name, eventCount, pointCount, findCount, swathM = 1.5 } = size;
  const landId = uuid.v4();
  const firstStartMs = Date.now() - eventCount * WEEK_MS;
  const createdAt = toTimestamp(firstStartMs);
  await database.executeBatch([
    buildInsert('lands', { id: landId, name, createdAt, updatedAt: createdAt }),
  ]);
  const options = { origin, pointCount, seed, positionError: 'phone' } as const;
  const tracks = size.isRevisited
    ? generateVisitTracks(eventCount, {
        ...options,
        pointCount: pointCount / eventCount,
      })
    : generateLandTracks(eventCount, options);
  for (const [index, track] of tracks.entries()) {
    await database.executeBatch(
      buildEventStatements({
        landId,
        name: EVENT_NAMES[index % EVENT_NAMES.length],
        startMs: firstStartMs + index * WEEK_MS,
        track,
        swathM,
        findCount: findCount / eventCount,
        seed: seed + index,
      }),
    );
    onProgress?.((index + 1) / eventCount);
  }
  return landId;
};
