import { readFileSync } from 'node:fs';
import { findSchema } from '../../models/find';
import { buildFindInserts } from '../../services/storage/find-queries';
import { createFakeDevice } from '../fakes/fake-device';
import { createTestApp, EVENT_INPUT } from './test-app';
import type { TestApp } from './test-app';

const saveNumberedFind = async (app: TestApp, overrides = {}) =>
  (await app.finds.getFind(
    await app.finds.saveFind(app.createDraft(overrides)),
  ))!;

test('a number is not reused after its find or its event is deleted', async () => {
  const app = await createTestApp();
  await saveNumberedFind(app);
  await app.finds.deleteFind((await saveNumberedFind(app)).id);
  const eventId = await app.events.createEvent(app.landId, EVENT_INPUT);
  expect((await saveNumberedFind(app, { eventId })).findNumber).toBe(3);
  await app.events.deleteEvent(eventId);
  await app.relaunchApp();
  expect((await saveNumberedFind(app)).findNumber).toBe(4);
});

test('an edit and a failed save use no number', async () => {
  const app = await createTestApp();
  const { id: findId } = await saveNumberedFind(app);
  const foundAt = '2020-01-01T12:00:00.000Z';
  expect((await saveNumberedFind(app, { findId, foundAt })).findNumber).toBe(1);
  app.device.storage.isDiskFull = true;
  await expect(saveNumberedFind(app)).rejects.toThrow('disk is full');
  app.device.storage.isDiskFull = false;
  expect((await saveNumberedFind(app)).findNumber).toBe(2);
});

test('restored finds keep their numbers, even a duplicate, and numbering continues above them', async () => {
  const app = await createTestApp();
  const find = findSchema.parse(await saveNumberedFind(app));
  const database = await app.device.storage.getDatabase();
  await database.executeBatch(
    buildFindInserts([
      { ...find, id: 'imported-a', findNumber: undefined },
      { ...find, id: 'restored-214', findNumber: 214 },
      { ...find, id: 'restored-1', findNumber: 1 },
      { ...find, id: 'imported-b', findNumber: undefined },
    ]),
  );
  expect(
    await app.finds.listFinds(['restored-214', 'imported-a', 'imported-b']),
  ).toMatchObject([214, 215, 216].map(findNumber => ({ findNumber })));
  expect((await saveNumberedFind(app)).findNumber).toBe(217);
  const { items } = await app.finds.createSearch({ getSearchText: () => '' })(
    '#1',
    10,
  );
  expect(items.map(item => item.findNumber)).toEqual([1, 1]);
});

test('the migration numbers finds by date, and keeps the stored draft', async () => {
  const device = createFakeDevice();
  (await device.storage.getDatabase()).executeScript(
    `${readFileSync(require.resolve('../fixtures/schema-version-1.sql'), 'utf8')}
     UPDATE finds SET foundAt = '2026-08-01T09:00:00.000Z' WHERE id = 'find-2';`,
  );
  const app = await createTestApp(device);
  expect(await app.finds.listFinds(['find-1', 'find-2'])).toMatchObject([
    { findNumber: 2 },
    { findNumber: 1 },
  ]);
  const draft = (await app.finds.getStoredDraft())!;
  expect(await saveNumberedFind(app, draft)).toMatchObject({
    findNumber: 3,
    type: 'relic',
    photos: [{ localUri: 'photo-3.jpg' }],
  });
});
