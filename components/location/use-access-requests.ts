import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../app/app-context';
import { useShowDialog } from '../generic/DialogProvider';

type AccessRequests = {
  requestForegroundAccess: () => Promise<void>;
  requestBackgroundAccess: () => Promise<void>;
};

/**
 * Stable functions that show the system's location prompts in the form that each store requires.
 * Google Play: a disclosure that can be declined precedes each prompt. Apple: a message before a
 * prompt always leads to it.
 */
export const useAccessRequests = (): AccessRequests => {
  const { t } = useTranslation();
  const { location } = useServices();
  const showDialog = useShowDialog();

  const showDisclosure = (
    permission: 'foreground' | 'background',
  ): Promise<boolean> =>
    showDialog({
      title: t(`disclosure.${permission}Title`),
      message: `${t('disclosure.message')}\n\n${t(`disclosure.${permission}Hint`)}`,
      confirmLabel: t('disclosure.continue'),
      dismissLabel: t('disclosure.decline'),
    });

  const confirmBackgroundPrompt = async (): Promise<boolean> => {
    if (Platform.OS !== 'ios') {
      return showDisclosure('background');
    }
    await showDialog({
      title: t('disclosure.backgroundTitle'),
      message: t('disclosure.iosMessage'),
      dismissLabel: t('disclosure.continue'),
    });
    return true;
  };

  return {
    requestForegroundAccess: useLatestCallback(async () => {
      if (
        location.store.getState().access === 'undetermined' &&
        (Platform.OS === 'ios' || (await showDisclosure('foreground')))
      ) {
        await location.requestForegroundAccess();
      }
    }),
    requestBackgroundAccess: useLatestCallback(async () => {
      if (
        location.store.getState().backgroundAccess !== 'undetermined' ||
        (await confirmBackgroundPrompt())
      ) {
        await location.requestBackgroundAccess();
      } else {
        location.declineBackgroundAccess();
      }
    }),
  };
};
