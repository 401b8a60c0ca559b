import { getViewport } from '../../components/map/camera';
import { createMapDrawing } from '../../components/map/layers/map-drawing';
import { offsetCoordinate } from '../../dev/scenarios';
import {
  createLayout,
  getTilePolygons,
  PHONE_LAYOUT,
} from '../../dev/scenarios/drawing';
import { measureDrawingError } from '../../dev/scenarios/drawing-error';
import { createMemoryMap } from '../../dev/scenarios/memory-map';
import { completeComputation } from '../../geometry/computation';
import { getRenderCost, listShapes } from '../../geometry/rendering/shapes';
import { ORIGIN, yieldToMicrotasks } from './support';

export const CENTER = offsetCoordinate(ORIGIN, 30, 30);
/** Only the middle of the screen is rasterized, which keeps the tests quick. */
const RASTER_LAYOUT = createLayout(200, 200);

/** The app's drawing on a phone screen. */
export const createDrawingFixture = (services = {}) => {
  const onError = jest.fn();
  const drawing = createMapDrawing({
    services,
    onError,
    yieldToEventLoop: yieldToMicrotasks,
  });
  /** The layers after each publication. */
  const frames = [];
  drawing.subscribe(() => frames.push(drawing.getLayers()));
  const fixture = {
    drawing,
    onError,
    frames,
    camera: null,
    moveCamera: (center, zoom, headingDeg = 0) => {
      fixture.camera = { center, zoom, headingDeg };
      drawing.setViewport(getViewport(fixture.camera, PHONE_LAYOUT));
      return drawing.waitUntilIdle();
    },
    getLayer: (key = 'footprint') =>
      drawing.getLayers().find(layer => layer.key === key),
    getCost: () => getRenderCost(listShapes(drawing.getLayers())),
  };
  return fixture;
};

/** An event's map over `ground`, with spies on the reads of the event's tiles. */
export const createMapFixture = ground => {
  const map = createMemoryMap(ground, yieldToMicrotasks);
  const listTiles = jest.spyOn(map.event.tileSource, 'listTiles');
  const readTiles = jest.spyOn(map.event.tileSource, 'readTiles');
  const fixture = createDrawingFixture(map.services);
  fixture.drawing.setLayers(map.eventLayers);
  return Object.assign(fixture, map, {
    listTiles,
    readTiles,
    addLine: line => {
      completeComputation(map.event.addLines([line], ground.swathM));
      return fixture.drawing.waitUntilIdle();
    },
    measureError: (key = 'footprint') => {
      const polygons = getTilePolygons(map.event.getTiles());
      return measureDrawingError(
        fixture.getLayer(key).chunks,
        key === 'footprint'
          ? { polygons }
          : {
              polygons: getTilePolygons(map.land.getTiles()),
              upperPolygons: polygons,
            },
        { camera: fixture.camera, layout: RASTER_LAYOUT },
      );
    },
  });
};

export const expectTrueShape = error => {
  expect(error.paintedGapPercent).toBeLessThan(5);
  expect(error.blankGroundPercent).toBeLessThan(5);
  expect(error.overdrawnPercent).toBeLessThan(0.1);
};
