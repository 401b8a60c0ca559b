import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getRecordTarget } from '../../models/event-state';
import type { EventDetail } from '../../models/read-models';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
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
import { useIsNarrow } from '../generic/use-is-narrow';
import { useSingleFlight } from '../generic/use-single-flight';
import { useAppNavigation } from '../navigation';
import { useStartRecording } from './use-start-recording';

/** Says whether Record resumes a pass or starts one; a long pause changes the answer. */
const RecordHint = ({ passes }: Pick<EventDetail, 'passes'>): ReactElement => {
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
      {hint}
    </Caption>
  );
};

type Props = { event: EventDetail; onRecordingStart: () => void };

/** The commands that are valid in the event's state. */
export const RecordingControls = ({
  event,
  onRecordingStart,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { recording, location } = useServices();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const isNarrow = useIsNarrow();
  const isBlocked = useStore(location.store, state =>
    isAccessBlocked(state.access),
  );
  const startRecording = useStartRecording(event.id, onRecordingStart);
  const hasOpenPass = event.passes.some(pass => pass.endedAt === null);

  const openSummary = (): void =>
    navigation.navigate('EventSummary', { eventId: event.id });
  const finishEvent = useSingleFlight(async () => {
    const isConfirmed = await showDialog({
      title: t('recording.finishTitle'),
      message: t('recording.finishMessage'),
      confirmLabel: t('recording.finishConfirm'),
    });
    if (isConfirmed) {
      await recording.finishEvent(event.id);
      openSummary();
    }
  });

  const primaryAction =
    event.status === 'recording'
      ? {
          label: t('recording.pause'),
          icon: PauseIcon,
          onPress: () => recording.pauseEvent(event.id),
        }
      : {
          label: t('recording.record'),
          icon: CircleIcon,
          onPress: startRecording,
          disabled: isBlocked,
        };
  const secondaryActions = [
    ...(hasOpenPass
      ? [
          {
            label: t('recording.stop'),
            icon: SquareIcon,
            onPress: () => recording.stopEvent(event.id),
          },
        ]
      : []),
    event.status === 'finished'
      ? {
          label: t('events.summary'),
          icon: ClipboardListIcon,
          onPress: openSummary,
        }
      : { label: t('recording.finish'), icon: FlagIcon, onPress: finishEvent },
  ];

  return (
    <>
      <View style={commonStyles.wrappingRow}>
        <Button
          {...primaryAction}
          isIconFilled
          style={[styles.control, styles.primaryControl]}
        />
        {secondaryActions.map(({ icon, ...action }) => (
          <Button
            key={action.label}
            {...action}
            icon={isNarrow && hasOpenPass ? undefined : icon}
            variant="outline"
            style={styles.control}
          />
        ))}
      </View>
      {event.status !== 'recording' && <RecordHint passes={event.passes} />}
    </>
  );
};

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    minHeight: SIZES.recordingControl,
    paddingHorizontal: 7,
  },
  primaryControl: { flexGrow: 3 },
  hint: { marginVertical: -4 },
});
