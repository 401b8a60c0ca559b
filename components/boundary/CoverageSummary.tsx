import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Land } from '../../models';
import { roundCoverage } from '../../models/boundary-coverage';
import { formatArea } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { AppText, Caption, Heading } from '../generic/AppText';
import { useLand } from '../lands/land-queries';
import { formatCoveredSince } from './coverage-text';
import { CoverageBar } from './CoverageBar';
import { useCoverage } from './use-coverage';

const LabeledBar = ({ landId }: { landId: string }): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const { data: coverage, isError } = useCoverage(landId);
  const parts = coverage && roundCoverage(coverage, units);
  return (
    <>
      <CoverageBar coverage={coverage} />
      {parts ? (
        <View style={styles.labels}>
          <AppText variant="caption">
            <AppText variant="label">
              {t('coverage.percent', {
                percent: parts.covered.percent,
              })}
            </AppText>{' '}
            {t('coverage.covered')}
          </AppText>
          <AppText variant="caption">
            <AppText variant="label">
              {formatArea(parts.uncovered.areaM2, units)}
            </AppText>{' '}
            {t('coverage.uncovered')}
          </AppText>
        </View>
      ) : (
        <Caption>
          {t(isError ? 'coverage.readError' : 'coverage.computing')}
        </Caption>
      )}
    </>
  );
};

/** The bar of a land with a boundary, and the date from which its ground counts. */
export const CoverageSummary = ({
  land,
}: {
  land: Land;
}): ReactElement | null =>
  land.boundary || land.coveredSince ? (
    <View style={styles.summary}>
      {land.coveredSince !== null && (
        <Caption>
          {formatCoveredSince(land.coveredSince, 'sinceCaption')}
        </Caption>
      )}
      {land.boundary && <LabeledBar landId={land.id} />}
    </View>
  ) : null;

/** A section of the event summary. Renders nothing for a land without a boundary. */
export const LandCoverageSection = ({
  landId,
}: {
  landId: string;
}): ReactElement | null => {
  const { t } = useTranslation();
  const land = useLand(landId).data;
  return land?.boundary ? (
    <View style={styles.summary}>
      <Heading>{t('coverage.landTitle')}</Heading>
      <CoverageSummary land={land} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  summary: { gap: 6, paddingTop: 4 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
