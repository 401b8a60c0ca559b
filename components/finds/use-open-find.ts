import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../app/app-context';
import { useReportFailure } from '../forms/failure-messages';
import { useAppNavigation } from '../navigation';
import { getRecordingEventId } from './initial-draft';

/** Shows a find on the map of the event that is recording on its land, or else of its own event. */
export const useOpenFind = (): ((findId: string) => Promise<void>) => {
  const { t } = useTranslation();
  const { finds, recording } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useReportFailure();
  return useCallback(
    async findId => {
      Keyboard.dismiss();
      try {
        const find = await finds.getFind(findId);
        if (find) {
          navigation.navigate('EventMap', {
            eventId:
              getRecordingEventId(recording, find.landId) ?? find.eventId,
            findId,
          });
        }
      } catch (error) {
        reportFailure(
          { title: t('errors.readTitle'), description: `read find ${findId}` },
          error,
        );
      }
    },
    [finds, navigation, recording, reportFailure, t],
  );
};
