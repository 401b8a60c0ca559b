/** ISO 8601 instant in UTC, as returned by `Date.prototype.toISOString`. */
export type Timestamp = string;

/** `YYYY-MM-DD` in the device's time zone. Never pass it to `new Date`, which parses it as UTC. */
export type CalendarDate = string;

/** WGS84 degrees. */
export type Coordinate = { lat: number; lng: number };

/** WGS84 degrees. `east` is above 180 when the bounds cross the antimeridian. */
export type Bounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};

export const FIND_TYPES = [
  'coin',
  'tool',
  'jewelry',
  'relic',
  'trash',
  'custom',
] as const;
export const MARKER_ICONS = [
  'coins',
  'hammer',
  'gem',
  'amphora',
  'trash',
  'star',
] as const;
export const MAP_STYLES = [
  'standard',
  'satellite',
  'hybrid',
  'terrain',
] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type FindType = (typeof FIND_TYPES)[number];
export type MarkerIcon = (typeof MARKER_ICONS)[number];
export type MapStyle = (typeof MAP_STYLES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type EventStatus = 'planned' | 'recording' | 'paused' | 'finished';
export type PhotoSource = 'camera' | 'library';

export type Land = {
  id: string;
  name: string;
  note: string | null;
  centerLat: number | null;
  centerLng: number | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

export type SearchEvent = {
  id: string;
  landId: string;
  name: string;
  date: CalendarDate;
  swathM: number;
  status: EventStatus;
  coveredAreaM2: number;
  distanceM: number;
  durationS: number;
  /** Simplified GeoJSON MultiPolygon for thumbnails, bounds and the first paint. Never measured. */
  footprintGeoJson: string | null;
  finishedAt: Timestamp | null;
  createdAt: Timestamp;
};

export type Pass = {
  id: string;
  eventId: string;
  /** One-based. */
  index: number;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  /** Start of the current pause; null unless the pass is open and paused. */
  pausedAt: Timestamp | null;
  /** Time of the latest Record command. */
  resumedAt: Timestamp;
  /** Sum of the pauses that ended with a Record command. */
  pausedDurationS: number;
  distanceM: number;
  /** Area that no earlier pass of the event covered. */
  addedAreaM2: number;
};

export type TrackPoint = Coordinate & {
  id: string;
  passId: string;
  /** Insertion order. */
  sequence: number;
  accuracyM: number;
  heading: number | null;
  speedMps: number | null;
  timestamp: Timestamp;
  segment: number;
};

/** One position from the device, before filtering. */
export type LocationFix = Coordinate & {
  accuracyM: number;
  /** Course over ground, clockwise from north; null when unknown. */
  headingDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
};

export type MarkerStyle = { markerColor: string; markerIcon: MarkerIcon };

export type Find = Coordinate &
  MarkerStyle & {
    id: string;
    eventId: string;
    landId: string;
    type: FindType;
    customLabel: string | null;
    notes: string | null;
    foundAt: Timestamp;
    updatedAt: Timestamp;
  };

export type Photo = {
  id: string;
  findId: string;
  /** File name relative to the photo directory. */
  localUri: string;
  width: number;
  height: number;
  source: PhotoSource;
  addedAt: Timestamp;
};

export type DraftPhoto = Omit<Photo, 'findId'>;

/** The Find form's unvalidated values. */
export type FindDraft = MarkerStyle & {
  /** Null until the find is saved for the first time. */
  findId: string | null;
  eventId: string;
  position: Coordinate | null;
  type: FindType;
  customLabel: string;
  notes: string;
  /** True once the user has chosen a marker; a change of `type` then keeps it. */
  isMarkerCustomized: boolean;
  photos: DraftPhoto[];
};

export type Settings = {
  units: UnitSystem;
  defaultSwathM: number;
  defaultMapStyle: MapStyle;
  followDefault: boolean;
};
