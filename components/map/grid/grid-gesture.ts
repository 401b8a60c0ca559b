import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture, TapGesture } from 'react-native-gesture-handler';
import type { Point } from '../../../geometry/mercator';
import { MIN_DRAG_DISTANCE_DP } from '../camera';

export type GridGestureEvent =
  | { type: 'start' }
  | { type: 'end'; isPinch: boolean }
  | { type: 'pan'; offset: Point }
  | { type: 'zoom'; scale: number; focus: Point }
  | { type: 'press' | 'long-press'; point: Point };

type GridGestures = {
  /** For the whole map, markers included. */
  mapGesture: ComposedGesture;
  /** For the ground beneath the markers. */
  tapGesture: TapGesture;
  /** True until just after a gesture, whose release can also press the marker that it began on. */
  isGestureActive: () => boolean;
};

/** Pan and pinch share one `start` and one `end`, however their touches overlap. */
export const createGridGestures = (
  emitEvent: (event: GridGestureEvent) => void,
): GridGestures => {
  let activeCount = 0;
  let isPinch = false;
  let isActive = false;
  const releaseGesture = (): void => {
    setTimeout(() => (isActive = activeCount > 0));
  };
  const handleStart = ({
    numberOfPointers,
  }: {
    numberOfPointers: number;
  }): void => {
    isPinch = (activeCount > 0 && isPinch) || numberOfPointers > 1;
    isActive = true;
    activeCount += 1;
    if (activeCount === 1) {
      emitEvent({ type: 'start' });
    }
  };
  const handleEnd = (): void => {
    activeCount -= 1;
    if (activeCount === 0) {
      emitEvent({ type: 'end', isPinch });
      releaseGesture();
    }
  };

  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE_DP)
    .averageTouches(true)
    .onStart(handleStart)
    .onChange(({ changeX, changeY }) =>
      emitEvent({ type: 'pan', offset: { x: changeX, y: changeY } }),
    )
    .onEnd(handleEnd);
  const pinch = Gesture.Pinch()
    .onStart(handleStart)
    .onChange(({ scaleChange, focalX, focalY }) =>
      emitEvent({
        type: 'zoom',
        scale: scaleChange,
        focus: { x: focalX, y: focalY },
      }),
    )
    .onEnd(handleEnd);
  const longPress = Gesture.LongPress()
    .onStart(({ x, y }) => {
      isActive = true;
      emitEvent({ type: 'long-press', point: { x, y } });
    })
    .onEnd(releaseGesture);

  return {
    mapGesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress),
    tapGesture: Gesture.Tap().onStart(({ x, y }) =>
      emitEvent({ type: 'press', point: { x, y } }),
    ),
    isGestureActive: () => isActive,
  };
};
