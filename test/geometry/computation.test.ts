import {
  completeComputation,
  createComputationRunner,
  mapInSteps,
  runComputation,
} from '../../geometry/computation';

let nowMs = 0;
const yieldToEventLoop = jest.fn(async () => {});

function* advanceClock(stepCount, stepMs) {
  for (let index = 0; index < stepCount; index++) {
    nowMs += stepMs;
    yield;
  }
  return stepCount;
}

beforeEach(() => {
  yieldToEventLoop.mockClear();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});
afterEach(() => jest.restoreAllMocks());

it.each([
  ['never yields in a short computation', 5, 1, 0],
  ['yields after each 10 ms', 100, 1, 10],
  ['yields when the clock is set back', 2, -3_600_000, 2],
])('%s', async (_, stepCount, stepMs, expectedYieldCount) => {
  expect(
    await runComputation(advanceClock(stepCount, stepMs), yieldToEventLoop),
  ).toBe(stepCount);
  expect(yieldToEventLoop).toHaveBeenCalledTimes(expectedYieldCount);
});

it('shares the time slice of a runner between short computations', async () => {
  const run = createComputationRunner(yieldToEventLoop);
  for (let index = 0; index < 10; index++) {
    await run(advanceClock(1, 5));
  }
  expect(yieldToEventLoop).toHaveBeenCalledTimes(5);
});

it('maps every item in order, in several steps', () => {
  const items = Array.from({ length: 1000 }, (_, index) => index);
  const createComputation = () =>
    mapInSteps(
      items,
      () => 1,
      (item, index) => item + index,
    );
  expect(completeComputation(createComputation())).toEqual(
    items.map(item => 2 * item),
  );
  expect([...createComputation()].length).toBeGreaterThan(1);
});
