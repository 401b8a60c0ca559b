import { omit, pick } from 'es-toolkit/object';
import fc from 'fast-check';
import { FIND_TYPES } from '../../models';
import { getActiveDurationS } from '../../models/pass-duration';
import { toTimestamp } from '../../models/timestamp';
import { toCoordinate } from '../fakes/scripted-fixes';
import { createTestApp, EVENT_INPUT, LAND_INPUT } from '../services/test-app';
import type { TestApp } from '../services/test-app';
import {
  exportFile,
  importGpx,
  listFinishedEvents,
  readFinds,
} from './support';

const textArbitrary = fc
  .array(
    fc.constantFrom(
      'é',
      '🪙',
      '<b>',
      '&amp;',
      ']]>',
      '"',
      "'",
      '\r\n',
      '\ufffd',
      ' ',
      '$&',
    ),
    { maxLength: 8 },
  )
  .map(parts => `a${parts.join('')}z`);

const passArbitrary = fc.record({
  steps: fc.array(fc.constantFrom('walk', 'pause', 'drift', 'stand', 'gap'), {
    maxLength: 5,
  }),
  trimFraction: fc.option(fc.constantFrom(0.1, 0.4)),
});

const eventArbitrary = fc.record({
  name: textArbitrary,
  swathM: fc.constantFrom(0.3, 1.5, 4),
  passes: fc.array(passArbitrary, { maxLength: 2 }),
  finds: fc.array(
    fc.record({
      type: fc.constantFrom(...FIND_TYPES),
      customLabel: textArbitrary,
      notes: fc.oneof(textArbitrary, fc.constant('')),
      markerColor: fc.constantFrom('#a87400', '#00838f'),
    }),
    { minLength: 1, maxLength: 2 },
  ),
});

const originArbitrary = fc.constantFrom(
  { lat: 52.2, lng: -0.0001 },
  { lat: 1e-7, lng: 1e-7 },
  { lat: -16.8, lng: 179.9999 },
);

const recordPass = async (
  app: TestApp,
  eventId: string,
  origin,
  { steps, trimFraction },
) => {
  const { recording, device } = app;
  let eastM = 0;
  const walkEast = (lengthM: number, options = {}) => {
    device.clock.advanceTime(1000);
    return device.walkLine([eastM, 0], [(eastM += lengthM), 0], {
      origin,
      ...options,
    });
  };
  const actions = {
    walk: () => walkEast(15),
    drift: () => walkEast(5, { fix: { speedMps: 0.05 } }),
    stand: () => walkEast(0.7, { stepM: 0.01 }),
    gap: async () => device.clock.advanceTime(90_000),
    pause: async () => {
      await recording.pauseEvent(eventId);
      device.clock.advanceTime(30_000);
      await recording.recordEvent(eventId);
    },
  };
  await recording.recordEvent(eventId);
  for (const step of steps) {
    await actions[step]();
  }
  await recording.stopEvent(eventId);
  device.clock.advanceTime(5000);
  if (trimFraction !== null) {
    const pass = (await app.getEvent(eventId)).passes.at(-1);
    const [startMs, endMs] = [pass.startedAt, pass.endedAt].map(Date.parse);
    const trimmedMs = (endMs - startMs) * trimFraction;
    await app.passes.trimPass(pass, {
      startedAt: toTimestamp(startMs + trimmedMs),
      endedAt: toTimestamp(endMs - trimmedMs),
    });
  }
};

const describeLand = async (app: TestApp) => {
  await app.waitForIdle();
  const finds = await readFinds(app);
  return (await listFinishedEvents(app)).map(event => ({
    ...pick(event, ['name', 'date', 'swathM', 'durationS']),
    coveredAreaM2: event.coveredAreaM2,
    activeDurationS: getActiveDurationS(event.passes, 0),
    passes: event.passes.map(pass => [
      pass.pointCount,
      pass.distanceM.toFixed(6),
    ]),
    finds: finds
      .filter(find => find.eventId === event.id)
      .map(find => omit(find, ['id', 'eventId', 'landId'])),
  }));
};

test('an exported land is imported with the same events, metrics and finds', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 1, maxLength: 3 }),
      originArbitrary,
      async (events, origin) => {
        const app = await createTestApp();
        for (const { passes, finds, ...input } of events) {
          const eventId = await app.events.createEvent(app.landId, {
            ...EVENT_INPUT,
            ...input,
          });
          for (const pass of passes) {
            await recordPass(app, eventId, origin, pass);
          }
          for (const find of finds) {
            await app.finds.saveFind(
              app.createDraft({
                ...find,
                eventId,
                position: toCoordinate([0, 0], origin),
              }),
            );
          }
          await app.recording.finishEvent(eventId);
          app.device.clock.advanceTime(1000);
        }
        const { text } = await exportFile(app, 'gpx');
        expect(text).not.toMatch(/(lat|lon)="[^"]*e/);

        const otherApp = await createTestApp();
        const summary = await importGpx(otherApp, text, { swathM: 9 });
        expect(summary.needsSwath).toBe(false);
        expect(await describeLand(otherApp)).toEqual(
          (await describeLand(app)).map(event => ({
            ...event,
            coveredAreaM2: expect.closeTo(event.coveredAreaM2, 1),
          })),
        );
      },
    ),
    { seed: 14, numRuns: 15 },
  ));

test('an export is a duplicate in its own land, and gets new find numbers in another', async () => {
  const app = await createTestApp();
  await app.recordLine([0, 0], [0, 20]);
  await app.finds.saveFind(app.createDraft());
  const { text } = await exportFile(app, 'gpx', {
    type: 'event',
    id: app.eventId,
  });
  expect(await importGpx(app, text)).toMatchObject({
    eventDates: [],
    duplicates: { count: 2 },
  });
  const landId = await app.lands.createLand(LAND_INPUT);
  await importGpx(app, text, { landId });
  expect(await readFinds(app)).toMatchObject([
    { findNumber: 1, landId: app.landId },
    { findNumber: 2, landId },
  ]);
});
