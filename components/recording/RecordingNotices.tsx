import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { formatDate } from '../../translation/locale-formats';
import { useOpenEventMap } from '../navigation';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';

type Props = {
  /** The event whose map is open; its interruption needs no link. */
  openEventId?: string;
  bannerStyle: StyleProp<ViewStyle>;
};

/** Failing writes and an interrupted recording. */
export const RecordingNotices = ({
  openEventId,
  bannerStyle,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { recording } = useServices();
  const openEventMap = useOpenEventMap();
  const hasWriteError = useStore(
    recording.store,
    state => state.writeError !== null,
  );
  const interruption = useStore(recording.store, state => state.interruption);
  return (
    <>
      {hasWriteError && (
        <Banner
          severity="error"
          message={t('recording.writeError')}
          style={bannerStyle}
        />
      )}
      {interruption && (
        <Banner
          title={
            interruption.eventId === openEventId
              ? undefined
              : t('recording.interruptionTitle', {
                  name: interruption.eventName,
                })
          }
          message={t(`recording.interruption.${interruption.cause}`, {
            time: formatDate(new Date(interruption.pausedAt), 'dayAndTime'),
          })}
          action={
            interruption.eventId === openEventId
              ? undefined
              : {
                  label: t('recording.openEvent'),
                  onPress: () => openEventMap(interruption),
                }
          }
          onDismiss={recording.dismissInterruption}
          style={bannerStyle}
        />
      )}
    </>
  );
};
