import { sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { roundPassFigures } from '../../models/pass-rounding';
import { formatArea, formatDistance } from '../../translation/measurements';

const parseFigure = text => parseFloat(text.replace(',', ''));

test('the displayed figures of the passes add up to the displayed totals', () => {
  const valueLists = fc.array(
    fc.integer({ min: 0, max: 50_000 }).map(value => value / 1000),
    { maxLength: 30 },
  );
  fc.assert(
    fc.property(
      valueLists,
      fc.constantFrom('metric', 'imperial'),
      (values, units) => {
        const passes = roundPassFigures(
          values.map(value => ({ distanceM: value, addedAreaM2: value })),
          units,
        );
        for (const [key, formatFigure] of [
          ['distanceM', formatDistance],
          ['addedAreaM2', formatArea],
        ]) {
          expect(
            sumBy(passes, pass => parseFigure(formatFigure(pass[key], units))),
          ).toBe(parseFigure(formatFigure(sum(values), units)));
        }
      },
    ),
    { seed: 5 },
  );
});
