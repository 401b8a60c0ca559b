import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, View } from 'react-native';
import type { DraftPhoto } from '../../models';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
  useTheme,
} from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { XIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { PhotoViewer } from './PhotoViewer';

type Props = { photos: DraftPhoto[]; onRemove?: (photoId: string) => void };

/** A row of thumbnails that open the viewer. Renders nothing without photos. */
export const PhotoStrip = ({
  photos,
  onRemove,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { finds } = useServices();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) {
    return null;
  }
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
              <Image
                source={{ uri: finds.getPhotoUri(item.localUri) }}
                resizeMethod="resize"
                style={[
                  styles.thumbnail,
                  onRemove && styles.removableThumbnail,
                ]}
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
    width: 80,
    height: 80,
    borderRadius: 8,
    backgroundColor: theme.panel,
  },
  removableThumbnail: { width: 100, height: 100 },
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
