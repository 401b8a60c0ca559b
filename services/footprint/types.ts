import type { StoreApi } from 'zustand/vanilla';
import type { TileSource } from '../../geometry/types';
import type { TrackPoint } from '../../models';
import type { Unsubscribe } from '../dependencies';

/** `other-events` is the union of the land's events except `eventId`. */
export type FootprintScope =
  | { type: 'event'; eventId: string }
  | { type: 'other-events'; landId: string; eventId: string }
  | { type: 'land'; landId: string };

export type PathPoint = Pick<TrackPoint, 'lat' | 'lng' | 'segment'>;

export type FootprintState = {
  /** Fraction in [0, 1] by event id, for each running rebuild. */
  rebuildProgress: Record<string, number | undefined>;
};

export type FootprintService = {
  store: StoreApi<FootprintState>;
  getTileSource: (scope: FootprintScope) => TileSource;
  /** Delivers each point of the pass once, in order: stored points in pages, then new ones. */
  watchPassPoints: (
    passId: string,
    onPoints: (points: PathPoint[]) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
};
