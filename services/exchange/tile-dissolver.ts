import { uniq } from 'es-toolkit/array';
import { parseMultiPolygon, toRing } from '../../geometry/multi-polygon';
import type { Ring } from '../../geometry/rings';
import { TILE_SIZE } from '../../geometry/tile-grid';
import type { GridPoint } from '../../geometry/tile-grid';
import type {
  Computation,
  FootprintTile,
  TileIndex,
} from '../../geometry/types';
import { packChain, traceRings } from './ring-tracing';
import type { Chain, ChainRing } from './ring-tracing';

/** One polygon of one tile, as a member of a disjoint-set forest of connected ground. */
type Region = { parent: Region | null; chains: Chain[] };

/** The edges of one or two tiles on their common side, which runs along `axis`. */
type Seam = {
  axis: 'x' | 'y';
  edges: { from: GridPoint; to: GridPoint; region: Region }[];
};

/** Joins tiles into whole polygons without retaining the tiles, and with no step that grows with a ring's length. */
type TileDissolver = {
  /** Takes each cell once, in any order. */
  addTile: (tile: FootprintTile) => Computation<void>;
  /** Call once. Polygons stay cut at longitude 180. */
  tracePolygons: () => Computation<ChainRing[][]>;
};

const findRoot = (member: Region): Region => {
  let region = member;
  while (region.parent) {
    region.parent = region.parent.parent ?? region.parent;
    region = region.parent;
  }
  return region;
};

/** Where two edges overlap, they cancel and join their regions. The rest stays a border. */
const dissolveSeam = ({ axis, edges }: Seam): void => {
  const stops = uniq(
    edges.flatMap(({ from, to }) => [from[axis], to[axis]]),
  ).sort((first, second) => first - second);
  stops.slice(1).forEach((end, index) => {
    const start = stops[index];
    const [edge, oppositeEdge] = edges.filter(
      ({ from, to }) => from[axis] <= start !== to[axis] <= start,
    );
    if (oppositeEdge) {
      const root = findRoot(edge.region);
      const oppositeRoot = findRoot(oppositeEdge.region);
      oppositeRoot.parent = oppositeRoot === root ? null : root;
    } else if (edge) {
      const values = edge.from[axis] <= start ? [start, end] : [end, start];
      edge.region.chains.push(
        packChain(values.map(value => ({ ...edge.from, [axis]: value }))),
      );
    }
  });
};

export const createTileDissolver = (): TileDissolver => {
  const regions: Region[] = [];
  const openSeams = new Map<string, Seam>();

  /** Adds the edges on the sides of `tile` to `seams`, and the others to `region`. */
  const splitRing = (
    ring: Ring,
    region: Region,
    tile: TileIndex,
    seams: Map<string, Seam>,
  ): void => {
    let points = [ring[ring.length - 1]];
    const endChain = (): void => {
      if (points.length > 1) {
        region.chains.push(packChain(points));
      }
    };
    ring.forEach(to => {
      const from = points[points.length - 1];
      const isOnMeridian = from.x === to.x && to.x % TILE_SIZE === 0;
      if (!isOnMeridian && (from.y !== to.y || to.y % TILE_SIZE !== 0)) {
        points.push(to);
        return;
      }
      const key = isOnMeridian ? `x${to.x}:${tile.y}` : `y${to.y}:${tile.x}`;
      const seam = seams.get(key) ?? {
        axis: isOnMeridian ? 'y' : 'x',
        edges: [],
      };
      seams.set(key, seam);
      seam.edges.push({ from, to, region });
      endChain();
      points = [to];
    });
    endChain();
  };

  function* addTile(tile: FootprintTile): Computation<void> {
    const seams = new Map<string, Seam>();
    for (const polygon of parseMultiPolygon(tile.geoJson)) {
      const region: Region = { parent: null, chains: [] };
      regions.push(region);
      polygon.forEach(ring => splitRing(toRing(ring), region, tile, seams));
      yield;
    }
    for (const [key, seam] of seams) {
      const oppositeEdges = openSeams.get(key)?.edges;
      if (oppositeEdges) {
        openSeams.delete(key);
        dissolveSeam({ ...seam, edges: oppositeEdges.concat(seam.edges) });
      } else {
        openSeams.set(key, seam);
      }
      yield;
    }
  }

  function* tracePolygons(): Computation<ChainRing[][]> {
    for (const seam of openSeams.values()) {
      dissolveSeam(seam);
      yield;
    }
    for (const region of regions) {
      if (region.parent) {
        findRoot(region).chains.push(...region.chains);
      }
      yield;
    }
    const polygons: ChainRing[][] = [];
    for (const { chains } of regions
      .splice(0)
      .filter(region => !region.parent)) {
      polygons.push(yield* traceRings(chains));
    }
    return polygons;
  }

  return { addTile, tracePolygons };
};
