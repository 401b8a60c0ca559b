import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../translation/locale-formats';
import { Field } from '../forms/Field';
import { AppText } from '../generic/AppText';
import { Button } from '../generic/Button';
import { ArchiveIcon, ArchiveRestoreIcon } from '../generic/icons';
import {
  useBackupStatus,
  useRestoreBackup,
  useSaveBackup,
} from './backup-hooks';

export const BackupSection = (): ReactElement => {
  const { t } = useTranslation();
  const status = useBackupStatus();
  const saveBackup = useSaveBackup();
  const restoreBackup = useRestoreBackup();
  return (
    <Field label={t('backup.title')} hint={t('backup.hint')}>
      {status && (
        <AppText>
          {status.lastBackupAt === null
            ? t('backup.noBackup')
            : t('backup.lastBackup', {
                time: formatDate(new Date(status.lastBackupAt), 'dateAndTime'),
              })}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('backup.backUp')}
          icon={ArchiveIcon}
          variant="outline"
          style={styles.button}
          onPress={saveBackup}
        />
        <Button
          label={t('restore.restore')}
          icon={ArchiveRestoreIcon}
          variant="outline"
          style={styles.button}
          onPress={restoreBackup}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
