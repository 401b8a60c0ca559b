import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '../dependencies';

/** Ends the current JavaScript task with a database round trip, which completes on a locked screen. */
export const yieldWithQuery = async (database: Database): Promise<void> => {
  await Promise.allSettled([database.queryRows('SELECT 1')]);
};

/** Yields with a timer while the app is active. Android suspends timers at any other time. */
export const createYield =
  (database: Database, deviceStore: StoreApi<{ isAppActive: boolean }>) =>
  async (): Promise<void> => {
    if (!deviceStore.getState().isAppActive) {
      return yieldWithQuery(database);
    }
    let unsubscribe = (): void => {};
    await new Promise<void>(resolve => {
      setTimeout(resolve, 0);
      unsubscribe = deviceStore.subscribe(() => resolve());
    });
    unsubscribe();
  };
