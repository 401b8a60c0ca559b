import { createServices } from '../../services';
import type { Database } from '../../services/dependencies';
import type { Services } from '../../services/types';
import { createReplayDependencies } from './replay-dependencies';
import { createReplayLand } from './replay-land';
import type { ReplaySettings } from './replay-land';

/** Imports the file that `settings.files` picks into a new land, through the app's services. */
export const replayGpx = async (
  database: Database,
  settings: ReplaySettings,
): Promise<{ landId: string; services: Services }> => {
  const { dependencies } = createReplayDependencies(
    database,
    { getTimeMs: Date.now },
    settings.files,
  );
  const services = await createServices(dependencies);
  const landId = await createReplayLand(services, settings);
  const pendingImport = await services.exchange.pickGpxFile(landId);
  await pendingImport?.commitImport(settings.swathM);
  await services.waitForIdle();
  return { landId, services };
};
