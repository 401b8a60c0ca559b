import type { Collaborators } from '../collaborators';
import type { Database } from '../dependencies';
import type { ImportSession } from '../events/event-importer';
import type { OpenBackup } from './open-archive';
import type { RestoredRecords } from './types';

/** The state that the steps of one restore share. */
export type RestoreContext = Pick<
  Collaborators,
  'dependencies' | 'eventStore' | 'photoFiles'
> & {
  database: Database;
  session: ImportSession;
  backup: OpenBackup;
  /** Each step adds to these counts. */
  result: Omit<RestoredRecords, 'duplicateNumberCount'>;
};
