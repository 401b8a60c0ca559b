import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { BackgroundTasks } from '../concurrency/background-tasks';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import type { Database, SqlStatement } from '../dependencies';
import { isStorageFullError, logError } from '../errors';

const MAX_WRITES_PER_TRANSACTION = 50;
const RETRY_DELAY_MS = 5000;

export type WriteError = 'storage-full' | 'other';

export type PendingWrite = {
  eventId: string | null;
  statements: SqlStatement[];
  onCommit?: () => void;
};

/** Holds writes in memory until they commit, in order. */
export type WriteQueue = {
  /** `writeError` is set from a failed write until every pending write has committed. */
  store: StoreApi<{ writeError: WriteError | null }>;
  enqueueWrite: (write: PendingWrite) => void;
  dropWrites: (isObsolete: (write: PendingWrite) => boolean) => void;
  /** Attempts every pending write. Resolves after a failure too, which leaves the rest pending. */
  flushWrites: () => Promise<void>;
  /** Like `flushWrites`, but rejects with the cause of a failure. */
  commitWrites: () => Promise<void>;
  /**
   * Commits `statements` ahead of the pending writes, or rejects without a retry. `onCommit` runs
   * before any further write, so it can drop the ones that `statements` made obsolete.
   */
  commitImmediately: (
    statements: SqlStatement[],
    onCommit: () => void | Promise<void>,
  ) => Promise<void>;
};

export const createWriteQueue = (
  database: Database,
  tasks: BackgroundTasks,
): WriteQueue => {
  const store = createStore<{ writeError: WriteError | null }>(() => ({
    writeError: null,
  }));
  const mutex = new Mutex();
  const pendingWrites = new Set<PendingWrite>();
  let retryTimer: ReturnType<typeof setTimeout> | null = null;

  const getOldestWrites = (): PendingWrite[] => {
    const writes: PendingWrite[] = [];
    for (const write of pendingWrites) {
      if (writes.push(write) === MAX_WRITES_PER_TRANSACTION) {
        break;
      }
    }
    return writes;
  };

  const commitPendingWrites = async (): Promise<void> => {
    // Bounded, so that a steady stream of new writes cannot keep a caller waiting.
    let remainingCount = pendingWrites.size;
    while (remainingCount > 0 && pendingWrites.size > 0) {
      const writes = getOldestWrites();
      await database.executeBatch(writes.flatMap(write => write.statements));
      for (const write of writes) {
        pendingWrites.delete(write);
        write.onCommit?.();
      }
      remainingCount -= writes.length;
    }
  };

  const setWriteError = (writeError: WriteError | null): void => {
    if (retryTimer !== null) {
      clearTimeout(retryTimer);
    }
    // Each fix and command also flushes, so a suspended timer delays no recording write.
    retryTimer = writeError && setTimeout(flushWrites, RETRY_DELAY_MS);
    if (store.getState().writeError !== writeError) {
      store.setState({ writeError });
    }
  };

  const commitWrites = coalesceCalls(async () => {
    try {
      await commitPendingWrites();
    } catch (error) {
      const writeError = isStorageFullError(error) ? 'storage-full' : 'other';
      if (store.getState().writeError !== writeError) {
        logError('commit pending writes', error);
      }
      setWriteError(writeError);
      throw error;
    }
    if (pendingWrites.size === 0) {
      setWriteError(null);
    }
  }, mutex);

  const flushWrites = (): Promise<void> =>
    tasks.trackTask(
      'flush pending writes',
      Promise.allSettled([commitWrites()]),
    );

  return {
    store,
    enqueueWrite: write => {
      pendingWrites.add(write);
    },
    dropWrites: isObsolete =>
      pendingWrites.forEach(write => {
        if (isObsolete(write)) {
          pendingWrites.delete(write);
        }
      }),
    flushWrites,
    commitWrites,
    commitImmediately: async (statements, onCommit) => {
      await mutex.runExclusive(async () => {
        await database.executeBatch(statements);
        await onCommit();
      });
      await flushWrites();
    },
  };
};
