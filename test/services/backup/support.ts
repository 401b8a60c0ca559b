import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import type { RestoreOptions } from '../../../services/backup/types';
import { createTestApp } from '../test-app';
import type { TestApp } from '../test-app';

const ZIP_OPTIONS = { useWebWorkers: false };

export const ZERO_COUNTS = {
  lands: 0,
  boundaries: 0,
  events: 0,
  passes: 0,
  finds: 0,
  photos: 0,
};

export const createEmptyApp = async (): Promise<TestApp> => {
  const app = await createTestApp();
  await app.lands.deleteLand(app.landId);
  await app.waitForIdle();
  return app;
};

export const saveBackup = async (app: TestApp): Promise<Buffer> => {
  await app.backup.saveBackup({});
  return app.device.storage.files.savedFiles.at(-1)!.bytes;
};

export const restoreBackup = (
  app: TestApp,
  bytes: Buffer,
  options: Partial<RestoreOptions> = {},
) => {
  app.device.storage.files.queuedPicks.push({ name: 'backup.zip', bytes });
  return app.backup.restoreBackup({
    confirmRestore: async () => true,
    ...options,
  });
};

/** Every stored column that is not derived, and the photo files. */
export const readUserData = async ({
  device: { storage },
  waitForIdle,
}: TestApp) => {
  await waitForIdle();
  return {
    settings: await storage.queryRows('SELECT * FROM settings'),
    findCounter: await storage.queryRows('SELECT * FROM find_counter'),
    lands: await storage.queryRows(
      `SELECT id, name, note, centerLat, centerLng, boundaryJson, coveredSince, createdAt, updatedAt
       FROM lands ORDER BY id`,
    ),
    events: await storage.queryRows(
      'SELECT id, landId, name, date, swathM, status, finishedAt, createdAt FROM events ORDER BY id',
    ),
    passes: await storage.queryRows(
      `SELECT id, eventId, "index", startedAt, endedAt, pausedAt, resumedAt, pausesJson,
         trimStartedAt, trimEndedAt, driveStartedAt
       FROM passes ORDER BY id`,
    ),
    points: await storage.queryRows(
      'SELECT * FROM track_points ORDER BY passId, sequence',
    ),
    finds: await storage.queryRows(
      'SELECT * FROM finds ORDER BY eventId, rowid',
    ),
    photos: await storage.queryRows(
      'SELECT * FROM photos ORDER BY findId, rowid',
    ),
    photoFiles: Object.fromEntries(storage.photoFiles),
  };
};

/** Content by path, one character per byte. */
export type ArchiveFiles = Record<string, string>;

export const unzipFiles = async (bytes: Buffer): Promise<ArchiveFiles> => {
  const reader = new ZipReader(
    new Uint8ArrayReader(new Uint8Array(bytes)),
    ZIP_OPTIONS,
  );
  const files: ArchiveFiles = {};
  for (const entry of await reader.getEntries()) {
    files[entry.filename] = Buffer.from(
      await entry.getData(new Uint8ArrayWriter()),
    ).toString('latin1');
  }
  return files;
};

export const zipFiles = async (
  files: ArchiveFiles,
  options: { password?: string; level?: number } = {},
): Promise<Buffer> => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    ...ZIP_OPTIONS,
    zipCrypto: true,
    ...options,
  });
  for (const [path, content] of Object.entries(files)) {
    await writer.add(
      path,
      path.endsWith('/')
        ? undefined
        : new Uint8ArrayReader(new Uint8Array(Buffer.from(content, 'latin1'))),
    );
  }
  return Buffer.from(await writer.close());
};
