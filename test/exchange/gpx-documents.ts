import type { LocationFix } from '../../models';
import { createWalkFixes, toCoordinate } from '../fakes/scripted-fixes';
import type { Offset } from '../fakes/scripted-fixes';

/** A local time, so that its date is the same in every time zone. */
export const getLocalTimeMs = (day: number, hour = 10, minute = 0) =>
  new Date(2026, 2, day, hour, minute).getTime();

const formatTime = (timeMs?: number) =>
  timeMs === undefined ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;

export const formatPoints = (fixes: Partial<LocationFix>[]) =>
  fixes
    .map(
      fix =>
        `<trkpt lat="${fix.lat}" lon="${fix.lng}">${formatTime(fix.timestampMs)}</trkpt>\n`,
    )
    .join('');

export const formatWalk = (from: Offset, to: Offset, startMs: number) =>
  formatPoints(createWalkFixes(from, to, startMs));

export const removeTimes = (text: string) =>
  text.replace(/<time>.*?<\/time>/g, '');

export const formatTrack = (name: string, ...segments: string[]) =>
  `<trk><name>${name}</name>${segments.map(points => `<trkseg>\n${points}</trkseg>`).join('')}</trk>\n`;

export const formatWaypoint = (content: string, timeMs?: number) => {
  const { lat, lng } = toCoordinate([0, 10]);
  return `<wpt lat="${lat}" lon="${lng}">${formatTime(timeMs)}${content}</wpt>\n`;
};

export const ROUTE =
  '<rte><rtept lat="52" lon="1"/><rtept lat="52.0001" lon="1"/></rte>\n';

export const formatGpx = (...elements: string[]) =>
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${elements.join('')}</gpx>\n`;

/** One waypoint, one route, and a walk of 50 m in 40 s on 7 March 2026. */
export const WALK_GPX = formatGpx(
  formatWaypoint('<name>Denier à l’écu</name>', getLocalTimeMs(7)),
  ROUTE,
  formatTrack('Pré haut', formatWalk([0, 0], [0, 50], getLocalTimeMs(7))),
);
