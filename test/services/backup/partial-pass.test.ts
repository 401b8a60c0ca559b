import { toTimestamp } from '../../../models/timestamp';
import { expectConsistentStorage } from '../storage-invariants';
import { createTestApp, EVENT_INPUT, matchLineArea } from '../test-app';
import type { TestApp } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
} from './support';

describe('after a backup that held the first 20 m of a 40 m pass', () => {
  let app: TestApp;
  let target: TestApp;
  let olderArchive: Buffer;
  let newerArchive: Buffer;
  beforeEach(async () => {
    app = await createTestApp();
    await app.recording.recordEvent(app.eventId);
    await app.device.walkLine([0, 0], [20, 0]);
    olderArchive = await saveBackup(app);
    await app.device.walkLine([20, 0], [40, 0]);
    newerArchive = await saveBackup(app);
    target = await createEmptyApp();
    target.device.clock.setTimeMs(app.device.clock.getTimeMs());
    await restoreBackup(target, olderArchive);
  });

  const expectLineLength = async (eventId: string, lengthM: number) => {
    await expectConsistentStorage(target);
    expect(await target.getEvent(eventId)).toMatchObject({
      passCount: 1,
      coveredAreaM2: matchLineArea(lengthM),
    });
  };

  test('the newer backup completes the pass, and the older one does not shorten it', async () => {
    await restoreBackup(target, newerArchive);
    await restoreBackup(target, olderArchive);
    await expectLineLength(app.eventId, 40);
    expect((await target.getEvent(app.eventId)).durationS).toBe(
      (await app.getEvent()).durationS,
    );
  });

  test('a pass that has moved to a finished event is completed there, and stays closed', async () => {
    const eventId = await target.events.createEvent(app.landId, EVENT_INPUT);
    await target.passes.movePass(
      (await target.getEvent(app.eventId)).passes[0],
      eventId,
    );
    await target.recording.finishEvent(eventId);
    await restoreBackup(target, newerArchive);
    await expectLineLength(eventId, 40);
    expect(await target.getEvent(eventId)).toMatchObject({
      status: 'finished',
      passes: [{ endedAt: expect.any(String) }],
    });
  });

  test('a trim made on this phone survives the completion', async () => {
    const [pass] = (await target.getEvent(app.eventId)).passes;
    await target.passes.trimPass(pass, {
      startedAt: pass.startedAt,
      endedAt: toTimestamp(Date.parse(pass.startedAt) + 8000),
    });
    const { distanceM } = await target.getEvent(app.eventId);
    await restoreBackup(target, newerArchive);
    await expectLineLength(app.eventId, distanceM);
    expect(await target.countRows('track_points')).toBe(
      await app.countPoints(),
    );
  });

  test.each([25, 60])(
    'a pass that this phone has continued to %d m is reported, and keeps its points',
    async endM => {
      await target.recordLine([20, 0], [endM, 0], app.eventId);
      const expectedData = await readUserData(target);
      expect(await restoreBackup(target, olderArchive)).toMatchObject({
        divergedPassCount: 0,
      });
      expect(await restoreBackup(target, newerArchive)).toMatchObject({
        divergedPassCount: 1,
      });
      expect(await readUserData(target)).toEqual(expectedData);
      expect(await target.countRows('staged_points')).toBe(0);
    },
  );
});
