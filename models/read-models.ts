import type {
  Find,
  FindType,
  Land,
  Pass,
  Photo,
  SearchEvent,
  Timestamp,
} from '.';

export type LandOverview = Land & {
  eventCount: number;
  findCount: number;
  photoCount: number;
  /** Time of the latest pass or find. */
  lastVisitedAt: Timestamp | null;
  /** Area of the union of the land's events. */
  coveredAreaM2: number;
  /** Simplified union, in the format of `SearchEvent.footprintGeoJson`. */
  footprintGeoJson: string | null;
};

export type EventOverview = SearchEvent & {
  passCount: number;
  findCount: number;
  photoCount: number;
};

export type EventDetail = EventOverview & {
  /** Ascending by `index`. */
  passes: Pass[];
};

export type FindMarker = Pick<
  Find,
  'id' | 'lat' | 'lng' | 'type' | 'customLabel' | 'markerColor' | 'markerIcon'
>;

export type FindDetail = Find & { photos: Photo[] };

export type FindSummary = {
  /** Descending by `count`; types without a find are omitted. */
  typeCounts: { type: FindType; count: number }[];
  /** Every photo of the event, oldest find first. */
  photos: Photo[];
};
