import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../models/calendar-date';
import type { DriveOffer } from '../../services/recording/types';
import { formatDate } from '../../translation/locale-formats';
import { formatDistance } from '../../translation/measurements';
import { useServices, useUnits } from '../app/app-context';
import { useReportFailure } from '../forms/failure-messages';
import { useShowDialog } from '../generic/DialogProvider';

/** The returned function offers, once per pass, to end the event's closed passes at their drives. */
export const useDriveOffer = (eventId: string): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { recording, passes, clock } = useServices();
  const units = useUnits();
  const showDialog = useShowDialog();
  const reportFailure = useReportFailure();

  const confirmTrim = ({
    trim,
    laterDistanceM,
  }: DriveOffer): Promise<boolean> => {
    const driveStartMs = Date.parse(trim.endedAt);
    const isToday =
      toCalendarDate(driveStartMs) === toCalendarDate(clock.getTimeMs());
    return showDialog({
      title: t('recording.driveTitle', {
        time: formatDate(
          new Date(driveStartMs),
          isToday ? 'time' : 'dayAndTime',
        ),
      }),
      message:
        laterDistanceM < 1
          ? t('recording.driveMessage')
          : t('recording.driveAndWalkMessage', {
              distance: formatDistance(laterDistanceM, units),
            }),
      confirmLabel: t('recording.driveConfirm'),
      dismissLabel: t('recording.driveDismiss'),
    });
  };

  return async () => {
    try {
      for (const offer of await recording.listDriveOffers(eventId)) {
        if (await confirmTrim(offer)) {
          await passes.trimPass(offer.pass, offer.trim);
        }
        await passes.clearDriveStart(offer.pass);
      }
    } catch (error) {
      reportFailure(
        {
          title: t('recording.driveFailed'),
          description: 'end the pass at its drive',
        },
        error,
      );
    }
  };
};
