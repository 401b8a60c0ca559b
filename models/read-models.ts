import type { Land, MeasuredPass, SearchEvent, Timestamp } from '.';
import type { EventMetrics } from './event-metrics';

type Outlined = {
  /** The outline, for thumbnails, bounds and the first paint. Never measured. */
  footprintGeoJson: string | null;
};

export type LandOverview = Land & {
  eventCount: number;
  findCount: number;
  photoCount: number;
  /** Time of the latest pass or find. */
  lastVisitedAt: Timestamp | null;
  /** Area of the union of the land's passes since `coveredSince`. */
  coveredAreaM2: number;
};

export type LandDetail = LandOverview &
  Outlined & {
    passCount: number;
    /** The narrowest swath of the land's events; null without an event. */
    minSwathM: number | null;
  };

export type EventOverview = SearchEvent &
  EventMetrics & {
    passCount: number;
    findCount: number;
    photoCount: number;
  };

export type EventWithPasses = SearchEvent & {
  /** Ascending by `index`. Only the last pass can be open. */
  passes: MeasuredPass[];
};

export type EventDetail = EventOverview & EventWithPasses & Outlined;
