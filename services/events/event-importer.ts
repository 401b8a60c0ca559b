import { Mutex } from 'async-mutex';
import { groupBy, keyBy, unionBy } from 'es-toolkit/array';
import type { MeasuredPass, Pass, SearchEvent, TrackPoint } from '../../models';
import { EMPTY_PASS_MEASUREMENTS } from '../../models/pass';
import { replacePasses } from '../../models/pass-order';
import type { EventWithPasses } from '../../models/read-models';
import type { SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { buildDelete, buildInserts, queryFirstRow } from '../storage/sql';
import type { EventEditor } from './event-editor';
import type { EventStore } from './event-store';
import { measurePass } from './measure-pass';

type ImportedEntities = {
  /** New events of stored lands. None is recording. */
  events: SearchEvent[];
  /** Changes to stored events. */
  eventUpdates?: Pick<SearchEvent, 'id' | 'swathM' | 'finishedAt'>[];
  /** Passes of new or stored events. One whose id is stored in that event replaces it. */
  passes: Pass[];
  /** Commit after the events, in the same transaction. */
  statements?: SqlStatement[];
};

export type ImportSession = {
  /** Stores points where nothing reads them until `addEntities` adds their pass. */
  stagePoints: (points: TrackPoint[]) => Promise<void>;
  /** One transaction: each pass arrives with all of its staged points, or nothing does. */
  addEntities: (entities: ImportedEntities) => Promise<void>;
};

/** Adds events and passes of any size, with constant memory. */
export type EventImporter = {
  /** Runs one import at a time, and then discards the points that are still staged. */
  runImport: <Result>(
    importEntities: (session: ImportSession) => Promise<Result>,
  ) => Promise<Result>;
  /** Discards the points that a killed process had staged. */
  recoverKilledImport: () => Promise<void>;
};

const buildPointMove = ({ id }: Pass): SqlStatement[] => [
  buildDelete('track_points', id, 'passId'),
  {
    sql: 'INSERT INTO track_points SELECT * FROM staged_points WHERE passId = ?',
    parameters: [id],
  },
  buildDelete('staged_points', id, 'passId'),
];

export const createEventImporter = (
  { database, tasks }: ServiceContext,
  eventStore: EventStore,
  { editEvents }: EventEditor,
): EventImporter => {
  const mutex = new Mutex();

  const discardStagedPoints = (): Promise<void> =>
    tasks.trackTask(
      'discard staged points',
      queryFirstRow(database, 'SELECT 1 FROM staged_points LIMIT 1').then(
        row =>
          row && database.executeBatch([{ sql: 'DELETE FROM staged_points' }]),
      ),
    );

  const addEntities = async ({
    events,
    eventUpdates = [],
    passes,
    statements = [],
  }: ImportedEntities): Promise<void> => {
    const measuredPasses: MeasuredPass[] = [];
    for (const pass of passes) {
      const { measurements } = await measurePass(
        database,
        'staged_points',
        pass,
      );
      measuredPasses.push({
        ...pass,
        ...EMPTY_PASS_MEASUREMENTS,
        ...measurements,
      });
    }
    const passesByEventId = groupBy(measuredPasses, pass => pass.eventId);
    const updatesById = keyBy(eventUpdates, ({ id }) => id);
    const newEventIds = new Set(events.map(({ id }) => id));
    const addPasses = (event: EventWithPasses): EventWithPasses => {
      const addedPasses = passesByEventId[event.id] ?? [];
      const lastPassId = event.passes.at(-1)?.id;
      if (
        event.status === 'recording' &&
        addedPasses.some(({ id }) => id === lastPassId)
      ) {
        throw new RangeError(
          `passes must not include the pass being recorded, ${lastPassId}`,
        );
      }
      return replacePasses(
        event,
        unionBy(addedPasses, event.passes, ({ id }) => id),
      );
    };
    await editEvents(async () => {
      const storedEvents = await Promise.all(
        Object.keys(passesByEventId)
          .filter(eventId => !newEventIds.has(eventId))
          .map(eventStore.requireEvent),
      );
      return {
        newEvents: events.map(event => addPasses({ ...event, passes: [] })),
        updates: unionBy(
          storedEvents.map(event =>
            addPasses({ ...event, ...updatesById[event.id] }),
          ),
          eventUpdates,
          ({ id }) => id,
        ),
        statements: [...passes.flatMap(buildPointMove), ...statements],
      };
    });
  };

  const session: ImportSession = {
    stagePoints: points =>
      database.executeBatch(buildInserts('staged_points', points)),
    addEntities,
  };

  return {
    runImport: importEntities =>
      mutex.runExclusive(async () => {
        // The final discard of an earlier import can have failed.
        await discardStagedPoints();
        return importEntities(session).finally(discardStagedPoints);
      }),
    recoverKilledImport: () => mutex.runExclusive(discardStagedPoints),
  };
};
