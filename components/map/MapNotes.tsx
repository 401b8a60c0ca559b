import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { AppText } from '../generic/AppText';

type Props = { hasImagery: boolean; hasReadError: boolean };

/** Says what the map cannot show. */
export const MapNotes = ({
  hasImagery,
  hasReadError,
}: Props): ReactElement[] => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useStore(
    useServices().deviceStore,
    device => device.isOnline,
  );
  return [
    hasReadError && t('map.readError'),
    !isOnline && t('map.offline'),
    isOnline && !hasImagery && t('map.unavailable'),
  ]
    .filter(note => note !== false)
    .map(note => (
      <View key={note} style={styles.note}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {note}
        </AppText>
      </View>
    ));
};

const useStyles = createThemedStyles(theme => ({
  note: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: theme.mapLabel,
  },
}));
