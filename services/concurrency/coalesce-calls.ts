import { Mutex } from 'async-mutex';

/**
 * Runs `runTask` under `mutex`. Each call resolves after a run that started later than the call;
 * calls that wait at the same time share that run.
 */
export const coalesceCalls = (
  runTask: () => Promise<void>,
  mutex = new Mutex(),
): (() => Promise<void>) => {
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return runTask();
    });
    return queuedRun;
  };
};
