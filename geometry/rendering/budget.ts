import type { Computation } from '../types';
import { joinPolygons } from './polygon-joining';
import { createChunk, getRenderCost, listShapes } from './shapes';
import type { LayerShapes, RenderChunk, RenderCost } from './shapes';

/** For all the layers of one map together. */
export const MAP_BUDGET: RenderCost = {
  overlayCount: 500,
  vertexCount: 100_000,
};

/** A chunk stays joined, so that a count near the budget does not remount it repeatedly. */
const joinedChunks = new WeakMap<RenderChunk, RenderChunk>();

const substituteJoinedChunks = (layers: LayerShapes[]): LayerShapes[] =>
  layers.map(({ chunks, lines }) => ({
    chunks: chunks.map(chunk => joinedChunks.get(chunk) ?? chunk),
    lines,
  }));

/** Joins the polygons of the most fragmented chunks until the overlays fit. Omits nothing. */
export function* fitOverlayBudget(
  layers: LayerShapes[],
): Computation<LayerShapes[]> {
  const current = substituteJoinedChunks(layers);
  let { overlayCount } = getRenderCost(listShapes(current));
  if (overlayCount <= MAP_BUDGET.overlayCount) {
    return current;
  }
  const chunks = current
    .flatMap(layer => layer.chunks)
    .sort((first, second) => second.polygons.length - first.polygons.length);
  for (const chunk of chunks) {
    if (overlayCount > MAP_BUDGET.overlayCount && chunk.polygons.length > 1) {
      joinedChunks.set(
        chunk,
        createChunk([yield* joinPolygons(chunk.polygons)], chunk),
      );
      overlayCount -= chunk.polygons.length - 1;
    }
  }
  return substituteJoinedChunks(layers);
}
