import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/preview';

const LONG_NAME =
  'Second sweep along the hedge after the late autumn ploughing';

const listSmallTargets = page =>
  page
    .locator(
      '[role=button], [role=radio], [role=tab], [role=slider], div[role=switch]',
    )
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(
          element => Math.min(element.offsetWidth, element.offsetHeight) < 48,
        )
        .map(element => element.ariaLabel ?? element.textContent),
    );

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 390, 844],
]) {
  test(`every screen is accessible in ${colorScheme} at ${width}×${height}`, async ({
    page,
    preview,
  }) => {
    const checkScreen = async expectedText => {
      await expect(preview.getText(expectedText).first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page })
        .exclude('#panel')
        .setLegacyMode()
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes }) =>
            `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
      expect
        .soft(
          [...seriousViolations, ...(await listSmallTargets(page))],
          String(expectedText),
        )
        .toEqual([]);
    };
    const checkSteps = async steps => {
      for (const [buttonName, expectedText] of steps) {
        await preview.getButton(buttonName).last().click();
        await checkScreen(expectedText);
      }
    };
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });

    await page.goto('/');
    await checkSteps([
      ['Settings', 'Units'],
      ['Back', 'No lands yet'],
      ['Create land', 'New land'],
      ['Save', 'Enter a name.'],
    ]);
    await preview.enterText('Name', LONG_NAME);
    await checkSteps([
      ['Save', 'No events yet'],
      ['New event', 'Date'],
    ]);
    await preview.enterText('Name', LONG_NAME);
    await checkSteps([
      ['Save', 'Planned'],
      ['Record', 'Recording'],
      ['Map style', 'Hybrid'],
      ['Close', 'Pause'],
      ['Add find', 'New find'],
      ['Place on the map', 'Place pin here'],
      ['Back', 'New find'],
    ]);
    await preview.addPhotos('Photo library', ['gold', 'teal']);
    await checkScreen('Marker icon');
    await checkSteps([
      ['Save', 'Pause'],
      ['Pause', 'Paused'],
      ['Show passes and layers', 'On the map'],
      ['Finish event', 'Finish this event?'],
      ['Finish', 'Covered area'],
      ['Photo 1 of 2', 'Photo 1 of 2'],
      ['Close', 'Covered area'],
      ['More for pass 1', 'Trim'],
      ['Trim', /^Keeps/],
      ['Back', 'Covered area'],
      ['Back to map', 'Finished'],
    ]);
    await preview.setControl('Foreground', 'denied');
    await checkScreen('Open settings');
    await checkSteps([
      ['Back', 'New event'],
      [/^More for/, 'Delete'],
      ['Delete', /This also removes/],
      ['Cancel', 'New event'],
      ['Expand map', 'Draw boundary'],
      ['Draw boundary', /^No corners yet/],
      ['Back', 'Draw boundary'],
      ['Back', '1 event'],
      ['Land options', 'Import GPX'],
      ['Import GPX', 'Choose file'],
      ['Back', '1 event'],
      ['Back', 'Lands'],
      ['All finds', '#1'],
      [/^Coin #1/, 'Coin #1'],
      ['Share', 'Share this find'],
    ]);
  });
}
