import type { Position } from 'geojson';
import type {
  Find,
  FindType,
  MeasuredPass,
  Timestamp,
  TrackPoint,
} from '../models';
import type { EventWithPasses } from '../models/read-models';

type LabelName =
  | 'footprint'
  | 'boundary'
  | 'tracks'
  | 'finds'
  | 'pass'
  | 'findNumber'
  | 'date'
  | 'time'
  | 'type'
  | 'label'
  | 'latitude'
  | 'longitude'
  | 'gridReference'
  | 'accuracy'
  | 'notes'
  | 'event'
  | 'land';

/** The language and number format of the text that people read in an export. */
export type ExportLocale = {
  labels: Record<LabelName, string>;
  findTypeNames: Record<FindType, string>;
  decimalSeparator: string;
};

/** Returns a closed ring in consecutive parts, so that a ring of any length is written in short tasks. */
type StreamedRing = () => Iterable<Position[]>;

/** A counterclockwise outer ring, followed by its clockwise holes. */
export type StreamedPolygon = StreamedRing[];

export type StreamedFootprint = {
  areaM2: number;
  polygons: StreamedPolygon[];
};

export type ExportedFind = Find & { eventName: string };

/** One event, or one land with all of its events. Each read awaits its callback. */
export type ExportSource = ExportLocale & {
  name: string;
  landName: string;
  boundary: StreamedPolygon[];
  exportedAt: Timestamp;
  /** Oldest first. */
  events: EventWithPasses[];
  readFinds: (onFind: (find: ExportedFind) => Promise<void>) => Promise<void>;
  /** Delivers the points inside the pass's trim, in pages. */
  readPoints: (
    pass: MeasuredPass,
    onPoints: (points: TrackPoint[]) => Promise<void>,
  ) => Promise<void>;
  readFootprint: () => Promise<StreamedFootprint>;
};

export type WriteText = (text: string) => Promise<void>;

export type ExportWriter = (
  source: ExportSource,
  writeText: WriteText,
) => Promise<void>;

/** "Coin #214". */
export const getFindTitle = (
  { findNumber, customLabel, type }: Find,
  { findTypeNames }: ExportLocale,
): string => `${customLabel ?? findTypeNames[type]} #${findNumber}`;

/** "South strip, pass 2". */
export const getPassTitle = (
  event: EventWithPasses,
  pass: MeasuredPass,
  { labels }: ExportLocale,
): string => `${event.name}, ${labels.pass} ${pass.index}`;

export const listPasses = ({
  events,
}: ExportSource): { event: EventWithPasses; pass: MeasuredPass }[] =>
  events.flatMap(event => event.passes.map(pass => ({ event, pass })));
