import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import type { SearchEvent } from '../../models';
import type { RoundedPass } from '../../models/pass-rounding';
import { useServices, useUnits } from '../app/app-context';
import { useConfirmedAction } from '../forms/use-confirmed-action';
import { useShowDialog } from '../generic/DialogProvider';
import { FolderInputIcon, ScissorsIcon, TrashIcon } from '../generic/icons';
import { useAppNavigation } from '../navigation';
import { formatPassLength, formatPassStart } from './pass-texts';
import { useMovePass } from './use-move-pass';

/** The returned function opens the menu of a pass of `event`. */
export const usePassMenu = (
  event: SearchEvent,
): ((pass: RoundedPass) => void) => {
  const { t } = useTranslation();
  const { passes } = useServices();
  const units = useUnits();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const confirmAction = useConfirmedAction();
  const movePass = useMovePass(event);

  const deletePass = (pass: RoundedPass): Promise<boolean> =>
    confirmAction({
      title: t('passes.deleteTitle', { index: pass.index }),
      message: t('passes.deleteMessage', formatPassLength(pass, units)),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      runAction: () => passes.deletePass(pass),
      failure: {
        title: t('errors.deleteTitle'),
        description: 'delete the pass',
      },
    });

  return pass => {
    const title = t('passes.name', { index: pass.index });
    const isOpen = pass.endedAt === null;
    if (isOpen && event.status === 'recording') {
      showDialog({ title, message: t('passes.recordingMessage') });
      return;
    }
    showDialog({
      title,
      message: isOpen ? t('passes.pausedMessage') : formatPassStart(pass),
      items: compact([
        (pass.pointCount > 0 || pass.trim !== null) && {
          label: t('passes.trim'),
          icon: ScissorsIcon,
          onPress: () =>
            navigation.navigate('TrimPass', {
              eventId: event.id,
              passId: pass.id,
            }),
        },
        {
          label: t('passes.move'),
          icon: FolderInputIcon,
          onPress: () => movePass(pass),
        },
        {
          label: t('common.delete'),
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => deletePass(pass),
        },
      ]),
    });
  };
};
