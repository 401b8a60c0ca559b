import { useTranslation } from 'react-i18next';
import { CancellationError } from '../../services/concurrency/cancellation';
import type { TaskOptions } from '../../services/files/file-dependencies';
import { ProgressContext } from '../generic/progress-context';
import { useRequiredContext } from '../generic/use-required-context';

type DialogControls = {
  /** Replaces the title and resets the progress. */
  startStep: (title: string) => void;
  /** Closes the dialog for the rest of the task. Resolves once the system can present another. */
  closeDialog: () => Promise<void>;
};

/** Resolves null if the user cancels. */
type RunTask = <Result>(
  title: string,
  run: (
    options: Required<TaskOptions>,
    controls: DialogControls,
  ) => Promise<Result>,
) => Promise<Result | null>;

/**
 * Runs a task behind a progress dialog with Cancel. The dialog opens at the first `onProgress`, so a
 * file chooser can come first, and it stays open if the calling component unmounts.
 */
export const useProgressTask = (): RunTask => {
  const { t } = useTranslation();
  const setProgressProps = useRequiredContext(ProgressContext);

  return async (initialTitle, run) => {
    const controller = new AbortController();
    const { signal } = controller;
    let title = initialTitle;
    let shownPercent: number | null = null;
    let isClosed = false;

    const cancelTask = (): void => {
      setProgressProps({ title: t('backup.canceling'), progress: null });
      controller.abort();
    };
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent && !signal.aborted) {
        shownPercent = percent;
        setProgressProps({
          title,
          // The system copies a picked or saved file without reporting progress.
          progress: percent > 0 && percent < 100 ? fraction : null,
          onCancel: percent < 100 ? cancelTask : undefined,
        });
      }
    };
    const startStep = (stepTitle: string): void => {
      title = stepTitle;
      shownPercent = null;
      onProgress(0);
    };
    const closeDialog = async (): Promise<void> => {
      await new Promise<void>(onHidden =>
        setProgressProps({ title, progress: null, onHidden }),
      );
      isClosed = true;
      setProgressProps(null);
    };

    try {
      return await run({ signal, onProgress }, { startStep, closeDialog });
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    } finally {
      // After `closeDialog`, an open dialog belongs to a later task.
      if (!isClosed) {
        setProgressProps(null);
      }
    }
  };
};
