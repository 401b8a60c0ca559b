import { chunk, partition } from 'es-toolkit/array';
import type { ComputationRunner } from '../../geometry/computation';
import type { Computation } from '../../geometry/types';
import type { TrackPoint } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import type { Database, SqlStatement } from '../dependencies';
import type { ImportSession } from '../events/event-importer';
import type { TaskOptions } from '../files/file-dependencies';
import { buildFindInserts } from '../storage/find-queries';
import { queryInPages, SMALL_ROW_PAGE_SIZE } from '../storage/sql';
import type { GpxFile } from './gpx-file';
import type { ImportPlan, PlannedFind } from './import-plan';

/** Reads `file` again, and stages the points of the planned passes. */
export const stageTrackPoints = async (
  file: GpxFile,
  { passes }: ImportPlan,
  { stagePoints }: ImportSession,
  options: TaskOptions,
): Promise<void> => {
  const points: TrackPoint[] = [];
  const flushPoints = async (minPointCount: number): Promise<void> => {
    while (points.length >= minPointCount) {
      await stagePoints(points.splice(0, SMALL_ROW_PAGE_SIZE));
    }
  };
  await file.scanFile({
    ...options,
    onPoint: (point, part, passIndex) => {
      const pass = passes.get(passIndex);
      const timeMs = point.timeMs ?? part.timeRange?.endMs;
      if (pass) {
        points.push({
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
        });
      }
    },
    onSliceEnd: () => flushPoints(SMALL_ROW_PAGE_SIZE),
  });
  await flushPoints(1);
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

/** A find keeps its exported number unless another has it. The others are numbered in order of time. */
export const buildFindWrites = async (
  database: Database,
  runComputation: ComputationRunner,
  finds: PlannedFind[],
): Promise<SqlStatement[]> => {
  const storedFinds = await queryInPages<{ findNumber: number }>(database, {
    table: 'finds',
    columns: 'findNumber',
  });
  const usedNumbers = new Set<number | undefined>(
    storedFinds.map(find => find.findNumber),
  );
  const [numberedFinds, otherFinds] = partition(finds, ({ findNumber }) => {
    const isAvailable =
      findNumber !== undefined && !usedNumbers.has(findNumber);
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
