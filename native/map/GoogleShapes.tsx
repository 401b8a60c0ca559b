import { Fragment, memo } from 'react';
import type { ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import { getBandColor } from '../../components/map/layers/band-color';
import type { DrawnLayer } from '../../components/map/layers/map-layer';
import type { RenderChunk, RenderLine } from '../../geometry/rendering/shapes';
import { toLatLng } from './coordinates';

// A mounted shape is never updated: iOS compares holes only by count, and Android restores
// first-mount geometry after navigation. New content has a new key, and so a new native view.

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

type LineProps = {
  line: RenderLine;
  strokeColor?: string;
  strokeWidth?: number;
  zIndex: number;
};

const PathPolyline = memo(({ line, ...strokeProps }: LineProps) => (
  <Polyline coordinates={line.coordinates.map(toLatLng)} {...strokeProps} />
));

export const GoogleLayers = ({
  layers,
}: {
  layers: DrawnLayer[];
}): ReactElement[] =>
  layers.map(({ key, style, chunks, lines }, index) => (
    <Fragment key={key}>
      {chunks.map(chunk => (
        <ChunkPolygons
          key={chunk.key}
          chunk={chunk}
          fillColor={getBandColor(style.fillColor, chunk.band)}
          zIndex={index + 1}
        />
      ))}
      {lines.map(line => (
        <PathPolyline
          key={line.key}
          line={line}
          strokeColor={style.strokeColor}
          strokeWidth={style.strokeWidthDp}
          zIndex={index + 1}
        />
      ))}
    </Fragment>
  ));
