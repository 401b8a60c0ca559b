import type { FindDraft, Timestamp } from '.';
import { parseCalendarDate, toCalendarDate } from './calendar-date';
import type { EventWithPasses } from './read-models';
import { getIntervalS } from './timestamp';

type DatedEvent = Pick<EventWithPasses, 'date' | 'passes'>;

/** An event whose pass was paused or closed less than this long ago is still being searched. */
export const MAX_BREAK_S = 6 * 3600;

/** True if, at `time`, the event's day has passed and it is not being searched again. */
export const isPastEvent = (event: DatedEvent, time: Timestamp): boolean =>
  event.date < toCalendarDate(Date.parse(time)) &&
  event.passes.every(
    ({ endedAt, pausedAt }) =>
      getIntervalS(endedAt ?? pausedAt ?? time, time) >= MAX_BREAK_S,
  );

/**
 * The time that the user set, or else the time at which the draft was started. A pin that is placed
 * by hand in a past event takes noon of the event's date. So does a draft of schema version 1, for
 * which `openedAt` replaces the missing `startedAt`.
 */
export const getFoundAt = (
  draft: Pick<FindDraft, 'foundAt' | 'startedAt' | 'positionSource'>,
  event: DatedEvent,
  openedAt: Timestamp,
): Timestamp => {
  const startedAt = draft.startedAt ?? openedAt;
  const isBackdated =
    (draft.positionSource === 'manual' || draft.startedAt === null) &&
    isPastEvent(event, startedAt);
  return (
    draft.foundAt ??
    (isBackdated ? parseCalendarDate(event.date).toISOString() : startedAt)
  );
};
