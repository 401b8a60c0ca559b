import { ENGLISH_EXPORT_LOCALE } from '../../dev/replay/export-locale';
import type { ExportFormat, ExportTarget } from '../../services/exchange/types';
import type { TestApp } from '../services/test-app';

export const pickGpx = (
  app: TestApp,
  content: string | Buffer,
  landId = app.landId,
) => {
  app.device.storage.files.queuedPicks.push({
    name: 'Old walks.gpx',
    bytes: Buffer.from(content),
  });
  return app.exchange.pickGpxFile(landId);
};

export const importGpx = async (
  app: TestApp,
  content: string | Buffer,
  { landId = app.landId, swathM = 1.5 } = {},
) => {
  const pendingImport = await pickGpx(app, content, landId);
  const summary = await pendingImport.commitImport(swathM);
  await pendingImport.releaseFile();
  await app.waitForIdle();
  return summary;
};

/** Oldest first. The test app's own event is planned. */
export const listFinishedEvents = async (app: TestApp, landId = app.landId) =>
  Promise.all(
    (await app.events.listEvents(landId))
      .filter(event => event.status === 'finished')
      .reverse()
      .map(event => app.getEvent(event.id)),
  );

export const readFinds = (app: TestApp) =>
  app.device.storage.queryRows('SELECT * FROM finds ORDER BY findNumber');

export const exportFile = async (
  app: TestApp,
  format: ExportFormat,
  target: ExportTarget = { type: 'land', id: app.landId },
  locale = ENGLISH_EXPORT_LOCALE,
) => {
  await app.exchange.shareExport(target, format, locale);
  const [file] = app.device.storage.files.shares.at(-1).files;
  return { ...file, text: file.bytes.toString() };
};
