import type { SqlStatement } from '../../services/dependencies';
import { createTestApp, EVENT_INPUT } from './test-app';
import type { TestApp } from './test-app';

const LARGE_TABLE_SCAN =
  /^SCAN (passes|track_points|finds|photos|event_tiles|land_tiles|dirty_land_tiles|events$)|AUTOMATIC/;

type PlanStep = { sql: string; detail: string };

/** A scan of a large table, or a sort of every row to return one page. `point_log` is short. */
const isUnboundedStep = ({ sql, detail }: PlanStep) =>
  LARGE_TABLE_SCAN.test(detail) ||
  (sql.includes('LIMIT') &&
    !sql.includes('point_log') &&
    detail.includes('TEMP B-TREE'));

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await app.recordLine([0, 0], [20, 0]);
  await app.saveFindWithPhotos(1);
});

/** Runs `runScenario`, and returns each step of the query plan of each statement. */
const capturePlanSteps = async (runScenario: () => Promise<void>) => {
  const statements = new Map<string, SqlStatement>();
  app.device.storage.onDatabaseCall = (_, batch) =>
    batch.forEach(statement => statements.set(statement.sql, statement));
  await runScenario();
  await app.waitForIdle();
  const steps: PlanStep[] = [];
  for (const { sql, parameters } of statements.values()) {
    const rows = await app.device.storage.queryRows(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    steps.push(...rows.map(({ detail }) => ({ sql, detail })));
  }
  expect(steps.length).toBeGreaterThan(30);
  return steps;
};

test('launch, lists and the summary read no track point or tile and scan no large table', async () => {
  const { landId, eventId } = app;
  const steps = await capturePlanSteps(async () => {
    await app.relaunchApp();
    await app.lands.listLands();
    await app.lands.getLand(landId);
    await app.events.listEvents(landId);
    await app.events.getEvent(eventId);
    await app.finds.listLandMarkers(landId);
    const [marker] = await app.finds.listEventMarkers(eventId);
    await app.finds.getFind(marker.id);
    await app.finds.getFindSummary(eventId);
  });
  expect(
    steps.filter(({ detail }) => /track_points|_tiles/.test(detail)),
  ).toEqual([]);
  expect(steps.filter(isUnboundedStep)).toEqual([]);
});

test('recording, recovery, drawing, a rebuild and deletion scan no large table and sort no page', async () => {
  const { landId, eventId } = app;
  const steps = await capturePlanSteps(async () => {
    const secondId = await app.events.createEvent(landId, EVENT_INPUT);
    await app.recording.recordEvent(secondId);
    await app.device.walkLine([10, 0], [60, 0]);
    await app.relaunchApp();
    await app.readScopeAreaM2({ type: 'event', eventId });
    await app.readScopeAreaM2({ type: 'land', landId });
    await app.readScopeAreaM2({ type: 'other-events', landId, eventId });
    app.passes.watchPoints(
      (await app.getEvent()).passes[0],
      jest.fn(),
      jest.fn(),
    );
    await app.events.updateEvent(eventId, { ...EVENT_INPUT, swathM: 3 });
    await app.finds.deleteFind((await app.saveFindWithPhotos(1)).findId);
    await app.events.deleteEvent(secondId);
    await app.waitForIdle();
    await app.lands.deleteLand(landId);
  });
  expect(steps.filter(isUnboundedStep)).toEqual([]);
});

test('every foreign key cascades through an index, except in tables of bounded size', async () => {
  const foreignKeys = await app.device.storage.queryRows(
    `SELECT tables.name, keys."from" AS columnName, keys.on_delete AS onDelete
     FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND tables.name NOT IN ('find_draft', 'point_log')`,
  );
  expect(foreignKeys.length).toBeGreaterThan(10);
  for (const { name, columnName, onDelete } of foreignKeys) {
    const [{ detail }] = await app.device.storage.queryRows(
      `EXPLAIN QUERY PLAN SELECT 1 FROM ${name} WHERE ${columnName} = 'id'`,
    );
    expect([onDelete, detail]).toEqual([
      'CASCADE',
      expect.stringMatching(/^SEARCH/),
    ]);
  }
});
