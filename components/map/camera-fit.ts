import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { getBoundsCenter } from '../../geometry/bounds';
import type { Point } from '../../geometry/mercator';
import type { Bounds, Coordinate } from '../../models';
import {
  getInnerHeightDp,
  getScreenCenter,
  MIN_ZOOM,
  toCoordinate,
  toScreenPoint,
} from './camera';
import type { MapCamera, MapLayout } from './camera';

const MAX_FITTED_ZOOM = 19.5;
/** Keeps a marker on the edge of the bounds whole. */
const FIT_MARGIN_DP = 16;
/** However much the controls cover, content gets this share of the map's width and height. */
const MIN_FIT_SHARE = 0.35;
const WORLD_CENTER = { lat: 30, lng: 0 };

export type ScreenRect = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

/** `controlRects` are the controls that cover the map inside the layout's padding. */
export type FitArea = { layout: MapLayout; controlRects: ScreenRect[] };

const subtractRect = (rect: ScreenRect, control: ScreenRect): ScreenRect[] =>
  control.left >= rect.right ||
  control.right <= rect.left ||
  control.top >= rect.bottom ||
  control.bottom <= rect.top
    ? [rect]
    : [
        { ...rect, right: control.left },
        { ...rect, left: control.right },
        { ...rect, bottom: control.top },
        { ...rect, top: control.bottom },
      ];

const insetRect = (
  rect: ScreenRect,
  insetXDp: number,
  insetYDp: number,
): ScreenRect => ({
  left: rect.left + insetXDp,
  top: rect.top + insetYDp,
  right: rect.right - insetXDp,
  bottom: rect.bottom - insetYDp,
});

/** The maximal rectangles that nothing covers, without their margin. They overlap. */
const listClearRects = ({
  layout: { width, height, padding },
  controlRects,
}: FitArea): ScreenRect[] =>
  controlRects
    .reduce(
      (rects, control) => rects.flatMap(rect => subtractRect(rect, control)),
      [
        {
          left: 0,
          top: padding.top,
          right: width,
          bottom: height - padding.bottom,
        },
      ],
    )
    .map(rect => insetRect(rect, FIT_MARGIN_DP, FIT_MARGIN_DP))
    .filter(({ left, top, right, bottom }) => right > left && bottom > top);

const getFallbackRect = (layout: MapLayout): ScreenRect =>
  insetRect(
    getEnclosingRect([getScreenCenter(layout)]),
    (-MIN_FIT_SHARE / 2) * layout.width,
    (-MIN_FIT_SHARE / 2) * Math.max(FIT_MARGIN_DP, getInnerHeightDp(layout)),
  );

const containsPoint = (rect: ScreenRect, { x, y }: Point): boolean =>
  x > rect.left - 1 &&
  x < rect.right + 1 &&
  y > rect.top - 1 &&
  y < rect.bottom + 1;

const getRectCenter = ({ left, top, right, bottom }: ScreenRect): Point => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

const getRectArea = ({ left, top, right, bottom }: ScreenRect): number =>
  (right - left) * (bottom - top);

const getEnclosingRect = (points: Point[]): ScreenRect => ({
  left: Math.min(...points.map(({ x }) => x)),
  top: Math.min(...points.map(({ y }) => y)),
  right: Math.max(...points.map(({ x }) => x)),
  bottom: Math.max(...points.map(({ y }) => y)),
});

/** The largest factor by which `content` can be scaled about `origin`, or moved freely, inside `rect`. */
const getFitScale = (
  content: ScreenRect,
  rect: ScreenRect,
  origin: Point | null,
): number => {
  const listLengths = ({ left, top, right, bottom }: ScreenRect): number[] =>
    origin
      ? [origin.x - left, origin.y - top, right - origin.x, bottom - origin.y]
      : [right - left, bottom - top];
  const availableLengths = listLengths(rect);
  return Math.min(
    2 ** MAX_FITTED_ZOOM,
    ...listLengths(content).map((length, index) =>
      length > 0 ? availableLengths[index] / length : Infinity,
    ),
  );
};

export const isCoordinateClear = (
  coordinate: Coordinate,
  camera: MapCamera,
  area: FitArea,
): boolean =>
  listClearRects(area).some(rect =>
    containsPoint(rect, toScreenPoint(coordinate, camera, area.layout)),
  );

/**
 * The closest camera that shows `bounds` clear of the padding and the controls, or the world for
 * null. With `fixedCenter`, only the zoom is chosen.
 */
export const fitCamera = (
  bounds: Bounds | null,
  area: FitArea,
  headingDeg = 0,
  fixedCenter: Coordinate | null = null,
): MapCamera => {
  if (!bounds) {
    return { center: WORLD_CENTER, zoom: MIN_ZOOM, headingDeg };
  }
  const { layout } = area;
  const baseCamera = {
    center: fixedCenter ?? getBoundsCenter(bounds),
    zoom: 0,
    headingDeg,
  };
  const content = getEnclosingRect(
    [bounds.south, bounds.north].flatMap(lat =>
      [bounds.west, bounds.east].map(lng =>
        toScreenPoint({ lat, lng }, baseCamera, layout),
      ),
    ),
  );
  const screenCenter = getScreenCenter(layout);
  const origin = fixedCenter && screenCenter;
  const fallbackRect = getFallbackRect(layout);
  // Descending by area, which decides between rectangles that allow the same scale.
  const rects = listClearRects(area).sort(
    (first, second) => getRectArea(second) - getRectArea(first),
  );
  const rect =
    maxBy([...rects, fallbackRect], candidate =>
      origin && !containsPoint(candidate, origin)
        ? 0
        : getFitScale(content, candidate, origin),
    ) ?? fallbackRect;
  const zoom = clamp(
    Math.log2(getFitScale(content, rect, origin)),
    MIN_ZOOM,
    MAX_FITTED_ZOOM,
  );
  const [contentCenter, rectCenter] = [content, rect].map(getRectCenter);
  const center =
    fixedCenter ??
    toCoordinate(
      {
        x: contentCenter.x + (screenCenter.x - rectCenter.x) / 2 ** zoom,
        y: contentCenter.y + (screenCenter.y - rectCenter.y) / 2 ** zoom,
      },
      baseCamera,
      layout,
    );
  return { center, zoom, headingDeg };
};
