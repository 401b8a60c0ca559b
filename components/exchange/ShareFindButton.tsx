import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FindDetail } from '../../models/find';
import { getGridReference } from '../../models/grid-reference';
import { getFindTitle } from '../../translation/find-name';
import { formatDate } from '../../translation/locale-formats';
import { formatCoordinate } from '../../translation/measurements';
import { useServices } from '../app/app-context';
import { useProgressTask } from '../app/use-progress-task';
import { useReportFailure } from '../forms/failure-messages';
import { Button } from '../generic/Button';
import { useShowDialog } from '../generic/DialogProvider';
import { IconButton } from '../generic/IconButton';
import { MapPinIcon, Share2Icon } from '../generic/icons';

type Props = {
  find: FindDetail;
  /** Shows only the icon. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const ShareFindButton = ({
  find,
  isCompact,
  style,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const showDialog = useShowDialog();
  const runTask = useProgressTask();
  const reportFailure = useReportFailure();

  const confirmOmission = (count: number): Promise<boolean> =>
    showDialog({
      title: t('exchange.omittedPhotosTitle', { count }),
      message: t('exchange.omittedPhotosMessage'),
      confirmLabel: t('exchange.shareRest'),
    });

  const shareFind = (positionLines: (string | null)[]): void => {
    const title = getFindTitle(find);
    const text = compact([
      title,
      t('exchange.foundOn', { date: formatDate(new Date(find.foundAt)) }),
      ...positionLines,
      find.notes,
    ]).join('\n');
    runTask(t('exchange.sharing'), (options, { closeDialog }) =>
      exchange.shareFind(
        { title, text, photos: find.photos, confirmOmission },
        { ...options, onPrepared: closeDialog },
      ),
    ).catch(error =>
      reportFailure(
        {
          title: t('exchange.shareFailed'),
          description: `share find ${find.id}`,
        },
        error,
      ),
    );
  };

  const buttonProps = {
    label: t('exchange.share'),
    icon: Share2Icon,
    onPress: () =>
      showDialog({
        title: t('exchange.shareTitle'),
        dismissLabel: t('common.cancel'),
        items: [
          {
            label: t('exchange.withoutPosition'),
            detail: t('exchange.withoutPositionDetail'),
            icon: Share2Icon,
            onPress: () => shareFind([]),
          },
          {
            label: t('exchange.withPosition'),
            detail: t('exchange.withPositionDetail'),
            icon: MapPinIcon,
            onPress: () =>
              shareFind([formatCoordinate(find), getGridReference(find)]),
          },
        ],
      }),
  };
  return isCompact ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} variant="outline" style={style} />
  );
};
