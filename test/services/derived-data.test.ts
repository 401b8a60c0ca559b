import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  LAND_INPUT,
  matchLineArea,
  takeWarnings,
} from './test-app';

const DAY_MS = 86_400_000;

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.recordLine([0, 0], [50, 0]);
});

const captureStatements = async runAction => {
  const statements = [];
  app.device.storage.onDatabaseCall = (_, batch) => statements.push(...batch);
  await runAction();
  await app.waitForIdle();
  app.device.storage.onDatabaseCall = () => {};
  return statements;
};

describe.each([
  ['truncated', column => `substr(${column}, 1, 60)`],
  ['of another type', () => `'{"type":"Point","coordinates":[1,2]}'`],
])('stored GeoJSON that is %s', (_, getValueSql) => {
  const corruptRow = (table, column) =>
    app.device.storage.queryRows(
      `UPDATE ${table} SET ${column} = ${getValueSql(column)} WHERE rowid = (SELECT MIN(rowid) FROM ${table})`,
    );

  afterEach(async () => {
    await expectConsistentStorage(app);
    expect(takeWarnings()).toHaveLength(1);
  });

  test('in an event tile is rebuilt when a recording merges into it', async () => {
    await corruptRow('event_tiles', 'geoJson');
    await app.recordLine([0, 0], [100, 0]);
    expect((await app.getEvent()).coveredAreaM2).toEqual(matchLineArea(100));
  });

  test.each(['event', 'land'])(
    'in a tile of the %s is rebuilt when it is drawn',
    async type => {
      await corruptRow(`${type}_tiles`, 'geoJson');
      const { eventId, landId } = app;
      expect(await app.readScopeAreaM2({ type, eventId, landId })).toEqual(
        matchLineArea(50),
      );
    },
  );

  test('in a land tile is rebuilt when another event is added to it', async () => {
    await corruptRow('land_tiles', 'geoJson');
    await app.recordLine(
      [0, 0],
      [60, 0],
      await app.events.createEvent(app.landId, EVENT_INPUT),
    );
    expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(60));
  });

  test.each([
    ['events', () => app.getEvent()],
    ['lands', () => app.getLand()],
  ])(
    'in an outline of %s reads as none until it is rebuilt',
    async (table, readEntity) => {
      const expected = (await readEntity()).footprintGeoJson;
      await corruptRow(table, 'footprintGeoJson');
      expect((await readEntity()).footprintGeoJson).toBeNull();
      await app.waitForIdle();
      expect((await readEntity()).footprintGeoJson).toBe(expected);
    },
  );
});

test('a merge that keeps failing is published, and the next success clears it', async () => {
  app.device.storage.onDatabaseCall = (type, [{ sql }]) => {
    if (type === 'read' && sql.includes('geoJson')) {
      throw new Error('disk I/O error');
    }
  };
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([50, 0], [60, 0]);
  await app.waitForIdle();
  expect(app.footprints.store.getState().rebuildProgress).toEqual({
    [app.eventId]: 'failed',
  });
  expect(takeWarnings()).toContainEqual(
    expect.stringContaining('disk I/O error'),
  );
  app.device.storage.onDatabaseCall = () => {};
  await app.recording.stopEvent(app.eventId);
  expect(app.footprints.store.getState().rebuildProgress).toEqual({});
  expect((await app.getEvent()).coveredAreaM2).toEqual(matchLineArea(60));
});

test('a list that reads after each change does not retry a failing merge in a loop', async () => {
  await app.device.storage.queryRows(
    'DELETE FROM track_points WHERE sequence = 5',
  );
  const readList = jest.fn(
    () => readList.mock.calls.length < 20 && app.lands.listLands(),
  );
  app.subscribeToChanges(readList);
  await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
  await app.waitForIdle();
  expect(readList.mock.calls.length).toBeLessThan(5);
  expect(takeWarnings()).toContainEqual(
    expect.stringContaining('must have 41 points'),
  );
});

test('recording, finishing and drawing a return visit read nothing of the earlier event', async () => {
  const { landId } = app;
  const eventId = await app.events.createEvent(landId, EVENT_INPUT);
  const statements = await captureStatements(async () => {
    await app.recordLine([25, 0], [75, 0], eventId);
    await app.readScopeAreaM2({ type: 'other-events', landId, eventId });
  });
  const tileReads = statements.filter(({ sql }) =>
    /^SELECT[^]*event_tiles/.test(sql),
  );
  expect(tileReads.length).toBeGreaterThan(0);
  expect(
    tileReads.filter(({ parameters }) => !parameters.includes(eventId)),
  ).toEqual([]);
  expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(75));
});

test('Pause reads no point and lists no tiles', async () => {
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([50, 0], [60, 0]);
  const statements = await captureStatements(() =>
    app.recording.pauseEvent(app.eventId),
  );
  expect(
    statements.filter(({ sql }) =>
      /^SELECT[^]*(track_points|pageRowId)/.test(sql),
    ),
  ).toEqual([]);
  expect((await app.readStoredMetrics()).coveredAreaM2).toEqual(
    matchLineArea(60),
  );
});

test('a rebuild in one land does not delay another land', async () => {
  await app.recordLine([0, 10], [1500, 10]);
  const landId = await app.lands.createLand(LAND_INPUT);
  const eventId = await app.events.createEvent(landId, EVENT_INPUT);
  await app.recordLine([0, 0], [10, 0], eventId);
  const statements = await captureStatements(async () => {
    await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
    await app.events.updateEvent(eventId, { ...EVENT_INPUT, swathM: 3 });
  });
  expect(
    statements
      .filter(({ sql }) => sql.startsWith('UPDATE lands SET footprintGeoJson'))
      .map(({ parameters }) => parameters[1]),
  ).toEqual([landId, app.landId]);
});

describe('with ground covered since a date', () => {
  const readLandAreaM2 = async coveredSince => {
    await app.lands.setCoveredSince(app.landId, coveredSince);
    await expectConsistentStorage(app);
    return (await app.getLand()).coveredAreaM2;
  };

  beforeEach(() => app.device.clock.advanceTime(30 * DAY_MS));

  test('only the later passes of an event count for the land, and all for the event', async () => {
    expect(await readLandAreaM2('2026-09-20')).toBe(0);
    await app.recordLine([40, 0], [60, 0]);
    expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(20));
    expect((await app.getEvent()).coveredAreaM2).toEqual(matchLineArea(60));
    await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
    await expectConsistentStorage(app);
    expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(20, 3));
    expect(await readLandAreaM2('2026-12-01')).toBe(0);
    expect(await readLandAreaM2(null)).toEqual(matchLineArea(60, 3));
  });

  test.each([
    ['backdated', '2026-08-01', 0],
    ['planned for a later day', '2026-12-24', matchLineArea(20)],
  ])(
    'an event that is %s counts by when it was walked',
    async (_, date, expectedM2) => {
      const eventId = await app.events.createEvent(app.landId, {
        ...EVENT_INPUT,
        date,
      });
      await app.recordLine([0, 10], [20, 10], eventId);
      expect(await readLandAreaM2('2026-09-20')).toEqual(expectedM2);
      expect(await readLandAreaM2('2026-11-01')).toBe(0);
    },
  );
});
