import { clamp } from 'es-toolkit/math';
import type { Bounds, Coordinate } from '../../models';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
/** Shows a few dozen metres, so that a swath is visible. */
export const FIELD_ZOOM = 19;

const MAX_FITTED_ZOOM = 19.5;
const FIT_MARGIN_DP = 24;
const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Point = { x: number; y: number };

/** Height in dp of the controls that cover each edge. */
export type MapPadding = { top: number; bottom: number };

export type MapLayout = { width: number; height: number; padding: MapPadding };

/** `center` is drawn in the middle of the area inside the padding, with `headingDeg` pointing up. */
export type MapCamera = {
  center: Coordinate;
  zoom: number;
  headingDeg: number;
};

export const getWorldSizeDp = (zoom: number): number => 256 * 2 ** zoom;

export const getMetersPerDp = (lat: number, zoom: number): number =>
  (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) /
  getWorldSizeDp(zoom);

/** Web Mercator, with the world as the unit square. */
export const projectCoordinate = ({ lat, lng }: Coordinate): Point => ({
  x: lng / 360 + 0.5,
  y:
    0.5 -
    Math.asinh(
      Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE),
    ) /
      (2 * Math.PI),
});

const unprojectPoint = ({ x, y }: Point): Coordinate => ({
  lat:
    Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) /
    RADIANS_PER_DEGREE,
  lng: (x - Math.floor(x) - 0.5) * 360,
});

/** The shortest offset from the projected point `origin`, also across the antimeridian. */
export const getWorldOffset = (
  origin: Point,
  coordinate: Coordinate,
): Point => {
  const { x, y } = projectCoordinate(coordinate);
  return { x: x - origin.x - Math.round(x - origin.x), y: y - origin.y };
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

const getScreenCenter = ({ width, height, padding }: MapLayout): Point => ({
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

/** A north-up camera that shows `bounds` inside the padding, or the world for null. */
export const fitCamera = (
  bounds: Bounds | null,
  layout: MapLayout,
): MapCamera => {
  if (!bounds) {
    return { center: { lat: 30, lng: 0 }, zoom: MIN_ZOOM, headingDeg: 0 };
  }
  const min = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const max = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  const getZoom = (lengthDp: number, worldLength: number): number =>
    Math.log2(
      Math.max(FIT_MARGIN_DP, lengthDp - 2 * FIT_MARGIN_DP) /
        worldLength /
        getWorldSizeDp(0),
    );
  const zoom = Math.min(
    getZoom(layout.width, max.x - min.x),
    getZoom(
      layout.height - layout.padding.top - layout.padding.bottom,
      max.y - min.y,
    ),
  );
  return {
    center: unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clamp(zoom, MIN_ZOOM, MAX_FITTED_ZOOM),
    headingDeg: 0,
  };
};
