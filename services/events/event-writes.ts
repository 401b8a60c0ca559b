import { omit } from 'es-toolkit/object';
import { getEventMetrics } from '../../models/event-metrics';
import type { EventWithPasses } from '../../models/read-models';
import type { SqlStatement } from '../dependencies';
import {
  buildDirtyEventFlag,
  buildDirtyLandFlag,
  buildEventTileFlags,
} from '../storage/dirty-flags';
import { buildPassAreaUpdate, buildPassUpsert } from '../storage/pass-queries';
import { buildDelete, buildUpdate, buildUpsert } from '../storage/sql';

/** Stores `event` and its changed passes, except for the areas, which commit with the tiles. */
export const buildEventWrites = (
  previous: EventWithPasses | undefined,
  event: EventWithPasses,
  nowMs: number,
): SqlStatement[] => [
  ...buildUpsert('events', event.id, {
    ...omit(event, ['id', 'passes']),
    ...omit(getEventMetrics(event.passes, nowMs), ['coveredAreaM2']),
  }),
  ...event.passes
    .filter(pass => !previous?.passes.includes(pass))
    .flatMap(buildPassUpsert),
];

export const buildAreaWrites = (
  { id, passes }: EventWithPasses,
  changedPassIds: Set<string>,
  nowMs: number,
): SqlStatement[] => [
  ...passes
    .filter(pass => changedPassIds.has(pass.id))
    .map(buildPassAreaUpdate),
  buildUpdate('events', id, {
    coveredAreaM2: getEventMetrics(passes, nowMs).coveredAreaM2,
  }),
];

/** Invalidates what the event's land has derived from its tiles. */
export const buildLandInvalidation = ({
  id,
  landId,
}: Pick<EventWithPasses, 'id' | 'landId'>): SqlStatement[] => [
  ...buildEventTileFlags(id, 'removed'),
  buildDirtyLandFlag(landId),
  buildDelete('partial_footprints', id),
];

export const buildFootprintReset = (eventId: string): SqlStatement[] => [
  buildDelete('event_tiles', eventId, 'eventId'),
  {
    sql: 'UPDATE passes SET addedAreaM2 = 0, mergedPointCount = 0 WHERE eventId = ?',
    parameters: [eventId],
  },
  buildUpdate('events', eventId, { coveredAreaM2: 0 }),
  buildDirtyEventFlag(eventId),
];

/** Frees the unique indexes on the event's passes, so that they can be stored in any order. */
export const buildPassRelease = (eventId: string): SqlStatement => ({
  sql: 'UPDATE passes SET "index" = -"index", endedAt = startedAt WHERE eventId = ?',
  parameters: [eventId],
});

/** Deletes the released passes that have not been stored again. */
export const buildReleasedPassDelete = (eventId: string): SqlStatement => ({
  sql: 'DELETE FROM passes WHERE eventId = ? AND "index" < 0',
  parameters: [eventId],
});
