import { sortBy } from 'es-toolkit/array';
import type { CalendarDate, MeasuredPass } from '.';
import { toCalendarDate } from './calendar-date';
import type { EventWithPasses } from './read-models';

/** Ends a paused pass at its pause. */
export const closePausedPass = (pass: MeasuredPass): MeasuredPass => ({
  ...pass,
  endedAt: pass.endedAt ?? pass.pausedAt ?? pass.resumedAt,
  pausedAt: null,
});

/**
 * Returns `event` with `passes`, numbered in order of their start. The event's open pass stays
 * last, and any other open pass is closed unless it is the latest.
 */
export const replacePasses = (
  event: EventWithPasses,
  passes: MeasuredPass[],
): EventWithPasses => {
  const isOwnOpenPass = ({ id, endedAt }: MeasuredPass): boolean =>
    endedAt === null && id === event.passes.at(-1)?.id;
  const idleStatus = passes.length === 0 ? 'planned' : 'paused';
  return {
    ...event,
    status:
      event.status === 'planned' || event.status === 'paused'
        ? idleStatus
        : event.status,
    passes: sortBy(passes, [isOwnOpenPass, 'startedAt']).map((pass, index) => ({
      ...(index === passes.length - 1 ? pass : closePausedPass(pass)),
      eventId: event.id,
      index: index + 1,
    })),
  };
};

/**
 * The passes that were walked on or after `date`. A pass has the date of its start, except that
 * an event dated before its own creation gives its date to the passes of its first day.
 */
export const getPassesSince = (
  event: EventWithPasses,
  date: CalendarDate,
): MeasuredPass[] => {
  const isBackdated = event.date < toCalendarDate(Date.parse(event.createdAt));
  const dates = event.passes.map(pass =>
    toCalendarDate(Date.parse((pass.trim ?? pass).startedAt)),
  );
  return event.passes.filter(
    (_, index) =>
      (isBackdated && dates[index] === dates[0] ? event.date : dates[index]) >=
      date,
  );
};
