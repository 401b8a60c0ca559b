import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { SearchEvent } from '../../models';
import type { EventWithPasses } from '../../models/read-models';
import { createEmitter } from '../concurrency/emitter';
import type { Emitter } from '../concurrency/emitter';
import type { SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import {
  buildDirtyLandFlag,
  buildEventTileFlags,
} from '../storage/dirty-flags';
import { buildTrackCenterReset } from '../storage/land-queries';
import type { EventStore } from './event-store';
import {
  buildEventWrites,
  buildFootprintReset,
  buildLandInvalidation,
  buildPassRelease,
  buildReleasedPassDelete,
} from './event-writes';

type EventUpdate = Partial<EventWithPasses> & { id: string };

type EventEdit = {
  newEvents?: EventWithPasses[];
  /** An update with `passes` or a new `swathM` rebuilds the footprint. */
  updates?: EventUpdate[];
  /** The events that `statements` delete. */
  deletedEvents?: Pick<SearchEvent, 'id' | 'landId'>[];
  /** Commit after the events, in the same transaction. */
  statements?: SqlStatement[];
};

/** The one write path for everything that changes an event, other than recording it. */
export type EventEditor = {
  /**
   * Calls `planEdit` under the recorder's lock, and commits its result with the new totals and the
   * invalidation of derived data. Rejects with nothing changed if the commit fails.
   */
  editEvents: (planEdit: () => Promise<EventEdit>) => Promise<void>;
  /** Emits the id of an event whose tiles have been deleted, before any further write. */
  footprintResets: Emitter<string>;
  /** Emits the id of each land whose events have been edited. */
  landChanges: Emitter<string>;
};

type Change = {
  previous?: EventWithPasses;
  event: EventWithPasses;
  isRebuilt: boolean;
  isMoved: boolean;
};

/** Resets a center that lies on a pass which is trimmed or leaves its land's event. */
const buildCenterResets = ({
  previous,
  event,
  isMoved,
}: Change): SqlStatement[] =>
  previous?.passes
    .filter(
      ({ id, trim }) =>
        isMoved ||
        !event.passes.some(pass => pass.id === id && isEqual(pass.trim, trim)),
    )
    .map(({ id }) => buildTrackCenterReset(previous.landId, id)) ?? [];

const buildChangeWrites = (
  changes: Change[],
  nowMs: number,
): SqlStatement[] => [
  ...changes.flatMap(buildCenterResets),
  ...changes.flatMap(({ previous, event, isRebuilt, isMoved }) => [
    ...(previous && (isRebuilt || isMoved)
      ? buildLandInvalidation(previous)
      : []),
    ...(previous && isRebuilt ? [buildPassRelease(event.id)] : []),
  ]),
  ...changes.flatMap(({ previous, event, isRebuilt }) =>
    buildEventWrites(isRebuilt ? undefined : previous, event, nowMs),
  ),
  ...changes.flatMap(({ event: { id, landId }, isRebuilt, isMoved }) => [
    ...(isRebuilt
      ? [buildReleasedPassDelete(id), ...buildFootprintReset(id)]
      : []),
    ...(isMoved ? buildEventTileFlags(id, 'added') : []),
    buildDirtyLandFlag(landId),
  ]),
];

export const createEventEditor = (
  { clock, writeQueue, dataChanges }: ServiceContext,
  eventStore: EventStore,
  onEventsDeleted: () => Promise<void>,
): EventEditor => {
  const footprintResets = createEmitter<string>();
  const landChanges = createEmitter<string>();

  const describeUpdate = async (update: EventUpdate): Promise<Change> => {
    const previous = await eventStore.requireEvent(update.id);
    const event = { ...previous, ...update };
    return {
      previous,
      event,
      isRebuilt: 'passes' in update || previous.swathM !== event.swathM,
      isMoved: previous.landId !== event.landId,
    };
  };

  const applyChange = ({ event, isRebuilt }: Change): void => {
    // Merges continue during the commit, so the store may have newer areas than `event`.
    const passes = isRebuilt
      ? event.passes.map(pass => ({
          ...pass,
          mergedPointCount: 0,
          addedAreaM2: 0,
        }))
      : (eventStore.getEvent(event.id) ?? event).passes;
    eventStore.replaceEvent(event.id, { ...event, passes });
    if (isRebuilt) {
      footprintResets.emit(event.id);
    }
  };

  const applyDeletion = (eventId: string): void => {
    writeQueue.dropWrites(write => write.eventId === eventId);
    eventStore.replaceEvent(eventId, null);
    footprintResets.emit(eventId);
  };

  const commitEdit = async ({
    newEvents = [],
    updates = [],
    deletedEvents = [],
    statements = [],
  }: EventEdit): Promise<void> => {
    const changes: Change[] = [
      ...newEvents.map(event => ({ event, isRebuilt: true, isMoved: false })),
      ...(await Promise.all(updates.map(describeUpdate))),
    ];
    // A deletion goes ahead of the pending writes, since it may free the storage that they need.
    if (changes.length > 0) {
      await writeQueue.commitWrites();
    }
    await writeQueue.commitImmediately(
      [...buildChangeWrites(changes, clock.getTimeMs()), ...statements],
      () => {
        changes.forEach(applyChange);
        deletedEvents.forEach(({ id }) => applyDeletion(id));
      },
    );
    const events = changes.flatMap(({ previous, event }) => [
      previous ?? event,
      event,
    ]);
    uniq([...events, ...deletedEvents].map(({ landId }) => landId)).forEach(
      landChanges.emit,
    );
  };

  return {
    footprintResets,
    landChanges,
    editEvents: async planEdit => {
      const edit = await eventStore.mutex.runExclusive(async () => {
        const plannedEdit = await planEdit();
        await commitEdit(plannedEdit);
        return plannedEdit;
      });
      dataChanges.emit();
      if (edit.deletedEvents) {
        await onEventsDeleted();
      }
    },
  };
};
