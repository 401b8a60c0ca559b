import type {
  Coordinate,
  Interval,
  MeasuredPass,
  TrackPoint,
} from '../../models';
import { getCountedInterval } from '../../models/pass-duration';
import { getFindTitle, getPassTitle, listPasses } from '../export-source';
import type {
  ExportedFind,
  ExportSource,
  ExportWriter,
} from '../export-source';
import { buildXml, formatDecimal, XML_DECLARATION } from '../xml-builder';
import {
  eventExtensionSchema,
  EXTENSION_NAMESPACE,
  EXTENSION_PREFIX,
  findExtensionSchema,
  toExtensionElements,
} from './gpx-extensions';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const ROOT_START_TAG =
  `<gpx version="1.1" creator="Swathmap" xmlns="${GPX_NAMESPACE}"` +
  ` xmlns:${EXTENSION_PREFIX}="${EXTENSION_NAMESPACE}"` +
  ' xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"' +
  ` xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">\n`;

/** The GPX schema excludes +180. */
const formatLongitude = ({ lng }: Coordinate): string =>
  formatDecimal(lng === 180 ? -180 : lng);

const formatMetadata = ({ name, exportedAt, events }: ExportSource): string =>
  buildXml({
    metadata: {
      name,
      time: exportedAt,
      extensions: toExtensionElements({
        event: events.map(event =>
          toExtensionElements(eventExtensionSchema.parse(event)),
        ),
      }),
    },
  });

const formatWaypoint = (find: ExportedFind, source: ExportSource): string =>
  buildXml({
    wpt: {
      '@lat': formatDecimal(find.lat),
      '@lon': formatLongitude(find),
      time: find.foundAt,
      name: getFindTitle(find, source),
      desc: find.notes ?? undefined,
      type: find.type,
      extensions: toExtensionElements({
        find: toExtensionElements(findExtensionSchema.parse(find)),
      }),
    },
  });

const clipPauses = (
  pauses: Interval[],
  { startedAt, endedAt }: Interval,
): Interval[] =>
  pauses
    .map(pause => ({
      startedAt: pause.startedAt > startedAt ? pause.startedAt : startedAt,
      endedAt: pause.endedAt < endedAt ? pause.endedAt : endedAt,
    }))
    .filter(pause => pause.startedAt < pause.endedAt);

const getPassExtensions = (pass: MeasuredPass, nowMs: number): object => {
  const interval = getCountedInterval(pass, nowMs);
  return toExtensionElements({
    pass: toExtensionElements({
      id: pass.id,
      eventId: pass.eventId,
      ...interval,
      pause: clipPauses(pass.pauses, interval).map(toExtensionElements),
    }),
  });
};

/** The distance of a pass depends on the speeds, which identify drift. */
const formatSpeed = ({ speedMps }: TrackPoint): string =>
  speedMps === null
    ? ''
    : `<extensions><${EXTENSION_PREFIX}:speed>${speedMps}</${EXTENSION_PREFIX}:speed></extensions>`;

/** Bypasses `buildXml` for speed: a point holds no text that needs escaping. */
const formatTrackPoint = (point: TrackPoint): string =>
  `<trkpt lat="${formatDecimal(point.lat)}" lon="${formatLongitude(point)}">` +
  `<time>${point.timestamp}</time>${formatSpeed(point)}</trkpt>\n`;

/** GPX 1.1, with a waypoint for each find and a track for each pass. */
export const writeGpx: ExportWriter = async (source, writeText) => {
  await writeText(XML_DECLARATION + ROOT_START_TAG + formatMetadata(source));
  await source.readFinds(find => writeText(formatWaypoint(find, source)));
  for (const { event, pass } of listPasses(source)) {
    await writeText(
      `<trk>${buildXml({
        name: getPassTitle(event, pass, source),
        extensions: getPassExtensions(pass, Date.parse(source.exportedAt)),
      })}`,
    );
    let openSegment: number | null = null;
    const getSegmentEnd = (): string =>
      openSegment === null ? '' : '</trkseg>\n';
    const formatPoint = (point: TrackPoint): string => {
      const prefix =
        point.segment === openSegment ? '' : `${getSegmentEnd()}<trkseg>\n`;
      openSegment = point.segment;
      return prefix + formatTrackPoint(point);
    };
    await source.readPoints(pass, points =>
      writeText(points.map(formatPoint).join('')),
    );
    await writeText(`${getSegmentEnd()}</trk>\n`);
  }
  await writeText('</gpx>\n');
};
