import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { toCoordinate } from '../fakes/scripted-fixes';
import { createTestApp } from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

const listFileNames = () => [...app.device.storage.photoFiles.keys()];
const getFileNames = (photos: { localUri: string }[]) =>
  photos.map(photo => photo.localUri);

describe('the draft', () => {
  test('survives a kill while the camera is open, with its earlier photos', async () => {
    const draft = app.createDraft({
      position: toCoordinate([3, 4]),
      type: 'relic',
      notes: 'By the "old" oak 🌳 ',
    });
    const { photos } = await app.finds.addPhotos(draft, 'library');
    app.device.picker.queuedResults.push(new Promise(() => {}));
    const latestDraft = { ...draft, photos, type: 'tool' as const };
    app.finds.addPhotos(latestDraft, 'camera');
    await waitForNextTask();
    app.device.storage.photoFiles.set('orphan.jpg', 'partial copy');
    await app.relaunchApp();
    await app.waitForIdle();
    expect(await app.finds.getStoredDraft()).toEqual(latestDraft);
    expect(listFileNames()).toEqual(getFileNames(photos));
    await app.finds.saveFind(latestDraft);
    expect(await app.finds.getStoredDraft()).toBeNull();
    expect(listFileNames()).toEqual(getFileNames(photos));
  });

  test('takes photos after an earlier draft whose picker never responded', async () => {
    app.device.picker.queuedResults.push(new Promise(() => {}));
    app.finds.addPhotos(app.createDraft(), 'camera');
    await waitForNextTask();
    await app.finds.discardDraft();
    expect(
      (await app.finds.addPhotos(app.createDraft(), 'camera')).photos,
    ).toHaveLength(1);
  });

  test('of a canceled edit keeps the saved photos and deletes the added ones', async () => {
    const savedFind = await app.saveFindWithPhotos(2);
    const draft = app.createDraft(savedFind);
    await app.finds.addPhotos(draft, 'camera');
    await app.finds.addPhotos({ ...draft, photos: [] }, 'camera');
    await app.finds.discardDraft();
    expect((await app.finds.getFind(savedFind.findId))?.photos).toMatchObject(
      savedFind.photos,
    );
    expect(listFileNames()).toEqual(getFileNames(savedFind.photos));
  });

  test('is not stored again by a picker that returns after Cancel', async () => {
    const { picker } = app.device;
    picker.queuedResults.push(
      waitForNextTask()
        .then(app.finds.discardDraft)
        .then(() => picker.createPickedResult(1)),
    );
    await app.finds.addPhotos(app.createDraft(), 'camera');
    expect(await app.finds.getStoredDraft()).toBeNull();
    expect(listFileNames()).toEqual([]);
  });

  test('keeps its photos when Save fails, so that Save can be retried', async () => {
    const { photos } = await app.finds.addPhotos(app.createDraft(), 'camera');
    app.device.storage.isDiskFull = true;
    await expect(
      app.finds.saveFind(app.createDraft({ photos })),
    ).rejects.toThrow('disk is full');
    app.device.storage.isDiskFull = false;
    const findId = await app.finds.saveFind(app.createDraft({ photos }));
    expect(getFileNames((await app.finds.getFind(findId))!.photos)).toEqual(
      listFileNames(),
    );
    expect(listFileNames()).toHaveLength(1);
  });

  test('is stored without a photo that was removed during a pick', async () => {
    const { picker } = app.device;
    const draft = app.createDraft();
    const { photos } = await app.finds.addPhotos(draft, 'camera');
    picker.queuedResults.push(
      waitForNextTask()
        .then(() => app.finds.storeDraft(draft))
        .then(() => picker.createPickedResult(1)),
    );
    await app.finds.addPhotos({ ...draft, photos }, 'library');
    expect((await app.finds.getStoredDraft())?.photos).toMatchObject([
      { source: 'library' },
    ]);
  });

  describe('that is discarded on a full disk', () => {
    beforeEach(async () => {
      await app.finds.addPhotos(app.createDraft(), 'camera');
      app.device.storage.isDiskFull = true;
      await app.finds.discardDraft();
    });

    test('is not restored, and loses its files once there is space', async () => {
      await app.relaunchApp();
      expect(await app.finds.getStoredDraft()).toBeNull();
      app.device.storage.isDiskFull = false;
      await app.relaunchApp();
      expect(await app.finds.getStoredDraft()).toBeNull();
      expect(listFileNames()).toEqual([]);
    });

    test('does not hide the next draft', async () => {
      app.device.storage.isDiskFull = false;
      const nextDraft = app.createDraft({ notes: 'Buckle' });
      await app.finds.storeDraft(nextDraft);
      await app.relaunchApp();
      expect(await app.finds.getStoredDraft()).toEqual(nextDraft);
    });
  });
});
