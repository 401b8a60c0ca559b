import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { DraftPosition } from '../../models/find';
import { commonStyles } from '../../stylesheets/theme';
import { formatCoordinate } from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { Field } from '../forms/Field';
import { Caption } from '../generic/AppText';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import { LocateFixedIcon, MapPinIcon } from '../generic/icons';
import { isAccessBlocked } from '../location/location-hooks';
import { LocationAccessBanner } from '../location/LocationAccessBanner';
import { formatPositionAccuracy } from './position-text';
import type { PositionRequest } from './use-position-request';

type Props = {
  value: DraftPosition;
  request: PositionRequest;
  onPlaceOnMap: () => void;
};

export const PositionField = ({
  value,
  request,
  onPlaceOnMap,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const isBlocked = useStore(useServices().location.store, state =>
    isAccessBlocked(state.access),
  );
  const { position } = value;
  const failureKey = position ? 'finds.positionUnchanged' : 'finds.noPosition';
  const notice = isBlocked ? (
    <LocationAccessBanner />
  ) : (
    <Banner
      message={t(
        request.status === 'waiting' ? 'finds.waitingForPosition' : failureKey,
      )}
    />
  );
  return (
    <Field label={t('finds.position')}>
      {position && (
        <Caption aria-live="polite">
          {t('finds.pinnedAt', {
            position: compact([
              formatCoordinate(position),
              formatPositionAccuracy(value, units),
            ]).join(' · '),
          })}
        </Caption>
      )}
      {(position === null || request.status !== 'idle') && notice}
      <View style={commonStyles.wrappingRow}>
        <Button
          label={t('location.useCurrentPosition')}
          icon={LocateFixedIcon}
          variant="outline"
          onPress={() => request.startRequest()}
          style={commonStyles.grow}
        />
        <Button
          label={t('finds.placeOnMap')}
          icon={MapPinIcon}
          variant="outline"
          onPress={() => {
            request.cancelRequest();
            onPlaceOnMap();
          }}
          style={commonStyles.grow}
        />
      </View>
    </Field>
  );
};
