import type { Database } from '../dependencies';

/** Ends the current JavaScript task with a database round trip, which completes on a locked screen. */
export const yieldWithQuery = async (database: Database): Promise<void> => {
  await Promise.allSettled([database.queryRows('SELECT 1')]);
};
