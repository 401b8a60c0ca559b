import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Coordinate } from '../../models';
import { getFindDirection } from '../../models/find-direction';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { formatDistance } from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { useIsVisible } from '../app/live-state';
import { AppText, Caption } from '../generic/AppText';
import { CrosshairIcon, Navigation2Icon } from '../generic/icons';
import { isAccessBlocked, useGpsStatus } from '../location/location-hooks';

const ICON_SIZE_DP = 24;

/** Points along `bearingDeg` on the map, which turns with the heading while Compass is on. */
const DirectionArrow = ({
  bearingDeg,
  isCompassOn,
}: {
  bearingDeg: number;
  isCompassOn: boolean;
}): ReactElement => {
  const { accent } = useTheme();
  const { location } = useServices();
  const [headingDeg, setHeadingDeg] = useState(0);
  const isRotating = useIsVisible() && isCompassOn;
  useEffect(
    () => (isRotating ? location.watchHeading(setHeadingDeg) : undefined),
    [isRotating, location],
  );
  const angleDeg = Math.round(bearingDeg - (isCompassOn ? headingDeg : 0));
  return (
    <View style={{ transform: [{ rotate: `${angleDeg}deg` }] }}>
      <Navigation2Icon size={ICON_SIZE_DP} color={accent} fill={accent} />
    </View>
  );
};

type Props = { target: Coordinate; isCompassOn: boolean };

/** The live distance and direction from the user to `target`. */
export const FindDirection = ({ target, isCompassOn }: Props): ReactElement => {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const units = useUnits();
  const { fix, quality } = useGpsStatus();
  const isBlocked = useStore(useServices().location.store, state =>
    isAccessBlocked(state.access),
  );
  if (isBlocked || fix === null || quality === 'waiting') {
    return (
      <Caption maxFontSizeMultiplier={1.3}>
        {t(isBlocked ? 'finds.directionBlocked' : 'finds.directionWaiting')}
      </Caption>
    );
  }
  const { distanceM, bearingDeg, compassPoint, hasArrived } = getFindDirection(
    fix,
    target,
  );
  const directionText = t(`finds.compassPoints.${compassPoint}`);
  return (
    <View style={commonStyles.row}>
      {hasArrived ? (
        <CrosshairIcon size={ICON_SIZE_DP} color={accent} />
      ) : (
        <DirectionArrow bearingDeg={bearingDeg} isCompassOn={isCompassOn} />
      )}
      <View>
        <AppText variant="value" maxFontSizeMultiplier={1.3}>
          {t('finds.distance', { distance: formatDistance(distanceM, units) })}
        </AppText>
        <Caption maxFontSizeMultiplier={1.3}>
          {hasArrived ? t('finds.arrived') : directionText}
          {quality === 'weak' && ` · ${t('finds.weakSignal')}`}
        </Caption>
      </View>
    </View>
  );
};
