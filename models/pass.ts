import { z } from 'zod';
import { idSchema, intervalSchema, timestampSchema } from './values';

export const passSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** One-based. */
  index: z.int().positive(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** Start of the current pause; null unless the pass is open and paused. */
  pausedAt: timestampSchema.nullable(),
  /** Time of the latest Record command. */
  resumedAt: timestampSchema,
  /** The pauses that ended with a Record command. */
  pauses: z.array(intervalSchema),
  /** The part of a closed pass that counts; null if all of it does. */
  trim: intervalSchema.nullable(),
  /** Start of a drive at which the user has not yet been offered to end the pass. */
  driveStartedAt: timestampSchema.nullable(),
});
export type Pass = z.infer<typeof passSchema>;

/** A pass with the values that are derived from its points. */
export type MeasuredPass = Pass & {
  /** The points inside `trim` are the `pointCount` consecutive ones from `firstSequence`. */
  firstSequence: number;
  pointCount: number;
  distanceM: number;
  /** How many of those points the event's tiles include. */
  mergedPointCount: number;
  /** Area that no earlier pass of the event covered. */
  addedAreaM2: number;
};

export const EMPTY_PASS_MEASUREMENTS = {
  firstSequence: 1,
  pointCount: 0,
  distanceM: 0,
  mergedPointCount: 0,
  addedAreaM2: 0,
};
