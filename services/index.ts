import { withTimeout } from 'es-toolkit/promise';
import { createBackupService } from './backup/backup-service';
import { createBoundaryService } from './boundary/boundary-service';
import { createBoundaryUpdater } from './boundary/boundary-updater';
import type { Collaborators } from './collaborators';
import { logFailure } from './concurrency/background-tasks';
import type { Database, Dependencies } from './dependencies';
import { createEventEditor } from './events/event-editor';
import { createEventImporter } from './events/event-importer';
import { createEventService } from './events/event-service';
import { createEventStore } from './events/event-store';
import { createPassService } from './events/pass-service';
import { createExchangeService } from './exchange/exchange-service';
import { createFindService } from './finds/find-service';
import { createPhotoFiles } from './finds/photo-files';
import { createDerivedData } from './footprint/derived-data';
import { createFootprintMerger } from './footprint/footprint-merger';
import { createTileSourceFactory } from './footprint/tile-sources';
import { createLandService } from './lands/land-service';
import { createLocationService } from './location/location-service';
import { createRecordingService } from './recording/recording-service';
import { createServiceContext } from './service-context';
import { createSettingsService } from './settings-service';
import { runStartupStep } from './startup-error';
import { migrateDatabase } from './storage/migrate-database';
import { MIGRATIONS } from './storage/migrations';
import type { Services } from './types';

const LAUNCH_STOP_TIMEOUT_MS = 3000;

const startServices = async (
  dependencies: Dependencies,
  database: Database,
): Promise<Services> => {
  const { appStateSource } = dependencies;
  const context = createServiceContext(database, dependencies);
  const { clock, deviceStore } = context;
  const settings = await createSettingsService(database);
  const { location, accessMonitor, positionFeed } = await createLocationService(
    context,
    dependencies,
  );
  const photoFiles = createPhotoFiles(context, dependencies.photoStorage);
  const eventStore = createEventStore(context);
  const editor = createEventEditor(
    context,
    eventStore,
    photoFiles.deleteOrphanedFiles,
  );
  const importer = createEventImporter(context, eventStore, editor);
  const merger = createFootprintMerger(context, eventStore, editor);
  const boundaryUpdater = createBoundaryUpdater(context);
  const derivedData = createDerivedData(context, {
    eventStore,
    editor,
    merger,
    refreshBoundary: boundaryUpdater.refreshBoundary,
  });
  const { recording, recoverKilledRecording } = await createRecordingService(
    context,
    {
      accessMonitor,
      positionFeed,
      eventStore,
      merger,
      derivedData,
      settings,
      dependencies,
    },
  );

  // First, because revoking a permission kills the process and the notice names that cause.
  await accessMonitor.refreshAccess();
  await recoverKilledRecording();

  // No later step rejects, so a failed startup leaves no subscription or background task.
  photoFiles.deleteOrphanedFiles();
  importer.recoverKilledImport();
  derivedData.refreshAllLands();
  deviceStore.setState({ isAppActive: appStateSource.isActive() });
  appStateSource.watchAppState(isAppActive => {
    deviceStore.setState({ isAppActive });
    context.writeQueue.flushWrites();
  });
  dependencies.connectivitySource.watchConnectivity(isOnline =>
    deviceStore.setState({ isOnline }),
  );

  const events = createEventService(context, eventStore, editor, derivedData);
  const passes = createPassService(context, eventStore, editor);
  const footprints = {
    store: merger.store,
    getTileSource: createTileSourceFactory(context, merger, derivedData),
    getOutline: derivedData.readOutline,
  };
  const collaborators: Collaborators = {
    dependencies,
    settings,
    eventStore,
    landChanges: editor.landChanges,
    events,
    passes,
    importer,
    footprints,
    derivedData,
    photoFiles,
  };
  return {
    lands: createLandService(context, editor, derivedData, recording.store),
    events,
    passes,
    boundaries: createBoundaryService(context, collaborators, boundaryUpdater),
    backup: createBackupService(context, collaborators),
    exchange: createExchangeService(context, collaborators),
    finds: createFindService(context, dependencies, photoFiles),
    settings,
    recording,
    footprints,
    location,
    deviceStore,
    clock,
    subscribeToChanges: context.dataChanges.subscribe,
    waitForIdle: context.tasks.waitForIdle,
  };
};

/** Opens and migrates the database, and recovers from a kill. Rejects with a `StartupError`. */
export const createServices = async (
  dependencies: Dependencies,
): Promise<Services> => {
  // First, so that a startup failure does not leave the tracking of a killed process running.
  await logFailure(
    'stop background tracking',
    withTimeout(
      () => dependencies.locationSource.stopBackgroundTracking(),
      LAUNCH_STOP_TIMEOUT_MS,
    ),
  );
  const database = await runStartupStep('open-failed', () =>
    dependencies.openDatabase(),
  );
  await migrateDatabase(database, MIGRATIONS);
  return runStartupStep('recovery-failed', () =>
    startServices(dependencies, database),
  );
};

const memoizeUntilRejected = <Result>(
  load: () => Promise<Result>,
): (() => Promise<Result>) => {
  let result: Promise<Result> | null = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
};

/** Creates the services once. After a failure, the next call retries over the same connection. */
export const createServiceLoader = (
  dependencies: Dependencies,
): (() => Promise<Services>) => {
  const openDatabase = memoizeUntilRejected(() => dependencies.openDatabase());
  return memoizeUntilRejected(() =>
    createServices({ ...dependencies, openDatabase }),
  );
};
