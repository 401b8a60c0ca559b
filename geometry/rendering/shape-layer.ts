import type { Coordinate } from '../../models';
import { mapInSteps } from '../computation';
import { mapRings } from '../rings';
import { simplifyRings } from '../simplification';
import { getBoundingRect, toCoordinate, toGridPath } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation, RenderPolygon } from '../types';
import { drawLines } from './line-chunks';
import { createChunk } from './shapes';
import type { LayerShapes, LayerSource, RenderChunk } from './shapes';
import { isRectVisible, MAX_TOLERANCE_DP, roundTolerance } from './viewport';
import type { GridView } from './viewport';

type ShapeLayerOptions = {
  polygons: RenderPolygon[];
  lines: Coordinate[][];
  isFilled: boolean;
  isOutlined: boolean;
};

/** An outline costs an overlay per ring, so smaller filled polygons beyond this count have none. */
const MAX_OUTLINED_POLYGON_COUNT = 80;

type DrawnPolygon = {
  tolerance: number;
  chunk: RenderChunk;
  closedRings: Coordinate[][];
};

const rectsByPolygon = new WeakMap<RenderPolygon, GridRect>();
const drawnPolygons = new WeakMap<RenderPolygon, DrawnPolygon>();

/** In descending size. */
function* findVisiblePolygons(
  polygons: RenderPolygon[],
  view: GridView,
): Computation<RenderPolygon[]> {
  const measured = yield* mapInSteps(
    polygons.filter(({ outer }) => outer.length > 2),
    polygon => (rectsByPolygon.has(polygon) ? 1 : polygon.outer.length),
    polygon => {
      const rect =
        rectsByPolygon.get(polygon) ??
        getBoundingRect(toGridPath(polygon.outer));
      rectsByPolygon.set(polygon, rect);
      return {
        polygon,
        rect,
        size: rect.maxX - rect.minX + rect.maxY - rect.minY,
      };
    },
  );
  return measured
    .filter(({ rect }) => isRectVisible(rect, view.rect))
    .sort((first, second) => second.size - first.size)
    .map(({ polygon }) => polygon);
}

function* drawPolygon(
  polygon: RenderPolygon,
  tolerance: number,
): Computation<DrawnPolygon> {
  const [outer, ...holes] = yield* mapRings(
    [polygon.outer, ...polygon.holes],
    toGridPath,
  );
  const [simplifiedOuter = outer] = yield* simplifyRings(
    [outer],
    null,
    tolerance,
  );
  const rings = yield* mapRings(
    [simplifiedOuter, ...(yield* simplifyRings(holes, null, tolerance))],
    ring => ring.map(toCoordinate),
  );
  const drawn = {
    tolerance,
    chunk: createChunk([{ outer: rings[0], holes: rings.slice(1) }]),
    closedRings: rings.map(ring => ring.concat(ring[0])),
  };
  drawnPolygons.set(polygon, drawn);
  return drawn;
}

function* drawShapes(
  { polygons, lines, isFilled, isOutlined }: ShapeLayerOptions,
  view: GridView,
): Computation<LayerShapes> {
  const tolerance = roundTolerance(MAX_TOLERANCE_DP * view.unitsPerDp);
  const visible = yield* findVisiblePolygons(polygons, view);
  const outlinedCount = isFilled ? MAX_OUTLINED_POLYGON_COUNT : visible.length;
  const drawn: DrawnPolygon[] = [];
  for (const polygon of visible) {
    const cached = drawnPolygons.get(polygon);
    drawn.push(
      cached?.tolerance === tolerance
        ? cached
        : yield* drawPolygon(polygon, tolerance),
    );
  }
  const outlines = drawn
    .slice(0, isOutlined ? outlinedCount : 0)
    .flatMap(polygon => polygon.closedRings);
  return {
    chunks: isFilled ? drawn.map(polygon => polygon.chunk) : [],
    lines: yield* drawLines(outlines.concat(lines), view),
  };
}

/** Given polygons and lines, culled and simplified. Results are cached by the identity of each. */
export const createShapeLayer = (options: ShapeLayerOptions): LayerSource => ({
  drawShapes: ({ view, run }) => run(drawShapes(options, view)),
});
