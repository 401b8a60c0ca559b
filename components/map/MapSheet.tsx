import { clamp } from 'es-toolkit/math';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';
import { Touchable } from '../generic/Touchable';

/** The collapsed height until it has been measured. */
export const ESTIMATED_SHEET_HEIGHT_DP = 188;
export const SHEET_ANIMATION_MS = 180;

const DETAILS_HEIGHT_FRACTION = 0.36;
const MAX_DETAILS_HEIGHT_DP = 330;
const HANDLE_HEIGHT_DP = 28;
/** A released drag is judged by where its velocity would carry it in this time. */
const FLING_DURATION_S = 0.2;

type Props = {
  isExpanded?: boolean;
  onExpandedChange?: (isExpanded: boolean) => void;
  /** Receives the height at which the sheet comes to rest. */
  onHeightChange: (heightDp: number) => void;
  /** Revealed by expanding. Without it, the sheet is fixed. */
  details?: ReactNode;
  maxDetailsHeightDp?: number;
  /** The handle's accessible name in its current state. */
  handleLabel?: string;
  children: ReactNode;
};

/** The bottom of a full-screen map. `children` keep their natural height, so no control is cut off. */
export const MapSheet = ({
  isExpanded = false,
  onExpandedChange,
  onHeightChange,
  details,
  maxDetailsHeightDp = MAX_DETAILS_HEIGHT_DP,
  handleLabel,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeightDp, setHeaderHeightDp] = useState(
    ESTIMATED_SHEET_HEIGHT_DP,
  );
  const [isDragging, setIsDragging] = useState(false);
  const [revealedHeight] = useState(() => new Animated.Value(0));
  const detailsHeightDp = Math.min(
    maxDetailsHeightDp,
    Math.round(useWindowDimensions().height * DETAILS_HEIGHT_FRACTION),
  );
  const isExpandable = Boolean(details);
  const restingHeightDp = isExpandable && isExpanded ? detailsHeightDp : 0;

  useEffect(
    () => onHeightChange(headerHeightDp + restingHeightDp + insets.bottom),
    [headerHeightDp, insets.bottom, onHeightChange, restingHeightDp],
  );
  useEffect(() => {
    revealedHeight.stopAnimation(heightDp => {
      if (!isDragging && heightDp !== restingHeightDp) {
        Animated.timing(revealedHeight, {
          toValue: restingHeightDp,
          duration: SHEET_ANIMATION_MS,
          useNativeDriver: false,
        }).start();
      }
    });
  }, [isDragging, restingHeightDp, revealedHeight]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isExpandable)
        .activeOffsetY([-10, 10])
        .onStart(() => setIsDragging(true))
        .onUpdate(({ translationY }) =>
          revealedHeight.setValue(
            clamp(restingHeightDp - translationY, 0, detailsHeightDp),
          ),
        )
        .onEnd(({ translationY, velocityY }) => {
          onExpandedChange?.(
            restingHeightDp - translationY - velocityY * FLING_DURATION_S >
              detailsHeightDp / 2,
          );
          // Deferred past the press that releasing the handle can also produce.
          setTimeout(() => setIsDragging(false));
        }),
    [
      detailsHeightDp,
      isExpandable,
      onExpandedChange,
      restingHeightDp,
      revealedHeight,
    ],
  );

  return (
    <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
      <GestureDetector gesture={drag}>
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) =>
            setHeaderHeightDp(
              Math.ceil(nativeEvent.layout.height) || headerHeightDp,
            )
          }
        >
          {isExpandable && (
            <Touchable
              aria-label={handleLabel}
              aria-expanded={isExpanded}
              style={styles.handle}
              onPress={
                isDragging ? undefined : () => onExpandedChange?.(!isExpanded)
              }
            >
              <View style={styles.handleBar} />
            </Touchable>
          )}
          <View style={styles.headerContent}>{children}</View>
        </View>
      </GestureDetector>
      <Animated.View style={{ height: revealedHeight }}>
        {(isExpanded || isDragging) && <ScrollView>{details}</ScrollView>}
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: theme.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: { paddingBottom: SIZES.screenPadding },
  headerContent: { gap: 12, paddingHorizontal: SIZES.screenPadding },
  // A full touch target that overlaps the content below it, except a button at either edge.
  handle: {
    zIndex: 1,
    marginHorizontal: SIZES.screenPadding + SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginBottom: HANDLE_HEIGHT_DP - SIZES.touchTarget,
    alignItems: 'center',
  },
  handleBar: {
    width: 40,
    height: 5,
    marginTop: 9,
    borderRadius: 3,
    backgroundColor: theme.fieldBorder,
  },
}));
