import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { getMetersPerDp } from '../../geometry/mercator';
import { getRoundLength } from '../../models/units';
import { createThemedStyles } from '../../stylesheets/theme';
import { formatQuantity } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { AppText } from '../generic/AppText';
import type { MapCamera } from './camera';

export const MAX_SCALE_LENGTH_DP = 120;
/** Keeps the provider's logo visible, as its terms require. */
const LOGO_HEIGHT_DP = 36;
/** With the logo. It is not measured, because it would then depend on the zoom that it helps to choose. */
export const SCALE_CORNER_SIZE = {
  width: MAX_SCALE_LENGTH_DP,
  height: LOGO_HEIGHT_DP + 12,
};

export const ScaleBar = ({
  cameraStore,
  isEmbedded,
  bottomDp,
}: {
  cameraStore: StoreApi<MapCamera>;
  isEmbedded: boolean;
  bottomDp: number;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const metersPerDp = useStore(cameraStore, ({ center, zoom }) =>
    Number(getMetersPerDp(center.lat, zoom).toPrecision(3)),
  );
  const length = getRoundLength(MAX_SCALE_LENGTH_DP * metersPerDp, useUnits());
  const label = formatQuantity(length);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { length: label })}
      style={[
        styles.container,
        isEmbedded ? styles.embedded : styles.aboveLogo,
        { marginBottom: bottomDp },
      ]}
    >
      <AppText variant="badge" allowFontScaling={false}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: length.lengthM / metersPerDp }]} />
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  aboveLogo: { left: 8, bottom: LOGO_HEIGHT_DP },
  embedded: { right: 8, bottom: 4 },
  container: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    padding: 5,
    paddingTop: 1,
    borderRadius: 6,
    backgroundColor: theme.mapLabel,
  },
  bar: {
    height: 6,
    marginTop: -2,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: theme.text,
  },
}));
