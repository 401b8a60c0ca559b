import { z } from 'zod';
import { FIND_TYPES, MAP_STYLES, MARKER_ICONS, UNIT_SYSTEMS } from '.';
import type { DraftPhoto } from '.';

const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 10;
export const MIN_SWATH_M = 0.3;
export const MAX_SWATH_M = 10;

/** Stored in an issue's `params`. Forms translate it; services throw the issue's `message`. */
export type Violation =
  | { rule: 'required' }
  | { rule: 'maxLength'; maxLength: number; length: number }
  | { rule: 'swathRange' }
  | { rule: 'notNumeric' }
  | { rule: 'multipleSeparators' };

export const addViolation = (
  context: z.RefinementCtx,
  violation: Violation,
  message: string,
): void => context.addIssue({ code: 'custom', message, params: violation });

const countCodePoints = (text: string): number => [...text].length;

const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length > maxLength) {
        addViolation(
          context,
          { rule: 'maxLength', maxLength, length },
          `must have at most ${maxLength} code points, received ${length}`,
        );
      }
    });

const nameSchema = createTextSchema(MAX_NAME_LENGTH).superRefine(
  (text, context) => {
    if (text === '') {
      addViolation(context, { rule: 'required' }, 'must not be empty');
    }
  },
);

const noteSchema = createTextSchema(MAX_NOTE_LENGTH).transform(
  text => text || null,
);

const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const swathSchema = z.number().superRefine((swathM, context) => {
  if (swathM < MIN_SWATH_M || swathM > MAX_SWATH_M) {
    addViolation(
      context,
      { rule: 'swathRange' },
      `must be between ${MIN_SWATH_M} and ${MAX_SWATH_M}, received ${swathM}`,
    );
  }
});

export const landSchema = z.object({
  name: nameSchema,
  note: noteSchema,
  center: coordinateSchema.nullable(),
});

export const eventSchema = z.object({
  name: nameSchema,
  date: z.iso.date(),
  swathM: swathSchema,
});

const findBaseSchema = z.object({
  findId: z.string().nullable(),
  eventId: z.string(),
  position: coordinateSchema,
  notes: noteSchema,
  markerColor: z.string().regex(/^#[0-9a-f]{6}$/),
  markerIcon: z.enum(MARKER_ICONS),
  photos: z.array(z.custom<DraftPhoto>()).max(MAX_PHOTO_COUNT),
});

/** Parses a `FindDraft`. */
export const findSchema = z.discriminatedUnion('type', [
  findBaseSchema.extend({ type: z.literal('custom'), customLabel: nameSchema }),
  findBaseSchema.extend({
    type: z.enum(FIND_TYPES).exclude(['custom']),
    customLabel: z.string().transform(() => null),
  }),
]);

export const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  defaultSwathM: swathSchema,
  defaultMapStyle: z.enum(MAP_STYLES),
  followDefault: z.boolean(),
});

export type LandInput = z.input<typeof landSchema>;
export type EventInput = z.input<typeof eventSchema>;

/** Returns the normalized `input`, or throws a `RangeError` that names each invalid field. */
export const parseInput = <Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output => {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  throw new RangeError(
    result.error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}`)
      .join('; '),
  );
};
