import { difference } from 'es-toolkit/array';
import { offsetCoordinate } from '../../dev/scenarios';
import { CENTER, createDrawingFixture } from './layer-fixture';
import { createLine, createTrack, ORIGIN } from './support';

const STYLE = { fillColor: 'yellow', strokeColor: 'black' };

const createSquare = (eastM, northM, sideM) =>
  createLine(
    [
      [0, 0],
      [sideM, 0],
      [sideM, sideM],
      [0, sideM],
    ],
    offsetCoordinate(ORIGIN, eastM, northM),
  );

const createShapeFixture = zoom => {
  const map = createDrawingFixture();
  return Object.assign(map, {
    drawShapes: async (shapes, style = STYLE) => {
      map.drawing.setLayers([
        { key: 'shapes', type: 'shapes', style, ...shapes },
      ]);
      await map.moveCamera(CENTER, zoom);
      return map.getLayer('shapes');
    },
  });
};

it('fills and outlines visible polygons as the style asks', async () => {
  const map = createShapeFixture(19);
  const polygons = [
    {
      outer: createSquare(0, 0, 40),
      holes: [createSquare(10, 10, 5).reverse()],
    },
    { outer: createSquare(5000, 0, 40), holes: [] },
  ];
  const { chunks, lines } = await map.drawShapes({ polygons });
  expect(chunks.map(chunk => chunk.vertexCount)).toEqual([8]);
  expect(lines.map(line => line.coordinates.length)).toEqual([5, 5]);
  expect(
    await map.drawShapes({ polygons }, { strokeColor: 'black' }),
  ).toMatchObject({ chunks: [], lines });
  expect(
    await map.drawShapes({ polygons }, { fillColor: 'yellow' }),
  ).toMatchObject({ chunks, lines: [] });
});

it('fills all of 900 polygons, and outlines 80 of them', async () => {
  const map = createShapeFixture(19);
  const polygons = Array.from({ length: 900 }, (_, index) => ({
    outer: createSquare(2 * (index % 30), 2 * Math.floor(index / 30), 1.2),
    holes: [],
  }));
  const { chunks, lines } = await map.drawShapes({ polygons });
  expect([chunks.length, lines.length]).toEqual([900, 80]);
});

it('redraws only the ends of a long line as it is trimmed and extended', async () => {
  const map = createShapeFixture(17);
  const track = createTrack('wander', 30_000);
  let previous = await map.drawShapes({ lines: [track] });
  for (const trimmedCount of [100, 5000, 4990, 4700]) {
    const layer = await map.drawShapes({
      lines: [track.slice(trimmedCount, -trimmedCount)],
    });
    expect([2, 3]).toContain(difference(layer.lines, previous.lines).length);
    expect(layer.lines.length).toBeLessThan(
      (30_000 - 2 * trimmedCount) / 512 + 2,
    );
    previous = layer;
  }
});
