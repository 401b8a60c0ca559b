import { boundaryDraftSchema } from '../../models/boundary';
import { logError } from '../errors';
import type { ServiceContext } from '../service-context';
import { buildDelete, queryFirstRow } from '../storage/sql';
import { parseStoredJson } from '../storage/stored-json';
import type { BoundaryService } from './types';

export const createBoundaryDrafts = ({
  database,
  tasks,
}: ServiceContext): Pick<BoundaryService, 'storeDraft' | 'getDraft'> => ({
  storeDraft: (landId, draft) => {
    const statement = draft
      ? {
          sql: 'INSERT OR REPLACE INTO boundary_drafts (id, draftJson) SELECT id, ? FROM lands WHERE id = ?',
          parameters: [JSON.stringify(draft), landId],
        }
      : buildDelete('boundary_drafts', landId);
    tasks.trackTask(
      `store the boundary draft of land ${landId}`,
      database.executeBatch([statement]),
    );
  },
  getDraft: async landId => {
    const row = await queryFirstRow<{ draftJson: string }>(
      database,
      'SELECT draftJson FROM boundary_drafts WHERE id = ?',
      [landId],
    );
    try {
      return parseStoredJson(boundaryDraftSchema, row?.draftJson);
    } catch (error) {
      logError(`parse the boundary draft of land ${landId}`, error);
      return null;
    }
  },
});
