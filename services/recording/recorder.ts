import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Pass } from '../../models';
import { applyRecord } from '../../models/event-state';
import type { EventState } from '../../models/event-state';
import { getActiveDurationS } from '../../models/pass-duration';
import type { EventWithPasses } from '../../models/read-models';
import type { EventStore } from '../events/event-store';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { PositionFeed, TrackingMode } from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import type { ActiveRecording, Interruption, RecordingState } from './types';
import { createRecordingSession } from './recording-session';
import type { RecordingSession } from './recording-session';

export type Transition = (state: EventState, nowMs: number) => EventState;

/** Keeps tracking in step with event states. The caller of each asynchronous method holds `EventStore.mutex`. */
type Recorder = {
  store: StoreApi<RecordingState>;
  getRecordingEventId: () => string | null;
  /** Resolves false, with the event unchanged, if tracking does not start. */
  startRecording: (eventId: string, mode: TrackingMode) => Promise<boolean>;
  /** Keeps the current mode if `mode` does not start. */
  switchTrackingMode: (mode: TrackingMode) => Promise<void>;
  applyTransition: (
    eventId: string,
    transition: Transition,
    interruptionCause?: Interruption['cause'],
  ) => Promise<void>;
};

const getLastPass = ({ passes }: EventWithPasses): Pass =>
  passes[passes.length - 1];

const describeRecording = (
  event: EventWithPasses,
  trackingMode: TrackingMode,
): ActiveRecording => {
  const { passes } = event;
  const resumedAtMs = Date.parse(getLastPass(event).resumedAt);
  return {
    eventId: event.id,
    eventName: event.name,
    landId: event.landId,
    trackingMode,
    passes,
    activeDurationAtResumeS: getActiveDurationS(passes, resumedAtMs),
    resumedAtMs,
  };
};

const describeInterruption = (
  event: EventWithPasses,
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
  eventStore: EventStore,
  merger: FootprintMerger,
): Recorder => {
  const { clock, writeQueue } = context;
  const store = createStore<RecordingState>(() => ({
    activeRecording: null,
    interruption: null,
    writeError: null,
  }));
  let session: RecordingSession | null = null;
  let trackingStop: Promise<void> | undefined;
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
    const recordingEvent = session && eventStore.getEvent(session.eventId);
    publishValue(
      'activeRecording',
      recordingEvent?.status === 'recording'
        ? describeRecording(recordingEvent, trackingMode)
        : null,
    );
    const { interruption } = store.getState();
    if (interruption) {
      const event = eventStore.getEvent(interruption.eventId);
      publishValue(
        'interruption',
        event?.status === 'paused'
          ? describeInterruption(event, interruption.cause)
          : null,
      );
    }
  };

  writeQueue.store.subscribe(({ writeError }) =>
    store.setState({ writeError }),
  );
  // A deletion also ends a recording.
  eventStore.changes.subscribe(() => {
    if (
      session &&
      eventStore.getEvent(session.eventId)?.status !== 'recording'
    ) {
      session.endSession();
      session = null;
      trackingStop = positionFeed.stopTracking();
    }
    publishState();
  });

  return {
    store,
    getRecordingEventId: () => session?.eventId ?? null,
    startRecording: async (eventId, mode) => {
      const startedAtMs = clock.getTimeMs();
      const newSession = createRecordingSession(
        context,
        merger,
        eventStore,
        eventId,
      );
      if (
        !(await positionFeed.startTracking({
          mode,
          onFix: newSession.receiveFix,
        }))
      ) {
        newSession.endSession();
        return false;
      }
      const newPassKeys = { id: uuid.v4(), eventId };
      eventStore.applyTransition(eventId, state =>
        applyRecord(state, startedAtMs, newPassKeys),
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
    applyTransition: async (eventId, transition, interruptionCause) => {
      eventStore.applyTransition(eventId, state =>
        transition(state, clock.getTimeMs()),
      );
      const event = eventStore.getEvent(eventId);
      if (event && interruptionCause) {
        publishValue(
          'interruption',
          describeInterruption(event, interruptionCause),
        );
      }
      await trackingStop;
    },
  };
};
