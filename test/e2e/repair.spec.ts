import { expect } from '@playwright/test';
import { createLeg, test } from './support/preview';

test('a walk that was followed by a drive and a walk at home is repaired', async ({
  page,
  preview,
}) => {
  const pressButtons = async (...names) => {
    for (const name of names) {
      await preview.pressButton(name);
    }
  };
  const expectDistance = distanceM =>
    expect.poll(() => preview.readMetric('Distance walked')).toBe(distanceM);

  await preview.createLand();
  await preview.createEvent();
  await preview.recordFixes([
    ...createLeg([0, 0], [0, 100], 1.25),
    ...createLeg([15, 100], [600, 100], 15),
    ...createLeg([615, 100], [615, 350], 1.25),
  ]);

  await test.step('Stop offers to end the pass where the drive began', async () => {
    await preview.pressButton('Stop');
    await expect(page.getByText(/You drove away at \d+:\d\d/)).toBeVisible();
    await pressButtons('End pass there', 'Finish event', 'Finish');
    await expectDistance(100);
    await expect(preview.getText(/^Trimmed by /)).toBeVisible();
  });

  await test.step('the trim is undone after a relaunch', async () => {
    await page.reload();
    await pressButtons(/^North Field/, 'More for Morning pass', 'Summary');
    await pressButtons('More for pass 1', 'Trim', 'Undo trim', 'Save');
    await expectDistance(350);
  });

  await test.step('the slider and the steppers trim both ends', async () => {
    await pressButtons('More for pass 1', 'Trim');
    const getThumbCenter = async name => {
      const thumb = page.getByRole('slider', { name });
      await thumb.hover();
      const { x, y, width, height } = await thumb.boundingBox();
      return [x + width / 2, y + height / 2];
    };
    await preview.dragPointer(
      await getThumbCenter('End'),
      await getThumbCenter('Start'),
    );
    await expect(preview.getText(/^Keeps 1 s /)).toBeVisible();

    // A held stepper repeats, crosses the drive, and stops at the end of the pass.
    await preview.getButton('End later').hover();
    await page.mouse.down();
    await expect(preview.getButton('End later')).toBeDisabled();
    await page.mouse.up();

    const keptText = preview.getText(/^Keeps /);
    await expect(keptText).toHaveText(/ 350 m$/);
    const readKeptDistanceM = async () =>
      Number(/(\d+) m$/.exec(await keptText.textContent())[1]);
    await preview.getButton('End earlier').focus();
    while ((await readKeptDistanceM()) > 100) {
      await page.keyboard.press('Enter');
    }
    await expect(keptText).toHaveText(/ 100 m$/);
    await preview.getButton('Start later').click({ clickCount: 3 });
    const keptDistanceM = await readKeptDistanceM();
    expect(keptDistanceM).toBeLessThan(89);
    await expect(
      preview.getMap().locator('g[stroke^="rgba(242"] path[d^="M"]').first(),
    ).toBeAttached();
    await preview.pressButton('Save');
    await expectDistance(keptDistanceM);
  });

  await test.step('the pass is moved to a new event, then deleted', async () => {
    await pressButtons(
      'More for pass 1',
      'Move to another event',
      'New event',
      /^Use “/,
      'Save',
    );
    await expect(preview.getFootprint().first()).toBeInViewport();
    await pressButtons('Show passes and layers', 'More for pass 1', 'Delete');
    await expect(preview.getText('Delete pass 1?')).toBeVisible();
    await preview.pressButton('Delete');
    await expect(preview.getText('Record starts pass 1')).toBeVisible();
    await expect(preview.getFootprint()).toHaveCount(0);
  });
});
