import { readFileSync } from 'node:fs';
import { createServiceLoader, createServices } from '../../services';
import { StartupError } from '../../services/startup-error';
import { migrateDatabase } from '../../services/storage/migrate-database';
import { MIGRATIONS } from '../../services/storage/migrations';
import { createFakeDevice } from '../fakes/fake-device';
import type { FakeDevice } from '../fakes/fake-device';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  getLineAreaM2,
  matchApproximately,
  takeWarnings,
} from './test-app';

const createDeviceWithVersion = async (version: number) => {
  const device = createFakeDevice();
  const database = await device.storage.getDatabase();
  database.executeScript(
    readFileSync(
      require.resolve(`../fixtures/schema-version-${version}.sql`),
      'utf8',
    ),
  );
  ['photo-1.jpg', 'photo-2.jpg', 'photo-3.jpg'].forEach(name =>
    device.storage.photoFiles.set(name, 'camera'),
  );
  return device;
};

const readSchema = ({ storage }: FakeDevice) =>
  storage.queryRows('SELECT type, name, sql FROM sqlite_master ORDER BY name');

const readContents = async (device: FakeDevice) => {
  const schema = await readSchema(device);
  const tables = schema.filter(({ type }) => type === 'table');
  return [
    schema,
    await Promise.all(
      tables.map(({ name }) =>
        device.storage.queryRows(`SELECT * FROM ${name}`),
      ),
    ),
  ];
};

test('a fresh install has no data and the default settings', async () => {
  const services = await createServices(createFakeDevice().launchApp());
  expect(await services.lands.listLands()).toEqual([]);
  expect(services.settings.store.getState()).toEqual({
    units: 'metric',
    defaultSwathM: 1.5,
    defaultMapStyle: 'standard',
    followDefault: true,
    keepScreenOn: false,
  });
});

test.each([1, 2])(
  'the migrations still create the released schema version %d',
  async version => {
    const device = createFakeDevice();
    await migrateDatabase(
      await device.storage.getDatabase(),
      MIGRATIONS.slice(0, version),
    );
    expect(await readSchema(device)).toEqual(
      await readSchema(await createDeviceWithVersion(version)),
    );
  },
);

describe('a database of schema version 1', () => {
  test('keeps every metric, and numbers its finds by date', async () => {
    const device = await createDeviceWithVersion(1);
    const readMetrics = () =>
      Promise.all(
        [
          "SELECT id, coveredAreaM2, distanceM, durationS FROM events WHERE id GLOB 'event-[1-3]'",
          "SELECT id, distanceM, addedAreaM2, pausedDurationS FROM passes WHERE eventId != 'event-4'",
        ].map(sql => device.storage.queryRows(sql)),
      );
    const expected = await readMetrics();
    await device.storage.queryRows(
      "UPDATE finds SET foundAt = '2026-01-01T00:00:00.000Z' WHERE id = 'find-2'",
    );
    const app = await createTestApp(device);
    expect(await app.readStoredMetrics('event-3')).toMatchObject({
      durationS: 68,
      activeDurationS: 8,
    });
    expect(await readMetrics()).toEqual(expected);
    const findIds = [
      'find-2',
      'find-1',
      await app.finds.saveFind(app.createDraft()),
    ];
    expect(await Promise.all(findIds.map(app.finds.getFind))).toMatchObject([
      { findNumber: 1 },
      { findNumber: 2 },
      { findNumber: 3 },
    ]);
  });

  test('opens whole, recovers its recording and takes another pass', async () => {
    const device = await createDeviceWithVersion(1);
    const app = await createTestApp(device);
    await expectConsistentStorage(app);
    expect(await app.lands.getLand('land-1')).toMatchObject({
      name: "O'Brien's field 🌾",
      note: 'Ask at the farm',
      centerLat: 52.2,
      eventCount: 4,
      findCount: 2,
      photoCount: 2,
    });
    expect(await app.events.listEvents('land-1')).toMatchObject([
      {
        name: 'Killed',
        status: 'paused',
        passCount: 1,
        durationS: 8,
        coveredAreaM2: matchApproximately(getLineAreaM2(10)),
      },
      { name: 'Paused', status: 'paused', passCount: 1, durationS: 68 },
      { name: 'Planned', status: 'planned', passCount: 0 },
      {
        name: 'Finished',
        status: 'finished',
        passCount: 2,
        distanceM: matchApproximately(10),
      },
    ]);
    expect(await app.countRows('track_points')).toBe(29);
    expect(await app.finds.getFind('find-1')).toMatchObject({
      type: 'coin',
      notes: 'Silver sixpence',
      photos: [{ localUri: 'photo-1.jpg' }, { localUri: 'photo-2.jpg' }],
    });
    expect((await app.finds.getFind('find-2'))?.customLabel).toBe(
      'Musket ball',
    );
    expect(await app.finds.getStoredDraft()).toMatchObject({
      type: 'relic',
      photos: [{ localUri: 'photo-3.jpg' }],
    });
    expect(app.settings.store.getState()).toMatchObject({
      units: 'imperial',
      defaultMapStyle: 'satellite',
    });
    expect(app.getRecordingState().interruption?.eventName).toBe('Killed');

    await app.recordLine([0, 20], [10, 20], 'event-1');
    await expectConsistentStorage(app);
    expect((await app.getEvent('event-1')).passCount).toBe(3);
  });
});

test('a database of schema version 2 opens whole and recovers its recording', async () => {
  const app = await createTestApp(await createDeviceWithVersion(2));
  await expectConsistentStorage(app);
  const coveredAreaM2 = matchApproximately(
    getLineAreaM2(5) + getLineAreaM2(10),
  );
  expect(await app.lands.getLand('land-1')).toMatchObject({
    name: "O'Brien's field 🌾",
    coveredSince: '2026-09-20',
    coveredAreaM2,
  });
  expect(await app.boundaries.getCoverage('land-1')).toMatchObject({
    boundaryAreaM2: matchApproximately(400),
    coveredAreaM2,
  });
  expect(await app.readStoredMetrics('event-1')).toMatchObject({
    status: 'finished',
    passCount: 2,
    distanceM: matchApproximately(15),
    durationS: 72,
    activeDurationS: 12,
  });
  expect(await app.readStoredMetrics('event-2')).toMatchObject({
    status: 'paused',
    pointCount: 9,
    durationS: 8,
  });
  expect(await app.countPoints()).toBe(28);
  expect(await app.finds.getFind('find-1')).toMatchObject({
    findNumber: 1,
    accuracyM: 4,
    notes: 'Silver sixpence',
    photos: [{ localUri: 'photo-1.jpg' }, { localUri: 'photo-2.jpg' }],
  });
  expect(await app.finds.getStoredDraft()).toMatchObject({
    type: 'relic',
    photos: [{ localUri: 'photo-3.jpg' }],
  });
  expect(app.settings.store.getState()).toMatchObject({
    units: 'imperial',
    keepScreenOn: true,
  });
  const newFind = await app.finds.getFind(
    await app.finds.saveFind(app.createDraft()),
  );
  expect(newFind.findNumber).toBe(3);
});

test('a corrupt draft or recorder value does not prevent a launch or a new find', async () => {
  const app = await createTestApp();
  await app.recordLine([0, 0], [10, 0]);
  await app.finds.storeDraft(app.createDraft());
  await app.device.storage.queryRows("UPDATE find_draft SET draftJson = '{'");
  await app.device.storage.queryRows(
    "UPDATE recorder_values SET valueJson = '{'",
  );
  await app.relaunchApp();
  expect(await app.finds.getStoredDraft()).toBeNull();
  await app.finds.saveFind(app.createDraft());
  expect((await app.getEvent()).findCount).toBe(1);
  expect(takeWarnings()).toContainEqual(expect.stringContaining('stored JSON'));
});

test('a failed migration leaves the database untouched, and a corrected one then applies', async () => {
  const device = await createDeviceWithVersion(1);
  const database = await device.storage.getDatabase();
  const expected = await readContents(device);
  const migration = [
    'ALTER TABLE lands ADD COLUMN owner TEXT',
    "UPDATE lands SET owner = 'unknown'",
  ];
  await expect(
    migrateDatabase(database, [
      MIGRATIONS[0],
      [...migration, 'DELETE FROM missing_table'],
    ]),
  ).rejects.toMatchObject({
    reason: 'migration-failed',
    message: 'no such table: missing_table',
  });
  expect(await readContents(device)).toEqual(expected);
  await migrateDatabase(database, [MIGRATIONS[0], migration]);
  await migrateDatabase(database, [MIGRATIONS[0], migration]);
  expect(await device.storage.queryRows('SELECT owner FROM lands')).toEqual([
    { owner: 'unknown' },
  ]);
});

test('a database from a newer version is rejected and left untouched', async () => {
  const device = await createDeviceWithVersion(1);
  await device.storage.queryRows('INSERT INTO schema_versions VALUES (999)');
  const expected = await readContents(device);
  const startup = createServices(device.launchApp());
  await expect(startup).rejects.toBeInstanceOf(StartupError);
  await expect(startup).rejects.toMatchObject({ reason: 'newer-schema' });
  expect(await readContents(device)).toEqual(expected);
});

test('tracking left by a killed process stops even if the database does not open', async () => {
  const app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
  app.device.storage.failsToOpen = true;
  await expect(app.relaunchApp()).rejects.toMatchObject({
    reason: 'open-failed',
  });
  expect(app.device.location.isTrackingInBackground()).toBe(false);
});

test.each([
  ['open-failed', { failsToOpen: true }],
  ['migration-failed', { isDiskFull: true }],
  [
    'recovery-failed',
    {
      onDatabaseCall: (type: string, [{ sql }]: { sql: string }[]) =>
        type === 'read' &&
        sql.includes("'recording'") &&
        Promise.reject(new Error('disk I/O error')),
    },
  ],
])(
  'after %s the loader retries, with one connection and one set of listeners',
  async (reason, fault) => {
    const device = createFakeDevice();
    const loadServices = createServiceLoader(device.launchApp());
    Object.assign(device.storage, fault);
    await expect(loadServices()).rejects.toMatchObject({ reason });
    Object.assign(device.storage, {
      failsToOpen: false,
      isDiskFull: false,
      onDatabaseCall: () => {},
    });
    const [first, second] = await Promise.all([loadServices(), loadServices()]);
    expect(second).toBe(first);
    expect(await loadServices()).toBe(first);
    expect(device.storage.openCount).toBe(1);
    expect(device.countListeners()).toEqual({
      appState: 1,
      connectivity: 1,
      heading: 0,
    });
  },
);
