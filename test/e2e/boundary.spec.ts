import { expect } from '@playwright/test';
import { createLeg, test } from './support/preview';

/** Taps a square of 160 dp around the land's center. `toPage` converts an offset from that center. */
const drawSquare = async (page, preview) => {
  await preview.createLand();
  await preview.pressButton('Expand map');
  await preview.pressButton('Draw boundary');
  await expect(preview.getText('No corners yet')).toBeVisible();
  const { x, y, width, height } = await preview
    .getMap()
    .getByLabel('Your position')
    .boundingBox();
  const toPage = (rightDp, downDp) => [
    x + width / 2 + rightDp,
    y + height / 2 + downDp,
  ];
  const corners = [
    toPage(-80, -80),
    toPage(80, -80),
    toPage(80, 80),
    toPage(-80, 80),
  ];
  for (const [index, corner] of corners.entries()) {
    await page.mouse.click(...corner);
    await expect(preview.getButton(`Corner ${index + 1}`)).toBeVisible();
  }
  return { toPage };
};

for (const provider of ['ready', 'no key']) {
  test(`a boundary is drawn and edited with the map provider ${provider}`, async ({
    page,
    preview,
  }) => {
    await page.addInitScript(mapProvider => {
      localStorage.setItem(
        'swathmap-controls',
        JSON.stringify({ state: { mapProvider }, version: 0 }),
      );
    }, provider);
    const { toPage } = await drawSquare(page, preview);
    const readArea = async () => {
      const text = await preview.getText(/corners · /).textContent();
      return Number(text.match(/· ([\d,]+) m²/)[1].replace(',', ''));
    };
    const squareAreaM2 = await readArea();
    const expectAreaRatio = ratio =>
      expect
        .poll(async () => (await readArea()) / squareAreaM2)
        .toBeCloseTo(ratio, 1);

    await preview.dragPointer(toPage(80, -80), toPage(80, -160));
    await expectAreaRatio(1.25);
    await preview.dragPointer(toPage(0, 80), toPage(0, 160));
    await expect(preview.getText(/^5 corners/)).toBeVisible();
    await expectAreaRatio(1.5);
    await preview.pressButton('Corner 1');
    await preview.pressButton('Remove corner');
    await expectAreaRatio(1);
    await preview.pressButton('Undo');
    await expectAreaRatio(1.5);

    const areaText = `${(await readArea()).toLocaleString('en-GB')} m²`;
    await preview.pressButton('Save');
    await expect(preview.getText(`${areaText} · No events`)).toBeVisible();
    await expect(preview.getText('100%')).toBeVisible();
  });
}

test('Not searched shrinks during a recording, and the summary shows the result', async ({
  page,
  preview,
}) => {
  await drawSquare(page, preview);
  await preview.pressButton('Save');
  await preview.createEvent();
  await preview.pressButton('Show passes and layers');
  await page.getByRole('switch', { name: 'Not searched' }).click();
  await preview.pressButton('Hide passes and layers');
  const regions = preview.getMap().locator('path[fill^="rgba(255, 230"]');
  await expect(regions).toHaveCount(0);
  const readFilledShare = () =>
    regions.evaluate((path: SVGPathElement) => {
      const { x, y, width, height } = path.getBBox();
      const samples = Array.from({ length: 500 }, (_, index) =>
        path.isPointInFill(
          new DOMPoint(x + (width * (index + 0.5)) / 500, y + height * 0.4),
        ),
      );
      return samples.filter(Boolean).length / samples.length;
    });

  await preview.recordLine(0, 20);
  await expect.poll(readFilledShare).toBeLessThan(0.995);
  expect(await readFilledShare()).toBeGreaterThan(0.95);
  await preview.pressButton('Pause');
  await preview.recordFixes([
    ...createLeg([4, 20], [4, 0], 1.25),
    ...createLeg([6, 0], [10, 20], 1.25),
  ]);
  await expect.poll(readFilledShare).toBeLessThan(0.9);

  await preview.pressButton('Finish event');
  await preview.pressButton('Finish');
  await expect(
    page.getByRole('img', { name: /^Covered: [1-9]%.*Not searched: [89]\d%/ }),
  ).toBeVisible();
});
