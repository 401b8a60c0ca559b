import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import type { TrackPoint } from '../../models';
import { findSchema, MAX_PHOTO_COUNT, photoSchema } from '../../models/find';
import { landSchema } from '../../models/land';
import { passSchema } from '../../models/pass';
import { searchEventSchema } from '../../models/search-event';
import { settingsSchema } from '../../models/settings';
import { trackPointSchema } from '../../models/track-point';
import { timestampSchema } from '../../models/values';

// The released format, which docs/backup.md describes. Each schema lists its fields, so a new field
// of an entity does not enter it, and the restore stops compiling until it supplies a default.

export const FORMAT_NAME = 'swathmap-backup';
export const FORMAT_VERSION = 1;

/** Both names have two dots, which the name of a photo cannot. */
export const MANIFEST_FILE_NAME = 'swathmap.manifest.json';
export const RECORDS_FILE_NAME = 'swathmap.records.jsonl';

/** Unlike `schema.pick`, it also accepts a refined schema. */
const pickFields = <Shape extends z.ZodRawShape, Name extends keyof Shape>(
  schema: z.ZodObject<Shape>,
  names: Name[],
) => z.object(pick(schema.shape, names));

const countSchema = z.int().nonnegative();

export const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  settings: pickFields(settingsSchema, [
    'units',
    'defaultSwathM',
    'defaultMapStyle',
    'followDefault',
    'keepScreenOn',
  ]),
  /** Includes the numbers of deleted finds. */
  lastFindNumber: countSchema,
  counts: z.object({
    lands: countSchema,
    events: countSchema,
    passes: countSchema,
    points: countSchema,
    finds: countSchema,
    photos: countSchema,
  }),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type RecordCounts = Manifest['counts'];

export const createZeroCounts = (): RecordCounts => ({
  lands: 0,
  events: 0,
  passes: 0,
  points: 0,
  finds: 0,
  photos: 0,
});

const point = trackPointSchema.shape;
const pointRowSchema = z.tuple([
  point.id,
  point.sequence,
  point.segment,
  point.timestamp,
  point.lat,
  point.lng,
  point.accuracyM,
  point.heading,
  point.speedMps,
]);
export type PointRow = z.infer<typeof pointRowSchema>;

export const toPointRow = (source: TrackPoint): PointRow => [
  source.id,
  source.sequence,
  source.segment,
  source.timestamp,
  source.lat,
  source.lng,
  source.accuracyM,
  source.heading,
  source.speedMps,
];

export const toTrackPoint = (
  [
    id,
    sequence,
    segment,
    timestamp,
    lat,
    lng,
    accuracyM,
    heading,
    speedMps,
  ]: PointRow,
  passId: string,
): TrackPoint => ({
  id,
  passId,
  sequence,
  segment,
  timestamp,
  lat,
  lng,
  accuracyM,
  heading,
  speedMps,
});

export const photoRecordSchema = pickFields(photoSchema, [
  'id',
  'width',
  'height',
  'source',
  'addedAt',
]).extend({ fileName: photoSchema.shape.localUri });

/** A record belongs to the latest record of its parent's type, and so has no parent id. */
export const recordSchemas = {
  land: pickFields(landSchema, [
    'id',
    'name',
    'note',
    'centerLat',
    'centerLng',
    'boundary',
    'coveredSince',
    'createdAt',
    'updatedAt',
  ]),
  event: pickFields(searchEventSchema, [
    'id',
    'name',
    'date',
    'swathM',
    'finishedAt',
    'createdAt',
  ]).extend({ status: searchEventSchema.shape.status.exclude(['recording']) }),
  pass: pickFields(passSchema, [
    'id',
    'startedAt',
    'endedAt',
    'pausedAt',
    'resumedAt',
    'pauses',
    'trim',
    'driveStartedAt',
  ]),
  points: z.array(pointRowSchema),
  find: pickFields(findSchema, [
    'id',
    'findNumber',
    'lat',
    'lng',
    'positionSource',
    'accuracyM',
    'type',
    'customLabel',
    'markerColor',
    'markerIcon',
    'notes',
    'foundAt',
    'updatedAt',
  ]).extend({ photos: z.array(photoRecordSchema).max(MAX_PHOTO_COUNT) }),
};

export type RecordType = keyof typeof recordSchemas;
export type RecordValue<Type extends RecordType> = z.infer<
  (typeof recordSchemas)[Type]
>;

/** One line of the records file. */
export type BackupRecord = {
  [Type in RecordType]: { type: Type; value: RecordValue<Type> };
}[RecordType];
