import { mapValues } from 'es-toolkit/object';
import { hasValidCoordinates } from '../../models/track-filter';
import type { XmlReader } from '../xml-reader';
import type { EventExtension, PassExtension } from './gpx-extensions';
import { assertWithinLimit } from './gpx-limits';
import { createGpxReader } from './gpx-reader';
import type { GpxPoint, GpxWaypoint } from './gpx-reader';
import { createTrackPart, createTrackSplitter } from './track-splitter';
import type {
  OmittedPointCounts,
  TrackPart,
  TrackSplitter,
} from './track-splitter';

export type GpxPass = TrackPart & {
  trackName: string;
  extension: PassExtension | undefined;
};

/** Everything in a file except its track points. No time is NaN. */
export type GpxContents = {
  fileTimeMs: number | null;
  events: EventExtension[];
  passes: GpxPass[];
  waypoints: GpxWaypoint[];
  routeCount: number;
  invalidWaypointCount: number;
  omittedPointCounts: OmittedPointCounts;
};

/** `passIndex` is an index of `GpxContents.passes`, and `part` is that pass up to `point`. */
export type PointListener = (
  point: GpxPoint,
  part: TrackPart,
  passIndex: number,
) => void;

/** Fills `contents` as the text is parsed, and retains no track point. */
export const createGpxScanner = (
  onPoint: PointListener,
): XmlReader & { contents: GpxContents } => {
  const contents: GpxContents = {
    fileTimeMs: null,
    events: [],
    passes: [],
    waypoints: [],
    routeCount: 0,
    invalidWaypointCount: 0,
    omittedPointCounts: {
      tooClose: 0,
      tooFast: 0,
      driving: 0,
      isolated: 0,
      inaccurate: 0,
      repeatedTimestamp: 0,
      invalid: 0,
    },
  };
  const { passes, waypoints } = contents;
  let pointCount = 0;
  let trackName = '';
  let extension: PassExtension | undefined;
  let splitter: TrackSplitter | null = null;

  const startPart = (): TrackPart => {
    const pass = { ...createTrackPart(), trackName, extension };
    assertWithinLimit('track', passes.push(pass));
    return pass;
  };

  const endTrack = (): void => {
    const omittedCounts = splitter?.getOmittedCounts();
    if (omittedCounts) {
      contents.omittedPointCounts = mapValues(
        contents.omittedPointCounts,
        (count, reason) => count + omittedCounts[reason],
      );
    } else if (extension) {
      // A recorded pass without points still has a duration.
      startPart();
    }
    trackName = '';
    extension = undefined;
    splitter = null;
  };

  const reader = createGpxReader({
    onFileTime: timeMs => {
      contents.fileTimeMs = timeMs || null;
    },
    onEvents: events => {
      contents.events = events;
    },
    onRoute: () => {
      contents.routeCount += 1;
    },
    onWaypoint: waypoint => {
      if (hasValidCoordinates(waypoint)) {
        waypoints.push({ ...waypoint, timeMs: waypoint.timeMs || null });
        assertWithinLimit('waypoint', waypoints.length);
      } else {
        contents.invalidWaypointCount += 1;
      }
    },
    onTrackName: name => {
      trackName = name;
    },
    onTrackExtension: passExtension => {
      extension = passExtension;
    },
    onTrackPoint: point => {
      assertWithinLimit('point', ++pointCount);
      splitter ??= createTrackSplitter({
        isRecordedPass: extension !== undefined,
        startPart,
        onPoint: (acceptedPoint, part) =>
          onPoint(acceptedPoint, part, passes.length - 1),
      });
      splitter.addPoint(point);
    },
    onSegmentEnd: () => splitter?.endSegment(),
    onTrackEnd: endTrack,
  });
  return { ...reader, contents };
};
