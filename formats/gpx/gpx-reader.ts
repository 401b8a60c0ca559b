import type { Coordinate } from '../../models';
import { MAX_NOTE_LENGTH } from '../../models/validation';
import { ImportError } from '../import-error';
import {
  createXmlReader,
  findChild,
  findDescendant,
  getChildText,
} from '../xml-reader';
import type { XmlElement, XmlReader } from '../xml-reader';
import {
  parseEventExtensions,
  parseFindExtension,
  parsePassExtension,
} from './gpx-extensions';
import type {
  EventExtension,
  FindExtension,
  PassExtension,
} from './gpx-extensions';

const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;
/** The names that Apple Health, OsmAnd and OpenTracks give to a horizontal accuracy in meters. */
const ACCURACY_NAMES = ['hAcc', 'accuracy', 'accuracy_horizontal'];
const SPEED_NAMES = ['speed'];
const MAX_TIME_MS = Date.UTC(9999, 0);
/** In UTF-16 units; more than a find can hold. */
const MAX_TEXT_LENGTH = 2 * MAX_NOTE_LENGTH + 2;

/** A malformed coordinate or time is NaN, and an absent value is null. */
export type GpxPoint = Coordinate & {
  timeMs: number | null;
  speedMps: number | null;
  accuracyM: number | null;
};

export type GpxWaypoint = GpxPoint & {
  name: string;
  description: string;
  comment: string;
  type: string;
  extension: FindExtension | undefined;
};

export type GpxListener = {
  onFileTime: (timeMs: number | null) => void;
  onEvents: (events: EventExtension[]) => void;
  onWaypoint: (waypoint: GpxWaypoint) => void;
  onRoute: () => void;
  onTrackName: (name: string) => void;
  onTrackExtension: (extension: PassExtension | undefined) => void;
  onTrackPoint: (point: GpxPoint) => void;
  onSegmentEnd: () => void;
  onTrackEnd: () => void;
};

const parseNumber = (text = ''): number =>
  text.trim() === '' ? NaN : Number(text.replace(',', '.'));

/** A time without a zone is UTC, as GPX defines. Converters write the epoch or an extreme year for an unknown time. */
const parseTimeMs = (text: string): number | null => {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return text === '' ? null : NaN;
  }
  const [, date, time, seconds = ':00', fraction = '', hours, minutes = '00'] =
    match;
  const timeMs = Date.parse(
    `${date}T${time}${seconds}.${`${fraction}000`.slice(0, 3)}${hours ? `${hours}:${minutes}` : 'Z'}`,
  );
  return timeMs <= 0 || timeMs >= MAX_TIME_MS ? null : timeMs;
};

/** Apple writes −1 for an unknown value. */
const readMeasurement = (point: XmlElement, names: string[]): number | null => {
  const value = parseNumber(findDescendant(point, names)?.text);
  return Number.isFinite(value) && value >= 0 ? value : null;
};

const readPoint = (element: XmlElement): GpxPoint => ({
  lat: parseNumber(element.attributes.lat),
  lng: parseNumber(element.attributes.lon),
  timeMs: parseTimeMs(getChildText(element, 'time')),
  speedMps: readMeasurement(element, SPEED_NAMES),
  accuracyM: readMeasurement(element, ACCURACY_NAMES),
});

const readText = (element: XmlElement, name: string): string =>
  getChildText(element, name).slice(0, MAX_TEXT_LENGTH);

const readWaypoint = (element: XmlElement): GpxWaypoint => ({
  ...readPoint(element),
  name: readText(element, 'name'),
  description: readText(element, 'desc'),
  comment: readText(element, 'cmt'),
  type: readText(element, 'type'),
  extension: parseFindExtension(findChild(element, 'extensions')),
});

/** A streaming reader of GPX 1.0 and 1.1. */
export const createGpxReader = (listener: GpxListener): XmlReader => {
  const onFileTime = ({ text }: XmlElement): void =>
    listener.onFileTime(parseTimeMs(text.trim()));
  return createXmlReader({
    onRoot: name => {
      if (name !== 'gpx') {
        throw new ImportError({ code: 'not-gpx' });
      }
    },
    onElement: {
      '/gpx/time': onFileTime,
      '/gpx/metadata/time': onFileTime,
      '/gpx/metadata/extensions': element =>
        listener.onEvents(parseEventExtensions(element)),
      '/gpx/wpt': element => listener.onWaypoint(readWaypoint(element)),
      '/gpx/trk/name': ({ text }) =>
        listener.onTrackName(text.trim().slice(0, MAX_TEXT_LENGTH)),
      '/gpx/trk/extensions': element =>
        listener.onTrackExtension(parsePassExtension(element)),
      '/gpx/trk/trkseg/trkpt': element =>
        listener.onTrackPoint(readPoint(element)),
    },
    onEndTag: {
      '/gpx/rte': listener.onRoute,
      '/gpx/trk/trkseg': listener.onSegmentEnd,
      '/gpx/trk': listener.onTrackEnd,
    },
  });
};
