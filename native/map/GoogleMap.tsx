import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { Camera, Details, Region } from 'react-native-maps';
import {
  CAMERA_ANIMATION_MS,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../components/map/camera';
import type { MapCamera } from '../../components/map/camera';
import type { MapSurfaceProps } from '../../components/map/map-surface';
import { logError } from '../../services/errors';
import { fromLatLng, toLatLng } from './coordinates';
import { GoogleClusters, GooglePin, GooglePosition } from './GoogleMarkers';
import { GoogleLayers } from './GoogleShapes';

/** Omits absent keys: the native side reads every key that is present. */
const toNativeCamera = ({
  center,
  zoom,
  headingDeg,
}: Partial<MapCamera>): Partial<Camera> => ({
  ...(center && { center: toLatLng(center) }),
  ...(zoom !== undefined && { zoom }),
  ...(headingDeg !== undefined && { heading: headingDeg }),
});

/** react-native-maps with the Google provider. Mounting it without an API key crashes the app. */
export const GoogleMap = ({
  ref,
  layout,
  overlays,
  ...props
}: MapSurfaceProps): ReactElement => {
  const isDark = useColorScheme() === 'dark';
  const mapRef = useRef<NativeMapView>(null);
  const movementRef = useRef({
    count: 0,
    jumpCount: 0,
    isGesture: false,
    isPinch: false,
    isReadingCamera: false,
  });
  const [initialCamera] = useState(
    () => ({ ...toNativeCamera(props.initialCamera), pitch: 0 }) as Camera,
  );
  const mapPadding = useMemo(
    () => ({ ...layout.padding, left: 0, right: 0 }),
    [layout.padding],
  );

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (changes, isAnimated) => {
        if (isAnimated) {
          mapRef.current?.animateCamera(toNativeCamera(changes), {
            duration: CAMERA_ANIMATION_MS,
          });
        } else {
          movementRef.current.jumpCount += 1;
          // `animateCamera` reads a duration of 0 as 500 ms.
          mapRef.current?.setCamera(toNativeCamera(changes));
        }
      },
    }),
    [],
  );

  // Region events carry neither zoom nor heading.
  const reportCamera = async (): Promise<void> => {
    movementRef.current.isReadingCamera = true;
    const { jumpCount } = movementRef.current;
    const camera = await mapRef.current?.getCamera().catch(error => {
      // A rejection is expected once the map has been unmounted.
      if (mapRef.current) {
        logError('read the camera', error);
      }
    });
    movementRef.current.isReadingCamera = false;
    // A camera that was read before the latest jump would undo it.
    if (
      camera?.zoom !== undefined &&
      jumpCount === movementRef.current.jumpCount
    ) {
      props.onCameraChange({
        center: fromLatLng(camera.center),
        zoom: camera.zoom,
        headingDeg: camera.heading,
      });
    }
  };

  const handleMovementStart = (
    _region: Region,
    { isGesture }: Details,
  ): void => {
    movementRef.current.count += 1;
    if (isGesture && !movementRef.current.isGesture) {
      movementRef.current.isGesture = true;
      props.onGestureStart();
    }
  };

  const handleMovement = (): void => {
    if (!movementRef.current.isReadingCamera) {
      reportCamera();
    }
  };

  const handleMovementEnd = async (): Promise<void> => {
    const { count } = movementRef.current;
    await reportCamera();
    if (movementRef.current.isGesture && movementRef.current.count === count) {
      movementRef.current.isGesture = false;
      props.onGestureEnd(movementRef.current.isPinch);
    }
  };

  // iOS ignores the default, `system`. Android reads the value only at mount, and follows the system by default.
  const iosColorScheme = isDark ? 'dark' : 'light';

  return (
    <View
      style={StyleSheet.absoluteFill}
      // Region events do not tell a drag from a pinch at the zoom limit.
      onTouchStart={({ nativeEvent }) => {
        movementRef.current.isPinch = nativeEvent.touches.length > 1;
      }}
    >
      <NativeMapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        mapType={props.mapStyle}
        userInterfaceStyle={Platform.OS === 'ios' ? iosColorScheme : undefined}
        mapPadding={mapPadding}
        paddingAdjustmentBehavior="never"
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        onMapReady={props.onReady}
        onRegionChangeStart={handleMovementStart}
        onRegionChange={handleMovement}
        onRegionChangeComplete={handleMovementEnd}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            props.onPress(fromLatLng(nativeEvent.coordinate));
          }
        }}
        onLongPress={({ nativeEvent }) =>
          props.onLongPress(fromLatLng(nativeEvent.coordinate))
        }
      >
        <GoogleLayers layers={overlays.layers} />
        <GoogleClusters clusters={overlays.clusters} onPress={props.onPress} />
        {overlays.position && (
          <GooglePosition
            position={overlays.position}
            onPress={props.onPress}
          />
        )}
        {overlays.pin && (
          <GooglePin {...overlays.pin} onPress={props.onPress} />
        )}
      </NativeMapView>
    </View>
  );
};
