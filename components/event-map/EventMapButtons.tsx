import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Button } from '../generic/Button';
import { IconButton } from '../generic/IconButton';
import { CompassIcon, LocateFixedIcon, MapPinPlusIcon } from '../generic/icons';
import { isAccessBlocked } from '../location/location-hooks';
import { FitButton, MapButton } from '../map/MapButton';
import { MapStyleButton } from '../map/MapStyleButton';
import { useAppNavigation } from '../navigation';
import type { EventCamera } from './use-event-camera';
import type { MapOptions, UpdateMapOptions } from './use-map-options';

/** On a lower map, the label of Add find would reach the position at the center. */
const MIN_HEIGHT_WITH_LABEL_DP = 220;
/** On a lower map the buttons form one row, in which a third would reach the center. */
const MIN_HEIGHT_WITH_ALL_BUTTONS_DP = 196;
/** On a lower map they form two columns, which would cover a selected find. */
const MIN_HEIGHT_WITH_ONE_COLUMN_DP = 316;

type Props = {
  camera: EventCamera;
  options: MapOptions;
  hasSelectedFind: boolean;
  mapHeightDp: number;
  onChange: UpdateMapOptions;
};

/** Follow and Compass need location, so while it is blocked they leave their room to its banner. */
export const EventMapButtons = ({
  camera,
  options,
  hasSelectedFind,
  mapHeightDp,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isBlocked = useStore(useServices().location.store, state =>
    isAccessBlocked(state.access),
  );
  const hasRoomForAll =
    mapHeightDp >=
    (hasSelectedFind
      ? MIN_HEIGHT_WITH_ONE_COLUMN_DP
      : MIN_HEIGHT_WITH_ALL_BUTTONS_DP);
  const isFollowing = camera.followMode !== 'off';
  return (
    <>
      <MapStyleButton
        value={options.mapStyle}
        onChange={mapStyle => onChange({ mapStyle })}
      />
      {!isBlocked && (
        <MapButton
          label={t('map.follow')}
          icon={LocateFixedIcon}
          isOn={isFollowing}
          onPress={camera.toggleFollow}
        />
      )}
      {hasRoomForAll && (!isBlocked || options.isCompassOn) && (
        <MapButton
          label={t('map.compass')}
          icon={CompassIcon}
          isOn={options.isCompassOn}
          onPress={() => onChange({ isCompassOn: !options.isCompassOn })}
        />
      )}
      {(hasRoomForAll || isBlocked) && <FitButton onPress={camera.fitGround} />}
    </>
  );
};

export const AddFindButton = ({
  eventId,
  mapHeightDp,
}: {
  eventId: string;
  mapHeightDp: number;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const action = {
    label: t('finds.add'),
    icon: MapPinPlusIcon,
    onPress: () => navigation.navigate('FindForm', { eventId }),
  };
  return mapHeightDp < MIN_HEIGHT_WITH_LABEL_DP ? (
    <IconButton
      {...action}
      color="onPrimary"
      style={[styles.addFind, styles.round]}
    />
  ) : (
    <Button {...action} style={[styles.addFind, styles.labeled]} />
  );
};

const useStyles = createThemedStyles(theme => ({
  addFind: {
    minHeight: SIZES.recordingControl,
    borderRadius: SIZES.recordingControl / 2,
    boxShadow: FLOATING_SHADOW,
  },
  labeled: { paddingHorizontal: 20 },
  round: { width: SIZES.recordingControl, backgroundColor: theme.primary },
}));
