import { memoize } from 'es-toolkit/function';
import type { CalendarDate } from '../../models';
import { parseCalendarDate, toCalendarDate } from '../../models/calendar-date';
import type { EventOverview } from '../../models/read-models';
import { i18n } from '../../translation';
import { formatDate } from '../../translation/locale-formats';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** "9 Jan 2027 · 2 passes". */
export const formatEventSubtitle = (event: EventOverview): string => {
  const date = formatDate(parseCalendarDate(event.date));
  return event.passCount > 0
    ? `${date} · ${i18n.t('counts.passes', { count: event.passCount })}`
    : date;
};

const getDateSearchText = memoize((calendarDate: CalendarDate): string => {
  const date = parseCalendarDate(calendarDate);
  return `${formatDate(date)} ${formatDate(date, 'month')}`;
});

/** The name, the date as a row shows it, and the month's full name. */
export const getEventSearchText = ({ name, date }: EventOverview): string =>
  `${name} ${getDateSearchText(date)}`;

/** "Saturday morning" if `timeMs` is on `date`, otherwise "Saturday outing". */
export const suggestEventName = (
  date: CalendarDate,
  timeMs: number,
): string => {
  const weekday = formatDate(parseCalendarDate(date), 'weekday');
  const hour = new Date(timeMs).getHours();
  if (toCalendarDate(timeMs) !== date) {
    return i18n.t('events.suggestedName.day', { weekday });
  }
  if (hour < AFTERNOON_START_HOUR) {
    return i18n.t('events.suggestedName.morning', { weekday });
  }
  return hour < EVENING_START_HOUR
    ? i18n.t('events.suggestedName.afternoon', { weekday })
    : i18n.t('events.suggestedName.evening', { weekday });
};
