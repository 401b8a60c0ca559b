import { sumBy } from 'es-toolkit/math';
import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { applyRecord } from '../../models/event-state';
import type { EventState } from '../../models/event-state';
import { getActiveDurationS } from '../../models/pass-duration';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { PositionFeed, TrackingMode } from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import type { CachedEvent } from '../storage/event-cache';
import { buildTransitionWrites } from '../storage/event-queries';
import { buildStaleEventMark } from '../storage/dirty-flags';
import type { ActiveRecording, Interruption, RecordingState } from './types';
import { createRecordingSession, getLastPass } from './recording-session';
import type { RecordingSession } from './recording-session';

export type Transition = (state: EventState, nowMs: number) => EventState;

/** Changes event states in memory, queues their writes, and keeps tracking in step with them. */
type Recorder = {
  store: StoreApi<RecordingState>;
  /** Serializes commands and fixes. The caller of each asynchronous method holds it. */
  mutex: Mutex;
  getRecordingEvent: () => CachedEvent | null;
  /** Resolves false, with the event unchanged, if tracking does not start. */
  startRecording: (event: CachedEvent, mode: TrackingMode) => Promise<boolean>;
  /** Keeps the current mode if `mode` does not start. */
  switchTrackingMode: (mode: TrackingMode) => Promise<void>;
  applyTransition: (
    event: CachedEvent,
    transition: Transition,
    interruptionCause?: Interruption['cause'],
  ) => Promise<void>;
};

const describeRecording = (
  event: CachedEvent,
  trackingMode: TrackingMode,
): ActiveRecording => {
  const { passes } = event.state;
  const resumedAtMs = Date.parse(getLastPass(event).resumedAt);
  return {
    eventId: event.id,
    eventName: event.name,
    landId: event.landId,
    trackingMode,
    distanceM: sumBy(passes, pass => pass.distanceM),
    coveredAreaM2: sumBy(passes, pass => pass.addedAreaM2),
    activeDurationAtResumeS: getActiveDurationS(passes, resumedAtMs),
    resumedAtMs,
  };
};

const describeInterruption = (
  event: CachedEvent,
  cause: Interruption['cause'],
): Interruption => {
  const { pausedAt, endedAt, resumedAt } = getLastPass(event);
  return {
    cause,
    eventId: event.id,
    eventName: event.name,
    landId: event.landId,
    pausedAt: pausedAt ?? endedAt ?? resumedAt,
  };
};

export const createRecorder = (
  context: ServiceContext,
  positionFeed: PositionFeed,
  merger: FootprintMerger,
): Recorder => {
  const { clock, writeQueue, eventCache } = context;
  const mutex = new Mutex();
  const store = createStore<RecordingState>(() => ({
    activeRecording: null,
    interruption: null,
    hasWriteError: false,
  }));
  let session: RecordingSession | null = null;
  let trackingMode: TrackingMode = 'foreground';

  /** Keeps the identity of an unchanged value, so that its subscribers do not render. */
  const publishValue = <Key extends keyof RecordingState>(
    key: Key,
    value: RecordingState[Key],
  ): void => {
    if (!shallow(store.getState()[key], value)) {
      store.setState({ [key]: value });
    }
  };

  const publishState = (): void => {
    publishValue(
      'activeRecording',
      session && describeRecording(session.event, trackingMode),
    );
    const { interruption } = store.getState();
    if (interruption) {
      const event = eventCache.getCachedEvent(interruption.eventId);
      publishValue(
        'interruption',
        event?.state.status === 'paused'
          ? describeInterruption(event, interruption.cause)
          : null,
      );
    }
  };

  const changeState = (
    event: CachedEvent,
    transition: Transition,
    nowMs: number,
  ): void => {
    const previousState = event.state;
    event.state = transition(previousState, nowMs);
    if (event.state === previousState) {
      return;
    }
    const statements = buildTransitionWrites(
      event.id,
      previousState,
      event.state,
      nowMs,
    );
    if (previousState.status === 'recording') {
      statements.push(buildStaleEventMark(event.id));
    }
    writeQueue.enqueueWrite({ type: 'state', eventId: event.id, statements });
    writeQueue.flushWrites();
  };

  writeQueue.store.subscribe(({ hasWriteError }) =>
    store.setState({ hasWriteError }),
  );
  context.newPoints.subscribe(publishState);
  context.tileChanges.subscribe(publishState);
  context.dataChanges.subscribe(publishState);

  return {
    store,
    mutex,
    getRecordingEvent: () => session?.event ?? null,
    startRecording: async (event, mode) => {
      const startedAtMs = clock.getTimeMs();
      const newSession = createRecordingSession(context, merger, mutex, event);
      if (
        !(await positionFeed.startTracking({
          mode,
          onFix: newSession.receiveFix,
        }))
      ) {
        newSession.endSession();
        return false;
      }
      const newPassKeys = { id: uuid.v4(), eventId: event.id };
      changeState(
        event,
        (state, nowMs) => applyRecord(state, nowMs, newPassKeys),
        startedAtMs,
      );
      session = newSession;
      trackingMode = mode;
      publishState();
      return true;
    },
    switchTrackingMode: async mode => {
      if (
        session &&
        mode !== trackingMode &&
        (await positionFeed.startTracking({ mode, onFix: session.receiveFix }))
      ) {
        trackingMode = mode;
        publishState();
      }
    },
    applyTransition: async (event, transition, interruptionCause) => {
      changeState(event, transition, clock.getTimeMs());
      let trackingStop: Promise<void> | undefined;
      if (session?.event === event && event.state.status !== 'recording') {
        session.endSession();
        session = null;
        trackingStop = positionFeed.stopTracking();
      }
      publishState();
      if (interruptionCause) {
        publishValue(
          'interruption',
          describeInterruption(event, interruptionCause),
        );
      }
      await trackingStop;
    },
  };
};
