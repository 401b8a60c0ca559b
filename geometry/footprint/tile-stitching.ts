import { parseRings } from '../multi-polygon';
import { stitchRings } from '../ring-stitching';
import type { Seam } from '../ring-stitching';
import type { Ring } from '../rings';
import { getBoundingRect, TILE_SIZE } from '../tile-grid';
import type { Computation, FootprintTile } from '../types';

/** The union of tiles of distinct cells, with no edge between them except on the antimeridian. */
export function* stitchTiles(tiles: FootprintTile[]): Computation<Ring[]> {
  if (tiles.length <= 1) {
    return tiles.length === 0 ? [] : yield* parseRings(tiles[0].geoJson);
  }
  const { minX, minY, maxX, maxY } = getBoundingRect(tiles);
  const axis = maxX - minX >= maxY - minY ? 'x' : 'y';
  const middle = Math.ceil((axis === 'x' ? minX + maxX : minY + maxY) / 2);
  const lower = yield* stitchTiles(tiles.filter(tile => tile[axis] < middle));
  const upper = yield* stitchTiles(tiles.filter(tile => tile[axis] >= middle));
  const seam: Seam = { axis, position: middle * TILE_SIZE };
  return yield* stitchRings(lower.concat(upper), seam);
}
