import { expect } from '@playwright/test';
import { test } from './support/preview';

for (const [timezoneId, time] of [
  ['America/Halifax', '2027-01-09T23:30:00-04:00'],
  ['Pacific/Auckland', '2027-01-09T00:30:00+13:00'],
]) {
  test.describe(`at ${time}`, () => {
    test.use({ timezoneId });

    test('a defaulted date and a chosen date stay on their day', async ({
      page,
      preview,
    }) => {
      await page.clock.install({ time });
      await preview.createLand();
      await preview.createEvent();
      await preview.pressButton('Back');
      await expect(preview.getText('9 Jan 2027')).toBeVisible();

      await preview.pressButton('More for Morning pass');
      await preview.pressButton('Summary');
      await expect(preview.getText('Saturday')).toBeVisible();
      await preview.pressButton('Edit event');
      await preview.enterText('Date', '2027-02-01');
      await preview.pressButton('Save');
      await expect(preview.getText('1 Feb 2027')).toBeVisible();
    });
  });
}

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('numbers have a decimal comma', async ({ page, preview }) => {
    await preview.createLand();
    await preview.pressButton('New event');
    await expect(page.getByLabel('Swath width (m)')).toHaveValue('1,5');
    await preview.enterText('Swath width', '12');
    await preview.pressButton('Save');
    await expect(
      preview.getText('Enter a width between 0,3 and 10 m.'),
    ).toBeVisible();
  });
});
