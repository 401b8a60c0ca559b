import { chunk, partition } from 'es-toolkit/array';
import type { ComputationRunner } from '../../geometry/computation';
import type { Computation } from '../../geometry/types';
import type { TrackPoint } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import { readLastFindNumber } from '../backup/backup-queries';
import type { Database, SqlStatement } from '../dependencies';
import type { ImportSession } from '../events/event-importer';
import { throwIfAborted } from '../files/cancellation';
import type { TaskOptions } from '../files/file-dependencies';
import { buildFindInserts } from '../storage/find-queries';
import { readPoints, splitIntoPages } from '../storage/point-queries';
import { SMALL_ROW_PAGE_SIZE } from '../storage/sql';
import type { GpxFile } from './gpx-file';
import type { ImportPlan, PlannedFind } from './import-plan';
import { createPointMerger } from './pass-growth';

/** Reads `file` again, and stages all points of the new and the grown passes. */
export const stageTrackPoints = async (
  database: Database,
  file: GpxFile,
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
  const points: TrackPoint[] = [];
  const flushPoints = async (minPointCount: number): Promise<void> => {
    while (points.length >= minPointCount) {
      await stagePoints(points.splice(0, SMALL_ROW_PAGE_SIZE));
    }
  };
  await file.scanFile({
    ...options,
    onPoint: (point, part, passIndex) => {
      const merger = mergers.get(passIndex);
      const pass = merger?.pass ?? passes.get(passIndex);
      const timeMs = point.timeMs ?? part.timeRange?.endMs;
      if (pass) {
        const filePoint = {
          id: `${pass.id}-${part.pointCount}`,
          passId: pass.id,
          sequence: part.pointCount,
          segment: part.segmentCount - 1,
          lat: point.lat,
          lng: point.lng,
          accuracyM: point.accuracyM ?? 0,
          heading: null,
          speedMps: point.speedMps,
          timestamp:
            timeMs === undefined ? pass.startedAt : toTimestamp(timeMs),
        };
        const newPoint = merger ? merger.mergeFilePoint(filePoint) : filePoint;
        if (newPoint) {
          points.push(newPoint);
        }
      }
    },
    onSliceEnd: () => flushPoints(SMALL_ROW_PAGE_SIZE),
  });
  await flushPoints(1);
  for (const { pass, storedRange, shiftStoredPoint } of mergers.values()) {
    for (const page of splitIntoPages(storedRange)) {
      throwIfAborted(options.signal);
      const storedPoints = await readPoints(
        database,
        'track_points',
        pass.id,
        page,
      );
      points.push(...storedPoints.map(shiftStoredPoint));
      await flushPoints(1);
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
