import { mapRings } from './rings';
import type { Ring } from './rings';
import type { GridPoint } from './tile-grid';
import type { Computation } from './types';

/** The line on which the coordinate `axis` equals `position`. */
export type Seam = { axis: 'x' | 'y'; position: number };

/** A part of a ring that starts and ends on the seam. */
type Chain = GridPoint[];

/** Removes the edges that lie on `seam`. Returns null when there is none. */
const splitRing = (ring: Ring, { axis, position }: Seam): Chain[] | null => {
  const startIndexes: number[] = [];
  const isVertical = axis === 'x';
  let wasOnSeam = ring[ring.length - 1][axis] === position;
  for (let index = 0; index < ring.length; index++) {
    const isOnSeam = (isVertical ? ring[index].x : ring[index].y) === position;
    if (isOnSeam && wasOnSeam) {
      startIndexes.push(index);
    }
    wasOnSeam = isOnSeam;
  }
  if (startIndexes.length === 0) {
    return null;
  }
  return startIndexes
    .map((startIndex, index) =>
      index + 1 < startIndexes.length
        ? ring.slice(startIndex, startIndexes[index + 1])
        : ring.slice(startIndex).concat(ring.slice(0, startIndexes[0])),
    )
    .filter(chain => chain.length > 1);
};

/**
 * The union of regions that lie on opposite sides of `seam`, in linear time. Their edges on the
 * seam run in opposite directions and cancel, which joins the n-th chain end along the seam to
 * the n-th chain start.
 */
export function* stitchRings(rings: Ring[], seam: Seam): Computation<Ring[]> {
  const splitRings = yield* mapRings(rings, ring => splitRing(ring, seam));
  const chains = splitRings.flatMap(ringChains => ringChains ?? []);
  const sortAxis = seam.axis === 'x' ? 'y' : 'x';
  const byStart = [...chains].sort(
    (first, second) => first[0][sortAxis] - second[0][sortAxis],
  );
  const byEnd = [...chains].sort(
    (first, second) =>
      first[first.length - 1][sortAxis] - second[second.length - 1][sortAxis],
  );
  const successors = new Map(
    byEnd.map((chain, index) => [chain, byStart[index]]),
  );
  const joinedRings = yield* mapRings(chains, firstChain => {
    const parts: Chain[] = [];
    let chain = firstChain;
    for (let next = successors.get(chain); next; next = successors.get(chain)) {
      successors.delete(chain);
      const isEndRepeated =
        chain[chain.length - 1][sortAxis] === next[0][sortAxis];
      parts.push(isEndRepeated ? chain.slice(0, -1) : chain);
      chain = next;
    }
    return ([] as Ring).concat(...parts);
  });
  return rings
    .filter((_, index) => splitRings[index] === null)
    .concat(joinedRings.filter(ring => ring.length > 2));
}
