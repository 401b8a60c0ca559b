export class CancellationError extends Error {
  constructor() {
    super('signal was aborted');
    this.name = 'CancellationError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export const throwIfAborted = (signal?: AbortSignal): void => {
  if (signal?.aborted) {
    throw new CancellationError();
  }
};
