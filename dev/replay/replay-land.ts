import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Coordinate } from '../../models';
import type { FileDependencies } from '../../services/files/file-dependencies';
import type { Services } from '../../services/types';

export type ReplaySettings = {
  swathM: number;
  boundary?: Coordinate[];
  files?: FileDependencies;
};

const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.tuple([z.array(z.array(z.number()).min(2))]),
});
const featureSchema = z
  .object({ geometry: polygonSchema })
  .transform(feature => feature.geometry);
const boundaryFileSchema = z.union([
  polygonSchema,
  featureSchema,
  z
    .object({ features: z.tuple([featureSchema]) })
    .transform(({ features }) => features[0]),
]);

/** Reads the corners of a GeoJSON Polygon, which may be inside a Feature or a FeatureCollection. */
export const readBoundaryFile = async (
  filePath: string,
): Promise<Coordinate[]> => {
  const text = await readFile(filePath, 'utf8');
  try {
    const [ring] = boundaryFileSchema.parse(
      JSON.parse(text.trim()),
    ).coordinates;
    const isClosed = String(ring[0]) === String(ring.at(-1));
    return ring
      .slice(0, isClosed ? -1 : undefined)
      .map(([lng, lat]) => ({ lat, lng }));
  } catch (cause) {
    throw new Error(`${filePath}: expected one GeoJSON Polygon without holes`, {
      cause,
    });
  }
};

export const createReplayLand = async (
  { lands, boundaries }: Services,
  { boundary }: ReplaySettings,
): Promise<string> => {
  const landId = await lands.createLand({
    name: 'Replay',
    note: '',
    center: null,
  });
  if (boundary) {
    await boundaries.setBoundary(landId, boundary);
  }
  return landId;
};

export const readBoundaryMetrics = async (
  services: Services,
  landId: string,
): Promise<object> => {
  // The first read refreshes a land whose event is still recording or paused.
  await services.boundaries.getCoverage(landId);
  await services.waitForIdle();
  const coverage = await services.boundaries.getCoverage(landId);
  return {
    boundaryAreaM2: coverage?.boundaryAreaM2,
    coveredAreaInBoundaryM2: coverage?.coveredAreaM2,
    uncoveredRegionAreaM2: coverage?.uncoveredAreaM2,
  };
};
