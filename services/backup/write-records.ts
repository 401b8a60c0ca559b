import { chunk, groupBy } from 'es-toolkit/array';
import {
  formatEvent,
  formatFind,
  formatLand,
  formatPass,
  formatPoints,
} from '../../formats/backup/format-records';
import { createZeroCounts } from '../../formats/backup/version-1';
import type { RecordCounts } from '../../formats/backup/version-1';
import type { Find, MeasuredPass } from '../../models';
import { applyPause } from '../../models/event-state';
import type { EventWithPasses } from '../../models/read-models';
import type { Collaborators } from '../collaborators';
import type { WriteText } from '../files/text-files';
import type { ServiceContext } from '../service-context';
import { readEventIds } from '../storage/event-queries';
import { readPhotos } from '../storage/find-queries';
import { readLand } from '../storage/land-queries';
import { queryInPages } from '../storage/sql';
import { FINDS_PER_BATCH, readRecordEstimate } from './backup-queries';

export type WrittenRecords = { counts: RecordCounts; photoFileNames: string[] };

/** Writes every record, including the recorder's state and points whose writes are pending. */
export const writeRecords = async (
  { database, clock }: ServiceContext,
  { eventStore, passes }: Collaborators,
  writeText: WriteText,
  onProgress?: (fraction: number) => void,
): Promise<WrittenRecords> => {
  const counts = createZeroCounts();
  const photoFileNames: string[] = [];
  const estimatedCount = await readRecordEstimate(database);
  const reportProgress = (): void =>
    onProgress?.(
      Math.min(1, (counts.points + counts.finds) / (estimatedCount + 1)),
    );

  const writePass = async (pass: MeasuredPass): Promise<void> => {
    await writeText(formatPass(pass));
    counts.passes += 1;
    // A recording adds points after the snapshot of its pass.
    const endSequence =
      pass.endedAt === null ? pass.firstSequence + pass.pointCount : Infinity;
    await passes.readPoints(pass, 'all', async page => {
      const points = page.filter(({ sequence }) => sequence < endSequence);
      for (const line of formatPoints(points)) {
        await writeText(line);
      }
      counts.points += points.length;
      reportProgress();
    });
  };

  const writeFinds = async (eventId: string): Promise<void> => {
    const finds = await queryInPages<Find>(database, {
      table: 'finds',
      columns: '*',
      filter: { column: 'eventId', value: eventId },
    });
    for (const page of chunk(finds, FINDS_PER_BATCH)) {
      const photos = await readPhotos(
        database,
        page.map(({ id }) => id),
      );
      const photosByFindId = groupBy(photos, photo => photo.findId);
      for (const find of page) {
        await writeText(
          formatFind({ ...find, photos: photosByFindId[find.id] ?? [] }),
        );
      }
      photoFileNames.push(...photos.map(photo => photo.localUri));
      counts.finds += page.length;
      counts.photos += photos.length;
      reportProgress();
    }
  };

  const writeEvent = async (snapshot: EventWithPasses): Promise<void> => {
    const event = { ...snapshot, ...applyPause(snapshot, clock.getTimeMs()) };
    await writeText(formatEvent(event));
    counts.events += 1;
    for (const pass of event.passes) {
      await writePass(pass);
    }
    await writeFinds(event.id);
  };

  for (const { id } of await queryInPages<{ id: string }>(database, {
    table: 'lands',
    columns: 'id',
  })) {
    const land = await readLand(database, id);
    if (!land) {
      continue;
    }
    await writeText(formatLand(land));
    counts.lands += 1;
    for (const eventId of await readEventIds(database, id)) {
      const event = await eventStore.loadEvent(eventId);
      if (event) {
        await writeEvent(event);
      }
    }
  }
  return { counts, photoFileNames };
};
