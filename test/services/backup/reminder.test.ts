import { millisecondsInDay } from 'date-fns/constants';
import { createTestApp, EVENT_INPUT, LAND_INPUT } from '../test-app';
import type { TestApp } from '../test-app';
import { createEmptyApp, restoreBackup, saveBackup } from './support';

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});

const isReminderDue = async () => (await app.backup.getStatus()).isReminderDue;
const advanceDays = (dayCount: number) =>
  app.device.clock.advanceTime(dayCount * millisecondsInDay);

const recordOutings = async (outingCount: number) => {
  for (let index = 0; index < outingCount; index++) {
    advanceDays(1);
    await app.recordLine([0, 0], [3, 0]);
    await app.recordLine([3, 0], [0, 0]);
  }
};

test.each([
  ['a backup', () => saveBackup(app)],
  ['a dismissal', () => app.backup.dismissReminder()],
])(
  'is due after three outings, and again three outings after %s',
  async (_name, resetReminder) => {
    for (let cycle = 0; cycle < 2; cycle++) {
      await recordOutings(2);
      expect(await isReminderDue()).toBe(false);
      await recordOutings(1);
      expect(await isReminderDue()).toBe(true);
      await resetReminder();
      await app.relaunchApp();
    }
  },
);

test.each([
  ['a find', () => app.finds.saveFind(app.createDraft())],
  ['a land edit', () => app.lands.updateLand(app.landId, LAND_INPUT)],
  [
    'an event edit',
    () =>
      app.events.updateEvent(app.eventId, { ...EVENT_INPUT, name: 'Evening' }),
  ],
  ['a pass', () => app.recordLine([0, 0], [3, 0])],
  ['a dismissal', () => app.backup.dismissReminder()],
])(
  'is not due without a change, and is due 30 days after %s',
  async (_name, makeChange) => {
    await saveBackup(app);
    advanceDays(100);
    await makeChange();
    await app.waitForIdle();
    advanceDays(29);
    expect(await isReminderDue()).toBe(false);
    advanceDays(1);
    expect(await isReminderDue()).toBe(true);
  },
);

test('is never due for an empty app, or for what a restore has added to one', async () => {
  await recordOutings(3);
  const archive = await saveBackup(app);
  const expectedStatus = await app.backup.getStatus();
  app = await createEmptyApp();
  advanceDays(100);
  expect(await isReminderDue()).toBe(false);
  await restoreBackup(app, archive);
  advanceDays(100);
  expect(await app.backup.getStatus()).toEqual({
    ...expectedStatus,
    isReminderDue: false,
  });
});
