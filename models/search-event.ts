import { z } from 'zod';
import { nameSchema, storedNameSchema, swathSchema } from './validation';
import { calendarDateSchema, idSchema, timestampSchema } from './values';

/** Its metrics and footprint are derived from its passes. */
export const searchEventSchema = z.object({
  id: idSchema,
  landId: idSchema,
  name: storedNameSchema,
  date: calendarDateSchema,
  swathM: swathSchema,
  status: z.enum(['planned', 'recording', 'paused', 'finished']),
  finishedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type SearchEvent = z.infer<typeof searchEventSchema>;
export type EventStatus = SearchEvent['status'];

export const eventInputSchema = searchEventSchema
  .pick({ date: true, swathM: true })
  .extend({ name: nameSchema });
export type EventInput = z.input<typeof eventInputSchema>;
