import { useTranslation } from 'react-i18next';
import { useServices } from '../app/app-context';
import { useShowDialog } from '../generic/DialogProvider';
import { useSingleFlight } from '../generic/use-single-flight';
import { useAccessRequests } from '../location/use-access-requests';

/** The Record button's flow: permissions, a conflict with another event, and a failed start. */
export const useStartRecording = (
  eventId: string,
  onStart: () => void,
): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { recording, location } = useServices();
  const showDialog = useShowDialog();

  const accessRequests = useAccessRequests();

  const requestPermissions = async (): Promise<boolean> => {
    await accessRequests.requestForegroundAccess();
    const isGranted = location.store.getState().access === 'granted';
    if (isGranted) {
      await accessRequests.requestBackgroundAccess();
    }
    return isGranted;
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
