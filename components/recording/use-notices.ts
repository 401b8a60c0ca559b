import { useEffect, useState } from 'react';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Interruption } from '../../services/recording/types';
import { formatDate } from '../../translation/locale-formats';
import { formatDuration } from '../../translation/measurements';
import { useServices } from '../app/app-context';
import { useIsVisible, useVisibleStore } from '../app/live-state';
import type { Banner } from '../generic/Banner';
import { useOpenEventMap } from '../navigation';

const GAP_POLL_INTERVAL_MS = 1000;

type Notice = ComponentProps<typeof Banner>;

const useSettingsAction = (): Notice['action'] => ({
  label: useTranslation().t('common.openSettings'),
  onPress: useServices().location.openDeviceSettings,
});

export const useWriteErrorNotice = (): Notice | null => {
  const { t } = useTranslation();
  const { store } = useServices().recording;
  const writeError = useStore(store, state => state.writeError);
  return (
    writeError && {
      severity: 'error',
      message: t(`recording.writeError.${writeError}`),
    }
  );
};

export const useInterruptionNotice = (
  interruption: Interruption | null,
  openEventId?: string,
): Notice | null => {
  const { t } = useTranslation();
  const { recording } = useServices();
  const openEventMap = useOpenEventMap();
  if (!interruption) {
    return null;
  }
  const { cause, lastPointAt, eventId, landId, eventName } = interruption;
  const savedExtent = lastPointAt
    ? t('recording.savedUpTo', {
        time: formatDate(new Date(lastPointAt), 'dayAndTime'),
      })
    : t('recording.nothingSaved');
  const notice = {
    message: `${t(`recording.interruption.${cause}`)} ${savedExtent}`,
    onDismiss: recording.dismissInterruption,
  };
  return eventId === openEventId
    ? notice
    : {
        ...notice,
        title: t('recording.interruptionTitle', { name: eventName }),
        action: {
          label: t('recording.openEvent'),
          onPress: () => openEventMap({ eventId, landId }),
        },
      };
};

export const useMissedTimeNotice = (): Notice | null => {
  const { t } = useTranslation();
  const { store, refreshMissedTime, dismissMissedTime } =
    useServices().recording;
  const settingsAction = useSettingsAction();
  const missedTime = useVisibleStore(store, state => state.missedTime);
  const isRecording = useStore(store, state => state.activeRecording !== null);
  const isPolling = useIsVisible() && isRecording;
  // Without fixes, nothing else tells the recorder that time has passed.
  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    refreshMissedTime();
    const intervalId = setInterval(refreshMissedTime, GAP_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPolling, refreshMissedTime]);
  return (
    missedTime && {
      message: t(`recording.missedTime.${missedTime.cause}`, {
        duration: formatDuration(Math.round(missedTime.durationS / 60) * 60),
      }),
      action: missedTime.cause === 'weak-signal' ? undefined : settingsAction,
      onDismiss: dismissMissedTime,
    }
  );
};

export const useAfterDriveNotice = (openEventId?: string): Notice | null => {
  const { t } = useTranslation();
  const isWaiting = useStore(
    useServices().recording.store,
    ({ activeRecording }) =>
      activeRecording?.motionState === 'after-drive' &&
      activeRecording.eventId === openEventId,
  );
  return isWaiting ? { message: t('recording.afterDriveHint') } : null;
};

export const useForegroundOnlyNotice = (
  openEventId?: string,
): Notice | null => {
  const { t } = useTranslation();
  const action = useSettingsAction();
  const [isDismissed, setIsDismissed] = useState(false);
  const isForegroundOnly = useStore(
    useServices().recording.store,
    ({ activeRecording }) =>
      activeRecording?.trackingMode === 'foreground' &&
      activeRecording.eventId === openEventId,
  );
  return isForegroundOnly && !isDismissed
    ? {
        message: t('location.foregroundOnly'),
        action,
        onDismiss: () => setIsDismissed(true),
      }
    : null;
};
