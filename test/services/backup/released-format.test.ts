import { omit } from 'es-toolkit/object';
import fs from 'node:fs';
import path from 'node:path';
import { createFakeDevice } from '../../fakes/fake-device';
import { expectConsistentStorage } from '../storage-invariants';
import { createTestApp, getLineAreaM2, matchApproximately } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
  unzipFiles,
} from './support';

const POINT_FIELDS = [
  'id',
  'sequence',
  'segment',
  'timestamp',
  'lat',
  'lng',
  'accuracyM',
  'heading',
  'speedMps',
];

const readFixture = (fileName: string): Buffer =>
  fs.readFileSync(path.join(__dirname, '../../fixtures', fileName));

// The fixture was written by release 1.1.0, and must never be regenerated.
test('restores every field of every record of a version 1 backup', async () => {
  const archive = readFixture('backup-version-1.zip');
  const files = await unzipFiles(archive);
  const readText = (fileName: string) =>
    Buffer.from(files[fileName], 'latin1').toString();
  const app = await createEmptyApp();
  expect((await restoreBackup(app, archive))?.addedCounts).toEqual({
    lands: 2,
    boundaries: 0,
    events: 3,
    passes: 3,
    finds: 6,
    photos: 11,
  });
  await expectConsistentStorage(app);
  expect(app.settings.store.getState()).toMatchObject(
    JSON.parse(readText('swathmap.manifest.json')).settings,
  );

  let landId;
  let event;
  const events = [];
  const pointRows = [];
  for (const line of readText('swathmap.records.jsonl').trim().split('\n')) {
    const { type, value } = JSON.parse(line);
    if (type === 'land') {
      landId = value.id;
      expect(await app.lands.getLand(landId)).toMatchObject(value);
    } else if (type === 'event') {
      event = await app.getEvent(value.id);
      events.push(event);
      expect(event).toMatchObject({ ...value, landId });
    } else if (type === 'pass') {
      const pass = event.passes.find(({ id }) => id === value.id);
      expect(pass).toMatchObject(value);
      await app.passes.readPoints(pass, 'all', points => {
        pointRows.push(
          ...points.map(point => POINT_FIELDS.map(name => point[name])),
        );
      });
    } else if (type === 'points') {
      expect(pointRows.splice(0, value.length)).toEqual(value);
    } else {
      const find = await app.finds.getFind(value.id);
      expect(find).toMatchObject({
        ...value,
        landId,
        eventId: event.id,
        photos: value.photos.map(photo => omit(photo, ['fileName'])),
      });
      expect(
        find.photos.map(photo =>
          app.device.storage.photoFiles.get(photo.localUri),
        ),
      ).toEqual(value.photos.map(photo => files[photo.fileName]));
    }
  }

  // Segments of 80 m and 20 m, and a pass that is trimmed to 20 m.
  expect(events[0]).toMatchObject({
    distanceM: matchApproximately(120),
    coveredAreaM2: matchApproximately(
      getLineAreaM2(80) + 2 * getLineAreaM2(20),
    ),
  });
  const findId = await app.finds.saveFind(
    app.createDraft({ eventId: event.id }),
  );
  expect((await app.finds.getFind(findId))?.findNumber).toBe(8);
});

test('data that release 1.0.0 stored survives a backup and a restore', async () => {
  const device = createFakeDevice();
  (await device.storage.getDatabase()).executeScript(
    readFixture('schema-version-1.sql').toString(),
  );
  for (const { localUri } of await device.storage.queryRows(
    'SELECT localUri FROM photos',
  )) {
    device.storage.photoFiles.set(localUri, 'content');
  }
  const source = await createTestApp(device);
  const expectedData = await readUserData(source);
  const target = await createEmptyApp();
  await restoreBackup(target, await saveBackup(source));

  expect(expectedData.points).not.toEqual([]);
  expect(await readUserData(target)).toEqual(expectedData);
  await expectConsistentStorage(target);
});
