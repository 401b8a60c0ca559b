import { parseArgs } from 'node:util';
import { MAX_SWATH_M, MIN_SWATH_M, swathSchema } from '../../models/validation';
import { replayFile, replayGpxFile } from './replay-file';
import { readBoundaryFile } from './replay-land';

const USAGE =
  'Usage: npm run replay -- [--swath M] [--geometry] [--boundary FILE] [--export DIRECTORY] FILE...';

const runCli = async (): Promise<void> => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      swath: { type: 'string', default: '1.5' },
      geometry: { type: 'boolean', default: false },
      boundary: { type: 'string' },
      export: { type: 'string' },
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
  const options = {
    exportDirectory: values.export,
    boundary:
      values.boundary === undefined
        ? undefined
        : await readBoundaryFile(values.boundary),
  };
  for (const filePath of filePaths) {
    const replay = /\.gpx$/i.test(filePath) ? replayGpxFile : replayFile;
    const { metrics, geometry } = await replay(filePath, swathM, options);
    console.log(
      JSON.stringify(values.geometry ? { ...metrics, ...geometry } : metrics),
    );
  }
};

runCli().catch((error: Error) => {
  // A failed write leaves a retry timer, so the process must be ended, after stdout has drained.
  console.error(error.message);
  process.stdout.write('', () => process.exit(1));
});
