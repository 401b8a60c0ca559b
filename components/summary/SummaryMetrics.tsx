import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';
import type { EventDetail } from '../../models/read-models';
import { createThemedStyles } from '../../stylesheets/theme';
import {
  formatDistance,
  formatDuration,
  formatSwath,
} from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { AppText } from '../generic/AppText';

const ValueRow = ({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${label} ${value}`}
    style={useStyles().row}
  >
    <AppText color="accent">{label}</AppText>
    <AppText variant="value">{value}</AppText>
  </View>
);

export const SummaryMetrics = ({
  event,
}: {
  event: EventDetail;
}): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const nowMs = useServices().clock.getTimeMs();
  const duration = formatDuration(getDurationS(event.passes, nowMs));
  const activeDuration = formatDuration(
    getActiveDurationS(event.passes, nowMs),
  );
  return (
    <View>
      <ValueRow label={t('metrics.duration')} value={duration} />
      {activeDuration !== duration && (
        <ValueRow label={t('summary.timeSearching')} value={activeDuration} />
      )}
      <ValueRow
        label={t('summary.distanceWalked')}
        value={formatDistance(event.distanceM, units)}
      />
      <ValueRow
        label={t('summary.swath')}
        value={formatSwath(event.swathM, units)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: theme.divider,
  },
}));
