import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../generic/Banner';

export const MarkerErrorBanner = ({
  query,
}: {
  query: UseQueryResult;
}): ReactElement | null => {
  const { t } = useTranslation();
  return query.isError ? (
    <Banner
      severity="error"
      message={t('errors.markers')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  ) : null;
};
