import { groupBy } from 'es-toolkit/array';
import { parseRings } from '../multi-polygon';
import { stitchRings } from '../ring-stitching';
import type { Ring } from '../rings';
import { getTileKey, TILE_SIZE } from '../tile-grid';
import type { Computation, FootprintTile, TileIndex } from '../types';

type Cell = TileIndex & { rings: Ring[] };

/** Joins the cells of `level` in pairs along `axis`. */
function* stitchPairs(
  cells: Cell[],
  axis: 'x' | 'y',
  level: number,
): Computation<Cell[]> {
  const pairs = groupBy(
    cells.map(({ x, y, rings }) =>
      axis === 'x'
        ? { x: Math.floor(x / 2), y, rings }
        : { x, y: Math.floor(y / 2), rings },
    ),
    getTileKey,
  );
  const parents: Cell[] = [];
  for (const pair of Object.values(pairs)) {
    const parent = pair[0];
    if (pair.length > 1) {
      parent.rings = yield* stitchRings(parent.rings.concat(pair[1].rings), {
        axis,
        position: (2 * parent[axis] + 1) * TILE_SIZE * 2 ** level,
      });
    }
    parents.push(parent);
  }
  return parents;
}

/** The union of tiles of distinct cells, with no edge between them except on the antimeridian. */
export function* stitchTiles(tiles: FootprintTile[]): Computation<Ring[]> {
  let cells: Cell[] = [];
  for (const { x, y, geoJson } of tiles) {
    cells.push({ x, y, rings: yield* parseRings(geoJson) });
  }
  for (let level = 0; cells.length > 1; level++) {
    cells = yield* stitchPairs(cells, 'x', level);
    cells = yield* stitchPairs(cells, 'y', level);
  }
  return cells[0]?.rings ?? [];
}
