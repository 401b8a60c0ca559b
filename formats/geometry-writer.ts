import type { Position } from 'geojson';
import type { Coordinate, MeasuredPass, TrackPoint } from '../models';
import { getAntimeridianCrossing } from './antimeridian';
import type { ExportSource, StreamedPolygon, WriteText } from './export-source';

/** About 1 mm. */
const DECIMAL_COUNT = 8;

/** The text before and after a value. */
export type Delimiters = { start: string; end: string };

/** What distinguishes the geometry of KML from that of GeoJSON. */
export type GeometrySyntax = {
  position: Delimiters;
  /** Between positions, lines, rings and polygons. */
  separator: string;
  line: Delimiters;
  polygon: Delimiters;
  outerRing: Delimiters;
  hole: Delimiters;
};

/** Each method writes its geometry inside `feature`, or nothing at all if the geometry is empty. */
type GeometryWriter = {
  writePolygons: (
    feature: Delimiters,
    polygons: StreamedPolygon[],
  ) => Promise<void>;
  /** One line per segment of at least two points, cut at longitude 180. */
  writeTrack: (feature: Delimiters, pass: MeasuredPass) => Promise<void>;
};

export const toPosition = ({ lat, lng }: Coordinate): Position => [lng, lat];

export const formatPosition = (position: Position): string =>
  `${position[0].toFixed(DECIMAL_COUNT)},${position[1].toFixed(DECIMAL_COUNT)}`;

/** `startFeature` writes the `start` of each feature that is not omitted. */
export const createGeometryWriter = (
  source: ExportSource,
  syntax: GeometrySyntax,
  writeText: WriteText,
  startFeature: WriteText = writeText,
): GeometryWriter => {
  const { separator, line } = syntax;

  const formatPositions = (positions: Position[]): string =>
    positions
      .map(
        position =>
          syntax.position.start +
          formatPosition(position) +
          syntax.position.end,
      )
      .join(separator);

  const writePolygon = async (rings: StreamedPolygon): Promise<void> => {
    let prefix = syntax.polygon.start;
    for (const [index, getParts] of rings.entries()) {
      const { start, end } = index === 0 ? syntax.outerRing : syntax.hole;
      prefix += index === 0 ? start : separator + start;
      for (const positions of getParts()) {
        await writeText(prefix + formatPositions(positions));
        prefix = separator;
      }
      prefix = end;
    }
    await writeText(prefix + syntax.polygon.end);
  };

  const writePolygons: GeometryWriter['writePolygons'] = async (
    feature,
    polygons,
  ) => {
    for (const [index, polygon] of polygons.entries()) {
      await (index === 0 ? startFeature(feature.start) : writeText(separator));
      await writePolygon(polygon);
    }
    if (polygons.length > 0) {
      await writeText(feature.end);
    }
  };

  const writeTrack: GeometryWriter['writeTrack'] = async (feature, pass) => {
    let previousPoint: TrackPoint | null = null;
    let openSegment: number | null = null;

    const formatLineStart = (position: Position): string =>
      (openSegment === null ? '' : line.end + separator) +
      line.start +
      formatPositions([position]);

    const formatStep = (point: TrackPoint): string => {
      const from = previousPoint;
      previousPoint = point;
      if (from?.segment !== point.segment) {
        return '';
      }
      let text =
        openSegment === point.segment ? '' : formatLineStart(toPosition(from));
      openSegment = point.segment;
      const crossing = getAntimeridianCrossing(from, point);
      if (crossing) {
        text += separator + formatPositions([crossing.exit]);
        text += formatLineStart(crossing.entry);
      }
      return text + separator + formatPositions([toPosition(point)]);
    };

    await source.readPoints(pass, async points => {
      const isFeatureStarted = openSegment !== null;
      const text = points.map(formatStep).join('');
      if (text !== '' && !isFeatureStarted) {
        await startFeature(feature.start);
      }
      await writeText(text);
    });
    if (openSegment !== null) {
      await writeText(line.end + feature.end);
    }
  };

  return { writePolygons, writeTrack };
};
