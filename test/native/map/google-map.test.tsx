import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import * as maps from 'react-native-maps';
import { GoogleMap } from '../../../native/map/GoogleMap';
import { toCoordinate } from '../../fakes/scripted-fixes';
import {
  findButton,
  pressButton,
  pressControl,
  setUpApp,
} from '../../support/app-harness';

// Records every render of an overlay; on a phone each one resends its coordinates.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle, useRef } = require('react');
  const state = { renders: [], camera: null };
  const handle = {
    getCamera: async () => state.camera,
    setCamera: jest.fn(changes => Object.assign(state.camera, changes)),
    animateCamera: jest.fn(changes => Object.assign(state.camera, changes)),
  };
  const createOverlay = type =>
    function Overlay(props) {
      const renderCountRef = useRef(0);
      renderCountRef.current += 1;
      state.renders.push({ type, props, isUpdate: renderCountRef.current > 1 });
      return createElement(`Native${type}`, props);
    };
  const NativeMap = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => handle);
    state.camera ??= { ...props.initialCamera };
    return createElement('NativeMap', props);
  };
  const overlays = ['Polygon', 'Polyline', 'Marker', 'Circle'].map(type => [
    type,
    createOverlay(type),
  ]);
  return {
    __esModule: true,
    default: NativeMap,
    PROVIDER_GOOGLE: 'google',
    ...Object.fromEntries(overlays),
    state,
    handle,
  };
});

const app = setUpApp();
const { state, handle } = maps;
const listViews = type => screen.UNSAFE_queryAllByType(`Native${type}`);
const emitMapEvent = (name, ...args) =>
  act(async () => listViews('Map')[0].props[name](...args));

const openMap = async () => {
  const { eventId } = await app.launchOnEventMap({ ProviderMap: GoogleMap });
  await emitMapEvent('onMapReady');
  await app.emitPosition([0, 0]);
  await app.createFind(eventId, 'coin', [4, 4]);
  return eventId;
};

/** Render work is time-sliced over timer turns; it has ended once several turns render nothing. */
const takeRenders = async () => {
  for (let idleTurnCount = 0; idleTurnCount < 20; idleTurnCount += 1) {
    const renderCount = state.renders.length;
    await act(() => new Promise(resolve => setTimeout(resolve, 5)));
    idleTurnCount = state.renders.length === renderCount ? idleTurnCount : 0;
  }
  return state.renders.splice(0);
};

const recordLanes = async () => {
  await openMap();
  await app.startRecording();
  for (let eastM = 0; eastM < 12; eastM += 3) {
    await app.walkLine([eastM, 0], [eastM, 50]);
    await app.walkLine([eastM + 1.5, 50], [eastM + 1.5, 0]);
  }
  return takeRenders();
};

test('a fix renders only the position and the tail of the path', async () => {
  await recordLanes();
  const renderedTypesByFix = [];
  for (let step = 1; step <= 5; step += 1) {
    app.device.clock.advanceTime(1000);
    await app.emitPosition([10.5 + (step % 2) * 1.25, 0]);
    const renders = await takeRenders();
    renderedTypesByFix.push(
      renders
        .map(({ type }) => type)
        .sort()
        .join(),
    );
    expect(
      renders.filter(({ props }) => props.accessibilityLabel === 'Coin'),
    ).toEqual([]);
    expect(
      renders.filter(({ type }) => type === 'Polygon').length,
    ).toBeLessThan(listViews('Polygon').length);
  }
  // The footprint updates with one fix in five. A full tail becomes a second, final line.
  expect(
    renderedTypesByFix.filter(types =>
      /^Circle,Marker(,Polyline){1,2}$/.test(types),
    ),
  ).toHaveLength(4);
});

test('a mounted shape is never updated, and each has the props that both platforms need', async () => {
  const shapeRenders = (await recordLanes()).filter(({ type }) =>
    type.startsWith('Poly'),
  );
  expect(shapeRenders.filter(({ isUpdate }) => isUpdate)).toHaveLength(0);
  expect(
    Math.min(...shapeRenders.map(({ props }) => props.coordinates.length)),
  ).toBeGreaterThanOrEqual(2);
  expect(listViews('Polygon')[0].props).toMatchObject({
    holes: expect.any(Array),
    fillColor: 'rgba(242, 106, 0, 0.5)',
    strokeWidth: 0,
  });
});

test('nothing renders in the background, and the map catches up afterwards', async () => {
  await recordLanes();
  await app.runInAct(() => app.device.setAppActive(false));
  await takeRenders();
  handle.animateCamera.mockClear();
  await app.walkLine([12, 0], [12, 20]);
  expect(await takeRenders()).toHaveLength(0);
  expect(handle.animateCamera).not.toHaveBeenCalled();

  await app.runInAct(() => app.device.setAppActive(true));
  const renders = await takeRenders();
  expect(renders.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['Polygon', 'Polyline']),
  );
});

test('Follow and Compass send the center and the true heading in one animation', async () => {
  await openMap();
  await pressControl('switch', 'Compass');
  await app.runInAct(() => app.device.emitHeading(90));
  const { lat, lng } = toCoordinate([0, 0]);
  expect(handle.animateCamera.mock.lastCall[0]).toStrictEqual({
    center: { latitude: lat, longitude: lng },
    heading: expect.closeTo(91.5, 1),
  });
});

test('a burst of headings makes two animations, the second with the latest heading', async () => {
  await openMap();
  await pressControl('switch', 'Compass');
  handle.animateCamera.mockClear();
  await app.runInAct(() =>
    range(1, 61).forEach(headingDeg => app.device.emitHeading(headingDeg)),
  );
  await waitFor(() => expect(state.camera.heading).toBeGreaterThan(57));
  expect(handle.animateCamera).toHaveBeenCalledTimes(2);
});

test('a camera that was read before a jump does not replace it', async () => {
  await openMap();
  const staleCamera = { ...state.camera, zoom: 5 };
  let resolveRead;
  jest
    .spyOn(handle, 'getCamera')
    .mockReturnValueOnce(new Promise(resolve => (resolveRead = resolve)));
  await emitMapEvent('onRegionChange');
  await pressButton('Show all the ground');
  await act(async () => resolveRead(staleCamera));
  expect(screen.getByLabelText('Scale: 10 m')).toBeOnTheScreen();
});

test('the native map is unmounted under another screen, and returns with its camera', async () => {
  await openMap();
  const draggedCamera = {
    center: { latitude: 52.21, longitude: 0.91 },
    zoom: state.camera.zoom,
  };
  await emitMapEvent('onRegionChangeStart', {}, { isGesture: true });
  Object.assign(state.camera, draggedCamera);
  await emitMapEvent('onRegionChangeComplete', {}, { isGesture: true });

  await pressButton('Add find');
  await findButton('Save');
  await takeRenders();
  expect(listViews('Map')).toHaveLength(0);
  await pressButton('Save');
  await findButton('Add find');
  expect(listViews('Map')[0].props.initialCamera).toMatchObject(draggedCamera);
});

test.each([
  ['a drag ends', { isGesture: true, zoomChange: 0 }, false],
  ['a pinch keeps', { isGesture: true, zoomChange: -1 }, true],
  [
    'a pinch at the zoom limit keeps',
    { isGesture: true, zoomChange: 0, touchCount: 2 },
    true,
  ],
  ['an animation keeps', { isGesture: false, zoomChange: 0 }, true],
])(
  '%s Follow',
  async (_name, { isGesture, zoomChange, touchCount = 1 }, isFollowing) => {
    await openMap();
    fireEvent(listViews('Map')[0], 'touchStart', {
      nativeEvent: { touches: range(touchCount) },
    });
    await emitMapEvent('onRegionChangeStart', {}, { isGesture });
    handle.animateCamera.mockClear();
    await app.emitPosition([1, 0]);
    expect(handle.animateCamera).toHaveBeenCalledTimes(isGesture ? 0 : 1);

    state.camera.zoom += zoomChange;
    await emitMapEvent('onRegionChangeComplete', {}, { isGesture });
    expect(
      screen.getByRole('switch', { name: 'Follow', checked: isFollowing }),
    ).toBeOnTheScreen();
  },
);

test('a marker stops tracking view changes after layout, and opens its find', async () => {
  await openMap();
  const marker = await screen.findByLabelText('Coin');
  expect(marker.props).toMatchObject({
    tracksViewChanges: true,
    tappable: false,
  });
  expect(marker.props.zIndex).toBeLessThan(
    screen.getByLabelText('Your position').props.zIndex,
  );
  fireEvent(marker.children[0], 'layout', { nativeEvent: { layout: {} } });
  await waitFor(() => expect(marker.props.tracksViewChanges).toBe(false));

  await act(async () => marker.props.onPress());
  await emitMapEvent('onPress', { nativeEvent: { action: 'marker-press' } });
  expect(await findButton('Edit')).toBeOnTheScreen();
});

test('the map takes the style, keeps the logo above the sheet, and reports a long-press', async () => {
  await openMap();
  await pressButton('Map style');
  await pressControl('radio', 'Terrain');
  const { props } = listViews('Map')[0];
  expect(props).toMatchObject({
    provider: 'google',
    mapType: 'terrain',
    userInterfaceStyle: 'light',
    initialCamera: { pitch: 0, heading: 0 },
  });
  expect(props.mapPadding.bottom).toBeGreaterThan(150);
  expect(props.showsUserLocation).toBeUndefined();

  await emitMapEvent('onLongPress', {
    nativeEvent: { coordinate: { latitude: 51.5, longitude: -1.25 } },
  });
  expect(await screen.findByText(/51.50000, -1.25000/)).toBeOnTheScreen();
});
