type JobScheduler = {
  /**
   * Returns a function that requests a run of `job`. Runs start in a microtask and never overlap;
   * any number of requests during one cause one more.
   */
  createJob: (job: () => Promise<void>) => () => void;
  waitUntilIdle: () => Promise<void>;
};

export const createJobScheduler = (
  onError: (error: unknown) => void,
): JobScheduler => {
  const activeLoops = new Map<() => Promise<void>, Promise<void>>();
  return {
    createJob: job => {
      let isRequested = false;
      const runLoop = async (): Promise<void> => {
        while (isRequested) {
          isRequested = false;
          await job().catch(onError);
        }
        activeLoops.delete(job);
      };
      return () => {
        isRequested = true;
        if (!activeLoops.has(job)) {
          activeLoops.set(job, Promise.resolve().then(runLoop));
        }
      };
    },
    waitUntilIdle: async () => {
      while (activeLoops.size > 0) {
        await Promise.all(Array.from(activeLoops.values()));
      }
    },
  };
};
