export { FIND_TYPES, MARKER_ICONS } from './find';
export type {
  DraftPhoto,
  Find,
  FindDraft,
  FindType,
  MarkerIcon,
  MarkerStyle,
  Photo,
  PhotoSource,
} from './find';
export type { Land } from './land';
export type { MeasuredPass, Pass } from './pass';
export type { EventStatus, SearchEvent } from './search-event';
export { MAP_STYLES, UNIT_SYSTEMS } from './settings';
export type { MapStyle, Settings, UnitSystem } from './settings';
export type { LocationFix, TrackPoint } from './track-point';
export type {
  Bounds,
  CalendarDate,
  Coordinate,
  Interval,
  Timestamp,
} from './values';
