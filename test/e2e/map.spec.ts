import { expect } from '@playwright/test';
import { offsetCoordinate } from '../../dev/scenarios';
import { WALKER_ORIGIN } from '../../dev/stand-ins/walker';
import { test } from './support/preview';

const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 390, height: 844 };
const MARKER_NAME = /^(Coin|Tool|Jewel\w+|Relic|Trash|Musket ball|\d+ finds)$/;
const CONTROL_NAME =
  /^(Back|Map style|Follow|Compass|Show all the ground|Add find)$/;

const loadField = async (page, preview) => {
  await page.goto('/');
  await page.getByLabel('Load sample field').click();
  await page.getByRole('button', { name: /^North Field/ }).click();
  await expect(page.getByLabel('Load sample field')).toBeEnabled();
  await expect(preview.getFootprint().first()).toBeVisible();
};

const listBoxes = async locator =>
  Promise.all((await locator.all()).map(item => item.boundingBox()));
const getCenter = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
const getMarkers = preview =>
  preview.getMap().getByRole('button', { name: MARKER_NAME });
const getPosition = page => page.getByRole('img', { name: 'Your position' });

const intersectsBox = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

/** Asserts that each match of `locator`, less `insetPx`, is on the map and under no banner, button or sheet. */
const expectUncovered = async (page, locator, insetPx) => {
  const sheet = await page.getByLabel('Show passes and layers').boundingBox();
  const back = await page
    .getByRole('button', { name: 'Back', exact: true })
    .boundingBox();
  const covers = await listBoxes(
    page
      .getByLabel(CONTROL_NAME)
      .filter({ visible: true })
      .or(page.getByRole('alert')),
  );
  const boxes = (await listBoxes(locator)).map(({ x, y, width, height }) => ({
    x: x + insetPx,
    y: y + insetPx,
    width: width - 2 * insetPx,
    height: height - 2 * insetPx,
  }));
  expect(boxes).not.toEqual([]);
  expect(
    boxes.filter(
      box =>
        box.x < 0 ||
        box.x + box.width > page.viewportSize().width ||
        box.y < back.y + back.height ||
        box.y + box.height > sheet.y ||
        covers.some(cover => intersectsBox(box, cover)),
    ),
  ).toEqual([]);
};

test('a saved event opens with its footprint and finds in view, from any distance and without location', async ({
  page,
  context,
  preview,
}) => {
  await loadField(page, preview);
  await context.grantPermissions(['geolocation']);
  await preview.setControl('Source', 'browser');
  const eventNames = [/^First visit/, /^Along the hedge/];
  for (const name of eventNames) {
    await page.getByRole('button', { name }).click();
    await preview.pressButton('Show passes and layers');
    await page.getByRole('switch', { name: 'Earlier finds' }).click();
    await preview.pressButton('Back');
  }

  const checkEvents = async gpsText => {
    for (const [index, name] of eventNames.entries()) {
      await page.setViewportSize([SMALL_PHONE, LARGE_PHONE][index]);
      await page.getByRole('button', { name }).click();
      await expect(preview.getText(gpsText)).toBeVisible();
      await expect(async () => {
        await expectUncovered(page, preview.getFootprint(), 0);
        await expectUncovered(page, getMarkers(preview), 10);
        const footprintBoxes = await listBoxes(preview.getFootprint());
        expect(
          Math.max(...footprintBoxes.map(box => box.height)),
        ).toBeGreaterThan(50);
        const markerNames = await getMarkers(preview).evaluateAll(markers =>
          markers.map(marker => marker.ariaLabel),
        );
        expect(
          markerNames.reduce(
            (count, markerName) => count + (parseInt(markerName, 10) || 1),
            0,
          ),
        ).toBe(4);
      }).toPass({ timeout: 20_000 });
      await preview.pressButton('Back');
    }
  };

  for (const [index, distanceM] of [0, 60, 300, 28_000].entries()) {
    const { lat, lng } = offsetCoordinate(WALKER_ORIGIN, -distanceM, 0);
    // A distinct accuracy shows when this position has reached the app.
    const accuracy = 5 + index;
    await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
    await test.step(`${distanceM} m away`, () =>
      checkEvents(`GPS ±${accuracy} m`));
  }
  await preview.setControl('Foreground', 'denied');
  await test.step('location denied', () => checkEvents('No GPS'));
});

test('on a small phone nothing covers the position, and a dot can be pressed or dragged', async ({
  page,
  preview,
}) => {
  await loadField(page, preview);
  await preview.setControl('Background', 'denied');
  await page.setViewportSize(SMALL_PHONE);
  await page.getByRole('button', { name: /^South strip/ }).click();
  await expect(preview.getText('GPS ±4 m')).toBeVisible();
  await preview.pressButton('Show all the ground');

  const marker = getMarkers(preview).and(page.getByLabel(/^\D/)).first();
  const markerName = await marker.getAttribute('aria-label');
  const [x, y] = getCenter(await marker.boundingBox());
  await preview.dragPointer([x, y], [x + 30, y + 10]);
  await expect
    .poll(async () => getCenter(await marker.boundingBox())[0])
    .toBeGreaterThan(x + 15);
  await expect(preview.getButton('Edit')).toBeHidden();
  // The lowest marker is under its neighbors' touch targets, and the nearest one still gets the press.
  const [draggedX, draggedY] = getCenter(await marker.boundingBox());
  await preview.getMap().click({ position: { x: draggedX, y: draggedY } });
  await expect(
    page.getByRole('heading', { name: `${markerName} #` }),
  ).toBeVisible();
  await preview.pressButton('Close');

  await preview.pressButton('Record');
  await expect(page.getByRole('alert')).toHaveCount(1);
  await expect(() => expectUncovered(page, getPosition(page), 0)).toPass({
    timeout: 20_000,
  });
  await preview.pressButton('Add find');
  await preview.pressButton('Save');
  await expect(preview.getText('#17')).toBeVisible();
  await expect(() => expectUncovered(page, getPosition(page), 0)).toPass({
    timeout: 20_000,
  });
});
