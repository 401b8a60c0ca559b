import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { formatDate } from '../../translation/locale-formats';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { useAccessNotice } from '../location/LocationAccessBanner';
import { useOpenEventMap } from '../navigation';

type Notice = ComponentProps<typeof Banner>;

const useWriteErrorNotice = (): Notice | null => {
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

const useInterruptionNotice = (openEventId?: string): Notice | null => {
  const { t } = useTranslation();
  const { recording } = useServices();
  const openEventMap = useOpenEventMap();
  const interruption = useStore(recording.store, state => state.interruption);
  if (!interruption) {
    return null;
  }
  const notice = {
    message: t(`recording.interruption.${interruption.cause}`, {
      time: formatDate(new Date(interruption.pausedAt), 'dayAndTime'),
    }),
    onDismiss: recording.dismissInterruption,
  };
  return interruption.eventId === openEventId
    ? notice
    : {
        ...notice,
        title: t('recording.interruptionTitle', {
          name: interruption.eventName,
        }),
        action: {
          label: t('recording.openEvent'),
          onPress: () => openEventMap(interruption),
        },
      };
};

const useForegroundOnlyNotice = (openEventId?: string): Notice | null => {
  const { t } = useTranslation();
  const { recording, location } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);
  const isForegroundOnly = useStore(
    recording.store,
    ({ activeRecording }) =>
      activeRecording?.trackingMode === 'foreground' &&
      activeRecording.eventId === openEventId,
  );
  return isForegroundOnly && !isDismissed
    ? {
        message: t('location.foregroundOnly'),
        action: {
          label: t('common.openSettings'),
          onPress: location.openDeviceSettings,
        },
        onDismiss: () => setIsDismissed(true),
      }
    : null;
};

type Props = {
  /** The event whose map is open, which adds the notices about location access. */
  openEventId?: string;
  bannerStyle: StyleProp<ViewStyle>;
};

/** One banner, for the most urgent of the reasons that a walk is not, or was not, recorded. */
export const RecordingNotices = ({
  openEventId,
  bannerStyle,
}: Props): ReactElement | null => {
  const writeError = useWriteErrorNotice();
  const interruption = useInterruptionNotice(openEventId);
  const access = useAccessNotice();
  const foregroundOnly = useForegroundOnlyNotice(openEventId);
  const notice =
    writeError ??
    interruption ??
    (openEventId === undefined ? null : access) ??
    foregroundOnly;
  return notice && <Banner {...notice} style={bannerStyle} />;
};
