import { pick } from 'es-toolkit/object';
import uuid from 'react-native-uuid';
import type { GpxWaypoint } from '../../formats/gpx/gpx-reader';
import type { GpxContents, GpxPass } from '../../formats/gpx/gpx-scanner';
import { toFindFields, toName } from '../../formats/gpx/waypoint-find';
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
import type { ImportIdentities } from './import-identities';

type PlanOptions = ImportIdentities & {
  landId: string;
  /** Names an event whose track has no name, and a find whose waypoint has none. */
  defaultName: string;
  swathM: number;
  nowMs: number;
};

/** `findNumber` is the number that the find had when this app exported it. */
export type PlannedFind = Omit<Find, 'findNumber'> & { findNumber?: number };

export type ImportPlan = {
  events: SearchEvent[];
  /** By index of `GpxContents.passes`. */
  passes: Map<number, Pass>;
  finds: PlannedFind[];
  needsSwath: boolean;
  defaultDate: CalendarDate | null;
  truncatedNoteCount: number;
};

/** Untimed content joins the only day of the file's tracks, or else takes the file's time, or else the present. */
const getDefaultTimeMs = (
  { passes, fileTimeMs }: GpxContents,
  nowMs: number,
): number => {
  const startTimesMs = passes.flatMap(pass => pass.timeRange?.startMs ?? []);
  const firstTimeMs = Math.min(...startTimesMs);
  return startTimesMs.length > 0 &&
    toCalendarDate(firstTimeMs) === toCalendarDate(Math.max(...startTimesMs))
    ? firstTimeMs
    : (fileTimeMs ?? nowMs);
};

const toInterval = (startMs: number, endMs = startMs): Interval => ({
  startedAt: toTimestamp(startMs),
  endedAt: toTimestamp(endMs),
});

/** Assigns each new pass and find to the event that it was exported from, or else to the event of its day. */
export function* planImport(
  contents: GpxContents,
  options: PlanOptions,
): Computation<ImportPlan> {
  const { landId, defaultName, swathM } = options;
  const exportedEvents = new Map(
    contents.events.map(event => [event.id, event]),
  );
  const eventsByKey = new Map<string, SearchEvent>();
  const overnightPasses: (Pass & Interval)[] = [];
  const defaultTimeMs = getDefaultTimeMs(contents, options.nowMs);
  const plan: Omit<ImportPlan, 'events'> = {
    passes: new Map(),
    finds: [],
    needsSwath: false,
    defaultDate: null,
    truncatedNoteCount: 0,
  };

  const takeDefaultTimeMs = (): number => {
    plan.defaultDate ??= toCalendarDate(defaultTimeMs);
    return defaultTimeMs;
  };

  const assignEvent = (
    { startedAt, endedAt }: Interval,
    exportedEventId = '',
    trackName = '',
  ): string => {
    const exportedEvent = exportedEvents.get(exportedEventId);
    const key = exportedEvent?.id ?? toCalendarDate(Date.parse(startedAt));
    const event = eventsByKey.get(key) ?? {
      name: toName(trackName || defaultName),
      date: key,
      swathM,
      createdAt: startedAt,
      ...exportedEvent,
      id: uuid.v4(),
      landId,
      status: 'finished',
      finishedAt: null,
    };
    if (event.finishedAt === null || event.finishedAt < endedAt) {
      event.finishedAt = endedAt;
    }
    eventsByKey.set(key, event);
    return event.id;
  };

  const addPass = (id: string, source: GpxPass, passIndex: number): void => {
    const { extension, timeRange } = source;
    // The index keeps untimed passes in the file's order.
    const interval = extension
      ? pick(extension, ['startedAt', 'endedAt'])
      : toInterval(
          timeRange?.startMs ?? takeDefaultTimeMs() + passIndex,
          timeRange?.endMs,
        );
    const pass = {
      ...interval,
      id,
      eventId: assignEvent(interval, extension?.eventId, source.trackName),
      index: passIndex + 1,
      pausedAt: null,
      resumedAt: interval.startedAt,
      pauses: (extension ?? source).pauses,
      trim: null,
      driveStartedAt: null,
    };
    plan.passes.set(passIndex, pass);
    plan.needsSwath ||= !exportedEvents.has(extension?.eventId ?? '');
    if (
      timeRange &&
      toCalendarDate(timeRange.startMs) !== toCalendarDate(timeRange.endMs)
    ) {
      overnightPasses.push(pass);
    }
  };

  const addFind = (id: string, waypoint: GpxWaypoint): void => {
    const { extension } = waypoint;
    const foundAt = toTimestamp(waypoint.timeMs ?? takeDefaultTimeMs());
    const interval = overnightPasses.find(
      pass => pass.startedAt <= foundAt && foundAt <= pass.endedAt,
    ) ?? { startedAt: foundAt, endedAt: foundAt };
    const { fields, isNoteTruncated } = toFindFields(waypoint, defaultName);
    plan.truncatedNoteCount += Number(isNoteTruncated);
    plan.finds.push({
      ...fields,
      id,
      landId,
      eventId: assignEvent(interval, extension?.eventId),
      findNumber: extension?.findNumber,
      foundAt,
      updatedAt: extension?.updatedAt ?? foundAt,
    });
  };

  for (const [index, id] of options.passIds.entries()) {
    if (id !== null) {
      addPass(id, contents.passes[index], index);
    }
    yield;
  }
  for (const [index, id] of options.findIds.entries()) {
    if (id !== null) {
      addFind(id, contents.waypoints[index]);
    }
    yield;
  }
  return { ...plan, events: Array.from(eventsByKey.values()) };
}
