import { takeWarnings } from '../support/warnings';
import { installNativeModules } from './native-modules';
import { createSqliteModule } from './sqlite-module';

const INSERT_NOTE = 'INSERT INTO notes (text) VALUES (?)';

const loadAdapter = options => {
  const SQLite = createSqliteModule(options);
  installNativeModules('android', { SQLite });
  return { open: SQLite.open, ...require('../../native/database') };
};

const openNotesDatabase = async () => {
  const database = await loadAdapter().openDatabase();
  await database.executeBatch([
    { sql: 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT NOT NULL)' },
  ]);
  return {
    ...database,
    insertNotes: (...texts) =>
      database.executeBatch(
        texts.map(text => ({ sql: INSERT_NOTE, parameters: [text] })),
      ),
    readNotes: async () =>
      (await database.queryRows('SELECT text FROM notes')).map(row => row.text),
  };
};

describe('openDatabase', () => {
  it('opens the file in the directory that iOS excludes from backup', async () => {
    const { open, openDatabase } = loadAdapter();
    await openDatabase();
    expect(open.mock.calls[0][0]).toMatchObject({
      name: 'swathmap.db',
      dblocation: 'nosync',
    });
  });

  it('rejects if the file cannot be opened, and succeeds on a retry', async () => {
    const { open, openDatabase } = loadAdapter();
    open.mockImplementationOnce((_options, _onSuccess, onError) =>
      setImmediate(onError),
    );
    await expect(openDatabase()).rejects.toThrow('Could not open database');
    const database = await openDatabase();
    expect(await database.queryRows('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  it('rejects if foreign keys stay off', async () => {
    const { openDatabase } = loadAdapter({
      rewriteSql: sql => sql.replace('= ON', '= OFF'),
    });
    await expect(openDatabase()).rejects.toThrow(
      'PRAGMA foreign_keys must be 1, received 0',
    );
  });

  it('tolerates a failure to enable write-ahead logging', async () => {
    const { openDatabase } = loadAdapter({
      rewriteSql: sql => (sql.includes('WAL') ? 'invalid' : sql),
    });
    const database = await openDatabase();
    expect(await database.queryRows('SELECT ? AS text', ['a'])).toEqual([
      { text: 'a' },
    ]);
    expect(takeWarnings()).toEqual([expect.stringContaining('enable WAL')]);
  });
});

describe('queryRows', () => {
  it('rejects with an Error, and leaves the connection usable', async () => {
    const database = await openNotesDatabase();
    const query = database.queryRows('SELECT * FROM missing');
    await expect(query).rejects.toBeInstanceOf(Error);
    await expect(query).rejects.toThrow('no such table: missing');
    expect(await database.readNotes()).toEqual([]);
  });

  it('never reads rows of a batch that is later rolled back', async () => {
    const database = await openNotesDatabase();
    let hasFailed = false;
    database.insertNotes('a', 'b', 'c', null).catch(() => (hasFailed = true));
    while (!hasFailed) {
      expect(await database.readNotes()).toEqual([]);
    }
  });
});

describe('executeBatch', () => {
  it('commits overlapping batches in call order', async () => {
    const database = await openNotesDatabase();
    await Promise.all([
      database.insertNotes("O'Brien", '100% 🌾'),
      database.insertNotes(),
      database.insertNotes('c'),
    ]);
    expect(await database.readNotes()).toEqual(["O'Brien", '100% 🌾', 'c']);
  });

  it('commits nothing if a statement fails', async () => {
    const database = await openNotesDatabase();
    await expect(database.insertNotes('a', null, 'c')).rejects.toThrow(
      'NOT NULL',
    );
    expect(await database.readNotes()).toEqual([]);
  });

  it('commits nothing on a full disk, where SQLite rolls back by itself', async () => {
    const database = await openNotesDatabase();
    await database.queryRows('PRAGMA max_page_count = 3');
    await expect(
      database.insertNotes('a', 'x'.repeat(100_000), 'c'),
    ).rejects.toThrow('disk is full');
    expect(takeWarnings()).toEqual([
      expect.stringContaining('no transaction is active'),
    ]);
    expect(await database.readNotes()).toEqual([]);
    await database.insertNotes('d');
    expect(await database.readNotes()).toEqual(['d']);
  });

  it('ends the transaction if COMMIT fails', async () => {
    const database = await openNotesDatabase();
    await expect(
      database.executeBatch([
        { sql: INSERT_NOTE, parameters: ['a'] },
        {
          sql: 'CREATE TABLE tags (noteId REFERENCES notes DEFERRABLE INITIALLY DEFERRED)',
        },
        { sql: 'INSERT INTO tags VALUES (99)' },
      ]),
    ).rejects.toThrow('FOREIGN KEY');
    await database.insertNotes('b');
    expect(await database.readNotes()).toEqual(['b']);
  });
});
