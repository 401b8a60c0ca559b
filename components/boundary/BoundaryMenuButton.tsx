import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Land } from '../../models';
import { useServices } from '../app/app-context';
import { useConfirmedAction } from '../forms/use-confirmed-action';
import { useShowDialog } from '../generic/DialogProvider';
import {
  EllipsisVerticalIcon,
  RotateCcwIcon,
  TrashIcon,
} from '../generic/icons';
import { MapButton } from '../map/MapButton';

type Props = { land: Land; onClear: () => void; onRemoved: () => void };

export const BoundaryMenuButton = ({
  land,
  onClear,
  onRemoved,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { boundaries } = useServices();
  const showDialog = useShowDialog();
  const confirmAction = useConfirmedAction();

  const removeBoundary = async (): Promise<void> => {
    const isRemoved = await confirmAction({
      title: t('boundary.removeTitle'),
      message: t('boundary.removeMessage'),
      confirmLabel: t('boundary.removeConfirm'),
      isDestructive: true,
      runAction: () => boundaries.setBoundary(land.id, null),
      failure: {
        title: t('boundary.removeFailure'),
        description: `remove the boundary of land ${land.id}`,
      },
    });
    if (isRemoved) {
      onRemoved();
    }
  };
  const clearItem = {
    label: t('boundary.clear'),
    icon: RotateCcwIcon,
    onPress: onClear,
  };
  const removeItem = {
    label: t('boundary.remove'),
    icon: TrashIcon,
    isDestructive: true,
    onPress: removeBoundary,
  };

  return (
    <MapButton
      label={t('boundary.menu')}
      icon={EllipsisVerticalIcon}
      onPress={() =>
        showDialog({
          title: t('boundary.title'),
          items: land.boundary ? [clearItem, removeItem] : [clearItem],
        })
      }
    />
  );
};
