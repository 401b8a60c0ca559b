import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit/math';
import uuid from 'react-native-uuid';
import type { MeasuredPass, TrackPoint } from '../../models';
import type { EventState } from '../../models/event-state';
import type { EventWithPasses } from '../../models/read-models';
import { createDistanceCounter } from '../../models/track-distance';
import { createEmitter } from '../concurrency/emitter';
import type { Emitter } from '../concurrency/emitter';
import type { SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { buildDirtyEventFlag } from '../storage/dirty-flags';
import { readEvent } from '../storage/event-queries';
import { readPasses } from '../storage/pass-queries';
import { buildPointLogMove } from '../storage/point-queries';
import { requireEntity } from '../storage/sql';
import { buildEventWrites } from './event-writes';
import { measurePass } from './measure-pass';
import type { TrackEnd } from './measure-pass';
import { createPointBuffer } from './point-buffer';
import type { PointBuffer } from './point-buffer';

export type NewPoint = Omit<
  TrackPoint,
  'id' | 'passId' | 'sequence' | 'segment'
> & {
  isSegmentStart: boolean;
};

/**
 * The current state of the events that this process has loaded, as immutable snapshots. It is
 * ahead of the database while writes are pending. A synchronous method needs a loaded event.
 */
export type EventStore = {
  /** The recorder's lock, which serializes commands, fixes and edits. */
  mutex: Mutex;
  /** Emits the id of each event whose snapshot has changed. */
  changes: Emitter<string>;
  /** Emits the points of one pass, before they commit. */
  newPoints: Emitter<TrackPoint[]>;
  getEvent: (eventId: string) => EventWithPasses | undefined;
  isRecording: () => boolean;
  /** Resolves null if the event does not exist. */
  loadEvent: (eventId: string) => Promise<EventWithPasses | null>;
  requireEvent: (eventId: string) => Promise<EventWithPasses>;
  /** Loads the event and measures its open pass. Must precede recording it or recovering it. */
  prepareRecording: (eventId: string) => Promise<void>;
  /** Null unless the pass has been prepared or recorded in this process, and has a point. */
  getLastPoint: (passId: string) => TrackPoint | null;
  readPoints: PointBuffer['readPoints'];
  /** Queues the write of a changed state, together with `statements`. */
  applyTransition: (
    eventId: string,
    transition: (state: EventState) => EventState,
    statements?: SqlStatement[],
  ) => void;
  /** Extends the open pass. */
  appendPoints: (eventId: string, points: NewPoint[]) => void;
  /** Notes a merge in memory. `buildAreaWrites` stores its result. */
  applyMerge: (
    pass: MeasuredPass,
    mergedPointCount: number,
    addedAreaM2: number,
  ) => void;
  /** Replaces a snapshot after an edit has committed; null evicts it. Only the editor calls it. */
  replaceEvent: (eventId: string, event: EventWithPasses | null) => void;
};

export const createEventStore = (context: ServiceContext): EventStore => {
  const { database, clock, writeQueue } = context;
  /** Null marks a deleted event, so that a load which overlapped the deletion is discarded. */
  const events = new Map<string, EventWithPasses | null>();
  const trackEnds = new Map<string, TrackEnd>();
  const pointBuffer = createPointBuffer(context);
  const changes = createEmitter<string>();
  const newPoints = createEmitter<TrackPoint[]>();

  const loadEvent = async (
    eventId: string,
  ): Promise<EventWithPasses | null> => {
    const event = events.has(eventId)
      ? null
      : await readEvent(database, eventId);
    if (event) {
      const passes = await readPasses(database, eventId);
      if (!events.has(eventId)) {
        events.set(eventId, { ...event, passes });
      }
    }
    return events.get(eventId) ?? null;
  };

  const getLoadedEvent = (eventId: string): EventWithPasses =>
    requireEntity(events.get(eventId) ?? null, 'eventId', eventId);

  const setEvent = (eventId: string, event: EventWithPasses | null): void => {
    events.set(eventId, event);
    changes.emit(eventId);
  };

  const updatePass = (
    { id, eventId }: MeasuredPass,
    getChanges: (pass: MeasuredPass) => Partial<MeasuredPass>,
  ): void => {
    const event = getLoadedEvent(eventId);
    const passes = event.passes.map(pass =>
      pass.id === id ? { ...pass, ...getChanges(pass) } : pass,
    );
    setEvent(eventId, { ...event, passes });
  };

  const requireEvent = async (eventId: string): Promise<EventWithPasses> =>
    requireEntity(await loadEvent(eventId), 'eventId', eventId);

  const prepareRecording = async (eventId: string): Promise<void> => {
    const pass = (await requireEvent(eventId)).passes.at(-1);
    if (pass?.endedAt === null && !trackEnds.has(pass.id)) {
      // Measurements are stored with commands, so those of a killed recording are outdated.
      const { measurements, trackEnd } = await measurePass(
        database,
        'track_points',
        pass,
      );
      trackEnds.set(pass.id, trackEnd);
      updatePass(pass, () => measurements);
    }
  };

  const appendPoints = (eventId: string, addedPoints: NewPoint[]): void => {
    const pass = getLoadedEvent(eventId).passes.at(-1);
    if (!pass || addedPoints.length === 0) {
      return;
    }
    const trackEnd = trackEnds.get(pass.id) ?? {
      countDistance: createDistanceCounter(),
      lastPoint: null,
    };
    trackEnds.set(pass.id, trackEnd);
    const points = addedPoints.map(({ isSegmentStart, ...columns }, offset) => {
      const { lastPoint } = trackEnd;
      trackEnd.lastPoint = {
        ...columns,
        id: uuid.v4(),
        passId: pass.id,
        sequence: pass.firstSequence + pass.pointCount + offset,
        segment: lastPoint ? lastPoint.segment + Number(isSegmentStart) : 0,
      };
      return trackEnd.lastPoint;
    });
    pointBuffer.addPoints(eventId, points);
    updatePass(pass, ({ pointCount, distanceM }) => ({
      pointCount: pointCount + points.length,
      distanceM: distanceM + sumBy(points, trackEnd.countDistance),
    }));
    newPoints.emit(points);
  };

  return {
    mutex: new Mutex(),
    changes,
    newPoints,
    getEvent: eventId => events.get(eventId) ?? undefined,
    isRecording: () =>
      [...events.values()].some(event => event?.status === 'recording'),
    loadEvent,
    requireEvent,
    prepareRecording,
    getLastPoint: passId => trackEnds.get(passId)?.lastPoint ?? null,
    readPoints: pointBuffer.readPoints,
    applyTransition: (eventId, transition, statements = []) => {
      const previous = getLoadedEvent(eventId);
      const state = transition(previous);
      if (state === previous) {
        return;
      }
      const event = { ...previous, ...state };
      writeQueue.enqueueWrite({
        eventId,
        statements: [
          ...buildEventWrites(previous, event, clock.getTimeMs()),
          ...(previous.status === 'recording'
            ? [...buildPointLogMove(), buildDirtyEventFlag(eventId)]
            : []),
          ...statements,
        ],
      });
      writeQueue.flushWrites();
      setEvent(eventId, event);
    },
    appendPoints,
    applyMerge: (pass, mergedPointCount, addedAreaM2) =>
      updatePass(pass, current => ({
        mergedPointCount,
        // Rounding must not make the area negative.
        addedAreaM2: Math.max(0, current.addedAreaM2 + addedAreaM2),
      })),
    replaceEvent: (eventId, event) => {
      for (const { id, endedAt } of events.get(eventId)?.passes ?? []) {
        if (endedAt !== null || event?.status !== 'recording') {
          pointBuffer.evictPass(id);
          trackEnds.delete(id);
        }
      }
      setEvent(eventId, event);
    },
  };
};
