import { Mutex } from 'async-mutex';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile, TileIndex } from '../../geometry/types';
import type { TrackPoint } from '../../models';
import type { EventState } from '../../models/event-state';
import type { Database } from '../dependencies';
import { readEventHeader, readPasses } from './event-queries';
import type { EventHeader } from './event-queries';
import { readEventVertices, readLastPoint } from './point-queries';
import type { TrackVertex } from './point-queries';
import { EVENT_TILES, readTiles } from './tile-queries';

/** Merge results that have not committed. */
type PendingFootprint = {
  /** By `getTileKey`. */
  tiles: Map<string, FootprintTile>;
  /** Passes whose `addedAreaM2` has changed. */
  passIds: Set<string>;
};

/** The current state of an event. It is ahead of the database while writes are pending. */
export type CachedEvent = Omit<EventHeader, 'status' | 'finishedAt'> & {
  state: EventState;
  lastPoint: TrackPoint | null;
  /** Points that have not committed, by `sequence`. */
  pendingPoints: Map<number, TrackPoint>;
  pendingFootprint: PendingFootprint | null;
  /** Incremented when the tiles are deleted, which invalidates a merge in progress. */
  footprintGeneration: number;
};

export type EventCache = {
  getCachedEvent: (eventId: string) => CachedEvent | undefined;
  listCachedEvents: () => CachedEvent[];
  /** Resolves null if the event does not exist. */
  loadEvent: (eventId: string) => Promise<CachedEvent | null>;
  /** Resolves with the ids of the evicted events. */
  evictEvents: (
    isDeleted: (event: CachedEvent) => boolean,
  ) => Promise<string[]>;
};

export const createEventCache = (database: Database): EventCache => {
  const events = new Map<string, CachedEvent>();
  const mutex = new Mutex();

  const readEvent = async (eventId: string): Promise<CachedEvent | null> => {
    const header = await readEventHeader(database, eventId);
    if (header === null) {
      return null;
    }
    const { status, finishedAt, ...columns } = header;
    const passes = await readPasses(database, eventId);
    const event: CachedEvent = {
      ...columns,
      state: { status, finishedAt, passes },
      lastPoint: await readLastPoint(database, eventId),
      pendingPoints: new Map(),
      pendingFootprint: null,
      footprintGeneration: 0,
    };
    events.set(eventId, event);
    return event;
  };

  return {
    getCachedEvent: eventId => events.get(eventId),
    listCachedEvents: () => [...events.values()],
    loadEvent: async eventId =>
      events.get(eventId) ??
      mutex.runExclusive(async () => events.get(eventId) ?? readEvent(eventId)),
    evictEvents: isDeleted =>
      mutex.runExclusive(() => {
        const eventIds = [...events.values()]
          .filter(isDeleted)
          .map(({ id }) => id);
        eventIds.forEach(eventId => events.delete(eventId));
        return eventIds;
      }),
  };
};

/** Reads up to `limit` consecutive points, committed or pending. */
export const readCurrentVertices = async (
  database: Database,
  event: CachedEvent,
  firstSequence: number,
  limit: number,
): Promise<TrackVertex[]> => {
  // Copied before the query, during which these points may commit.
  const pendingPoints = Array.from({ length: limit }, (_, offset) =>
    event.pendingPoints.get(firstSequence + offset),
  );
  const vertices = await readEventVertices(
    database,
    event.id,
    firstSequence,
    limit,
  );
  return vertices.concat(
    pendingPoints.slice(vertices.length).flatMap(point => point ?? []),
  );
};

/** Reads the event's latest tiles at `indexes`, committed or pending. */
export const readCurrentTiles = async (
  database: Database,
  eventId: string,
  pendingFootprint: PendingFootprint | null,
  indexes: TileIndex[],
): Promise<FootprintTile[]> => {
  const getPendingTile = (index: TileIndex): FootprintTile | undefined =>
    pendingFootprint?.tiles.get(getTileKey(index));
  const storedTiles = await readTiles(
    database,
    EVENT_TILES,
    eventId,
    indexes.filter(index => !getPendingTile(index)),
  );
  return storedTiles.concat(
    indexes.flatMap(index => getPendingTile(index) ?? []),
  );
};
