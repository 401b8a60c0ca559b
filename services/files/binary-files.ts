import { fromByteArray, toByteArray } from 'base64-js';
import { Buffer } from 'buffer';
import { throwIfAborted } from '../concurrency/cancellation';
import type { FileSystem } from './file-dependencies';

const WRITE_SLICE_BYTES = 32 * 1024;

/** The byte range is not empty, and lies inside the file. */
export const readBytes = async (
  fileSystem: FileSystem,
  path: string,
  offset: number,
  length: number,
): Promise<Buffer> =>
  Buffer.from(
    toByteArray(await fileSystem.readBase64(path, offset, length))
      .buffer as ArrayBuffer,
  );

/** Encodes one slice per JavaScript task. Creates the file even if `bytes` is empty. */
export const appendBytes = async (
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<void> => {
  let offset = 0;
  do {
    throwIfAborted(signal);
    await fileSystem.appendBase64(
      path,
      fromByteArray(bytes.subarray(offset, offset + WRITE_SLICE_BYTES)),
    );
    offset += WRITE_SLICE_BYTES;
  } while (offset < bytes.length);
};
