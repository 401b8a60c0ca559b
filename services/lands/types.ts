import type { LandOverview } from '../../models/read-models';
import type { LandInput } from '../../models/validation';

export type LandService = {
  /** Most recently visited first. */
  listLands: () => Promise<LandOverview[]>;
  getLand: (landId: string) => Promise<LandOverview | null>;
  /** Resolves with the new id. */
  createLand: (input: LandInput) => Promise<string>;
  updateLand: (landId: string, input: LandInput) => Promise<void>;
  deleteLand: (landId: string) => Promise<void>;
};
