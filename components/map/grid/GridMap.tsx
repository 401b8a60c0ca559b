import { useEffect, useImperativeHandle, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G } from 'react-native-svg';
import { createStore, useStore } from 'zustand';
import useLatestCallback from 'use-latest-callback';
import { getMetersPerDp } from '../../../geometry/mercator';
import type { Point } from '../../../geometry/mercator';
import { createThemedStyles, MAP_COLORS } from '../../../stylesheets/theme';
import { panCamera, toCoordinate, toScreenPoint, zoomCamera } from '../camera';
import type { MapCamera } from '../camera';
import type { MapSurfaceProps } from '../map-surface';
import { createGridGestures } from './grid-gesture';
import type { GridGestureEvent } from './grid-gesture';
import { GridLines } from './GridLines';
import { GridMarkers } from './GridMarkers';
import { GridShapesView } from './GridShapesView';

type Props = Omit<MapSurfaceProps, 'onReady'> & {
  /** SVG content beneath the grid, north-up, with the camera's center at (0, 0). */
  renderBackground?: (camera: MapCamera) => ReactNode;
};

/** A map without imagery: every overlay on a grid of known size. Needs no key and no network. */
export const GridMap = ({
  ref,
  layout,
  overlays,
  onCameraChange,
  ...props
}: Props): ReactElement => {
  const styles = useStyles();
  const [cameraStore] = useState(() => createStore(() => props.initialCamera));
  const camera = useStore(cameraStore);
  useEffect(
    () => cameraStore.subscribe(state => onCameraChange(state)),
    [cameraStore, onCameraChange],
  );
  // Never animated: each frame would rasterize the whole SVG again.
  useImperativeHandle(
    ref,
    () => ({ moveCamera: changes => cameraStore.setState(changes) }),
    [cameraStore],
  );

  const handleGesture = useLatestCallback((event: GridGestureEvent): void => {
    switch (event.type) {
      case 'start':
        return props.onGestureStart();
      case 'end':
        return props.onGestureEnd(event.isPinch);
      case 'pan':
        return cameraStore.setState(state =>
          panCamera(state, event.offset, layout),
        );
      case 'zoom':
        return cameraStore.setState(state =>
          zoomCamera(state, event.scale, event.focus, layout),
        );
      case 'press':
        return props.onPress(toCoordinate(event.point, camera, layout));
      case 'long-press':
        return props.onLongPress(toCoordinate(event.point, camera, layout));
    }
  });
  const [gestures] = useState(() => createGridGestures(handleGesture));
  const handleMarkerPress = (point: Point): void => {
    if (!gestures.isGestureActive()) {
      handleGesture({ type: 'press', point });
    }
  };

  const { position } = overlays;
  const center = toScreenPoint(camera.center, camera, layout);
  const positionPoint = position && toScreenPoint(position, camera, layout);
  return (
    <GestureDetector gesture={gestures.mapGesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.map]}>
        <GestureDetector gesture={gestures.tapGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Svg
              width={layout.width}
              height={layout.height}
              style={styles.drawing}
            >
              <G
                transform={`translate(${center.x} ${center.y}) rotate(${-camera.headingDeg})`}
              >
                {props.renderBackground?.(camera)}
                <GridLines
                  camera={camera}
                  radiusDp={Math.ceil(Math.hypot(layout.width, layout.height))}
                />
              </G>
              {positionPoint && (
                <Circle
                  cx={positionPoint.x}
                  cy={positionPoint.y}
                  r={
                    position.accuracyM /
                    getMetersPerDp(position.lat, camera.zoom)
                  }
                  fill={MAP_COLORS.accuracyFill}
                />
              )}
            </Svg>
            <GridShapesView
              camera={camera}
              layout={layout}
              layers={overlays.layers}
            />
          </View>
        </GestureDetector>
        <GridMarkers
          camera={camera}
          layout={layout}
          overlays={overlays}
          onPress={handleMarkerPress}
        />
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(theme => ({
  map: { backgroundColor: theme.mapBackground },
  drawing: { pointerEvents: 'none' },
}));
