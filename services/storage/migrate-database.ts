import type { Database } from '../dependencies';
import { runStartupStep, StartupError } from '../startup-error';
import { buildInsert, queryFirstRow } from './sql';

const readSchemaVersion = async (database: Database): Promise<number> => {
  const table = await queryFirstRow(
    database,
    "SELECT name FROM sqlite_master WHERE name = 'schema_versions'",
  );
  if (table === null) {
    return 0;
  }
  const [{ version }] = await database.queryRows<{ version: number }>(
    'SELECT MAX(version) AS version FROM schema_versions',
  );
  return version;
};

/** Commits each missing migration together with its version. A current database is not written to. */
export const migrateDatabase = async (
  database: Database,
  migrations: string[][],
): Promise<void> => {
  const storedVersion = await runStartupStep('open-failed', () =>
    readSchemaVersion(database),
  );
  if (storedVersion > migrations.length) {
    throw new StartupError(
      'newer-schema',
      `Schema version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runStartupStep('migration-failed', () =>
      database.executeBatch([
        ...migrations[version].map(sql => ({ sql })),
        buildInsert('schema_versions', { version: version + 1 }),
      ]),
    );
  }
};
