import { test as baseTest, expect } from '@playwright/test';
import sharp from 'sharp';

const ORIGIN = { lat: 52.2431, lng: 0.9172 };
const METERS_PER_DEGREE = { lat: 111_195, lng: 68_086 };

/** A straight line of fixes one second apart. Positions are meters east and north of the origin. */
export const createLeg = ([fromX, fromY], [toX, toY], speedMps) => {
  const stepCount = Math.round(Math.hypot(toX - fromX, toY - fromY) / speedMps);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    lat:
      ORIGIN.lat +
      (fromY + ((toY - fromY) * index) / stepCount) / METERS_PER_DEGREE.lat,
    lng:
      ORIGIN.lng +
      (fromX + ((toX - fromX) * index) / stepCount) / METERS_PER_DEGREE.lng,
    speedMps,
  }));
};

const createPreview = page => {
  const preview = {
    getButton: name => page.getByRole('button', { name, exact: true }),
    getText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    getMap: () => page.getByRole('group', { name: 'Map', exact: true }),
    getFootprint: () => preview.getMap().locator('path[fill^="rgba(242"]'),
    pressButton: name => preview.getButton(name).click(),
    chooseOption: name =>
      page.getByRole('radio', { name, exact: true }).click(),
    enterText: (name, text) => page.getByRole('textbox', { name }).fill(text),

    readMetric: async label => {
      const name = await page
        .getByRole('group', { name: new RegExp(`^${label} \\d`) })
        .getAttribute('aria-label');
      return parseFloat(name.slice(label.length).replace(',', ''));
    },

    /** Works while the panel is collapsed. */
    setControl: async (label, value) => {
      const control = page.locator('#panel').getByLabel(label, { exact: true });
      if (typeof value === 'string') {
        await control.selectOption(value, { force: true });
      } else if ((await control.isChecked()) !== value) {
        await control.dispatchEvent('click');
      }
    },

    createLand: async (name = 'North Field') => {
      await page.goto('/');
      await preview.pressButton('Create land');
      await preview.enterText('Name', name);
      await preview.pressButton('Save');
    },

    createEvent: async (name = 'Morning pass') => {
      await preview.pressButton('New event');
      await preview.enterText('Name', name);
      await preview.pressButton('Save');
      await expect(preview.getButton('Record')).toBeVisible();
    },

    /** Presses Record and plays a walk due north at 1.25 m/s. */
    recordLine: (fromM, toM) =>
      preview.recordFixes(createLeg([0, fromM], [0, toM], 1.25)),

    /** Presses Record and plays one of `fixes` each second. */
    recordFixes: async fixes => {
      const fixCount = fixes.length;
      const rows = fixes.map(({ lat, lng, speedMps }, index) => {
        const time = new Date(Date.UTC(2027, 0, 9, 9, 0, index)).toISOString();
        return `${time},,${time},${lat},${lng},4,${speedMps}`;
      });
      const csv = [
        'receivedAt,command,timestamp,lat,lng,accuracyM,speedMps',
        ...rows,
      ].join('\n');
      await preview.setControl('Source', 'fix log');
      await preview.setControl('Playback speed', '20');
      await page.getByLabel('Fix log', { exact: true }).setInputFiles({
        name: `walk-${fixes[0].lat}.csv`,
        mimeType: 'text/csv',
        buffer: Buffer.from(csv),
      });
      await expect(
        preview.getText(`0 of ${fixCount} fixes played`),
      ).toBeVisible();
      await preview.pressButton('Record');
      await expect(
        preview.getText(`${fixCount} of ${fixCount} fixes played`),
      ).toBeVisible();
    },

    addPhotos: async (buttonName, colors) => {
      const files = await Promise.all(
        colors.map(async background => ({
          name: `${background}.jpg`,
          mimeType: 'image/jpeg',
          buffer: await sharp({
            create: { width: 640, height: 480, channels: 3, background },
          })
            .jpeg()
            .toBuffer(),
        })),
      );
      const fileChooser = page.waitForEvent('filechooser');
      await preview.pressButton(buttonName);
      await (await fileChooser).setFiles(files);
      await expect(
        preview.getButton(`Remove photo ${colors.length}`),
      ).toBeVisible();
    },

    dragPointer: async ([fromX, fromY], [toX, toY]) => {
      await page.mouse.move(fromX, fromY);
      await page.mouse.down();
      await page.mouse.move(toX, toY, { steps: 8 });
      await page.mouse.up();
    },
  };
  return preview;
};

/** Every test fails if the page logs an error or makes a request beyond its own origin. */
export const test = baseTest.extend({
  preview: async ({ page, context, baseURL }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && pageErrors.push(message.text()),
    );
    context.on(
      'request',
      request =>
        new URL(request.url()).origin !== baseURL &&
        pageErrors.push(request.url()),
    );
    await runTest(createPreview(page));
    expect(pageErrors).toEqual([]);
  },
});
