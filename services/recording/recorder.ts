import uuid from 'react-native-uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { applyRecord } from '../../models/event-state';
import type { EventState } from '../../models/event-state';
import { getActiveDurationS } from '../../models/pass-duration';
import type { EventWithPasses } from '../../models/read-models';
import { idSchema } from '../../models/values';
import type { SqlStatement } from '../dependencies';
import type { EventStore } from '../events/event-store';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type {
  PositionFeed,
  StartResult,
  TrackingMode,
} from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import { loadInterruptionStore } from './interruptions';
import { passClockStateSchema } from './pass-clock';
import { createRecordingSession } from './recording-session';
import type { RecordingSession } from './recording-session';
import { loadStoredValue } from './stored-value';
import type {
  ActiveRecording,
  InterruptionCause,
  RecordingService,
  RecordingState,
} from './types';

export type Transition = (state: EventState, nowMs: number) => EventState;

export type RecorderCollaborators = {
  positionFeed: PositionFeed;
  eventStore: EventStore;
  merger: FootprintMerger;
};

/** Keeps tracking in step with event states. The caller of each asynchronous method holds `EventStore.mutex`. */
type Recorder = Pick<
  RecordingService,
  'dismissInterruption' | 'refreshMissedTime' | 'dismissMissedTime'
> & {
  store: StoreApi<RecordingState>;
  getRecordingEventId: () => string | null;
  /** The mode of the latest recording, also of one that was killed. */
  getTrackingMode: () => TrackingMode;
  /** Leaves the event unchanged unless tracking starts. */
  startRecording: (
    eventId: string,
    mode: TrackingMode,
    signal: AbortSignal,
  ) => Promise<StartResult>;
  /** Keeps the current mode if `mode` does not start. */
  switchTrackingMode: (mode: TrackingMode) => Promise<void>;
  /** If the event is recording, `transition` must end that. */
  applyTransition: (
    event: EventWithPasses,
    transition: Transition,
    interruptionCause?: InterruptionCause,
  ) => Promise<void>;
};

export const createRecorder = async (
  context: ServiceContext,
  collaborators: RecorderCollaborators,
): Promise<Recorder> => {
  const { clock, writeQueue } = context;
  const { positionFeed, eventStore } = collaborators;
  const interruptions = await loadInterruptionStore(context, eventStore);
  const lastPassClock = await loadStoredValue(
    context,
    'passClock',
    passClockStateSchema.extend({ passId: idSchema }),
  );
  const trackingMode = await loadStoredValue(
    context,
    'trackingMode',
    z.enum(['background', 'foreground']),
  );
  const getTrackingMode = (): TrackingMode =>
    trackingMode.getValue() ?? 'foreground';
  const store = createStore<RecordingState>(() => ({
    activeRecording: null,
    startingEventId: null,
    interruption: interruptions.refreshInterruption(),
    missedTime: null,
    writeError: writeQueue.store.getState().writeError,
  }));
  let session: RecordingSession | null = null;

  /** Keeps the identity of an unchanged value, so that its subscribers do not render. */
  const publishValue = <Key extends keyof RecordingState>(
    key: Key,
    value: RecordingState[Key],
  ): void => {
    if (!shallow(store.getState()[key], value)) {
      store.setState({ [key]: value });
    }
  };

  const describeRecording = (): ActiveRecording | null => {
    const event = session && eventStore.getEvent(session.eventId);
    if (!session || !event) {
      return null;
    }
    const { passes } = event;
    const resumedAtMs = Date.parse(passes[passes.length - 1].resumedAt);
    return {
      eventId: event.id,
      eventName: event.name,
      landId: event.landId,
      trackingMode: getTrackingMode(),
      motionState: session.getMotionState(),
      passes,
      activeDurationAtResumeS: getActiveDurationS(passes, resumedAtMs),
      resumedAtMs,
    };
  };

  const publishState = (): void => {
    publishValue('activeRecording', describeRecording());
    publishValue('interruption', interruptions.refreshInterruption());
    const { missedTime } = store.getState();
    if (missedTime && !eventStore.getEvent(missedTime.eventId)) {
      publishValue('missedTime', null);
    }
  };

  const refreshMissedTime = (): void => {
    if (session) {
      const { eventId, gapCounter } = session;
      const gaps = gapCounter.getGaps(clock.getTimeMs());
      publishValue('missedTime', gaps && { eventId, ...gaps });
    }
  };

  const releaseSession = (): void => {
    session?.endSession();
    session = null;
    clock.stopCorrection();
  };

  /** Keeps the fixes up to `endTimeMs` that arrive while tracking stops. Returns the clock's write. */
  const closeSession = async (
    { passes }: EventWithPasses,
    endTimeMs: number,
  ): Promise<SqlStatement> => {
    await positionFeed.stopTracking();
    await session?.flushFixes(endTimeMs);
    releaseSession();
    const passId = passes[passes.length - 1].id;
    return lastPassClock.buildWrite({ ...clock.getState(), passId });
  };

  clock.restoreState(lastPassClock.getValue() ?? clock.getState());
  writeQueue.store.subscribe(({ writeError }) =>
    store.setState({ writeError }),
  );
  eventStore.changes.subscribe(() => {
    // A deletion also ends a recording.
    if (session && !eventStore.getEvent(session.eventId)) {
      releaseSession();
      positionFeed.stopTracking();
    }
    publishState();
  });

  return {
    store,
    getRecordingEventId: () => session?.eventId ?? null,
    getTrackingMode,
    startRecording: async (eventId, mode, signal) => {
      const { passes } = await eventStore.requireEvent(eventId);
      const startTimeMs = clock.startCorrection(
        passes,
        lastPassClock.getValue()?.passId,
      );
      const newSession = createRecordingSession(
        context,
        collaborators,
        eventId,
        startTimeMs,
        () => {
          publishState();
          refreshMissedTime();
        },
      );
      const result = await positionFeed.startTracking(
        mode,
        newSession.listener,
        signal,
      );
      session = newSession;
      if (result === 'started') {
        eventStore.applyTransition(
          eventId,
          state => applyRecord(state, startTimeMs, { id: uuid.v4(), eventId }),
          [trackingMode.buildWrite(mode)],
        );
        refreshMissedTime();
      } else {
        releaseSession();
      }
      return result;
    },
    switchTrackingMode: async mode => {
      if (
        session &&
        mode !== getTrackingMode() &&
        (await positionFeed.startTracking(mode, session.listener)) === 'started'
      ) {
        trackingMode.setValue(mode);
        publishState();
      }
    },
    applyTransition: async (event, transition, interruptionCause) => {
      const nowMs = clock.getTimeMs();
      const statements =
        session?.eventId === event.id ? [await closeSession(event, nowMs)] : [];
      if (interruptionCause) {
        statements.push(interruptions.buildWrite(event, interruptionCause));
      }
      eventStore.applyTransition(
        event.id,
        state => transition(state, nowMs),
        statements,
      );
    },
    dismissInterruption: () => {
      interruptions.clearInterruption();
      publishState();
    },
    refreshMissedTime,
    dismissMissedTime: () => {
      session?.gapCounter.resetGaps(clock.getTimeMs());
      publishValue('missedTime', null);
    },
  };
};
