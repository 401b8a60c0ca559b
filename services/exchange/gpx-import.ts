import { pick } from 'es-toolkit/object';
import type { GpxContents } from '../../formats/gpx/gpx-scanner';
import type { Land } from '../../models';
import { parseInput, swathSchema } from '../../models/validation';
import type { Collaborators } from '../collaborators';
import { throwIfAborted } from '../concurrency/cancellation';
import type { TaskOptions } from '../files/file-dependencies';
import { createTemporaryDirectory } from '../files/temporary-directory';
import type { ServiceContext } from '../service-context';
import { buildDefaultCenterUpdate, readLand } from '../storage/land-queries';
import { createCancellableRunner } from './cancellable-runner';
import { readStoredEvents } from './event-assigner';
import { matchFinds, readStoredFinds } from './find-matcher';
import { copyPickedFile } from './gpx-file';
import type { GpxFile } from './gpx-file';
import { planImport } from './import-plan';
import type { ImportPlan } from './import-plan';
import { buildFindWrites, stageTrackPoints } from './import-writes';
import { planPassGrowths } from './pass-growth';
import { createPassMatcher } from './pass-matcher';
import type { ExchangeService, ImportSummary, PendingImport } from './types';

const summarizeImport = (
  fileName: string,
  contents: GpxContents,
  plan: ImportPlan,
  duplicateLand: Land | null,
): ImportSummary => ({
  ...pick(contents, [
    'omittedPointCounts',
    'routeCount',
    'invalidWaypointCount',
  ]),
  ...pick(plan, ['needsSwath', 'defaultDate', 'truncatedNoteCount']),
  fileName,
  eventDates: [...plan.events, ...plan.eventUpdates]
    .map(event => event.date)
    .sort(),
  eventCount: plan.events.length,
  passCount: plan.passes.size,
  extendedPassCount: plan.growths.size,
  findCount: plan.finds.length,
  duplicates: duplicateLand && {
    count: plan.duplicateLandIds.length,
    landName: duplicateLand.name,
  },
});

export const createGpxPicker = (
  context: ServiceContext,
  { dependencies, eventStore, importer, settings }: Collaborators,
): ExchangeService['pickGpxFile'] => {
  const { database, clock } = context;

  const prepareImport = async (
    file: GpxFile,
    landId: string,
    previewOptions: TaskOptions,
  ): Promise<Omit<PendingImport, 'releaseFile'>> => {
    const { onPoint, matchPasses } = await createPassMatcher(context, landId);
    const { contents, spool } = await file.scanFile(onPoint, previewOptions);
    const defaultName = file.name.replace(/\.gpx$/i, '').trim() || 'GPX';

    const createPlan = async (
      swathM: number,
      signal?: AbortSignal,
    ): Promise<{ plan: ImportPlan; summary: ImportSummary }> => {
      const runComputation = createCancellableRunner(context, signal);
      const passIdentities = await matchPasses(contents.passes, runComputation);
      const findIdentities = await runComputation(
        matchFinds(
          contents.waypoints,
          await readStoredFinds(database),
          landId,
          defaultName,
        ),
      );
      const plan = await runComputation(
        planImport(contents, {
          passIdentities,
          findIdentities,
          growths: await planPassGrowths(
            database,
            eventStore,
            contents.passes,
            passIdentities,
          ),
          storedEvents: await readStoredEvents(database),
          landId,
          swathM,
          defaultName,
          nowMs: clock.getTimeMs(),
        }),
      );
      const [duplicateLandId] = plan.duplicateLandIds;
      const duplicateLand = duplicateLandId
        ? await readLand(database, duplicateLandId)
        : null;
      return {
        plan,
        summary: summarizeImport(file.name, contents, plan, duplicateLand),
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
        const { events, eventUpdates, finds } = plan;
        const passes = [
          ...plan.passes.values(),
          ...Array.from(plan.growths.values(), ({ pass }) => pass),
        ];
        if (passes.length > 0) {
          await stageTrackPoints(database, spool, plan, session, options);
        }
        const statements = await buildFindWrites(
          database,
          createCancellableRunner(context, signal),
          finds,
        );
        // A track gives a better center than a waypoint, which may mark a home or a car park.
        if (passes.length === 0 && finds.length > 0) {
          statements.push(buildDefaultCenterUpdate(landId, finds[0]));
        }
        throwIfAborted(signal);
        if (summary.eventDates.length > 0) {
          await session.addEntities({
            events,
            eventUpdates,
            passes,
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
