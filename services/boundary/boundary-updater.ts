import type { TileReader } from '../../geometry/types';
import type { ServiceContext } from '../service-context';

export type BoundaryUpdater = {
  refreshBoundary: (landId: string, tiles: TileReader) => Promise<void>;
};

export const createBoundaryUpdater = (
  _context: ServiceContext,
): BoundaryUpdater => ({
  refreshBoundary: async () => {},
});
