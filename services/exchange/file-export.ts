import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { writeFindsCsv } from '../../formats/csv-writer';
import type {
  ExportLocale,
  ExportSource,
  ExportWriter,
} from '../../formats/export-source';
import { toFileName } from '../../formats/file-name';
import { writeGeoJson } from '../../formats/geojson-writer';
import { writeGpx } from '../../formats/gpx/gpx-writer';
import { writeKml } from '../../formats/kml-writer';
import type { Find } from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import { toTimestamp } from '../../models/timestamp';
import type { Collaborators } from '../collaborators';
import { CancellationError, throwIfAborted } from '../concurrency/cancellation';
import type { SharedContent, TaskOptions } from '../files/file-dependencies';
import { writeTextFile } from '../files/text-files';
import type { ServiceContext } from '../service-context';
import { queryInPages } from '../storage/sql';
import { createCancellableRunner } from './cancellable-runner';
import { toBoundaryPolygons } from './export-boundary';
import { readStreamedFootprint } from './export-footprint';
import { readExportScope } from './export-scope';
import type { ExportFormat, ExportTarget } from './types';

const FINDS_PER_TASK = 10;
const POINTS_PER_WRITE = 50;
/** Costs estimate the progress, in units of one written track point. */
const FIND_COST = 10;

type FormatDefinition = {
  mimeType: string;
  writeFile: ExportWriter;
  /** For each track point. */
  costs: { track: number; footprint: number };
};

const FORMATS: Record<ExportFormat, FormatDefinition> = {
  gpx: {
    mimeType: 'application/gpx+xml',
    writeFile: writeGpx,
    costs: { track: 1, footprint: 0 },
  },
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    writeFile: writeKml,
    costs: { track: 1, footprint: 1 },
  },
  geojson: {
    mimeType: 'application/geo+json',
    writeFile: writeGeoJson,
    costs: { track: 1, footprint: 1 },
  },
  csv: {
    mimeType: 'text/csv',
    writeFile: writeFindsCsv,
    costs: { track: 0, footprint: 0 },
  },
};

type ExportRequest = {
  target: ExportTarget;
  format: ExportFormat;
  locale: ExportLocale;
  directory: string;
};

/** Stops waiting when `signal` aborts; the work behind `promise` continues. */
const waitUnlessAborted = <Result>(
  promise: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    throwIfAborted(signal);
    signal?.addEventListener('abort', () => reject(new CancellationError()));
  });

/** The returned function writes one export into `directory`. */
export const createFileExporter =
  (context: ServiceContext, collaborators: Collaborators) =>
  async (
    { target, format, locale, directory }: ExportRequest,
    { signal, onProgress }: TaskOptions,
  ): Promise<SharedContent> => {
    const { mimeType, writeFile, costs } = FORMATS[format];
    const { land, events, getTileReaders } = await readExportScope(
      context,
      collaborators,
      target,
    );
    const nowMs = context.clock.getTimeMs();
    const eventNames = new Map(events.map(({ id, name }) => [id, name]));
    const finds = await queryInPages<Find>(context.database, {
      table: 'finds',
      columns: '*',
      filter: { column: `${target.type}Id`, value: target.id },
    });
    finds.sort((first, second) => first.findNumber - second.findNumber);

    const pointCount = sumBy(
      events.flatMap(event => event.passes),
      pass => pass.pointCount,
    );
    const totalCost =
      finds.length * FIND_COST + pointCount * (costs.track + costs.footprint);
    let completedCost = 0;
    const addProgress = (cost: number): void => {
      throwIfAborted(signal);
      completedCost += cost;
      onProgress?.(Math.min(1, completedCost / totalCost));
    };

    const source: ExportSource = {
      ...locale,
      name: target.type === 'land' ? land.name : events[0].name,
      landName: land.name,
      boundary: land.boundary ? toBoundaryPolygons(land.boundary) : [],
      exportedAt: toTimestamp(nowMs),
      events,
      readFinds: async onFind => {
        for (const [index, find] of finds.entries()) {
          if (index % FINDS_PER_TASK === 0) {
            await context.yieldToEventLoop();
          }
          await onFind({
            ...find,
            eventName: eventNames.get(find.eventId) ?? '',
          });
          addProgress(FIND_COST);
        }
      },
      readPoints: (pass, onPoints) =>
        collaborators.passes.readPoints(pass, 'counted', async page => {
          // A recording may have added points that the metrics of `pass` do not include.
          const endSequence = pass.firstSequence + pass.pointCount;
          const includedPoints = page.filter(
            point => point.sequence < endSequence,
          );
          for (const points of chunk(includedPoints, POINTS_PER_WRITE)) {
            await onPoints(points);
            addProgress(points.length * costs.track);
          }
        }),
      readFootprint: async () =>
        readStreamedFootprint(
          await waitUnlessAborted(getTileReaders(), signal),
          createCancellableRunner(context, signal),
          fraction => addProgress(fraction * pointCount * costs.footprint),
        ),
    };

    const date =
      target.type === 'land' ? toCalendarDate(nowMs) : events[0].date;
    const path = `${directory}/${toFileName(source.name, `${date}.${format}`)}`;
    await writeTextFile(
      collaborators.dependencies.files.fileSystem,
      path,
      writeText => writeFile(source, writeText),
      signal,
    );
    return { filePaths: [path], mimeType };
  };
