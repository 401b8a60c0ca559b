import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { EventDetail } from '../../models/read-models';
import {
  commonStyles,
  createThemedStyles,
  FLOATING_SHADOW,
  SIZES,
} from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import { ChevronLeftIcon, MapPinPlusIcon } from '../generic/icons';
import { LocationAccessBanner } from '../location/LocationAccessBanner';
import { RecordingBar } from '../recording/RecordingBar';
import { RecordingNotices } from '../recording/RecordingNotices';
import { MapButton } from '../map/MapButton';
import { useAppNavigation } from '../navigation';
import { TitleChip } from '../recording/TitleChip';

export const TITLE_BAR_HEIGHT_DP = 68;

const ForegroundOnlyBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <Banner
      message={t('location.foregroundOnly')}
      action={{
        label: t('common.openSettings'),
        onPress: location.openDeviceSettings,
      }}
      onDismiss={() => setIsDismissed(true)}
      style={styles.banner}
    />
  );
};

type Props = {
  event: EventDetail;
  /** Height of the sheet. */
  bottomDp: number;
  areButtonsHidden: boolean;
  /** The map's round buttons. */
  children: ReactNode;
};

/** Everything that floats between the top of the screen and the sheet. */
export const MapControls = ({
  event,
  bottomDp,
  areButtonsHidden,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useColorScheme() === 'dark';
  const isForegroundOnly = useStore(
    useServices().recording.store,
    ({ activeRecording }) =>
      activeRecording?.eventId === event.id &&
      activeRecording.trackingMode === 'foreground',
  );
  return (
    <View style={[styles.controls, { bottom: bottomDp }]}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <RecordingBar openEventId={event.id} />
      <View style={styles.content}>
        <View style={commonStyles.row}>
          <MapButton
            label={t('common.back')}
            icon={ChevronLeftIcon}
            onPress={() => navigation.goBack()}
          />
          <TitleChip event={event} />
        </View>
        <ScrollView style={styles.banners} bounces={false}>
          <RecordingNotices
            openEventId={event.id}
            bannerStyle={styles.banner}
          />
          <LocationAccessBanner style={styles.banner} />
          {isForegroundOnly && <ForegroundOnlyBanner />}
        </ScrollView>
        {!areButtonsHidden && (
          <>
            <View style={styles.buttons}>{children}</View>
            <Button
              label={t('finds.add')}
              icon={MapPinPlusIcon}
              onPress={() =>
                navigation.navigate('FindForm', { eventId: event.id })
              }
              style={styles.addFind}
            />
          </>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  controls: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  statusBarBackground: { backgroundColor: theme.mapLabel },
  content: { flex: 1, padding: 12, pointerEvents: 'box-none' },
  // Wraps into a row when banners leave too little height for a column.
  buttons: {
    flex: 1,
    minHeight: 52,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: 10,
    pointerEvents: 'box-none',
  },
  banners: { flexGrow: 0, marginBottom: 10 },
  banner: { marginTop: 8, borderWidth: 1, borderColor: theme.divider },
  addFind: {
    marginTop: 10,
    boxShadow: FLOATING_SHADOW,
    alignSelf: 'flex-end',
    minHeight: SIZES.recordingControl,
    paddingHorizontal: 20,
    borderRadius: SIZES.recordingControl / 2,
  },
}));
