import { area, booleanClockwise, coordAll, length } from '@turf/turf';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import Papa from 'papaparse';
import { ENGLISH_EXPORT_LOCALE } from '../../dev/replay/export-locale';
import { toFileName } from '../../formats/file-name';
import { toTimestamp } from '../../models/timestamp';
import { CancellationError } from '../../services/concurrency/cancellation';
import { toCoordinate } from '../fakes/scripted-fixes';
import {
  createTestApp,
  EVENT_INPUT,
  getLineAreaM2,
  LAND_INPUT,
  matchApproximately,
} from '../services/test-app';
import type { TestApp } from '../services/test-app';
import { exportFile } from './support';

const SQUARE = [
  [0, 0],
  [0, 30],
  [30, 30],
  [30, 0],
];

const recordSquare = async (app: TestApp, origin?) => {
  await app.boundaries.setBoundary(
    app.landId,
    SQUARE.map(corner => toCoordinate(corner, origin)),
  );
  await app.recording.recordEvent(app.eventId);
  for (const [index, corner] of SQUARE.entries()) {
    await app.device.walkLine(corner, SQUARE[(index + 1) % 4], { origin });
  }
  await app.recording.finishEvent(app.eventId);
};

const exportFeatures = async (app: TestApp, target?) => {
  const { features } = JSON.parse(
    (await exportFile(app, 'geojson', target)).text,
  );
  return Object.fromEntries(
    features.map(feature => [feature.properties.kind, feature]),
  );
};

const exportKml = async (app: TestApp) => {
  const { text } = await exportFile(app, 'kml');
  expect(XMLValidator.validate(text)).toBe(true);
  return new XMLParser({ ignoreAttributes: false, parseTagValue: false }).parse(
    text,
  ).kml.Document;
};

test('GeoJSON has the footprint as one polygon with its hole, and the app’s area and distance', async () => {
  const app = await createTestApp();
  await recordSquare(app);
  await app.finds.saveFind(app.createDraft());
  const { footprint, track, boundary, find } = await exportFeatures(app);
  const event = await app.getEvent();
  expect(
    footprint.geometry.coordinates.map(rings => rings.map(booleanClockwise)),
  ).toEqual([[false, true]]);
  expect(area(footprint)).toBeCloseTo(event.coveredAreaM2, 1);
  expect(footprint.properties.coveredAreaM2).toBeCloseTo(
    event.coveredAreaM2,
    3,
  );
  expect(length(track, { units: 'meters' })).toBeCloseTo(event.distanceM, 1);
  expect(area(boundary)).toEqual(matchApproximately(900));
  expect(booleanClockwise(boundary.geometry.coordinates[0][0])).toBe(false);
  expect(find).toMatchObject({
    geometry: { coordinates: [0.9, 52.2] },
    properties: { name: 'Coin #1', event: 'Morning pass' },
  });
});

test('geometry is cut at longitude 180', async () => {
  const app = await createTestApp();
  await recordSquare(app, { lat: -16.8, lng: 179.9999 });
  const { footprint, track, boundary } = await exportFeatures(app);
  const lines = [footprint, boundary]
    .flatMap(feature => feature.geometry.coordinates.flat())
    .concat(track.geometry.coordinates);
  expect(
    lines.map(line => new Set(line.map(([lng]) => Math.sign(lng))).size),
  ).toEqual(Array(7).fill(1));
  expect(coordAll(footprint).every(([lng]) => Math.abs(lng) <= 180)).toBe(true);
  expect(area(footprint)).toBeCloseTo((await app.getEvent()).coveredAreaM2, 1);
  expect(area(boundary)).toEqual(matchApproximately(900));
  expect(length(track, { units: 'meters' })).toEqual(matchApproximately(120));
});

test('an export straight after a trim omits the trimmed ground', async () => {
  const app = await createTestApp();
  await app.recordLine([0, 0], [0, 50]);
  const [pass] = (await app.getEvent()).passes;
  await app.passes.trimPass(pass, {
    startedAt: pass.startedAt,
    endedAt: toTimestamp(Date.parse(pass.startedAt) + 16_000),
  });
  const { footprint, track } = await exportFeatures(app, {
    type: 'event',
    id: app.eventId,
  });
  expect(area(footprint)).toEqual(matchApproximately(getLineAreaM2(20)));
  expect(length(track, { units: 'meters' })).toEqual(matchApproximately(20));
});

test('a land’s export includes ground before its covered-since date, and a running recording', async () => {
  const app = await createTestApp();
  await app.recordLine([0, 0], [0, 50]);
  await app.lands.setCoveredSince(app.landId, '2026-09-20');
  app.device.clock.advanceTime(30 * 86_400_000);
  await app.recording.recordEvent(
    await app.events.createEvent(app.landId, {
      ...EVENT_INPUT,
      date: '2026-10-05',
    }),
  );
  await app.device.walkLine([0, 25], [0, 100]);
  await app.waitForIdle();
  const { footprint } = await exportFeatures(app);
  expect(footprint.geometry.coordinates).toHaveLength(1);
  // The footprint of a recording is updated every 5 s.
  expect(area(footprint)).toBeGreaterThan(getLineAreaM2(93));
  expect(area(footprint)).toBeLessThan(getLineAreaM2(101));
  expect(footprint.properties.coveredAreaM2).toBeCloseTo(area(footprint), 1);
});

test('KML is styled, and its balloons show markup as text', async () => {
  const app = await createTestApp();
  await recordSquare(app);
  await app.lands.updateLand(app.landId, {
    ...LAND_INPUT,
    name: 'A&B <field>\u0001',
  });
  await app.finds.saveFind(
    app.createDraft({
      type: 'custom',
      customLabel: '<i>Écu</i>',
      notes: '<img src=x> ]]>\n$[name]',
    }),
  );
  const { name, Style, Placemark, Folder } = await exportKml(app);
  expect(name).toBe('A&B <field>');
  expect(
    [...Placemark, Folder[0].Placemark].map(placemark => placemark.styleUrl),
  ).toEqual(Style.map(style => `#${style['@_id']}`));
  expect(Style[1].PolyStyle.color).toBe('80006af2');
  expect(Object.keys(Placemark[1].MultiGeometry.Polygon)).toEqual([
    'outerBoundaryIs',
    'innerBoundaryIs',
  ]);
  expect(Folder[1].Placemark).toMatchObject({
    name: '<i>Écu</i> #1',
    description: expect.stringMatching(
      /^<b>&lt;i&gt;Écu&lt;\/i&gt; #1<\/b><br>.*<br>&lt;img src=x&gt; ]]&gt;<br>&#36;\[name]$/,
    ),
    Style: { IconStyle: { color: 'ff0074a8' } },
    Point: { coordinates: '0.90000000,52.20000000' },
  });
});

test('an event without passes or finds gives valid, empty files', async () => {
  const app = await createTestApp();
  expect(await exportFeatures(app)).toEqual({});
  expect((await exportKml(app)).Placemark).toBeUndefined();
  expect(XMLValidator.validate((await exportFile(app, 'gpx')).text)).toBe(true);
});

test.each([
  ['.', ',', '-1.2577000'],
  [',', ';', '-1,2577000'],
])(
  'CSV with the decimal separator "%s" keeps numbers numeric and formulas text',
  async (decimalSeparator, delimiter, longitude) => {
    const app = await createTestApp();
    app.device.clock.setTimeMs(new Date(2026, 8, 5, 23, 30).getTime());
    await app.finds.saveFind(
      app.createDraft({
        type: 'custom',
        customLabel: '-1+1 écu',
        notes: '=1+1;"a",b\nsecond line',
        position: { lat: 51.752, lng: -1.2577 },
      }),
    );
    const { text, name, mimeType } = await exportFile(
      app,
      'csv',
      { type: 'event', id: app.eventId },
      { ...ENGLISH_EXPORT_LOCALE, decimalSeparator },
    );
    expect([text[0], name, mimeType]).toEqual([
      '\ufeff',
      'Morning pass 2026-09-05.csv',
      'text/csv',
    ]);
    expect(
      Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data,
    ).toMatchObject([
      {
        Number: '1',
        Date: '2026-09-05',
        Time: '23:30',
        Label: "'-1+1 écu",
        Longitude: longitude,
        'Grid reference': expect.stringMatching(/^SP 513\d\d 061\d\d$/),
        Notes: '\'=1+1;"a",b\nsecond line',
        Land: 'North Field',
      },
    ]);
  },
);

test.each([
  ['Pré d’Évreux', 'Pré d’Évreux 1.gpx'],
  ['../../a/b\\c: "d"?\n100%', 'a b c d 100 1.gpx'],
  ['...', '1.gpx'],
  ['🪙'.repeat(60), `${'🪙'.repeat(50)} 1.gpx`],
])('the file name for %j is %j', (title, expected) => {
  expect(toFileName(title, '1.gpx')).toBe(expected);
});

test('only the latest shared file is kept, and none after a cancellation', async () => {
  const app = await createTestApp();
  const { files } = app.device.storage;
  await app.recordLine([0, 0], [0, 20]);
  await exportFile(app, 'gpx');
  await exportFile(app, 'kml');
  expect(files.listTemporaryPaths()).toEqual([expect.stringMatching(/\.kml$/)]);

  const controller = new AbortController();
  await expect(
    app.exchange.shareExport(
      { type: 'land', id: app.landId },
      'gpx',
      ENGLISH_EXPORT_LOCALE,
      {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      },
    ),
  ).rejects.toThrow(CancellationError);
  expect(files.listTemporaryPaths()).toEqual([]);
  expect(files.shares).toHaveLength(2);
});
