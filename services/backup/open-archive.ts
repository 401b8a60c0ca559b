import { minBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { BackupError } from '../../formats/backup/backup-error';
import { parseManifest } from '../../formats/backup/parse-records';
import { createRecordChecker } from '../../formats/backup/record-checker';
import {
  MANIFEST_FILE_NAME,
  RECORDS_FILE_NAME,
} from '../../formats/backup/version-1';
import type { Manifest, PointRow } from '../../formats/backup/version-1';
import { readBytes } from '../files/binary-files';
import type {
  ArchiveEntry,
  FileDependencies,
  FileSystem,
  TaskOptions,
} from '../files/file-dependencies';
import { getBaseName, getParentDirectory } from '../files/paths';
import { scaleProgress } from '../files/task-progress';
import { readTextSlices } from '../files/text-files';
import { extractEntries } from './extract-entries';
import { assertFreeSpace } from './free-space';
import { readRecords } from './read-records';

const ZIP_SIGNATURE = 'PK';
const MAX_MANIFEST_BYTES = 100_000;
/** Covers the rows, their staged copies, the write-ahead log and the footprint tiles. */
const DATABASE_BYTES_PER_RECORD_BYTE = 4;
/** An absolute path, or one with a `..` component, in either separator. */
const UNSAFE_PATH_PATTERN = /^([a-z]:)?[/\\]|(^|[/\\])\.\.([/\\]|$)/i;

/** An extracted backup, all of whose records are valid. */
export type OpenBackup = {
  directory: string;
  manifest: Manifest;
  /** The files of `directory`. */
  fileNames: Set<string>;
  missingPhotoCount: number;
  lastRowByPassId: Map<string, PointRow>;
};

const isZipPrefix = async (
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> =>
  ((await fileSystem.getSizeBytes(path)) ?? 0) < ZIP_SIGNATURE.length ||
  (await readBytes(fileSystem, path, 0, ZIP_SIGNATURE.length)).toString() ===
    ZIP_SIGNATURE;

const listSafeEntries = async (
  { fileSystem, archiver }: FileDependencies,
  archivePath: string,
): Promise<ArchiveEntry[]> => {
  const entries = await archiver.listEntries(archivePath).catch(async error => {
    throw new BackupError(
      {
        code: (await isZipPrefix(fileSystem, archivePath))
          ? 'truncated'
          : 'foreign',
      },
      error,
    );
  });
  const unsafeEntry = entries.find(({ path }) =>
    UNSAFE_PATH_PATTERN.test(path),
  );
  if (unsafeEntry) {
    throw new BackupError({ code: 'unsafe-path', path: unsafeEntry.path });
  }
  return entries;
};

const extractBackup = async (
  files: FileDependencies,
  archivePath: string,
  options: TaskOptions,
): Promise<Pick<OpenBackup, 'directory' | 'fileNames'>> => {
  const entries = await listSafeEntries(files, archivePath);
  // A file manager that zips an unpacked backup puts it inside a directory.
  const manifestEntry = minBy(
    entries.filter(({ path }) => getBaseName(path) === MANIFEST_FILE_NAME),
    ({ path }) => path.length,
  );
  if (!manifestEntry || manifestEntry.sizeBytes > MAX_MANIFEST_BYTES) {
    throw new BackupError({ code: 'foreign' });
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new BackupError({ code: 'encrypted' });
  }
  const prefix = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length);
  await assertFreeSpace(
    files.fileSystem,
    sumBy(entries, ({ path, sizeBytes }) =>
      path === prefix + RECORDS_FILE_NAME
        ? sizeBytes * (1 + DATABASE_BYTES_PER_RECORD_BYTE)
        : sizeBytes,
    ),
  );

  const targetDirectory = `${getParentDirectory(archivePath)}/extracted`;
  const paths = entries
    .map(({ path }) => path)
    .filter(path => path !== prefix && path === prefix + getBaseName(path));
  const [requiredPaths, optionalPaths] = partition(paths, path =>
    [MANIFEST_FILE_NAME, RECORDS_FILE_NAME].includes(getBaseName(path)),
  );
  const corruptPaths = await extractEntries(
    files,
    { archivePath, targetDirectory, requiredPaths, optionalPaths },
    options,
  );
  await files.fileSystem.deletePath(archivePath);
  return {
    directory: getParentDirectory(`${targetDirectory}/${manifestEntry.path}`),
    fileNames: new Set(
      paths.filter(path => !corruptPaths.has(path)).map(getBaseName),
    ),
  };
};

/** Replaces the archive with its files, beside it, and validates them. Throws a `BackupError`. */
export const openArchive = async (
  files: FileDependencies,
  archivePath: string,
  options: TaskOptions,
): Promise<OpenBackup> => {
  const { directory, fileNames } = await extractBackup(
    files,
    archivePath,
    scaleProgress(options, 0, 0.5),
  );
  let manifestText = '';
  await readTextSlices(
    files.fileSystem,
    `${directory}/${MANIFEST_FILE_NAME}`,
    text => {
      manifestText += text;
    },
  );
  const manifest = parseManifest(manifestText);
  if (!fileNames.has(RECORDS_FILE_NAME)) {
    throw new BackupError({ code: 'truncated' }, `no ${RECORDS_FILE_NAME}`);
  }

  const { checkRecord, counts, lastRowByPassId } = createRecordChecker();
  let missingPhotoCount = 0;
  await readRecords(
    files.fileSystem,
    directory,
    (record, lineNumber) => {
      checkRecord(record, lineNumber);
      if (record.type === 'find') {
        missingPhotoCount += record.value.photos.filter(
          ({ fileName }) => !fileNames.has(fileName),
        ).length;
      }
    },
    { ...scaleProgress(options, 0.5, 1), isValidated: false },
  );
  if (!isEqual(counts, manifest.counts)) {
    throw new BackupError(
      { code: 'truncated' },
      `counts ${JSON.stringify(counts)} differ from the manifest`,
    );
  }
  return {
    directory,
    manifest,
    fileNames,
    missingPhotoCount,
    lastRowByPassId,
  };
};
