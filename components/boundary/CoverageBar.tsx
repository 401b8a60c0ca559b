import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COVERAGE_PARTS, roundCoverage } from '../../models/boundary-coverage';
import type {
  BoundaryCoverage,
  CoveragePart,
} from '../../models/boundary-coverage';
import { createThemedStyles, MAP_COLORS } from '../../stylesheets/theme';

export const CoverageSwatch = ({
  part,
}: {
  part: CoveragePart;
}): ReactElement => {
  const styles = useStyles();
  return <View style={[styles.swatch, styles[part]]} />;
};

/** An empty track while there is no `coverage`. */
export const CoverageBar = ({
  coverage,
}: {
  coverage?: BoundaryCoverage | null;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!coverage) {
    return <View style={[styles.bar, styles.track]} />;
  }
  const parts = roundCoverage(coverage);
  return (
    <View
      accessible
      role="img"
      aria-label={COVERAGE_PARTS.map(
        part =>
          `${t(`coverage.parts.${part}`)}: ${t('coverage.percent', { percent: parts[part].percent })}`,
      ).join('. ')}
      style={styles.bar}
    >
      {COVERAGE_PARTS.filter(part => parts[part].areaM2 > 0).map(part => (
        <View
          key={part}
          style={[
            styles.segment,
            styles[part],
            { flexGrow: parts[part].areaM2 },
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: 5,
  },
  track: { backgroundColor: theme.panel },
  segment: { minWidth: 3 },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  covered: { backgroundColor: MAP_COLORS.footprint },
  gap: { backgroundColor: theme.secondaryText, opacity: 0.45 },
  uncovered: { backgroundColor: MAP_COLORS.uncovered },
}));
