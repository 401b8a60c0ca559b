import { expect } from '@playwright/test';
import { test } from './support/preview';

test('with an empty database and default controls, Record grows a footprint', async ({
  preview,
}) => {
  await preview.createLand();
  await preview.createEvent();
  await preview.pressButton('Record');

  await expect(preview.getFootprint()).toBeInViewport();
  const firstAreaM2 = await preview.readMetric('Covered');
  await expect
    .poll(() => preview.readMetric('Covered'))
    .toBeGreaterThan(firstAreaM2);
  expect(await preview.readMetric('Distance')).toBeGreaterThan(4);
});

test('the commands keep their positions, and the app says when it records nothing', async ({
  page,
  preview,
}) => {
  const readCommandBoxes = () =>
    Promise.all(
      ['Record', 'Pause', 'Stop', 'Finish event'].map(name =>
        preview.getButton(name).boundingBox(),
      ),
    );
  await preview.createLand();
  await preview.createEvent();
  await preview.setControl('Background', 'denied');
  await preview.setControl('GPS error', '2 m');
  await preview.setControl('Playback speed', '100');
  const plannedBoxes = await readCommandBoxes();
  await preview.pressButton('Record');
  await expect(page.getByText(/^Recording only while/)).toBeVisible();
  expect(await readCommandBoxes()).toEqual(plannedBoxes);

  await preview.setControl('Signal', 'none');
  await expect(page.getByRole('alert')).toContainText('not recorded: no GPS');
  await preview.setControl('Playback speed', '20');
  await preview.setControl('Signal', 'good');
  for (const [speedMps, expectedTitle] of [
    ['3.4', 'Too fast to record'],
    ['14', 'In a vehicle'],
  ]) {
    await preview.setControl('Speed (m/s)', speedMps);
    await expect(preview.getText(expectedTitle)).toBeVisible();
  }
  await preview.setControl('Walks', 'never');
  await expect(preview.getText('Waiting after a drive')).toBeVisible();
  await preview.pressButton('Pause');
  await expect(preview.getText('Record resumes pass 1')).toBeVisible();
  expect(await readCommandBoxes()).toEqual(plannedBoxes);
});

test('a reload in mid-recording leaves the event paused with every point', async ({
  page,
  preview,
}) => {
  await preview.createLand();
  await preview.createEvent();
  await preview.recordLine(0, 55);
  await expect.poll(() => preview.readMetric('Distance')).toBe(55);
  // A read queues behind the last insert, so the row proves that it has committed.
  await preview.pressButton('Back');
  await expect(preview.getButton(/^Morning pass.*Recording/)).toBeVisible();
  await page.reload();
  await preview.pressButton('Open event');

  await expect(preview.getText('Paused')).toBeVisible();
  await expect(preview.getFootprint()).toBeInViewport();
  expect([
    await preview.readMetric('Distance'),
    await preview.readMetric('Covered'),
  ]).toEqual([55, 84]);
});

test('a saved event is opened, recorded again, finished and reopened', async ({
  page,
  preview,
}) => {
  await preview.createLand();
  await preview.createEvent();
  await preview.recordLine(0, 50);
  await preview.pressButton('Stop');
  await expect(preview.getText('Record starts pass 2')).toBeVisible();
  await page.reload();
  await preview.pressButton(/^North Field/);
  await preview.pressButton(/^Morning pass.*1 pass.*77 m²/);
  await expect(preview.getFootprint()).toBeInViewport();

  await preview.recordLine(25, 75);
  await preview.pressButton('Finish event');
  await preview.pressButton('Finish');
  await expect(page.getByRole('group', { name: '2 passes' })).toBeVisible();
  for (const text of [
    '114 m²',
    '100 m',
    '+77 m² to this event',
    '+37 m² to this event',
  ]) {
    await expect(preview.getText(text)).toBeVisible();
  }

  await preview.pressButton('Reopen');
  await preview.recordLine(0, 10);
  await preview.pressButton('Stop');
  await preview.pressButton('Back');
  await expect(
    preview.getButton(/^Morning pass.*3 passes.*114 m²/),
  ).toBeVisible();

  await preview.createEvent('Second visit');
  await expect(
    preview.getMap().locator('path[fill^="rgba(123"]'),
  ).toBeInViewport();
  expect(await preview.readMetric('Covered')).toBe(0);
  await preview.recordLine(50, 100);
  await preview.pressButton('Stop');
  await expect.poll(() => preview.readMetric('Covered')).toBe(77);
  await preview.pressButton('Back');
  await expect(preview.getText('Covered 152 m²')).toBeVisible();
});

test('the map and the sheet respond to drags and a long-press, without a provider', async ({
  page,
  preview,
}) => {
  await page.goto('/');
  await Promise.all([
    page.waitForEvent('load'),
    preview.setControl('Provider', 'no key'),
  ]);
  await preview.createLand();
  await preview.createEvent();
  const follow = page.getByRole('switch', { name: 'Follow' });
  const readPositionX = async () =>
    (await page.getByRole('img', { name: 'Your position' }).boundingBox()).x;
  await expect(follow).toBeChecked();
  const centeredX = await readPositionX();

  await preview.dragPointer([250, 300], [350, 300]);
  await expect(follow).not.toBeChecked();
  expect((await readPositionX()) - centeredX).toBeGreaterThan(70);
  await follow.click();
  await expect.poll(readPositionX).toBeCloseTo(centeredX, 0);

  const handle = await preview
    .getButton('Show passes and layers')
    .boundingBox();
  await preview.dragPointer([330, handle.y + 10], [330, handle.y - 250]);
  await expect(preview.getText('On the map')).toBeInViewport();
  await preview.pressButton('Hide passes and layers');

  await page.mouse.click(250, 250, { delay: 900 });
  await expect(preview.getText('New find')).toBeVisible();
});

test('the browser’s geolocation can be the source', async ({
  page,
  context,
  preview,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: -33.9,
    longitude: 151.25,
    accuracy: 5,
  });
  await page.goto('/?location=browser');
  await preview.pressButton('Create land');
  await expect(preview.getText(/^-33.90000, 151.25000/)).toBeVisible();
});

test('a second tab waits for the first, then opens the same data', async ({
  page,
  context,
  preview,
}) => {
  await preview.createLand();
  await expect(preview.getButton('New event')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await expect(secondPage.getByText('North Field')).toBeVisible();
});
