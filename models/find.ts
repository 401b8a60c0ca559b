import { z } from 'zod';
import {
  nameSchema,
  noteSchema,
  storedNameSchema,
  storedNoteSchema,
} from './validation';
import { coordinateSchema, idSchema, timestampSchema } from './values';
import type { Coordinate } from './values';

export const MAX_PHOTO_COUNT = 10;
/** At this map scale, a press that is 10 dp off has the error of the least accurate usable fix. */
export const MAX_PLACEMENT_METERS_PER_DP = 2.5;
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

const markerStyleSchema = z.object({
  markerColor: z.string().regex(/^#[0-9a-f]{6}$/),
  markerIcon: z.enum(MARKER_ICONS),
});
export type MarkerStyle = z.infer<typeof markerStyleSchema>;
export type MarkerIcon = MarkerStyle['markerIcon'];

export const findSchema = z.object({
  ...coordinateSchema.shape,
  ...markerStyleSchema.shape,
  id: idSchema,
  eventId: idSchema,
  landId: idSchema,
  /** Permanent, and never assigned twice on one device. */
  findNumber: z.int().positive(),
  /** Null if unknown. */
  positionSource: z.enum(['gps', 'manual']).nullable(),
  /** Null unless `positionSource` is `gps`. */
  accuracyM: z.number().nonnegative().nullable(),
  type: z.enum(FIND_TYPES),
  customLabel: storedNameSchema.nullable(),
  notes: storedNoteSchema,
  foundAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Find = z.infer<typeof findSchema>;
export type FindType = Find['type'];

export const photoSchema = z.object({
  id: idSchema,
  findId: idSchema,
  /** File name relative to the photo directory. */
  localUri: z.string().regex(/^[\w-]+\.\w+$/),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
  source: z.enum(['camera', 'library']),
  addedAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;
export type PhotoSource = Photo['source'];

const draftPhotoSchema = photoSchema.omit({ findId: true });
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** The Find form's unvalidated values. A new field needs a default, because drafts are stored. */
export const findDraftSchema = markerStyleSchema.extend({
  /** Null until the find is saved for the first time. */
  findId: idSchema.nullable().default(null),
  eventId: idSchema,
  position: coordinateSchema.nullable().default(null),
  positionSource: findSchema.shape.positionSource.default(null),
  accuracyM: findSchema.shape.accuracyM.default(null),
  /** When the form of a new find was opened. */
  startedAt: timestampSchema.nullable().default(null),
  /** Null for a new find until the user sets it; see `getDefaultFoundAt`. */
  foundAt: timestampSchema.nullable().default(null),
  type: findSchema.shape.type,
  customLabel: z.string().default(''),
  notes: z.string().default(''),
  photos: z.array(draftPhotoSchema).default([]),
});
export type FindDraft = z.infer<typeof findDraftSchema>;

export type DraftPosition = Pick<
  FindDraft,
  'position' | 'positionSource' | 'accuracyM'
>;

export const getGpsPosition = ({
  lat,
  lng,
  accuracyM,
}: Coordinate & { accuracyM: number }): DraftPosition => ({
  position: { lat, lng },
  positionSource: 'gps',
  accuracyM,
});

export const getManualPosition = (position: Coordinate): DraftPosition => ({
  position,
  positionSource: 'manual',
  accuracyM: null,
});

const commonInputSchema = findDraftSchema.omit({ startedAt: true }).extend({
  position: coordinateSchema,
  notes: noteSchema,
  photos: z.array(draftPhotoSchema).max(MAX_PHOTO_COUNT),
});

/** Parses a `FindDraft`. */
export const findInputSchema = z.discriminatedUnion('type', [
  commonInputSchema.extend({
    type: z.literal('custom'),
    customLabel: nameSchema,
  }),
  commonInputSchema.extend({
    type: findSchema.shape.type.exclude(['custom']),
    customLabel: z.string().transform(() => null),
  }),
]);

export type FindMarker = MarkerStyle &
  Pick<Find, 'id' | 'eventId' | 'lat' | 'lng' | 'type' | 'customLabel'>;

export type FindTitleFields = Pick<Find, 'type' | 'customLabel' | 'findNumber'>;

type ParentNames = { eventName: string; landName: string };

export type FindDetail = Find & ParentNames & { photos: Photo[] };

export type FindListItem = MarkerStyle &
  FindTitleFields &
  ParentNames &
  Pick<Find, 'id' | 'notes' | 'foundAt'> & {
    /** `localUri` of the first photo. */
    photoLocalUri: string | null;
  };

export type FindSummary = {
  /** Descending by `count`; types without a find are omitted. */
  typeCounts: { type: FindType; count: number; findIds: string[] }[];
  /** Every photo of the event, oldest find first. */
  photos: (Photo & FindTitleFields)[];
};
