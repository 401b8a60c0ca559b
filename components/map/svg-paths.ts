import type { Coordinate } from '../../models';
import { getWorldOffset, projectCoordinate } from './camera';
import type { Point } from './camera';

/** Width of the world in path units; one unit is under 2 cm. */
export const WORLD_SIZE_UNITS = 2 ** 31;

/** Path commands relative to `start`, so they stay valid when the drawing's origin moves. */
export type RelativePath = { start: Point; commands: string };

export const createRelativePath = (
  lines: Coordinate[][],
): RelativePath | null => {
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

/** SVG path data with `origin`, in path units, at (0, 0). Native SVG has only 32-bit floats. */
export const joinRelativePaths = (
  paths: (RelativePath | null)[],
  origin: Point,
): string =>
  paths
    .map(path => {
      if (!path) {
        return '';
      }
      const x = path.start.x - origin.x;
      const wrappedX = x - Math.round(x / WORLD_SIZE_UNITS) * WORLD_SIZE_UNITS;
      return `M${wrappedX} ${path.start.y - origin.y}${path.commands}`;
    })
    .join('');
