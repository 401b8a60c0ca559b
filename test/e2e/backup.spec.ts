import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { test } from './support/preview';

test('backs up a land with a photo, resets, restores, and shows the same summary and photo', async ({
  page,
  preview,
}) => {
  const readSummary = async () => {
    const photo = preview.getButton('Photo 1 of 1').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 640);
    return {
      text: await page.locator('#root').innerText(),
      photoBytes: await photo.evaluate(async ({ src }) =>
        new Uint8Array(await (await fetch(src)).arrayBuffer()).join(),
      ),
    };
  };
  const openSummary = async () => {
    await preview.pressButton(/^North Field/);
    await preview.pressButton(/^More.*Morning pass/);
    await preview.pressButton('Summary');
  };
  const pickBackup = async buffer => {
    const fileChooser = page.waitForEvent('filechooser');
    await preview.pressButton('Restore a backup');
    await (
      await fileChooser
    ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  };

  await preview.createLand();
  await preview.createEvent();
  await preview.pressButton('Add find');
  await preview.chooseOption('Coin');
  await preview.addPhotos('Camera', ['gold']);
  await preview.pressButton('Save');
  await preview.recordLine(0, 50);
  await preview.pressButton('Stop');
  await expect(preview.getButton('Stop')).toBeDisabled();
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await openSummary();
  await expect(preview.getText('77 m²').first()).toBeVisible();
  const expectedSummary = await readSummary();

  await page.reload();
  await preview.pressButton('Settings');
  const download = page.waitForEvent('download');
  await preview.pressButton('Back up');
  const archive = await readFile(await (await download).path());
  await preview.pressButton('Close');
  await expect(preview.getText(/^Last backup: /)).toBeVisible();

  await preview.pressButton('Reset');
  await pickBackup(archive.subarray(0, -100));
  await expect(preview.getText(/This file is incomplete/)).toBeVisible();
  await preview.pressButton('Close');
  await pickBackup(archive);
  await expect(
    preview.getText(
      /It holds 1\sland, 1\sevent, 1\spass, 1\sfind and 1\sphoto/,
    ),
  ).toBeVisible();
  await preview.pressButton('Restore');
  await expect(preview.getText('Backup restored')).toBeVisible();
  await preview.pressButton('Close');
  await openSummary();
  await expect.poll(readSummary).toEqual(expectedSummary);
});
