import type { Coordinate } from '../../models';
import { getWorldOffset, projectCoordinate } from '../../geometry/mercator';
import type { Point } from '../../geometry/mercator';
import type { Shape } from '../../geometry/rendering/shapes';

/** Width of the world in path units; one unit is under 5 mm. */
export const WORLD_SIZE_UNITS = 2 ** 33;

/** Path commands relative to `start`, so they stay valid when the drawing's origin moves. */
type RelativePath = { start: Point; commands: string };

const createRelativePath = (lines: Coordinate[][]): RelativePath | null => {
  if (!lines[0]?.length) {
    return null;
  }
  const origin = projectCoordinate(lines[0][0]);
  // Rounding absolute positions gives adjacent chunks identical boundary vertices.
  const toUnits = (coordinate: Coordinate): Point => {
    const { x, y } = getWorldOffset(origin, coordinate);
    return {
      x: Math.round((origin.x + x) * WORLD_SIZE_UNITS),
      y: Math.round((origin.y + y) * WORLD_SIZE_UNITS),
    };
  };
  const start = toUnits(lines[0][0]);
  let previous = start;
  const commands = lines.map(line =>
    line
      .map((coordinate, index) => {
        const point = toUnits(coordinate);
        const command = `${index === 0 ? 'm' : 'l'}${point.x - previous.x} ${point.y - previous.y}`;
        previous = point;
        return command;
      })
      .join(''),
  );
  return { start, commands: commands.join('') };
};

const pathsByShape = new WeakMap<Shape, RelativePath | null>();

const getRelativePath = (shape: Shape): RelativePath | null => {
  const path =
    pathsByShape.get(shape) ??
    createRelativePath(
      'polygons' in shape
        ? shape.polygons.flatMap(({ outer, holes }) => [outer, ...holes])
        : [shape.coordinates],
    );
  pathsByShape.set(shape, path);
  return path;
};

/** SVG path data with `origin`, in path units, at (0, 0). Native SVG has only 32-bit floats. */
export const getPathData = (shapes: Shape[], origin: Point): string =>
  shapes
    .map(shape => {
      const path = getRelativePath(shape);
      if (!path) {
        return '';
      }
      const x = path.start.x - origin.x;
      const wrappedX = x - Math.round(x / WORLD_SIZE_UNITS) * WORLD_SIZE_UNITS;
      return `M${wrappedX} ${path.start.y - origin.y}${path.commands}`;
    })
    .join('');
