import { memo, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import type { Point } from '../../geometry/mercator';
import {
  commonStyles,
  FLOATING_SHADOW,
  MAP_COLORS,
  SIZES,
} from '../../stylesheets/theme';
import { PlusIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { MIN_DRAG_DISTANCE_DP, toCoordinate } from './camera';
import type { MapLayout } from './camera';
import type { CameraController } from './camera-controller';
import { layOutHandles } from './handle-layout';
import type { PositionedHandle } from './handle-layout';
import type { MapHandleProps } from './map-view-props';
import { getAnchorStyle } from './MapSymbols';

type DragListener = (key: string, point: Point, isFinal: boolean) => void;

type HandleProps = {
  handle: PositionedHandle;
  onPress: (key: string) => void;
  onDrag: DragListener;
};

const Handle = memo(({ handle, onPress, onDrag }: HandleProps) => {
  const [dragPoint, setDragPoint] = useState<Point | null>(null);
  const touchRef = useRef({ x: 0, y: 0, isDrag: false });
  // Window coordinates, because the view moves with the finger.
  const moveHandle = useLatestCallback(
    (absoluteX: number, absoluteY: number, isFinal: boolean) => {
      const point = {
        x: handle.point.x + absoluteX - touchRef.current.x,
        y: handle.point.y + absoluteY - touchRef.current.y,
      };
      touchRef.current.isDrag = true;
      setDragPoint(isFinal ? null : point);
      onDrag(handle.key, point, isFinal);
    },
  );
  const [gesture] = useState(() =>
    Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE_DP)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        touchRef.current = { x: absoluteX, y: absoluteY, isDrag: false };
      })
      .onUpdate(({ absoluteX, absoluteY }) =>
        moveHandle(absoluteX, absoluteY, false),
      )
      .onEnd(({ absoluteX, absoluteY }) => {
        moveHandle(absoluteX, absoluteY, true);
        // Deferred past the press that releasing the handle can also produce.
        setTimeout(() => (touchRef.current.isDrag = false));
      }),
  );
  const isMidpoint = handle.type === 'midpoint' && !dragPoint;
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={getAnchorStyle(dragPoint ?? handle.point)}
      >
        <Touchable
          aria-label={handle.label}
          style={[commonStyles.centered, styles.target]}
          onPress={() => !touchRef.current.isDrag && onPress(handle.key)}
        >
          <View
            style={[
              commonStyles.centered,
              isMidpoint ? styles.midpoint : styles.corner,
              (handle.isSelected || dragPoint) && styles.selected,
            ]}
          >
            {isMidpoint && (
              <PlusIcon size={12} strokeWidth={3} color={MAP_COLORS.cluster} />
            )}
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
});

type Props = MapHandleProps & {
  controller: CameraController;
  layout: MapLayout;
};

/**
 * Views above the surface, because the provider's markers are dragged only after a long press.
 * They are hidden during a map gesture, in which they would lag behind the provider's map.
 */
export const MapHandles = ({
  handles,
  controller,
  layout,
  ...props
}: Props): ReactElement[] => {
  const isGestureActive = useStore(
    controller.gestureStore,
    gesture => gesture !== null,
  );
  const camera = useStore(controller.store, state =>
    isGestureActive ? null : state,
  );
  // The layout is frozen during a drag, so the dragged view stays mounted whatever `handles` becomes.
  const [frozenHandles, setFrozenHandles] = useState<PositionedHandle[] | null>(
    null,
  );
  const shownHandles = useMemo(
    () =>
      frozenHandles ??
      (camera && handles
        ? layOutHandles(handles, camera, layout).reverse()
        : []),
    [camera, frozenHandles, handles, layout],
  );
  const handlePress = useLatestCallback((key: string) => {
    controller.stopFitting();
    props.onHandlePress?.(key);
  });
  const handleDrag = useLatestCallback<DragListener>((key, point, isFinal) => {
    controller.stopFitting();
    setFrozenHandles(
      isFinal
        ? null
        : (frozenHandles ??
            shownHandles.filter(
              handle => handle.type === 'corner' || handle.key === key,
            )),
    );
    (isFinal ? props.onHandleDragEnd : props.onHandleDrag)?.(
      key,
      toCoordinate(point, controller.store.getState(), layout),
    );
  });
  return shownHandles.map(handle => (
    <Handle
      key={handle.key}
      handle={handle}
      onPress={handlePress}
      onDrag={handleDrag}
    />
  ));
};

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  corner: {
    width: 22,
    height: 22,
    borderRadius: 15,
    borderWidth: 3,
    borderColor: MAP_COLORS.cluster,
    backgroundColor: MAP_COLORS.markerRing,
    boxShadow: FLOATING_SHADOW,
  },
  midpoint: {
    width: 18,
    height: 18,
    borderRadius: 9,
    backgroundColor: MAP_COLORS.markerRing,
    boxShadow: FLOATING_SHADOW,
  },
  selected: {
    width: 30,
    height: 30,
    backgroundColor: MAP_COLORS.selectedMarkerRing,
  },
});
