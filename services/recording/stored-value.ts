import type { z } from 'zod';
import type { SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { buildInsert } from '../storage/sql';
import { parseStoredJson } from '../storage/stored-json';

/** A value in `recorder_values`, which survives a relaunch. */
export type StoredValue<Value> = {
  getValue: () => Value | null;
  /** Changes the value, and returns its write for the caller's transaction. */
  buildWrite: (value: Value | null) => SqlStatement;
  /** Changes the value, and queues its write. */
  setValue: (value: Value | null) => void;
};

export const loadStoredValue = async <Value>(
  { database, writeQueue }: ServiceContext,
  name:
    'interruption' | 'passClock' | 'trackingMode' | 'areNotificationsRequested',
  schema: z.ZodType<Value>,
): Promise<StoredValue<Value>> => {
  const [row] = await database.queryRows<{ valueJson: string }>(
    'SELECT valueJson FROM recorder_values WHERE name = ?',
    [name],
  );
  let currentValue: Value | null = parseStoredJson(schema, row?.valueJson);

  const buildWrite = (value: Value | null): SqlStatement => {
    currentValue = value;
    return buildInsert(
      'recorder_values',
      { name, valueJson: JSON.stringify(value) },
      'INSERT OR REPLACE',
    );
  };

  return {
    getValue: () => currentValue,
    buildWrite,
    setValue: value => {
      writeQueue.enqueueWrite({
        eventId: null,
        statements: [buildWrite(value)],
      });
      writeQueue.flushWrites();
    },
  };
};
