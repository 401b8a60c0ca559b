import type { Collaborators } from '../collaborators';
import type { ServiceContext } from '../service-context';
import type { BoundaryUpdater } from './boundary-updater';
import type { BoundaryService } from './types';

export const createBoundaryService = (
  _context: ServiceContext,
  _collaborators: Collaborators,
  _updater: BoundaryUpdater,
): BoundaryService => ({});
