import { maxBy, partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { EventExtension } from '../../formats/gpx/gpx-extensions';
import type { GpxWaypoint } from '../../formats/gpx/gpx-reader';
import type { GpxContents } from '../../formats/gpx/gpx-scanner';
import { toFindFields } from '../../formats/gpx/waypoint-find';
import type { Computation } from '../../geometry/types';
import type {
  CalendarDate,
  Find,
  Interval,
  Pass,
  SearchEvent,
} from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import { toTimestamp } from '../../models/timestamp';
import { createEventAssigner } from './event-assigner';
import type { EventOptions, EventSource } from './event-assigner';
import type { ImportIdentity } from './import-identities';
import type { PassGrowth } from './pass-growth';
import type { PassIdentity } from './pass-matcher';

/** Each collection is indexed like the file's passes or waypoints. */
type PlanOptions = EventOptions & {
  passIdentities: PassIdentity[];
  findIdentities: ImportIdentity[];
  growths: Map<number, PassGrowth>;
  nowMs: number;
};

/** `findNumber` is the number that the find had when this app exported it. */
export type PlannedFind = Omit<Find, 'findNumber'> & { findNumber?: number };

export type ImportPlan = {
  events: SearchEvent[];
  /** The stored events that gain something. */
  eventUpdates: Pick<SearchEvent, 'id' | 'date' | 'swathM' | 'finishedAt'>[];
  /** By index of `GpxContents.passes`. */
  passes: Map<number, Pass>;
  growths: Map<number, PassGrowth>;
  finds: PlannedFind[];
  /** The land of each pass and find that adds nothing. */
  duplicateLandIds: string[];
  needsSwath: boolean;
  defaultDate: CalendarDate | null;
  truncatedNoteCount: number;
};

/**
 * Untimed content joins the only day of the file's timed tracks, or else the last day of its timed
 * waypoints, or else takes the file's time, or else the present.
 */
const getDefaultTimeMs = (
  { passes, waypoints, fileTimeMs }: GpxContents,
  nowMs: number,
): number => {
  const startTimesMs = passes.flatMap(pass => pass.timeRange?.startMs ?? []);
  const firstTimeMs = Math.min(...startTimesMs);
  return startTimesMs.length > 0 &&
    toCalendarDate(firstTimeMs) === toCalendarDate(Math.max(...startTimesMs))
    ? firstTimeMs
    : (maxBy(waypoints, ({ timeMs }) => timeMs ?? 0)?.timeMs ??
        fileTimeMs ??
        nowMs);
};

const toInterval = (startMs: number, endMs = startMs): Interval => ({
  startedAt: toTimestamp(startMs),
  endedAt: toTimestamp(endMs),
});

/** Converts the passes and waypoints that are not yet stored, and assigns them to events. */
export function* planImport(
  contents: GpxContents,
  options: PlanOptions,
): Computation<ImportPlan> {
  const { landId, defaultName, storedEvents, growths } = options;
  const exportedEvents = new Map<string | undefined, EventExtension>(
    contents.events.map(event => [event.id, event]),
  );
  const { events, addDuplicate, assignEvent } = createEventAssigner(
    exportedEvents,
    options,
  );
  const overnightIntervals: Interval[] = [];
  const defaultTimeMs = getDefaultTimeMs(contents, options.nowMs);
  const defaultDate = toCalendarDate(defaultTimeMs);
  const plan: Omit<ImportPlan, 'events' | 'eventUpdates'> = {
    passes: new Map(),
    growths,
    finds: [],
    duplicateLandIds: [],
    needsSwath: false,
    defaultDate: null,
    truncatedNoteCount: 0,
  };

  const getPassSource = (passIndex: number): EventSource => {
    const { extension, timeRange, trackName } = contents.passes[passIndex];
    // The index keeps untimed passes in the file's order.
    const { startedAt, endedAt } =
      extension ??
      toInterval(
        timeRange?.startMs ?? defaultTimeMs + passIndex,
        timeRange?.endMs,
      );
    return {
      startedAt,
      endedAt,
      trackName,
      exportedEventId: extension?.eventId,
    };
  };

  const getFindSource = ({
    timeMs,
    extension,
  }: GpxWaypoint): EventSource & Pick<Find, 'foundAt'> => {
    const foundAt = toTimestamp(timeMs ?? defaultTimeMs);
    const interval = overnightIntervals.find(
      ({ startedAt, endedAt }) => startedAt <= foundAt && foundAt <= endedAt,
    ) ?? { startedAt: foundAt, endedAt: foundAt };
    return { ...interval, foundAt, exportedEventId: extension?.eventId };
  };

  const addPass = (id: string, passIndex: number): void => {
    const { extension, timeRange, pauses } = contents.passes[passIndex];
    const source = getPassSource(passIndex);
    const event = assignEvent(source);
    if (!storedEvents.get(event.id)?.passCount) {
      const exportedEvent = exportedEvents.get(extension?.eventId);
      event.swathM = (exportedEvent ?? options).swathM;
      plan.needsSwath ||= !exportedEvent;
    }
    if (!extension && !timeRange) {
      plan.defaultDate = defaultDate;
    }
    plan.passes.set(passIndex, {
      ...pick(source, ['startedAt', 'endedAt']),
      id,
      eventId: event.id,
      index: passIndex + 1,
      pausedAt: null,
      resumedAt: source.startedAt,
      pauses: extension?.pauses ?? pauses,
      trim: null,
      driveStartedAt: null,
    });
  };

  const addFind = (id: string, waypoint: GpxWaypoint): void => {
    const { extension, timeMs } = waypoint;
    const source = getFindSource(waypoint);
    const { fields, isNoteTruncated } = toFindFields(waypoint, defaultName);
    plan.truncatedNoteCount += Number(isNoteTruncated);
    if (timeMs === null) {
      plan.defaultDate = defaultDate;
    }
    plan.finds.push({
      ...fields,
      id,
      landId,
      eventId: assignEvent(source).id,
      findNumber: extension?.findNumber,
      foundAt: source.foundAt,
      updatedAt: extension?.updatedAt ?? source.foundAt,
    });
  };

  // Deferred, because any duplicate can identify the event that an addition joins.
  const additions: (() => void)[] = [];
  for (const [index, identity] of options.passIdentities.entries()) {
    const { id, duplicate, isRepeated } = identity;
    const { timeRange } = contents.passes[index];
    if (
      timeRange &&
      toCalendarDate(timeRange.startMs) !== toCalendarDate(timeRange.endMs)
    ) {
      overnightIntervals.push(toInterval(timeRange.startMs, timeRange.endMs));
    }
    if (duplicate) {
      addDuplicate(getPassSource(index), duplicate);
    }
    if (growths.has(index)) {
      assignEvent(getPassSource(index), duplicate?.eventId);
    } else if (duplicate || isRepeated) {
      plan.duplicateLandIds.push(duplicate?.landId ?? landId);
    } else {
      additions.push(() => addPass(id, index));
    }
    yield;
  }
  for (const [index, { id, duplicate }] of options.findIdentities.entries()) {
    const waypoint = contents.waypoints[index];
    if (duplicate) {
      addDuplicate(getFindSource(waypoint), duplicate);
      plan.duplicateLandIds.push(duplicate.landId);
    } else {
      additions.push(() => addFind(id, waypoint));
    }
    yield;
  }
  for (const addEntity of additions) {
    addEntity();
    yield;
  }
  const [updatedEvents, newEvents] = partition(
    Array.from(events.values()),
    ({ id }) => storedEvents.has(id),
  );
  return {
    ...plan,
    events: newEvents,
    eventUpdates: updatedEvents.map(event =>
      pick(event, ['id', 'date', 'swathM', 'finishedAt']),
    ),
  };
}
