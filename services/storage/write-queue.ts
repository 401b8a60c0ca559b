import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { BackgroundTasks } from '../concurrency/background-tasks';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import type { Database, SqlStatement } from '../dependencies';

const MAX_WRITES_PER_TRANSACTION = 50;
const RETRY_DELAY_MS = 5000;

type PendingWrite = {
  type: 'state' | 'point' | 'footprint' | 'permission';
  eventId: string | null;
  statements: SqlStatement[];
  onCommit?: () => void;
};

/** Holds writes in memory until they commit, in order. */
export type WriteQueue = {
  store: StoreApi<{ hasWriteError: boolean }>;
  enqueueWrite: (write: PendingWrite) => void;
  dropWrites: (isObsolete: (write: PendingWrite) => boolean) => void;
  /** Attempts every pending write. Resolves after a failure too, which leaves the rest pending. */
  flushWrites: () => Promise<void>;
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
  const store = createStore(() => ({ hasWriteError: false }));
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

  const setWriteError = (hasWriteError: boolean): void => {
    if (retryTimer !== null) {
      clearTimeout(retryTimer);
    }
    // Each fix and command also flushes, so a suspended timer delays no recording write.
    retryTimer = hasWriteError ? setTimeout(flushWrites, RETRY_DELAY_MS) : null;
    if (store.getState().hasWriteError !== hasWriteError) {
      store.setState({ hasWriteError });
    }
  };

  const attemptWrites = coalesceCalls(async () => {
    try {
      await commitPendingWrites();
    } catch {
      setWriteError(true);
    }
    if (pendingWrites.size === 0) {
      setWriteError(false);
    }
  }, mutex);

  const flushWrites = (): Promise<void> =>
    tasks.trackTask('flush pending writes', attemptWrites());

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
    commitImmediately: async (statements, onCommit) => {
      await mutex.runExclusive(async () => {
        await database.executeBatch(statements);
        await onCommit();
      });
      await flushWrites();
    },
  };
};
