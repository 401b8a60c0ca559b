import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MeasuredPass } from '../../models';
import { getDurationS } from '../../models/pass-duration';
import { formatDate } from '../../translation/locale-formats';
import {
  formatArea,
  formatDistance,
  formatDuration,
} from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';

/** A pass's start, duration, distance and the new ground that it added. `pass` comes from `roundPassMetrics`. */
export const PassMetrics = ({ pass }: { pass: MeasuredPass }): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const durationS = getDurationS([pass], useServices().clock.getTimeMs());
  return (
    <View style={styles.metrics}>
      <View style={styles.line}>
        <AppText variant="strong" color="accent">
          {t('passes.name', { index: pass.index })}
        </AppText>
        <AppText variant="value">
          {t('passes.addedArea', {
            area: formatArea(pass.addedAreaM2, units),
          })}
        </AppText>
      </View>
      <View style={styles.line}>
        <Caption>{`${formatDate(new Date(pass.startedAt), 'dayAndTime')} · ${formatDuration(durationS)}`}</Caption>
        <Caption>{formatDistance(pass.distanceM, units)}</Caption>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  metrics: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
