import { sumBy } from 'es-toolkit/math';
import { readReplayResult } from '../../dev/replay/replay-result';
import type { FindDraft } from '../../models';
import { findDraftSchema } from '../../models/find';
import { DEFAULT_MARKERS } from '../../models/markers';
import { createServices } from '../../services';
import type { FootprintScope } from '../../services/footprint/types';
import { createFakeDevice } from '../fakes/fake-device';
import type { FakeDevice } from '../fakes/fake-device';
import { ORIGIN } from '../fakes/scripted-fixes';
import type { Offset } from '../fakes/scripted-fixes';
import { clearTimers } from '../support/timers';

export { takeWarnings } from '../support/warnings';

export const EVENT_INPUT = {
  name: 'Morning pass',
  date: '2026-09-05',
  swathM: 1.5,
};
export const LAND_INPUT = { name: 'North Field', note: '', center: null };

const devices = new Set<FakeDevice>();

afterEach(() => {
  devices.forEach(device => device.killApp());
  devices.clear();
  jest.useRealTimers();
  clearTimers();
});

/** Starts the services on `device`, with one land and one planned event. */
export const createTestApp = async (device = createFakeDevice()) => {
  devices.add(device);
  const services = await createServices(device.launchApp());
  const landId = await services.lands.createLand(LAND_INPUT);
  const eventId = await services.events.createEvent(landId, EVENT_INPUT);

  const app = {
    ...services,
    device,
    landId,
    eventId,
    /** Kills the process and replaces the services with those of a new one. */
    relaunchApp: async () => {
      Object.assign(app, await createServices(device.launchApp()));
    },
    getEvent: async (id = eventId) => (await app.events.getEvent(id))!,
    getLand: async () => (await app.lands.getLand(landId))!,
    getRecordingState: () => app.recording.store.getState(),
    /** The metrics in the database, once the services are idle. */
    readStoredMetrics: async (id = eventId) => {
      await app.waitForIdle();
      const result = await readReplayResult(
        await device.storage.getDatabase(),
        {
          eventId: id,
          endTimeMs: device.clock.getTimeMs(),
        },
      );
      return result.metrics;
    },
    countRows: async (table: string): Promise<number> =>
      (
        await device.storage.queryRows(`SELECT COUNT(*) AS count FROM ${table}`)
      )[0].count,
    countPoints: async () =>
      (await app.countRows('track_points')) +
      (await app.countRows('point_log')),
    readScopeAreaM2: async (scope: FootprintScope) => {
      const source = app.footprints.getTileSource(scope);
      const tiles = await source.readTiles(await source.listTiles());
      return sumBy(tiles, tile => tile.areaM2);
    },
    /** Records one pass along a straight line. */
    recordLine: async (from: Offset, to: Offset, id = eventId) => {
      await app.recording.recordEvent(id);
      await device.walkLine(from, to);
      await app.recording.stopEvent(id);
      await app.waitForIdle();
    },
    createDraft: (overrides: Partial<FindDraft> = {}): FindDraft => ({
      ...findDraftSchema.parse({
        eventId,
        position: ORIGIN,
        type: 'coin',
        ...DEFAULT_MARKERS.coin,
      }),
      ...overrides,
    }),
    saveFindWithPhotos: async (
      photoCount: number,
      overrides: Partial<FindDraft> = {},
    ) => {
      const draft = app.createDraft(overrides);
      device.picker.queuedResults.push(
        device.picker.createPickedResult(photoCount),
      );
      const { photos } = await app.finds.addPhotos(draft, 'library');
      return { findId: await app.finds.saveFind({ ...draft, photos }), photos };
    },
  };
  return app;
};

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Area of a straight swath with round ends. */
export const getLineAreaM2 = (lengthM: number, swathM = EVENT_INPUT.swathM) =>
  lengthM * swathM + Math.PI * (swathM / 2) ** 2;

/** An asymmetric matcher for a number within 1% of `expected`. */
export const matchApproximately = (expected: number) =>
  expect.closeTo(expected, -Math.log10(2 * Math.max(expected * 0.01, 1e-6)));

export const matchLineArea = (lengthM: number, swathM?: number) =>
  matchApproximately(getLineAreaM2(lengthM, swathM));

/** Makes every computation yield at each step, until the returned spy is restored. */
export const expireTimeSlices = () => {
  let timeMs = 0;
  return jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 100));
};
