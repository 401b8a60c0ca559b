import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import type { MapCamera } from '../../components/map/camera';
import { getWorldSizeDp, projectCoordinate } from '../../geometry/mercator';
import type { MapStyle } from '../../models';

const FIELD_COLORS = ['#5f7446', '#7c7b4e', '#6b8250', '#857553', '#566b43'];
/** A cell is one Web Mercator tile at this zoom, or at the camera's if that is lower. */
const MAX_CELL_ZOOM = 19;
const CELL_RADIUS = 4;

const renderCell = (mapStyle: MapStyle, hash: number): ReactElement =>
  mapStyle === 'terrain' ? (
    <>
      <rect
        width="100"
        height="100"
        fill="#a9b878"
        fillOpacity="0.35"
        shapeRendering="crispEdges"
      />
      {range(1, 3 + (hash % 3)).map(ring => (
        <ellipse
          key={ring}
          cx="50"
          cy="50"
          rx={ring * 11}
          ry={ring * 8}
          transform={`rotate(${hash % 180} 50 50)`}
          fill="none"
          stroke="#94845a"
          strokeWidth="0.3"
        />
      ))}
    </>
  ) : (
    <>
      <rect
        width="100"
        height="100"
        fill={FIELD_COLORS[hash % FIELD_COLORS.length]}
        stroke="#34472c"
        strokeWidth="2"
      />
      {mapStyle === 'hybrid' && (
        <path d="M0 100V0H100" fill="none" stroke="#f1e9cf" strokeWidth="4" />
      )}
    </>
  );

/** A generated pattern per style, fixed to the ground. The standard style is the plain grid. */
export const GeneratedImagery = ({
  camera,
  mapStyle,
}: {
  camera: MapCamera;
  mapStyle: MapStyle;
}): ReactElement => {
  const cellCount = 2 ** Math.min(MAX_CELL_ZOOM, Math.floor(camera.zoom));
  const cellSizeDp = getWorldSizeDp(camera.zoom) / cellCount;
  const center = projectCoordinate(camera.center);
  const listCellIndexes = (position: number): number[] =>
    range(-CELL_RADIUS, CELL_RADIUS + 1).map(
      offset => Math.floor(position * cellCount) + offset,
    );
  return (
    <g data-map-style={mapStyle}>
      {mapStyle !== 'standard' &&
        listCellIndexes(center.x).flatMap(x =>
          listCellIndexes(center.y).map(y => (
            <g
              key={`${x},${y}`}
              transform={`translate(${(x - center.x * cellCount) * cellSizeDp} ${(y - center.y * cellCount) * cellSizeDp}) scale(${cellSizeDp / 100})`}
            >
              {renderCell(mapStyle, Math.abs(x * 73 + y * 151))}
            </g>
          )),
        )}
    </g>
  );
};
