import { toFileName } from '../../formats/file-name';
import { removePhotoMetadata } from '../../formats/photo-metadata';
import { logError } from '../errors';
import { appendBytes, readBytes } from '../files/binary-files';
import { CancellationError, throwIfAborted } from '../concurrency/cancellation';
import type { FileSystem, TaskOptions } from '../files/file-dependencies';
import type { SharedFind } from './types';

const READ_SLICE_BYTES = 64 * 1024;

/** A missing file is empty. */
const readPhoto = async (
  fileSystem: FileSystem,
  localUri: string,
): Promise<Uint8Array> => {
  const path = `${fileSystem.photoDirectory}/${localUri}`;
  const sizeBytes = (await fileSystem.getSizeBytes(path)) ?? 0;
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += READ_SLICE_BYTES) {
    const length = Math.min(READ_SLICE_BYTES, sizeBytes - offset);
    bytes.set(await readBytes(fileSystem, path, offset, length), offset);
  }
  return bytes;
};

/** Writes the find's photos without their metadata, and returns the paths. */
export const writePhotoCopies = async (
  fileSystem: FileSystem,
  { title, photos, confirmOmission }: SharedFind,
  directory: string,
  { signal, onProgress }: TaskOptions,
): Promise<string[]> => {
  const paths: string[] = [];
  for (const [index, { localUri }] of photos.entries()) {
    const copy = await readPhoto(fileSystem, localUri)
      .then(removePhotoMetadata)
      .catch(error => logError(`remove the metadata of ${localUri}`, error));
    if (copy) {
      const path = `${directory}/${toFileName(title, `(${index + 1}).${copy.extension}`)}`;
      await appendBytes(fileSystem, path, copy.bytes, signal);
      paths.push(path);
    }
    onProgress?.((index + 1) / photos.length);
  }
  throwIfAborted(signal);
  const omittedCount = photos.length - paths.length;
  if (omittedCount > 0 && !(await confirmOmission(omittedCount))) {
    throw new CancellationError();
  }
  return paths;
};
