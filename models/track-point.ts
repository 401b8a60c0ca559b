import { z } from 'zod';
import { coordinateSchema, idSchema, timestampSchema } from './values';
import type { Coordinate } from './values';

export const trackPointSchema = coordinateSchema.extend({
  id: idSchema,
  passId: idSchema,
  /** Consecutive within the pass. */
  sequence: z.int().positive(),
  /** Counts from 0 in each pass. */
  segment: z.int().nonnegative(),
  accuracyM: z.number().nonnegative(),
  heading: z.number().nullable(),
  speedMps: z.number().nullable(),
  timestamp: timestampSchema,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** One position from the device, before filtering. */
export type LocationFix = Coordinate & {
  accuracyM: number;
  /** Course over ground, clockwise from north; null when unknown. */
  headingDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
};

/** Splits consecutive points of one pass into segments, omitting those of one point. */
export const splitIntoLines = <Point extends Pick<TrackPoint, 'segment'>>(
  points: Point[],
): Point[][] => {
  const lines: Point[][] = [];
  for (const point of points) {
    const line = lines.at(-1);
    if (line?.[0].segment === point.segment) {
      line.push(point);
    } else {
      lines.push([point]);
    }
  }
  return lines.filter(line => line.length >= 2);
};
