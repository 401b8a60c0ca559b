import type { CalendarDate } from '../../models';

/** A complete control, at least 48 dp high: it shows `value` and opens the platform's picker. */
export type DatePickerProps = {
  value: CalendarDate;
  accessibilityLabel: string;
  onChange: (value: CalendarDate) => void;
};
