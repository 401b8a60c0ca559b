import { clamp } from 'es-toolkit/math';
import {
  getWorldOffset,
  getWorldSizeDp,
  projectCoordinate,
  unprojectPoint,
} from '../../geometry/mercator';
import type { Point } from '../../geometry/mercator';
import type { Viewport } from '../../geometry/types';
import type { Bounds, Coordinate } from '../../models';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
/** Shows a few dozen meters, so that a swath is visible. */
export const FIELD_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 250;
/** A gloved tap slides by less. */
export const MIN_DRAG_DISTANCE_DP = 8;

const VIEWPORT_MARGIN_DP = 24;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Height in dp of the controls that cover each edge. */
export type MapPadding = { top: number; bottom: number };

export type MapLayout = { width: number; height: number; padding: MapPadding };

/** `center` is drawn in the middle of the area inside the padding, with `headingDeg` pointing up. */
export type MapCamera = {
  center: Coordinate;
  zoom: number;
  headingDeg: number;
};

const rotateAndScale = (
  { x, y }: Point,
  angleDeg: number,
  scale: number,
): Point => {
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE) * scale;
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE) * scale;
  return { x: x * cos - y * sin, y: x * sin + y * cos };
};

export const getInnerHeightDp = ({
  height,
  padding,
}: Omit<MapLayout, 'width'>): number =>
  Math.max(0, height - padding.top - padding.bottom);

export const getScreenCenter = ({
  width,
  height,
  padding,
}: MapLayout): Point => ({
  x: width / 2,
  y: (height + padding.top - padding.bottom) / 2,
});

export const toScreenPoint = (
  coordinate: Coordinate,
  camera: MapCamera,
  layout: MapLayout,
): Point => {
  const center = getScreenCenter(layout);
  const offset = rotateAndScale(
    getWorldOffset(projectCoordinate(camera.center), coordinate),
    -camera.headingDeg,
    getWorldSizeDp(camera.zoom),
  );
  return { x: center.x + offset.x, y: center.y + offset.y };
};

const toWorldPoint = (
  point: Point,
  camera: MapCamera,
  layout: MapLayout,
): Point => {
  const screenCenter = getScreenCenter(layout);
  const worldCenter = projectCoordinate(camera.center);
  const offset = rotateAndScale(
    { x: point.x - screenCenter.x, y: point.y - screenCenter.y },
    camera.headingDeg,
    1 / getWorldSizeDp(camera.zoom),
  );
  return { x: worldCenter.x + offset.x, y: worldCenter.y + offset.y };
};

export const toCoordinate = (
  point: Point,
  camera: MapCamera,
  layout: MapLayout,
): Coordinate => unprojectPoint(toWorldPoint(point, camera, layout));

/** Moves the map's content by `offsetDp` on screen. */
export const panCamera = (
  camera: MapCamera,
  offsetDp: Point,
  layout: MapLayout,
): MapCamera => {
  const { x, y } = getScreenCenter(layout);
  return {
    ...camera,
    center: toCoordinate(
      { x: x - offsetDp.x, y: y - offsetDp.y },
      camera,
      layout,
    ),
  };
};

/** Scales the map's content about the screen point `focus`. */
export const zoomCamera = (
  camera: MapCamera,
  scale: number,
  focus: Point,
  layout: MapLayout,
): MapCamera => {
  const zoomedCamera = {
    ...camera,
    zoom: clamp(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM),
  };
  const { x, y } = toScreenPoint(
    toCoordinate(focus, camera, layout),
    zoomedCamera,
    layout,
  );
  return panCamera(zoomedCamera, { x: focus.x - x, y: focus.y - y }, layout);
};

export const getVisibleBounds = (
  camera: MapCamera,
  layout: MapLayout,
  marginDp: number,
): Bounds => {
  const corners = [-marginDp, layout.width + marginDp].flatMap(x =>
    [-marginDp, layout.height + marginDp].map(y =>
      toWorldPoint({ x, y }, camera, layout),
    ),
  );
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const northWest = unprojectPoint({ x: Math.min(...xs), y: Math.min(...ys) });
  return {
    west: northWest.lng,
    east: northWest.lng + Math.min(1, Math.max(...xs) - Math.min(...xs)) * 360,
    north: northWest.lat,
    south: unprojectPoint({ x: 0, y: Math.max(...ys) }).lat,
  };
};

/** The region that is drawn for `camera`. */
export const getViewport = (
  camera: MapCamera,
  layout: MapLayout,
): Viewport => ({
  bounds: getVisibleBounds(camera, layout, VIEWPORT_MARGIN_DP),
  zoom: camera.zoom,
});

export const getScreenDistanceDp = (first: Point, second: Point): number =>
  Math.hypot(first.x - second.x, first.y - second.y);
