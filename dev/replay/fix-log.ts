import Papa from 'papaparse';
import { z } from 'zod';
import type { LocationFix } from '../../models';

const COMMANDS = [
  'record',
  'pause',
  'stop',
  'finish',
  'reopen',
  'relaunch',
  'delete-first-pass',
] as const;
const FIX_COLUMNS = [
  'timestamp',
  'lat',
  'lng',
  'accuracyM',
  'speedMps',
] as const;
const COLUMNS = ['receivedAt', 'command', ...FIX_COLUMNS] as const;

export type FixLogCommand = (typeof COMMANDS)[number];

export type FixLogRow = { receivedAtMs: number } & (
  | { type: 'command'; command: FixLogCommand }
  | { type: 'trim'; endedAtMs: number }
  | { type: 'fix'; fix: LocationFix }
);

type CsvRecord = { lineNumber: number; cells: string[] };

const timeSchema = z
  .string()
  .transform(text => text.replace(' ', 'T'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error:
        'expected an ISO 8601 time with a zone, such as 2026-09-05T09:00:00Z',
    }),
  )
  .transform(text => Date.parse(text));

const numberSchema = z
  .string()
  .regex(
    /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i,
    'expected a number with a decimal point',
  )
  .transform(Number);

const emptyFixShape = Object.fromEntries(
  FIX_COLUMNS.map(column => [
    column,
    z.literal('', 'expected no value in a command row'),
  ]),
);

const commandRowSchema = z
  .object({
    receivedAt: timeSchema,
    command: z.enum(COMMANDS, `expected one of ${COMMANDS.join(', ')}, trim`),
    ...emptyFixShape,
  })
  .transform(({ receivedAt, command }): FixLogRow => ({
    type: 'command',
    receivedAtMs: receivedAt,
    command,
  }));

const trimRowSchema = z
  .object({ receivedAt: timeSchema, ...emptyFixShape, timestamp: timeSchema })
  .transform(({ receivedAt, timestamp }): FixLogRow => ({
    type: 'trim',
    receivedAtMs: receivedAt,
    endedAtMs: timestamp,
  }));

const fixRowSchema = z
  .object({
    receivedAt: timeSchema,
    timestamp: timeSchema,
    lat: numberSchema,
    lng: numberSchema,
    accuracyM: numberSchema,
    speedMps: z.preprocess(text => text || null, numberSchema.nullable()),
  })
  .transform(({ receivedAt, timestamp, ...fix }): FixLogRow => ({
    type: 'fix',
    receivedAtMs: receivedAt,
    fix: { ...fix, timestampMs: timestamp, headingDeg: null },
  }));

const ROW_SCHEMAS = new Map<string, z.ZodType<FixLogRow>>([
  ['', fixRowSchema],
  ['trim', trimRowSchema],
]);

const createSyntaxError = (
  lineNumber: number,
  column: string | number,
  message: string,
): SyntaxError =>
  new SyntaxError(`line ${lineNumber}, column ${column}: ${message}`);

const parseRecords = (text: string): CsvRecord[] => {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'));
  const quoteError = errors.find(error => error.type === 'Quotes');
  let nextLineNumber = 1;
  const records = data.map(cells => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map(cell => cell.trim()) };
  });
  if (quoteError) {
    const { lineNumber, cells } = records[quoteError.row ?? 0];
    throw createSyntaxError(lineNumber, cells.length, quoteError.message);
  }
  return records.filter(({ cells }) => cells.some(cell => cell !== ''));
};

const parseHeader = ({ lineNumber, cells }: CsvRecord): string[] => {
  const header = cells.map(
    cell =>
      COLUMNS.find(column => column.toLowerCase() === cell.toLowerCase()) ??
      cell,
  );
  for (const column of COLUMNS) {
    if (header.filter(name => name === column).length !== 1) {
      throw createSyntaxError(
        lineNumber,
        column,
        `expected this column once in the header, received ${JSON.stringify(cells)}`,
      );
    }
  }
  return header;
};

const parseRow = (
  header: string[],
  { lineNumber, cells }: CsvRecord,
): FixLogRow => {
  if (cells.length !== header.length) {
    throw createSyntaxError(
      lineNumber,
      header[cells.length] ?? header.length + 1,
      `expected ${header.length} values, received ${cells.length}`,
    );
  }
  const values = Object.fromEntries(
    header.map((column, index) => [column, cells[index]]),
  );
  const result = (
    ROW_SCHEMAS.get(values.command) ?? commandRowSchema
  ).safeParse(values);
  if (result.success) {
    return result.data;
  }
  const [{ path, message }] = result.error.issues;
  const column = String(path[0]);
  throw createSyntaxError(
    lineNumber,
    column,
    `${message}, received ${JSON.stringify(values[column])}`,
  );
};

/** Throws a `SyntaxError` that names the line and the column of the first malformed value. */
export const parseFixLog = (text: string): FixLogRow[] => {
  const [firstRecord, ...records] = parseRecords(text);
  const header = parseHeader(firstRecord ?? { lineNumber: 1, cells: [] });
  return records.map(record => parseRow(header, record));
};
