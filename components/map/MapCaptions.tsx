import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { createThemedStyles } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { AppText } from '../generic/AppText';
import type { MapCamera } from './camera';
import { ScaleBar } from './ScaleBar';

type Props = {
  cameraStore: StoreApi<MapCamera>;
  bottomDp: number;
  isEmbedded?: boolean;
  hasImagery: boolean;
  hasReadError: boolean;
};

/** The scale bar, below any note about what the map cannot show. */
export const MapCaptions = memo(
  ({ cameraStore, bottomDp, isEmbedded, hasImagery, hasReadError }: Props) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isOnline = useStore(
      useServices().deviceStore,
      device => device.isOnline,
    );
    const notes = [
      hasReadError && t('map.readError'),
      !isOnline && t('map.offline'),
      isOnline && !hasImagery && t('map.unavailable'),
    ].filter(note => note !== false);
    return (
      <View
        style={[
          styles.captions,
          isEmbedded && styles.embeddedCaptions,
          { bottom: bottomDp },
        ]}
      >
        {notes.map(note => (
          <View key={note} style={styles.note}>
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              {note}
            </AppText>
          </View>
        ))}
        <View style={isEmbedded && styles.rightScale}>
          <ScaleBar cameraStore={cameraStore} />
        </View>
      </View>
    );
  },
);

const useStyles = createThemedStyles(theme => ({
  captions: {
    position: 'absolute',
    left: 8,
    right: 8,
    // Keeps the provider's logo visible, as its terms require.
    paddingBottom: 36,
    alignItems: 'flex-start',
    gap: 8,
    pointerEvents: 'none',
  },
  embeddedCaptions: { top: 6 },
  rightScale: { position: 'absolute', right: 0, bottom: 6 },
  note: {
    maxWidth: '80%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: theme.mapLabel,
  },
}));
