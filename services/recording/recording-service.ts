import {
  applyFinish,
  applyPause,
  applyReopen,
  applyStop,
} from '../../models/event-state';
import type { EventStore } from '../events/event-store';
import type { DerivedData } from '../footprint/derived-data';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { AccessMonitor } from '../location/access-monitor';
import type { PositionFeed, TrackingMode } from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import { readRecordingEventId } from '../storage/event-queries';
import type { Interruption, RecordingService, RecordResult } from './types';
import type { LocationAccess } from '../location/types';
import { createRecorder } from './recorder';
import type { Transition } from './recorder';

type Collaborators = {
  accessMonitor: AccessMonitor;
  positionFeed: PositionFeed;
  eventStore: EventStore;
  merger: FootprintMerger;
  derivedData: DerivedData;
};

const getAccessLossCause = (
  access: LocationAccess,
): Interruption['cause'] | null => {
  if (access === 'granted') {
    return null;
  }
  return access === 'services-disabled' ? access : 'permission-lost';
};

export const createRecordingService = (
  context: ServiceContext,
  {
    accessMonitor,
    positionFeed,
    eventStore,
    merger,
    derivedData,
  }: Collaborators,
): {
  recording: RecordingService;
  recoverKilledRecording: () => Promise<void>;
} => {
  const { database, tasks, writeQueue, dataChanges } = context;
  const recorder = createRecorder(context, positionFeed, eventStore, merger);
  const { store } = recorder;
  const { mutex } = eventStore;

  const getPermittedMode = (): TrackingMode =>
    accessMonitor.store.getState().backgroundAccess === 'granted'
      ? 'background'
      : 'foreground';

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
      await mutex.runExclusive(async () => {
        if (await eventStore.loadEvent(eventId)) {
          await recorder.applyTransition(eventId, transition);
        }
      });
      await completeCommand(eventId);
    };

  const startRecording = async (eventId: string): Promise<RecordResult> => {
    const recordingEventId = recorder.getRecordingEventId();
    if (recordingEventId !== null) {
      return recordingEventId === eventId
        ? 'recording'
        : 'other-event-recording';
    }
    await eventStore.prepareRecording(eventId);
    const hasAccess = (): boolean =>
      accessMonitor.store.getState().access === 'granted';
    await accessMonitor.refreshAccess();
    if (
      hasAccess() &&
      (await recorder.startRecording(eventId, getPermittedMode()))
    ) {
      if (!hasAccess()) {
        verifyRecording();
      }
      return 'recording';
    }
    return hasAccess() ? 'tracking-failed' : 'location-unavailable';
  };

  /** Closes the pass at its last point, or at the latest Record if no point followed that. */
  const stopAtLastPoint = (
    eventId: string,
    cause: Interruption['cause'],
  ): Promise<void> =>
    recorder.applyTransition(
      eventId,
      state => {
        const { id, resumedAt } = state.passes[state.passes.length - 1];
        return applyStop(
          state,
          Date.parse(eventStore.getLastPoint(id)?.timestamp ?? resumedAt),
        );
      },
      cause,
    );

  /** Resolves with the id of the recording event if it had to be paused. */
  const reconcileTracking = async (): Promise<string | null> => {
    const eventId = recorder.getRecordingEventId();
    if (eventId === null) {
      return null;
    }
    const mode = getPermittedMode();
    const hasTrackingEnded = await positionFeed.hasTrackingEnded();
    const lossCause = getAccessLossCause(accessMonitor.store.getState().access);
    if (hasTrackingEnded && (lossCause || mode === 'background')) {
      await stopAtLastPoint(eventId, lossCause ?? 'tracking-ended');
    } else if (lossCause) {
      await recorder.applyTransition(eventId, applyPause, lossCause);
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
      state.access !== previousState.access ||
      state.backgroundAccess !== previousState.backgroundAccess
    ) {
      verifyRecording();
    }
  });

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
      dismissInterruption: () => store.setState({ interruption: null }),
    },
    recoverKilledRecording: async () => {
      const eventId = await readRecordingEventId(database);
      if (eventId !== null) {
        await eventStore.prepareRecording(eventId);
        await mutex.runExclusive(() =>
          stopAtLastPoint(eventId, 'process-killed'),
        );
        await completeCommand(eventId);
      }
    },
  };
};
