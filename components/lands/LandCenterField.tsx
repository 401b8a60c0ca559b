import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getPointBounds } from '../../geometry/bounds';
import type { Coordinate } from '../../models';
import { SIZES } from '../../stylesheets/theme';
import { formatCoordinate } from '../../translation/measurements';
import { Field } from '../forms/Field';
import { useServices } from '../app/app-context';
import { Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { LocateFixedIcon } from '../generic/icons';
import { useNextPosition } from '../location/location-hooks';
import { LocationAccessBanner } from '../location/LocationAccessBanner';
import { useAccessRequests } from '../location/use-access-requests';
import { EmbeddedMap } from '../map/EmbeddedMap';

type Props = {
  value: Coordinate | null;
  /** Takes the first position that arrives, without requesting permission. */
  isDefaultedToPosition: boolean;
  onChange: (center: Coordinate, isUserChoice: boolean) => void;
};

export const LandCenterField = ({
  value,
  isDefaultedToPosition,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { location } = useServices();
  const { requestForegroundAccess } = useAccessRequests();
  const isGranted = useStore(
    location.store,
    state => state.access === 'granted',
  );
  const [positionRequest, setPositionRequest] = useState<
    'default' | 'user' | null
  >(isDefaultedToPosition ? 'default' : null);
  const [view, setView] = useState({ center: value, fitRequestCount: 0 });

  useNextPosition(positionRequest !== null, position => {
    onChange(position, positionRequest === 'user');
    setView({
      center: position,
      fitRequestCount: view.fitRequestCount + 1,
    });
    setPositionRequest(null);
  });

  return (
    <Field label={t('lands.center')}>
      <EmbeddedMap
        fitRequestCount={view.fitRequestCount}
        bounds={getPointBounds(view.center)}
        pin={value}
        onLongPress={center => {
          setPositionRequest(null);
          onChange(center, true);
        }}
        style={styles.map}
      />
      <Caption>
        {value
          ? t('lands.centerSet', { position: formatCoordinate(value) })
          : t('lands.centerHint')}
      </Caption>
      {positionRequest === 'user' && <LocationAccessBanner />}
      <Button
        label={t(
          positionRequest === 'user' && isGranted
            ? 'location.waiting'
            : 'location.useCurrentPosition',
        )}
        icon={LocateFixedIcon}
        variant="outline"
        onPress={() => {
          setPositionRequest('user');
          requestForegroundAccess();
        }}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: SIZES.radius },
});
