import { memo } from 'react';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { PathLine } from '../../../geometry/rendering/path-layer';
import type { RenderChunk } from '../../../geometry/types';
import { getWorldSizeDp, projectCoordinate } from '../camera';
import type { MapCamera } from '../camera';
import type { DrawnLayer } from '../layers/map-layer';
import {
  createRelativePath,
  joinRelativePaths,
  WORLD_SIZE_UNITS,
} from '../svg-paths';
import type { RelativePath } from '../svg-paths';

/** The origin moves in steps of about a kilometre, so panning changes only a transform. */
const ORIGIN_STEP_UNITS = 2 ** 16;

type Shape = RenderChunk | PathLine;

const pathCache = new WeakMap<Shape, RelativePath | null>();

const getShapePath = (shape: Shape): RelativePath | null => {
  const path =
    pathCache.get(shape) ??
    createRelativePath(
      'polygons' in shape
        ? shape.polygons.flatMap(({ outer, holes }) => [outer, ...holes])
        : [shape.coordinates],
    );
  pathCache.set(shape, path);
  return path;
};

type LayerProps = {
  shapes: Shape[];
  originX: number;
  originY: number;
  fill: string;
};

/** One path per layer: separate paths would show antialiasing seams between chunks. */
const ShapeLayer = memo(({ shapes, originX, originY, fill }: LayerProps) =>
  shapes.length === 0 ? null : (
    <Path
      d={joinRelativePaths(shapes.map(getShapePath), {
        x: originX,
        y: originY,
      })}
      fill={fill}
      fillRule="evenodd"
    />
  ),
);

type Props = { camera: MapCamera; layers: DrawnLayer[] };

/** Footprints and the pass line, north-up, with the camera's centre at (0, 0). */
export const GridShapes = ({ camera, layers }: Props): ReactElement => {
  const scale = getWorldSizeDp(camera.zoom) / WORLD_SIZE_UNITS;
  const center = projectCoordinate(camera.center);
  const [centerX, centerY] = [
    center.x * WORLD_SIZE_UNITS,
    center.y * WORLD_SIZE_UNITS,
  ];
  const [originX, originY] = [centerX, centerY].map(
    value => Math.round(value / ORIGIN_STEP_UNITS) * ORIGIN_STEP_UNITS,
  );
  const origin = { originX, originY };
  return (
    <G
      transform={[
        scale,
        0,
        0,
        scale,
        (originX - centerX) * scale,
        (originY - centerY) * scale,
      ]}
    >
      {layers.map(({ key, style, chunks, lines }) => (
        <G
          key={key}
          stroke={style.strokeColor}
          strokeWidth={(style.strokeWidthDp ?? 0) / scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <ShapeLayer
            {...origin}
            shapes={chunks}
            fill={style.fillColor ?? 'none'}
          />
          <ShapeLayer {...origin} shapes={lines} fill="none" />
        </G>
      ))}
    </G>
  );
};
