import { createDistanceCounter } from '../../models/track-distance';
import { toCoordinate } from '../fakes/scripted-fixes';

const createPoint = (eastM, speedMps, segment = 0) => ({
  ...toCoordinate([eastM, 0]),
  speedMps,
  segment,
});

test.each([
  [1, 0.1, 7.9, 0],
  [1, 0.1, 8.1, 8.1],
  [1, 0.15, 2, 2],
  [1, 0, 2, 0],
  [0, 0, 2, 2],
  [1, null, 2, 2],
])(
  'after a speed of %p m/s, a step at %p m/s of %d m counts as %d m',
  (firstSpeedMps, speedMps, eastM, expectedM) => {
    const countDistance = createDistanceCounter();
    countDistance(createPoint(0, firstSpeedMps));
    expect(countDistance(createPoint(eastM, speedMps))).toBeCloseTo(expectedM);
  },
);

test('the step between two segments adds no distance', () => {
  expect(
    [createPoint(0, 1), createPoint(50, 1, 1)].map(createDistanceCounter()),
  ).toEqual([0, 0]);
});
