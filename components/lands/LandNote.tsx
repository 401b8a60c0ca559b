import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { AppText, Caption } from '../generic/AppText';
import { useShowDialog } from '../generic/DialogProvider';
import { Touchable } from '../generic/Touchable';

/** About two lines on a small phone. */
const MAX_SHORT_NOTE_LENGTH = 80;

/** A long note takes two lines, and opens in a dialog. */
export const LandNote = ({
  name,
  note,
}: {
  name: string;
  note: string;
}): ReactElement => {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  if (note.length <= MAX_SHORT_NOTE_LENGTH && note.split('\n').length <= 2) {
    return <Caption>{note}</Caption>;
  }
  return (
    <Touchable
      style={[commonStyles.row, styles.note]}
      onPress={() => showDialog({ title: name, message: note })}
    >
      <Caption numberOfLines={2} style={commonStyles.fill}>
        {note.replace(/\s+/g, ' ')}
      </Caption>
      <AppText variant="label" color="accent">
        {t('common.showMore')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({ note: { minHeight: SIZES.touchTarget } });
