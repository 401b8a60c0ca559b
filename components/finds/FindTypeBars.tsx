import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_MARKERS } from '../../models/markers';
import type { FindSummary } from '../../models/find';
import { commonStyles } from '../../stylesheets/theme';
import { formatNumber } from '../../translation/locale-formats';
import { AppText } from '../generic/AppText';
import { MarkerDisc } from './MarkerDisc';

/** Leaves room for the count after the longest bar. */
const MAX_BAR_PERCENT = 76;

export const FindTypeBars = ({
  typeCounts,
}: Pick<FindSummary, 'typeCounts'>): ReactElement[] => {
  const { t } = useTranslation();
  return typeCounts.map(({ type, count }) => {
    const label = t(`finds.types.${type}`);
    const marker = DEFAULT_MARKERS[type];
    return (
      <View
        key={type}
        accessible
        role="group"
        aria-label={`${label} ${count}`}
        style={commonStyles.row}
      >
        <MarkerDisc {...marker} />
        <AppText maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </AppText>
        <View style={[commonStyles.row, commonStyles.fill]}>
          <View
            style={[
              styles.bar,
              {
                width: `${(MAX_BAR_PERCENT * count) / typeCounts[0].count}%`,
                backgroundColor: marker.markerColor,
              },
            ]}
          />
          <AppText variant="value" maxFontSizeMultiplier={1.2}>
            {formatNumber(count)}
          </AppText>
        </View>
      </View>
    );
  });
};

const styles = StyleSheet.create({
  label: { width: 72 },
  bar: { minWidth: 4, height: 16, borderRadius: 3 },
});
