import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '.';

/** `HH:mm` in the device's time zone. */
export type TimeOfDay = string;

export const toTimeOfDay = (instant: Date): TimeOfDay =>
  lightFormat(instant, 'HH:mm');

/** An invalid `Date` if `date` or `time` is empty or malformed. */
export const parseLocalTime = (date: CalendarDate, time: TimeOfDay): Date =>
  parseISO(`${date}T${time}:00`);
