import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COVERAGE_PARTS, roundCoverage } from '../../models/boundary-coverage';
import { commonStyles } from '../../stylesheets/theme';
import { formatArea } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';
import { useIsNarrow } from '../generic/use-is-narrow';
import { CoverageBar, CoverageSwatch } from './CoverageBar';
import type { CoverageQuery } from './use-coverage';

const ROW_HEIGHT_DP = 28;
/** The legend is part of a sheet that does not scroll. */
const MAX_FONT_SCALE = 1.3;

/** The bar with the area and share of each part. Its height does not change when the result arrives. */
export const CoverageLegend = ({
  query: { data: coverage, isError },
}: {
  query: CoverageQuery;
}): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const parts = coverage && roundCoverage(coverage, units);
  return (
    <View>
      <CoverageBar coverage={coverage} />
      <View style={styles.rows}>
        {parts ? (
          COVERAGE_PARTS.map(part => (
            <View key={part} accessible style={[commonStyles.row, styles.row]}>
              <CoverageSwatch part={part} />
              <Caption
                color="text"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={commonStyles.fill}
              >
                {t(
                  part === 'gap' && isNarrow
                    ? 'coverage.shortGap'
                    : `coverage.parts.${part}`,
                )}
              </Caption>
              <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatArea(parts[part].areaM2, units)}
              </Caption>
              <AppText
                variant="value"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.share}
              >
                {t('coverage.percent', {
                  percent: parts[part].percent,
                })}
              </AppText>
            </View>
          ))
        ) : (
          <Caption style={commonStyles.centeredText}>
            {t(isError ? 'coverage.readError' : 'coverage.computing')}
          </Caption>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {
    minHeight: COVERAGE_PARTS.length * ROW_HEIGHT_DP,
    marginTop: 8,
    justifyContent: 'center',
  },
  row: { minHeight: ROW_HEIGHT_DP },
  share: { minWidth: 48, textAlign: 'right' },
});
