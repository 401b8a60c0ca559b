import { getRoundLength } from '../../models/units';
import {
  formatArea,
  formatDistance,
  formatDuration,
  formatExactDuration,
  formatQuantity,
  formatTimer,
} from '../../translation/measurements';

test.each([
  [9999.4, 'metric', '9,999 m²'],
  [9999.6, 'metric', '1.00 ha'],
  [23_456, 'metric', '2.35 ha'],
  [4046, 'imperial', '43,551 ft²'],
  [4046.86, 'imperial', '1.00 acres'],
])('%d m² in %s units is %s', (areaM2, units, expected) => {
  expect(formatArea(areaM2, units)).toBe(expected);
});

test.each([
  [596.4, 'metric', '596 m'],
  [999.7, 'metric', '1.00 km'],
  [100, 'imperial', '328 ft'],
  [3218.688, 'imperial', '2.00 mi'],
])('%d m in %s units is %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [0, '0 s', '0:00:00'],
  [59.9, '59 s', '0:00:59'],
  [120, '2 min', '0:02:00'],
  [327, '5 min 27 s', '0:05:27'],
  [2537, '42 min', '0:42:17'],
  [3720, '1 h 02 min', '1:02:00'],
  [90_000, '25 h 00 min', '25:00:00'],
])('%d s is %s, or %s on the timer', (durationS, duration, timer) => {
  expect([formatDuration(durationS), formatTimer(durationS)]).toEqual([
    duration,
    timer,
  ]);
});

test.each([
  [0, '0 s'],
  [109, '1 min 49 s'],
  [2537, '42 min 17 s'],
  [3720, '1 h 02 min'],
  [3725, '1 h 02 min 5 s'],
])('%d s is exactly %s', (durationS, expected) => {
  expect(formatExactDuration(durationS)).toBe(expected);
});

test.each([
  [0.7, 'metric', '0.5 m'],
  [19, 'metric', '10 m'],
  [2400, 'metric', '2 km'],
  [19, 'imperial', '50 ft'],
  [2400, 'imperial', '1 mi'],
])(
  'a scale bar of up to %d m in %s units shows %s',
  (maxLengthM, units, expected) => {
    expect(formatQuantity(getRoundLength(maxLengthM, units))).toBe(expected);
  },
);
