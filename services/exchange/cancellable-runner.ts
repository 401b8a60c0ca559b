import { createComputationRunner } from '../../geometry/computation';
import type { ComputationRunner } from '../../geometry/computation';
import { throwIfAborted } from '../concurrency/cancellation';
import type { ServiceContext } from '../service-context';

/** The runner checks `signal` after each time slice. */
export const createCancellableRunner = (
  { yieldToEventLoop }: ServiceContext,
  signal?: AbortSignal,
): ComputationRunner =>
  createComputationRunner(async () => {
    await yieldToEventLoop();
    throwIfAborted(signal);
  });
