import type { FindDraft, Timestamp } from '.';
import { parseCalendarDate, toCalendarDate } from './calendar-date';
import type { EventWithPasses } from './read-models';
import { getIntervalS } from './timestamp';

/** An event whose pass was paused or closed less than this long ago is still being searched. */
const MAX_BREAK_S = 6 * 3600;

/**
 * The time that the user set, or else the time at which the draft was started. A pin that is placed
 * by hand in a past event takes noon of the event's date, unless the event is being searched again.
 * So does a draft of schema version 1, for which `openedAt` replaces the missing `startedAt`.
 */
export const getFoundAt = (
  draft: Pick<FindDraft, 'foundAt' | 'startedAt' | 'positionSource'>,
  event: Pick<EventWithPasses, 'date' | 'passes'>,
  openedAt: Timestamp,
): Timestamp => {
  const startedAt = draft.startedAt ?? openedAt;
  const isBeingSearched = event.passes.some(
    ({ endedAt, pausedAt }) =>
      getIntervalS(endedAt ?? pausedAt ?? startedAt, startedAt) < MAX_BREAK_S,
  );
  const isBackdated =
    (draft.positionSource === 'manual' || draft.startedAt === null) &&
    event.date < toCalendarDate(Date.parse(startedAt)) &&
    !isBeingSearched;
  return (
    draft.foundAt ??
    (isBackdated ? parseCalendarDate(event.date).toISOString() : startedAt)
  );
};
