import { useCallback } from 'react';
import { isStorageFullError, logError } from '../../services/errors';
import { i18n } from '../../translation';
import { useShowDialog } from '../generic/DialogProvider';

/** What the user can do about `error`. It mentions storage only when storage is full. */
export const getFailureAdvice = (error: unknown): string =>
  i18n.t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.tryAgain');

export type FailureTexts = {
  /** The title of the dialog, such as "Couldn’t delete". */
  title: string;
  /** Completes "Failed to" in the log. */
  description: string;
};

/** The returned function logs the error of an action that changed nothing, and tells the user. */
export const useReportFailure = (): ((
  texts: FailureTexts,
  error: unknown,
) => void) => {
  const showDialog = useShowDialog();
  return useCallback(
    ({ title, description }, error) => {
      logError(description, error);
      showDialog({
        title,
        message: i18n.t('errors.unchanged', {
          advice: getFailureAdvice(error),
        }),
      });
    },
    [showDialog],
  );
};
