import { createStore } from 'zustand/vanilla';
import { logFailure } from './concurrency/background-tasks';
import type { Database, Dependencies } from './dependencies';
import { createEventService } from './events/event-service';
import { createFindService } from './finds/find-service';
import { createPhotoFiles } from './finds/photo-files';
import { createDerivedData } from './footprint/derived-data';
import { createFootprintMerger } from './footprint/footprint-merger';
import { watchPassPoints } from './footprint/pass-points';
import { createTileSource } from './footprint/tile-sources';
import { createLandService } from './lands/land-service';
import { createAccessMonitor } from './location/access-monitor';
import { createHeadingFeed } from './location/heading-feed';
import { createPositionFeed } from './location/position-feed';
import { createRecordingService } from './recording/recording-service';
import type { DeleteEvents } from './recording/recording-service';
import { createServiceContext } from './service-context';
import { createSettingsService } from './settings-service';
import { runStartupStep } from './startup-error';
import { migrateDatabase } from './storage/migrate-database';
import { MIGRATIONS } from './storage/migrations';
import type { DeviceState } from './service-context';
import type { Services } from './types';

const startServices = async (
  dependencies: Dependencies,
  database: Database,
): Promise<Services> => {
  const { clock, appStateSource, permissionClient } = dependencies;
  const context = createServiceContext(database, clock);
  const deviceStore = createStore<DeviceState>(() => ({
    isOnline: true,
    isAppActive: appStateSource.isActive(),
  }));
  const settings = await createSettingsService(database);
  const accessMonitor = await createAccessMonitor(context, permissionClient);
  const positionFeed = createPositionFeed(
    context,
    dependencies.locationSource,
    accessMonitor,
    deviceStore,
  );
  const headingFeed = createHeadingFeed(
    dependencies.headingSource,
    accessMonitor.store,
    deviceStore,
  );
  const merger = createFootprintMerger(context);
  const derivedData = createDerivedData(context, merger);
  const photoFiles = createPhotoFiles(context, dependencies.photoStorage);
  const { recording, deleteEvents, recoverKilledRecording } =
    createRecordingService(context, {
      accessMonitor,
      positionFeed,
      merger,
      derivedData,
    });
  const deleteEventsAndFiles: DeleteEvents = async (isDeleted, statements) => {
    await deleteEvents(isDeleted, statements);
    await photoFiles.deleteOrphanedFiles();
  };

  await recoverKilledRecording();

  // No later step rejects, so a failed startup leaves no subscription or background task.
  await Promise.all([
    accessMonitor.refreshAccess(),
    photoFiles.openDirectory(),
  ]);
  derivedData.refreshAfterWrite();
  deviceStore.setState({ isAppActive: appStateSource.isActive() });
  appStateSource.watchAppState(isAppActive => {
    deviceStore.setState({ isAppActive });
    context.writeQueue.flushWrites();
  });
  dependencies.connectivitySource.watchConnectivity(isOnline =>
    deviceStore.setState({ isOnline }),
  );

  return {
    lands: createLandService(context, derivedData, deleteEventsAndFiles),
    events: createEventService(
      context,
      merger,
      derivedData,
      deleteEventsAndFiles,
    ),
    finds: createFindService(context, dependencies, photoFiles),
    settings,
    recording,
    footprints: {
      store: merger.store,
      getTileSource: scope => createTileSource(context, scope),
      watchPassPoints: (passId, onPoints, onError) =>
        watchPassPoints(context, passId, onPoints, onError),
    },
    location: {
      store: accessMonitor.store,
      watchPosition: positionFeed.watchPosition,
      watchHeading: headingFeed.watchHeading,
      requestForegroundAccess: accessMonitor.requestForegroundAccess,
      requestBackgroundAccess: accessMonitor.requestBackgroundAccess,
      openDeviceSettings: () => permissionClient.openSettings(),
    },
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
    dependencies.locationSource.stopBackgroundTracking(),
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
