import { groupBy, maxBy, partition } from 'es-toolkit/array';
import type { GpxPoint } from '../../formats/gpx/gpx-reader';
import type { GpxPass, PointListener } from '../../formats/gpx/gpx-scanner';
import type { ComputationRunner } from '../../geometry/computation';
import type { Coordinate, Pass, Timestamp } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import type { Database, SqlValue } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { queryFirstRow, queryInPages } from '../storage/sql';
import { excludeOriginals, getPointKey, matchByIds } from './import-identities';
import type { ImportIdentity, StoredEntity } from './import-identities';

/** The first and last points include trimmed ones. Their values are null in a pass without points. */
type StoredPass = StoredEntity &
  Pick<Pass, 'startedAt' | 'endedAt'> &
  Record<
    'firstLat' | 'firstLng' | 'lastLat' | 'lastLng' | 'lastSequence',
    number | null
  > & {
    firstTimestamp: Timestamp | null;
  };

export type PassIdentity = ImportIdentity & {
  /** True if another track of the file has the same timed start, and at least as many points. */
  isRepeated: boolean;
  /** True if the track also holds stored passes that precede `duplicate`. */
  hasEarlierDuplicates: boolean;
};

type PassMatcher = {
  /** Must receive the file's points before `matchPasses` is called. */
  onPoint: PointListener;
  matchPasses: (
    sources: GpxPass[],
    runComputation: ComputationRunner,
  ) => Promise<PassIdentity[]>;
};

const PASSES_PER_TASK = 10;

const FIRST_POINT =
  'FROM track_points WHERE passId = passes.id ORDER BY sequence LIMIT 1';
const LAST_POINT =
  'FROM track_points WHERE passId = passes.id ORDER BY sequence DESC LIMIT 1';
const PASS_COLUMNS = `
  id, eventId, startedAt, endedAt,
  (SELECT landId FROM events WHERE id = eventId) AS landId,
  (SELECT lat ${FIRST_POINT}) AS firstLat,
  (SELECT lng ${FIRST_POINT}) AS firstLng,
  (SELECT timestamp ${FIRST_POINT}) AS firstTimestamp,
  (SELECT lat ${LAST_POINT}) AS lastLat,
  (SELECT lng ${LAST_POINT}) AS lastLng,
  (SELECT sequence ${LAST_POINT}) AS lastSequence`;

const readStoredPasses = (database: Database): Promise<StoredPass[]> =>
  queryInPages(database, { table: 'passes', columns: PASS_COLUMNS });

const startsAt = (pass: StoredPass, { lat, lng }: Coordinate): boolean =>
  pass.firstLat === lat && pass.firstLng === lng;

const endsAt = (pass: StoredPass, { lat, lng }: Coordinate): boolean =>
  pass.lastLat === lat && pass.lastLng === lng;

const findRepeatedPasses = (sources: GpxPass[]): Set<GpxPass> => {
  const timedPasses = sources.filter(({ firstPoint }) => firstPoint?.timeMs);
  const repeatedPasses = new Set(timedPasses);
  const groups = groupBy(timedPasses, pass =>
    getPointKey(pass.firstPoint).join(),
  );
  for (const group of Object.values(groups)) {
    repeatedPasses.delete(maxBy(group, pass => pass.pointCount) ?? group[0]);
  }
  return repeatedPasses;
};

/**
 * A track matches a stored pass by id, or if either holds the first point of the other, since an
 * export omits trimmed points. An untimed track matches if either is the start of the other.
 */
export const createPassMatcher = async (
  { database, yieldToEventLoop }: ServiceContext,
  landId: string,
): Promise<PassMatcher> => {
  const passesByLat = new Map<number | null, StoredPass[]>();
  for (const pass of await readStoredPasses(database)) {
    const passes = passesByLat.get(pass.firstLat) ?? [];
    passes.push(pass);
    passesByLat.set(pass.firstLat, passes);
  }
  /** The stored passes that start in each pass of the file, by its index. */
  const containedIds: Set<string>[] = [];

  const hasPoint = async (
    { id }: StoredPass,
    { lat, lng }: GpxPoint,
    column: 'timestamp' | 'sequence',
    value: SqlValue,
  ): Promise<boolean> =>
    // Android binds a number as text, which SQLite can convert to an adjacent value.
    (await queryFirstRow(
      database,
      `SELECT 1 FROM track_points WHERE passId = ? AND ${column} = ?
       AND ABS(lat - ?) + ABS(lng - ?) < 1e-9 LIMIT 1`,
      [id, value, lat, lng],
    )) !== null;

  const findContainingPass = async (
    { firstPoint, lastPoint, pointCount, extension }: GpxPass,
    candidates: StoredPass[],
  ): Promise<StoredPass | undefined> => {
    if (!firstPoint || !lastPoint) {
      return candidates.find(pass => pass.startedAt === extension?.startedAt);
    }
    const time =
      firstPoint.timeMs === null ? null : toTimestamp(firstPoint.timeMs);
    const passes = candidates.filter(pass =>
      time === null
        ? startsAt(pass, firstPoint)
        : pass.firstTimestamp === time ||
          (pass.startedAt <= time && time <= (pass.endedAt ?? time)),
    );
    for (const pass of passes) {
      if (
        await (time === null
          ? hasPoint(pass, lastPoint, 'sequence', pointCount)
          : hasPoint(pass, firstPoint, 'timestamp', time))
      ) {
        return pass;
      }
    }
  };

  return {
    onPoint: (point, { firstPoint, pointCount }, passIndex) => {
      const start = firstPoint?.timeMs === null ? firstPoint : point;
      passesByLat.get(start.lat)?.forEach(pass => {
        if (
          startsAt(pass, start) &&
          (start.timeMs === null
            ? pass.lastSequence === pointCount && endsAt(pass, point)
            : pass.firstTimestamp === toTimestamp(start.timeMs))
        ) {
          (containedIds[passIndex] ??= new Set()).add(pass.id);
        }
      });
    },
    matchPasses: async (sources, runComputation) => {
      const candidates = excludeOriginals(
        await readStoredPasses(database),
        sources,
        landId,
      );
      // A copy in the chosen land takes precedence over one in another.
      const candidateGroups = partition(
        candidates,
        pass => pass.landId === landId,
      );
      const idMatches = await runComputation(
        matchByIds(
          sources,
          pass => [
            getPointKey(pass.firstPoint),
            getPointKey(pass.lastPoint),
            pass.pointCount,
          ],
          candidates,
        ),
      );
      const repeatedPasses = findRepeatedPasses(sources);
      const identities: PassIdentity[] = [];
      for (const [index, source] of sources.entries()) {
        if (index % PASSES_PER_TASK === 0) {
          await yieldToEventLoop();
        }
        let matches: StoredPass[] = [];
        for (const group of candidateGroups) {
          if (matches.length === 0) {
            const containingPass = await findContainingPass(source, group);
            matches = group.filter(
              pass =>
                pass === containingPass || containedIds[index]?.has(pass.id),
            );
          }
        }
        const lastMatch = maxBy(matches, pass => Date.parse(pass.startedAt));
        identities.push({
          id: idMatches[index].id,
          duplicate: lastMatch ?? idMatches[index].duplicate,
          isRepeated: repeatedPasses.has(source),
          hasEarlierDuplicates: matches.length > 1,
        });
      }
      return identities;
    },
  };
};
