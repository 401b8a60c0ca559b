import { sumBy } from 'es-toolkit/math';
import { mapInSteps } from '../computation';
import { groupRings, toRenderPolygons } from '../rings';
import { getTileKey, TILE_SIZE, UNITS_PER_METER } from '../tile-grid';
import type { Computation, TileChange, TileSource } from '../types';
import { buildBlur } from './blur';
import { createChunkLoader } from './chunk-loader';
import type { CellLimits } from './chunk-loader';
import { createCoverageGrid, sampleCell } from './coverage-grid';
import { parseOutlineChunks } from './outline-format';
import { createBandChunks } from './shapes';
import type { DrawRequest, LayerSource, RenderChunk } from './shapes';
import { findNodes } from './tile-tree';
import type { TileNode } from './tile-tree';
import { getCellLevel, MAX_TOLERANCE_DP, roundTolerance } from './viewport';

/** Where gaps between lanes can be seen. `MAX_TOLERANCE_DP` would cover up to 6% of their area. */
const FINE_TOLERANCE_DP = 0.3;
const MIN_FINE_SWATH_DP = 3;
const MIN_VISIBLE_SWATH_DP = 1 / 3;
const MIN_BLUR_CELL_DP = 1.5;
/** A blur has no cell smaller than a tile, so it is a choice only while tiles are this small. */
const MAX_BLUR_TILE_DP = 6.3;
/** The most tiles that are read in order to draw a swath narrower than 1 dp. */
const MAX_NARROW_SWATH_TILE_COUNT = 600;
/** A blur covers whole blocks of 2^5 × 2^5 cells, so that a small pan leaves it unchanged. */
const BLUR_BLOCK_LEVEL_COUNT = 5;
/** About 4,700 vertices, so that even a cell with one polygon can be mounted in one frame. */
const CELL_LIMITS: CellLimits = { sizeDp: 448, byteCount: 128_000 };
/** Larger cells cut narrow lanes into fewer polygons. */
const FALLBACK_CELL_LIMITS: CellLimits = { sizeDp: 640, byteCount: 1_000_000 };

type FootprintLayerOptions = {
  tileSource: TileSource;
  /** A footprint that `tileSource` subtracts as it reads, and whose updates it does not report. */
  subtractedSource?: TileSource;
  outlineGeoJson: string | null;
  /** The narrowest swath in `tileSource`. */
  swathM: number;
};

function* buildBlurChunks(
  blocks: TileNode[],
  level: number,
  unitsPerDp: number,
): Computation<RenderChunk[]> {
  const cellSize = TILE_SIZE * 2 ** level;
  const samples = yield* mapInSteps(
    blocks,
    block => block.tileCount,
    block => findNodes(block, level).map(node => sampleCell(node, cellSize)),
  );
  const grid = yield* createCoverageGrid(samples.flat(), level);
  const bands = [];
  for (const { share, rings } of yield* buildBlur(grid, unitsPerDp)) {
    const polygons = yield* toRenderPolygons(yield* groupRings(rings));
    bands.push({ share, polygons });
  }
  return createBandChunks(bands);
}

/** At most a third of the swath, so that the two sides of a track never cross. */
const getTolerance = (
  { view, isReduced }: DrawRequest,
  swathDp: number,
): number =>
  roundTolerance(
    view.unitsPerDp *
      (swathDp >= MIN_FINE_SWATH_DP
        ? FINE_TOLERANCE_DP
        : Math.min(MAX_TOLERANCE_DP, swathDp / 3)),
    isReduced ? 4 : 1,
  );

const createSource = (
  { tileSource, subtractedSource, swathM }: FootprintLayerOptions,
  cellLimits: CellLimits,
): LayerSource => {
  let loader = createChunkLoader(tileSource, cellLimits);
  let blur: { root: TileNode; key: string; chunks: RenderChunk[] } | null =
    null;

  const drawChunks = async (request: DrawRequest): Promise<RenderChunk[]> => {
    const { view, isReduced, run } = request;
    const { tiles, loadChunks } = loader;
    const { root } = tiles;
    await tiles.updateTree(run);
    const swathDp = (swathM * UNITS_PER_METER) / view.unitsPerDp;
    const level = Math.max(
      0,
      Math.ceil(getCellLevel(view, MIN_BLUR_CELL_DP * (isReduced ? 2 : 1))),
    );
    const blocks = findNodes(root, level + BLUR_BLOCK_LEVEL_COUNT, view.rect);
    const prefersBlur =
      TILE_SIZE <= MAX_BLUR_TILE_DP * view.unitsPerDp &&
      (swathDp < MIN_VISIBLE_SWATH_DP ||
        sumBy(blocks, block => block.tileCount) > MAX_NARROW_SWATH_TILE_COUNT);
    if (swathDp >= 1 || !(prefersBlur || isReduced)) {
      return loadChunks(request, getTolerance(request, swathDp));
    }
    const key = `${level}:${root.revision}:${blocks.map(getTileKey)}`;
    if (blur?.root !== root || blur.key !== key) {
      const chunks = await run(buildBlurChunks(blocks, level, view.unitsPerDp));
      blur = { root, key, chunks };
    }
    return blur.chunks;
  };

  const subscribe = (onChange: () => void): (() => void) => {
    const createListener =
      (method: 'replaceTiles' | 'invalidateTiles') =>
      (change: TileChange): void => {
        if (change.type === 'reset') {
          loader = createChunkLoader(tileSource, cellLimits);
        } else {
          loader.tiles[method](change.tiles);
        }
        onChange();
      };
    const unsubscribers = [
      tileSource.subscribe(createListener('replaceTiles')),
      subtractedSource?.subscribe(createListener('invalidateTiles')),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
  };

  return {
    drawShapes: async request => ({
      chunks: await drawChunks(request),
      lines: [],
    }),
    subscribe,
  };
};

/** Draws the true shape wherever the swath is at least 1 dp wide, and may draw a blur elsewhere. */
export const createFootprintLayer = (
  options: FootprintLayerOptions,
): LayerSource => ({
  ...createSource(options, CELL_LIMITS),
  initialShapes: {
    chunks:
      options.outlineGeoJson === null
        ? []
        : parseOutlineChunks(options.outlineGeoJson),
    lines: [],
  },
  fallback: createSource(options, FALLBACK_CELL_LIMITS),
});
