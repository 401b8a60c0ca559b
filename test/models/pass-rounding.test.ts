import { sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { roundPassMetrics } from '../../models/pass-rounding';
import { toTimestamp } from '../../models/timestamp';
import { formatArea, formatDistance } from '../../translation/measurements';

const parseMetric = text => parseFloat(text.replace(',', ''));

const createPass = value => ({
  distanceM: value,
  addedAreaM2: value,
  startedAt: toTimestamp(0),
  endedAt: toTimestamp(Math.round(value * 1000)),
  pauses: [],
  trim: null,
});

test('the displayed metrics of the passes add up to the displayed totals', () => {
  const valueLists = fc.array(
    fc.integer({ min: 0, max: 50_000 }).map(value => value / 1000),
    { maxLength: 30 },
  );
  fc.assert(
    fc.property(
      valueLists,
      fc.constantFrom('metric', 'imperial'),
      (values, units) => {
        const passes = roundPassMetrics(values.map(createPass), units, 0);
        expect(sumBy(passes, pass => pass.activeDurationS)).toBe(
          Math.floor(sum(values)),
        );
        for (const [key, formatMetric] of [
          ['distanceM', formatDistance],
          ['addedAreaM2', formatArea],
        ]) {
          expect(
            sumBy(passes, pass => parseMetric(formatMetric(pass[key], units))),
          ).toBe(parseMetric(formatMetric(sum(values), units)));
        }
      },
    ),
    { seed: 5 },
  );
});
