import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import type { LocationFix } from '../../models';
import { getDistanceM } from '../../models/track-distance';
import { createTrackFilter } from '../../models/track-filter';
import { createFix } from '../fakes/scripted-fixes';

const filterFixes = <Fix extends LocationFix>(fixes: Fix[]) => {
  const filter = createTrackFilter<Fix>();
  const points = fixes.flatMap(fix => filter.addFix(fix));
  const counts = Object.values(filter.getOmissionCounts());
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(0);
  expect(sum(counts) + points.length).toBe(fixes.length);
  return points;
};

// A fix is written `eastM@seconds` or `eastM@seconds@accuracyM`. In the result, `|` starts a segment.
test.each([
  ['spacing below 1 m', '0@0 0.6@1 1.2@2', '|0 1.2'],
  ['a speed above 3 m/s', '0@0 2.9@1 6@2 8@3', '|0 2.9 8'],
  ['a gap above 60 s', '0@0 10@60 20@121', '|0 10 |20'],
  ['standing still for minutes', '0@0 0.1@50 0.2@100 0.1@150 2@151', '|0 2'],
  ['a jump after standing still', '0@0 0.1@50 40@51 2@52', '|0 2'],
  ['two outliers in a row', '0@0 50@1 52@2 4@3', '|0 4'],
  [
    'three consistent rejected fixes',
    '0@0 50@1 52@2 54@3 56@4',
    '|0 |50 52 54 56',
  ],
  ['three scattered outliers', '0@0 50@1 90@2 20@3 4@4 6@5 8@6', '|0 |4 6 8'],
  ['a weak fix within 10 m', '0@0 5@4@40 9@8', '|0 9'],
  ['a weak fix within more than 10 m', '0@0 5@4@40 11@8 22@16', '|0 |11 22'],
  [
    'an alternating cached position',
    '300@0@20 0@1 300@2@20 2@3 300@4@20 4@5 300@6@20 6@7',
    '|300 |0 2 4 6',
  ],
  [
    'accurate outliers beside a walk',
    '0@0 9@1@3 2@2 4@4 13@5@3 6@6 8@8 17@9@3 10@10',
    '|0 2 4 6 8 10',
  ],
  ['repeated timestamps', '0@0 2@0 4@0 6@0 2@1', '|0 2'],
  [
    'every fix delivered twice',
    '0@0 50@1 50@1 52@2 52@2 54@3 54@3',
    '|0 |50 52 54',
  ],
])('filters %s', (_, script, expected) => {
  const fixes = script.split(' ').map(step => {
    const [eastM, timeS, accuracyM = 4] = step.split('@').map(Number);
    return { ...createFix([eastM, 0], timeS * 1000, { accuracyM }), eastM };
  });
  const points = filterFixes(fixes).map(
    point => `${point.isSegmentStart ? '|' : ''}${point.fix.eastM}`,
  );
  expect(points.join(' ')).toBe(expected);
});

test('for any fixes, every stored edge is at least 1 m long and at most 3 m/s fast', () => {
  const step = fc.tuple(
    fc.integer({ min: -8, max: 8 }),
    fc.constantFrom(-5, 0, 1, 1, 2, 30, 61),
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 40 }), steps => {
      let [eastM, timeS] = [0, 0];
      const points = filterFixes(
        steps.map(([stepM, stepS]) =>
          createFix([(eastM += stepM * 0.7), 0], (timeS += stepS) * 1000),
        ),
      );
      points.forEach(({ fix, isSegmentStart }, index) => {
        if (!isSegmentStart) {
          const previousFix = points[index - 1].fix;
          const distanceM = getDistanceM(previousFix, fix);
          expect(distanceM).toBeGreaterThanOrEqual(1);
          expect(distanceM).toBeLessThanOrEqual(
            (3 * (fix.timestampMs - previousFix.timestampMs)) / 1000,
          );
        }
      });
    }),
    { seed: 20260905 },
  );
});

test('counts each omitted fix by its reason', () => {
  const filter = createTrackFilter();
  [
    createFix([0, 0], 0),
    createFix([0, 0], 0),
    createFix([0.5, 0], 1000),
    createFix([1, 0], 2000, { lat: NaN }),
    createFix([2, 0], 3000, { accuracyM: 30 }),
    createFix([90, 0], 4000),
  ].forEach(filter.addFix);
  expect(filter.getOmissionCounts()).toEqual({
    invalid: 1,
    inaccurate: 1,
    repeatedTimestamp: 1,
    tooFast: 1,
    driving: 0,
    tooClose: 1,
  });
});
