import type { Collaborators } from '../collaborators';
import type { ServiceContext } from '../service-context';
import type { BackupService } from './types';

export const createBackupService = (
  _context: ServiceContext,
  _collaborators: Collaborators,
): BackupService => ({});
