import type { Coordinate } from '../../models';
import { mapInSteps } from '../computation';
import { getBoundingRect, toGridPath } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { RenderPolygon } from '../types';
import { drawLines } from './line-chunks';
import { createChunk } from './shapes';
import type { LayerSource, RenderChunk } from './shapes';
import { isRectVisible } from './viewport';

type ShapeLayerOptions = {
  polygons: RenderPolygon[];
  lines: Coordinate[][];
  isFilled: boolean;
  isOutlined: boolean;
};

/** An outline costs an overlay per ring, so smaller filled polygons beyond this count have none. */
const MAX_OUTLINED_POLYGON_COUNT = 80;

type DrawnPolygon = {
  rect: GridRect;
  chunk: RenderChunk;
  closedRings: Coordinate[][];
};

const drawnPolygons = new WeakMap<RenderPolygon, DrawnPolygon>();

const drawPolygon = (polygon: RenderPolygon): DrawnPolygon => {
  const { outer, holes } = polygon;
  const drawn = drawnPolygons.get(polygon) ?? {
    rect: getBoundingRect(toGridPath(outer)),
    chunk: createChunk([polygon]),
    closedRings: [outer, ...holes].map(ring => ring.concat(ring[0])),
  };
  drawnPolygons.set(polygon, drawn);
  return drawn;
};

const getSize = ({ rect }: DrawnPolygon): number =>
  rect.maxX - rect.minX + rect.maxY - rect.minY;

/** Given polygons and lines, culled to the view. Results are cached by the identity of each. */
export const createShapeLayer = (options: ShapeLayerOptions): LayerSource => ({
  drawShapes: async ({ view, run }) => {
    const { polygons, lines, isFilled, isOutlined } = options;
    const drawn = await run(
      mapInSteps(
        polygons.filter(({ outer }) => outer.length > 2),
        ({ outer }) => outer.length,
        drawPolygon,
      ),
    );
    const visible = drawn
      .filter(({ rect }) => isRectVisible(rect, view.rect))
      .sort((first, second) => getSize(second) - getSize(first));
    const outlines = (isOutlined ? visible : [])
      .slice(0, isFilled ? MAX_OUTLINED_POLYGON_COUNT : Infinity)
      .flatMap(({ closedRings }) => closedRings);
    return {
      chunks: isFilled ? visible.map(({ chunk }) => chunk) : [],
      lines: await run(drawLines(outlines.concat(lines), view)),
    };
  },
});
