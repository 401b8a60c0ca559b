import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { formatFindNumber } from '../../translation/find-name';
import { useIsVisible } from '../app/live-state';
import { AppText } from '../generic/AppText';
import { IconButton } from '../generic/IconButton';
import { XIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { MarkerDisc } from './MarkerDisc';
import { useEventFinds } from './use-event-finds';
import { useFind } from './use-find';

/** Long enough to write the number on a bag. */
const DISPLAY_DURATION_MS = 120_000;

type Props = { findId: string; onPress: () => void; onDismiss: () => void };

const FindNumberNotice = ({
  findId,
  onPress,
  onDismiss,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVisible = useIsVisible();
  const find = useFind(findId).data;
  const dismissNotice = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timerId = setTimeout(() => dismissNotice(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [isVisible]);

  return find ? (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Touchable
        aria-label={`${t('finds.savedAs')} ${formatFindNumber(find.findNumber)}`}
        style={[commonStyles.row, styles.find]}
        onPress={onPress}
      >
        <MarkerDisc
          markerColor={find.markerColor}
          markerIcon={find.markerIcon}
        />
        <AppText maxFontSizeMultiplier={1.3}>{t('finds.savedAs')}</AppText>
        <AppText variant="title" color="accent" maxFontSizeMultiplier={1.2}>
          {formatFindNumber(find.findNumber)}
        </AppText>
      </Touchable>
      <IconButton
        label={t('finds.hideNumber')}
        icon={XIcon}
        color="secondaryText"
        onPress={onDismiss}
      />
    </View>
  ) : null;
};

/** Shows a new find's number in the Event map's sheet, and leaves the recording controls in view. */
export const SavedFindNotice = (): ReactElement | null => {
  const { savedFindId, selectFind } = useEventFinds();
  return savedFindId === null ? null : (
    <FindNumberNotice
      findId={savedFindId}
      onPress={() => selectFind(savedFindId)}
      onDismiss={() => selectFind(null)}
    />
  );
};

const useStyles = createThemedStyles(theme => ({
  notice: {
    flexDirection: 'row',
    borderRadius: SIZES.radius,
    backgroundColor: theme.panel,
  },
  find: { flex: 1, paddingLeft: 10 },
}));
