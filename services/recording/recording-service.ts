import {
  applyFinish,
  applyPause,
  applyReopen,
  applyStop,
} from '../../models/event-state';
import type { Dependencies } from '../dependencies';
import type { DerivedData } from '../footprint/derived-data';
import type { AccessMonitor } from '../location/access-monitor';
import type { TrackingMode } from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import type { SettingsService } from '../settings-service';
import { readRecordingEventId } from '../storage/event-queries';
import { listDriveOffers } from './drive-offers';
import { createRecorder } from './recorder';
import type { RecorderCollaborators, Transition } from './recorder';
import type {
  InterruptionCause,
  RecordingService,
  RecordResult,
} from './types';
import { bindWakeLock } from './wake-lock-binding';

type Collaborators = RecorderCollaborators & {
  accessMonitor: AccessMonitor;
  derivedData: DerivedData;
  settings: SettingsService;
  dependencies: Pick<Dependencies, 'vibrator' | 'wakeLock'>;
};

export const createRecordingService = async (
  context: ServiceContext,
  collaborators: Collaborators,
): Promise<{
  recording: RecordingService;
  /** Call after the first permission check. */
  recoverKilledRecording: () => Promise<void>;
}> => {
  const { database, tasks, writeQueue, dataChanges } = context;
  const { accessMonitor, positionFeed, eventStore, merger, derivedData } =
    collaborators;
  const { vibrator, wakeLock } = collaborators.dependencies;
  const recorder = await createRecorder(context, collaborators);
  const { store } = recorder;
  const { mutex } = eventStore;
  let startController: AbortController | undefined;

  const getPermittedMode = (): TrackingMode =>
    accessMonitor.store.getState().backgroundAccess === 'granted'
      ? 'background'
      : 'foreground';

  const getAccessLossCause = (): InterruptionCause | null => {
    const { access } = accessMonitor.store.getState();
    if (access === 'granted') {
      return null;
    }
    return access === 'services-disabled' ? access : 'permission-lost';
  };

  /** Runs outside `mutex`, so that no write or merge delays the next command. */
  const completeCommand = async (eventId: string | null): Promise<void> => {
    if (eventId === null) {
      return;
    }
    await writeQueue.flushWrites();
    const event = eventStore.getEvent(eventId);
    if (event && event.status !== 'recording') {
      const merge = merger.mergePoints(eventId);
      if (!merger.isRebuilding(eventId)) {
        await merge;
      }
      // After Pause, the outline and the land are refreshed only when a list shows them.
      if (event.passes.at(-1)?.endedAt !== null) {
        derivedData.refreshLand(event.landId);
      }
    }
    dataChanges.emit();
  };

  const createCommand =
    (transition: Transition) =>
    async (eventId: string): Promise<void> => {
      if (store.getState().startingEventId === eventId) {
        startController?.abort();
      }
      await mutex.runExclusive(async () => {
        const event = await eventStore.loadEvent(eventId);
        if (event && transition(event, context.clock.getTimeMs()) !== event) {
          await recorder.applyTransition(event, transition);
          if (event.passes.at(-1)?.endedAt === null) {
            vibrator.vibrate('short');
          }
        }
      });
      await completeCommand(eventId);
    };

  const startTracking = async (eventId: string): Promise<RecordResult> => {
    startController = new AbortController();
    const { signal } = startController;
    await eventStore.prepareRecording(eventId);
    await accessMonitor.refreshAccess();
    const result = getAccessLossCause()
      ? 'failed'
      : await recorder.startRecording(eventId, getPermittedMode(), signal);
    if (result === 'failed') {
      return getAccessLossCause() ? 'location-unavailable' : 'tracking-failed';
    }
    if (result === 'canceled') {
      return result;
    }
    vibrator.vibrate('short');
    if (getAccessLossCause()) {
      verifyRecording();
    }
    return 'recording';
  };

  const startRecording = async (eventId: string): Promise<RecordResult> => {
    const recordingEventId = recorder.getRecordingEventId();
    if (recordingEventId !== null) {
      return recordingEventId === eventId
        ? 'recording'
        : 'other-event-recording';
    }
    store.setState({ startingEventId: eventId });
    return startTracking(eventId).finally(() =>
      store.setState({ startingEventId: null }),
    );
  };

  /** Closes the pass at its last point, or at the latest Record if no point followed that. */
  const applyStopAtLastPoint: Transition = state => {
    const { id, resumedAt } = state.passes[state.passes.length - 1];
    return applyStop(
      state,
      Date.parse(eventStore.getLastPoint(id)?.timestamp ?? resumedAt),
    );
  };

  const interruptRecording = async (
    eventId: string,
    transition: Transition,
    cause: InterruptionCause,
  ): Promise<void> => {
    const event = await eventStore.requireEvent(eventId);
    await recorder.applyTransition(event, transition, cause);
    vibrator.vibrate('long');
  };

  /** Resolves with the id of the recording event if it had to be paused. */
  const reconcileTracking = async (): Promise<string | null> => {
    const eventId = recorder.getRecordingEventId();
    if (eventId === null) {
      return null;
    }
    const mode = getPermittedMode();
    const hasTrackingEnded = await positionFeed.hasTrackingEnded();
    const lossCause = getAccessLossCause();
    if (hasTrackingEnded && (lossCause || mode === 'background')) {
      const cause = lossCause ?? 'tracking-ended';
      await interruptRecording(eventId, applyStopAtLastPoint, cause);
    } else if (lossCause) {
      await interruptRecording(eventId, applyPause, lossCause);
    } else {
      await recorder.switchTrackingMode(mode);
      return null;
    }
    return eventId;
  };

  const verifyRecording = (): void => {
    if (recorder.getRecordingEventId()) {
      tasks.trackTask(
        'verify location tracking',
        mutex.runExclusive(reconcileTracking).then(completeCommand),
      );
    }
  };

  accessMonitor.subscribeToChecks(verifyRecording);
  accessMonitor.store.subscribe((state, previousState) => {
    if (
      recorder.getRecordingEventId() &&
      (state.access !== previousState.access ||
        state.backgroundAccess !== previousState.backgroundAccess)
    ) {
      verifyRecording();
      tasks.trackTask(
        'request notifications',
        accessMonitor.requestNotifications(),
      );
    }
  });
  bindWakeLock(
    wakeLock,
    store,
    collaborators.settings.store,
    context.deviceStore,
  );

  return {
    recording: {
      store,
      recordEvent: async eventId => {
        const result = await mutex.runExclusive(() => startRecording(eventId));
        if (result === 'recording') {
          await completeCommand(eventId);
        }
        return result;
      },
      pauseEvent: createCommand(applyPause),
      stopEvent: createCommand(applyStop),
      finishEvent: createCommand(applyFinish),
      reopenEvent: createCommand(applyReopen),
      listDriveOffers: eventId => listDriveOffers(context, eventStore, eventId),
      dismissInterruption: recorder.dismissInterruption,
      refreshMissedTime: recorder.refreshMissedTime,
      dismissMissedTime: recorder.dismissMissedTime,
    },
    recoverKilledRecording: async () => {
      const eventId = await readRecordingEventId(database);
      if (eventId !== null) {
        // Both systems can kill an app whose permission is revoked.
        const isModeRevoked =
          recorder.getTrackingMode() === 'background' &&
          getPermittedMode() !== 'background';
        const cause =
          getAccessLossCause() ??
          (isModeRevoked ? 'permission-lost' : 'process-killed');
        await eventStore.prepareRecording(eventId);
        await mutex.runExclusive(() =>
          interruptRecording(eventId, applyStopAtLastPoint, cause),
        );
        await completeCommand(eventId);
      }
    },
  };
};
