import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { MAX_SWATH_M, MIN_SWATH_M, swathSchema } from '../../models/validation';
import { createStrictDatabase } from '../database/strict-database';
import { parseFixLog } from './fix-log';
import { replayFixLog } from './replay-fix-log';
import { readReplayResult } from './replay-result';

const USAGE = 'Usage: npm run replay -- [--swath M] [--geometry] FILE...';

const replayFile = async (
  filePath: string,
  swathM: number,
  includesGeometry: boolean,
): Promise<object> => {
  const database = await createStrictDatabase();
  try {
    const rows = parseFixLog(await readFile(filePath, 'utf8'));
    const event = await replayFixLog(database, rows, swathM);
    const { figures, geometry } = await readReplayResult(database, event);
    return includesGeometry ? { ...figures, ...geometry } : figures;
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  } finally {
    database.closeDatabase();
  }
};

const runCli = async (): Promise<void> => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      swath: { type: 'string', default: '1.5' },
      geometry: { type: 'boolean', default: false },
    },
  });
  const swathM = Number(values.swath);
  if (!swathSchema.safeParse(swathM).success) {
    throw new RangeError(
      `--swath must be a number between ${MIN_SWATH_M} and ${MAX_SWATH_M}, received ${values.swath}`,
    );
  }
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  for (const filePath of filePaths) {
    console.log(
      JSON.stringify(await replayFile(filePath, swathM, values.geometry)),
    );
  }
};

runCli().catch((error: Error) => {
  // A failed write leaves a retry timer, so the process must be ended, after stdout has drained.
  console.error(error.message);
  process.stdout.write('', () => process.exit(1));
});
