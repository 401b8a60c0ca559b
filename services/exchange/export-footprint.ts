import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Position } from 'geojson';
import type { StreamedFootprint } from '../../formats/export-source';
import type { ComputationRunner } from '../../geometry/computation';
import { unionTiles } from '../../geometry/footprint/footprint-tiles';
import { stitchTiles } from '../../geometry/footprint/tile-stitching';
import { EXACT_DECIMAL_COUNT, toPositions } from '../../geometry/multi-polygon';
import { countVertices, groupRings } from '../../geometry/rings';
import type { Ring } from '../../geometry/rings';
import { getTileKey } from '../../geometry/tile-grid';
import type {
  Computation,
  FootprintTile,
  TileReader,
} from '../../geometry/types';
import { TILE_PAGE_SIZE } from '../storage/tile-queries';

const RING_PART_VERTEX_COUNT = 200;

function* mergeTiles(
  tilesByKey: Map<string, FootprintTile>,
  tiles: FootprintTile[],
): Computation<void> {
  for (const tile of tiles) {
    const key = getTileKey(tile);
    const existingTile = tilesByKey.get(key);
    tilesByKey.set(
      key,
      existingTile ? yield* unionTiles([existingTile, tile]) : tile,
    );
  }
  yield;
}

const readUnion = async (
  readers: TileReader[],
  runComputation: ComputationRunner,
): Promise<{ areaM2: number; rings: Ring[] }> => {
  const tilesByKey = new Map<string, FootprintTile>();
  for (const reader of readers) {
    for (const page of chunk(await reader.listTiles(), TILE_PAGE_SIZE)) {
      await runComputation(
        mergeTiles(tilesByKey, await reader.readTiles(page)),
      );
    }
  }
  const tiles = Array.from(tilesByKey.values());
  return {
    areaM2: sumBy(tiles, tile => tile.areaM2),
    rings: await runComputation(stitchTiles(tiles)),
  };
};

/** The union of `readers` without tile seams. `onConsumed` receives the fraction of it that each ring part is. */
export const readStreamedFootprint = async (
  readers: TileReader[],
  runComputation: ComputationRunner,
  onConsumed: (fraction: number) => void,
): Promise<StreamedFootprint> => {
  const { areaM2, rings } = await readUnion(readers, runComputation);
  const vertexCount = countVertices(rings);

  function* streamRing(ring: Ring): Generator<Position[]> {
    for (let index = 0; index < ring.length; index += RING_PART_VERTEX_COUNT) {
      const points = ring.slice(index, index + RING_PART_VERTEX_COUNT);
      onConsumed(points.length / vertexCount);
      yield toPositions(points, EXACT_DECIMAL_COUNT);
    }
    yield toPositions([ring[0]], EXACT_DECIMAL_COUNT);
  }

  const polygons = await runComputation(groupRings(rings));
  return {
    areaM2,
    polygons: polygons.map(polygon =>
      polygon.map(ring => () => streamRing(ring)),
    ),
  };
};
