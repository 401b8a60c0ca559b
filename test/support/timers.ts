const timerIds = new Set();

// Not a Jest spy, which Testing Library would take for fake timers.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (startTimer, _, args) => {
    const timerId = startTimer(...args);
    timerIds.add(timerId);
    return timerId;
  },
});

/** The timers of a killed process, such as a write retry, must not keep the test worker alive. */
export const clearTimers = () => {
  timerIds.forEach(timerId => timerId.close());
  timerIds.clear();
};
