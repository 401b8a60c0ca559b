import type { RenderPolygon } from '../../geometry/types';
import type { Coordinate } from '../../models';
import type { BoundaryDraft } from '../../models/boundary';
import type { BoundaryCoverage } from '../../models/boundary-coverage';
import type { Unsubscribe } from '../dependencies';
import type { PassKey } from '../events/types';

export type RegionScope = {
  landId: string;
  /** The land's current boundary. */
  boundary: Coordinate[];
  /** A pass whose ground counts as it is recorded, before it joins the land's footprint. */
  openPass?: PassKey & { swathM: number };
};

export type RegionWatch = {
  /** An inactive watch reads and computes nothing, and catches up when it is activated. */
  setIsActive: (isActive: boolean) => void;
  unsubscribe: Unsubscribe;
};

export type BoundaryService = {
  /** Null removes the boundary. Resolves after the commit; the results follow in the background. */
  setBoundary: (landId: string, corners: Coordinate[] | null) => Promise<void>;
  /** Keeps unsaved corners across a kill, which is likely while they are walked. Null deletes them. */
  storeDraft: (landId: string, draft: BoundaryDraft | null) => void;
  getDraft: (landId: string) => Promise<BoundaryDraft | null>;
  /** Null without a boundary, and while the result for a new boundary or date is computed. */
  getCoverage: (landId: string) => Promise<BoundaryCoverage | null>;
  /** By land id. */
  listCoverages: () => Promise<Record<string, BoundaryCoverage | null>>;
  /** Delivers the uncovered regions, and again after each change. There are none until ground is covered. */
  watchRegions: (
    scope: RegionScope,
    onRegions: (regions: RenderPolygon[]) => void,
  ) => RegionWatch;
};
