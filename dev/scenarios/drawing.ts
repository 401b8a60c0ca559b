import type { MapLayout } from '../../components/map/camera';
import { getWorldSizeDp } from '../../geometry/mercator';
import { parseMultiPolygon } from '../../geometry/multi-polygon';
import type {
  FootprintTile,
  RenderPolygon,
  Viewport,
} from '../../geometry/types';
import type { Coordinate } from '../../models';

export const createLayout = (width: number, height: number): MapLayout => ({
  width,
  height,
  padding: { top: 0, bottom: 0 },
});

export const PHONE_LAYOUT = createLayout(390, 844);

/** Exactly what a north-up phone screen shows, without the app's margin. */
export const createViewport = (
  { lat, lng }: Coordinate,
  zoom: number,
): Viewport => {
  const degreesPerDp = 360 / getWorldSizeDp(zoom);
  const halfWidth = (PHONE_LAYOUT.width / 2) * degreesPerDp;
  const halfHeight =
    (PHONE_LAYOUT.height / 2) * degreesPerDp * Math.cos((lat * Math.PI) / 180);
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

export const getTilePolygons = (tiles: FootprintTile[]): RenderPolygon[] =>
  tiles
    .flatMap(tile => parseMultiPolygon(tile.geoJson))
    .map(rings => {
      const [outer, ...holes] = rings.map(ring =>
        ring.map(([lng, lat]) => ({ lat, lng })),
      );
      return { outer, holes };
    });
