import { compact } from 'es-toolkit/array';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FindListItem } from '../../models/find';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import {
  formatFindNumber,
  getFindName,
  getFindTitle,
} from '../../translation/find-name';
import { formatDate } from '../../translation/locale-formats';
import { AppText, Caption } from '../generic/AppText';
import { Touchable } from '../generic/Touchable';
import { useIsNarrow } from '../generic/use-is-narrow';
import { PhotoImage } from '../photos/PhotoImage';
import { MarkerDisc } from './MarkerDisc';

const THUMBNAIL_SIZE_DP = 48;
const NOTES_START_PATTERN = /^.{0,100}/u;

type Props = {
  find: FindListItem;
  isLandShown?: boolean;
  isInDialog?: boolean;
  onPress: (findId: string) => void;
};

export const FindRow = memo(
  ({ find, isLandShown, isInDialog, onPress }: Props): ReactElement => {
    const styles = useStyles();
    // Beside the name, the number leaves the full width to the lines below.
    const isNumberInline = useIsNarrow() || isInDialog || isLandShown;
    const notesStart = find.notes
      ?.replace(/\s+/g, ' ')
      .match(NOTES_START_PATTERN)?.[0];
    const origin = compact([
      formatDate(new Date(find.foundAt)),
      isLandShown && find.landName,
      find.eventName,
    ]).join(' · ');
    const marker = (
      <MarkerDisc
        markerColor={find.markerColor}
        markerIcon={find.markerIcon}
        size={THUMBNAIL_SIZE_DP}
      />
    );
    const numberPill = (
      <View style={styles.number}>
        <AppText variant="badge" color="accent" maxFontSizeMultiplier={1.3}>
          {formatFindNumber(find.findNumber)}
        </AppText>
      </View>
    );
    return (
      <Touchable
        aria-label={compact([getFindTitle(find), notesStart, origin]).join(
          ', ',
        )}
        style={[styles.row, !isInDialog && styles.inset]}
        onPress={() => onPress(find.id)}
      >
        {find.photoLocalUri === null ? (
          marker
        ) : (
          <PhotoImage
            localUri={find.photoLocalUri}
            fallback={marker}
            resizeMethod="resize"
            style={styles.photo}
          />
        )}
        <View style={commonStyles.fill}>
          <View style={commonStyles.row}>
            <AppText
              variant="strong"
              numberOfLines={2}
              style={commonStyles.fill}
            >
              {getFindName(find)}
            </AppText>
            {isNumberInline && numberPill}
          </View>
          {notesStart !== undefined && (
            <Caption numberOfLines={1}>{notesStart}</Caption>
          )}
          <Caption numberOfLines={2}>{origin}</Caption>
        </View>
        {!isNumberInline && numberPill}
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.divider,
  },
  inset: { paddingHorizontal: SIZES.screenPadding },
  photo: {
    width: THUMBNAIL_SIZE_DP,
    height: THUMBNAIL_SIZE_DP,
    borderRadius: SIZES.radius,
    backgroundColor: theme.panel,
  },
  number: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 999,
    backgroundColor: theme.panel,
  },
}));
