import { useCallback } from 'react';
import { useShowDialog } from '../generic/DialogProvider';
import { useReportFailure } from './failure-messages';
import type { FailureTexts } from './failure-messages';

type ActionRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  runAction: () => Promise<unknown>;
  failure: FailureTexts;
};

/** The returned function asks first, reports a failure, and resolves true after `runAction` succeeds. */
export const useConfirmedAction = (): ((
  request: ActionRequest,
) => Promise<boolean>) => {
  const showDialog = useShowDialog();
  const reportFailure = useReportFailure();
  return useCallback(
    async ({ runAction, failure, ...dialogOptions }) => {
      let isCompleted = false;
      await showDialog({
        ...dialogOptions,
        confirmAction: async () => {
          try {
            await runAction();
            isCompleted = true;
          } catch (error) {
            reportFailure(failure, error);
          }
        },
      });
      return isCompleted;
    },
    [reportFailure, showDialog],
  );
};
