import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';

/** Also reports an interrupted recording, since a form hides the recording notices. */
export const RestoredDraftBanner = (): ReactElement => {
  const { t } = useTranslation();
  const interruption = useStore(
    useServices().recording.store,
    state => state.interruption,
  );
  return (
    <Banner
      title={t('finds.restoredTitle')}
      message={
        interruption
          ? t('finds.recordingStopped', { name: interruption.eventName })
          : t('finds.restoredMessage')
      }
    />
  );
};
