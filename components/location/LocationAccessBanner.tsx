import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { isAccessBlocked } from './location-hooks';

/** Says why location is blocked; renders nothing otherwise. */
export const LocationAccessBanner = ({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null => {
  const { t } = useTranslation();
  const { location } = useServices();
  const access = useStore(location.store, state => state.access);
  return isAccessBlocked(access) ? (
    <Banner
      message={t(`location.${access}`)}
      action={{
        label: t('common.openSettings'),
        onPress: location.openDeviceSettings,
      }}
      style={style}
    />
  ) : null;
};
