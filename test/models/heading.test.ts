import { smoothHeading } from '../../models/heading';

test.each([
  [null, 90, 90],
  [90, 92, 90.6],
  [359, 3, 0.2],
  [1, 357, 359.8],
  [0, 90, 86],
  [10, 270, 274],
])(
  'from %p°, a measured heading of %d° gives %d°',
  (previousDeg, measuredDeg, expected) => {
    expect(smoothHeading(previousDeg, measuredDeg)).toBeCloseTo(expected);
  },
);
