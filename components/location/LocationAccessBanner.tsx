import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { isAccessBlocked } from './location-hooks';

/** Says why location is blocked; null while it is not. */
export const useAccessNotice = (): ComponentProps<typeof Banner> | null => {
  const { t } = useTranslation();
  const { location } = useServices();
  const access = useStore(location.store, state => state.access);
  return isAccessBlocked(access)
    ? {
        message: t(`location.${access}`),
        action: {
          label: t('common.openSettings'),
          onPress: location.openLocationSettings,
        },
      }
    : null;
};

export const LocationAccessBanner = ({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null => {
  const notice = useAccessNotice();
  return notice && <Banner {...notice} style={style} />;
};
