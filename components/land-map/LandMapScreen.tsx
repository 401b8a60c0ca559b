import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBoundaryAreaM2 } from '../../models/boundary';
import type { LandDetail } from '../../models/read-models';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { formatArea } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { useBoundaryLayers } from '../boundary/use-boundary-layers';
import { useOpenFind } from '../finds/use-open-find';
import { LocateFixedIcon } from '../generic/icons';
import { SwitchRow } from '../generic/SwitchRow';
import { useLand, useLandMarkers } from '../lands/land-queries';
import { MarkerErrorBanner } from '../lands/MarkerErrorBanner';
import { LocationAccessBanner } from '../location/LocationAccessBanner';
import { useAccessRequests } from '../location/use-access-requests';
import { useLandBounds } from '../map/content-bounds';
import { getLandLayers } from '../map/layers/coverage-layers';
import { MapButton } from '../map/MapButton';
import { MapHeader } from '../map/MapHeader';
import { MapStyleButton, useMapStyle } from '../map/MapStyleButton';
import { MapView } from '../map/MapView';
import { useMapPadding } from '../map/use-map-padding';
import type { ScreenProps } from '../navigation';
import { LandMapSheet } from './LandMapSheet';
import { MapTitle } from '../map/MapTitle';

const LandMap = ({ land }: { land: LandDetail }): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const units = useUnits();
  const openFind = useOpenFind();
  const { requestForegroundAccess } = useAccessRequests();
  const { padding, setHeaderHeight, setSheetHeight } = useMapPadding();
  const [mapStyle, setMapStyle] = useMapStyle();
  const [isFollowing, setIsFollowing] = useState(false);
  const [areFindsShown, setAreFindsShown] = useState(true);
  const [isTrashShown, setIsTrashShown] = useState(true);
  const markerQuery = useLandMarkers(land.id);
  const markers = useMemo(
    () =>
      markerQuery.data?.filter(({ type }) =>
        type === 'trash' ? isTrashShown : areFindsShown,
      ),
    [areFindsShown, isTrashShown, markerQuery.data],
  );
  const bounds = useLandBounds(land, markerQuery.data);
  const boundaryLayers = useBoundaryLayers(land);
  const subtitleParts = [
    ...(land.boundary
      ? [formatArea(getBoundaryAreaM2(land.boundary), units)]
      : []),
    t('counts.events', { count: land.eventCount }),
  ];

  return (
    <View style={commonStyles.fill}>
      <MapView
        bounds={bounds}
        mapStyle={mapStyle}
        padding={padding}
        layers={[...getLandLayers(land, theme), ...boundaryLayers]}
        markers={markers}
        followMode={isFollowing ? 'on' : 'off'}
        hasFitButton
        buttons={
          <>
            <MapStyleButton value={mapStyle} onChange={setMapStyle} />
            <MapButton
              label={t('map.follow')}
              icon={LocateFixedIcon}
              isOn={isFollowing}
              onPress={() => {
                setIsFollowing(!isFollowing);
                if (!isFollowing) {
                  requestForegroundAccess();
                }
              }}
            />
          </>
        }
        onFollowEnd={() => setIsFollowing(false)}
        onMarkerPress={openFind}
      />
      <MapHeader
        banner={
          isFollowing ? (
            <LocationAccessBanner />
          ) : (
            <MarkerErrorBanner query={markerQuery} />
          )
        }
        onHeightChange={setHeaderHeight}
      >
        <MapTitle title={land.name} subtitle={subtitleParts.join(' · ')} />
      </MapHeader>
      <LandMapSheet
        land={land}
        mapStyle={mapStyle}
        onHeightChange={setSheetHeight}
      >
        <SwitchRow
          label={t('landMap.finds')}
          value={areFindsShown}
          onChange={setAreFindsShown}
        />
        <SwitchRow
          label={t('landMap.trash')}
          value={isTrashShown}
          onChange={setIsTrashShown}
        />
      </LandMapSheet>
    </View>
  );
};

export const LandMapScreen = ({
  route,
}: ScreenProps<'LandMap'>): ReactElement => {
  const query = useLand(route.params.landId);
  return query.data ? (
    <LandMap land={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
