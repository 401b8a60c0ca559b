export const waitForever = () => new Promise<never>(() => {});

/** One run of the app. After `killProcess`, its dependencies neither act nor respond. */
export const createFakeProcess = () => {
  let isAlive = true;
  const cleanups = new Set<() => void>();

  return {
    isAlive: () => isAlive,
    killProcess: () => {
      isAlive = false;
      cleanups.forEach(cleanup => cleanup());
    },
    /** Wraps a native call. */
    guardCall:
      <Arguments extends unknown[], Result>(
        run: (...args: Arguments) => Result | Promise<Result>,
      ) =>
      async (...args: Arguments): Promise<Result> => {
        if (!isAlive) {
          return waitForever();
        }
        try {
          return await run(...args);
        } finally {
          if (!isAlive) {
            await waitForever();
          }
        }
      },
    /** Wraps a call that the app times out. A kill cancels no timer, so the call must settle. */
    guardTimedCall:
      <Arguments extends unknown[], Result>(
        run: (...args: Arguments) => Promise<Result>,
      ) =>
      async (...args: Arguments): Promise<Result | undefined> =>
        isAlive ? run(...args) : undefined,
    /** Adds `listener` to `listeners` until it unsubscribes or the process is killed. */
    addListener: <Listener>(listeners: Set<Listener>, listener: Listener) => {
      const removeListener = () => {
        listeners.delete(listener);
        cleanups.delete(removeListener);
      };
      if (isAlive) {
        listeners.add(listener);
        cleanups.add(removeListener);
      }
      return removeListener;
    },
  };
};

export type FakeProcess = ReturnType<typeof createFakeProcess>;
