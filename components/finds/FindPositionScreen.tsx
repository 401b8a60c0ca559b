import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDistanceToBoundsM, getPointBounds } from '../../geometry/bounds';
import type { Coordinate, MarkerStyle } from '../../models';
import { MAX_PLACEMENT_METERS_PER_DP } from '../../models/find';
import type { FindMarker } from '../../models/find';
import type { EventDetail, LandDetail } from '../../models/read-models';
import { getDistanceM } from '../../models/track-distance';
import {
  commonStyles,
  MAP_COLORS,
  SIZES,
  useTheme,
} from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { useOneTimeQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { Screen } from '../app/Screen';
import { Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { getContentBounds, useLandBounds } from '../map/content-bounds';
import { EmbeddedMap } from '../map/EmbeddedMap';
import {
  getEventLayers,
  getOtherEventLayers,
} from '../map/layers/coverage-layers';
import { useAppNavigation } from '../navigation';
import type { RouteParams, ScreenProps } from '../navigation';
import { MarkerDisc } from './MarkerDisc';

const PIN_SIZE_DP = 40;
const PIN_STEM_HEIGHT_DP = 20;
/** A smaller move is the map's rounding, and must not turn a GPS position into a manual one. */
const MIN_MOVE_M = 0.2;
/** A user within this distance of the searched ground is probably at the find. */
const MAX_USER_DISTANCE_M = 200;

/** The tip of the stem is at the center of the view. */
const PlacementPin = (marker: MarkerStyle): ReactElement => (
  <View style={styles.pin}>
    <MarkerDisc {...marker} size={PIN_SIZE_DP} />
    <View style={[styles.stem, { backgroundColor: marker.markerColor }]} />
  </View>
);

type Props = RouteParams['FindPosition'] & {
  event: EventDetail;
  land: LandDetail;
  otherFinds: FindMarker[];
};

const PositionPicker = ({
  position,
  marker,
  event,
  land,
  otherFinds,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { location } = useServices();
  const navigation = useAppNavigation();
  const centerRef = useRef<Coordinate>(null);
  const [isScaleUsable, setIsScaleUsable] = useState(true);
  const landBounds = useLandBounds(land, otherFinds);
  const [bounds] = useState(() => {
    const groundBounds = getContentBounds(event.footprintGeoJson) ?? landBounds;
    // A fix that is too old or too weak for the find is still a good start.
    const fix = location.store.getState().latestFix;
    const isUserNear =
      fix !== null &&
      (groundBounds === null ||
        event.status === 'recording' ||
        getDistanceToBoundsM(fix, groundBounds) <= MAX_USER_DISTANCE_M);
    return (
      getPointBounds(position ?? (isUserNear ? fix : null)) ?? groundBounds
    );
  });

  const confirmPosition = (): void => {
    const placedPosition = centerRef.current;
    if (
      !placedPosition ||
      (position && getDistanceM(position, placedPosition) < MIN_MOVE_M)
    ) {
      navigation.goBack();
    } else {
      navigation.dispatch(
        StackActions.popTo('FindForm', { placedPosition }, { merge: true }),
      );
    }
  };

  return (
    <Screen
      isForm
      footer={
        <>
          <Caption aria-live="polite" style={commonStyles.centeredText}>
            {t(isScaleUsable ? 'finds.placeHint' : 'finds.placeZoomHint')}
          </Caption>
          <Button
            label={t('finds.placeConfirm')}
            disabled={!isScaleUsable}
            onPress={confirmPosition}
            style={styles.confirm}
          />
        </>
      }
    >
      <EmbeddedMap
        bounds={bounds}
        layers={[
          ...getOtherEventLayers(land, event, theme),
          ...getEventLayers(event, theme),
        ]}
        dotMarkers={otherFinds}
        centerSymbol={<PlacementPin {...marker} />}
        onCenterChange={(center, metersPerDp) => {
          centerRef.current = center;
          setIsScaleUsable(metersPerDp <= MAX_PLACEMENT_METERS_PER_DP);
        }}
        style={commonStyles.fill}
      />
    </Screen>
  );
};

/** Places a find's pin by hand, and returns the position to the Find form. */
export const FindPositionScreen = ({
  route: { params },
}: ScreenProps<'FindPosition'>): ReactElement => {
  const query = useOneTimeQuery(async ({ events, lands, finds }) => {
    const event = await events.getEvent(params.eventId);
    const land = event && (await lands.getLand(event.landId));
    if (!event || !land) {
      return null;
    }
    const markers = await finds.listLandMarkers(land.id);
    return {
      event,
      land,
      otherFinds: markers.filter(({ id }) => id !== params.findId),
    };
  });
  return query.data ? (
    <PositionPicker {...params} {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};

const styles = StyleSheet.create({
  pin: { height: 2 * (PIN_SIZE_DP + PIN_STEM_HEIGHT_DP), alignItems: 'center' },
  stem: {
    width: 5,
    height: PIN_STEM_HEIGHT_DP + 2,
    marginTop: -2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: MAP_COLORS.markerRing,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  confirm: { minHeight: SIZES.recordingControl },
});
