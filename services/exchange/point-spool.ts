import { range } from 'es-toolkit/math';
import type { PointListener } from '../../formats/gpx/gpx-scanner';
import type { TrackPoint } from '../../models';
import { appendBytes, readBytes } from '../files/binary-files';
import { throwIfAborted } from '../concurrency/cancellation';
import type { FileSystem, TaskOptions } from '../files/file-dependencies';
import { SMALL_ROW_PAGE_SIZE } from '../storage/sql';

const VALUES_PER_POINT = 8;
const VALUES_PER_PAGE = SMALL_ROW_PAGE_SIZE * VALUES_PER_POINT;
const PAGE_BYTES = VALUES_PER_PAGE * Float64Array.BYTES_PER_ELEMENT;

/** An untimed point has the latest time of its pass so far, or null if there is none. */
type SpooledPoint = Omit<
  TrackPoint,
  'id' | 'passId' | 'heading' | 'timestamp'
> & {
  passIndex: number;
  timeMs: number | null;
};

export type PointSpool = {
  addPoint: PointListener;
  /** Writes each full page of added points. */
  flushPages: () => Promise<void>;
  /** Delivers all added points in order, and awaits each page. */
  readPages: (
    onPage: (points: SpooledPoint[]) => Promise<void>,
    options: TaskOptions,
  ) => Promise<void>;
};

const toNullable = (value: number): number | null =>
  Number.isNaN(value) ? null : value;

const decodePoints = (values: ArrayLike<number>): SpooledPoint[] =>
  range(0, values.length, VALUES_PER_POINT).map(offset => ({
    passIndex: values[offset],
    sequence: values[offset + 1],
    segment: values[offset + 2],
    lat: values[offset + 3],
    lng: values[offset + 4],
    accuracyM: values[offset + 5],
    speedMps: toNullable(values[offset + 6]),
    timeMs: toNullable(values[offset + 7]),
  }));

/** Keeps a file's accepted points at `path` as doubles, which are much faster to read again than XML. */
export const createPointSpool = (
  fileSystem: FileSystem,
  path: string,
): PointSpool => {
  const pendingValues: number[] = [];
  let pageCount = 0;
  return {
    addPoint: (point, part, passIndex) => {
      pendingValues.push(
        passIndex,
        part.pointCount,
        part.segmentCount - 1,
        point.lat,
        point.lng,
        point.accuracyM ?? 0,
        point.speedMps ?? NaN,
        point.timeMs ?? part.timeRange?.endMs ?? NaN,
      );
    },
    flushPages: async () => {
      while (pendingValues.length >= VALUES_PER_PAGE) {
        const { buffer } = new Float64Array(
          pendingValues.splice(0, VALUES_PER_PAGE),
        );
        await appendBytes(fileSystem, path, new Uint8Array(buffer));
        pageCount += 1;
      }
    },
    readPages: async (onPage, { signal, onProgress }) => {
      for (let index = 0; index <= pageCount; index++) {
        throwIfAborted(signal);
        const values =
          index < pageCount
            ? new Float64Array(
                (
                  await readBytes(
                    fileSystem,
                    path,
                    index * PAGE_BYTES,
                    PAGE_BYTES,
                  )
                ).buffer,
              )
            : pendingValues;
        await onPage(decodePoints(values));
        onProgress?.((index + 1) / (pageCount + 1));
      }
    },
  };
};
