import { range } from 'es-toolkit/math';
import { createSearchTextGetter } from '../../components/finds/search-text';
import type { FindSearch } from '../../services/finds/types';
import { createTestApp, EVENT_INPUT, LAND_INPUT } from './test-app';
import type { TestApp } from './test-app';

const createSearch = (app: TestApp, landId?: string) =>
  app.finds.createSearch({
    landId,
    getSearchText: createSearchTextGetter(landId === undefined),
  });

const searchNumbers = async (search: FindSearch, query: string, limit = 1000) =>
  (await search(query, limit)).items.map(item => item.findNumber);

/** Finds 1 to 4 are on the first land, and find 5 on another. */
const createCollection = async () => {
  const app = await createTestApp();
  const landId = await app.lands.createLand({ ...LAND_INPUT, name: 'Église' });
  const eventId = await app.events.createEvent(landId, {
    ...EVENT_INPUT,
    name: 'After harvest',
  });
  const toLocalNoon = (month: number, day: number) =>
    new Date(2025, month - 1, day, 12).toISOString();
  for (const overrides of [
    {
      notes: `${'Worn. '.repeat(100)}Edward penny`,
      foundAt: toLocalNoon(6, 7),
    },
    { type: 'custom', customLabel: 'Écu d’or', foundAt: toLocalNoon(6, 17) },
    { type: 'relic', notes: '90% lead, by the "old" oak 🌳' },
    { type: 'tool', notes: 'bag_a, МОНЕТА, Straße' },
    { eventId },
  ] as const) {
    await app.finds.saveFind(app.createDraft(overrides));
  }
  return app;
};

test.each([
  ['', [5, 4, 3, 2, 1]],
  ['PENNY edward', [1]],
  ['coin', [5, 1]],
  ["ecu d'or", [2]],
  ['e\u0301cu', [2]],
  ['#3', [3]],
  ['harvest', [5]],
  ['eglise', [5]],
  ['june 2025', [2, 1]],
  ['7 jun', [1]],
  ['Jun 17, 2025', [2]],
  ['%', [3]],
  ['_', [4]],
  ['“old”', [3]],
  ['🌳', [3]],
  ['🌲', []],
  ['монета strasse', [4]],
  ['.*', []],
  ['null', []],
])('the query %j matches %j', async (query, expectedNumbers) => {
  expect(
    await searchNumbers(createSearch(await createCollection()), query),
  ).toEqual(expectedNumbers);
});

test('a land’s search omits other lands, and follows a change', async () => {
  const app = await createCollection();
  const search = createSearch(app, app.landId);
  expect(await searchNumbers(search, 'coin')).toEqual([1]);
  expect(await searchNumbers(search, '#5')).toEqual([]);
  await app.events.updateEvent(app.eventId, {
    ...EVENT_INPUT,
    name: 'Stubble',
  });
  expect(await searchNumbers(search, 'stubble')).toEqual([4, 3, 2, 1]);
});

describe('with 320 finds of the same time', () => {
  let app: TestApp;
  let statements: { sql: string; parameters?: any[] }[];

  beforeEach(async () => {
    app = await createTestApp();
    for (let count = 0; count < 320; count += 1) {
      await app.finds.saveFind(app.createDraft());
    }
    statements = [];
    app.device.storage.onDatabaseCall = (_type, batch) =>
      statements.push(...batch);
  });

  test('the list opens with one query, and reads each find once', async () => {
    const search = createSearch(app, app.landId);
    expect((await search('', 40)).hasMore).toBe(true);
    expect(statements).toHaveLength(1);
    expect(await searchNumbers(search, '')).toEqual(range(320, 0, -1));
    expect(await search('buckle', 40)).toEqual({ items: [], hasMore: false });
    expect(statements).toHaveLength(3);
  });

  test('the find with the typed number comes first', async () => {
    const search = createSearch(app);
    expect(await searchNumbers(search, '#21', 3)).toEqual([21, 219, 218]);
    expect(await searchNumbers(search, ' 2', 2)).toEqual([2, 320]);
  });

  test('an aborted search stops reading', async () => {
    const signal = { aborted: false };
    app.device.storage.onDatabaseCall = () => (signal.aborted = true);
    await expect(createSearch(app)('buckle', 40, signal)).rejects.toThrow(
      'aborted',
    );
  });

  test('every page is read in index order', async () => {
    await createSearch(app)('#999', 40);
    await createSearch(app, app.landId)('#999', 40);
    expect(statements).toHaveLength(8);
    for (const { sql, parameters } of statements) {
      const steps = await app.device.storage.queryRows(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      const plan = steps.map(step => step.detail).join('\n');
      expect(plan).toMatch(
        sql.includes('WHERE findNumber')
          ? 'finds_by_number'
          : /finds_by_\w*time/,
      );
      expect(plan).not.toMatch('TEMP B-TREE');
    }
  });
});
