import { createStrictDatabase } from '../../dev/database/strict-database';
import type { StrictDatabase } from '../../dev/database/strict-database';

let database: StrictDatabase;

beforeEach(async () => {
  database = await createStrictDatabase();
  database.executeScript(
    'CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT)',
  );
});

test.each([
  'INSERT INTO items VALUES (1, NULL) ON CONFLICT (id) DO NOTHING',
  'DELETE FROM items RETURNING id',
  'DELETE FROM items WHERE (id, name) = (1, 2)',
  'DELETE FROM items WHERE TRUE',
  'DELETE FROM items; DELETE FROM items',
  'CREATE TABLE others (id INTEGER) STRICT',
  'INSERT INTO items SELECT ROW_NUMBER() OVER (), name FROM items',
  'INSERT INTO items SELECT COUNT(*) FILTER (WHERE id > 1), name FROM items',
  'INSERT INTO items SELECT * FROM items ORDER BY name NULLS LAST',
  "UPDATE items SET name = json_extract(name, '$.a')",
])('rejects %s', sql =>
  expect(database.executeBatch([{ sql }])).rejects.toThrow('SQLite 3.9'),
);

test('binds SELECT parameters as strings', async () => {
  expect(
    await database.queryRows('SELECT ? AS first, ? AS second', [5, null]),
  ).toEqual([{ first: '5', second: '' }]);
});

test('rejects more than 999 parameters, a row above 2 MiB and a write with leading whitespace', async () => {
  const parameters = Array(1000).fill(1);
  await expect(
    database.queryRows(
      `SELECT 1 IN (${parameters.map(() => '?')})`,
      parameters,
    ),
  ).rejects.toThrow('999');
  await expect(
    database.queryRows('SELECT hex(zeroblob(1100000))'),
  ).rejects.toThrow('2097152 bytes');
  await expect(
    database.executeBatch([{ sql: '\nDELETE FROM items' }]),
  ).rejects.toThrow('must begin with');
});

test('rolls back a batch that fails', async () => {
  const insert = {
    sql: 'INSERT INTO items VALUES (1, ?)',
    parameters: ['true; returning'],
  };
  await expect(database.executeBatch([insert, insert])).rejects.toThrow(
    'UNIQUE',
  );
  expect(await database.queryRows('SELECT * FROM items')).toEqual([]);
});
