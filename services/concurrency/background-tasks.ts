import { logError } from '../errors';

export type BackgroundTasks = {
  /** Resolves when `task` settles. A rejection is logged with `description`. */
  trackTask: (description: string, task: Promise<unknown>) => Promise<void>;
  waitForIdle: () => Promise<void>;
};

export const logFailure = (
  description: string,
  task: Promise<unknown>,
): Promise<unknown> => task.catch(error => logError(description, error));

export const createBackgroundTasks = (): BackgroundTasks => {
  const runningTasks = new Set<Promise<void>>();
  return {
    trackTask: (description, task) => {
      const trackedTask: Promise<void> = logFailure(description, task).then(
        () => {
          runningTasks.delete(trackedTask);
        },
      );
      runningTasks.add(trackedTask);
      return trackedTask;
    },
    waitForIdle: async () => {
      while (runningTasks.size > 0) {
        await Promise.all([...runningTasks]);
      }
    },
  };
};
