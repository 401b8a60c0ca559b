import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../generic/DialogProvider';

type DeleteRequest = {
  name: string;
  /** Says what is removed with the entity. */
  message: string;
  deleteEntity: () => Promise<void>;
};

/** The returned function asks first, reports a failure, and resolves true after the deletion. */
export const useConfirmedDelete = (): ((
  request: DeleteRequest,
) => Promise<boolean>) => {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  return useCallback(
    async ({ name, message, deleteEntity }) => {
      let isDeleted = false;
      await showDialog({
        title: t('form.deleteTitle', { name }),
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
        confirmAction: async () => {
          try {
            await deleteEntity();
            isDeleted = true;
          } catch {
            showDialog({
              title: t('errors.deleteTitle'),
              message: t('errors.deleteMessage'),
            });
          }
        },
      });
      return isDeleted;
    },
    [showDialog, t],
  );
};
