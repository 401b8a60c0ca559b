import { useCallback } from 'react';
import { CancellationError } from '../../services/files/cancellation';
import type { TaskOptions } from '../../services/files/file-dependencies';
import { ProgressContext } from '../generic/ProgressDialog';
import { useRequiredContext } from '../generic/use-required-context';

type DialogOptions = {
  title: string;
  message?: string;
  /** Opens the dialog at the first progress, for a task that starts with a system dialog. */
  isDeferred?: boolean;
};

/** Resolves null if the user cancels. */
type RunTask = <Result>(
  dialog: DialogOptions,
  task: (options: Required<TaskOptions>) => Promise<Result>,
) => Promise<Result | null>;

/** The returned function shows a progress dialog with Cancel while a task runs. */
export const useCancellableTask = (): RunTask => {
  const setProgressProps = useRequiredContext(ProgressContext);
  return useCallback(
    async ({ isDeferred = false, ...texts }, task) => {
      const controller = new AbortController();
      let shownPercent: number | null = null;
      const showProgress = (progress: number | null): void =>
        setProgressProps({
          ...texts,
          progress,
          onCancel: () => controller.abort(),
        });
      if (!isDeferred) {
        showProgress(null);
      }
      try {
        return await task({
          signal: controller.signal,
          onProgress: fraction => {
            if (Math.floor(fraction * 100) !== shownPercent) {
              shownPercent = Math.floor(fraction * 100);
              showProgress(fraction);
            }
          },
        });
      } catch (error) {
        if (error instanceof CancellationError) {
          return null;
        }
        throw error;
      } finally {
        setProgressProps(null);
      }
    },
    [setProgressProps],
  );
};
