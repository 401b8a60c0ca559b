import { act, screen } from '@testing-library/react-native';
import { getDistanceM } from '../../models/track-distance';
import { toCoordinate } from '../fakes/scripted-fixes';
import {
  findButton,
  pressButton,
  pressControl,
  readMetric,
  setUpApp,
} from '../support/app-harness';

const app = setUpApp();

describe('the camera', () => {
  test('keeps following after a pinch', async () => {
    await app.launchOnEventMap();
    await app.emitPosition([0, 0]);
    const { zoom } = app.map.camera;
    act(() => app.map.pinchBy(0.5));

    expect(screen.getByRole('switch', { name: 'Follow' })).toBeChecked();
    expect(app.map.camera.zoom).toBe(zoom - 1);
    expect(
      getDistanceM(app.map.camera.center, toCoordinate([0, 0])),
    ).toBeLessThan(0.01);
  });

  test('keeps following after a pinch at the zoom limit', async () => {
    await app.launchOnEventMap();
    await app.emitPosition([0, 0]);
    act(() => app.map.pinchBy(100));
    act(() => app.map.pinchBy(2));
    expect(app.map.camera.zoom).toBe(21);
    expect(screen.getByRole('switch', { name: 'Follow' })).toBeChecked();
  });

  test('turns with the heading only while Compass is on', async () => {
    await app.launchOnEventMap();
    await pressControl('switch', 'Compass');
    await app.runInAct(() => app.device.emitHeading(90));
    expect(app.map.camera.headingDeg).toBeCloseTo(90);

    await pressControl('switch', 'Compass');
    await app.runInAct(() => app.device.emitHeading(120));
    expect(app.map.camera.headingDeg).toBe(0);
  });
});

describe('imagery', () => {
  test('is reported as unavailable offline, while styles still switch', async () => {
    await app.launchOnEventMap();
    await app.runInAct(() => app.device.setOnline(false));
    await pressButton('Map style');
    await pressControl('radio', 'Satellite');
    expect(app.map.props.mapStyle).toBe('satellite');
    expect(
      screen.getByText('Map imagery unavailable offline'),
    ).toBeOnTheScreen();

    await app.runInAct(() => app.device.setOnline(true));
    expect(screen.queryByText(/imagery unavailable/)).toBeNull();
  });

  test('is replaced by the grid without a key', async () => {
    const { eventId } = await app.launchOnEventMap({ ProviderMap: null });
    await app.createFind(eventId, 'coin', [0, 0]);
    expect(await findButton('Coin')).toBeOnTheScreen();
    expect(screen.getByText('Map imagery unavailable')).toBeOnTheScreen();
  });

  test('takes over the grid’s camera when the provider becomes ready late', async () => {
    app.map.becomesReady = false;
    await app.launchOnEventMap();
    await screen.findByText('Map imagery unavailable');
    await app.emitPosition([30, 30]);
    act(() => app.map.props.onReady());

    expect(screen.queryByText('Map imagery unavailable')).toBeNull();
    expect(
      getDistanceM(app.map.camera.center, toCoordinate([30, 30])),
    ).toBeLessThan(0.01);
    expect(app.map.camera.zoom).toBeGreaterThan(18);
  });
});

describe('location', () => {
  test('the title shows the GPS quality', async () => {
    await app.launchOnEventMap();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
    await app.emitPosition([0, 0], { accuracyM: 40 });
    expect(screen.getByText('Signal too weak to record')).toBeOnTheScreen();
    await app.emitPosition([0, 0], { accuracyM: 4 });
    expect(screen.getByText('GPS ±4 m')).toBeOnTheScreen();
    app.device.clock.advanceTime(60_000);
    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('a weak fix is enough to open a new event on the user', async () => {
    await app.launchOnEventMap();
    await app.emitPosition([0, 0], { accuracyM: 60 });
    expect(
      getDistanceM(app.map.camera.center, toCoordinate([0, 0])),
    ).toBeLessThan(0.01);
  });

  test('approximate access has its own banner and disables Record', async () => {
    app.device.permissions.location = {
      foreground: 'approximate',
      background: 'denied',
    };
    await app.launchOnEventMap();
    expect(
      screen.getByText(/only has your approximate location/),
    ).toBeOnTheScreen();
    expect(await findButton('Record')).toBeDisabled();
  });

  test('switched-off location disables Record until a fix arrives', async () => {
    await app.launchOnEventMap();
    await app.runInAct(() => app.device.location.setServicesEnabled(false));
    expect(screen.getByText(/Location is switched off/)).toBeOnTheScreen();
    expect(await findButton('Record')).toBeDisabled();

    await app.runInAct(() => app.device.location.setServicesEnabled(true));
    await app.emitPosition([0, 0]);
    expect(await findButton('Record')).toBeEnabled();
  });

  test('a denied background request is explained once, and recording continues on screen', async () => {
    const { permissions, location } = app.device;
    permissions.location = {
      foreground: 'requestable',
      background: 'requestable',
    };
    permissions.responses = { foreground: 'granted', background: 'denied' };
    await app.launchOnEventMap();
    expect(permissions.requestCounts).toMatchObject({
      foreground: 1,
      background: 0,
    });
    await pressButton('Record');
    await pressButton('Continue');

    expect(
      await screen.findByText(/only while Swathmap is on screen/),
    ).toBeOnTheScreen();
    await app.walkLine([0, 0], [0, 20]);
    expect(readMetric('Distance')).toBe(20);
    expect(location.isTrackingInBackground()).toBe(false);

    await pressButton('Pause');
    await app.startRecording();
    expect(permissions.requestCounts.background).toBe(1);
  });
});
