import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { useServices } from './app-context';

const CLOCK_POLL_INTERVAL_MS = 250;

/** True while the screen is focused and the app is in the foreground. */
export const useIsVisible = (): boolean => {
  const isFocused = useIsFocused();
  const isAppActive = useStore(
    useServices().deviceStore,
    device => device.isAppActive,
  );
  return isFocused && isAppActive;
};

/** Like `useStore`, but a change causes no render while the screen is hidden. */
export const useVisibleStore = <State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection => {
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (listener: () => void) =>
      isVisible ? store.subscribe(listener) : () => {},
    [isVisible, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
};

/** Derives a primitive from the time, and renders again when it changes on a visible screen. */
export const useClockSelector = <Selection extends string | number | boolean>(
  selector: (nowMs: number) => Selection,
): Selection => {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const [, setRenderCount] = useState(0);
  const selection = selector(clock.getTimeMs());
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const intervalId = setInterval(() => {
      if (selector(clock.getTimeMs()) !== selection) {
        setRenderCount(count => count + 1);
      }
    }, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, isVisible, selection, selector]);
  return selection;
};
