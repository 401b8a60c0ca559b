import { toScreenPoint } from '../../components/map/camera';
import type { MapCamera, MapLayout } from '../../components/map/camera';
import { getBoundsCenter, getCoordinateBounds } from '../../geometry/bounds';
import { getWorldSizeDp, projectCoordinate } from '../../geometry/mercator';
import { parseOutlineChunks } from '../../geometry/rendering/outline-format';
import { getBandAlpha } from '../../geometry/rendering/shapes';
import type { RenderChunk } from '../../geometry/rendering/shapes';
import type { FootprintTile, RenderPolygon } from '../../geometry/types';
import { createLayout, getTilePolygons } from './drawing';

export type Screen = { camera: MapCamera; layout: MapLayout };

export type Ground = {
  /** The ground that a layer must show. */
  polygons: RenderPolygon[];
  /** The ground of a layer above it. What is drawn there counts only in `underlaidPercent`. */
  upperPolygons?: RenderPolygon[];
};

/** A percentage of too few pixels to be meaningful is undefined. */
export type DrawingError = {
  /** Of the uncovered pixels in squares that hold ground. */
  paintedGapPercent?: number;
  blankGroundPercent?: number;
  /** The mean difference in percent covered, over the squares that hold true or drawn ground. */
  coverageErrorPoints?: number;
  /** Pixels darker than fully covered ground, relative to the covered ones. */
  overdrawnPercent?: number;
  /** Of the pixels of `upperPolygons`, those that this layer paints too. */
  underlaidPercent?: number;
};

const PIXELS_PER_DP = 2;
const SQUARE_SIZE_PX = 8 * PIXELS_PER_DP;
const MIN_PIXEL_COUNT = 1000;
const LAYER_ALPHA = 0.5;

/** Calls `fillSpan` for each run of pixel centers inside each polygon, by the even-odd rule. */
const scanPolygons = (
  polygons: RenderPolygon[],
  { camera, layout }: Screen,
  fillSpan: (startIndex: number, endIndex: number) => void,
): void => {
  const toPixel = (valueDp: number, maxDp: number): number =>
    Math.round(Math.min(Math.max(valueDp, 0), maxDp) * PIXELS_PER_DP);
  for (const { outer, holes } of polygons) {
    const crossings: number[] = [];
    for (const ring of [outer, ...holes]) {
      const points = ring.map(point => toScreenPoint(point, camera, layout));
      points.forEach((start, index) => {
        const end = points[(index + 1) % points.length];
        const endRow = toPixel(Math.max(start.y, end.y), layout.height);
        for (
          let row = toPixel(Math.min(start.y, end.y), layout.height);
          row < endRow;
          row++
        ) {
          const fraction =
            ((row + 0.5) / PIXELS_PER_DP - start.y) / (end.y - start.y);
          crossings.push(
            row * layout.width * PIXELS_PER_DP +
              toPixel(start.x + (end.x - start.x) * fraction, layout.width),
          );
        }
      });
    }
    const sorted = Int32Array.from(crossings).sort();
    for (let index = 0; index < sorted.length; index += 2) {
      fillSpan(sorted[index], sorted[index + 1]);
    }
  }
};

const toPercent = (count: number, total: number): number | undefined =>
  total < MIN_PIXEL_COUNT ? undefined : (100 * count) / total;

/** Rasterizes `chunks` one polygon over another, as a native map does, and compares with `ground`. */
export const measureDrawingError = (
  chunks: RenderChunk[],
  { polygons, upperPolygons = [] }: Ground,
  screen: Screen,
): DrawingError => {
  const width = screen.layout.width * PIXELS_PER_DP;
  const height = screen.layout.height * PIXELS_PER_DP;
  const ground = new Uint8Array(width * height);
  scanPolygons(polygons, screen, (start, end) => ground.fill(1, start, end));
  const upperGround = new Uint8Array(width * height);
  const alphas = new Float32Array(width * height);
  for (const chunk of chunks) {
    const alpha = getBandAlpha(LAYER_ALPHA, chunk.band);
    scanPolygons(chunk.polygons, screen, (start, end) => {
      for (let index = start; index < end; index++) {
        alphas[index] += alpha * (1 - alphas[index]);
      }
    });
  }

  const total = {
    gap: 0,
    paintedGap: 0,
    ground: 0,
    blank: 0,
    overdrawn: 0,
    occupied: 0,
    error: 0,
    upper: 0,
    underlaid: 0,
  };
  scanPolygons(upperPolygons, screen, (start, end) => {
    total.upper += end - start;
    for (let index = start; index < end; index++) {
      total.underlaid += alphas[index] / LAYER_ALPHA;
    }
    ground.fill(0, start, end);
    upperGround.fill(1, start, end);
    alphas.fill(0, start, end);
  });
  const addSquare = (left: number, top: number): void => {
    const right = Math.min(width, left + SQUARE_SIZE_PX);
    const bottom = Math.min(height, top + SQUARE_SIZE_PX);
    let groundCount = 0;
    let upperCount = 0;
    let paintedGapCount = 0;
    let drawnCount = 0;
    for (let row = top; row < bottom; row++) {
      for (
        let index = row * width + left;
        index < row * width + right;
        index++
      ) {
        const drawn = alphas[index] / LAYER_ALPHA;
        drawnCount += drawn;
        groundCount += ground[index];
        upperCount += upperGround[index];
        paintedGapCount += ground[index] ? 0 : drawn;
        total.overdrawn += drawn > 1.01 ? 1 : 0;
      }
    }
    const pixelCount = (right - left) * (bottom - top);
    total.gap += groundCount > 0 ? pixelCount - groundCount - upperCount : 0;
    total.paintedGap += paintedGapCount;
    total.ground += groundCount;
    total.blank += Math.max(0, groundCount - drawnCount + paintedGapCount);
    total.occupied += groundCount + drawnCount > 0 ? pixelCount : 0;
    total.error += Math.abs(drawnCount - groundCount);
  };
  for (let top = 0; top < height; top += SQUARE_SIZE_PX) {
    for (let left = 0; left < width; left += SQUARE_SIZE_PX) {
      addSquare(left, top);
    }
  }
  return {
    paintedGapPercent: toPercent(total.paintedGap, total.gap),
    blankGroundPercent: toPercent(total.blank, total.ground),
    coverageErrorPoints: toPercent(total.error, total.occupied),
    overdrawnPercent: toPercent(total.overdrawn, total.ground),
    underlaidPercent: toPercent(total.underlaid, total.upper),
  };
};

/** Compares an outline with `tiles`, which are fitted to a square of `sizeDp`. */
export const measureThumbnailError = (
  outlineGeoJson: string,
  tiles: FootprintTile[],
  sizeDp: number,
): DrawingError => {
  const polygons = getTilePolygons(tiles);
  const bounds = getCoordinateBounds(polygons.flatMap(({ outer }) => outer));
  if (!bounds) {
    throw new RangeError('tiles must not be empty');
  }
  const min = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const max = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  const zoom = Math.log2(
    sizeDp / Math.max(max.x - min.x, max.y - min.y) / getWorldSizeDp(0),
  );
  return measureDrawingError(
    parseOutlineChunks(outlineGeoJson),
    { polygons },
    {
      camera: { center: getBoundsCenter(bounds), zoom, headingDeg: 0 },
      layout: createLayout(sizeDp, sizeDp),
    },
  );
};
