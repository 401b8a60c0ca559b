import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles, createThemedStyles } from '../../stylesheets/theme';
import { ChevronLeftIcon } from '../generic/icons';
import { useAppNavigation } from '../navigation';
import { RecordingBar } from '../recording/RecordingBar';
import { MapButton } from './MapButton';

type Props = {
  /** The event whose map this is, which needs no recording bar. */
  openEventId?: string;
  banner?: ReactNode;
  onHeightChange: (heightDp: number) => void;
  /** The title chip. */
  children: ReactNode;
};

/** The top of a full-screen map: status bar, recording bar, Back, title and banner. */
export const MapHeader = ({
  openEventId,
  banner,
  onHeightChange,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useColorScheme() === 'dark';
  return (
    <View
      style={styles.header}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report an empty frame.
        if (layout.height > 0) {
          onHeightChange(Math.ceil(layout.height));
        }
      }}
    >
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <RecordingBar openEventId={openEventId} />
      <View style={styles.content}>
        <View style={commonStyles.row}>
          <MapButton
            label={t('common.back')}
            icon={ChevronLeftIcon}
            onPress={() => navigation.goBack()}
          />
          {children}
        </View>
        {banner}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  statusBarBackground: { backgroundColor: theme.mapLabel },
  content: { gap: 8, padding: 12, paddingBottom: 0, pointerEvents: 'box-none' },
}));
