import { chunk, groupBy } from 'es-toolkit/array';
import { getCoordinateBounds } from '../../geometry/bounds';
import { getFrameBounds } from '../../geometry/framing';
import type { Bounds, Coordinate } from '../../models';
import type { PassKey, PassService } from '../../services/events/types';

/** Each run of this many points is reduced to two corners as it is read. */
const RUN_LENGTH = 50;

/** The frame of a pass's counted points, also while it is recorded; null if it has no line. */
export const readPassBounds = async (
  passes: PassService,
  pass: PassKey,
): Promise<Bounds | null> => {
  const corners: Coordinate[] = [];
  await passes.readPoints(pass, 'counted', points =>
    Object.values(groupBy(points, point => point.segment))
      .flatMap(segment => chunk(segment, RUN_LENGTH))
      .forEach(run => {
        const bounds = run.length > 1 && getCoordinateBounds(run);
        if (bounds) {
          corners.push(
            { lat: bounds.south, lng: bounds.west },
            { lat: bounds.north, lng: bounds.east },
          );
        }
      }),
  );
  return getFrameBounds({ points: corners });
};
