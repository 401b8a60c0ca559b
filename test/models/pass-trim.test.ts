import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import {
  createTrackIndexer,
  moveTrimEdge,
  splitTrack,
  stepTrimTime,
} from '../../models/pass-trim';
import { toTimestamp } from '../../models/timestamp';
import { createDistanceCounter } from '../../models/track-distance';
import { splitIntoLines } from '../../models/track-point';
import { toCoordinate } from '../fakes/scripted-fixes';

/** Points 2 m apart. An interval above 60 s starts a segment. */
const createPoints = intervalsS => {
  let timeMs = 0;
  let segment = 0;
  return intervalsS.map((intervalS, index) => {
    timeMs += intervalS * 1000;
    segment += intervalS > 60 ? 1 : 0;
    return {
      ...toCoordinate([0, 2 * index]),
      segment,
      speedMps: 1,
      timestamp: toTimestamp(timeMs),
    };
  });
};

const indexPoints = points => {
  const { track, addPoints } = createTrackIndexer();
  addPoints(points);
  return track;
};

const countEdges = lines => sumBy(lines, line => line.length - 1);

test('a split keeps the points inside the trim, and draws every other edge as trimmed', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(1, 1, 1, 2, 5, 61), {
        maxLength: 60,
        size: 'max',
      }),
      fc.nat(200),
      fc.nat(400),
      (intervalsS, startS, durationS) => {
        const points = createPoints(intervalsS);
        const trim = { start: startS * 1000, end: (startS + durationS) * 1000 };
        const keptPoints = points.filter(
          ({ timestamp }) =>
            Date.parse(timestamp) >= trim.start &&
            Date.parse(timestamp) <= trim.end,
        );

        const split = splitTrack(indexPoints(points), trim);

        expect(split.keptLines).toEqual(
          splitIntoLines(keptPoints).map(line =>
            line.map(({ lat, lng }) => ({ lat, lng })),
          ),
        );
        expect(split.keptDistanceM).toBeCloseTo(
          sumBy(keptPoints, createDistanceCounter()),
          6,
        );
        expect(countEdges([...split.keptLines, ...split.trimmedLines])).toBe(
          countEdges(splitIntoLines(points)),
        );
      },
    ),
    { seed: 11 },
  );
});

test.each([
  ['start', -5000, { start: 0, end: 40_000 }],
  ['start', 55_000, { start: 39_000, end: 40_000 }],
  ['end', 0, { start: 10_000, end: 11_000 }],
  ['end', 99_000, { start: 10_000, end: 60_000 }],
])('moving the %s to %d ms gives %j', (edge, timeMs, expected) => {
  expect(
    moveTrimEdge(
      { start: 10_000, end: 40_000 },
      { start: 0, end: 60_000 },
      edge,
      timeMs,
    ),
  ).toEqual(expected);
});

test.each([
  [2, 5, 7],
  [8, 5, 608],
  [300, -5, 8],
  [5000, -5, 609],
  [609, 5, 614],
])('from %d s, a step of %d s leads to %d s', (timeS, stepS, expectedS) => {
  const track = indexPoints(createPoints([...Array(8).fill(1), 600, 1]));
  expect(stepTrimTime(track, timeS * 1000, stepS * 1000)).toBe(
    expectedS * 1000,
  );
});
