import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LandDetail } from '../../models/read-models';
import { SIZES, useTheme } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Caption, Heading } from '../generic/AppText';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import { PlusIcon } from '../generic/icons';
import { useServiceQuery } from '../app/queries';
import {
  getContentBounds,
  getLandCenter,
  getPointBounds,
} from '../map/content-bounds';
import { EmbeddedMap } from '../map/EmbeddedMap';
import { getLandLayers } from '../map/layers/coverage-layers';
import { useAppNavigation } from '../navigation';

const MAP_HEIGHT_FRACTION = 0.26;
const MAX_MAP_HEIGHT_DP = 220;

type Props = { land: LandDetail };

/** The land's map, name and note. */
export const LandHeader = ({ land }: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { finds } = useServices();
  const navigation = useAppNavigation();
  const height = Math.min(
    MAX_MAP_HEIGHT_DP,
    Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION),
  );
  const markerQuery = useServiceQuery(['land-markers', land.id], () =>
    finds.listLandMarkers(land.id),
  );
  const markers = markerQuery.data;
  const contentBounds = useMemo(
    () => getContentBounds(land.footprintGeoJson, markers ?? []),
    [land.footprintGeoJson, markers],
  );

  const openFind = async (findId: string): Promise<void> => {
    const find = await finds.getFind(findId);
    if (find) {
      navigation.navigate('EventMap', { eventId: find.eventId, findId });
    }
  };

  return (
    <>
      <EmbeddedMap
        bounds={contentBounds ?? getPointBounds(getLandCenter(land))}
        layers={getLandLayers(land, theme)}
        markers={markers}
        onMarkerPress={openFind}
        style={{ height }}
      />
      <View style={styles.text}>
        {markerQuery.isError && (
          <Banner
            severity="error"
            message={t('errors.markers')}
            action={{
              label: t('common.retry'),
              onPress: () => markerQuery.refetch(),
            }}
          />
        )}
        <View style={styles.titleRow}>
          <Heading variant="title" style={styles.title}>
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
        {land.note !== null && <Caption>{land.note}</Caption>}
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
