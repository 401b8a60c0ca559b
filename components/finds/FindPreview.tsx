import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../stylesheets/theme';
import { getFindName } from '../../translation/find-name';
import { formatDate } from '../../translation/locale-formats';
import { AppText, Caption, Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { IconButton } from '../generic/IconButton';
import { PencilIcon, XIcon } from '../generic/icons';
import { MarkerDisc } from './MarkerDisc';
import { useServiceQuery } from '../app/queries';
import { useAppNavigation } from '../navigation';
import { PhotoStrip } from '../photos/PhotoStrip';

type Props = { findId: string; onClose: () => void };

export const FindPreview = ({ findId, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: find, isError } = useServiceQuery(
    ['find', findId],
    ({ finds }) => finds.getFind(findId),
  );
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
                {getFindName(find)}
              </Heading>
              <Caption maxFontSizeMultiplier={1.3}>
                {formatDate(new Date(find.foundAt), 'dateAndTime')}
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
          {find.notes !== null && (
            <ScrollView tabIndex={0} style={styles.notes}>
              <AppText selectable>{find.notes}</AppText>
            </ScrollView>
          )}
          <PhotoStrip photos={find.photos} />
          <Button
            label={t('common.edit')}
            icon={PencilIcon}
            variant="outline"
            onPress={() =>
              navigation.navigate('FindForm', { eventId: find.eventId, findId })
            }
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 14,
    marginRight: -10,
  },
  notes: { flexGrow: 0, maxHeight: 78 },
});
