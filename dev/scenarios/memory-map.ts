import {
  getEventLayers,
  getLandLayers,
  getOtherEventLayers,
  getPathLayers,
} from '../../components/map/layers/coverage-layers';
import type { DrawingServices } from '../../components/map/layers/map-drawing';
import type { MapLayer } from '../../components/map/layers/map-layer';
import { completeComputation } from '../../geometry/computation';
import {
  createDifferenceReader,
  unionTiles,
} from '../../geometry/footprint/footprint-tiles';
import { computeOutline } from '../../geometry/rendering/outline';
import { getTileKey, indexTiles } from '../../geometry/tile-grid';
import type { FootprintTile } from '../../geometry/types';
import type { Coordinate, TrackPoint } from '../../models';
import { buildFootprint, createMemoryFootprint } from './memory-footprint';
import type { MemoryFootprint } from './memory-footprint';

type StoredFootprint = {
  tiles: FootprintTile[];
  outlineGeoJson: string | null;
};

/** What the database holds for a land and its latest event. */
export type StoredGround = {
  swathM: number;
  hasEarlierEvents: boolean;
  event: StoredFootprint;
  land: StoredFootprint;
};

type PathPoint = Coordinate & { segment: number };

/** The app's layers for `StoredGround`, with in-memory services to draw them from. */
type MemoryMap = {
  services: DrawingServices;
  eventLayers: MapLayer[];
  landLayers: MapLayer[];
  event: MemoryFootprint;
  land: MemoryFootprint;
  appendPoints: (points: PathPoint[]) => void;
};

const COLORS = {
  footprintFill: 'orange',
  otherEventsFill: 'purple',
  mapPath: 'brown',
};

export const toPathPoints = (lines: Coordinate[][]): PathPoint[] =>
  lines.flatMap((line, segment) =>
    line.map(({ lat, lng }) => ({ lat, lng, segment })),
  );

const storeFootprint = async (
  tiles: FootprintTile[],
): Promise<StoredFootprint> => ({
  tiles,
  outlineGeoJson: await computeOutline(
    createMemoryFootprint(tiles).tileSource,
    async computation => completeComputation(computation),
  ),
});

export const buildStoredGround = async (
  eventLines: Coordinate[][],
  earlierLines: Coordinate[][],
  swathM: number,
): Promise<StoredGround> => {
  const eventTiles = buildFootprint(eventLines, swathM).getTiles();
  const landTiles = indexTiles(
    buildFootprint(earlierLines, swathM, 5000).getTiles(),
  );
  eventTiles.forEach(tile => {
    const earlierTile = landTiles.get(getTileKey(tile));
    landTiles.set(
      getTileKey(tile),
      earlierTile ? completeComputation(unionTiles([earlierTile, tile])) : tile,
    );
  });
  return {
    swathM,
    hasEarlierEvents: earlierLines.length > 0,
    event: await storeFootprint(eventTiles),
    land: await storeFootprint(Array.from(landTiles.values())),
  };
};

export const createMemoryMap = (
  ground: StoredGround,
  yieldToEventLoop: () => Promise<void>,
): MemoryMap => {
  const event = createMemoryFootprint(ground.event.tiles);
  const land = createMemoryFootprint(ground.land.tiles);
  const tileSources = {
    event: event.tileSource,
    land: land.tileSource,
    'other-events': {
      ...createDifferenceReader(
        land.tileSource,
        event.tileSource,
        yieldToEventLoop,
      ),
      subscribe: land.tileSource.subscribe,
    },
  };
  const pointListeners = new Set<(points: TrackPoint[]) => void>();
  const eventDetail = {
    id: 'event',
    footprintGeoJson: ground.event.outlineGeoJson,
    passCount: 1,
    swathM: ground.swathM,
  };
  const landDetail = {
    id: 'land',
    footprintGeoJson: ground.land.outlineGeoJson,
    passCount: ground.hasEarlierEvents ? 2 : 1,
    minSwathM: ground.swathM,
  };
  return {
    services: {
      footprints: { getTileSource: scope => tileSources[scope.type] },
      passes: {
        watchPoints: (_pass, onPoints) => {
          pointListeners.add(onPoints);
          return () => pointListeners.delete(onPoints);
        },
      },
    },
    eventLayers: [
      ...getOtherEventLayers(landDetail, eventDetail, COLORS),
      ...getEventLayers(eventDetail, COLORS),
      ...getPathLayers(
        { id: 'pass', eventId: eventDetail.id, trim: null },
        COLORS,
      ),
    ],
    landLayers: getLandLayers(landDetail, COLORS),
    event,
    land,
    appendPoints: points =>
      pointListeners.forEach(listener => listener(points as TrackPoint[])),
  };
};
