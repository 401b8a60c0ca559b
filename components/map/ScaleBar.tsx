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

export const ScaleBar = ({
  cameraStore,
}: {
  cameraStore: StoreApi<MapCamera>;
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
      style={styles.container}
    >
      <AppText variant="badge" allowFontScaling={false}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: length.lengthM / metersPerDp }]} />
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  container: {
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
