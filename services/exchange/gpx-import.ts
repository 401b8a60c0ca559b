import { pick } from 'es-toolkit/object';
import type { GpxContents } from '../../formats/gpx/gpx-scanner';
import { parseInput, swathSchema } from '../../models/validation';
import type { Collaborators } from '../collaborators';
import { throwIfAborted } from '../files/cancellation';
import type { TaskOptions } from '../files/file-dependencies';
import { createTemporaryDirectory } from '../files/temporary-directory';
import type { ServiceContext } from '../service-context';
import { buildDefaultCenterUpdate } from '../storage/land-queries';
import { createCancellableRunner } from './cancellable-runner';
import { copyPickedFile } from './gpx-file';
import type { GpxFile } from './gpx-file';
import { identifyEntities } from './import-identities';
import type { ImportIdentities } from './import-identities';
import { planImport } from './import-plan';
import type { ImportPlan } from './import-plan';
import { buildFindWrites, stageTrackPoints } from './import-writes';
import type { ExchangeService, ImportSummary, PendingImport } from './types';

const summarizeImport = (
  fileName: string,
  contents: GpxContents,
  { duplicateLandNames }: ImportIdentities,
  plan: ImportPlan,
): ImportSummary => ({
  ...pick(contents, [
    'omittedPointCounts',
    'routeCount',
    'invalidWaypointCount',
  ]),
  ...pick(plan, ['needsSwath', 'defaultDate', 'truncatedNoteCount']),
  fileName,
  eventDates: plan.events.map(event => event.date).sort(),
  passCount: plan.passes.size,
  findCount: plan.finds.length,
  duplicates:
    duplicateLandNames.length === 0
      ? null
      : { count: duplicateLandNames.length, landName: duplicateLandNames[0] },
});

/** A file is read twice, for the preview and for the import, so that no track is held in memory. */
export const createGpxPicker = (
  context: ServiceContext,
  { dependencies, importer, settings }: Collaborators,
): ExchangeService['pickGpxFile'] => {
  const { database, clock } = context;

  const prepareImport = async (
    file: GpxFile,
    landId: string,
    previewOptions: TaskOptions,
  ): Promise<Omit<PendingImport, 'releaseFile'>> => {
    const contents = await file.scanFile(previewOptions);

    const createPlan = async (
      swathM: number,
      signal?: AbortSignal,
    ): Promise<{ plan: ImportPlan; summary: ImportSummary }> => {
      const runComputation = createCancellableRunner(context, signal);
      const identities = await identifyEntities(
        database,
        runComputation,
        contents,
        landId,
      );
      const plan = await runComputation(
        planImport(contents, {
          ...identities,
          landId,
          swathM,
          defaultName: file.name.replace(/\.gpx$/i, '').trim() || 'GPX',
          nowMs: clock.getTimeMs(),
        }),
      );
      return {
        plan,
        summary: summarizeImport(file.name, contents, identities, plan),
      };
    };

    const commitImport: PendingImport['commitImport'] = (
      swathM,
      options = {},
    ) =>
      importer.runImport(async session => {
        const { signal, onProgress } = options;
        onProgress?.(0);
        const { plan, summary } = await createPlan(
          parseInput(swathSchema, swathM),
          signal,
        );
        const { events, passes, finds } = plan;
        if (passes.size > 0) {
          await stageTrackPoints(file, plan, session, options);
        }
        const statements = await buildFindWrites(
          database,
          createCancellableRunner(context, signal),
          finds,
        );
        // A track gives a better center than a waypoint, which may mark a home or a car park.
        if (passes.size === 0 && finds.length > 0) {
          statements.push(buildDefaultCenterUpdate(landId, finds[0]));
        }
        throwIfAborted(signal);
        if (events.length > 0) {
          await session.addEntities({
            events,
            passes: Array.from(passes.values()),
            statements,
          });
        }
        return summary;
      });

    const { summary } = await createPlan(
      settings.store.getState().defaultSwathM,
      previewOptions.signal,
    );
    return { summary, commitImport };
  };

  return async (landId, options = {}) => {
    const { files } = dependencies;
    const { path, deleteDirectory } = await createTemporaryDirectory(
      files.fileSystem,
    );
    let pendingImport: PendingImport | null = null;
    try {
      const file = await copyPickedFile(files, `${path}/import.gpx`, options);
      pendingImport = file && {
        ...(await prepareImport(file, landId, options)),
        releaseFile: deleteDirectory,
      };
      return pendingImport;
    } finally {
      if (!pendingImport) {
        await deleteDirectory();
      }
    }
  };
};
