import type { StoreApi } from 'zustand/vanilla';
import type { TileSource } from '../../geometry/types';

/** `other-events` is the land's footprint without that of `eventId`. */
export type FootprintScope =
  | { type: 'event'; eventId: string }
  | { type: 'other-events'; landId: string; eventId: string }
  | { type: 'land'; landId: string };

export type OutlineOwner = { type: 'event' | 'land'; id: string };

export type FootprintState = {
  /** By event id: the fraction in [0, 1] of a running rebuild, or that merging keeps failing. */
  rebuildProgress: Record<string, number | 'failed' | undefined>;
};

export type FootprintService = {
  store: StoreApi<FootprintState>;
  /** A read that meets a corrupt tile resolves once the footprint has been rebuilt. */
  getTileSource: (scope: FootprintScope) => TileSource;
  /** Null if there is no footprint, and while a corrupt outline is rebuilt. */
  getOutline: (owner: OutlineOwner) => Promise<string | null>;
};
