import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture } from 'react-native-gesture-handler';
import type { Point } from '../camera';

export type GridGestureEvent =
  | { type: 'start' | 'end' | 'press' }
  | { type: 'pan'; offset: Point }
  | { type: 'zoom'; scale: number; focus: Point }
  | { type: 'long-press'; point: Point };

/** Pan and pinch share one `start` and one `end`, however their touches overlap. */
export const createGridGesture = (
  emitEvent: (event: GridGestureEvent) => void,
): ComposedGesture => {
  let activeCount = 0;
  const handleStart = (): void => {
    activeCount += 1;
    if (activeCount === 1) {
      emitEvent({ type: 'start' });
    }
  };
  const handleEnd = (): void => {
    activeCount -= 1;
    if (activeCount === 0) {
      emitEvent({ type: 'end' });
    }
  };

  const pan = Gesture.Pan()
    .minDistance(6)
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
  const longPress = Gesture.LongPress().onStart(({ x, y }) =>
    emitEvent({ type: 'long-press', point: { x, y } }),
  );
  const tap = Gesture.Tap().onStart(() => emitEvent({ type: 'press' }));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
};
