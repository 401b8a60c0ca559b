import { memoize } from 'es-toolkit/function';
import { getLocales, getNumberFormatSettings } from 'react-native-localize';

const DATE_FORMAT_OPTIONS = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  dayAndTime: {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
  dateAndTime: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMAT_OPTIONS;

/** The device's locale, which can differ from the language of the dictionary. */
const locale = getLocales()[0].languageTag;

export const { decimalSeparator } = getNumberFormatSettings();

// Constructing an Intl format takes milliseconds on Hermes, so each is created once.
const getNumberFormat = memoize(
  (fractionDigits: number | undefined) =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 2,
    }),
);

const getDateFormat = memoize(
  (name: DateFormatName) =>
    new Intl.DateTimeFormat(locale, DATE_FORMAT_OPTIONS[name]),
  // A format keeps the time zone in which it was created.
  { getCacheKey: name => `${name} ${new Date().getTimezoneOffset()}` },
);

/** Without `fractionDigits`, shows up to two decimals. */
export const formatNumber = (value: number, fractionDigits?: number): string =>
  getNumberFormat(fractionDigits).format(value);

export const formatDate = (date: Date, name: DateFormatName = 'date'): string =>
  getDateFormat(name).format(date);
