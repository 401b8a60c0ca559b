import type { TileChange } from '../geometry/types';
import type { TrackPoint } from '../models';
import { createBackgroundTasks } from './concurrency/background-tasks';
import type { BackgroundTasks } from './concurrency/background-tasks';
import { createEmitter } from './concurrency/emitter';
import type { Emitter } from './concurrency/emitter';
import type { Clock, Database } from './dependencies';
import { createEventCache } from './storage/event-cache';
import type { EventCache } from './storage/event-cache';
import { createWriteQueue } from './storage/write-queue';
import type { WriteQueue } from './storage/write-queue';

export type DeviceState = { isOnline: boolean; isAppActive: boolean };

/** State that the services of one process share. */
export type ServiceContext = {
  database: Database;
  clock: Clock;
  tasks: BackgroundTasks;
  writeQueue: WriteQueue;
  eventCache: EventCache;
  /** Backs `Services.subscribeToChanges`. */
  dataChanges: Emitter;
  /** `ownerId` is an event id or a land id. */
  tileChanges: Emitter<{ ownerId: string; change: TileChange }>;
  /** An event's outline has been stored, or the event has been deleted. */
  outlineChanges: Emitter<{ landId: string; eventId: string }>;
  /** Points of one pass, emitted before they commit. */
  newPoints: Emitter<TrackPoint[]>;
};

export const createServiceContext = (
  database: Database,
  clock: Clock,
): ServiceContext => {
  const tasks = createBackgroundTasks();
  return {
    database,
    clock,
    tasks,
    writeQueue: createWriteQueue(database, tasks),
    eventCache: createEventCache(database),
    dataChanges: createEmitter(),
    tileChanges: createEmitter(),
    outlineChanges: createEmitter(),
    newPoints: createEmitter(),
  };
};
