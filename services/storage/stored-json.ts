import type { z } from 'zod';
import { logError } from '../errors';

/** Parses a value that the app can do without, such as a draft. A corrupt one is logged and reads as null. */
export const parseStoredJson = <Value>(
  schema: z.ZodType<Value>,
  json: string | undefined,
): Value | null => {
  try {
    return schema.nullable().parse(JSON.parse(json ?? 'null'));
  } catch (error) {
    logError('parse a stored JSON value', error);
    return null;
  }
};
