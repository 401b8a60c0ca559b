import type { CalendarDate } from '../../models';
import { parseCalendarDate } from '../../models/calendar-date';
import { i18n } from '../../translation';
import { formatDate } from '../../translation/locale-formats';

/** "since 1 Sep 2026", or a longer phrase that ends with it. */
export const formatCoveredSince = (
  date: CalendarDate,
  phrase: 'since' | 'coveredSince' | 'sinceCaption' = 'since',
): string =>
  i18n.t(`coverage.${phrase}`, { date: formatDate(parseCalendarDate(date)) });
