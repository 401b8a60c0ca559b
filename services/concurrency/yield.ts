import type { Database } from '../dependencies';

/** Android suspends timers on a locked screen, so recording never waits for a caller of this. */
export const yieldWithTimer = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/** Ends the current JavaScript task with a database round trip, which completes on a locked screen. */
export const yieldWithQuery = async (database: Database): Promise<void> => {
  await Promise.allSettled([database.queryRows('SELECT 1')]);
};
