import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getActiveDurationS } from '../../models/pass-duration';
import type { EventDetail } from '../../models/read-models';
import { formatArea, formatDistance } from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';
import { RebuildProgress } from '../events/RebuildProgress';
import { useIsNarrow } from '../generic/use-is-narrow';
import { useRecordingTimer } from './use-recording-timer';
import { useLiveEvent } from './use-live-event';

const MAX_FONT_SIZE = 26;
/** Font size × character count that fills the row. */
const ROW_CAPACITY = { regular: 540, narrow: 440 };

export const LiveMetrics = (props: { event: EventDetail }): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const { event, recording } = useLiveEvent(props.event);
  const timer = useRecordingTimer(
    recording,
    getActiveDurationS(event.passes, clock.getTimeMs()),
  );
  const metrics = [
    [t('metrics.time'), timer],
    [t('metrics.distance'), formatDistance(event.distanceM, units)],
    [t('metrics.covered'), formatArea(event.coveredAreaM2, units)],
  ];
  const characterCount = metrics.map(([, value]) => value).join('').length;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor(ROW_CAPACITY[isNarrow ? 'narrow' : 'regular'] / characterCount),
  );
  return (
    <>
      <View style={styles.metrics}>
        {metrics.map(([label, value]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={styles.metric}
          >
            <AppText
              variant="metric"
              allowFontScaling={false}
              numberOfLines={1}
              style={{ fontSize }}
            >
              {value}
            </AppText>
            <Caption maxFontSizeMultiplier={1.3}>{label}</Caption>
          </View>
        ))}
      </View>
      <RebuildProgress eventId={event.id} />
    </>
  );
};

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', gap: 8 },
  metric: { flexGrow: 1, alignItems: 'center' },
});
