import { memo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import { PATH_WIDTH_DP } from '../../components/map/map-surface';
import type { PathLine } from '../../geometry/rendering/path-layer';
import type { RenderChunk } from '../../geometry/types';
import { toLatLng } from './coordinates';

// A mounted shape is never updated: iOS compares holes only by count, and Android restores
// first-mount geometry after navigation. New content has a new key, and so a new native view.

const PATH_Z_INDEX = 3;

type FillProps = { fillColor: string; zIndex: number };

const ChunkPolygons = memo(
  ({ chunk, ...fillProps }: FillProps & { chunk: RenderChunk }) =>
    chunk.polygons.map(({ outer, holes }, index) => (
      <Polygon
        key={index}
        {...fillProps}
        coordinates={outer.map(toLatLng)}
        holes={holes.map(hole => hole.map(toLatLng))}
        strokeWidth={0}
        strokeColor="transparent"
      />
    )),
);

export const GoogleFootprint = memo(
  ({ chunks, ...fillProps }: FillProps & { chunks: RenderChunk[] }) =>
    chunks.map(chunk => (
      <ChunkPolygons key={chunk.key} chunk={chunk} {...fillProps} />
    )),
);

const PathPolyline = memo(
  ({ line, color }: { line: PathLine; color: string }) => (
    <Polyline
      coordinates={line.coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={PATH_WIDTH_DP}
      zIndex={PATH_Z_INDEX}
    />
  ),
);

export const GooglePath = memo(
  ({ lines, color }: { lines: PathLine[]; color: string }) =>
    lines.map(line => (
      <PathPolyline key={line.key} line={line} color={color} />
    )),
);
