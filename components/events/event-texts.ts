import { parseCalendarDate } from '../../models/calendar-date';
import type { EventOverview } from '../../models/read-models';
import { i18n } from '../../translation';
import { formatDate } from '../../translation/locale-formats';

/** "9 Jan 2027 · 2 passes". */
export const formatEventSubtitle = (event: EventOverview): string => {
  const date = formatDate(parseCalendarDate(event.date));
  return event.passCount > 0
    ? `${date} · ${i18n.t('counts.passes', { count: event.passCount })}`
    : date;
};
