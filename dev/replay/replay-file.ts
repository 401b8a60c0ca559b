import { readFile } from 'node:fs/promises';
import { createStrictDatabase } from '../database/strict-database';
import { parseFixLog } from './fix-log';
import { replayFixLog } from './replay-fix-log';
import { readReplayResult } from './replay-result';

/** Replays one fix log over a new in-memory database. A failure names `filePath`. */
export const replayFile = async (
  filePath: string,
  swathM: number,
): ReturnType<typeof readReplayResult> => {
  const database = await createStrictDatabase();
  try {
    const rows = parseFixLog(await readFile(filePath, 'utf8'));
    return await readReplayResult(
      database,
      await replayFixLog(database, rows, swathM),
    );
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  } finally {
    database.closeDatabase();
  }
};
