import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StatusBar, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SwiperFlatList } from 'react-native-swiper-flatlist';
import type { DraftPhoto } from '../../models';
import { commonStyles, createThemedStyles } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { AppText } from '../generic/AppText';
import { IconButton } from '../generic/IconButton';
import { ChevronLeftIcon, ChevronRightIcon, XIcon } from '../generic/icons';

type Props = {
  photos: DraftPhoto[];
  initialIndex: number;
  onClose: () => void;
};

export const PhotoViewer = ({
  photos,
  initialIndex,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { finds } = useServices();
  const insets = useSafeAreaInsets();
  const swiperRef = useRef<SwiperFlatList>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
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
      <View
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
                <Image
                  aria-label={getPhotoLabel(index)}
                  source={{ uri: finds.getPhotoUri(item.localUri) }}
                  resizeMode="contain"
                  style={{ width: frame.width, height: frame.height }}
                />
              )}
            />
          )}
        </View>
        <View style={styles.pager}>
          <IconButton
            label={t('photos.previous')}
            icon={ChevronLeftIcon}
            color="onPrimary"
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <AppText color="onPrimary">{getPhotoLabel(currentIndex)}</AppText>
          <IconButton
            label={t('photos.next')}
            icon={ChevronRightIcon}
            color="onPrimary"
            disabled={currentIndex === photos.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles(theme => ({
  viewer: { flex: 1, backgroundColor: theme.viewerBackground },
  close: { alignSelf: 'flex-end', margin: 4 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
  },
}));
