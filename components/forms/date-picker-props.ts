import type { CalendarDate } from '../../models';
import type { TimeOfDay } from '../../models/time-of-day';

/** A complete control, at least 48 dp high: it shows `value` and opens the platform's picker. */
export type DatePickerProps = {
  /** With `time`, the values are a `TimeOfDay`. Defaults to `date`. */
  mode?: 'date' | 'time';
  value: CalendarDate | TimeOfDay;
  accessibilityLabel: string;
  onChange: (value: CalendarDate | TimeOfDay) => void;
};
