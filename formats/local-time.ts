import { lightFormat } from 'date-fns/lightFormat';
import type { CalendarDate, Timestamp } from '../models';
import { toCalendarDate } from '../models/calendar-date';

/** In the device's time zone, and in forms that spreadsheets recognize in every locale. */
export const toLocalDateAndTime = (
  timestamp: Timestamp,
): [date: CalendarDate, time: string] => {
  const instant = new Date(timestamp);
  return [toCalendarDate(instant), lightFormat(instant, 'HH:mm')];
};
