import fc from 'fast-check';
import { getGridReference } from '../../models/grid-reference';

const toDegrees = (degrees: number, minutes: number, seconds: number): number =>
  degrees + minutes / 60 + seconds / 3600;

test.each([
  [
    'annex D of the Ordnance Survey’s guide to coordinate systems',
    toDegrees(53, 36, 43.1653),
    -toDegrees(1, 39, 51.992),
    'SE 22297 12878',
  ],
  ['Caister water tower', 52.65798, 1.71605, 'TG 51409 13177'],
  ['PROJ in Suffolk', 52.2431, 0.9172, 'TL 99262 64555'],
  [
    'the CN Tower',
    toDegrees(43, 38, 33.24),
    -toDegrees(79, 23, 13.7),
    'UTM 17T 630084 4833438',
  ],
  ['the Eiffel Tower', 48.8582, 2.2945, 'UTM 31U 448251 5411932'],
  ['GeographicLib in Baghdad', 33.3, 44.4, 'UTM 38S 444140 3684706'],
  ['the Sydney Opera House', -33.857, 151.215, 'UTM 56H 334873 6252266'],
  ['the origin', 0, 0, 'UTM 31N 166021 0'],
])('matches the worked example of %s', (_source, lat, lng, expected) => {
  expect(getGridReference({ lat, lng })).toBe(expected);
});

test.each([
  ['St Agnes, Scilly', 49.891, -6.343, 'SV'],
  ['the Lizard', 49.959, -5.206, 'SW'],
  ['Portland Bill', 50.514, -2.456, 'SY'],
  ['Dungeness', 50.913, 0.976, 'TR'],
  ['South Foreland', 51.14, 1.371, 'TR'],
  ['Lowestoft', 52.481, 1.762, 'TM'],
  ['Unst', 60.83, -0.88, 'HP'],
  ['Foula', 60.13, -2.08, 'HT'],
  ['St Kilda', 57.813, -8.58, 'NF'],
  ['Barra Head', 56.785, -7.65, 'NL'],
  ['Portnahaven, Islay', 55.681, -6.507, 'NR'],
  ['the Mull of Kintyre', 55.311, -5.802, 'NR'],
  ['Portpatrick', 54.842, -5.117, 'NW'],
  ['the Calf of Man', 54.054, -4.82, 'SC'],
  ['Skomer', 51.737, -5.296, 'SM'],
  ['Rathlin Island', 55.3, -6.172, 'UTM 29U'],
  ['Torr Head', 55.197, -6.063, 'UTM 29U'],
  ['Belfast', 54.597, -5.93, 'UTM 30U'],
  ['the Copeland Islands', 54.697, -5.514, 'UTM 30U'],
  ['Burr Point', 54.488, -5.434, 'UTM 30U'],
  ['Malin Head', 55.381, -7.374, 'UTM 29U'],
  ['Wicklow Head', 52.965, -5.999, 'UTM 30U'],
  ['Rosslare', 52.251, -6.34, 'UTM 29U'],
  ['Alderney', 49.729, -2.17, 'UTM 30U'],
  ['Jersey', 49.21, -2.13, 'UTM 30U'],
  ['Dieppe', 49.925, 1.078, 'UTM 31U'],
  ['Cap Gris-Nez', 50.87, 1.583, 'UTM 31U'],
  ['Calais', 50.966, 1.85, 'UTM 31U'],
  ['Bergen', 60.39, 5.32, 'UTM 32V'],
])('uses the local grid at %s', (_name, lat, lng, expectedPrefix) => {
  expect(getGridReference({ lat, lng })).toMatch(
    new RegExp(`^${expectedPrefix} `),
  );
});

test('has no reference outside the latitudes of UTM', () => {
  expect(getGridReference({ lat: 84.01, lng: 0 })).toBeNull();
  expect(getGridReference({ lat: -80.01, lng: 0 })).toBeNull();
});

test.each([
  ['the world', [-80, 84], [-180, 180]],
  ['the British Isles', [49, 62], [-10, 3]],
])('formats any coordinate in %s', (_name, latitudes, longitudes) => {
  const generateDegrees = ([min, max]: number[]): fc.Arbitrary<number> =>
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map(value => value / 1e6);
  fc.assert(
    fc.property(
      generateDegrees(latitudes),
      generateDegrees(longitudes),
      (lat, lng) => {
        expect(getGridReference({ lat, lng })).toMatch(
          /^([A-Z]{2} \d{5} \d{5}|UTM \d{1,2}[C-X] \d{6} \d{1,8})$/,
        );
      },
    ),
    {
      seed: 12,
      numRuns: 2000,
      examples: latitudes.flatMap(lat =>
        longitudes.map((lng): [number, number] => [lat, lng]),
      ),
    },
  );
});
