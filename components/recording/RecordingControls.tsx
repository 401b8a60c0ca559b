import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getRecordTarget } from '../../models/event-state';
import type { EventDetail } from '../../models/read-models';
import { commonStyles } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Caption } from '../generic/AppText';
import { useShowDialog } from '../generic/DialogProvider';
import {
  CircleIcon,
  ClipboardListIcon,
  FlagIcon,
  PauseIcon,
  SquareIcon,
} from '../generic/icons';
import { useClockSelector } from '../app/live-state';
import { isAccessBlocked } from '../location/location-hooks';
import { useSingleFlight } from '../generic/use-single-flight';
import { useAppNavigation } from '../navigation';
import { CommandButton } from './CommandButton';
import { useDriveOffer } from './use-drive-offer';
import { useStartRecording } from './use-start-recording';

/** Says whether Record resumes a pass or starts one, which depends on the length of the pause. */
const RecordHint = ({
  passes,
  isStarting,
}: Pick<EventDetail, 'passes'> & { isStarting: boolean }): ReactElement => {
  const { t } = useTranslation();
  const hint = useClockSelector(nowMs => {
    const { action, passIndex } = getRecordTarget(passes, nowMs);
    return t(`recording.${action}Hint`, { index: passIndex });
  });
  return (
    <Caption
      maxFontSizeMultiplier={1.3}
      style={[commonStyles.centeredText, styles.hint]}
    >
      {isStarting ? t('recording.startingHint') : hint}
    </Caption>
  );
};

type Props = { event: EventDetail; onRecordingStart: () => void };

/** Each command keeps its own position in every state, so a repeated press never becomes another. */
export const RecordingControls = ({
  event,
  onRecordingStart,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { recording, location } = useServices();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const isBlocked = useStore(location.store, state =>
    isAccessBlocked(state.access),
  );
  const isStarting = useStore(
    recording.store,
    state => state.startingEventId === event.id,
  );
  const isRecording = useStore(
    recording.store,
    state => state.activeRecording?.eventId === event.id,
  );
  const startRecording = useStartRecording(event, onRecordingStart);
  const offerDriveTrim = useSingleFlight(useDriveOffer(event.id));
  const hasOpenPass = event.passes.some(pass => pass.endedAt === null);

  const openSummary = (): void =>
    navigation.navigate('EventSummary', { eventId: event.id });
  const stopEvent = async (): Promise<void> => {
    await recording.stopEvent(event.id);
    await offerDriveTrim();
  };
  const finishEvent = useSingleFlight(async () => {
    const isConfirmed = await showDialog({
      title: t('recording.finishTitle'),
      message: t('recording.finishMessage'),
      confirmLabel: t('recording.finishConfirm'),
    });
    if (isConfirmed) {
      await recording.finishEvent(event.id);
      await offerDriveTrim();
      openSummary();
    }
  });
  const finalCommand =
    event.status === 'finished'
      ? {
          label: t('events.summary'),
          icon: ClipboardListIcon,
          onPress: openSummary,
        }
      : { label: t('recording.finish'), icon: FlagIcon, onPress: finishEvent };

  return (
    <>
      {!isRecording && (
        <RecordHint passes={event.passes} isStarting={isStarting} />
      )}
      <View style={styles.commands}>
        <CommandButton
          label={t('recording.record')}
          icon={CircleIcon}
          widthRatio={1.15}
          isPrimary={!isRecording}
          isBusy={isStarting}
          disabled={isRecording || isBlocked}
          onPress={startRecording}
        />
        <CommandButton
          label={t('recording.pause')}
          icon={PauseIcon}
          widthRatio={1}
          isPrimary={isRecording}
          disabled={!isRecording}
          onPress={() => recording.pauseEvent(event.id)}
        />
        <CommandButton
          label={t('recording.stop')}
          icon={SquareIcon}
          widthRatio={1}
          disabled={!isRecording && !isStarting && !hasOpenPass}
          onPress={stopEvent}
        />
        <CommandButton {...finalCommand} widthRatio={1.7} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  commands: { flexDirection: 'row', gap: 5 },
  hint: { marginVertical: -4 },
});
