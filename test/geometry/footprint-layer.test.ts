import { offsetCoordinate } from '../../dev/scenarios';
import { createViewport, getPolygons } from '../../dev/scenarios/drawing';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { yieldWithTimer } from '../../geometry/computation';
import { parseOutline } from '../../geometry/rendering/outline';
import {
  CENTER,
  createFixture,
  DETOUR,
  FIELD,
  VIEWPORT,
} from './layer-fixture';
import {
  createLine,
  mockSlowClock,
  showViewport,
  yieldToMicrotasks,
} from './support';

afterEach(() => jest.restoreAllMocks());

describe('life cycle', () => {
  it('starts with the outline and no side effect, then replaces it in one step', async () => {
    const { layer, outlineGeoJson, listener, countCalls, getAreaError } =
      createFixture();
    expect(getPolygons(layer.getChunks())).toEqual(
      parseOutline(outlineGeoJson),
    );
    await showViewport(layer, null);
    expect(countCalls()).toBe(0);
    await showViewport(layer, VIEWPORT);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(getAreaError()).toBeLessThan(0.01);
  });

  it('does nothing for a viewport that selects the same chunks', async () => {
    const { layer, countCalls } = createFixture();
    await showViewport(layer, VIEWPORT);
    const [chunks, callCount] = [layer.getChunks(), countCalls()];
    await showViewport(
      layer,
      createViewport(offsetCoordinate(CENTER, 0.1, 0.1), 18.5),
    );
    expect(layer.getChunks()).toBe(chunks);
    expect(countCalls()).toBe(callCount);
  });

  it('reads and replaces only what an update changed', async () => {
    const { layer, footprint, tileSource, addLine } = createFixture([
      FIELD,
      DETOUR,
    ]);
    const previousTiles = footprint.getTiles();
    await showViewport(layer, VIEWPORT);
    const previous = layer.getChunks();
    tileSource.readTiles.mockClear();
    await addLine(
      createLine([
        [64, 60],
        [65, 60],
      ]),
    );
    const changed = layer
      .getChunks()
      .filter(chunk => !previous.includes(chunk));
    expect(layer.getChunks()).toHaveLength(previous.length);
    expect(changed).toHaveLength(1);
    expect(previous.map(({ key }) => key)).not.toContain(changed[0].key);
    expect(tileSource.readTiles.mock.calls.flat(2)).toHaveLength(
      footprint.getTiles().filter(tile => !previousTiles.includes(tile)).length,
    );
  });

  it.each([
    ['hidden', layer => layer.setViewport(null)],
    ['disposed', layer => layer.dispose()],
  ])('does nothing while %s, and catches up', async (_, suspendLayer) => {
    const { layer, addLine, countCalls, getAreaError } = createFixture([
      DETOUR,
    ]);
    await showViewport(layer, VIEWPORT);
    suspendLayer(layer);
    const callCount = countCalls();
    await addLine(FIELD);
    expect(countCalls()).toBe(callCount);
    await showViewport(layer, VIEWPORT);
    expect(getAreaError()).toBeLessThan(0.01);
  });

  it('stops reading when it is hidden during a refresh', async () => {
    const { layer, tileSource, listener, getAreaError } = createFixture();
    tileSource.readTiles.mockImplementationOnce(async () => {
      layer.setViewport(null);
      return [];
    });
    await showViewport(layer, VIEWPORT);
    expect(tileSource.readTiles).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
    await showViewport(layer, VIEWPORT);
    expect(getAreaError()).toBeLessThan(0.01);
  });

  it.each([0, 2, 5, 12, 30, 60, 120])(
    'converges after changes %d microtasks into a refresh',
    async delay => {
      const { layer, footprint, onError, addLine, getAreaError } =
        createFixture();
      const waitForDelay = async () => {
        for (let index = 0; index < delay; index++) {
          await yieldToMicrotasks();
        }
      };
      mockSlowClock();
      layer.setViewport(VIEWPORT);
      await waitForDelay();
      footprint.replaceTiles(
        buildFootprint([FIELD.slice(0, 300)], 3).getTiles(),
      );
      await waitForDelay();
      layer.setViewport(createViewport(CENTER, 17.5));
      await waitForDelay();
      await addLine(FIELD.slice(300, 700));
      expect(onError).not.toHaveBeenCalled();
      expect(getAreaError()).toBeLessThan(0.02);
    },
  );

  it('draws nothing after every tile is deleted', async () => {
    const { layer, footprint } = createFixture();
    await showViewport(layer, VIEWPORT);
    footprint.replaceTiles([]);
    await yieldWithTimer();
    expect(layer.getChunks()).toEqual([]);
  });

  it.each(['listTiles', 'readTiles'])(
    'reports a failure of %s, keeps its chunks and retries',
    async method => {
      const { layer, tileSource, onError, listener, addLine, getAreaError } =
        createFixture([DETOUR]);
      const error = new Error('disk I/O error');
      tileSource[method].mockRejectedValueOnce(error);
      await showViewport(layer, VIEWPORT);
      expect(onError.mock.calls).toEqual([[error]]);
      expect(listener).not.toHaveBeenCalled();
      await addLine(FIELD);
      expect(getAreaError()).toBeLessThan(0.01);
    },
  );
});
