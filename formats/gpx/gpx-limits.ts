import { ImportError } from '../import-error';

/** A season of weekly five-hour outings, at one point per second, has under 1,000,000 points. */
const GPX_LIMITS = {
  /** In MB. */
  size: 300,
  point: 2_000_000,
  waypoint: 20_000,
  /** A track counts once for each of its days. */
  track: 2000,
};

const SHORTEST_TRACK_POINT = '<trkpt lat="0" lon="0"/>';

export const assertWithinLimit = (
  name: keyof typeof GPX_LIMITS,
  value: number,
): void => {
  if (value > GPX_LIMITS[name]) {
    throw new ImportError({ code: `${name}-limit`, limit: GPX_LIMITS[name] });
  }
};

export const canExceedPointLimit = (sizeBytes: number): boolean =>
  sizeBytes > GPX_LIMITS.point * SHORTEST_TRACK_POINT.length;

/** The returned function applies the point limit to consecutive slices of a file, without the cost of parsing them. */
export const createPointLimitCheck = (): ((text: string) => void) => {
  let pointCount = 0;
  return text => {
    pointCount += text.split('trkpt l').length - 1;
    assertWithinLimit('point', pointCount);
  };
};
