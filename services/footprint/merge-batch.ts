import { sumBy } from 'es-toolkit/math';
import { runComputation } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
} from '../../geometry/footprint/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile } from '../../geometry/types';
import { incrementPassMetric } from '../../models/event-state';
import { yieldWithQuery } from '../concurrency/yield';
import type { SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { readCurrentTiles, readCurrentVertices } from '../storage/event-cache';
import type { CachedEvent } from '../storage/event-cache';
import type { TrackVertex } from '../storage/point-queries';
import { buildDelete, buildUpdate } from '../storage/sql';
import {
  buildStaleEventMark,
  buildStaleTileMark,
  buildTileRemovalMarks,
} from '../storage/dirty-flags';
import { buildTileUpsert, EVENT_TILES } from '../storage/tile-queries';

const MERGE_BATCH_SIZE = 100;

type Batch = { passId: string; lastSequence: number; lines: TrackVertex[][] };

const splitBySegment = (vertices: TrackVertex[]): TrackVertex[][] => {
  const lines: TrackVertex[][] = [];
  for (const vertex of vertices) {
    const line = lines.at(-1);
    if (line?.[0].segment === vertex.segment) {
      line.push(vertex);
    } else {
      lines.push([vertex]);
    }
  }
  return lines;
};

/** A batch starts at the last merged point, and lies in one pass, which is credited with its area. */
const readNextBatch = async (
  { database }: ServiceContext,
  event: CachedEvent,
): Promise<Batch | null> => {
  const { mergedPointSequence } = event;
  const vertices = await readCurrentVertices(
    database,
    event,
    Math.max(1, mergedPointSequence),
    MERGE_BATCH_SIZE + 1,
  );
  const firstUnmerged = vertices.find(
    ({ sequence }) => sequence > mergedPointSequence,
  );
  if (!firstUnmerged) {
    return null;
  }
  const { passId } = firstUnmerged;
  const passVertices = vertices.filter(vertex => vertex.passId === passId);
  return {
    passId,
    lastSequence: passVertices[passVertices.length - 1].sequence,
    lines: splitBySegment(passVertices).filter(line => line.length >= 2),
  };
};

const computeTiles = async (
  { database }: ServiceContext,
  event: CachedEvent,
  lines: TrackVertex[][],
): Promise<{ tiles: FootprintTile[]; addedAreaM2: number }> => {
  if (lines.length === 0) {
    return { tiles: [], addedAreaM2: 0 };
  }
  const buffer = bufferLines(lines, event.swathM);
  const existingTiles = await readCurrentTiles(
    database,
    event.id,
    event.pendingFootprint,
    buffer.tileIndexes,
  );
  const tiles = await runComputation(mergeBuffer(buffer, existingTiles), () =>
    yieldWithQuery(database),
  );
  const existingAreasM2 = new Map(
    existingTiles.map(tile => [getTileKey(tile), tile.areaM2]),
  );
  const addedAreaM2 = sumBy(
    tiles,
    tile => tile.areaM2 - (existingAreasM2.get(getTileKey(tile)) ?? 0),
  );
  return { tiles, addedAreaM2 };
};

const dropFootprintWrite = (
  { writeQueue }: ServiceContext,
  event: CachedEvent,
): void => {
  if (event.pendingFootprint) {
    writeQueue.dropWrites(
      write => write.type === 'footprint' && write.eventId === event.id,
    );
    event.pendingFootprint = null;
  }
};

/** Replaces the event's pending footprint write, so that a full disk holds each tile in memory once. */
const enqueueFootprintWrite = (
  context: ServiceContext,
  event: CachedEvent,
  passId: string,
  newTiles: FootprintTile[],
): void => {
  const tiles = new Map(event.pendingFootprint?.tiles);
  newTiles.forEach(tile => tiles.set(getTileKey(tile), tile));
  const passIds = new Set(event.pendingFootprint?.passIds).add(passId);
  const pendingFootprint = { tiles, passIds };
  const { passes } = event.state;
  dropFootprintWrite(context, event);
  event.pendingFootprint = pendingFootprint;
  context.writeQueue.enqueueWrite({
    type: 'footprint',
    eventId: event.id,
    statements: [
      ...[...tiles.values()].flatMap(tile => [
        buildTileUpsert(EVENT_TILES, event.id, tile),
        buildStaleTileMark(event.id, tile),
      ]),
      ...passes
        .filter(pass => passIds.has(pass.id))
        .map(({ id, addedAreaM2 }) =>
          buildUpdate('passes', id, { addedAreaM2 }),
        ),
      buildUpdate('events', event.id, {
        coveredAreaM2: sumBy(passes, pass => pass.addedAreaM2),
        mergedPointSequence: event.mergedPointSequence,
      }),
      buildStaleEventMark(event.id),
    ],
    onCommit: () => {
      if (event.pendingFootprint === pendingFootprint) {
        event.pendingFootprint = null;
      }
    },
  });
};

/** Merges the event's next unmerged points, unless the event or its tiles are deleted meanwhile. */
export const mergeNextBatch = async (
  context: ServiceContext,
  event: CachedEvent,
): Promise<void> => {
  const { footprintGeneration } = event;
  const batch = await readNextBatch(context, event);
  const { tiles, addedAreaM2 } = await computeTiles(
    context,
    event,
    batch?.lines ?? [],
  );
  const currentEvent = context.eventCache.getCachedEvent(event.id);
  if (currentEvent?.footprintGeneration !== footprintGeneration) {
    return;
  }
  if (batch === null) {
    throw new Error(
      `Event ${event.id} has no track point after sequence ${event.mergedPointSequence}`,
    );
  }
  event.mergedPointSequence = batch.lastSequence;
  event.state = incrementPassMetric(
    event.state,
    batch.passId,
    'addedAreaM2',
    addedAreaM2,
  );
  enqueueFootprintWrite(context, event, batch.passId, tiles);
  if (tiles.length > 0) {
    context.tileChanges.emit({
      ownerId: event.id,
      change: { type: 'update', tiles },
    });
  }
  await context.writeQueue.flushWrites();
};

/** Statements that delete the event's tiles and area. `resetFootprint` must follow their commit. */
export const buildFootprintReset = (eventId: string): SqlStatement[] => [
  ...buildTileRemovalMarks(eventId),
  buildStaleEventMark(eventId),
  buildDelete('event_tiles', eventId, 'eventId'),
  {
    sql: 'UPDATE passes SET addedAreaM2 = 0 WHERE eventId = ?',
    parameters: [eventId],
  },
  buildUpdate('events', eventId, { coveredAreaM2: 0, mergedPointSequence: 0 }),
];

export const resetFootprint = (
  context: ServiceContext,
  event: CachedEvent,
): void => {
  dropFootprintWrite(context, event);
  event.footprintGeneration += 1;
  event.mergedPointSequence = 0;
  event.state = {
    ...event.state,
    passes: event.state.passes.map(pass => ({ ...pass, addedAreaM2: 0 })),
  };
  context.tileChanges.emit({ ownerId: event.id, change: { type: 'reset' } });
};
