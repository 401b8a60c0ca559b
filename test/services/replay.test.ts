import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { area } from '@turf/turf';
import { parseFixLog } from '../../dev/replay/fix-log';
import { replayFile, replayGpxFile } from '../../dev/replay/replay-file';
import { readBoundaryFile } from '../../dev/replay/replay-land';
import { createWalkFixes, toCoordinate } from '../fakes/scripted-fixes';
import { getLineAreaM2, matchApproximately } from './test-app';

const HEADER = 'receivedAt,command,timestamp,lat,lng,accuracyM,speedMps';
const TIME = '2026-09-05T09:00:00.000Z';
const RECORD_ROW = `${TIME},record,,,,,`;
const LOG = `${HEADER}\n${RECORD_ROW}\n${TIME},,${TIME},52.2,-0.9,5,\n`;

const formatWalkRows = (eastM: number, startTime: string) =>
  createWalkFixes([0, 0], [eastM, 0], Date.parse(startTime)).map(fix => {
    const time = new Date(fix.timestampMs).toISOString();
    return `${time},,${time},${fix.lat},${fix.lng},5,1.25`;
  });

describe('parseFixLog', () => {
  test.each([
    ['commas', LOG],
    ['semicolons', LOG.replaceAll(',', ';')],
    ['tabs', LOG.replaceAll(',', '\t')],
    [
      'a byte order mark and mixed line ends',
      `\ufeff${LOG.replace('\n', '\r\n\r\n')}`,
    ],
    ['an upper-case header', LOG.replace(HEADER, HEADER.toUpperCase())],
    ['a time zone offset', LOG.replaceAll(TIME, '2026-09-05 11:00:00+02:00')],
  ])('reads a log with %s', (_, text) => {
    const timeMs = Date.parse(TIME);
    expect(parseFixLog(text)).toEqual([
      { type: 'command', receivedAtMs: timeMs, command: 'record' },
      {
        type: 'fix',
        receivedAtMs: timeMs,
        fix: {
          lat: 52.2,
          lng: -0.9,
          accuracyM: 5,
          speedMps: null,
          headingDeg: null,
          timestampMs: timeMs,
        },
      },
    ]);
  });

  test.each([
    ['line 1, column receivedAt', ''],
    ['line 1, column lng', LOG.replace('lng', 'lon')],
    ['line 2, column command', LOG.replace('record', 'start')],
    ['line 2, column receivedAt', LOG.replace('Z', '')],
    ['line 2, column receivedAt', LOG.replace('09-05', '02-30')],
    ['line 2, column timestamp', LOG.replace('record', 'trim')],
    ['line 2, column lat', LOG.replace('record,,', 'record,,52')],
    ['line 3, column lat', LOG.replace('52.2', '')],
    ['line 3, column lat', LOG.replace('52.2', '"52,2"')],
    ['line 3, column 8', LOG.replace('52.2', '52,2')],
    ['line 3, column 4', LOG.replace('52.2', '"52.2')],
    ['line 5, column timestamp', `${LOG}\n${TIME},stop`],
  ])('names %s of a malformed log (%#)', (location, text) => {
    expect(() => parseFixLog(text)).toThrow(`${location}: `);
  });
});

test('the command prints one result per log, and exits with 1 at a malformed log', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
  const [validPath, malformedPath] = ['valid.csv', 'malformed.csv'].map(name =>
    path.join(directory, name),
  );
  const fixRows = formatWalkRows(15, TIME);
  writeFileSync(
    validPath,
    [HEADER, RECORD_ROW, ...fixRows, '2026-09-05T10:00:00Z,relaunch,,,,,'].join(
      '\n',
    ),
  );
  writeFileSync(malformedPath, LOG.replace('52.2', 'north'));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      require.resolve('../../dev/replay/cli'),
      '--swath',
      '3',
      '--geometry',
      validPath,
      malformedPath,
    ],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });

  const { track, footprint, ...metrics } = JSON.parse(stdout);
  expect(metrics).toEqual({
    status: 'paused',
    passCount: 1,
    segmentCount: 1,
    pointCount: 13,
    distanceM: matchApproximately(15),
    coveredAreaM2: matchApproximately(getLineAreaM2(15, 3)),
    durationS: 12,
    activeDurationS: 12,
  });
  expect(track.coordinates[0]).toHaveLength(13);
  expect(area(footprint)).toBeCloseTo(metrics.coveredAreaM2);
  expect(stderr).toContain(`${malformedPath}: line 3, column lat: `);
  expect(status).toBe(1);
});

test('a replay deletes and trims passes, measures a boundary, and imports its own export', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
  const getPath = (name: string) => path.join(directory, name);
  const rows = [
    HEADER,
    RECORD_ROW,
    ...formatWalkRows(50, TIME),
    '2026-09-05T09:01:00Z,stop,,,,,',
    '2026-09-05T09:02:00Z,record,,,,,',
    ...formatWalkRows(50, '2026-09-05T09:02:00Z'),
    '2026-09-05T09:03:00Z,stop,,,,,',
    '2026-09-05T09:04:00Z,trim,2026-09-05T09:02:16Z,,,,',
    '2026-09-05T09:05:00Z,delete-first-pass,,,,,',
  ];
  const ring = [
    [5, -10],
    [15, -10],
    [15, 10],
    [5, 10],
    [5, -10],
  ]
    .map(offset => toCoordinate(offset))
    .map(({ lat, lng }) => [lng, lat]);
  writeFileSync(getPath('walk.csv'), rows.join('\n'));
  writeFileSync(
    getPath('boundary.geojson'),
    JSON.stringify({ type: 'Polygon', coordinates: [ring] }),
  );
  const boundary = await readBoundaryFile(getPath('boundary.geojson'));

  const recorded = await replayFile(getPath('walk.csv'), 1.5, {
    boundary,
    exportDirectory: getPath('output'),
  });
  const imported = await replayGpxFile(getPath('output/walk-export.gpx'), 3, {
    boundary,
  });
  const extensions = readdirSync(getPath('output')).map(path.extname);
  rmSync(directory, { recursive: true });

  const expected = {
    passCount: 1,
    distanceM: matchApproximately(20),
    durationS: 16,
    boundaryAreaM2: matchApproximately(200),
    coveredAreaInBoundaryM2: matchApproximately(15),
  };
  expect([recorded.metrics, imported.metrics]).toMatchObject([
    expected,
    expected,
  ]);
  expect(extensions.sort()).toEqual(['.csv', '.geojson', '.gpx', '.kml']);
});
