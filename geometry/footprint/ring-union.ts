import { Clipper64, ClipType, FillRule } from 'clipper2-ts';
import { stitchRings } from '../ring-stitching';
import type { Seam } from '../ring-stitching';
import {
  countVertices,
  mapRings,
  sumRingAreas,
  translateRings,
} from '../rings';
import type { Ring } from '../rings';
import { getBoundingRect, intersectsRect } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation } from '../types';

/** A Clipper call cannot be suspended; this many vertices take about 10 ms on Hermes. */
const MAX_CLIPPER_VERTEX_COUNT = 300;
const MIN_SPLIT_SIZE = 512;

/**
 * `ring` relative to the south-west corner of `rect`, which keeps Clipper's arithmetic out of
 * BigInt. A vertex that lies with both its neighbors beyond one side cannot affect `rect`, and is omitted.
 */
const toLocalRing = (
  ring: Ring,
  { minX, minY, maxX, maxY }: GridRect,
): Ring => {
  const localRing: Ring = [];
  let previous = ring[0];
  for (let index = 0; index < ring.length; index++) {
    const { x, y } = ring[index];
    const next = ring[index + 1 < ring.length ? index + 1 : 0];
    const isBeyond =
      (x < minX && previous.x < minX && next.x < minX) ||
      (x > maxX && previous.x > maxX && next.x > maxX) ||
      (y < minY && previous.y < minY && next.y < minY) ||
      (y > maxY && previous.y > maxY && next.y > maxY);
    if (index === 0 || !isBeyond) {
      localRing.push({ x: x - minX, y: y - minY });
      previous = ring[index];
    }
  }
  return localRing;
};

const clipToRect = (rings: Ring[], rect: GridRect): Ring[] => {
  const width = rect.maxX - rect.minX;
  const height = rect.maxY - rect.minY;
  const clipper = new Clipper64();
  clipper.preserveCollinear = false;
  clipper.addSubject(rings.map(ring => toLocalRing(ring, rect)));
  clipper.addClip([
    [
      { x: 0, y: 0 },
      { x: width, y: 0 },
      { x: width, y: height },
      { x: 0, y: height },
    ],
  ]);
  const solution: Ring[] = [];
  if (!clipper.execute(ClipType.Intersection, FillRule.Positive, solution)) {
    throw new Error(
      `Clipper failed on ${rings.length} rings in rect ${JSON.stringify(rect)}`,
    );
  }
  return translateRings(solution, rect.minX, rect.minY);
};

/** Sutherland–Hodgman clipping, which retains the winding number of every point on `side`. */
export const clipToHalfPlane = (
  ring: Ring,
  { axis, position }: Seam,
  side: -1 | 1,
): Ring => {
  const clipped: Ring = [];
  let previous = ring[ring.length - 1];
  let previousDistance = (previous[axis] - position) * side;
  for (let index = 0; index < ring.length; index++) {
    const point = ring[index];
    const distance = (point[axis] - position) * side;
    if (distance * previousDistance < 0) {
      const fraction = previousDistance / (previousDistance - distance);
      clipped.push({
        x: Math.round(previous.x + (point.x - previous.x) * fraction),
        y: Math.round(previous.y + (point.y - previous.y) * fraction),
      });
    }
    if (distance >= 0) {
      clipped.push(point);
    }
    previous = point;
    previousDistance = distance;
  }
  return clipped;
};

/** The part of `rect` where `rings` have a positive winding number. Large inputs are halved, and the halves stitched. */
function* unionRings(rings: Ring[], rect: GridRect): Computation<Ring[]> {
  const width = rect.maxX - rect.minX;
  const height = rect.maxY - rect.minY;
  if (
    countVertices(rings) <= MAX_CLIPPER_VERTEX_COUNT ||
    Math.max(width, height) <= MIN_SPLIT_SIZE
  ) {
    const union = clipToRect(rings, rect);
    yield;
    return union;
  }
  const seam: Seam =
    width >= height
      ? { axis: 'x', position: rect.minX + Math.floor(width / 2) }
      : { axis: 'y', position: rect.minY + Math.floor(height / 2) };
  function* unionHalf(
    side: -1 | 1,
    border: keyof GridRect,
  ): Computation<Ring[]> {
    const clipped = yield* mapRings(rings, ring =>
      clipToHalfPlane(ring, seam, side),
    );
    return yield* unionRings(
      clipped.filter(ring => ring.length > 2),
      { ...rect, [border]: seam.position },
    );
  }
  const lowerHalf = yield* unionHalf(-1, seam.axis === 'x' ? 'maxX' : 'maxY');
  const upperHalf = yield* unionHalf(1, seam.axis === 'x' ? 'minX' : 'minY');
  return yield* stitchRings(lowerHalf.concat(upperHalf), seam);
}

export const coversRect = (rings: Ring[], rect: GridRect): boolean =>
  sumRingAreas(rings) === (rect.maxX - rect.minX) * (rect.maxY - rect.minY);

/**
 * The union of `regions` inside `rect`. Many regions are merged pairwise, because halving `rect`
 * does not separate regions that overlap.
 */
export function* unionRegions(
  regions: Ring[][],
  rect: GridRect,
): Computation<Ring[]> {
  const rings = regions.flat();
  if (regions.length <= 2 || countVertices(rings) <= MAX_CLIPPER_VERTEX_COUNT) {
    return yield* unionRings(rings, rect);
  }
  const middleIndex = Math.floor(regions.length / 2);
  const firstHalf = yield* unionRegions(regions.slice(0, middleIndex), rect);
  if (coversRect(firstHalf, rect)) {
    return firstHalf;
  }
  const secondHalf = yield* unionRegions(regions.slice(middleIndex), rect);
  return yield* unionRings(firstHalf.concat(secondHalf), rect);
}

/**
 * The region `rings`, which lies in `rect`, with the region `overlay` added, or subtracted if its
 * rings are reversed. Rings away from `overlay`, which are most of a tile's holes, bypass Clipper.
 */
export function* overlayRings(
  rings: Ring[],
  overlay: Ring[],
  rect: GridRect,
): Computation<Ring[]> {
  const overlayRects = overlay.map(getBoundingRect);
  const affectedRings: Ring[] = [];
  const unaffectedRings: Ring[] = [];
  yield* mapRings(rings, ring => {
    const ringRect = getBoundingRect(ring);
    const isAffected = overlayRects.some(other =>
      intersectsRect(other, ringRect),
    );
    (isAffected ? affectedRings : unaffectedRings).push(ring);
  });
  return unaffectedRings.concat(
    yield* unionRings(affectedRings.concat(overlay), rect),
  );
}
