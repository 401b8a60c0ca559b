import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
  useTheme,
} from '../../stylesheets/theme';
import { ImageOffIcon, XIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import type { PhotoViewerProps } from './PhotoViewer';

type Props = Pick<PhotoViewerProps, 'photos' | 'getPhotoLink'> & {
  sizeDp?: number;
  onRemove?: (photoId: string) => void;
};

/** A row of thumbnails that open the viewer. Renders nothing without photos. */
export const PhotoStrip = ({
  photos,
  getPhotoLink,
  sizeDp = 80,
  onRemove,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) {
    return null;
  }
  const thumbnailStyle = [styles.thumbnail, { width: sizeDp, height: sizeDp }];
  return (
    <View>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <Touchable
              aria-label={t('photos.photo', {
                number: index + 1,
                count: photos.length,
              })}
              onPress={() => setViewerIndex(index)}
            >
              <PhotoImage
                localUri={item.localUri}
                resizeMethod="resize"
                style={thumbnailStyle}
                fallback={
                  <View style={[commonStyles.centered, thumbnailStyle]}>
                    <ImageOffIcon size={28} color={theme.secondaryText} />
                  </View>
                }
              />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t('photos.remove', { number: index + 1 })}
                style={styles.remove}
                onPress={() => onRemove(item.id)}
              >
                <View style={[commonStyles.centered, styles.removeDisc]}>
                  <XIcon size={16} color={theme.onPrimary} />
                </View>
              </Touchable>
            )}
          </View>
        )}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          getPhotoLink={getPhotoLink}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  item: { marginRight: 8 },
  thumbnail: {
    borderRadius: 8,
    backgroundColor: theme.panel,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeDisc: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: theme.scrim,
  },
}));
