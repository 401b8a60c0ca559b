import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../generic/Button';
import { ArchiveRestoreIcon } from '../generic/icons';
import { useRestoreBackup } from './backup-hooks';

export const RestoreButton = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Button
      label={t('restore.fromBackup')}
      icon={ArchiveRestoreIcon}
      variant="outline"
      onPress={useRestoreBackup()}
    />
  );
};
