import type { MapLayout } from '../../components/map/camera';
import { parseMultiPolygon } from '../../geometry/multi-polygon';
import type { FootprintTile, RenderPolygon } from '../../geometry/types';

export const createLayout = (width: number, height: number): MapLayout => ({
  width,
  height,
  padding: { top: 0, bottom: 0 },
});

export const PHONE_LAYOUT = createLayout(390, 844);

export const getTilePolygons = (tiles: FootprintTile[]): RenderPolygon[] =>
  tiles
    .flatMap(tile => parseMultiPolygon(tile.geoJson))
    .map(rings => {
      const [outer, ...holes] = rings.map(ring =>
        ring.map(([lng, lat]) => ({ lat, lng })),
      );
      return { outer, holes };
    });
