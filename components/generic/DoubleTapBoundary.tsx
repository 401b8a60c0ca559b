import { useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useStore } from 'zustand';
import {
  blockedPointStore,
  DOUBLE_TAP_RADIUS_DP,
  setLatestTouch,
} from './double-tap-guard';
import type { PagePoint } from './double-tap-guard';

/** Not fully transparent: on Android, gesture handlers receive touches through a view with no background. */
const BLOCKER_COLOR = '#80808001';

const observeTouch = ({ nativeEvent }: GestureResponderEvent): boolean => {
  setLatestTouch(nativeEvent);
  return false;
};

/**
 * The root view of the app and of each modal. It covers the point of the latest press, so that a
 * second tap reaches no native view that has appeared there, such as a map, a marker or a text field.
 */
export const DoubleTapBoundary = ({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement => {
  const viewRef = useRef<View>(null);
  const blockedPoint = useStore(blockedPointStore);
  const [origin, setOrigin] = useState<PagePoint>({ pageX: 0, pageY: 0 });
  useLayoutEffect(() => {
    if (blockedPoint) {
      viewRef.current?.measureInWindow((pageX, pageY) =>
        setOrigin({ pageX, pageY }),
      );
    }
  }, [blockedPoint]);
  return (
    <View
      ref={viewRef}
      style={[styles.boundary, style]}
      onStartShouldSetResponderCapture={observeTouch}
    >
      {children}
      {blockedPoint && (
        <View
          style={[
            styles.blocker,
            {
              left: blockedPoint.pageX - origin.pageX - DOUBLE_TAP_RADIUS_DP,
              top: blockedPoint.pageY - origin.pageY - DOUBLE_TAP_RADIUS_DP,
            },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  boundary: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    zIndex: 2,
    width: 2 * DOUBLE_TAP_RADIUS_DP,
    height: 2 * DOUBLE_TAP_RADIUS_DP,
    backgroundColor: BLOCKER_COLOR,
  },
});
