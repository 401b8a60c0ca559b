import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { FindDetail } from '../../models/find';
import { commonStyles } from '../../stylesheets/theme';
import { getFindTitle } from '../../translation/find-name';
import { formatDate } from '../../translation/locale-formats';
import { ShareFindButton } from '../exchange/ShareFindButton';
import { AppText, Caption, Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { IconButton } from '../generic/IconButton';
import { PencilIcon, XIcon } from '../generic/icons';
import { useAppNavigation } from '../navigation';
import { PhotoStrip } from '../photos/PhotoStrip';
import { MarkerDisc } from './MarkerDisc';
import { PositionPanel } from './PositionPanel';
import { useFind } from './use-find';

/** In a lower window, Edit and Share become icons in the header, so that the map keeps its room. */
const MIN_REGULAR_HEIGHT_DP = 660;
/** Each ends halfway through a line of text, which shows that longer notes scroll. */
const NOTES_HEIGHT_DP = { compact: 56, regular: 78 };

const NotesAndPhotos = ({
  notes,
  photos,
  heightDp,
}: Pick<FindDetail, 'notes' | 'photos'> & {
  heightDp: number;
}): ReactElement | null =>
  notes === null && photos.length === 0 ? null : (
    <View style={commonStyles.row}>
      {photos.length > 0 && (
        <View style={notes === null ? commonStyles.fill : styles.photos}>
          <PhotoStrip photos={photos} sizeDp={heightDp} />
        </View>
      )}
      {notes !== null && (
        <ScrollView
          tabIndex={0}
          style={[commonStyles.fill, { maxHeight: heightDp }]}
        >
          <AppText selectable>{notes}</AppText>
        </ScrollView>
      )}
    </View>
  );

type Props = {
  findId: string;
  /** True while the map turns with the heading. */
  isCompassOn?: boolean;
  onClose: () => void;
};

export const FindPreview = ({
  findId,
  isCompassOn = false,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT_DP;
  const { data: find, isError } = useFind(findId);
  const closeButton = (
    <IconButton
      label={t('common.close')}
      icon={XIcon}
      color="secondaryText"
      onPress={onClose}
    />
  );
  if (!find) {
    return (
      <View style={styles.header}>
        <Caption style={commonStyles.fill}>
          {t(isError ? 'errors.readTitle' : 'common.loading')}
        </Caption>
        {closeButton}
      </View>
    );
  }

  const editAction = {
    label: t('common.edit'),
    icon: PencilIcon,
    onPress: () =>
      navigation.navigate('FindForm', { eventId: find.eventId, findId }),
  };
  const dateAndEvent = (
    <Caption numberOfLines={isCompact ? 1 : 2} maxFontSizeMultiplier={1.3}>
      {`${formatDate(new Date(find.foundAt), 'dateAndTime')} · ${find.eventName}`}
    </Caption>
  );
  return (
    <>
      <View>
        <View style={[styles.header, isCompact && styles.compactHeader]}>
          {!isCompact && (
            <View style={styles.marker}>
              <MarkerDisc
                markerColor={find.markerColor}
                markerIcon={find.markerIcon}
                size={44}
              />
            </View>
          )}
          <View style={[commonStyles.fill, isCompact && styles.compactTitle]}>
            <Heading
              color="text"
              variant={isCompact ? 'strong' : 'heading'}
              maxFontSizeMultiplier={1.3}
            >
              {getFindTitle(find)}
            </Heading>
            {!isCompact && dateAndEvent}
          </View>
          {isCompact && (
            <>
              <IconButton {...editAction} />
              <ShareFindButton find={find} isCompact />
            </>
          )}
          {closeButton}
        </View>
        {isCompact && dateAndEvent}
      </View>
      <NotesAndPhotos
        notes={find.notes}
        photos={find.photos}
        heightDp={NOTES_HEIGHT_DP[isCompact ? 'compact' : 'regular']}
      />
      <PositionPanel find={find} isCompassOn={isCompassOn} />
      {!isCompact && (
        <View style={commonStyles.row}>
          <Button {...editAction} variant="outline" style={commonStyles.fill} />
          <ShareFindButton find={find} style={commonStyles.fill} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 14,
    marginRight: -10,
  },
  compactHeader: { marginTop: 4 },
  compactTitle: { paddingVertical: 6 },
  marker: { marginRight: 10 },
  photos: { maxWidth: '40%' },
});
