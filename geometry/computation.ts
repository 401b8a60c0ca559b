import type { Computation } from './types';

const TIME_SLICE_MS = 10;
/** Vertices, or work of a similar cost, between two suspension points. */
const STEP_COST = 400;

/** Android suspends timers on a locked screen, so recording never waits for a caller of this. */
export const yieldWithTimer = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

export const completeComputation = <Result>(
  computation: Computation<Result>,
): Result => {
  let step = computation.next();
  while (!step.done) {
    step = computation.next();
  }
  return step.value;
};

/** `assertNeeded` is called after each yield, and throws in order to abandon `computation`. */
export type ComputationRunner = <Result>(
  computation: Computation<Result>,
  assertNeeded?: () => void,
) => Promise<Result>;

/** Consecutive computations share the runner's time slice, so many short ones also yield. */
export const createComputationRunner = (
  yieldToEventLoop: () => Promise<void>,
): ComputationRunner => {
  let sliceStartMs = Date.now();
  return async (computation, assertNeeded) => {
    let step = computation.next();
    while (!step.done) {
      // The absolute value ends the slice when the device clock is set back.
      if (Math.abs(Date.now() - sliceStartMs) >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = Date.now();
        assertNeeded?.();
      }
      step = computation.next();
    }
    return step.value;
  };
};

/** Calls `yieldToEventLoop` after each time slice; a computation shorter than one never does. */
export const runComputation = <Result>(
  computation: Computation<Result>,
  yieldToEventLoop: () => Promise<void>,
): Promise<Result> => createComputationRunner(yieldToEventLoop)(computation);

/** `items.map(transform)`, suspended whenever the sum of `getCost` reaches `STEP_COST`. */
export function* mapInSteps<Item, Result>(
  items: Item[],
  getCost: (item: Item) => number,
  transform: (item: Item, index: number) => Result,
): Computation<Result[]> {
  const results: Result[] = [];
  const runStep = (): void => {
    for (let cost = 0; cost < STEP_COST && results.length < items.length;) {
      const item = items[results.length];
      cost += getCost(item);
      results.push(transform(item, results.length));
    }
  };
  while (results.length < items.length) {
    runStep();
    yield;
  }
  return results;
}
