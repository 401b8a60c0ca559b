import { ORIGIN, toCoordinate } from '../fakes/scripted-fixes';
import {
  createTestApp,
  EVENT_INPUT,
  LAND_INPUT,
  takeWarnings,
} from './test-app';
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
      eventName: 'Morning pass',
      landId: app.landId,
      landName: 'North Field',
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
    'with an invalid value is rejected (%#)',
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

  test('is deleted with its own files, without a check of any other photo', async () => {
    const { findId } = await app.saveFindWithPhotos(2);
    const { photos } = await app.saveFindWithPhotos(1);
    const parameters: unknown[] = [];
    app.device.storage.onDatabaseCall = (_type, statements) =>
      parameters.push(...statements.flatMap(statement => statement.parameters));
    await app.finds.deleteFind(findId);
    expect(await app.finds.getFind(findId)).toBeNull();
    expect(listFileNames()).toEqual(getFileNames(photos));
    expect(parameters).not.toContain(photos[0].localUri);
  });

  test('moves to an event of another land with its number and photos', async () => {
    const savedFind = await app.saveFindWithPhotos(1);
    const landId = await app.lands.createLand(LAND_INPUT);
    const eventId = await app.events.createEvent(landId, EVENT_INPUT);
    const foundAt = '2026-06-14T10:42:00.000Z';
    await app.finds.saveFind(
      app.createDraft({ ...savedFind, eventId, foundAt }),
    );
    await app.lands.deleteLand(app.landId);
    expect(await app.finds.getFind(savedFind.findId)).toMatchObject({
      landId,
      eventId,
      foundAt,
      findNumber: 1,
      photos: savedFind.photos,
    });
    expect(listFileNames()).toHaveLength(1);
  });

  test('corrects the land center that it set, and no other', async () => {
    const firstId = await app.finds.saveFind(app.createDraft());
    const secondId = await app.finds.saveFind(
      app.createDraft({ position: toCoordinate([5, 5]) }),
    );
    const position = toCoordinate([900, 0]);
    await app.finds.saveFind(app.createDraft({ findId: firstId, position }));
    await app.finds.saveFind(app.createDraft({ findId: secondId }));
    expect(await app.getLand()).toMatchObject({
      centerLat: position.lat,
      centerLng: position.lng,
    });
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

  test('beyond the tenth are rejected, even if the picker ignores its limit', async () => {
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
    ['canceled', null],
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
      failure: 'storage-full',
    });
    expect(listFileNames()).toEqual([]);
    expect((await app.finds.getStoredDraft())?.photos).toEqual([]);
  });

  test('log another cause of failure, and do not report it as full storage', async () => {
    app.device.storage.onDatabaseCall = type => {
      if (type === 'write') {
        throw new Error('FOREIGN KEY constraint failed');
      }
    };
    expect(await app.finds.addPhotos(app.createDraft(), 'camera')).toEqual({
      photos: [],
      failure: 'copy-failed',
    });
    expect(takeWarnings()).toEqual([expect.stringContaining('FOREIGN KEY')]);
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
