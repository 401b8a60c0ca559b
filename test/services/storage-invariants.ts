import { sumBy } from 'es-toolkit/math';
import { bbox, multiPolygon } from '@turf/turf';
import { readReplayResult } from '../../dev/replay/replay-result';
import { completeComputation } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
} from '../../geometry/footprint/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile } from '../../geometry/types';
import type { Coordinate } from '../../models';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';
import { getDistanceM } from '../../models/track-distance';
import { readAllEventTiles } from '../../services/storage/tile-queries';
import { matchApproximately } from './test-app';
import type { TestApp } from './test-app';

/** Adds the swath along `lines` to `tiles`, and returns their total area. */
const addCoverage = (
  tiles: Map<string, FootprintTile>,
  lines: Coordinate[][],
  swathM: number,
) => {
  const merge = mergeBuffer(bufferLines(lines, swathM), [...tiles.values()]);
  completeComputation(merge).forEach(tile => tiles.set(getTileKey(tile), tile));
  return sumBy([...tiles.values()], tile => tile.areaM2);
};

const getLengthM = (line: Coordinate[]) =>
  line
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceM(line[index], point), 0);

/** An outline is an approximation, so only its bounds are compared, to 2% of their size. */
const expectCurrentOutline = (
  outline: string | null,
  tiles: FootprintTile[],
) => {
  if (tiles.length === 0) {
    expect(outline).toBeNull();
    return;
  }
  const expected = bbox(
    multiPolygon(tiles.flatMap(tile => JSON.parse(tile.geoJson).coordinates)),
  );
  const toleranceDeg =
    0.02 * (expected[2] - expected[0] + expected[3] - expected[1]);
  bbox(JSON.parse(outline!)).forEach((valueDeg, index) =>
    expect(Math.abs(valueDeg - expected[index])).toBeLessThan(toleranceDeg),
  );
};

/** Returns the event's segments. */
const expectConsistentEvent = async ({ device }: TestApp, event: any) => {
  const database = await device.storage.getDatabase();
  const nowMs = device.clock.getTimeMs();
  const { geometry } = await readReplayResult(database, {
    eventId: event.id,
    endTimeMs: nowMs,
  });
  const lines = geometry.track.coordinates.map(line =>
    line.map(([lng, lat]) => ({ lat, lng })),
  );
  const tiles = await readAllEventTiles(database, event.id);
  const passes = await device.storage.queryRows(
    'SELECT * FROM passes WHERE eventId = ? ORDER BY "index"',
    [event.id],
  );
  expect(event).toMatchObject({
    coveredAreaM2: matchApproximately(
      addCoverage(new Map(), lines, event.swathM),
    ),
    distanceM: expect.closeTo(sumBy(lines, getLengthM), 5),
    durationS: getDurationS(passes, nowMs),
    finishedAt: event.status === 'finished' ? expect.any(String) : null,
  });
  expectCurrentOutline(event.footprintGeoJson, tiles);
  expect(sumBy(tiles, tile => tile.areaM2)).toBeCloseTo(event.coveredAreaM2, 2);
  expect(sumBy(passes, pass => pass.addedAreaM2)).toBeCloseTo(
    event.coveredAreaM2,
    6,
  );
  passes.forEach((pass, index) => {
    expect(pass.index).toBe(index + 1);
    expect(pass.pausedDurationS).toBeGreaterThanOrEqual(0);
    expect(getDurationS([pass], nowMs)).toBeCloseTo(
      getActiveDurationS([pass], nowMs) + pass.pausedDurationS,
    );
  });
  return lines;
};

/** With no event recording: derived data equals a rebuild from the points, and nothing is orphaned. */
export const expectConsistentStorage = async (app: TestApp) => {
  await app.waitForIdle();
  const { queryRows, photoFiles } = app.device.storage;
  expect(await queryRows('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    await queryRows("SELECT id FROM events WHERE status = 'recording'"),
  ).toEqual([]);
  for (const table of ['stale_events', 'stale_lands', 'stale_land_tiles']) {
    expect(await queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  }
  for (const land of await queryRows('SELECT * FROM lands')) {
    const events = await queryRows('SELECT * FROM events WHERE landId = ?', [
      land.id,
    ]);
    const landTiles = new Map<string, FootprintTile>();
    let areaM2 = 0;
    for (const event of events) {
      areaM2 = addCoverage(
        landTiles,
        await expectConsistentEvent(app, event),
        event.swathM,
      );
    }
    expect(land.coveredAreaM2).toEqual(matchApproximately(areaM2));
    expectCurrentOutline(land.footprintGeoJson, [...landTiles.values()]);
  }
  const photos = [
    ...(await queryRows('SELECT localUri FROM photos')),
    ...((await app.finds.getStoredDraft())?.photos ?? []),
  ];
  expect(new Set(photoFiles.keys())).toEqual(
    new Set(photos.map(photo => photo.localUri)),
  );
};
