import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatDate } from '../../translation/locale-formats';
import { useServices } from '../app/app-context';
import { useReportFailure } from '../forms/failure-messages';
import { Banner } from '../generic/Banner';
import { useBackupStatus, useSaveBackup } from './backup-hooks';

export const BackupReminder = (): ReactElement | null => {
  const { t } = useTranslation();
  const { backup, recording } = useServices();
  const status = useBackupStatus();
  const isRecording = useStore(
    recording.store,
    state => state.activeRecording !== null,
  );
  const saveBackup = useSaveBackup();
  const reportFailure = useReportFailure();
  if (!status?.isReminderDue || isRecording) {
    return null;
  }
  return (
    <Banner
      title={t('backup.reminderTitle')}
      message={
        status.lastBackupAt === null
          ? t('backup.reminderFirst')
          : t('backup.reminderSince', {
              date: formatDate(new Date(status.lastBackupAt)),
            })
      }
      action={{ label: t('backup.backUpNow'), onPress: saveBackup }}
      onDismiss={() =>
        backup.dismissReminder().catch(error =>
          reportFailure(
            {
              title: t('backup.dismissFailedTitle'),
              description: 'dismiss the backup reminder',
            },
            error,
          ),
        )
      }
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({ banner: { marginBottom: 12 } });
