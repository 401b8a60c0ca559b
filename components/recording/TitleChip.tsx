import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { EventDetail } from '../../models/read-models';
import { formatDistance } from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';
import { isAccessBlocked, useGpsStatus } from '../location/location-hooks';
import { MapTitle } from '../map/MapTitle';
import { StatusLabel } from '../events/StatusLabel';

const MAX_FONT_SCALE = 1.3;

/** The GPS accuracy, or the reason that no point is being kept. */
const SignalLabel = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const { location, recording } = useServices();
  const units = useUnits();
  const { fix, quality } = useGpsStatus();
  const isBlocked = useStore(location.store, state =>
    isAccessBlocked(state.access),
  );
  const motionState = useStore(recording.store, ({ activeRecording }) =>
    activeRecording?.eventId === eventId
      ? activeRecording.motionState
      : 'walking',
  );
  const reason = compact([
    isBlocked && ('unavailable' as const),
    quality !== 'good' && quality,
    motionState !== 'walking' && motionState,
  ]).at(0);
  return (
    <AppText
      variant={reason ? 'label' : 'caption'}
      color={reason ? 'paused' : 'secondaryText'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {reason
        ? t(`location.${reason}`)
        : fix &&
          t('location.accuracy', {
            accuracy: formatDistance(fix.accuracyM, units),
          })}
    </AppText>
  );
};

export const TitleChip = ({ event }: { event: EventDetail }): ReactElement => {
  const { t } = useTranslation();
  return (
    <MapTitle title={event.name}>
      <View style={styles.details}>
        <View style={styles.status}>
          <StatusLabel status={event.status} />
          {event.passCount > 0 && (
            <Caption
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >{`· ${t('passes.name', { index: event.passCount })}`}</Caption>
          )}
        </View>
        <SignalLabel eventId={event.id} />
      </View>
    </MapTitle>
  );
};

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  status: { flexDirection: 'row', gap: 4 },
});
