import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { panCamera } from '../../components/map/camera';
import { GridShapes } from '../../components/map/grid/GridShapes';
import { GridShapesView } from '../../components/map/grid/GridShapesView';
import { PHONE_LAYOUT } from '../../dev/scenarios/drawing';
import { createBandChunks } from '../../geometry/rendering/shapes';
import { createLine, ORIGIN } from './support';

const CAMERA = { center: ORIGIN, zoom: 18, headingDeg: 30 };
const LAYOUT = { ...PHONE_LAYOUT, padding: { top: 80, bottom: 200 } };
const polygons = [
  {
    outer: createLine([
      [0, 0],
      [9, 0],
      [0, 9],
    ]),
    holes: [],
  },
];
const LAYERS = [
  {
    key: 'footprint',
    style: { fillColor: 'rgba(242, 106, 0, 0.5)' },
    chunks: createBandChunks([0.4, 0.72].map(share => ({ share, polygons }))),
    lines: [],
  },
];

const createView = camera => (
  <GridShapesView camera={camera} layout={LAYOUT} layers={LAYERS} />
);

const getTransform = () =>
  Object.assign({}, ...StyleSheet.flatten(screen.root.props.style).transform);

it('stacks two bands of a blur that have the same alpha', () => {
  render(createView(CAMERA));
  expect(
    screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill),
  ).toEqual(['rgba(242, 106, 0, 0.2)', 'rgba(242, 106, 0, 0.2)']);
});

it('translates its view for a short pan, and draws again after a long one', () => {
  render(createView(CAMERA));
  const { camera } = screen.UNSAFE_getByType(GridShapes).props;
  screen.rerender(createView(panCamera(CAMERA, { x: 40, y: -30 }, LAYOUT)));
  expect(screen.UNSAFE_getByType(GridShapes).props.camera).toBe(camera);
  expect(getTransform()).toMatchObject({
    translateX: expect.closeTo(40),
    translateY: expect.closeTo(-30),
  });
  screen.rerender(createView(panCamera(CAMERA, { x: 200, y: 0 }, LAYOUT)));
  expect(screen.UNSAFE_getByType(GridShapes).props.camera).not.toEqual(camera);
  expect(getTransform().translateX).toBeCloseTo(0);
});
