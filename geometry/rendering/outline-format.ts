import { clamp, round } from 'es-toolkit/math';
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import type { Coordinate } from '../../models';
import { normalizeLongitude } from '../bounds';
import {
  EXACT_DECIMAL_COUNT,
  getValidCoordinates,
  toMultiPolygon,
} from '../multi-polygon';
import { UNITS_PER_DEGREE } from '../tile-grid';
import type { Computation, RenderPolygon } from '../types';
import type { Contour } from './blur';
import { createBandChunks } from './shapes';
import type { RenderChunk } from './shapes';

/** One feature per `Contour`. A true shape is a single feature with a `coveredShare` of 1. */
type Outline = FeatureCollection<MultiPolygon, { coveredShare: number }>;

/** Rounds positions to at most `precision` grid units. */
export function* serializeOutline(
  contours: Contour[],
  precision: number,
): Computation<string> {
  const decimalCount = clamp(
    Math.ceil(Math.log10(UNITS_PER_DEGREE / precision)),
    0,
    EXACT_DECIMAL_COUNT,
  );
  const outline: Outline = { type: 'FeatureCollection', features: [] };
  for (const { share, rings } of contours) {
    outline.features.push({
      type: 'Feature',
      properties: { coveredShare: round(share, 2) },
      geometry: yield* toMultiPolygon(rings, decimalCount),
    });
  }
  return JSON.stringify(outline);
}

const toCoordinates = (ring: Position[]): Coordinate[] =>
  ring.slice(0, -1).map(position => ({
    lat: position[1],
    lng: normalizeLongitude(position[0]),
  }));

/** Throws if `geoJson` is malformed. Longitudes are normalized to [-180, 180]. */
export const parseOutlineChunks = (geoJson: string): RenderChunk[] => {
  const { features } = JSON.parse(geoJson) as Outline;
  if (!Array.isArray(features) || features.length === 0) {
    throw new SyntaxError('geoJson must be a FeatureCollection with a feature');
  }
  return createBandChunks(
    features.map(({ properties: { coveredShare }, geometry }) => {
      if (!(coveredShare > 0 && coveredShare <= 1)) {
        throw new SyntaxError(
          `coveredShare must be in (0, 1], received ${coveredShare}`,
        );
      }
      return {
        share: coveredShare,
        polygons: getValidCoordinates(geometry).map(rings => ({
          outer: toCoordinates(rings[0]),
          holes: rings.slice(1).map(toCoordinates),
        })),
      };
    }),
  );
};

/** The extent of the outlined ground. Throws if `geoJson` is malformed. */
export const parseOutline = (geoJson: string): RenderPolygon[] =>
  parseOutlineChunks(geoJson)[0].polygons;
