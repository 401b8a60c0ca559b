import { useTranslation } from 'react-i18next';
import type { EventOverview, LandOverview } from '../../models/read-models';
import { i18n } from '../../translation';
import { useServices } from '../app/app-context';
import { useReportFailure } from '../forms/failure-messages';
import { useConfirmedAction } from '../forms/use-confirmed-action';
import { useShowDialog } from '../generic/DialogProvider';
import { useAppNavigation } from '../navigation';
import { useChoosers } from './use-choosers';

const MOVE_FAILURE = {
  title: i18n.t('events.moveFailed'),
  description: 'move the event',
};

/** The returned function asks for a land, then for confirmation, and moves `event` there. */
export const useMoveEvent = (event: EventOverview): (() => void) => {
  const { t } = useTranslation();
  const { events } = useServices();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const confirmAction = useConfirmedAction();
  const { chooseLand } = useChoosers();
  const { name } = event;

  const moveToLand = async (land: LandOverview): Promise<void> => {
    const isMoved = await confirmAction({
      title: t('events.moveTitle', { name: land.name }),
      message: t('events.moveMessage', {
        passes: t('counts.passes', { count: event.passCount }),
        finds: t('counts.finds', { count: event.findCount }),
      }),
      confirmLabel: t('common.move'),
      runAction: () => events.moveEvent(event.id, land.id),
      failure: MOVE_FAILURE,
    });
    if (
      isMoved &&
      (await showDialog({
        title: t('common.movedTo', { name: land.name }),
        confirmLabel: t('events.openLand'),
      }))
    ) {
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Lands' },
          { name: 'LandDetail', params: { landId: land.id } },
        ],
      });
    }
  };

  return () =>
    chooseLand({
      title: t('events.moveChooserTitle', { name }),
      excludedLandId: event.landId,
      onChoose: moveToLand,
      onCreate: () =>
        navigation.navigate('LandForm', { movedEventId: event.id }),
    });
};

/** The returned function reports a failure and never rejects, so that Save creates no second land. */
export const useMoveEventToNewLand = (
  eventId: string | undefined,
): ((landId: string) => Promise<string>) => {
  const { events } = useServices();
  const reportFailure = useReportFailure();
  return async landId => {
    if (eventId !== undefined) {
      await events
        .moveEvent(eventId, landId)
        .catch(error => reportFailure(MOVE_FAILURE, error));
    }
    return landId;
  };
};
