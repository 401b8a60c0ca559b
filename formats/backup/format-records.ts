import { chunk } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type {
  Find,
  Land,
  Pass,
  Photo,
  SearchEvent,
  TrackPoint,
} from '../../models';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  manifestSchema,
  photoRecordSchema,
  recordSchemas,
  toPointRow,
} from './version-1';
import type { Manifest, RecordType } from './version-1';

const POINTS_PER_LINE = 50;

const selectFields = <Shape extends object>(
  { shape }: { shape: Shape },
  entity: Record<keyof NoInfer<Shape>, unknown>,
): object => pick(entity, Object.keys(shape) as (keyof Shape)[]);

const formatLine = (type: RecordType, value: object): string =>
  `${JSON.stringify({ type, value })}\n`;

export const formatLand = (land: Land): string =>
  formatLine('land', selectFields(recordSchemas.land, land));

/** `event` is not recording. */
export const formatEvent = (event: SearchEvent): string =>
  formatLine('event', selectFields(recordSchemas.event, event));

export const formatPass = (pass: Pass): string =>
  formatLine('pass', selectFields(recordSchemas.pass, pass));

/** Formats each line when it is requested. */
export function* formatPoints(points: TrackPoint[]): Generator<string> {
  for (const page of chunk(points, POINTS_PER_LINE)) {
    yield formatLine('points', page.map(toPointRow));
  }
}

export const formatFind = (find: Find & { photos: Photo[] }): string =>
  formatLine(
    'find',
    selectFields(recordSchemas.find, {
      ...find,
      photos: find.photos.map(photo =>
        selectFields(photoRecordSchema, { ...photo, fileName: photo.localUri }),
      ),
    }),
  );

export const formatManifest = (
  manifest: Omit<Manifest, 'format' | 'version'>,
): string =>
  `${JSON.stringify(manifestSchema.parse({ ...manifest, format: FORMAT_NAME, version: FORMAT_VERSION }), null, 2)}\n`;
