import { useTranslation } from 'react-i18next';
import { useServices } from '../app/app-context';
import { useShowDialog } from '../generic/DialogProvider';
import { useSingleFlight } from '../generic/use-single-flight';

/** The Record button's flow: permissions, a conflict with another event, and a failed start. */
export const useStartRecording = (
  eventId: string,
  onStart: () => void,
): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { recording, location } = useServices();
  const showDialog = useShowDialog();

  const requestPermissions = async (): Promise<boolean> => {
    await location.requestForegroundAccess();
    const { access, backgroundAccess } = location.store.getState();
    if (access === 'granted' && backgroundAccess === 'undetermined') {
      const isConfirmed = await showDialog({
        title: t('recording.backgroundTitle'),
        message: t('recording.backgroundMessage'),
        confirmLabel: t('recording.backgroundConfirm'),
        dismissLabel: t('recording.backgroundCancel'),
      });
      if (isConfirmed) {
        await location.requestBackgroundAccess();
      }
    }
    return access === 'granted';
  };

  const pauseOtherEvent = async (): Promise<boolean> => {
    const other = recording.store.getState().activeRecording;
    if (!other || other.eventId === eventId) {
      return true;
    }
    const isConfirmed = await showDialog({
      title: t('recording.conflictTitle', { name: other.eventName }),
      message: t('recording.conflictMessage'),
      confirmLabel: t('recording.conflictConfirm'),
    });
    if (isConfirmed) {
      await recording.pauseEvent(other.eventId);
    }
    return isConfirmed;
  };

  return useSingleFlight(async () => {
    if (!(await requestPermissions()) || !(await pauseOtherEvent())) {
      return;
    }
    if ((await recording.recordEvent(eventId)) === 'recording') {
      onStart();
    } else {
      await showDialog({
        title: t('recording.failedTitle'),
        message: t('recording.failedMessage'),
      });
    }
  });
};
