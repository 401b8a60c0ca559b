import { isEqual } from 'es-toolkit/predicate';
import type { MeasuredPass } from '../../models';
import { setDriveStart } from '../../models/event-state';
import { MAX_BREAK_S } from '../../models/find-date';
import { closePausedPass, replacePasses } from '../../models/pass-order';
import { limitTrim } from '../../models/pass-duration';
import type { EventWithPasses } from '../../models/read-models';
import { toTimestamp } from '../../models/timestamp';
import { parseInput } from '../../models/validation';
import { intervalSchema } from '../../models/values';
import type { ServiceContext } from '../service-context';
import { requireEntity } from '../storage/sql';
import type { EventEditor } from './event-editor';
import type { EventStore } from './event-store';
import { measurePass } from './measure-pass';
import { createPassPointReader } from './pass-points';
import type { PassKey, PassService } from './types';

const IS_FIND_OF_PASS = 'eventId = ? AND foundAt BETWEEN ? AND ?';

type EditedPass = {
  event: EventWithPasses;
  pass: MeasuredPass;
  otherPasses: MeasuredPass[];
};

/** The parameters of `IS_FIND_OF_PASS`. A find can be dug after the Pause or kill that ends its pass. */
const getFindParameters = ({ pass, otherPasses }: EditedPass): string[] => {
  const endMs = Date.parse(pass.endedAt ?? pass.startedAt);
  const laterStartsMs = otherPasses
    .map(other => Date.parse(other.startedAt))
    .filter(startMs => startMs >= endMs);
  const limitMs = Math.min(endMs + MAX_BREAK_S * 1000, ...laterStartsMs) - 1;
  return [pass.eventId, pass.startedAt, toTimestamp(Math.max(endMs, limitMs))];
};

export const createPassService = (
  context: ServiceContext,
  eventStore: EventStore,
  { editEvents }: EventEditor,
): PassService => {
  const { database, writeQueue, dataChanges } = context;

  const loadClosedPass = async ({
    id,
    eventId,
  }: PassKey): Promise<EditedPass> => {
    const event = await eventStore.requireEvent(eventId);
    const pass = requireEntity(
      event.passes.find(candidate => candidate.id === id) ?? null,
      'pass.id',
      id,
    );
    if (event.status === 'recording' && pass.endedAt === null) {
      throw new RangeError(
        `pass.id must not be the pass being recorded, received ${id}`,
      );
    }
    return {
      event,
      pass: closePausedPass(pass),
      otherPasses: event.passes.filter(other => other !== pass),
    };
  };

  return {
    ...createPassPointReader(context, eventStore),
    trimPass: (key, interval) =>
      editEvents(async () => {
        const { event, pass, otherPasses } = await loadClosedPass(key);
        const trim =
          interval && limitTrim(pass, parseInput(intervalSchema, interval));
        if (isEqual(trim, pass.trim)) {
          return {};
        }
        await writeQueue.commitWrites();
        const { measurements } = await measurePass(database, 'track_points', {
          ...pass,
          trim,
        });
        const trimmedPass = { ...pass, trim, ...measurements };
        return {
          updates: [replacePasses(event, [...otherPasses, trimmedPass])],
        };
      }),
    deletePass: key =>
      editEvents(async () => {
        const { event, otherPasses } = await loadClosedPass(key);
        return { updates: [replacePasses(event, otherPasses)] };
      }),
    movePass: (key, targetEventId) =>
      editEvents(async () => {
        const edited = await loadClosedPass(key);
        const { event, pass, otherPasses } = edited;
        const target = await eventStore.requireEvent(targetEventId);
        if (target.id === event.id) {
          return {};
        }
        return {
          updates: [
            replacePasses(event, otherPasses),
            replacePasses(target, [...target.passes, pass]),
          ],
          statements: [
            {
              sql: `UPDATE finds SET eventId = ?, landId = ? WHERE ${IS_FIND_OF_PASS}`,
              parameters: [
                target.id,
                target.landId,
                ...getFindParameters(edited),
              ],
            },
          ],
        };
      }),
    countPassFinds: async key => {
      const [{ findCount }] = await database.queryRows<{ findCount: number }>(
        `SELECT COUNT(*) AS findCount FROM finds WHERE ${IS_FIND_OF_PASS}`,
        getFindParameters(await loadClosedPass(key)),
      );
      return findCount;
    },
    clearDriveStart: async ({ id, eventId }) => {
      await eventStore.mutex.runExclusive(async () => {
        await eventStore.requireEvent(eventId);
        eventStore.applyTransition(eventId, state =>
          setDriveStart(state, id, null),
        );
      });
      dataChanges.emit();
    },
  };
};
