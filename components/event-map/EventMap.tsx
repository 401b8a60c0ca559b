import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EventDetail, LandDetail } from '../../models/read-models';
import type { FindMarker } from '../../models/find';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { FindPreview } from '../finds/FindPreview';
import { useServices } from '../app/app-context';
import { CompassIcon, LocateFixedIcon } from '../generic/icons';
import {
  getEventLayers,
  getOtherEventLayers,
  getPathLayers,
} from '../map/layers/coverage-layers';
import { MapButton } from '../map/MapButton';
import { MapStyleButton, useMapStyle } from '../map/MapStyleButton';
import { MapView } from '../map/MapView';
import { useAppNavigation } from '../navigation';
import { EventSheet, ESTIMATED_SHEET_HEIGHT_DP } from './EventSheet';
import { LiveMetrics } from '../recording/LiveMetrics';
import { MapControls, TITLE_BAR_HEIGHT_DP } from './MapControls';
import { RecordingControls } from '../recording/RecordingControls';
import { SheetDetails } from './SheetDetails';
import { useEventCamera } from './use-event-camera';

type Props = {
  event: EventDetail;
  land: LandDetail;
  markers: FindMarker[];
  initialFindId: string | null;
};

export const EventMap = ({
  event,
  land,
  markers,
  initialFindId,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { location } = useServices();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const eventId = event.id;

  const camera = useEventCamera(event, land, markers);
  const [mapStyle, setMapStyle] = useMapStyle();
  const [isCompassOn, setIsCompassOn] = useState(false);
  const [isOtherCoverageShown, setIsOtherCoverageShown] = useState(true);
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);
  const [sheetHeightDp, setSheetHeightDp] = useState(
    ESTIMATED_SHEET_HEIGHT_DP + insets.bottom,
  );
  const [selectedPassId, setSelectedPassId] = useState<string | null>(null);
  const [pressedFindId, setPressedFindId] = useState(initialFindId);
  const selectedFindId = markers.some(({ id }) => id === pressedFindId)
    ? pressedFindId
    : null;
  const drawnPassId =
    selectedPassId ??
    event.passes.find(pass => pass.endedAt === null)?.id ??
    null;

  const otherEventLayers = getOtherEventLayers(land, event, theme);

  useEffect(() => {
    location.requestForegroundAccess();
  }, [location]);
  useEffect(
    () => navigation.addListener('blur', () => setIsSheetExpanded(false)),
    [navigation],
  );

  return (
    <View style={commonStyles.fill}>
      <MapView
        bounds={camera.bounds}
        fitRequestCount={camera.fitRequestCount}
        mapStyle={mapStyle}
        padding={{
          top: insets.top + TITLE_BAR_HEIGHT_DP,
          bottom: sheetHeightDp,
        }}
        layers={[
          ...(isOtherCoverageShown ? otherEventLayers : []),
          ...getEventLayers(event, theme),
          ...getPathLayers(
            event.passes.find(({ id }) => id === drawnPassId),
            theme,
          ),
        ]}
        markers={markers}
        selectedFindId={selectedFindId}
        isFollowing={camera.isFollowing}
        isCompassOn={isCompassOn}
        onDrag={() => camera.setIsFollowing(false)}
        onPress={() => setPressedFindId(null)}
        onLongPress={position =>
          navigation.navigate('FindForm', { eventId, position })
        }
        onMarkerPress={findId => {
          setIsSheetExpanded(false);
          setPressedFindId(findId);
        }}
      />
      <MapControls
        event={event}
        bottomDp={sheetHeightDp}
        areButtonsHidden={isSheetExpanded}
      >
        <MapStyleButton value={mapStyle} onChange={setMapStyle} />
        <MapButton
          label={t('map.follow')}
          icon={LocateFixedIcon}
          isOn={camera.isFollowing}
          onPress={() => camera.setIsFollowing(!camera.isFollowing)}
        />
        <MapButton
          label={t('map.compass')}
          icon={CompassIcon}
          isOn={isCompassOn}
          onPress={() => setIsCompassOn(!isCompassOn)}
        />
      </MapControls>
      <EventSheet
        isExpanded={isSheetExpanded}
        onExpandedChange={setIsSheetExpanded}
        onHeightChange={setSheetHeightDp}
        details={
          selectedFindId === null && (
            <SheetDetails
              event={event}
              drawnPassId={drawnPassId}
              onPassPress={passId => {
                setSelectedPassId(passId === drawnPassId ? null : passId);
                camera.fitFootprint();
              }}
              otherCoverageSwitch={
                otherEventLayers.length > 0
                  ? {
                      value: isOtherCoverageShown,
                      onChange: setIsOtherCoverageShown,
                    }
                  : null
              }
            />
          )
        }
      >
        {selectedFindId === null ? (
          <>
            <LiveMetrics event={event} />
            <RecordingControls
              event={event}
              onRecordingStart={() => {
                camera.applyFollowDefault();
                setSelectedPassId(null);
                setIsSheetExpanded(false);
              }}
            />
          </>
        ) : (
          <FindPreview
            findId={selectedFindId}
            onClose={() => setPressedFindId(null)}
          />
        )}
      </EventSheet>
    </View>
  );
};
