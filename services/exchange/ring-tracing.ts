import type { GridPoint } from '../../geometry/tile-grid';
import type { Computation } from '../../geometry/types';

/** Consecutive vertices of a ring, as x and y alternately. It takes a fraction of the memory of `GridPoint`s. */
export type Chain = Float64Array;

/** Each chain starts at the end of the previous one, and the first at the end of the last. */
export type ChainRing = Chain[];

export const packChain = (points: GridPoint[]): Chain => {
  const chain = new Float64Array(2 * points.length);
  points.forEach(({ x, y }, index) => {
    chain[2 * index] = x;
    chain[2 * index + 1] = y;
  });
  return chain;
};

export const unpackChain = (chain: Chain): GridPoint[] => {
  const points: GridPoint[] = [];
  for (let index = 0; index < chain.length; index += 2) {
    points.push({ x: chain[index], y: chain[index + 1] });
  }
  return points;
};

const getVertexKey = (chain: Chain, index: number): string =>
  `${chain[index]}:${chain[index + 1]}`;

/** The chain's term of the shoelace formula. An `originX` nearby keeps the products exact. */
const getPartialArea = (chain: Chain, originX: number): number => {
  let area = 0;
  for (let index = 2; index < chain.length; index += 2) {
    area +=
      ((chain[index] + chain[index - 2]) / 2 - originX) *
      (chain[index + 1] - chain[index - 1]);
  }
  return area;
};

/**
 * Links the border of one connected region into its outer ring, followed by its holes. A path that
 * returns to any of its chain ends is closed there, so that no ring touches itself.
 */
export function* traceRings(chains: Chain[]): Computation<ChainRing[]> {
  const chainsByStart = new Map<string, Chain[]>();
  for (const chain of chains) {
    const key = getVertexKey(chain, 0);
    chainsByStart.set(key, [...(chainsByStart.get(key) ?? []), chain]);
    yield;
  }

  const rings: ChainRing[] = [];
  let maxArea = -Infinity;
  for (const firstKey of chainsByStart.keys()) {
    const path: Chain[] = [];
    const visits = new Map<
      string,
      { chain: Chain; index: number; area: number }
    >();
    let area = 0;
    let key = firstKey;
    for (let chain; (chain = chainsByStart.get(key)?.pop());) {
      visits.set(key, { chain, index: path.length, area });
      path.push(chain);
      area += getPartialArea(chain, chains[0][0]);
      key = getVertexKey(chain, chain.length - 2);
      const visit = visits.get(key);
      if (visit && path[visit.index] === visit.chain) {
        const ring = path.splice(visit.index);
        rings.splice(area - visit.area > maxArea ? 0 : rings.length, 0, ring);
        maxArea = Math.max(maxArea, area - visit.area);
        area = visit.area;
      }
      yield;
    }
  }
  return rings;
}
