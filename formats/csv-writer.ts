import Papa from 'papaparse';
import { getGridReference } from '../models/grid-reference';
import type { ExportWriter } from './export-source';
import { toLocalDateAndTime } from './local-time';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's own pattern misses a cell of several lines, and matches a negative number. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d+$)[=+\-@\t\r＝＋－＠]/;
/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

const COLUMNS = [
  'findNumber',
  'date',
  'time',
  'type',
  'label',
  'latitude',
  'longitude',
  'gridReference',
  'accuracy',
  'notes',
  'event',
  'land',
] as const;

type Row = Record<(typeof COLUMNS)[number], string | number | null>;

/** One row per find. Where the decimal separator is a comma, spreadsheets expect semicolons between cells. */
export const writeFindsCsv: ExportWriter = async (source, writeText) => {
  const { labels, findTypeNames, decimalSeparator } = source;

  const formatNumber = (value: number, decimalCount: number): string =>
    value
      .toFixed(decimalCount)
      .replace('.', decimalSeparator === ',' ? ',' : '.');

  const formatRow = (row: Row): string =>
    `${Papa.unparse([COLUMNS.map(column => row[column])], {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
      // A spreadsheet that is set to split at several delimiters must not start a cell inside a text.
      quotes: cell => /[;\t]/.test(String(cell)),
    })}\r\n`;

  await writeText(BYTE_ORDER_MARK + formatRow(labels));
  await source.readFinds(find => {
    const [date, time] = toLocalDateAndTime(find.foundAt);
    return writeText(
      formatRow({
        findNumber: find.findNumber,
        date,
        time,
        type: findTypeNames[find.type],
        label: find.customLabel,
        latitude: formatNumber(find.lat, COORDINATE_DECIMAL_COUNT),
        longitude: formatNumber(find.lng, COORDINATE_DECIMAL_COUNT),
        gridReference: getGridReference(find),
        accuracy:
          find.accuracyM === null ? null : formatNumber(find.accuracyM, 1),
        notes: find.notes,
        event: find.eventName,
        land: source.landName,
      }),
    );
  });
};
