import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  commonStyles,
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';
import { Touchable } from '../generic/Touchable';

/** The collapsed height until it has been measured. */
export const ESTIMATED_SHEET_HEIGHT_DP = 196;

const EXPANDED_HEIGHT_FRACTION = 0.62;
const MIN_DETAILS_HEIGHT_DP = 170;
const HANDLE_HEIGHT_DP = 28;

type Props = {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Receives the height of the current snap point. */
  onHeightChange: (heightDp: number) => void;
  /** Revealed by expanding; false makes the sheet fixed. */
  details: ReactElement | false;
  children: ReactNode;
};

export const EventSheet = ({
  isExpanded,
  onExpandedChange,
  onHeightChange,
  details,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeightDp, setContainerHeightDp] = useState(0);
  const [headerHeightDp, setHeaderHeightDp] = useState(
    ESTIMATED_SHEET_HEIGHT_DP,
  );
  const isExpandable = details !== false;

  const snapPoints = useMemo(() => {
    const collapsedDp = headerHeightDp + insets.bottom;
    return [
      collapsedDp,
      Math.max(
        collapsedDp + MIN_DETAILS_HEIGHT_DP,
        Math.round(containerHeightDp * EXPANDED_HEIGHT_FRACTION),
      ),
    ];
  }, [containerHeightDp, headerHeightDp, insets.bottom]);
  const snapIndex = isExpanded ? 1 : 0;
  useEffect(() => sheetRef.current?.snapToIndex(snapIndex), [snapIndex]);
  useEffect(
    () => onHeightChange(snapPoints[snapIndex]),
    [onHeightChange, snapIndex, snapPoints],
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent }) =>
        setContainerHeightDp(nativeEvent.layout.height || containerHeightDp)
      }
    >
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableContentPanningGesture={isExpandable}
        animateOnMount={false}
        handleComponent={null}
        backgroundComponent={null}
        // The default makes the whole sheet one element for VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={styles.sheet}
        onChange={index => onExpandedChange(index === 1)}
      >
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
              aria-label={t(
                isExpanded ? 'map.collapseSheet' : 'map.expandSheet',
              )}
              aria-expanded={isExpanded}
              style={styles.handle}
              onPress={() => onExpandedChange(!isExpanded)}
            >
              <View style={styles.handleBar} />
            </Touchable>
          )}
          <View style={styles.headerContent}>{children}</View>
        </View>
        <BottomSheetScrollView
          style={commonStyles.fill}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          {isExpanded && details}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  container: { pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: theme.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: { paddingBottom: SIZES.screenPadding },
  headerContent: { gap: 12, paddingHorizontal: SIZES.screenPadding },
  // A full touch target that overlaps the figures below it.
  handle: {
    zIndex: 1,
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
