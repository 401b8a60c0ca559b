import { useTranslation } from 'react-i18next';
import type { SearchEvent } from '../../models';
import { logError } from '../../services/errors';
import type { RecordResult } from '../../services/recording/types';
import { useServices } from '../app/app-context';
import { useShowDialog } from '../generic/DialogProvider';
import { useSingleFlight } from '../generic/use-single-flight';
import { useAccessRequests } from '../location/use-access-requests';

/** The Record button's flow: permissions, a conflict with another event, and a failed start. */
export const useStartRecording = (
  { id: eventId, landId }: Pick<SearchEvent, 'id' | 'landId'>,
  onStart: () => void,
): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { recording, location, lands } = useServices();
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
    const name = other.eventName;
    const otherLand =
      other.landId === landId ? null : await lands.getLand(other.landId);
    const isConfirmed = await showDialog({
      title: otherLand
        ? t('recording.conflictOnLandTitle', { name, land: otherLand.name })
        : t('recording.conflictTitle', { name }),
      message: t('recording.conflictMessage'),
      confirmLabel: t('recording.conflictConfirm'),
    });
    if (isConfirmed) {
      await recording.pauseEvent(other.eventId);
    }
    return isConfirmed;
  };

  const recordEvent = async (): Promise<RecordResult> => {
    try {
      return (await requestPermissions()) && (await pauseOtherEvent())
        ? await recording.recordEvent(eventId)
        : 'canceled';
    } catch (error) {
      logError('start recording', error);
      return 'tracking-failed';
    }
  };

  return useSingleFlight(async () => {
    const result = await recordEvent();
    if (result === 'recording') {
      onStart();
    } else if (result !== 'canceled') {
      await showDialog({
        title: t('recording.failedTitle'),
        message: t('recording.failedMessage'),
      });
    }
  });
};
