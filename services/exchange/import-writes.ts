import { chunk, partition } from 'es-toolkit/array';
import type { ComputationRunner } from '../../geometry/computation';
import type { Computation } from '../../geometry/types';
import type { TrackPoint } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import { readLastFindNumber } from '../backup/backup-queries';
import type { Database, SqlStatement } from '../dependencies';
import type { ImportSession } from '../events/event-importer';
import { throwIfAborted } from '../concurrency/cancellation';
import type { TaskOptions } from '../files/file-dependencies';
import { buildFindInserts } from '../storage/find-queries';
import { readPoints, splitIntoPages } from '../storage/point-queries';
import { SMALL_ROW_PAGE_SIZE } from '../storage/sql';
import type { ImportPlan, PlannedFind } from './import-plan';
import { createPointMerger } from './pass-growth';
import type { PointSpool } from './point-spool';

/** Stages all points of the new and the grown passes. */
export const stageTrackPoints = async (
  database: Database,
  spool: PointSpool,
  { passes, growths }: ImportPlan,
  { stagePoints }: ImportSession,
  options: TaskOptions,
): Promise<void> => {
  const mergers = new Map(
    Array.from(growths, ([index, growth]) => [
      index,
      { ...growth, ...createPointMerger(growth) },
    ]),
  );
  await spool.readPages(async page => {
    const points: TrackPoint[] = [];
    for (const point of page) {
      const merger = mergers.get(point.passIndex);
      const pass = merger?.pass ?? passes.get(point.passIndex);
      if (!pass) {
        continue;
      }
      const filePoint = {
        id: `${pass.id}-${point.sequence}`,
        passId: pass.id,
        sequence: point.sequence,
        segment: point.segment,
        lat: point.lat,
        lng: point.lng,
        accuracyM: point.accuracyM,
        heading: null,
        speedMps: point.speedMps,
        timestamp:
          point.timeMs === null ? pass.startedAt : toTimestamp(point.timeMs),
      };
      const newPoint = merger ? merger.mergeFilePoint(filePoint) : filePoint;
      if (newPoint) {
        points.push(newPoint);
      }
    }
    if (points.length > 0) {
      await stagePoints(points);
    }
  }, options);
  for (const { pass, storedRange, shiftStoredPoint } of mergers.values()) {
    for (const page of splitIntoPages(storedRange)) {
      throwIfAborted(options.signal);
      const storedPoints = await readPoints(
        database,
        'track_points',
        pass.id,
        page,
      );
      for (const points of chunk(storedPoints, SMALL_ROW_PAGE_SIZE)) {
        await stagePoints(points.map(shiftStoredPoint));
      }
    }
  }
};

function* buildInsertsInSteps(
  finds: PlannedFind[],
): Computation<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (const page of chunk(finds, SMALL_ROW_PAGE_SIZE)) {
    yield;
    statements.push(...buildFindInserts(page));
  }
  return statements;
}

/** A find keeps its exported number if that is above every number ever used. The others are numbered in order of time. */
export const buildFindWrites = async (
  database: Database,
  runComputation: ComputationRunner,
  finds: PlannedFind[],
): Promise<SqlStatement[]> => {
  const lastFindNumber = await readLastFindNumber(database);
  const usedNumbers = new Set<number | undefined>();
  const [numberedFinds, otherFinds] = partition(finds, ({ findNumber }) => {
    const isAvailable =
      (findNumber ?? 0) > lastFindNumber && !usedNumbers.has(findNumber);
    usedNumbers.add(findNumber);
    return isAvailable;
  });
  const unnumberedFinds = otherFinds
    .map((find, index) => ({ find, index, timeMs: Date.parse(find.foundAt) }))
    .sort(
      (first, second) =>
        first.timeMs - second.timeMs || first.index - second.index,
    )
    .map(({ find }) => ({ ...find, findNumber: undefined }));
  return runComputation(
    buildInsertsInSteps(numberedFinds.concat(unnumberedFinds)),
  );
};
