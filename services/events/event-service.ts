import { sumBy } from 'es-toolkit/math';
import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { getDurationS } from '../../models/pass-duration';
import type { EventOverview } from '../../models/read-models';
import { toTimestamp } from '../../models/timestamp';
import { eventSchema, parseInput } from '../../models/validation';
import type { EventInput } from '../../models/validation';
import type { DerivedData } from '../footprint/derived-data';
import type { FootprintMerger } from '../footprint/footprint-merger';
import { buildFootprintReset, resetFootprint } from '../footprint/merge-batch';
import type { DeleteEvents } from '../recording/recording-service';
import type { ServiceContext } from '../service-context';
import {
  readEventHeader,
  readEventOverview,
  readEventOverviews,
  readPasses,
} from '../storage/event-queries';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  requireEntity,
} from '../storage/sql';
import { buildTileRemovalMarks } from '../storage/dirty-flags';
import type { EventService } from './types';

export const createEventService = (
  context: ServiceContext,
  merger: FootprintMerger,
  derivedData: DerivedData,
  deleteEvents: DeleteEvents,
): EventService => {
  const { database, clock, tasks, writeQueue, eventCache, dataChanges } =
    context;
  const updateMutex = new Mutex();

  const applyCachedState = (overview: EventOverview): EventOverview => {
    const event = eventCache.getCachedEvent(overview.id);
    if (!event) {
      return overview;
    }
    const { status, finishedAt, passes } = event.state;
    return {
      ...overview,
      status,
      finishedAt,
      passCount: passes.length,
      distanceM: sumBy(passes, pass => pass.distanceM),
      coveredAreaM2: sumBy(passes, pass => pass.addedAreaM2),
      durationS: getDurationS(passes, clock.getTimeMs()),
    };
  };

  const updateEvent = async (
    eventId: string,
    input: EventInput,
  ): Promise<void> => {
    const columns = parseInput(eventSchema, input);
    const event = requireEntity(
      await eventCache.loadEvent(eventId),
      'eventId',
      eventId,
    );
    const hasNewSwath = columns.swathM !== event.swathM;
    await writeQueue.commitImmediately(
      [
        buildUpdate('events', eventId, columns),
        ...(hasNewSwath ? buildFootprintReset(eventId) : []),
      ],
      () => {
        event.name = columns.name;
        event.swathM = columns.swathM;
        if (hasNewSwath) {
          resetFootprint(context, event);
          tasks.trackTask(
            `rebuild the footprint of event ${eventId}`,
            merger.rebuildFootprint(event).then(derivedData.refreshAfterWrite),
          );
        }
      },
    );
    dataChanges.emit();
  };

  return {
    listEvents: async landId => {
      derivedData.refreshOnRead();
      return (await readEventOverviews(database, landId)).map(applyCachedState);
    },
    getEvent: async eventId => {
      const [overview, storedPasses] = await Promise.all([
        readEventOverview(database, eventId),
        readPasses(database, eventId),
      ]);
      const passes =
        eventCache.getCachedEvent(eventId)?.state.passes ?? storedPasses;
      return overview && { ...applyCachedState(overview), passes };
    },
    createEvent: async (landId, input) => {
      const columns = parseInput(eventSchema, input);
      const id = uuid.v4();
      const createdAt = toTimestamp(clock.getTimeMs());
      await database.executeBatch([
        buildInsert('events', { ...columns, id, landId, createdAt }),
      ]);
      dataChanges.emit();
      return id;
    },
    updateEvent: (eventId, input) =>
      updateMutex.runExclusive(() => updateEvent(eventId, input)),
    deleteEvent: async eventId => {
      const header = await readEventHeader(database, eventId);
      if (header) {
        await deleteEvents(
          event => event.id === eventId,
          [...buildTileRemovalMarks(eventId), buildDelete('events', eventId)],
        );
        context.outlineChanges.emit({ landId: header.landId, eventId });
      }
    },
  };
};
