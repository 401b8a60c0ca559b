import { Buffer } from 'buffer';
import {
  assertWithinLimit,
  canExceedPointLimit,
  createPointLimitCheck,
} from '../../formats/gpx/gpx-limits';
import { createGpxScanner } from '../../formats/gpx/gpx-scanner';
import type { GpxContents, PointListener } from '../../formats/gpx/gpx-scanner';
import type { FileDependencies, TaskOptions } from '../files/file-dependencies';
import { readTextSlices } from '../files/text-files';
import { createPointSpool } from './point-spool';
import type { PointSpool } from './point-spool';

const BYTES_PER_MB = 1e6;

export type GpxFile = {
  name: string;
  /** Parses the whole file and then deletes it, so it can be called only once. */
  scanFile: (
    onPoint: PointListener,
    options: TaskOptions,
  ) => Promise<{ contents: GpxContents; spool: PointSpool }>;
};

/** A U+FFFD in `text` is either in the file, or replaces invalid `bytes`. */
const isValidUtf8 = (text: string, bytes: Buffer): boolean =>
  !text.includes('\ufffd') || bytes.equals(Buffer.from(text));

/** Copies the file that the user picks to `path`, unless it is too large. Null on cancellation. */
export const copyPickedFile = async (
  { fileSystem, dialogs }: FileDependencies,
  path: string,
  { signal, onProgress }: TaskOptions,
): Promise<GpxFile | null> => {
  const pickedFile = await dialogs.pickFile(path, file => {
    assertWithinLimit('size', (file.sizeBytes ?? 0) / BYTES_PER_MB);
    onProgress?.(0);
  });
  if (!pickedFile) {
    return null;
  }
  const sizeBytes = (await fileSystem.getSizeBytes(path)) ?? 0;
  assertWithinLimit('size', sizeBytes / BYTES_PER_MB);
  if (canExceedPointLimit(sizeBytes)) {
    await readTextSlices(fileSystem, path, createPointLimitCheck(), { signal });
  }
  return {
    name: pickedFile.name,
    scanFile: async (onPoint, options) => {
      const spool = createPointSpool(fileSystem, `${path}.points`);
      const { parseText, endDocument, contents } = createGpxScanner(
        (point, part, passIndex) => {
          onPoint(point, part, passIndex);
          spool.addPoint(point, part, passIndex);
        },
      );
      await readTextSlices(
        fileSystem,
        path,
        async (text, bytes) => {
          parseText(text, isValidUtf8(text, bytes));
          await spool.flushPages();
        },
        options,
      );
      endDocument();
      await fileSystem.deletePath(path);
      return { contents, spool };
    },
  };
};
