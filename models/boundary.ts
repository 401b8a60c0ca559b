import { area } from '@turf/turf';
import { z } from 'zod';
import { coordinateSchema } from './values';
import type { Coordinate } from './values';

export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 500;
export const MAX_BOUNDARY_AREA_M2 = 10_000_000;
const MIN_BOUNDARY_AREA_M2 = 1;

export type BoundaryViolation =
  | { rule: 'minCorners' | 'maxCorners' | 'minArea' | 'maxArea' }
  /** Edge `n` starts at corner `n`. */
  | { rule: 'selfIntersection'; edgeIndexes: [number, number] };

type Position = [lng: number, lat: number];
type Edge = { index: number; start: Position; end: Position; west: number };

/** Longitudes continue across the antimeridian. */
const toPositions = (corners: Coordinate[]): Position[] =>
  corners.map(({ lat, lng }) => [
    lng + Math.round((corners[0].lng - lng) / 360) * 360,
    lat,
  ]);

/** The geodesic area. Meaningless for a self-intersecting ring. */
export const getBoundaryAreaM2 = (corners: Coordinate[]): number =>
  corners.length < MIN_CORNER_COUNT
    ? 0
    : area({
        type: 'Polygon',
        coordinates: [toPositions([...corners, corners[0]])],
      });

const getSide = ({ start, end }: Edge, point: Position): number =>
  Math.sign(
    (end[0] - start[0]) * (point[1] - start[1]) -
      (end[1] - start[1]) * (point[0] - start[0]),
  );

const isSeparated = (edge: Edge, other: Edge): boolean =>
  Math.max(edge.start[1], edge.end[1]) <
    Math.min(other.start[1], other.end[1]) ||
  getSide(edge, other.start) * getSide(edge, other.end) > 0;

/**
 * Two non-adjacent edges that cross or touch. A sweep from west to east keeps this fast enough to
 * run while a corner is dragged; `turf.kinks` compares all pairs and does not name the edges.
 */
const findIntersection = (corners: Coordinate[]): [number, number] | null => {
  const edges = toPositions(corners)
    .map((start, index, positions): Edge => {
      const end = positions[(index + 1) % positions.length];
      return { index, start, end, west: Math.min(start[0], end[0]) };
    })
    .sort((first, second) => first.west - second.west);
  for (let rank = 0; rank < edges.length; rank++) {
    const edge = edges[rank];
    const east = Math.max(edge.start[0], edge.end[0]);
    for (let next = rank + 1; edges[next]?.west <= east; next++) {
      const other = edges[next];
      const indexDistance = Math.abs(edge.index - other.index);
      if (
        indexDistance > 1 &&
        indexDistance < edges.length - 1 &&
        !isSeparated(edge, other) &&
        !isSeparated(other, edge)
      ) {
        return [edge.index, other.index];
      }
    }
  }
  return null;
};

export const findBoundaryViolation = (
  corners: Coordinate[],
): BoundaryViolation | null => {
  if (corners.length < MIN_CORNER_COUNT) {
    return { rule: 'minCorners' };
  }
  if (corners.length > MAX_CORNER_COUNT) {
    return { rule: 'maxCorners' };
  }
  const edgeIndexes = findIntersection(corners);
  if (edgeIndexes) {
    return { rule: 'selfIntersection', edgeIndexes };
  }
  const areaM2 = getBoundaryAreaM2(corners);
  if (areaM2 < MIN_BOUNDARY_AREA_M2) {
    return { rule: 'minArea' };
  }
  return areaM2 > MAX_BOUNDARY_AREA_M2 ? { rule: 'maxArea' } : null;
};

const VIOLATION_MESSAGES: Record<BoundaryViolation['rule'], string> = {
  minCorners: `must have at least ${MIN_CORNER_COUNT} corners`,
  maxCorners: `must have at most ${MAX_CORNER_COUNT} corners`,
  selfIntersection: 'must not intersect itself',
  minArea: `must enclose at least ${MIN_BOUNDARY_AREA_M2} m²`,
  maxArea: `must enclose at most ${MAX_BOUNDARY_AREA_M2} m²`,
};

/** The corners in either winding. The first is not repeated at the end. */
export const boundarySchema = z
  .array(coordinateSchema)
  .superRefine((corners, context) => {
    const violation = findBoundaryViolation(corners);
    if (violation) {
      context.addIssue(VIOLATION_MESSAGES[violation.rule]);
    }
  });

/** Unsaved corners, which need not form a valid boundary. */
export const boundaryDraftSchema = z.object({
  corners: z.array(coordinateSchema),
  /** A new corner follows the last one. Otherwise it splits the nearest edge. */
  isDrawnInOrder: z.boolean(),
});
export type BoundaryDraft = z.infer<typeof boundaryDraftSchema>;
