import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { ORIGIN, toCoordinate } from '../fakes/scripted-fixes';
import { createTestApp } from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

const listFileNames = () => [...app.device.storage.photoFiles.keys()];
const getFileNames = (photos: { localUri: string }[]) =>
  photos.map(photo => photo.localUri);

describe('a find', () => {
  test('is saved trimmed, and centers a land that has no center', async () => {
    const findId = await app.finds.saveFind(
      app.createDraft({
        type: 'custom',
        customLabel: ' Musket ball ',
        notes: '  ',
      }),
    );
    expect(await app.finds.getFind(findId)).toEqual({
      ...ORIGIN,
      id: findId,
      findNumber: 1,
      positionSource: null,
      accuracyM: null,
      eventId: app.eventId,
      landId: app.landId,
      type: 'custom',
      customLabel: 'Musket ball',
      notes: null,
      markerColor: '#a87400',
      markerIcon: 'coins',
      foundAt: '2026-09-05T09:00:00.000Z',
      updatedAt: '2026-09-05T09:00:00.000Z',
      photos: [],
    });
    await app.finds.saveFind(
      app.createDraft({ position: toCoordinate([50, 50]) }),
    );
    expect(await app.getLand()).toMatchObject({
      centerLat: ORIGIN.lat,
      centerLng: ORIGIN.lng,
      findCount: 2,
    });
  });

  test.each([
    [{ type: 'custom', customLabel: ' ' }, 'customLabel'],
    [{ position: null }, 'position'],
    [{ notes: 'x'.repeat(1001) }, 'notes'],
    [{ findId: 'deleted' }, 'findId'],
    [{ eventId: 'deleted' }, 'eventId'],
  ] as const)(
    'with an invalid value is refused (%#)',
    async (overrides, fieldName) => {
      await expect(
        app.finds.saveFind(app.createDraft(overrides)),
      ).rejects.toThrow(fieldName);
      expect(await app.countRows('finds')).toBe(0);
    },
  );

  test('keeps foundAt when it is edited, and loses the files of removed photos', async () => {
    const { findId, photos } = await app.saveFindWithPhotos(3);
    app.device.clock.advanceTime(60_000);
    await app.finds.saveFind(
      app.createDraft({ findId, type: 'relic', photos: photos.slice(1) }),
    );
    expect(await app.finds.getFind(findId)).toMatchObject({
      type: 'relic',
      foundAt: '2026-09-05T09:00:00.000Z',
      updatedAt: '2026-09-05T09:01:00.000Z',
      photos: photos.slice(1),
    });
    expect(listFileNames()).toEqual(getFileNames(photos.slice(1)));
  });

  test('is deleted with its own files only', async () => {
    const { findId } = await app.saveFindWithPhotos(2);
    const { photos } = await app.saveFindWithPhotos(1);
    await app.finds.deleteFind(findId);
    expect(await app.finds.getFind(findId)).toBeNull();
    expect(listFileNames()).toEqual(getFileNames(photos));
  });
});

test('markers and the summary include every find of a large event, oldest first', async () => {
  const first = await app.saveFindWithPhotos(2);
  const findIds = [first.findId];
  for (let index = 0; index < 300; index += 1) {
    findIds.push(await app.finds.saveFind(app.createDraft({ type: 'trash' })));
  }
  const last = await app.saveFindWithPhotos(1);
  await app.finds.saveFind(app.createDraft({ ...first, notes: 'Edited last' }));
  const expectedMarkers = [...findIds, last.findId].map(id => ({ id }));
  expect(await app.finds.listEventMarkers(app.eventId)).toMatchObject(
    expectedMarkers,
  );
  expect(await app.finds.listLandMarkers(app.landId)).toMatchObject(
    expectedMarkers,
  );
  expect(await app.finds.getFindSummary(app.eventId)).toMatchObject({
    typeCounts: [
      { type: 'trash', count: 300 },
      { type: 'coin', count: 2 },
    ],
    photos: [...first.photos, ...last.photos],
  });
});

describe('photos', () => {
  test('load after the storage root changes', async () => {
    const { findId } = await app.saveFindWithPhotos(1);
    app.device.storage.photoDirectoryUri = 'file:///container-2/photos';
    await app.relaunchApp();
    const [{ localUri }] = (await app.finds.getFind(findId))!.photos;
    expect(app.finds.getPhotoUri(localUri)).toBe(
      `file:///container-2/photos/${listFileNames()[0]}`,
    );
  });

  test('beyond the tenth are refused, even if the picker ignores its limit', async () => {
    const { picker } = app.device;
    picker.queuedResults.push(picker.createPickedResult(11));
    const { photos, failure } = await app.finds.addPhotos(
      app.createDraft(),
      'library',
    );
    expect([photos.length, listFileNames().length, failure]).toEqual([
      10,
      10,
      'limit-reached',
    ]);
    expect(
      await app.finds.addPhotos(app.createDraft({ photos }), 'camera'),
    ).toEqual({ photos, failure });
    expect(picker.calls).toEqual([{ source: 'library', maxCount: 10 }]);
  });

  test('come from the library while the camera is denied', async () => {
    app.device.permissions.photoSources.camera = false;
    expect(await app.finds.addPhotos(app.createDraft(), 'camera')).toEqual({
      photos: [],
      failure: 'denied',
    });
    expect(
      await app.finds.addPhotos(app.createDraft(), 'library'),
    ).toMatchObject({
      photos: [{ source: 'library', width: 2048, height: 1536 }],
      failure: null,
    });
  });

  test.each([
    ['cancelled', null],
    ['denied', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'are unchanged when the picker reports %s',
    async (status, failure) => {
      app.device.picker.queuedResults.push({ status });
      expect(await app.finds.addPhotos(app.createDraft(), 'camera')).toEqual({
        photos: [],
        failure,
      });
    },
  );

  test.each([
    ['the copy', () => ({ failsToCopy: true })],
    [
      'the write after the copy',
      () => ({
        onWrite: () =>
          (app.device.storage.isDiskFull = listFileNames().length > 0),
      }),
    ],
  ])('leave no row and no file when %s fails', async (_, getFault) => {
    Object.assign(app.device.storage, getFault());
    expect(await app.finds.addPhotos(app.createDraft(), 'camera')).toEqual({
      photos: [],
      failure: 'copy-failed',
    });
    expect(listFileNames()).toEqual([]);
    expect((await app.finds.getStoredDraft())?.photos).toEqual([]);
  });

  test('open one picker for a double tap', async () => {
    const draft = app.createDraft();
    await Promise.all([
      app.finds.addPhotos(draft, 'camera'),
      app.finds.addPhotos(draft, 'library'),
    ]);
    expect(app.device.picker.calls).toHaveLength(1);
  });
});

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

  test('takes photos after an earlier draft whose picker never answered', async () => {
    app.device.picker.queuedResults.push(new Promise(() => {}));
    app.finds.addPhotos(app.createDraft(), 'camera');
    await waitForNextTask();
    await app.finds.discardDraft();
    expect(
      (await app.finds.addPhotos(app.createDraft(), 'camera')).photos,
    ).toHaveLength(1);
  });

  test('of a cancelled edit keeps the saved photos and deletes the added ones', async () => {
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
});
