import { toTimestamp } from '../../../models/timestamp';
import { toCoordinate } from '../../fakes/scripted-fixes';
import { expectConsistentStorage } from '../storage-invariants';
import { createTestApp, EVENT_INPUT, LAND_INPUT } from '../test-app';
import type { TestApp } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
  unzipFiles,
  ZERO_COUNTS,
  zipFiles,
} from './support';

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});

const readFindNumbers = async ({ device }: TestApp) =>
  (
    await device.storage.queryRows(
      'SELECT findNumber FROM finds ORDER BY rowid',
    )
  ).map(row => row.findNumber);

test('declining the confirmation, which has the contents, changes nothing', async () => {
  await app.recordLine([0, 0], [10, 0]);
  await app.saveFindWithPhotos(2);
  const target = await createEmptyApp();
  const expectedData = await readUserData(target);
  const confirmRestore = jest.fn(async () => false);

  expect(
    await restoreBackup(target, await saveBackup(app), { confirmRestore }),
  ).toBeNull();
  expect(confirmRestore).toHaveBeenCalledWith(
    {
      createdAt: toTimestamp(app.device.clock.getTimeMs()),
      counts: {
        lands: 1,
        events: 1,
        passes: 1,
        points: await app.countPoints(),
        finds: 1,
        photos: 2,
      },
      missingPhotoCount: 0,
    },
    true,
  );
  expect(await readUserData(target)).toEqual(expectedData);
  expect(target.device.storage.files.listTemporaryPaths()).toEqual([]);
});

test('keeps every edit, trim, move and setting made since the backup', async () => {
  await app.recordLine([0, 0], [20, 0]);
  const { findId, photos } = await app.saveFindWithPhotos(1);
  const archive = await saveBackup(app);
  const otherLandId = await app.lands.createLand(LAND_INPUT);
  const [pass] = (await app.getEvent()).passes;
  await app.settings.updateSettings({ units: 'imperial' });
  await app.lands.updateLand(app.landId, { ...LAND_INPUT, name: 'Renamed' });
  await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
  await app.finds.saveFind(app.createDraft({ findId, photos, type: 'relic' }));
  await app.passes.trimPass(pass, {
    startedAt: pass.startedAt,
    endedAt: toTimestamp(Date.parse(pass.startedAt) + 4000),
  });
  await app.passes.movePass(
    pass,
    await app.events.createEvent(otherLandId, EVENT_INPUT),
  );
  const expectedData = await readUserData(app);

  expect(await restoreBackup(app, archive)).toMatchObject({
    addedCounts: ZERO_COUNTS,
    areSettingsRestored: false,
  });
  expect(await readUserData(app)).toEqual(expectedData);
});

test('adds a deleted pass, find and photo to an event that has moved to another land', async () => {
  await app.recordLine([0, 0], [20, 0]);
  await app.recordLine([20, 5], [0, 5]);
  const keptFind = await app.saveFindWithPhotos(2);
  const deletedFind = await app.saveFindWithPhotos(1);
  const archive = await saveBackup(app);
  await app.events.moveEvent(
    app.eventId,
    await app.lands.createLand({ ...LAND_INPUT, center: { lat: 52, lng: 1 } }),
  );
  const expectedData = await readUserData(app);
  await app.passes.deletePass((await app.getEvent()).passes[0]);
  await app.finds.saveFind(
    app.createDraft({ ...keptFind, photos: keptFind.photos.slice(0, 1) }),
  );
  await app.finds.deleteFind(deletedFind.findId);

  expect((await restoreBackup(app, archive))?.addedCounts).toEqual({
    ...ZERO_COUNTS,
    passes: 1,
    finds: 1,
    photos: 2,
  });
  expect(await readUserData(app)).toEqual(expectedData);
  await expectConsistentStorage(app);
});

test('adds a deleted pass to the event that is recording, which continues', async () => {
  await app.recordLine([0, 10], [20, 10]);
  const archive = await saveBackup(app);
  await app.passes.deletePass((await app.getEvent()).passes[0]);
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [10, 0]);
  await restoreBackup(app, archive);
  await app.device.walkLine([10, 0], [20, 0]);
  await app.recording.stopEvent(app.eventId);

  await expectConsistentStorage(app);
  expect(await app.getEvent()).toMatchObject({
    passCount: 2,
    distanceM: expect.closeTo(40, 0),
  });
});

test('adds a boundary to a land that has none, and never replaces one', async () => {
  const [corners, editedCorners] = [20, 30].map(sideM => [
    toCoordinate([0, 0]),
    toCoordinate([sideM, 0]),
    toCoordinate([0, sideM]),
  ]);
  await app.boundaries.setBoundary(app.landId, corners);
  const archive = await saveBackup(app);
  await app.boundaries.setBoundary(app.landId, editedCorners);
  await restoreBackup(app, archive);
  expect((await app.getLand()).boundary).toEqual(editedCorners);

  await app.boundaries.setBoundary(app.landId, null);
  await restoreBackup(app, archive);
  await app.waitForIdle();
  expect((await app.getLand()).boundary).toEqual(corners);
  expect(await app.boundaries.getCoverage(app.landId)).not.toBeNull();
});

test('never gives a find more than ten photos', async () => {
  const { findId } = await app.saveFindWithPhotos(3);
  const archive = await saveBackup(app);
  await app.saveFindWithPhotos(9, { findId });

  expect(await restoreBackup(app, archive)).toMatchObject({
    addedCounts: { photos: 1 },
    excessPhotoCount: 2,
  });
  expect(await app.countRows('photos')).toBe(10);
  await expectConsistentStorage(app);
});

test('replaces the lost file of a stored photo', async () => {
  await app.saveFindWithPhotos(1);
  const archive = await saveBackup(app);
  const expectedData = await readUserData(app);
  app.device.storage.photoFiles.clear();
  await restoreBackup(app, archive);
  expect(await readUserData(app)).toEqual(expectedData);
});

test('reports a photo that the file lacks, and a complete file adds it later', async () => {
  const { photos } = await app.saveFindWithPhotos(2);
  const archive = await saveBackup(app);
  const files = await unzipFiles(archive);
  delete files[photos[1].localUri];
  const target = await createEmptyApp();

  expect(await restoreBackup(target, await zipFiles(files))).toMatchObject({
    addedCounts: { finds: 1, photos: 1 },
    missingPhotoCount: 1,
  });
  await expectConsistentStorage(target);
  await restoreBackup(target, archive);
  expect(await readUserData(target)).toEqual(await readUserData(app));
});

test('finds keep their numbers, and new ones continue above the highest ever assigned', async () => {
  await app.finds.saveFind(app.createDraft());
  await app.finds.saveFind(app.createDraft());
  await app.finds.deleteFind(await app.finds.saveFind(app.createDraft()));
  const target = await createTestApp();
  await target.finds.saveFind(target.createDraft());

  expect(await restoreBackup(target, await saveBackup(app))).toMatchObject({
    duplicateNumberCount: 1,
  });
  await target.finds.saveFind(target.createDraft());
  expect(await readFindNumbers(target)).toEqual([1, 1, 2, 4]);
});
