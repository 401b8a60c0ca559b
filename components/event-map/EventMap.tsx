import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FindMarker } from '../../models/find';
import type { EventDetail, LandDetail } from '../../models/read-models';
import {
  commonStyles,
  createThemedStyles,
  useTheme,
} from '../../stylesheets/theme';
import { useBoundaryLayers } from '../boundary/use-boundary-layers';
import { useEventFinds } from '../finds/use-event-finds';
import { useAccessRequests } from '../location/use-access-requests';
import { getInnerHeightDp } from '../map/camera';
import {
  getEventLayers,
  getOtherEventLayers,
  getPathLayers,
} from '../map/layers/coverage-layers';
import { MapHeader } from '../map/MapHeader';
import { MapView } from '../map/MapView';
import { useMapPadding } from '../map/use-map-padding';
import { useAppNavigation } from '../navigation';
import { RecordingNotices } from '../recording/RecordingNotices';
import { TitleChip } from '../recording/TitleChip';
import { AddFindButton, EventMapButtons } from './EventMapButtons';
import { EventSheet } from './EventSheet';
import { MapLegend } from './MapLegend';
import { SheetDetails } from './SheetDetails';
import { useEventCamera } from './use-event-camera';
import { useEventMarkers } from './use-event-markers';
import { useMapOptions } from './use-map-options';

/** A sheet that leaves less of the screen than this hides the banner, which would cover the rest. */
const MIN_HEIGHT_WITH_BANNER_DP = 300;

type Props = {
  event: EventDetail;
  land: LandDetail;
  markers: FindMarker[];
};

export const EventMap = ({ event, land, markers }: Props): ReactElement => {
  const theme = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { requestForegroundAccess } = useAccessRequests();
  const eventId = event.id;

  const { padding, setHeaderHeight, setSheetHeight } = useMapPadding();
  const { height } = useWindowDimensions();
  const mapHeightDp = getInnerHeightDp({ height, padding });
  const hasRoomForBanner = height - padding.bottom >= MIN_HEIGHT_WITH_BANNER_DP;
  const [options, updateOptions] = useMapOptions(eventId);
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);
  const { selectedFindId, selectFind, addFindAt } = useEventFinds();
  const { hasEarlierFinds, dotMarkers, selectedMarker } = useEventMarkers(
    event,
    markers,
    options.areEarlierFindsShown,
    selectedFindId,
  );
  const [pressedPassId, setPressedPassId] = useState<string | null>(null);
  const selectedPass = event.passes.find(({ id }) => id === pressedPassId);
  const openPass = event.passes.find(pass => pass.endedAt === null);
  const drawnPass = selectedPass ?? openPass;
  const camera = useEventCamera({
    event,
    land,
    markers,
    hasSelectedFind: selectedFindId !== null,
    selectedPassId: selectedPass?.id ?? null,
  });
  const otherEventLayers = getOtherEventLayers(land, event, theme);
  const boundaryLayers = useBoundaryLayers(land, {
    event,
    isUncoveredShown: options.isUncoveredShown,
  });

  if (selectedMarker && isSheetExpanded) {
    setIsSheetExpanded(false);
  }
  // The route of an open pass returns when the sheet closes.
  if (openPass && selectedPass && !isSheetExpanded) {
    setPressedPassId(null);
  }
  useEffect(() => {
    requestForegroundAccess();
  }, [requestForegroundAccess]);
  useEffect(
    () => navigation.addListener('blur', () => setIsSheetExpanded(false)),
    [navigation],
  );

  return (
    <View style={commonStyles.fill}>
      <MapView
        bounds={camera.bounds}
        fitRequestCount={camera.fitRequestCount}
        followMode={camera.followMode}
        isCompassOn={options.isCompassOn}
        mapStyle={options.mapStyle}
        padding={padding}
        layers={[
          ...(options.isOtherCoverageShown ? otherEventLayers : []),
          ...getEventLayers(event, theme),
          ...boundaryLayers,
          ...getPathLayers(drawnPass, theme),
        ]}
        markers={markers}
        dotMarkers={dotMarkers}
        selectedFindId={selectedFindId}
        buttons={
          !isSheetExpanded && (
            <EventMapButtons
              camera={camera}
              hasSelectedFind={selectedMarker !== null}
              mapHeightDp={mapHeightDp}
              options={options}
              onChange={updateOptions}
            />
          )
        }
        action={
          !isSheetExpanded && (
            <AddFindButton eventId={eventId} mapHeightDp={mapHeightDp} />
          )
        }
        onFollowEnd={camera.endFollow}
        onPress={() => selectedFindId !== null && selectFind(null)}
        onLongPress={addFindAt}
        onMarkerPress={selectFind}
      />
      <MapHeader
        openEventId={eventId}
        banner={
          hasRoomForBanner && (
            <RecordingNotices
              openEventId={eventId}
              bannerStyle={styles.banner}
            />
          )
        }
        onHeightChange={setHeaderHeight}
      >
        <TitleChip event={event} />
      </MapHeader>
      <EventSheet
        event={event}
        isExpanded={isSheetExpanded}
        isCompassOn={options.isCompassOn}
        previewedFindId={selectedMarker?.id ?? null}
        onExpandedChange={setIsSheetExpanded}
        onHeightChange={setSheetHeight}
        onPreviewClose={() => selectFind(null)}
        onRecordingStart={() => {
          camera.applyFollowDefault();
          setPressedPassId(null);
          setIsSheetExpanded(false);
        }}
      >
        <SheetDetails
          event={event}
          drawnPassId={drawnPass?.id ?? null}
          onPassPress={passId =>
            setPressedPassId(passId === pressedPassId ? null : passId)
          }
        >
          <MapLegend
            land={land}
            hasOtherCoverage={otherEventLayers.length > 0}
            hasEarlierFinds={hasEarlierFinds}
            options={options}
            onChange={updateOptions}
          />
        </SheetDetails>
      </EventSheet>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  banner: { borderWidth: 1, borderColor: theme.divider },
}));
