import { groupBy } from 'es-toolkit/array';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { getWorldSizeDp, projectCoordinate } from '../../../geometry/mercator';
import type {
  RenderChunk,
  RenderLine,
} from '../../../geometry/rendering/shapes';
import type { MapCamera } from '../camera';
import { getBandColor } from '../layers/band-color';
import type { DrawnLayer } from '../layers/map-layer';
import { getPathData, WORLD_SIZE_UNITS } from '../svg-paths';

/** The origin moves in steps of about a kilometer, so panning changes only a transform. */
const ORIGIN_STEP_UNITS = WORLD_SIZE_UNITS / 2 ** 15;

type OriginProps = { originX: number; originY: number };

type FillProps = OriginProps & { chunks: RenderChunk[]; fillColor?: string };

/**
 * One path per band: separate paths would show antialiasing seams between chunks. With the nonzero
 * rule, a chunk and its replacement can overlap unseen.
 */
const FilledPaths = memo(({ chunks, fillColor, originX, originY }: FillProps) =>
  Object.entries(groupBy(chunks, chunk => chunk.band.share)).map(
    ([share, bandChunks]) => (
      <Path
        key={share}
        d={getPathData(bandChunks, { x: originX, y: originY })}
        fill={getBandColor(fillColor, bandChunks[0].band)}
        fillRule="nonzero"
        stroke="none"
      />
    ),
  ),
);

const StrokedPath = memo(
  ({ lines, originX, originY }: OriginProps & { lines: RenderLine[] }) =>
    lines.length > 0 && (
      <Path d={getPathData(lines, { x: originX, y: originY })} fill="none" />
    ),
);

type Props = { camera: MapCamera; layers: DrawnLayer[] };

/** The layers' shapes, north-up, with the camera's center at (0, 0). */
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
          <FilledPaths
            {...origin}
            chunks={chunks}
            fillColor={style.fillColor}
          />
          <StrokedPath {...origin} lines={lines} />
        </G>
      ))}
    </G>
  );
};
