import { ORIGIN } from '../fakes/scripted-fixes';
import { createTestApp, EVENT_INPUT, LAND_INPUT } from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

describe('lands', () => {
  test.each([
    "O'Brien's 100% {{count}} <b>🌾",
    "'); DROP TABLE lands; --",
    '007',
    '1e3',
    'Why? $& \\',
  ])('store the text %s as typed', async text => {
    await app.lands.updateLand(app.landId, {
      name: ` ${text} `,
      note: text,
      center: null,
    });
    await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, name: text });
    await app.relaunchApp();
    expect(await app.getLand()).toMatchObject({ name: text, note: text });
    expect((await app.getEvent()).name).toBe(text);
  });

  test('sort by their latest pass or find, or else by creation', async () => {
    const listNames = async () =>
      (await app.lands.listLands()).map(land => land.name);
    const createLaterLand = async (name: string) => {
      app.device.clock.advanceTime(1000);
      await app.lands.createLand({ ...LAND_INPUT, name });
      app.device.clock.advanceTime(1000);
    };
    await createLaterLand('Beach');
    expect(await listNames()).toEqual(['Beach', 'North Field']);
    expect((await app.getLand()).lastVisitedAt).toBeNull();
    await app.recordLine([0, 0], [5, 0]);
    await createLaterLand('Wood');
    expect(await listNames()).toEqual(['Wood', 'North Field', 'Beach']);
    await app.saveFindWithPhotos(2);
    expect(await listNames()).toEqual(['North Field', 'Wood', 'Beach']);
    expect(await app.getLand()).toMatchObject({
      eventCount: 1,
      findCount: 1,
      photoCount: 2,
      lastVisitedAt: '2026-09-05T09:00:08.000Z',
    });
  });

  test('take their center from the first drawn segment, not from an outlying fix', async () => {
    await app.recording.recordEvent(app.eventId);
    await app.device.emitPosition([0, 500]);
    await app.recordLine([0, 0], [10, 0]);
    await app.recordLine([0, 900], [10, 900]);
    expect(await app.getLand()).toMatchObject({
      centerLat: ORIGIN.lat,
      centerLng: expect.closeTo(ORIGIN.lng, 3),
    });
  });

  test('need a name', async () => {
    await expect(
      app.lands.createLand({ ...LAND_INPUT, name: ' ' }),
    ).rejects.toThrow('name must not be empty');
  });
});

describe('events', () => {
  test('sort by date, then by creation, newest first', async () => {
    for (const [name, date] of [
      ['Older', '2025-12-31'],
      ['Newer', '2026-10-01'],
      ['Same day', '2026-09-05'],
    ]) {
      await app.events.createEvent(app.landId, { ...EVENT_INPUT, name, date });
    }
    const events = await app.events.listEvents(app.landId);
    expect(events.map(event => event.name)).toEqual([
      'Newer',
      'Same day',
      'Morning pass',
      'Older',
    ]);
    expect(events[0]).toMatchObject({
      date: '2026-10-01',
      status: 'planned',
      passCount: 0,
      coveredAreaM2: 0,
    });
  });

  test('need a swath in range', async () => {
    await expect(
      app.events.createEvent(app.landId, { ...EVENT_INPUT, swathM: 12 }),
    ).rejects.toThrow('swathM must be between 0.3 and 10, received 12');
  });

  test('read as null after deletion, and ignore a repeated Delete or Finish', async () => {
    await Promise.all([
      app.events.deleteEvent(app.eventId),
      app.events.deleteEvent(app.eventId),
    ]);
    await app.recording.finishEvent(app.eventId);
    expect(await app.events.getEvent(app.eventId)).toBeNull();
    await expect(app.recording.recordEvent(app.eventId)).rejects.toThrow(
      'eventId',
    );
    expect(app.device.location.isTrackingInBackground()).toBe(false);
  });
});

test('overlapping settings changes all persist', async () => {
  await Promise.all([
    app.settings.updateSettings({ units: 'imperial' }),
    app.settings.updateSettings({ followDefault: false, defaultSwathM: 0.8 }),
  ]);
  await app.relaunchApp();
  expect(app.settings.store.getState()).toEqual({
    units: 'imperial',
    keepScreenOn: false,
    defaultSwathM: 0.8,
    defaultMapStyle: 'standard',
    followDefault: false,
  });
});

test('the device store follows connectivity and the app state', () => {
  app.device.setOnline(false);
  app.device.setAppActive(false);
  expect(app.deviceStore.getState()).toEqual({
    isOnline: false,
    isAppActive: false,
  });
});
