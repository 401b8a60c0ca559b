import uuid from 'react-native-uuid';
import { getEventMetrics } from '../../models/event-metrics';
import type { EventOverview } from '../../models/read-models';
import { eventInputSchema } from '../../models/search-event';
import { toTimestamp } from '../../models/timestamp';
import { parseInput } from '../../models/validation';
import type { DerivedData } from '../footprint/derived-data';
import type { ServiceContext } from '../service-context';
import {
  readEvent,
  readEventOverview,
  readEventOverviews,
} from '../storage/event-queries';
import { buildTrackCenterReset } from '../storage/land-queries';
import { readPasses } from '../storage/pass-queries';
import { buildDelete, buildInsert } from '../storage/sql';
import type { EventEditor } from './event-editor';
import type { EventStore } from './event-store';
import { buildLandInvalidation } from './event-writes';
import type { EventService } from './types';

export const createEventService = (
  { database, clock, dataChanges }: ServiceContext,
  eventStore: EventStore,
  { editEvents }: EventEditor,
  derivedData: DerivedData,
): EventService => {
  const applyCurrentState = (overview: EventOverview): EventOverview => {
    const event = eventStore.getEvent(overview.id);
    if (!event) {
      return overview;
    }
    const { passes, ...columns } = event;
    return {
      ...overview,
      ...columns,
      ...getEventMetrics(passes, clock.getTimeMs()),
      passCount: passes.length,
    };
  };

  return {
    listEvents: async landId => {
      derivedData.refreshOnRead(landId);
      return (await readEventOverviews(database, landId)).map(
        applyCurrentState,
      );
    },
    getEvent: async eventId => {
      const [overview, storedPasses, footprintGeoJson] = await Promise.all([
        readEventOverview(database, eventId),
        readPasses(database, eventId),
        derivedData.readOutline({ type: 'event', id: eventId }),
      ]);
      const passes = eventStore.getEvent(eventId)?.passes ?? storedPasses;
      return (
        overview && { ...applyCurrentState(overview), passes, footprintGeoJson }
      );
    },
    createEvent: async (landId, input) => {
      const columns = parseInput(eventInputSchema, input);
      const id = uuid.v4();
      const createdAt = toTimestamp(clock.getTimeMs());
      await database.executeBatch([
        buildInsert('events', { ...columns, id, landId, createdAt }),
      ]);
      dataChanges.emit();
      return id;
    },
    updateEvent: (id, input) =>
      editEvents(async () => ({
        updates: [{ id, ...parseInput(eventInputSchema, input) }],
      })),
    moveEvent: (id, landId) =>
      editEvents(async () => ({
        updates: [{ id, landId }],
        statements: [
          {
            sql: 'UPDATE finds SET landId = ? WHERE eventId = ?',
            parameters: [landId, id],
          },
        ],
      })),
    deleteEvent: eventId =>
      editEvents(async () => {
        const event = await readEvent(database, eventId);
        const passes = await readPasses(database, eventId);
        return event
          ? {
              deletedEvents: [event],
              statements: [
                ...buildLandInvalidation(event),
                ...passes.map(({ id }) =>
                  buildTrackCenterReset(event.landId, id),
                ),
                buildDelete('events', eventId),
              ],
            }
          : {};
      }),
  };
};
