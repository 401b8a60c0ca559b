import { sumBy } from 'es-toolkit/math';
import {
  getChunkUnitsPerDp,
  GRID_SIZE,
  isSwathVisible,
  simplifyChunkRings,
  toCoverageGrid,
  TOLERANCE_DP,
} from './chunk-content';
import type { ChunkContent } from './chunk-content';
import { coarsenGrid } from './coverage-grid';
import { buildMesh } from './coverage-mesh';
import { createOverlayKey } from './overlay-store';
import {
  countVertices,
  fillSmallestHoles,
  groupRings,
  toRenderPolygons,
} from '../rings';
import type { GridPolygon, Ring } from '../rings';
import type { Computation, RenderChunk } from '../types';

export type RenderBudget = { polygonCount: number; vertexCount: number };

/** Content with what drawing it has produced so far. */
export type DrawableChunk = {
  content: ChunkContent;
  /** By index in `DETAIL_LEVELS`. */
  costs: (RenderBudget | undefined)[];
  rendered: { detailIndex: number; chunk: RenderChunk } | null;
};

type DetailLevel =
  | { type: 'rings'; toleranceDp: number; maxAreaGrowth: number }
  | { type: 'grid'; gridSize: number };

/** In descending detail. The last is one polygon of at most 12 vertices. */
const DETAIL_LEVELS: DetailLevel[] = [
  { type: 'rings', toleranceDp: TOLERANCE_DP, maxAreaGrowth: 0 },
  { type: 'rings', toleranceDp: 1, maxAreaGrowth: 0.02 },
  ...[1, 2, 3, 4, 6, 12, 24, GRID_SIZE].map(ratio => ({
    type: 'grid' as const,
    gridSize: GRID_SIZE / ratio,
  })),
];
/** Divides a chunk's cost once per level that it has lost, so that neighbors have similar detail. */
const REDUCTION_PENALTY = 1.4;
/** In a chunk with less coverage, tracks too thin to see are widened to `MIN_LINE_WIDTH_DP`. */
const MAX_FAINT_COVERAGE = 0.005;
const MIN_LINE_WIDTH_DP = 1.5;
const MESH_TOLERANCE_DP = 1;

function* buildRings(
  content: ChunkContent,
  detail: DetailLevel,
  swathM: number,
): Computation<Ring[]> {
  if (content.type === 'rings' && detail.type === 'rings') {
    const rings = yield* fillSmallestHoles(content.rings, {
      targetVertexCount: 0,
      maxAreaGrowth: detail.maxAreaGrowth,
    });
    return yield* simplifyChunkRings(
      rings,
      content.rect,
      detail.toleranceDp,
      swathM,
    );
  }
  const gridSize = detail.type === 'grid' ? detail.gridSize : GRID_SIZE;
  const grid = yield* toCoverageGrid(content, gridSize);
  const unitsPerDp = getChunkUnitsPerDp(content.rect);
  const isFaint =
    !isSwathVisible(content.rect, swathM) &&
    sumBy(grid.cells, cell => cell?.area ?? 0) <
      MAX_FAINT_COVERAGE * grid.cells.length;
  return yield* buildMesh(yield* coarsenGrid(grid, grid.rowCount / gridSize), {
    minLineWidth: isFaint ? MIN_LINE_WIDTH_DP * unitsPerDp : 0,
    tolerance: MESH_TOLERANCE_DP * unitsPerDp,
  });
}

type Candidate = {
  drawable: DrawableChunk;
  detailIndex: number;
  cost: RenderBudget;
  /** Null when `cost` came from the cache. */
  polygons: GridPolygon[] | null;
};

function* buildPolygons(
  { content }: DrawableChunk,
  detailIndex: number,
  swathM: number,
): Computation<GridPolygon[]> {
  return yield* groupRings(
    yield* buildRings(content, DETAIL_LEVELS[detailIndex], swathM),
  );
}

function* createCandidate(
  drawable: DrawableChunk,
  detailIndex: number,
  swathM: number,
): Computation<Candidate> {
  const cachedCost = drawable.costs[detailIndex];
  if (cachedCost) {
    return { drawable, detailIndex, cost: cachedCost, polygons: null };
  }
  const polygons = yield* buildPolygons(drawable, detailIndex, swathM);
  const cost = {
    polygonCount: polygons.length,
    vertexCount: countVertices(polygons.flat()),
  };
  drawable.costs[detailIndex] = cost;
  return { drawable, detailIndex, cost, polygons };
}

/** The index of the most expensive candidate by a measure that exceeds `budget`, or -1. */
const findIndexToReduce = (
  candidates: Candidate[],
  budget: RenderBudget,
): number => {
  const measure = (['polygonCount', 'vertexCount'] as const).find(
    name => sumBy(candidates, ({ cost }) => cost[name]) > budget[name],
  );
  if (!measure) {
    return -1;
  }
  const costs = candidates.map(({ cost, detailIndex }) =>
    detailIndex < DETAIL_LEVELS.length - 1
      ? cost[measure] / REDUCTION_PENALTY ** detailIndex
      : 0,
  );
  return costs.indexOf(Math.max(Number.MIN_VALUE, ...costs));
};

/** Draws each chunk at full detail, then reduces the most expensive one until all fit `budget`. */
export function* drawChunks(
  drawables: DrawableChunk[],
  budget: RenderBudget,
  swathM: number,
): Computation<RenderChunk[]> {
  const candidates: Candidate[] = [];
  for (const drawable of drawables) {
    const detailIndex = DETAIL_LEVELS.map(({ type }) => type).indexOf(
      drawable.content.type,
    );
    candidates.push(yield* createCandidate(drawable, detailIndex, swathM));
  }
  let index = findIndexToReduce(candidates, budget);
  while (index >= 0) {
    const { drawable, detailIndex } = candidates[index];
    candidates[index] = yield* createCandidate(
      drawable,
      detailIndex + 1,
      swathM,
    );
    index = findIndexToReduce(candidates, budget);
  }
  const chunks: RenderChunk[] = [];
  for (const { drawable, detailIndex, polygons } of candidates) {
    if (drawable.rendered?.detailIndex !== detailIndex) {
      const chunk = {
        key: createOverlayKey('chunk'),
        polygons: yield* toRenderPolygons(
          polygons ?? (yield* buildPolygons(drawable, detailIndex, swathM)),
        ),
      };
      drawable.rendered = { detailIndex, chunk };
    }
    chunks.push(drawable.rendered.chunk);
  }
  return chunks.filter(chunk => chunk.polygons.length > 0);
}
