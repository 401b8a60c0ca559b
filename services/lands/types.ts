import type { CalendarDate } from '../../models';
import type { LandDetail, LandOverview } from '../../models/read-models';
import type { LandInput } from '../../models/land';

export type LandService = {
  /** Most recently visited first. */
  listLands: () => Promise<LandOverview[]>;
  getLand: (landId: string) => Promise<LandDetail | null>;
  /** Resolves with the new id. */
  createLand: (input: LandInput) => Promise<string>;
  updateLand: (landId: string, input: LandInput) => Promise<void>;
  /** Resolves after the commit. The land's footprint then follows in the background. */
  setCoveredSince: (landId: string, date: CalendarDate | null) => Promise<void>;
  deleteLand: (landId: string) => Promise<void>;
};
