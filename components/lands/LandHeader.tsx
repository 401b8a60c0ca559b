import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LandDetail } from '../../models/read-models';
import { SIZES, useTheme } from '../../stylesheets/theme';
import { CoverageSummary } from '../boundary/CoverageSummary';
import { useBoundaryLayers } from '../boundary/use-boundary-layers';
import { useOpenFind } from '../finds/use-open-find';
import { Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { Maximize2Icon, PlusIcon } from '../generic/icons';
import { useLandBounds } from '../map/content-bounds';
import { EmbeddedMap } from '../map/EmbeddedMap';
import { getLandLayers } from '../map/layers/coverage-layers';
import { MapButton } from '../map/MapButton';
import { useAppNavigation } from '../navigation';
import { useLandMarkers } from './land-queries';
import { LandNote } from './LandNote';
import { MarkerErrorBanner } from './MarkerErrorBanner';

const MAP_HEIGHT_FRACTION = 0.26;
const MAX_MAP_HEIGHT_DP = 220;
/** A longer name is set smaller, to leave room for the events. */
const MAX_TITLE_LENGTH = 30;

type Props = { land: LandDetail };

/** The land's map, name, note and coverage. */
export const LandHeader = ({ land }: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useAppNavigation();
  const height = Math.min(
    MAX_MAP_HEIGHT_DP,
    Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION),
  );
  const openFind = useOpenFind();
  const markerQuery = useLandMarkers(land.id);
  const bounds = useLandBounds(land, markerQuery.data);
  const boundaryLayers = useBoundaryLayers(land);

  return (
    <>
      <EmbeddedMap
        bounds={bounds}
        layers={[...getLandLayers(land, theme), ...boundaryLayers]}
        markers={markerQuery.data}
        buttons={
          <MapButton
            label={t('landMap.open')}
            icon={Maximize2Icon}
            onPress={() => navigation.navigate('LandMap', { landId: land.id })}
          />
        }
        onMarkerPress={openFind}
        style={{ height }}
      />
      <View style={styles.text}>
        <MarkerErrorBanner query={markerQuery} />
        <View style={styles.titleRow}>
          <Heading
            variant={land.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            style={styles.title}
          >
            {land.name}
          </Heading>
          <Button
            label={t('events.new')}
            icon={PlusIcon}
            onPress={() =>
              navigation.navigate('EventForm', { landId: land.id })
            }
            style={styles.button}
          />
        </View>
        {land.note !== null && <LandNote name={land.name} note={land.note} />}
        <CoverageSummary land={land} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  text: { gap: 8, paddingHorizontal: SIZES.screenPadding, paddingTop: 12 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  // The title takes the spare width; a button that wraps below it fills its own line.
  title: { flexGrow: 1000, flexShrink: 1, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
