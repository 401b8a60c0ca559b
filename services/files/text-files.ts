import type { Buffer } from 'buffer';
import { appendBytes, readBytes } from './binary-files';
import { throwIfAborted } from '../concurrency/cancellation';
import type { FileSystem, TaskOptions } from './file-dependencies';

/** Hermes has a `TextEncoder`, which React Native's types omit, but no dependable `TextDecoder`. */
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

/** Each slice is one native call, and so one JavaScript task. */
const SLICE_BYTES = 8 * 1024;
const MAX_CONTINUATION_BYTES = 3;

const isContinuationByte = (byte: number): boolean =>
  byte >= 0x80 && byte < 0xc0;

/** Passes a UTF-8 file to `onText` in slices of whole characters. Invalid bytes become U+FFFD. */
export const readTextSlices = async (
  fileSystem: FileSystem,
  path: string,
  onText: (text: string, bytes: Buffer) => void | Promise<void>,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> => {
  const sizeBytes = await fileSystem.getSizeBytes(path);
  if (sizeBytes === null) {
    throw new Error(`path must name an existing file, received ${path}`);
  }
  let offset = 0;
  while (offset < sizeBytes) {
    throwIfAborted(signal);
    const bytes = await readBytes(
      fileSystem,
      path,
      offset,
      Math.min(SLICE_BYTES + MAX_CONTINUATION_BYTES, sizeBytes - offset),
    );
    let length = Math.min(SLICE_BYTES, sizeBytes - offset);
    while (length < bytes.length && isContinuationByte(bytes[length])) {
      length += 1;
    }
    const slice = bytes.slice(0, length);
    await onText(slice.toString('utf8'), slice);
    offset += length;
    onProgress?.(offset / sizeBytes);
  }
};

/** `text` consists of whole characters. Await each call before the next. */
export type WriteText = (text: string) => Promise<void>;

/** Creates a UTF-8 file from the text that `produceText` writes, which is buffered into slices. */
export const writeTextFile = async <Result>(
  fileSystem: FileSystem,
  path: string,
  produceText: (writeText: WriteText) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> => {
  let bufferedTexts: string[] = [];
  let bufferedLength = 0;

  const flushText = async (): Promise<void> => {
    const bytes = new TextEncoder().encode(bufferedTexts.join(''));
    bufferedTexts = [];
    bufferedLength = 0;
    await appendBytes(fileSystem, path, bytes, signal);
  };

  const result = await produceText(async text => {
    bufferedTexts.push(text);
    bufferedLength += text.length;
    if (bufferedLength >= SLICE_BYTES) {
      await flushText();
    }
  });
  await flushText();
  return result;
};
