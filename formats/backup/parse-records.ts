import { z } from 'zod';
import { BackupError } from './backup-error';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  manifestSchema,
  RECORDS_FILE_NAME,
  recordSchemas,
} from './version-1';
import type { BackupRecord, Manifest } from './version-1';

type Location = { fileName: string; lineNumber: number };

/** The part of the manifest that is the same in every version. */
const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int(),
});

const lineSchema = z.object({
  type: z.object(recordSchemas).keyof(),
  value: z.unknown(),
});

const parseJson = (text: string, location: Location): unknown => {
  try {
    // `trim` also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(
      { code: 'invalid-record', ...location, field: 'JSON' },
      error,
    );
  }
};

const parseValue = <Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  rootName: string,
  location: Location,
): Output => {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [{ path, message }] = result.error.issues;
  throw new BackupError(
    {
      code: 'invalid-record',
      ...location,
      field: [rootName, ...path].join('.'),
    },
    message,
  );
};

export const parseManifest = (text: string): Manifest => {
  const location = { fileName: MANIFEST_FILE_NAME, lineNumber: 1 };
  const json = parseJson(text, location);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError({ code: 'foreign' }, header.error);
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError({ code: 'newer' }, `version ${header.data.version}`);
  }
  return parseValue(manifestSchema, json, 'manifest', location);
};

/** `isValidated` skips the check of points, which takes most of the time, on a second reading. */
export const parseRecord = (
  line: string,
  lineNumber: number,
  isValidated: boolean,
): BackupRecord => {
  const location = { fileName: RECORDS_FILE_NAME, lineNumber };
  const { type, value } = parseValue(
    lineSchema,
    parseJson(line, location),
    'record',
    location,
  );
  return {
    type,
    value:
      isValidated && type === 'points'
        ? value
        : parseValue<unknown>(recordSchemas[type], value, type, location),
  } as BackupRecord;
};
