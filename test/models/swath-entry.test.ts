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
  ['imperial', { min: 1, max: 32.8 }],
])('accepts both %s limits that the message names', (units, limits) => {
  expect(getSwathLimits(units)).toEqual(limits);
  for (const limit of Object.values(limits)) {
    expect(parseText(String(limit), units)).toEqual(expect.any(Number));
  }
});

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
