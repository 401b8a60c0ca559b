import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import type { Pass, SearchEvent } from '../../models';
import type { PassKey } from '../../services/events/types';
import { i18n } from '../../translation';
import { formatSwath } from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { useChoosers } from '../events/use-choosers';
import { useReportFailure } from '../forms/failure-messages';
import { useConfirmedAction } from '../forms/use-confirmed-action';
import { useShowDialog } from '../generic/DialogProvider';
import { useAppNavigation, useOpenEventMap } from '../navigation';

const MOVE_FAILURE = {
  title: i18n.t('passes.moveFailed'),
  description: 'move the pass',
};

/** The returned function asks for another event, then for confirmation, and moves a pass of `event`. */
export const useMovePass = (event: SearchEvent): ((pass: Pass) => void) => {
  const { t } = useTranslation();
  const { passes } = useServices();
  const units = useUnits();
  const navigation = useAppNavigation();
  const openEventMap = useOpenEventMap();
  const showDialog = useShowDialog();
  const confirmAction = useConfirmedAction();
  const reportFailure = useReportFailure();
  const { chooseEvent } = useChoosers();

  const moveToEvent = async (
    pass: Pass,
    target: SearchEvent,
  ): Promise<void> => {
    const count = await passes.countPassFinds(pass);
    const isMoved = await confirmAction({
      title: t('passes.moveTitle', { name: target.name }),
      message: compact([
        t('passes.moveMessage', { count }),
        target.swathM !== event.swathM &&
          t('passes.moveSwath', { width: formatSwath(target.swathM, units) }),
      ]).join(' '),
      confirmLabel: t('common.move'),
      runAction: () => passes.movePass(pass, target.id),
      failure: MOVE_FAILURE,
    });
    if (
      isMoved &&
      (await showDialog({
        title: t('common.movedTo', { name: target.name }),
        confirmLabel: t('passes.openEvent'),
      }))
    ) {
      openEventMap({ landId: target.landId, eventId: target.id });
    }
  };

  return pass =>
    chooseEvent({
      title: t('passes.moveChooserTitle', { index: pass.index }),
      landId: event.landId,
      excludedEventId: event.id,
      onChoose: target =>
        moveToEvent(pass, target).catch(error =>
          reportFailure(MOVE_FAILURE, error),
        ),
      onCreate: land =>
        navigation.navigate('EventForm', {
          landId: land.id,
          movedPass: { id: pass.id, eventId: event.id },
        }),
    });
};

/** The returned function reports a failure and never rejects, so that Save creates no second event. */
export const useMovePassToNewEvent = (
  pass: PassKey | undefined,
): ((eventId: string) => Promise<string>) => {
  const { passes } = useServices();
  const reportFailure = useReportFailure();
  return async eventId => {
    if (pass) {
      await passes
        .movePass(pass, eventId)
        .catch(error => reportFailure(MOVE_FAILURE, error));
    }
    return eventId;
  };
};
