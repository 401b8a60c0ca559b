import { expect } from '@playwright/test';
import { area } from '@turf/turf';
import { readFile } from 'node:fs/promises';
import { formatGpx, ROUTE, WALK_GPX } from '../exchange/gpx-documents';
import { test } from './support/preview';

test('a GPX file is previewed and imported once, and its land is exported', async ({
  page,
  preview,
}) => {
  const chooseFile = async (buttonName, text) => {
    const fileChooser = page.waitForEvent('filechooser');
    await preview.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles({
      name: 'walk.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(text),
    });
  };
  const chooseLandOption = async name => {
    await preview.pressButton('Land options');
    await preview.pressButton(name);
  };

  await preview.createLand();
  await chooseLandOption('Import GPX');
  await chooseFile('Choose file', WALK_GPX.replace('</wpt>', '</trk>'));
  await expect(page.getByText('Line 3: unexpected close tag.')).toBeVisible();
  await chooseFile('Choose another file', formatGpx(ROUTE));
  await expect(preview.getText('Nothing to import')).toBeVisible();

  await chooseFile('Choose another file', WALK_GPX);
  await expect(preview.getText('1 event, 1 pass and 1 find')).toBeVisible();
  await preview.enterText('Swath width', '2');
  await preview.pressButton('Import');
  await expect(page.getByRole('dialog')).toContainText('Left out: 1 route');
  await preview.pressButton('Close');
  await expect(page.getByRole('button', { name: /^Pré haut/ })).toContainText(
    '103 m²',
  );

  await chooseLandOption('Export');
  await expect(page.getByRole('dialog')).toContainText('exact find spots');
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'GeoJSON' }).click();
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(/^North Field .*\.geojson$/);
  expect(
    area(JSON.parse(await readFile(await download.path(), 'utf8'))),
  ).toBeCloseTo(103, 0);

  await chooseLandOption('Import GPX');
  await chooseFile('Choose file', WALK_GPX);
  await expect(preview.getText('Already imported')).toBeVisible();
});
