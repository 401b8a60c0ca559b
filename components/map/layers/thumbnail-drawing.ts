import { getCoordinateBounds } from '../../../geometry/bounds';
import { projectCoordinate } from '../../../geometry/mercator';
import { parseOutlineChunks } from '../../../geometry/rendering/outline-format';
import { getBandAlpha } from '../../../geometry/rendering/shapes';
import { getPathData, WORLD_SIZE_UNITS } from '../svg-paths';

type ThumbnailDrawing = {
  viewBox: string;
  paths: { pathData: string; opacity: number }[];
};

/** Shows all of the outline, which already omits the ground that a map does not frame. */
export const drawThumbnail = (
  outlineGeoJson: string,
): ThumbnailDrawing | null => {
  const chunks = parseOutlineChunks(outlineGeoJson);
  const bounds = getCoordinateBounds(
    chunks[0].polygons.flatMap(({ outer }) => outer),
  );
  if (!bounds) {
    return null;
  }
  const min = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const max = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  const origin = { x: min.x * WORLD_SIZE_UNITS, y: min.y * WORLD_SIZE_UNITS };
  return {
    viewBox: `0 0 ${(max.x - min.x) * WORLD_SIZE_UNITS} ${(max.y - min.y) * WORLD_SIZE_UNITS}`,
    paths: chunks.map(chunk => ({
      pathData: getPathData([chunk], origin),
      opacity: getBandAlpha(1, chunk.band),
    })),
  };
};
