import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventOverview, LandOverview } from '../../models/read-models';
import { SIZES } from '../../stylesheets/theme';
import { formatNumber } from '../../translation/locale-formats';
import {
  formatArea,
  formatDistance,
  formatDuration,
} from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { formatCoveredSince } from '../boundary/coverage-text';
import { AppText, Caption } from '../generic/AppText';

type Props = { land: LandOverview; events: EventOverview[] };

export const LandTotals = ({ land, events }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const totals = [
    [
      land.coveredSince
        ? formatCoveredSince(land.coveredSince, 'coveredSince')
        : t('metrics.covered'),
      formatArea(land.coveredAreaM2, units),
    ],
    [
      t('metrics.walked'),
      formatDistance(
        sumBy(events, event => event.distanceM),
        units,
      ),
    ],
    [
      t('metrics.duration'),
      formatDuration(sumBy(events, event => event.durationS)),
    ],
    [t('metrics.finds'), formatNumber(land.findCount)],
  ];
  return (
    <View style={styles.totals}>
      {totals.map(([label, value]) => (
        <Caption key={label} style={styles.total}>
          {label}{' '}
          <AppText variant="label" color="accent">
            {value}
          </AppText>
        </Caption>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    padding: SIZES.screenPadding,
  },
  total: { minWidth: '50%', paddingRight: 8 },
});
