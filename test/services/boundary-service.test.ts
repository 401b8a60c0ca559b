import { createServices } from '../../services';
import type { Offset } from '../fakes/scripted-fixes';
import {
  createRectangle,
  expectFullComputationToMatch,
  getRegionAreaM2,
  readCoverage,
  startRegionWatch,
  toCorners,
} from './boundary-support';
import {
  createTestApp,
  EVENT_INPUT,
  LAND_INPUT,
  matchApproximately,
  takeWarnings,
} from './test-app';
import type { TestApp } from './test-app';

const DAY_MS = 86_400_000;

let app: TestApp;

const createBoundedApp = async () => {
  app = await createTestApp();
  await app.boundaries.setBoundary(app.landId, createRectangle(60, 40));
};

const recordLane = (northM: number) =>
  app.recordLine([-10, northM], [70, northM]);

const startLiveWatch = async () => {
  await app.recording.recordEvent(app.eventId);
  const { passes, swathM } = await app.getEvent();
  return startRegionWatch(app, { ...passes.at(-1), swathM });
};

beforeEach(createBoundedApp);

describe('stored results', () => {
  test('a boundary without covered ground is uncovered, stores no block and draws no region', async () => {
    await recordLane(50);
    expect(await readCoverage(app)).toMatchObject({
      coveredAreaM2: 0,
      gapAreaM2: 0,
      uncoveredAreaM2: matchApproximately(2400),
    });
    expect(await app.countRows('boundary_blocks')).toBe(0);
    expect(await (await startRegionWatch(app)).readRegions()).toEqual([]);
  });

  test('ground outside the boundary counts in the event only', async () => {
    await recordLane(20);
    expect((await readCoverage(app)).coveredAreaM2).toEqual(
      matchApproximately(90),
    );
    expect((await app.getEvent()).coveredAreaM2).toBeGreaterThan(120);
  });

  test.each([0, 20, 45, 90])(
    'between 0.3 m lanes at %d°, a 4.4 m gap is narrow and a 5.7 m gap is a region',
    async angleDeg => {
      const angle = (angleDeg * Math.PI) / 180;
      const rotate = (alongM: number, acrossM: number): Offset => [
        alongM * Math.cos(angle) - acrossM * Math.sin(angle),
        alongM * Math.sin(angle) + acrossM * Math.cos(angle),
      ];
      await app.events.updateEvent(app.eventId, {
        ...EVENT_INPUT,
        swathM: 0.3,
      });
      await app.boundaries.setBoundary(
        app.landId,
        toCorners([
          rotate(0, -2),
          rotate(50, -2),
          rotate(50, 13),
          rotate(0, 13),
        ]),
      );
      for (const acrossM of [0, 4.7, 10.7]) {
        await app.recordLine(rotate(0, acrossM), rotate(50, acrossM));
      }
      const regions = await (await startRegionWatch(app)).readRegions();
      expect(regions).toHaveLength(1);
      expect(getRegionAreaM2(regions) / 50).toBeCloseTo(5.5, 0);
    },
  );

  test('a short walk in 1,000 ha stores a few blocks, and leaves one region with one hole', async () => {
    await app.boundaries.setBoundary(app.landId, createRectangle(3160, 3160));
    await app.recordLine([1000, 1000], [1050, 1000]);
    const [region, ...otherRegions] = await (
      await startRegionWatch(app)
    ).readRegions();
    expect(otherRegions).toEqual([]);
    expect(region.holes).toHaveLength(1);
    expect(region.outer.length + region.holes[0].length).toBeLessThan(60);
    expect(await app.countRows('boundary_blocks')).toBeLessThanOrEqual(6);
  });

  test('a swath edit, a date, a boundary edit and a move each update the areas', async () => {
    const expectCoveredArea = async (expectedM2: number) => {
      expect((await readCoverage(app)).coveredAreaM2).toEqual(
        matchApproximately(expectedM2),
      );
      await expectFullComputationToMatch(app);
    };
    await recordLane(10);
    app.device.clock.advanceTime(10 * DAY_MS);
    await recordLane(30);
    await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
    await expectCoveredArea(360);
    await app.lands.setCoveredSince(app.landId, '2026-09-10');
    expect(await app.boundaries.getCoverage(app.landId)).toBeNull();
    await expectCoveredArea(180);
    await app.boundaries.setBoundary(app.landId, createRectangle(30, 40));
    expect(await app.boundaries.listCoverages()).toEqual({
      [app.landId]: null,
    });
    await expectCoveredArea(90);
    await app.events.moveEvent(
      app.eventId,
      await app.lands.createLand(LAND_INPUT),
    );
    await expectCoveredArea(0);
  });

  test('an invalid boundary is rejected, and the stored one is kept', async () => {
    const [first, second, third, fourth] = createRectangle(60, 40);
    await expect(
      app.boundaries.setBoundary(app.landId, [first, third, second, fourth]),
    ).rejects.toThrow('corners must not intersect itself');
    expect((await app.getLand()).boundary).toEqual(createRectangle(60, 40));
  });

  test('a kill after any write leaves results that the next launch completes', async () => {
    let writeNumber = 0;
    let wasKilled: boolean;
    do {
      writeNumber++;
      await createBoundedApp();
      await app.recordLine([0, 10], [20, 10]);
      wasKilled = await new Promise((resolve, reject) => {
        const { device, boundaries, landId, waitForIdle } = app;
        let writeCount = 0;
        device.storage.onWrite = () => {
          if (++writeCount === writeNumber) {
            device.killApp();
            resolve(true);
          }
        };
        app
          .recordLine([10, 12], [10, 16])
          .then(() => boundaries.setBoundary(landId, createRectangle(15, 40)))
          .then(waitForIdle)
          .then(() => resolve(false), reject);
      });
      app.device.storage.onWrite = () => {};
      // The interrupted scenario keeps the killed services.
      const services = await createServices(app.device.launchApp());
      await expectFullComputationToMatch({
        ...app,
        ...services,
        getLand: () => services.lands.getLand(app.landId),
      });
    } while (wasKilled);
    expect(writeNumber).toBeGreaterThan(12);
  }, 60_000);

  test.each([
    `UPDATE boundary_blocks SET regionsJson = '[[1,2'`,
    `UPDATE boundary_blocks SET groundJson = '[[5],[]]'`,
    `UPDATE boundary_results SET searchedAreaM2 = 'corrupt'`,
    `DELETE FROM boundary_results`,
  ])('the result is rebuilt after %s', async sql => {
    await recordLane(10);
    await app.device.storage.queryRows(sql);
    await readCoverage(app);
    const watch = await startRegionWatch(app);
    await recordLane(20);
    expect(await watch.readRegions()).toHaveLength(3);
    expect(takeWarnings()).toEqual([
      expect.stringContaining('Failed to read the boundary result'),
    ]);
    await expectFullComputationToMatch(app);
  });
});

describe('an open pass', () => {
  test('shrinks the regions without a write, to what is stored after Stop', async () => {
    await recordLane(10);
    const watch = await startLiveWatch();
    const initialRegions = await watch.readRegions();
    const boundaryCalls: string[] = [];
    app.device.storage.onDatabaseCall = (type, statements) =>
      statements.some(({ sql }) => sql.includes('boundary_')) &&
      boundaryCalls.push(type);
    await app.device.walkLine([-10, 25], [70, 25]);
    const liveRegions = await watch.readRegions();
    expect(liveRegions).toHaveLength(3);
    expect(getRegionAreaM2(liveRegions)).toBeLessThan(
      getRegionAreaM2(initialRegions) - 85,
    );
    expect(boundaryCalls).not.toContain('write');
    expect(boundaryCalls.length).toBeLessThanOrEqual(4);

    await app.recording.stopEvent(app.eventId);
    expect((await readCoverage(app)).uncoveredAreaM2).toEqual(
      matchApproximately(getRegionAreaM2(liveRegions)),
    );
  });

  test('covers no ground between segments', async () => {
    const watch = await startLiveWatch();
    await app.device.walkLine([-10, 20], [10, 20]);
    await app.recording.pauseEvent(app.eventId);
    await app.recording.recordEvent(app.eventId);
    await app.device.walkLine([50, 20], [70, 20]);
    expect(await watch.readRegions()).toHaveLength(1);
  });

  test('does not restore ground that its event covered before the date', async () => {
    await recordLane(21);
    app.device.clock.advanceTime(10 * DAY_MS);
    await app.lands.setCoveredSince(app.landId, '2026-09-10');
    const watch = await startLiveWatch();
    await app.device.walkLine([-10, 19], [70, 19]);
    expect(getRegionAreaM2(await watch.readRegions())).toBeGreaterThan(
      2400 - 130,
    );
  });

  test('is not processed while the watch is inactive, and is complete after activation', async () => {
    const watch = await startLiveWatch();
    await watch.readRegions();
    watch.onRegions.mockClear();
    watch.setIsActive(false);
    await app.device.walkLine([-10, 25], [70, 25]);
    await app.waitForIdle();
    expect(watch.onRegions).not.toHaveBeenCalled();
    watch.setIsActive(true);
    expect(await watch.readRegions()).toHaveLength(2);
  });
});
