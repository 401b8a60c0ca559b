import { toCalendarDate } from '../../models/calendar-date';
import { createServices } from '../../services';
import type { Database } from '../../services/dependencies';
import type { FixLogCommand, FixLogRow } from './fix-log';
import { createReplayDependencies } from './replay-dependencies';

export type ReplayedEvent = {
  landId: string;
  eventId: string;
  /** The clock at the last row. */
  endTimeMs: number;
};

/** Records `rows` as a new event on a new land, through the app's services. */
export const replayFixLog = async (
  database: Database,
  rows: FixLogRow[],
  swathM: number,
): Promise<ReplayedEvent> => {
  let timeMs = rows[0]?.receivedAtMs ?? 0;
  const { dependencies, emitFix } = createReplayDependencies(database, {
    getTimeMs: () => timeMs,
  });
  let services = await createServices(dependencies);
  const name = 'Replay';
  const landId = await services.lands.createLand({
    name,
    note: '',
    center: null,
  });
  const eventId = await services.events.createEvent(landId, {
    name,
    date: toCalendarDate(timeMs),
    swathM,
  });

  const runCommand = async (command: FixLogCommand): Promise<void> => {
    if (command === 'relaunch') {
      // The old services are idle and receive nothing more, which equals a kill.
      services = await createServices(dependencies);
    } else {
      await services.recording[`${command}Event`](eventId);
    }
  };

  for (const row of rows) {
    timeMs = row.receivedAtMs;
    if (row.type === 'fix') {
      emitFix(row.fix);
    } else {
      await runCommand(row.command);
    }
    await services.waitForIdle();
    if (services.recording.store.getState().writeError) {
      throw new Error(
        `A database write failed at ${new Date(timeMs).toISOString()}`,
      );
    }
  }
  return { landId, eventId, endTimeMs: timeMs };
};
