import type { Pass } from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import { toTimestamp } from '../../models/timestamp';
import { createServices } from '../../services';
import type { Database } from '../../services/dependencies';
import type { Services } from '../../services/types';
import type { FixLogCommand, FixLogRow } from './fix-log';
import { createReplayDependencies } from './replay-dependencies';
import { createReplayLand } from './replay-land';
import type { ReplaySettings } from './replay-land';

export type ReplayedEvent = {
  eventId: string;
  /** The clock at the last row. */
  endTimeMs: number;
};

/** Records `rows` as a new event on a new land, through the app's services. */
export const replayFixLog = async (
  database: Database,
  rows: FixLogRow[],
  settings: ReplaySettings,
): Promise<ReplayedEvent & { landId: string; services: Services }> => {
  let timeMs = rows[0]?.receivedAtMs ?? 0;
  const { dependencies, emitFix } = createReplayDependencies(
    database,
    { getTimeMs: () => timeMs },
    settings.files,
  );
  let services = await createServices(dependencies);
  const landId = await createReplayLand(services, settings);
  const eventId = await services.events.createEvent(landId, {
    name: 'Replay',
    date: toCalendarDate(timeMs),
    swathM: settings.swathM,
  });

  const requirePass = async (index: number): Promise<Pass> => {
    const pass = (await services.events.getEvent(eventId))?.passes.at(index);
    if (!pass) {
      throw new Error(`The event has no pass at ${toTimestamp(timeMs)}`);
    }
    return pass;
  };

  const trimLastPass = async (endedAtMs: number): Promise<void> => {
    const pass = await requirePass(-1);
    await services.passes.trimPass(pass, {
      startedAt: pass.startedAt,
      endedAt: toTimestamp(endedAtMs),
    });
  };

  const runCommand = async (command: FixLogCommand): Promise<void> => {
    if (command === 'relaunch') {
      // The old services are idle and receive nothing more, which equals a kill.
      services = await createServices(dependencies);
    } else if (command === 'delete-first-pass') {
      await services.passes.deletePass(await requirePass(0));
    } else {
      await services.recording[`${command}Event`](eventId);
    }
  };

  for (const row of rows) {
    timeMs = row.receivedAtMs;
    if (row.type === 'fix') {
      emitFix(row.fix);
    } else if (row.type === 'trim') {
      await trimLastPass(row.endedAtMs);
    } else {
      await runCommand(row.command);
    }
    await services.waitForIdle();
    if (services.recording.store.getState().writeError) {
      throw new Error(`A database write failed at ${toTimestamp(timeMs)}`);
    }
  }
  return { services, landId, eventId, endTimeMs: timeMs };
};
