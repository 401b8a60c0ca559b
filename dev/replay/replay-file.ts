import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Coordinate } from '../../models';
import type { Database } from '../../services/dependencies';
import { EXPORT_FORMATS } from '../../services/exchange/types';
import type { ExportTarget } from '../../services/exchange/types';
import type { FileDependencies } from '../../services/files/file-dependencies';
import type { Services } from '../../services/types';
import { createStrictDatabase } from '../database/strict-database';
import { createNodeFiles } from '../files/node-files';
import { ENGLISH_EXPORT_LOCALE } from './export-locale';
import { parseFixLog } from './fix-log';
import { replayFixLog } from './replay-fix-log';
import { replayGpx } from './replay-gpx';
import { readBoundaryMetrics } from './replay-land';
import { readLandResult, readReplayResult } from './replay-result';

type ReplayOptions = { boundary?: Coordinate[]; exportDirectory?: string };

type Replay<Result> = {
  services: Services;
  landId: string;
  exportTarget: ExportTarget;
  result: Result;
};

/** Runs `replay` over a new in-memory database, and then applies `options`. A failure names `filePath`. */
const runReplay = async <Result extends { metrics: object }>(
  filePath: string,
  { boundary, exportDirectory }: ReplayOptions,
  replay: (
    database: Database,
    files: FileDependencies,
  ) => Promise<Replay<Result>>,
): Promise<Result> => {
  const database = await createStrictDatabase();
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'swathmap-replay-'));
  const files = createNodeFiles({
    rootDirectory,
    getPickedPath: () => filePath,
    getOutputPath: fileName =>
      path.join(
        exportDirectory ?? rootDirectory,
        `${path.parse(filePath).name}-export${path.extname(fileName)}`,
      ),
  });
  try {
    const { services, landId, exportTarget, result } = await replay(
      database,
      files,
    );
    if (exportDirectory !== undefined) {
      await mkdir(exportDirectory, { recursive: true });
      for (const format of EXPORT_FORMATS) {
        await services.exchange.shareExport(
          exportTarget,
          format,
          ENGLISH_EXPORT_LOCALE,
        );
      }
    }
    const boundaryMetrics =
      boundary && (await readBoundaryMetrics(services, landId));
    await services.waitForIdle();
    return { ...result, metrics: { ...result.metrics, ...boundaryMetrics } };
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  } finally {
    await rm(rootDirectory, { recursive: true });
    database.closeDatabase();
  }
};

/** Records one fix log as an event. */
export const replayFile = (
  filePath: string,
  swathM: number,
  options: ReplayOptions = {},
): ReturnType<typeof readReplayResult> =>
  runReplay(filePath, options, async (database, files) => {
    const rows = parseFixLog(await readFile(filePath, 'utf8'));
    const event = await replayFixLog(database, rows, {
      ...options,
      swathM,
      files,
    });
    return {
      ...event,
      exportTarget: { type: 'event', id: event.eventId },
      result: await readReplayResult(database, event),
    };
  });

/** Imports one GPX file into a land. */
export const replayGpxFile = (
  filePath: string,
  swathM: number,
  options: ReplayOptions,
): ReturnType<typeof readLandResult> =>
  runReplay(filePath, options, async (database, files) => {
    const land = await replayGpx(database, { ...options, swathM, files });
    return {
      ...land,
      exportTarget: { type: 'land', id: land.landId },
      result: await readLandResult(database, land.landId),
    };
  });
