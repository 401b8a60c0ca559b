import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Settings } from '../models';
import { parseInput, settingsSchema } from '../models/validation';
import type { Database } from './dependencies';
import { buildUpdate } from './storage/sql';

export type SettingsService = {
  store: StoreApi<Settings>;
  /** Publishes `changes` after the commit. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

const SETTINGS_ROW_ID = 1;

type SettingsRow = Omit<Settings, 'followDefault'> & { followDefault: number };

export const createSettingsService = async (
  database: Database,
): Promise<SettingsService> => {
  const [row] = await database.queryRows<SettingsRow>(
    'SELECT units, defaultSwathM, defaultMapStyle, followDefault FROM settings',
  );
  const store = createStore<Settings>(() => ({
    ...row,
    followDefault: row.followDefault === 1,
  }));
  const mutex = new Mutex();

  return {
    store,
    updateSettings: changes =>
      mutex.runExclusive(async () => {
        const settings = parseInput(settingsSchema, {
          ...store.getState(),
          ...changes,
        });
        await database.executeBatch([
          buildUpdate('settings', SETTINGS_ROW_ID, {
            ...settings,
            followDefault: Number(settings.followDefault),
          }),
        ]);
        store.setState(settings);
      }),
  };
};
