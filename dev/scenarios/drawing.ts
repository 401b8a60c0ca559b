import { sumBy } from 'es-toolkit/math';
import { area, bboxClip, earthRadius, multiPolygon } from '@turf/turf';
import type { Position } from 'geojson';
import type { RenderBudget } from '../../geometry/rendering/chunk-drawing';
import { parseMultiPolygon } from '../../geometry/multi-polygon';
import { countVertices } from '../../geometry/rings';
import type {
  FootprintTile,
  RenderChunk,
  RenderPolygon,
  Viewport,
} from '../../geometry/types';
import type { Bounds, Coordinate } from '../../models';

type ScreenSize = { widthDp: number; heightDp: number };

const PHONE_SCREEN: ScreenSize = { widthDp: 390, heightDp: 844 };
/** The bounding box of `PHONE_SCREEN` at a heading of 45°. */
export const ROTATED_SCREEN: ScreenSize = { widthDp: 873, heightDp: 873 };

export const getMetersPerDp = (lat: number, zoom: number): number =>
  (2 * Math.PI * earthRadius * Math.cos((lat * Math.PI) / 180)) /
  (256 * 2 ** zoom);

export const createViewport = (
  { lat, lng }: Coordinate,
  zoom: number,
  { widthDp, heightDp }: ScreenSize = PHONE_SCREEN,
): Viewport => {
  const degreesPerDp = 360 / (256 * 2 ** zoom);
  const halfWidth = (widthDp / 2) * degreesPerDp;
  const halfHeight =
    (heightDp / 2) * degreesPerDp * Math.cos((lat * Math.PI) / 180);
  return {
    zoom,
    bounds: {
      west: lng - halfWidth,
      south: lat - halfHeight,
      east: lng + halfWidth,
      north: lat + halfHeight,
    },
  };
};

export const getPolygons = (chunks: RenderChunk[]): RenderPolygon[] =>
  chunks.flatMap(chunk => chunk.polygons);

export const getRenderCost = (chunks: RenderChunk[]): RenderBudget => {
  const polygons = getPolygons(chunks);
  return {
    polygonCount: polygons.length,
    vertexCount: sumBy(
      polygons,
      ({ outer, holes }) => outer.length + countVertices(holes),
    ),
  };
};

/** The coordinates of a GeoJSON MultiPolygon. */
export const toPositions = (polygons: RenderPolygon[]): Position[][][] =>
  polygons.map(({ outer, holes }) =>
    [outer, ...holes].map(ring =>
      [...ring, ring[0]].map(({ lat, lng }) => [lng, lat]),
    ),
  );

export const getTilePositions = (tiles: FootprintTile[]): Position[][][] =>
  tiles.flatMap(tile => parseMultiPolygon(tile.geoJson));

export const getAreaInBoundsM2 = (
  positions: Position[][][],
  { west, south, east, north }: Bounds,
): number =>
  area(bboxClip(multiPolygon(positions), [west, south, east, north]));
