import { expect } from '@playwright/test';
import { test } from './support/preview';

test('a find is logged without GPS, placed, corrected, and found by a word in its notes', async ({
  page,
  preview,
}) => {
  const gridReference = preview.getText(/^TL \d{5} \d{5}$/);
  const placePin = async (offsetXDp: number) => {
    await preview.pressButton('Place on the map');
    await expect(preview.getButton('Place pin here')).toBeEnabled();
    const { width, height } = await preview.getMap().boundingBox();
    await preview
      .getMap()
      .click({ position: { x: width / 2 + offsetXDp, y: height / 2 } });
    await preview.pressButton('Place pin here');
  };
  await preview.createLand();
  await preview.createEvent('After harvest');
  await preview.pressButton('Back');
  await preview.createEvent();
  await preview.setControl('Signal', 'weak');
  await expect(preview.getText(/weak/i)).toBeVisible();
  await preview.setControl('Signal', 'none');

  await preview.pressButton('Add find');
  await expect(
    preview.getText('Set the find’s position to save it.'),
  ).toBeVisible();
  await preview.enterText('Notes (optional)', 'Hammered penny by the oak');
  await preview.addPhotos('Camera', ['silver']);
  await expect(preview.getButton('Save')).toBeDisabled();
  await placePin(-60);
  await preview.pressButton('Save');
  await preview.pressButton('Saved as #1');
  await expect(preview.getText('placed by hand')).toBeVisible();
  const [, firstEasting] = (await gridReference.innerText()).split(' ');

  await preview.pressButton('Edit');
  await placePin(120);
  await preview.pressButton('Event, Morning pass');
  await preview.getButton(/^After harvest/).click();
  await page.getByLabel('Date', { exact: true }).fill('2025-06-14');
  await page.getByLabel('Time', { exact: true }).fill('10:42');
  await preview.pressButton('Save');
  await expect(preview.getText(/2025.*10:42.* · After harvest$/)).toBeVisible();

  await preview.pressButton('Back');
  await expect(page.getByRole('tab', { name: 'Finds, 1 find' })).toBeVisible();
  await preview.pressButton('Back');
  await preview.pressButton('All finds');
  await preview.enterText('Search finds', 'buckle');
  await expect(preview.getText('No matching finds')).toBeVisible();
  await preview.enterText('Search finds', 'OAK');
  await preview.getButton(/^Coin #1, Hammered penny/).click();
  await expect(preview.getButton('Photo 1 of 1')).toBeVisible();
  const [, easting] = (await gridReference.innerText()).split(' ');
  expect(easting - firstEasting).toBeGreaterThan(10);
});
