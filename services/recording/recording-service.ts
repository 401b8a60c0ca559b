import {
  applyFinish,
  applyPause,
  applyReopen,
  applyStop,
} from '../../models/event-state';
import type { SqlStatement } from '../dependencies';
import type { DerivedData } from '../footprint/derived-data';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { AccessMonitor } from '../location/access-monitor';
import type { PositionFeed, TrackingMode } from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import type { CachedEvent } from '../storage/event-cache';
import { readRecordingEventId } from '../storage/event-queries';
import { requireEntity } from '../storage/sql';
import type { Interruption, RecordingService, RecordResult } from './types';
import type { LocationAccess } from '../location/types';
import { createRecorder } from './recorder';
import type { Transition } from './recorder';
import { getLastPass } from './recording-session';

/** Commits `statements`, which delete the events that match `isDeleted`, after ending their recording. */
export type DeleteEvents = (
  isDeleted: (event: CachedEvent) => boolean,
  statements: SqlStatement[],
) => Promise<void>;

type Collaborators = {
  accessMonitor: AccessMonitor;
  positionFeed: PositionFeed;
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
  { accessMonitor, positionFeed, merger, derivedData }: Collaborators,
): {
  recording: RecordingService;
  deleteEvents: DeleteEvents;
  recoverKilledRecording: () => Promise<void>;
} => {
  const { database, tasks, writeQueue, eventCache, dataChanges } = context;
  const recorder = createRecorder(context, positionFeed, merger);
  const { mutex, store } = recorder;

  const getPermittedMode = (): TrackingMode =>
    accessMonitor.store.getState().backgroundAccess === 'granted'
      ? 'background'
      : 'foreground';

  /** Runs outside `mutex`, so that no write or merge delays the next command. */
  const completeCommand = async (
    event: CachedEvent | null | undefined,
  ): Promise<void> => {
    if (!event) {
      return;
    }
    await writeQueue.flushWrites();
    if (event.state.status !== 'recording') {
      const merge = merger.mergePoints(event);
      if (!merger.isRebuilding(event.id)) {
        await merge;
      }
      derivedData.refreshAfterWrite();
    }
    dataChanges.emit();
  };

  const createCommand =
    (transition: Transition) =>
    async (eventId: string): Promise<void> => {
      await mutex.runExclusive(async () => {
        const event = await eventCache.loadEvent(eventId);
        if (event) {
          await recorder.applyTransition(event, transition);
        }
      });
      await completeCommand(eventCache.getCachedEvent(eventId));
    };

  const startRecording = async (eventId: string): Promise<RecordResult> => {
    const recordingEvent = recorder.getRecordingEvent();
    if (recordingEvent) {
      return recordingEvent.id === eventId
        ? 'recording'
        : 'other-event-recording';
    }
    const event = requireEntity(
      await eventCache.loadEvent(eventId),
      'eventId',
      eventId,
    );
    const hasAccess = (): boolean =>
      accessMonitor.store.getState().access === 'granted';
    await accessMonitor.refreshAccess();
    if (
      hasAccess() &&
      (await recorder.startRecording(event, getPermittedMode()))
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
    event: CachedEvent,
    cause: Interruption['cause'],
  ): Promise<void> => {
    const { id: passId, resumedAt } = getLastPass(event);
    const { lastPoint } = event;
    const endedAt =
      lastPoint?.passId === passId ? lastPoint.timestamp : resumedAt;
    return recorder.applyTransition(
      event,
      state => applyStop(state, Date.parse(endedAt)),
      cause,
    );
  };

  /** Resolves with the recording event if it had to be paused. */
  const reconcileTracking = async (): Promise<CachedEvent | null> => {
    const event = recorder.getRecordingEvent();
    if (event === null) {
      return null;
    }
    const mode = getPermittedMode();
    const hasTrackingEnded = await positionFeed.hasTrackingEnded();
    const lossCause = getAccessLossCause(accessMonitor.store.getState().access);
    if (hasTrackingEnded && (lossCause || mode === 'background')) {
      await stopAtLastPoint(event, lossCause ?? 'tracking-ended');
    } else if (lossCause) {
      await recorder.applyTransition(event, applyPause, lossCause);
    } else {
      await recorder.switchTrackingMode(mode);
      return null;
    }
    return event;
  };

  const verifyRecording = (): void => {
    if (recorder.getRecordingEvent()) {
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
          await completeCommand(eventCache.getCachedEvent(eventId));
        }
        return result;
      },
      pauseEvent: createCommand(applyPause),
      stopEvent: createCommand(applyStop),
      finishEvent: createCommand(applyFinish),
      reopenEvent: createCommand(applyReopen),
      dismissInterruption: () => store.setState({ interruption: null }),
    },
    deleteEvents: async (isDeleted, statements) => {
      try {
        await mutex.runExclusive(async () => {
          const event = recorder.getRecordingEvent();
          if (event && isDeleted(event)) {
            await recorder.applyTransition(event, applyPause);
          }
          await writeQueue.commitImmediately(statements, async () => {
            const eventIds = new Set<string | null>(
              await eventCache.evictEvents(isDeleted),
            );
            writeQueue.dropWrites(write => eventIds.has(write.eventId));
          });
        });
      } finally {
        derivedData.refreshAfterWrite();
        dataChanges.emit();
      }
    },
    recoverKilledRecording: async () => {
      const eventId = await readRecordingEventId(database);
      const event = eventId && (await eventCache.loadEvent(eventId));
      if (event) {
        await mutex.runExclusive(() =>
          stopAtLastPoint(event, 'process-killed'),
        );
        await completeCommand(event);
      }
    },
  };
};
