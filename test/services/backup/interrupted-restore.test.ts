import { isStorageFullError } from '../../../services/errors';
import { CancellationError } from '../../../services/concurrency/cancellation';
import { expectConsistentStorage } from '../storage-invariants';
import { createTestApp, EVENT_INPUT, LAND_INPUT } from '../test-app';
import type { TestApp } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
} from './support';

let archive: Buffer;
let expectedData: Awaited<ReturnType<typeof readUserData>>;

beforeEach(async () => {
  const source = await createTestApp();
  await source.settings.updateSettings({ units: 'imperial' });
  await source.recordLine([0, 0], [6, 0]);
  await source.recordLine([6, 2], [0, 2]);
  await source.saveFindWithPhotos(2);
  const eventId = await source.events.createEvent(
    await source.lands.createLand(LAND_INPUT),
    EVENT_INPUT,
  );
  await source.recordLine([0, 0], [0, 4], eventId);
  await source.saveFindWithPhotos(1, { eventId });
  archive = await saveBackup(source);
  expectedData = await readUserData(source);
});

/** Restores into an empty app once per write, with `injectFault` after that write. */
const interruptAfterEachWrite = async (
  injectFault: (app: TestApp) => void,
  recoverApp: (app: TestApp, restore: Promise<unknown>) => Promise<void>,
) => {
  let wasInterrupted = true;
  let writeNumber = 0;
  while (wasInterrupted) {
    const app = await createEmptyApp();
    let remainingWriteCount = ++writeNumber;
    const interruption = new Promise<boolean>(resolve => {
      app.device.storage.onWrite = () => {
        if (--remainingWriteCount === 0) {
          injectFault(app);
          resolve(true);
        }
      };
    });
    const restore = restoreBackup(app, archive);
    wasInterrupted = await Promise.race([
      interruption,
      restore.then(app.waitForIdle).then(() => false),
    ]);
    app.device.storage.onWrite = () => {};
    await recoverApp(app, restore);

    await expectConsistentStorage(app);
    expect(await app.countRows('staged_points')).toBe(0);
    expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
    await restoreBackup(app, archive);
    expect(await readUserData(app)).toEqual(expectedData);
    await expectConsistentStorage(app);
  }
  return writeNumber;
};

test('a kill after any write leaves a valid database, and a second restore completes it', async () => {
  const writeCount = await interruptAfterEachWrite(
    app => app.device.killApp(),
    app => app.relaunchApp(),
  );
  expect(writeCount).toBeGreaterThan(15);
});

test('a disk that fills after any write leaves a valid database, and a second restore completes it', async () => {
  const errors: unknown[] = [];
  await interruptAfterEachWrite(
    app => {
      app.device.storage.isDiskFull = true;
    },
    async (app, restore) => {
      await restore.catch(error => errors.push(error));
      await app.waitForIdle();
      app.device.storage.isDiskFull = false;
      await app.relaunchApp();
    },
  );
  expect(errors.length).toBeGreaterThan(12);
  expect(errors.filter(error => !isStorageFullError(error))).toEqual([]);
});

test('after a full disk, a second restore in the same process completes it', async () => {
  const app = await createEmptyApp();
  const { storage } = app.device;
  storage.onDatabaseCall = (_type, statements) => {
    storage.isDiskFull ||= statements.some(({ sql }) =>
      sql.includes('INTO track_points'),
    );
  };
  await expect(restoreBackup(app, archive)).rejects.toThrow('disk is full');
  Object.assign(storage, { isDiskFull: false, onDatabaseCall: () => {} });
  await restoreBackup(app, archive);
  expect(await readUserData(app)).toEqual(expectedData);
});

test('a disk that fills during extraction changes nothing', async () => {
  const app = await createEmptyApp();
  await expect(
    restoreBackup(app, archive, {
      onProgress: fraction => {
        app.device.storage.isDiskFull = fraction > 0;
      },
    }),
  ).rejects.toThrow('ENOSPC');
  expect(await app.countRows('lands')).toBe(0);
  expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
});

test('an abort keeps what was added, and a find logged meanwhile takes no number of the backup', async () => {
  const app = await createEmptyApp();
  const controller = new AbortController();
  app.device.storage.onWrite = () =>
    app.device.storage.photoFiles.size > 0 && controller.abort();
  await expect(
    restoreBackup(app, archive, { signal: controller.signal }),
  ).rejects.toThrow(CancellationError);
  await expectConsistentStorage(app);

  const [{ eventId }, ...otherFinds] = (await readUserData(app)).finds;
  expect(otherFinds).toEqual([]);
  const findId = await app.finds.saveFind(app.createDraft({ eventId }));
  expect((await app.finds.getFind(findId))?.findNumber).toBe(3);
});
