import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Settings } from '../models';
import { parseInput } from '../models/validation';
import { settingsSchema } from '../models/settings';
import type { Database, SqlStatement, SqlValue } from './dependencies';
import { buildUpdate } from './storage/sql';

export type SettingsService = {
  store: StoreApi<Settings>;
  /** Publishes `changes` after the commit. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

const SETTINGS_ROW_ID = 1;

type SettingsRow = Record<keyof Settings, SqlValue>;

const buildSettingsUpdate = (settings: Settings): SqlStatement =>
  buildUpdate('settings', SETTINGS_ROW_ID, {
    ...settings,
    followDefault: Number(settings.followDefault),
    keepScreenOn: Number(settings.keepScreenOn),
  });

export const createSettingsService = async (
  database: Database,
): Promise<SettingsService> => {
  const [row] = await database.queryRows<SettingsRow>('SELECT * FROM settings');
  const store = createStore<Settings>(() =>
    settingsSchema.parse({
      ...row,
      followDefault: row.followDefault === 1,
      keepScreenOn: row.keepScreenOn === 1,
    }),
  );
  const mutex = new Mutex();

  return {
    store,
    updateSettings: changes =>
      mutex.runExclusive(async () => {
        const settings = parseInput(settingsSchema, {
          ...store.getState(),
          ...changes,
        });
        await database.executeBatch([buildSettingsUpdate(settings)]);
        store.setState(settings);
      }),
  };
};
