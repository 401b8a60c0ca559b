import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);

/** ISO 8601 instant in UTC, as returned by `Date.prototype.toISOString`, so it sorts as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export type Timestamp = z.infer<typeof timestampSchema>;

/** `YYYY-MM-DD` in the device's time zone. Never pass it to `new Date`, which parses it as UTC. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export const intervalSchema = z
  .object({ startedAt: timestampSchema, endedAt: timestampSchema })
  .refine(({ startedAt, endedAt }) => startedAt <= endedAt, {
    path: ['endedAt'],
    message: 'must not precede startedAt',
  });
export type Interval = z.infer<typeof intervalSchema>;

/** WGS84 degrees. */
export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

/** WGS84 degrees. `east` is above 180 when the bounds cross the antimeridian. */
export type Bounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};
