import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapStyle } from '../../models';
import { MIN_REGION_WIDTH_M } from '../../models/boundary-coverage';
import type { LandDetail } from '../../models/read-models';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { formatArea, formatDistance } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { BoundaryButton } from '../boundary/BoundaryButton';
import { CoverageSwatch } from '../boundary/CoverageBar';
import { CoverageLegend } from '../boundary/CoverageLegend';
import { useCoverage } from '../boundary/use-coverage';
import { AppText, Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { PlusIcon } from '../generic/icons';
import { useIsNarrow } from '../generic/use-is-narrow';
import { MapSheet } from '../map/MapSheet';
import { useAppNavigation } from '../navigation';
import { CoveredSinceControl } from './CoveredSinceControl';

const SWITCHES_HEIGHT_DP = 112;
const EXPLANATION_HEIGHT_DP = 80;

const UnboundedCoverage = ({ areaM2 }: { areaM2: number }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={useStyles().unbounded}>
      <View style={commonStyles.row}>
        <CoverageSwatch part="covered" />
        <Caption color="text" style={commonStyles.fill}>
          {t('coverage.parts.covered')}
        </Caption>
        <AppText variant="value">{formatArea(areaM2, useUnits())}</AppText>
      </View>
      <Caption>{t('boundary.invitation')}</Caption>
    </View>
  );
};

type Props = {
  land: LandDetail;
  mapStyle: MapStyle;
  onHeightChange: (heightDp: number) => void;
  /** The switches that expanding reveals. */
  children: ReactNode;
};

export const LandMapSheet = ({
  land,
  mapStyle,
  onHeightChange,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const landId = land.id;
  const coverageQuery = useCoverage(landId);
  return (
    <MapSheet
      isExpanded={isExpanded}
      handleLabel={t(
        isExpanded ? 'landMap.collapseSheet' : 'landMap.expandSheet',
      )}
      onExpandedChange={setIsExpanded}
      onHeightChange={onHeightChange}
      maxDetailsHeightDp={
        SWITCHES_HEIGHT_DP + (land.boundary ? EXPLANATION_HEIGHT_DP : 0)
      }
      details={
        <View style={styles.details}>
          {children}
          {land.boundary && (
            <Caption>
              {t('coverage.explanation', {
                width: formatDistance(MIN_REGION_WIDTH_M, units),
              })}
            </Caption>
          )}
        </View>
      }
    >
      <View>
        <CoveredSinceControl land={land} />
        {land.boundary ? (
          <CoverageLegend query={coverageQuery} />
        ) : (
          <UnboundedCoverage areaM2={land.coveredAreaM2} />
        )}
      </View>
      <View style={commonStyles.wrappingRow}>
        <Button
          label={t('events.new')}
          icon={isNarrow ? undefined : PlusIcon}
          onPress={() => navigation.navigate('EventForm', { landId })}
          style={commonStyles.grow}
        />
        <BoundaryButton
          hasBoundary={land.boundary !== null}
          isIconHidden={isNarrow}
          onPress={() =>
            navigation.navigate('BoundaryEditor', { landId, mapStyle })
          }
          style={commonStyles.grow}
        />
      </View>
    </MapSheet>
  );
};

const useStyles = createThemedStyles(theme => ({
  unbounded: { gap: 4 },
  details: {
    paddingHorizontal: SIZES.screenPadding,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: theme.divider,
  },
}));
