import { getDeclinationDeg, smoothHeading } from '../../models/heading';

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

const SEATTLE = { lat: 47.6, lng: -122.3 };

test('the declination in Seattle in January 2027 is 14.8° east', () => {
  expect(getDeclinationDeg(SEATTLE, Date.UTC(2027, 0, 15))).toBeCloseTo(
    14.8,
    1,
  );
});

test.each([1970, 2030, 2045])(
  'the year %d uses the nearest date of the model',
  year => {
    expect(
      Math.abs(getDeclinationDeg(SEATTLE, Date.UTC(year, 0)) - 14.8),
    ).toBeLessThan(0.5);
  },
);
