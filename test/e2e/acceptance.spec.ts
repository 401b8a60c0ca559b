import { expect } from '@playwright/test';
import { test } from './support/preview';

const countStoredPhotos = page =>
  page.evaluate(async () => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(
      database.transaction('keyval').objectStore('keyval').count(),
    );
  });

test.beforeEach(async ({ preview }) => {
  await preview.createLand();
  await preview.createEvent();
});

test('6. Find with photo', async ({ page, preview }) => {
  await preview.pressButton('Add find');
  await preview.chooseOption('Coin');
  await preview.addPhotos('Camera', ['gold']);
  await preview.pressButton('Save');
  await expect(preview.getButton('Coin')).toBeVisible();
  await page.reload();
  await preview.pressButton(/^North Field/);
  await preview.pressButton(/^Morning pass/);
  await expect(preview.getButton('Add find')).toBeVisible();
  // The marker stands on a stem, so that it does not cover the position.
  await expect(async () => {
    const marker = await preview.getButton('Coin').boundingBox();
    const position = await page
      .getByRole('img', { name: 'Your position' })
      .boundingBox();
    expect(marker.x + marker.width / 2).toBeCloseTo(
      position.x + position.width / 2,
      0,
    );
    expect(Math.abs(marker.y - position.y)).toBeLessThan(marker.height);
  }).toPass({ timeout: 20_000 });
  await preview.pressButton('Coin');

  await expect(
    preview.getButton('Photo 1 of 1').locator('img'),
  ).toHaveJSProperty('naturalWidth', 640);
});

test('7. Custom find validation', async ({ preview }) => {
  await preview.pressButton('Add find');
  await expect(preview.getButton('Save')).toBeEnabled();
  await preview.chooseOption('Custom');
  await expect(preview.getButton('Save')).toBeDisabled();
  await preview.enterText('Label', 'Musket ball');
  await preview.pressButton('Save');
  await expect(preview.getButton('Musket ball')).toBeVisible();
});

test('8. Map styles', async ({ preview }) => {
  await preview.recordLine(0, 20);
  await preview.pressButton('Stop');
  await preview.pressButton('Show passes and layers');
  await preview.chooseOption(/^Pass 1 .*\+32/);
  await preview.pressButton('Hide passes and layers');
  await preview.pressButton('Map style');
  const expectedBox = await preview.getFootprint().boundingBox();
  for (const name of ['Satellite', 'Terrain']) {
    await preview.chooseOption(name);
    await expect(
      preview.getMap().locator(`[data-map-style=${name.toLowerCase()}]`),
    ).toBeVisible();
    expect(await preview.getFootprint().boundingBox()).toEqual(expectedBox);
    await preview.pressButton('Map style');
  }
});

test('12. Cascade delete', async ({ page, preview }) => {
  await preview.pressButton('Add find');
  await preview.addPhotos('Photo library', ['gold', 'teal']);
  await preview.pressButton('Save');
  await preview.pressButton('Record');
  await preview.pressButton('Back');
  expect(await countStoredPhotos(page)).toBe(2);
  await preview.pressButton('Land options');
  await preview.pressButton('Edit land');
  await preview.pressButton('Delete land');
  await expect(preview.getText(/1 event, 1 find and 2 photos/)).toBeVisible();
  await preview.pressButton('Delete');

  await expect(preview.getText('No lands yet')).toBeVisible();
  await expect(preview.getButton(/^Recording/)).toBeHidden();
  expect(await countStoredPhotos(page)).toBe(0);
});

test('the summary’s photos open in the viewer', async ({ page, preview }) => {
  await preview.pressButton('Add find');
  await preview.addPhotos('Photo library', ['gold', 'teal', 'navy']);
  for (const name of ['Save', 'Finish event', 'Finish', 'Photo 2 of 3']) {
    await preview.pressButton(name);
  }
  const viewer = page.getByRole('dialog');
  await expect(
    viewer.getByRole('img', { name: 'Photo 2 of 3' }),
  ).toBeInViewport({ ratio: 0.9 });
  await preview.pressButton('Next photo');
  await expect(
    viewer.getByRole('img', { name: 'Photo 3 of 3' }),
  ).toBeInViewport({ ratio: 0.9 });
  await expect(preview.getButton('Next photo')).toBeDisabled();
});
