import { minBy } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';
import type { Bounds, Coordinate } from '../../models';
import { normalizeLongitude, unwrapLongitude } from '../bounds';

/** Edge `n` runs from corner `n` to the next, and the last edge back to the first corner. */
export const getEdge = (
  corners: Coordinate[],
  edgeIndex: number,
): Coordinate[] => [
  corners[edgeIndex],
  corners[(edgeIndex + 1) % corners.length],
];

export const getEdgeMidpoint = (
  corners: Coordinate[],
  edgeIndex: number,
): Coordinate => {
  const [start, end] = getEdge(corners, edgeIndex);
  return {
    lat: (start.lat + end.lat) / 2,
    lng: normalizeLongitude(
      (start.lng + unwrapLongitude(end.lng, start.lng)) / 2,
    ),
  };
};

export const splitEdge = (
  corners: Coordinate[],
  edgeIndex: number,
  corner: Coordinate,
): Coordinate[] => [
  ...corners.slice(0, edgeIndex + 1),
  corner,
  ...corners.slice(edgeIndex + 1),
];

/** Excludes an edge's ends, so that of two edges that share the nearest corner, the facing one wins. */
const EDGE_END_FRACTION = 0.01;

/** 0 if there is no edge. */
export const findNearestEdge = (
  corners: Coordinate[],
  point: Coordinate,
): number => {
  const xScale = Math.cos((point.lat * Math.PI) / 180);
  const getDistance = (edgeIndex: number): number => {
    const [start, end] = getEdge(corners, edgeIndex).map(({ lat, lng }) => ({
      x: (unwrapLongitude(lng, point.lng) - point.lng) * xScale,
      y: lat - point.lat,
    }));
    const [x, y] = [end.x - start.x, end.y - start.y];
    const fraction = clamp(
      -(start.x * x + start.y * y) / (x * x + y * y || 1),
      EDGE_END_FRACTION,
      1 - EDGE_END_FRACTION,
    );
    return Math.hypot(start.x + x * fraction, start.y + y * fraction);
  };
  return minBy(range(corners.length), getDistance) ?? 0;
};

/** About 60 m. */
const MIN_MARGIN_DEG = 0.00054;
const MARGIN_FRACTION = 0.25;

/** Expands the frame of the covered ground, because a field's corners lie outside it. */
export const addDrawingMargin = ({
  west,
  south,
  east,
  north,
}: Bounds): Bounds => {
  const marginLat = Math.max(MIN_MARGIN_DEG, (north - south) * MARGIN_FRACTION);
  const marginLng = Math.max(
    MIN_MARGIN_DEG / Math.cos((south * Math.PI) / 180),
    (east - west) * MARGIN_FRACTION,
  );
  return {
    west: west - marginLng,
    south: south - marginLat,
    east: east + marginLng,
    north: north + marginLat,
  };
};
