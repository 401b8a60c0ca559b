import { expect } from '@playwright/test';
import { createDoubleTap } from './support/double-tap';
import { createLeg, test as previewTest } from './support/preview';

const MIN_DELETE_DISTANCE_DP = 24;

const WAYPOINT_GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="52.2431" lon="0.9172"><name>Buckle</name></wpt></gpx>`;

const test = previewTest.extend({
  /** Each step is a button's name or a locator, and a text or a locator that shows after one tap only. */
  doubleTapEach: async ({ page, preview }, runTest) => {
    const doubleTap = await createDoubleTap(page);
    await runTest(async steps => {
      let tapPoint;
      for (const [control, expected] of steps) {
        const expectEffect = () =>
          expect(
            (expected.click ? expected : preview.getText(expected)).first(),
            `the effect of ${control}`,
          ).toBeVisible();
        tapPoint = await doubleTap(
          control.click ? control : preview.getButton(control).last(),
          expectEffect,
        );
        await expectEffect();
      }
      return tapPoint;
    });
  },

  /** Double-taps `opener`, then the confirming button, which must not be under the finger. */
  doubleTapDelete: async ({ page, preview, doubleTapEach }, runTest) =>
    runTest(async (opener, expected, confirmLabel = 'Delete') => {
      const tapPoint = await doubleTapEach([
        [opener, page.getByRole('dialog', { name: /\?$/ })],
      ]);
      await expect
        .poll(async () => {
          const { y, height } = await preview
            .getButton(confirmLabel)
            .boundingBox();
          return Math.max(y - tapPoint.y, tapPoint.y - y - height);
        })
        .toBeGreaterThan(MIN_DELETE_DISTANCE_DP);
      await doubleTapEach([[confirmLabel, expected]]);
    }),
});

test('a double tap on a recording control or a find has the effect of one tap', async ({
  page,
  preview,
  doubleTapEach,
  doubleTapDelete,
}) => {
  const getSwitch = (name, checked) =>
    page.getByRole('switch', { name, checked });
  await preview.createLand();
  await doubleTapEach([['New event', 'Date']]);
  await preview.enterText('Name', 'Morning pass');
  await doubleTapEach([
    ['Save', 'Planned'],
    ['Record', 'Recording'],
    ['Pause', 'Record resumes pass 1'],
    ['Record', 'Recording'],
    [getSwitch('Follow', true), getSwitch('Follow', false)],
    ['Back', 'New event'],
    [/^Recording · /, 'Add find'],
    ['Add find', 'New find'],
  ]);
  await preview.addPhotos('Photo library', ['gold', 'teal', 'navy']);
  await doubleTapEach([
    ['Remove photo 1', 'Photos (2 of 10)'],
    ['Save', 'Add find'],
  ]);
  await expect(preview.getButton('Pause')).toBeEnabled();
  await doubleTapEach([
    ['Stop', 'Record starts pass 2'],
    ['Finish event', 'Finish this event?'],
    ['Finish', 'Covered area'],
    ['Photo 1 of 2', preview.getButton('Next photo')],
    ['Close', 'Covered area'],
    ['Back to map', 'Finished'],
    ['Summary', 'Reopen'],
    ['Reopen', 'Paused'],
    [/^Coin/, 'Coin #1'],
    ['Share', 'Share this find'],
    [/^Without its position/, 'Coin #1'],
    ['Edit', 'Edit find'],
  ]);
  await doubleTapDelete('Delete find', 'Record starts pass 2');
});

test('a double tap that navigates, saves, moves or deletes has the effect of one tap', async ({
  page,
  preview,
  doubleTapEach,
  doubleTapDelete,
}) => {
  await page.goto('/');
  await doubleTapEach([
    ['Settings', 'Units'],
    [
      preview.getText('Follow my position by default'),
      page.getByRole('switch', { name: /^Follow/, checked: false }),
    ],
    ['Save', 'No lands yet'],
    ['Create land', 'New land'],
  ]);
  await preview.enterText('Name', 'North Field');
  await doubleTapEach([['Save', 'No events yet']]);
  await preview.createEvent('Low tide');
  await doubleTapEach([['Back', 'New event']]);
  await preview.createEvent();
  await preview.recordLine(0, 50);
  await preview.pressButton('Stop');

  // On a small screen, a row lies where Record appears.
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTapEach([
    ['Back', 'New event'],
    ['Back', 'Lands'],
    [/^North Field/, 'New event'],
    [/^Morning pass/, 'Record starts pass 2'],
    ['Show passes and layers', 'Passes'],
    ['More for pass 1', 'Trim'],
    ['Trim', 'Trim pass 1'],
  ]);
  await expect(preview.getButton('Undo trim')).toBeHidden();
  await preview.pressButton('End earlier');
  await doubleTapEach([
    ['Save', 'Record starts pass 2'],
    ['Show passes and layers', /^Trimmed by/],
    ['More for pass 1', 'Trim'],
    ['Move to another event', 'Low tide'],
    [/^Low tide/, 'Move'],
    ['Move', 'Moved to “Low tide”'],
    ['Open that event', 'Record starts pass 2'],
    ['Show passes and layers', 'Passes'],
    ['More for pass 1', 'Trim'],
  ]);
  await doubleTapDelete('Delete', 'Record starts pass 1');
  await doubleTapEach([
    ['Back', 'New event'],
    ['More for Low tide', 'Summary'],
  ]);
  await doubleTapDelete('Delete', '1 event');
  await doubleTapEach([
    ['More for Morning pass', 'Summary'],
    ['Edit', 'Edit event'],
    ['Save', 'New event'],
    ['More for Morning pass', 'Summary'],
    ['Move to another land', 'You have no other land yet.'],
    ['New land', 'Note (optional)'],
  ]);
  await preview.enterText('Name', 'Beach');
  await doubleTapDelete('Back', 'New event', 'Discard');
  await doubleTapEach([
    ['Land options', 'Edit land'],
    ['Edit land', 'Note (optional)'],
  ]);
  await doubleTapDelete('Delete land', 'No lands yet');
});

test('a double tap on a boundary or file control has the effect of one tap', async ({
  page,
  preview,
  doubleTapEach,
  doubleTapDelete,
}) => {
  const downloads = [];
  const fileChoosers = [];
  page.on('download', download => downloads.push(download));
  page.on('filechooser', fileChooser => fileChoosers.push(fileChooser));
  const chooseFile = async file => {
    await expect.poll(() => fileChoosers).toHaveLength(1);
    await fileChoosers.pop().setFiles(file);
  };
  await preview.createLand();

  await doubleTapEach([
    ['Land options', 'Edit land'],
    ['Import GPX', 'Choose file'],
    ['Choose file', 'Import GPX'],
  ]);
  await chooseFile({
    name: 'finds.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(WAYPOINT_GPX),
  });
  await doubleTapEach([
    ['Import', 'Import finished'],
    ['Close', '1 event'],
    ['Expand map', 'Draw boundary'],
    ['Draw boundary', 'No corners yet'],
    [preview.getMap(), '1 corner'],
  ]);
  for (const x of [80, 260]) {
    await preview.getMap().click({ position: { x, y: 560 } });
  }
  await doubleTapEach([
    ['Save', 'Edit boundary'],
    ['Edit boundary', /3 corners/],
    ['Boundary options', 'Remove boundary'],
  ]);
  await doubleTapDelete('Remove boundary', 'Draw boundary', 'Remove');

  await doubleTapEach([
    ['Back', preview.getButton('Land options')],
    ['Land options', 'Export'],
    ['Export', 'Export this land'],
    [/^Spreadsheet/, 'New event'],
    ['Back', 'Lands'],
    ['Settings', 'Units'],
    ['Back up', 'Backup saved'],
    ['Close', 'Units'],
    ['Restore', 'Units'],
  ]);
  await expect.poll(() => downloads).toHaveLength(2);
  await chooseFile(await downloads[1].path());
  await expect(preview.getText('Restore this backup?')).toBeVisible();
  await doubleTapEach([['Restore', 'Nothing to add']]);
});

test('a double tap on the drive offer, the conflict dialog, a pin or a date has the effect of one tap', async ({
  preview,
  doubleTapEach,
}) => {
  await preview.createLand();
  await preview.createEvent();
  await preview.recordFixes([
    ...createLeg([0, 0], [0, 30], 1.25),
    ...createLeg([15, 30], [300, 30], 15),
  ]);
  await doubleTapEach([
    ['Stop', /^You drove away/],
    ['End pass there', 'Record starts pass 2'],
    ['Show passes and layers', /^Trimmed by/],
    ['Record', 'Recording'],
    ['Back', 'New event'],
  ]);
  await preview.createEvent('Low tide');
  await doubleTapEach([
    ['Record', '“Morning pass” is recording'],
    ['Pause it and record here', 'Recording'],
    ['Add find', 'New find'],
    ['Place on the map', 'Place pin here'],
    ['Place pin here', 'New find'],
    ['Save', '#1'],
    ['Stop', 'Record starts pass 2'],
    ['Back', 'New event'],
    ['Expand map', 'Draw boundary'],
    [/Any date/, 'Use this date'],
    ['Use this date', 'Draw boundary'],
  ]);
  await expect(preview.getText('Any date')).toBeHidden();
});
