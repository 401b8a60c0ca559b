import fc from 'fast-check';
import {
  createSwathEntry,
  getSwathLimits,
  swathEntrySchema,
} from '../../models/swath-entry';

const parseText = (text, units = 'metric') => {
  const result = swathEntrySchema.safeParse({ text, units, exactM: null });
  return (
    result.data ?? result.error.issues.map(issue => issue.params?.rule).join()
  );
};

test.each([
  ['0,8', 0.8],
  ['0.8', 0.8],
  [',8', 0.8],
  [' 1, 5 ', 1.5],
  ['1.5 M', 1.5],
  ['2.', 2],
  ['１．５', 1.5],
  ['١٫٥', 1.5],
  ['۱٫۵', 1.5],
  ['\u200f٠،٨', 0.8],
  ['0.3', 0.3],
  ['10', 10],
  ['0.29', 'swathRange'],
  ['10,1', 'swathRange'],
  ['-1', 'swathRange'],
  ['1,5,2', 'multipleSeparators'],
  ['1.000,5', 'multipleSeparators'],
  ['', 'notNumeric'],
  ['.', 'notNumeric'],
  ['1 5', 'notNumeric'],
  ['1e0', 'notNumeric'],
  ['0x2', 'notNumeric'],
  ['5 ft', 'notNumeric'],
  ['5 cm', 'notNumeric'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

test('reads feet', () => {
  expect(parseText('5 ft', 'imperial')).toBeCloseTo(1.524, 9);
});

test.each([
  ['metric', { min: 0.3, max: 10 }],
  ['imperial', { min: 0.98, max: 32.81 }],
])('accepts both %s limits that the message names', (units, limits) => {
  expect(getSwathLimits(units)).toEqual(limits);
  for (const limit of Object.values(limits)) {
    expect(parseText(String(limit), units)).toEqual(expect.any(Number));
  }
});

test.each([
  ['32.81', 10],
  ['0.98', 0.3],
  ['32.82', 'swathRange'],
  ['0.97', 'swathRange'],
])('reads %s ft as %s', (text, expected) => {
  expect(parseText(text, 'imperial')).toBe(expected);
});

test.each(['ar-EG', 'fa-IR', 'bn-BD', 'mr-IN', 'my-MM', 'de-DE'])(
  'reads a number as the locale %s formats it',
  locale => {
    expect(parseText((9.05).toLocaleString(locale))).toBe(9.05);
  },
);

test('an unedited entry keeps its exact width', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.3, max: 10, noNaN: true }),
      fc.constantFrom('metric', 'imperial'),
      (swathM, units) => {
        expect(
          swathEntrySchema.parse(createSwathEntry(swathM, units, ',')),
        ).toBe(swathM);
      },
    ),
    { seed: 7 },
  );
});
