import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '.';

/** The day on which `instant` falls in the device's time zone. */
export const toCalendarDate = (instant: Date | number): CalendarDate =>
  formatISO(instant, { representation: 'date' });

/** Local noon of `date`; a daylight-saving change can skip local midnight. */
export const parseCalendarDate = (date: CalendarDate): Date =>
  parseISO(`${date}T12:00`);
