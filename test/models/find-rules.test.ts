import type { MeasuredPass } from '../../models';
import { getFoundAt } from '../../models/find-date';
import { getFindDirection } from '../../models/find-direction';
import {
  DEFAULT_MARKERS,
  getMarkerForType,
  MARKER_COLORS,
} from '../../models/markers';
import { ORIGIN, toCoordinate } from '../fakes/scripted-fixes';

describe('getFoundAt', () => {
  const toLocalTime = (day: number, hour: number) =>
    new Date(2026, 8, day, hour).toISOString();
  const STARTED_AT = toLocalTime(5, 1);
  const OPENED_AT = toLocalTime(8, 9);
  const EVENT_NOON = toLocalTime(2, 12);

  test.each([
    ['a GPS position in a past event', 'gps', '2026-09-02', [], STARTED_AT],
    [
      'a manual pin in a past event',
      'manual',
      '2026-09-02',
      [{ endedAt: toLocalTime(2, 16) }],
      EVENT_NOON,
    ],
    [
      'a manual pin in an event of the same day',
      'manual',
      '2026-09-05',
      [],
      STARTED_AT,
    ],
    ['a manual pin in a future event', 'manual', '2026-09-12', [], STARTED_AT],
    [
      'a manual pin in a past event that is recording',
      'manual',
      '2026-09-02',
      [{}],
      STARTED_AT,
    ],
    [
      'a manual pin during a pause across midnight',
      'manual',
      '2026-09-04',
      [{ pausedAt: toLocalTime(4, 23) }],
      STARTED_AT,
    ],
    [
      'a manual pin in an event that was left paused',
      'manual',
      '2026-09-02',
      [{ pausedAt: toLocalTime(2, 16) }],
      EVENT_NOON,
    ],
  ] as const)('dates %s', (_name, positionSource, date, passes, expected) => {
    expect(
      getFoundAt(
        { foundAt: null, startedAt: STARTED_AT, positionSource },
        { date, passes: passes as unknown as MeasuredPass[] },
        OPENED_AT,
      ),
    ).toBe(expected);
  });

  test('keeps a time that the user set, and dates a draft of schema version 1 by its event', () => {
    const event = { date: '2026-09-02', passes: [] };
    const draft = { foundAt: null, startedAt: null, positionSource: null };
    expect(getFoundAt(draft, event, OPENED_AT)).toBe(EVENT_NOON);
    expect(
      getFoundAt({ ...draft, foundAt: STARTED_AT }, event, OPENED_AT),
    ).toBe(STARTED_AT);
  });
});

describe('getMarkerForType', () => {
  const COIN = { type: 'coin', ...DEFAULT_MARKERS.coin } as const;

  test.each([
    ['nothing', {}, {}, {}],
    [
      'a saved color',
      { markerColor: MARKER_COLORS.teal },
      {},
      { markerColor: MARKER_COLORS.teal },
    ],
    ['a saved icon', { markerIcon: 'star' }, {}, { markerIcon: 'star' }],
    [
      'a chosen color that equals the default',
      {},
      { markerColor: MARKER_COLORS.gold },
      { markerColor: MARKER_COLORS.gold },
    ],
  ] as const)('keeps %s', (_name, savedValues, chosenValues, keptValues) => {
    expect(
      getMarkerForType({ ...COIN, ...savedValues }, 'relic', chosenValues),
    ).toEqual({ ...DEFAULT_MARKERS.relic, ...keptValues });
  });
});

describe('getFindDirection', () => {
  test.each([
    [0, 50, 'n', 0],
    [30, -30, 'se', 135],
    [-50, 0, 'w', 270],
    [-5, 50, 'n', 354],
  ])(
    '%d m east and %d m north is %s',
    (eastM, northM, compassPoint, bearingDeg) => {
      expect(
        getFindDirection(
          { ...ORIGIN, accuracyM: 4 },
          toCoordinate([eastM, northM]),
        ),
      ).toEqual({
        compassPoint,
        bearingDeg: expect.closeTo(bearingDeg, 0),
        distanceM: expect.closeTo(Math.hypot(eastM, northM), 1),
        hasArrived: false,
      });
    },
  );

  test.each([
    [3, 4, true],
    [3, 2, false],
    [20, 40, false],
  ])(
    'at %d m with an accuracy of %d m, hasArrived is %s',
    (distanceM, accuracyM, expected) => {
      expect(
        getFindDirection({ ...ORIGIN, accuracyM }, toCoordinate([distanceM, 0]))
          .hasArrived,
      ).toBe(expected);
    },
  );
});
