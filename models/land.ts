import { z } from 'zod';
import { boundarySchema } from './boundary';
import {
  nameSchema,
  noteSchema,
  storedNameSchema,
  storedNoteSchema,
} from './validation';
import {
  calendarDateSchema,
  coordinateSchema,
  idSchema,
  timestampSchema,
} from './values';

export const landSchema = z.object({
  id: idSchema,
  name: storedNameSchema,
  note: storedNoteSchema,
  centerLat: coordinateSchema.shape.lat.nullable(),
  centerLng: coordinateSchema.shape.lng.nullable(),
  /** The corners in either winding. The first is not repeated at the end. */
  boundary: boundarySchema.nullable(),
  /** The land's footprint omits passes before this date. */
  coveredSince: calendarDateSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Land = z.infer<typeof landSchema>;

export const landInputSchema = z.object({
  name: nameSchema,
  note: noteSchema,
  center: coordinateSchema.nullable(),
});
export type LandInput = z.input<typeof landInputSchema>;
