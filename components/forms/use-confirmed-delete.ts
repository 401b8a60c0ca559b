import { compact } from 'es-toolkit/array';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../app/app-context';
import { useConfirmedAction } from './use-confirmed-action';

type DeleteRequest = {
  name: string;
  /** The id of an event or a land, whose running recording the confirmation then mentions. */
  id?: string;
  /** Says what is removed with the entity. */
  message: string;
  deleteEntity: () => Promise<void>;
};

/** The returned function asks first, reports a failure, and resolves true after the deletion. */
export const useConfirmedDelete = (): ((
  request: DeleteRequest,
) => Promise<boolean>) => {
  const { t } = useTranslation();
  const { recording } = useServices();
  const confirmAction = useConfirmedAction();
  return useCallback(
    ({ name, id, message, deleteEntity }) => {
      const { activeRecording } = recording.store.getState();
      return confirmAction({
        title: t('form.deleteTitle', { name }),
        message: compact([
          activeRecording &&
            activeRecording.eventId === id &&
            t('form.deleteRecordingEvent'),
          activeRecording &&
            activeRecording.landId === id &&
            t('form.deleteRecordingLand', { name: activeRecording.eventName }),
          message,
        ]).join('\n\n'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        runAction: deleteEntity,
        failure: {
          title: t('errors.deleteTitle'),
          description: 'delete the entity',
        },
      });
    },
    [confirmAction, recording, t],
  );
};
