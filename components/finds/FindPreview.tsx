import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { FindDetail } from '../../models/find';
import { getGridReference } from '../../models/grid-reference';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { getFindTitle } from '../../translation/find-name';
import { formatDate } from '../../translation/locale-formats';
import { useUnits } from '../app/app-context';
import { ShareFindButton } from '../exchange/ShareFindButton';
import { AppText, Caption, Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { IconButton } from '../generic/IconButton';
import { PencilIcon, XIcon } from '../generic/icons';
import { useAppNavigation } from '../navigation';
import { PhotoStrip } from '../photos/PhotoStrip';
import { FindDirection } from './FindDirection';
import { MarkerDisc } from './MarkerDisc';
import { formatFindPosition } from './position-text';
import { useFind } from './use-find';

/** Of the window. Longer content scrolls, so that the map stays usable. */
const MAX_BODY_HEIGHT_FRACTION = 0.27;

const PositionPanel = ({
  find,
  isCompassOn,
}: {
  find: FindDetail;
  isCompassOn: boolean;
}): ReactElement => {
  const styles = useStyles();
  const units = useUnits();
  const gridReference = getGridReference(find);
  return (
    <View style={styles.panel}>
      <FindDirection target={find} isCompassOn={isCompassOn} />
      <View style={commonStyles.shrink}>
        {gridReference !== null && (
          <AppText selectable variant="strong" maxFontSizeMultiplier={1.3}>
            {gridReference}
          </AppText>
        )}
        <Caption selectable maxFontSizeMultiplier={1.3}>
          {formatFindPosition(find, find, units)}
        </Caption>
      </View>
    </View>
  );
};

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
  const styles = useStyles();
  const navigation = useAppNavigation();
  const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_FRACTION;
  const { data: find, isError } = useFind(findId);
  return (
    <>
      <View style={styles.header}>
        {find && (
          <MarkerDisc
            markerColor={find.markerColor}
            markerIcon={find.markerIcon}
            size={44}
          />
        )}
        <View style={commonStyles.fill}>
          {find ? (
            <>
              <Heading color="text" maxFontSizeMultiplier={1.3}>
                {getFindTitle(find)}
              </Heading>
              <Caption numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {`${formatDate(new Date(find.foundAt), 'dateAndTime')} · ${find.eventName}`}
              </Caption>
            </>
          ) : (
            <Caption>
              {t(isError ? 'errors.readTitle' : 'common.loading')}
            </Caption>
          )}
        </View>
        <IconButton
          label={t('common.close')}
          icon={XIcon}
          color="secondaryText"
          onPress={onClose}
        />
      </View>
      {find && (
        <>
          <ScrollView
            tabIndex={0}
            persistentScrollbar
            style={[styles.body, { maxHeight }]}
            contentContainerStyle={styles.bodyContent}
          >
            <PositionPanel find={find} isCompassOn={isCompassOn} />
            {find.notes !== null && <AppText selectable>{find.notes}</AppText>}
            <PhotoStrip photos={find.photos} />
          </ScrollView>
          <View style={commonStyles.row}>
            <Button
              label={t('common.edit')}
              icon={PencilIcon}
              variant="outline"
              onPress={() =>
                navigation.navigate('FindForm', {
                  eventId: find.eventId,
                  findId,
                })
              }
              style={commonStyles.fill}
            />
            <ShareFindButton find={find} style={commonStyles.fill} />
          </View>
        </>
      )}
    </>
  );
};

const useStyles = createThemedStyles(theme => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 14,
    marginRight: -10,
  },
  body: { flexGrow: 0 },
  bodyContent: { gap: 10 },
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
    backgroundColor: theme.panel,
  },
}));
