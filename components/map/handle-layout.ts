import { sortBy } from 'es-toolkit/array';
import type { Point } from '../../geometry/mercator';
import { getScreenDistanceDp, toScreenPoint } from './camera';
import type { MapCamera, MapLayout } from './camera';
import type { MapHandle } from './map-view-props';

export const MAX_HANDLE_COUNT = 60;
const MIN_SPACINGS_DP = { corner: 26, midpoint: 40 };
const SPACING_GROWTH = 1.5;

export type PositionedHandle = MapHandle & { point: Point };

/** The handles inside the padding that a finger can tell apart, in descending priority. */
export const layOutHandles = (
  handles: MapHandle[],
  camera: MapCamera,
  layout: MapLayout,
): PositionedHandle[] => {
  const { width, height, padding } = layout;
  let candidates = sortBy(
    handles
      .map(handle => ({
        ...handle,
        point: toScreenPoint(handle.coordinate, camera, layout),
      }))
      .filter(
        ({ point: { x, y } }) =>
          x >= 0 &&
          x <= width &&
          y >= padding.top &&
          y <= height - padding.bottom,
      ),
    [({ isSelected, type }) => (isSelected ? 0 : type === 'corner' ? 1 : 2)],
  );
  let spacingScale = 1;
  do {
    const spacedHandles: PositionedHandle[] = [];
    for (const handle of candidates) {
      const minSpacingDp = spacingScale * MIN_SPACINGS_DP[handle.type];
      if (
        spacedHandles.every(
          ({ point }) =>
            getScreenDistanceDp(point, handle.point) >= minSpacingDp,
        )
      ) {
        spacedHandles.push(handle);
      }
    }
    candidates = spacedHandles;
    spacingScale *= SPACING_GROWTH;
  } while (candidates.length > MAX_HANDLE_COUNT);
  return candidates;
};
