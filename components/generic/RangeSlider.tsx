import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import {
  commonStyles,
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';

const THUMBS = ['start', 'end'] as const;
const THUMB_SIZE_DP = 30;
/** From the edge of the slider to the end of its track. */
const TRACK_INSET_DP = SIZES.screenPadding + THUMB_SIZE_DP / 2;
/** A touch within this distance drags a thumb from where it is. Any other moves it to the finger. */
const GRAB_DISTANCE_DP = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Thumb = (typeof THUMBS)[number];

type Props = {
  limits: Record<Thumb, number>;
  values: Record<Thumb, number>;
  color: string;
  getTexts: (thumb: Thumb) => { label: string; valueText: string };
  /** `value` can be outside `limits` or beyond the other thumb. */
  onChange: (thumb: Thumb, value: number) => void;
  /** A screen reader's increment or decrement. */
  onStep: (thumb: Thumb, stepCount: number) => void;
};

/** Spans the screen's width, all of which is its touch target. */
export const RangeSlider = ({
  limits,
  values,
  color,
  getTexts,
  onChange,
  onStep,
}: Props): ReactElement => {
  const styles = useStyles();
  const [trackWidthDp, setTrackWidthDp] = useState(1);
  const span = limits.end - limits.start || 1;
  const getFraction = (thumb: Thumb): number =>
    (values[thumb] - limits.start) / span;

  const dragRef = useRef<{ thumb: Thumb; offsetDp: number } | null>(null);
  const touchXRef = useRef(0);

  const dragTo = useLatestCallback((x: number) => {
    if (!dragRef.current) {
      const touchX = touchXRef.current;
      const [startX, endX] = THUMBS.map(
        thumb => TRACK_INSET_DP + getFraction(thumb) * trackWidthDp,
      );
      const middleX = (startX + endX) / 2;
      // Of two overlapping thumbs, the direction of the drag selects the one that can move.
      const isOnBoth =
        endX - startX < THUMB_SIZE_DP / 2 &&
        Math.abs(touchX - middleX) < GRAB_DISTANCE_DP;
      const isStart = isOnBoth ? x < touchX : touchX < middleX;
      const offsetDp = touchX - (isStart ? startX : endX);
      dragRef.current = {
        thumb: isStart ? 'start' : 'end',
        offsetDp: Math.abs(offsetDp) < GRAB_DISTANCE_DP ? offsetDp : 0,
      };
    }
    const { thumb, offsetDp } = dragRef.current;
    const fraction = (x - offsetDp - TRACK_INSET_DP) / trackWidthDp;
    onChange(thumb, limits.start + fraction * span);
  });

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .minDistance(2)
          .onBegin(({ x }) => {
            touchXRef.current = x;
            dragRef.current = null;
          })
          .onUpdate(({ x }) => dragTo(x)),
        Gesture.Tap().onStart(({ x }) => dragTo(x)),
      ),
    [dragTo],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.slider}>
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) =>
            setTrackWidthDp(nativeEvent.layout.width)
          }
        >
          <View
            style={[
              styles.selection,
              {
                left: `${100 * getFraction('start')}%`,
                right: `${100 * (1 - getFraction('end'))}%`,
                backgroundColor: color,
              },
            ]}
          />
        </View>
        {THUMBS.map(thumb => {
          const { label, valueText } = getTexts(thumb);
          return (
            <View
              key={thumb}
              accessible
              role="slider"
              aria-label={label}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round(100 * getFraction(thumb))}
              aria-valuetext={valueText}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                onStep(thumb, nativeEvent.actionName === 'increment' ? 1 : -1)
              }
              style={[
                commonStyles.centered,
                styles.thumbFrame,
                { left: TRACK_INSET_DP + getFraction(thumb) * trackWidthDp },
              ]}
            >
              <View style={styles.thumb} />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(theme => ({
  slider: { height: SIZES.touchTarget, justifyContent: 'center' },
  track: {
    height: 8,
    marginHorizontal: TRACK_INSET_DP,
    borderRadius: 4,
    backgroundColor: theme.divider,
  },
  selection: { position: 'absolute', top: 0, bottom: 0 },
  thumbFrame: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginLeft: -SIZES.touchTarget / 2,
  },
  thumb: {
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    borderRadius: THUMB_SIZE_DP / 2,
    borderWidth: 3,
    borderColor: theme.onPrimary,
    backgroundColor: theme.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
