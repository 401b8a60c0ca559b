import { attempt } from 'es-toolkit/util';
import { createComputationRunner } from '../../geometry/computation';
import type { CalendarDate } from '../../models';
import { getPassesSince } from '../../models/pass-order';
import type { EventWithPasses } from '../../models/read-models';
import type { SqlStatement } from '../dependencies';
import type { EventEditor } from '../events/event-editor';
import type { EventStore } from '../events/event-store';
import type { ServiceContext } from '../service-context';
import {
  buildAddedTileFlags,
  buildEventTileFlags,
} from '../storage/dirty-flags';
import { buildDelete, buildInsert, buildUpdate } from '../storage/sql';
import { buildTileUpserts, createTileReader } from '../storage/tile-queries';
import { mergeNextBatch } from './merge-batch';

/** The number of merged points, by pass id. */
type Progress = Record<string, number | undefined>;

type PartialRow = {
  id: string;
  coveredSince: CalendarDate | null;
  progressJson: string | null;
};

/**
 * An event with a pass before its land's `coveredSince` contributes a partial footprint, built from
 * its later passes, to the land. The returned function updates those of one land, and resolves with
 * the ids of their events, or with null if an edit has interrupted it.
 */
export const createPartialFootprintUpdater = (
  { database, yieldToEventLoop }: ServiceContext,
  eventStore: EventStore,
  editor: EventEditor,
): ((landId: string) => Promise<Set<string> | null>) => {
  /** Resolves false if all of the event counts. */
  const updateEvent = async (
    event: EventWithPasses,
    { id, coveredSince, progressJson }: PartialRow,
    commitStatements: (statements: SqlStatement[]) => Promise<boolean>,
  ): Promise<boolean> => {
    const passes = coveredSince
      ? getPassesSince(event, coveredSince)
      : event.passes;
    if (passes.length === event.passes.length) {
      if (progressJson !== null) {
        await commitStatements([
          buildDelete('partial_footprints', id),
          ...buildEventTileFlags(id, 'added'),
        ]);
      }
      return false;
    }
    let [, progress] = attempt((): Progress | null =>
      JSON.parse(progressJson ?? 'null'),
    );
    if (
      !progress ||
      Object.keys(progress).some(passId =>
        passes.every(pass => pass.id !== passId),
      )
    ) {
      progress = {};
      await commitStatements([
        ...buildEventTileFlags(id, 'removed'),
        buildInsert(
          'partial_footprints',
          { id, progressJson: '{}' },
          'INSERT OR REPLACE',
        ),
      ]);
    }
    const owner = { type: 'partial', id } as const;
    for (const pass of passes) {
      let isCurrent = true;
      while (isCurrent && (progress[pass.id] ?? 0) < pass.mergedPointCount) {
        const { changedTiles, mergedPointCount } = await mergeNextBatch(
          eventStore,
          {
            ...pass,
            pointCount: pass.mergedPointCount,
            mergedPointCount: progress[pass.id] ?? 0,
          },
          event.swathM,
          createTileReader(database, owner),
          createComputationRunner(yieldToEventLoop),
        );
        progress[pass.id] = mergedPointCount;
        isCurrent = await commitStatements([
          ...buildTileUpserts(owner, changedTiles),
          ...buildAddedTileFlags(id, changedTiles),
          buildUpdate('partial_footprints', id, {
            progressJson: JSON.stringify(progress),
          }),
        ]);
      }
    }
    return true;
  };

  return async landId => {
    // An edit invalidates the work in progress, and is followed by another update.
    let isEdited = false;
    const unsubscribe = editor.landChanges.subscribe(editedId => {
      isEdited ||= editedId === landId;
    });
    const commitStatements = (statements: SqlStatement[]): Promise<boolean> =>
      eventStore.mutex.runExclusive(async () => {
        if (!isEdited) {
          await database.executeBatch(statements);
        }
        return !isEdited;
      });
    try {
      const rows = await database.queryRows<PartialRow>(
        `SELECT events.id AS id, coveredSince, progressJson FROM lands
         CROSS JOIN events ON landId = lands.id
         LEFT JOIN partial_footprints ON partial_footprints.id = events.id
         WHERE lands.id = ? AND (coveredSince IS NOT NULL OR progressJson IS NOT NULL)`,
        [landId],
      );
      const partialEventIds = new Set<string>();
      for (const row of rows) {
        const event = await eventStore.loadEvent(row.id);
        if (event && (await updateEvent(event, row, commitStatements))) {
          partialEventIds.add(row.id);
        }
      }
      return isEdited ? null : partialEventIds;
    } finally {
      unsubscribe();
    }
  };
};
