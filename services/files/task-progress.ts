import type { TaskOptions } from './file-dependencies';

/** The options of a step that covers the fractions from `start` to `end` of its task. */
export const scaleProgress = (
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions => ({
  signal,
  onProgress: fraction => onProgress?.(start + fraction * (end - start)),
});
