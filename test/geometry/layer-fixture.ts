import { area, multiPolygon } from '@turf/turf';
import { offsetCoordinate } from '../../dev/scenarios';
import {
  createViewport,
  getPolygons,
  toPositions,
} from '../../dev/scenarios/drawing';
import { createMemoryFootprint } from '../../dev/scenarios/memory-footprint';
import {
  completeComputation,
  yieldWithTimer,
} from '../../geometry/computation';
import { createFootprintLayer } from '../../geometry/rendering/footprint-layer';
import { buildOutline } from '../../geometry/rendering/outline';
import {
  createLine,
  createTrack,
  getRelativeError,
  ORIGIN,
  yieldToMicrotasks,
} from './support';

export const CENTER = offsetCoordinate(ORIGIN, 30, 30);
export const VIEWPORT = createViewport(CENTER, 18.5);
export const FIELD = createTrack('lanes', 1500);
export const DETOUR = createLine([
  [60, 60],
  [64, 60],
]);

const FIELD_LINES = [FIELD];
const tilesByLines = new Map();

export const createFixture = (
  lines = FIELD_LINES,
  swathM = 1.5,
  options = {},
) => {
  if (!tilesByLines.has(lines)) {
    const built = createMemoryFootprint();
    completeComputation(built.addLines(lines, swathM));
    tilesByLines.set(lines, built.getTiles());
  }
  const footprint = createMemoryFootprint();
  footprint.replaceTiles(tilesByLines.get(lines));
  const tileSource = {
    listTiles: jest.fn(footprint.tileSource.listTiles),
    readTiles: jest.fn(footprint.tileSource.readTiles),
    subscribe: jest.fn(footprint.tileSource.subscribe),
  };
  const outlineGeoJson = completeComputation(
    buildOutline(footprint.getTiles()),
  );
  const onError = jest.fn();
  const listener = jest.fn();
  const yieldToEventLoop = jest.fn(yieldToMicrotasks);
  const layer = createFootprintLayer({
    tileSource,
    outlineGeoJson,
    swathM,
    onError,
    yieldToEventLoop,
    ...options,
  });
  layer.subscribe(listener);
  const addLine = async line => {
    completeComputation(footprint.addLines([line], swathM));
    await yieldWithTimer();
  };
  const getDrawnAreaM2 = () =>
    area(multiPolygon(toPositions(getPolygons(layer.getChunks()))));
  const getAreaError = () =>
    getRelativeError(getDrawnAreaM2(), footprint.getAreaM2());
  const countCalls = () =>
    [...Object.values(tileSource), yieldToEventLoop, listener].reduce(
      (sum, { mock }) => sum + mock.calls.length,
      0,
    );
  return {
    footprint,
    tileSource,
    outlineGeoJson,
    onError,
    listener,
    layer,
    addLine,
    getDrawnAreaM2,
    getAreaError,
    countCalls,
  };
};
