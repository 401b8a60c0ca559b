import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SwiperFlatList } from 'react-native-swiper-flatlist';
import type { DraftPhoto } from '../../models';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
  useTheme,
} from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';
import { Button } from '../generic/Button';
import { DoubleTapBoundary } from '../generic/DoubleTapBoundary';
import { IconButton } from '../generic/IconButton';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  ImageOffIcon,
  MapPinIcon,
  XIcon,
} from '../generic/icons';
import { PhotoImage } from './PhotoImage';

const MissingPhoto = ({ width, height }: LayoutRectangle): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      style={[commonStyles.centered, useStyles().missing, { width, height }]}
    >
      <ImageOffIcon size={48} strokeWidth={1.6} color={useTheme().onPrimary} />
      <AppText color="onPrimary" style={commonStyles.centeredText}>
        {t('photos.missing')}
      </AppText>
    </View>
  );
};

export type PhotoViewerProps = {
  photos: DraftPhoto[];
  initialIndex: number;
  /** A button below the photo at `index`. Pressing it closes the viewer. */
  getPhotoLink?: (index: number) => { label: string; onPress: () => void };
  onClose: () => void;
};

export const PhotoViewer = ({
  photos,
  initialIndex,
  getPhotoLink,
  onClose,
}: PhotoViewerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swiperRef = useRef<SwiperFlatList>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const link = getPhotoLink?.(currentIndex);
  const getPhotoLabel = (index: number): string =>
    t('photos.photo', { number: index + 1, count: photos.length });
  const showPhoto = (index: number): void =>
    swiperRef.current?.scrollToIndex({ index, animated: false });

  return (
    <Modal
      aria-label={t('photos.viewer')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <DoubleTapBoundary
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <IconButton
          label={t('common.close')}
          icon={XIcon}
          color="onPrimary"
          onPress={onClose}
          style={styles.close}
        />
        <View
          style={commonStyles.fill}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          {frame && (
            <SwiperFlatList
              ref={swiperRef}
              data={photos}
              index={initialIndex}
              windowSize={3}
              tabIndex={0}
              getItemLayout={(_photos, index) => ({
                index,
                length: frame.width,
                offset: frame.width * index,
              })}
              onChangeIndex={({ index }) => setCurrentIndex(index)}
              renderItem={({
                item,
                index,
              }: {
                item: DraftPhoto;
                index: number;
              }) => (
                <PhotoImage
                  aria-label={getPhotoLabel(index)}
                  localUri={item.localUri}
                  fallback={<MissingPhoto {...frame} />}
                  resizeMode="contain"
                  style={{ width: frame.width, height: frame.height }}
                />
              )}
            />
          )}
        </View>
        {link && (
          <Button
            label={link.label}
            icon={MapPinIcon}
            onPress={() => {
              onClose();
              link.onPress();
            }}
            style={styles.link}
          />
        )}
        <View style={styles.pager}>
          <IconButton
            label={t('photos.previous')}
            icon={ChevronLeftIcon}
            color="onPrimary"
            isRepeatable
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <AppText color="onPrimary">{getPhotoLabel(currentIndex)}</AppText>
          <IconButton
            label={t('photos.next')}
            icon={ChevronRightIcon}
            color="onPrimary"
            isRepeatable
            disabled={currentIndex === photos.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      </DoubleTapBoundary>
    </Modal>
  );
};

const useStyles = createThemedStyles(theme => ({
  viewer: { backgroundColor: theme.viewerBackground },
  close: { alignSelf: 'flex-end', margin: 4 },
  missing: { gap: 12, padding: 32 },
  link: { marginHorizontal: SIZES.screenPadding, marginTop: 8 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
  },
}));
