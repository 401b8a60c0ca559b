import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MARKER_COLORS } from '../../models/markers';
import type { LandDetail } from '../../models/read-models';
import { commonStyles, createThemedStyles } from '../../stylesheets/theme';
import { formatCoveredSince } from '../boundary/coverage-text';
import { UncoveredSwitch } from '../boundary/UncoveredSwitch';
import { MarkerDisc } from '../finds/MarkerDisc';
import { AppText, Heading } from '../generic/AppText';
import { SwitchRow } from '../generic/SwitchRow';
import type { MapOptions, UpdateMapOptions } from './use-map-options';

type Props = {
  land: LandDetail;
  hasOtherCoverage: boolean;
  hasEarlierFinds: boolean;
  options: MapOptions;
  onChange: UpdateMapOptions;
};

/** Names each layer that the land has, with a switch for those that can be hidden. */
export const MapLegend = ({
  land,
  hasOtherCoverage,
  hasEarlierFinds,
  options,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Heading>{t('map.legend')}</Heading>
      <View style={[commonStyles.row, styles.row]}>
        <View style={[styles.symbol, styles.swatch, styles.eventSwatch]} />
        <AppText>{t('map.thisEvent')}</AppText>
      </View>
      {hasOtherCoverage && (
        <SwitchRow
          label={
            land.coveredSince === null
              ? t('map.otherEvents')
              : t('map.otherEventsSince', {
                  since: formatCoveredSince(land.coveredSince),
                })
          }
          symbol={
            <View style={[styles.symbol, styles.swatch, styles.otherSwatch]} />
          }
          value={options.isOtherCoverageShown}
          onChange={isOtherCoverageShown => onChange({ isOtherCoverageShown })}
        />
      )}
      <UncoveredSwitch
        land={land}
        value={options.isUncoveredShown}
        onChange={isUncoveredShown => onChange({ isUncoveredShown })}
      />
      {hasEarlierFinds && (
        <SwitchRow
          label={t('map.earlierFinds')}
          symbol={
            <View style={[styles.symbol, commonStyles.centered]}>
              <MarkerDisc markerColor={MARKER_COLORS.gold} size={16} />
            </View>
          }
          value={options.areEarlierFindsShown}
          onChange={areEarlierFindsShown => onChange({ areEarlierFindsShown })}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  row: { marginTop: 12, marginBottom: 10 },
  symbol: { width: 22, height: 22 },
  swatch: { borderRadius: 5, borderWidth: 1, borderColor: theme.divider },
  eventSwatch: { backgroundColor: theme.footprintFill },
  otherSwatch: { backgroundColor: theme.otherEventsFill },
}));
