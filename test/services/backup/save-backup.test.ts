import {
  MANIFEST_FILE_NAME,
  RECORDS_FILE_NAME,
} from '../../../formats/backup/version-1';
import { toTimestamp } from '../../../models/timestamp';
import { CancellationError } from '../../../services/concurrency/cancellation';
import { expectConsistentStorage } from '../storage-invariants';
import { createTestApp, EVENT_INPUT, matchLineArea } from '../test-app';
import type { TestApp } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
  unzipFiles,
} from './support';

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});

const expectNoBackup = async () => {
  expect(app.device.storage.files.savedFiles).toEqual([]);
  expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
  expect((await app.backup.getStatus()).lastBackupAt).toBeNull();
};

/** Runs `action` once, between the backup's snapshot of an event and its read of the points. */
const runBeforePointRead = (action: () => Promise<void>) => {
  const { readPoints } = app.passes;
  jest
    .spyOn(app.passes, 'readPoints')
    .mockImplementationOnce(async (...args) => {
      await action();
      return readPoints(...args);
    });
};

test('saves one zip file with ascending progress, omits draft photos, and stores its time', async () => {
  await app.recordLine([0, 0], [20, 0]);
  const { photos } = await app.saveFindWithPhotos(1);
  await app.finds.addPhotos(app.createDraft(), 'camera');
  const fractions: number[] = [];
  await app.backup.saveBackup({
    onProgress: fraction => fractions.push(fraction),
  });

  const [file] = app.device.storage.files.savedFiles;
  expect(file.name).toMatch(/^swathmap-backup-2026-09-0\d-\d{4}\.zip$/);
  expect(Object.keys(await unzipFiles(file.bytes))).toEqual([
    MANIFEST_FILE_NAME,
    RECORDS_FILE_NAME,
    photos[0].localUri,
  ]);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
  await app.relaunchApp();
  expect((await app.backup.getStatus()).lastBackupAt).toBe(
    toTimestamp(app.device.clock.getTimeMs()),
  );
});

test('an event that keeps recording during the backup arrives paused, as of its snapshot', async () => {
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [20, 0]);
  const { durationS } = await app.getEvent();
  runBeforePointRead(() => app.device.walkLine([20, 0], [40, 0]));
  const target = await createEmptyApp();
  await restoreBackup(target, await saveBackup(app));

  await expectConsistentStorage(target);
  expect(await target.getEvent(app.eventId)).toMatchObject({
    status: 'paused',
    durationS,
    coveredAreaM2: matchLineArea(20),
  });
  expect(await app.getEvent()).toMatchObject({
    status: 'recording',
    distanceM: expect.closeTo(40, 0),
  });
});

test('includes a pass whose writes are still pending', async () => {
  app.device.storage.onDatabaseCall = type => {
    if (type === 'write') {
      throw new Error('database or disk is full');
    }
  };
  await app.recordLine([0, 0], [20, 0]);
  expect(await app.countRows('passes')).toBe(0);
  const target = await createEmptyApp();
  await restoreBackup(target, await saveBackup(app));

  await expectConsistentStorage(target);
  expect((await target.getEvent(app.eventId)).coveredAreaM2).toEqual(
    matchLineArea(20),
  );
});

test('holds a pass once if it moves to another event during the backup', async () => {
  await app.recordLine([0, 0], [20, 0]);
  const targetEventId = await app.events.createEvent(app.landId, EVENT_INPUT);
  const [pass] = (await app.getEvent()).passes;
  runBeforePointRead(() => app.passes.movePass(pass, targetEventId));
  const target = await createEmptyApp();
  await restoreBackup(target, await saveBackup(app));

  expect((await target.getEvent(targetEventId)).passCount).toBe(1);
  expect(await readUserData(target)).toEqual(await readUserData(app));
});

test('reports a photo whose file is gone, and saves the rest', async () => {
  const { photos } = await app.saveFindWithPhotos(2);
  app.device.storage.photoFiles.delete(photos[0].localUri);
  expect(await app.backup.saveBackup({})).toMatchObject({
    counts: { photos: 2 },
    missingPhotoCount: 1,
  });
});

test.each([0, 0.6, 1])(
  'an abort at progress %d saves nothing and leaves no file',
  async abortFraction => {
    await app.saveFindWithPhotos(3);
    const controller = new AbortController();
    await expect(
      app.backup.saveBackup({
        signal: controller.signal,
        onProgress: fraction => fraction >= abortFraction && controller.abort(),
      }),
    ).rejects.toThrow(CancellationError);
    await expectNoBackup();
  },
);

test('a canceled save dialog does not count as a backup', async () => {
  app.device.storage.files.cancelsSave = true;
  expect(await app.backup.saveBackup({})).toBeNull();
  await expectNoBackup();
});

test('too little free space is rejected with the missing size', async () => {
  const { photos } = await app.saveFindWithPhotos(1);
  app.device.storage.photoFiles.set(photos[0].localUri, 'x'.repeat(3e6));
  app.device.storage.files.freeBytes = 21e6;
  await expect(app.backup.saveBackup({})).rejects.toMatchObject({
    failure: {
      code: 'insufficient-space',
      missingBytes: expect.closeTo(2e6, -4),
    },
  });
  await expectNoBackup();
});

test('a disk that fills while zipping leaves no file', async () => {
  await expect(
    app.backup.saveBackup({
      onProgress: fraction => {
        app.device.storage.isDiskFull = fraction > 0.5;
      },
    }),
  ).rejects.toThrow('ENOSPC');
  await expectNoBackup();
});

test('the next launch deletes the temporary files of a killed backup', async () => {
  await new Promise<void>(resolve => {
    app.backup.saveBackup({ onProgress: () => resolve(app.device.killApp()) });
  });
  expect(app.device.storage.files.listTemporaryPaths()).not.toEqual([]);
  await app.relaunchApp();
  await app.waitForIdle();
  await expectNoBackup();
});
