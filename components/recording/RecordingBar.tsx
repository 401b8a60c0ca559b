import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActiveRecording } from '../../services/recording/types';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { useOpenEventMap } from '../navigation';
import { useServices } from '../app/app-context';
import { AppText } from '../generic/AppText';
import { useVisibleStore } from '../app/live-state';
import { Touchable } from '../generic/Touchable';
import { useRecordingTimer } from './use-recording-timer';

const Timer = ({ recording }: { recording: ActiveRecording }): ReactElement => (
  <AppText variant="value" color="onPrimary" maxFontSizeMultiplier={1.3}>
    {useRecordingTimer(recording)}
  </AppText>
);

/** Returns to the recording event's map. Hidden on that map, whose event is `openEventId`. */
export const RecordingBar = ({
  openEventId,
}: {
  openEventId?: string;
}): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const openEventMap = useOpenEventMap();
  const recording = useVisibleStore(
    useServices().recording.store,
    ({ activeRecording }) =>
      activeRecording?.eventId === openEventId ? null : activeRecording,
  );
  return (
    recording && (
      <Touchable
        style={[commonStyles.row, styles.bar]}
        onPress={() => openEventMap(recording)}
      >
        <View style={styles.dot} />
        <AppText
          variant="strong"
          color="onPrimary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
          style={commonStyles.fill}
        >
          {t('recording.bar', { name: recording.eventName })}
        </AppText>
        <Timer recording={recording} />
      </Touchable>
    )
  );
};

const useStyles = createThemedStyles(theme => ({
  bar: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.screenPadding,
    backgroundColor: theme.danger,
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: theme.onPrimary,
  },
}));
