import { useTranslation } from 'react-i18next';
import type { BackupStatus } from '../../services/backup/types';
import { logError } from '../../services/errors';
import { useServices } from '../app/app-context';
import { useServiceQuery } from '../app/queries';
import { useShowDialog } from '../generic/DialogProvider';
import { useSingleFlight } from '../generic/use-single-flight';
import {
  describeFailure,
  describePickedBackup,
  describeRestoreResult,
  describeSavedBackup,
  joinParagraphs,
} from './backup-messages';
import { useProgressTask } from '../app/use-progress-task';

export const useBackupStatus = (): BackupStatus | undefined =>
  useServiceQuery(['backup-status'], ({ backup }) => backup.getStatus()).data;

export const useSaveBackup = (): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { backup } = useServices();
  const showDialog = useShowDialog();
  const runTask = useProgressTask();

  return useSingleFlight(async () => {
    try {
      const contents = await runTask(t('backup.progress'), options => {
        options.onProgress(0);
        return backup.saveBackup(options);
      });
      if (contents) {
        showDialog({
          title: t('backup.savedTitle'),
          message: describeSavedBackup(contents),
        });
      }
    } catch (error) {
      logError('save a backup', error);
      showDialog({
        title: t('backup.failedTitle'),
        message: t('backup.failed', { advice: describeFailure(error) }),
      });
    }
  });
};

export const useRestoreBackup = (): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { backup } = useServices();
  const showDialog = useShowDialog();
  const runTask = useProgressTask();

  return useSingleFlight(async () => {
    let isConfirmed = false;
    try {
      const result = await runTask(
        t('restore.checking'),
        (options, { startStep }) =>
          backup.restoreBackup({
            ...options,
            confirmRestore: async (contents, isAppEmpty) => {
              isConfirmed = await showDialog({
                title: t('restore.confirmTitle'),
                message: describePickedBackup(contents, isAppEmpty),
                confirmLabel: t('restore.restore'),
              });
              startStep(
                t(isConfirmed ? 'restore.progress' : 'backup.canceling'),
              );
              return isConfirmed;
            },
          }),
      );
      if (result) {
        showDialog(describeRestoreResult(result));
      } else if (isConfirmed) {
        showDialog({
          title: t('restore.stoppedTitle'),
          message: t('restore.stopped'),
        });
      }
    } catch (error) {
      logError('restore a backup', error);
      showDialog({
        title: t(isConfirmed ? 'restore.stoppedTitle' : 'restore.failedTitle'),
        message: joinParagraphs(
          describeFailure(error),
          t(isConfirmed ? 'restore.stopped' : 'restore.unchanged'),
        ),
      });
    }
  });
};
