import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_INTERVAL_MS = 600;
export const DOUBLE_TAP_RADIUS_DP = 24;

export type PagePoint = { pageX: number; pageY: number };

/** The center of the area in which `DoubleTapBoundary` absorbs touches. */
export const blockedPointStore = createStore<PagePoint | null>(() => null);

let latestTouch: PagePoint | null = null;
let latestPress: (PagePoint & { timeMs: number }) | null = null;
let unblockTimeoutId: ReturnType<typeof setTimeout> | undefined;

export const getLatestTouch = (): PagePoint | null => latestTouch;

export const setLatestTouch = ({ pageX, pageY }: PagePoint): void => {
  latestTouch = { pageX, pageY };
};

/** Absorbs a second tap at the latest touch. For a native view's press, which has no touch event. */
export const blockSecondTap = (): void => {
  if (latestTouch) {
    blockedPointStore.setState(latestTouch, true);
    clearTimeout(unblockTimeoutId);
    unblockTimeoutId = setTimeout(
      () => blockedPointStore.setState(null, true),
      DOUBLE_TAP_INTERVAL_MS,
    );
  }
};

/**
 * False for the second tap of a double tap. It compares the events' own times, so it also holds
 * when both taps were queued behind a JavaScript task. A press with `isRepeatable` blocks no later one.
 */
export const acceptPress = (
  event: GestureResponderEvent | undefined,
  isRepeatable = false,
): boolean => {
  // A keyboard or a screen reader reports no coordinates, or zeros.
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) {
    return true;
  }
  const { pageX, pageY } = event.nativeEvent;
  const timeMs = event.nativeEvent.timestamp ?? event.timeStamp;
  if (
    latestPress &&
    Math.abs(timeMs - latestPress.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - latestPress.pageX, pageY - latestPress.pageY) <
      DOUBLE_TAP_RADIUS_DP
  ) {
    return false;
  }
  if (!isRepeatable) {
    latestPress = { pageX, pageY, timeMs };
    setLatestTouch(latestPress);
    blockSecondTap();
  }
  return true;
};
