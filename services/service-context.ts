import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { createBackgroundTasks } from './concurrency/background-tasks';
import type { BackgroundTasks } from './concurrency/background-tasks';
import { createEmitter } from './concurrency/emitter';
import type { Emitter } from './concurrency/emitter';
import { createYield } from './concurrency/yield';
import type { Database, Dependencies } from './dependencies';
import { createPassClock } from './recording/pass-clock';
import type { PassClock } from './recording/pass-clock';
import { createWriteQueue } from './storage/write-queue';
import type { WriteQueue } from './storage/write-queue';

export type DeviceState = { isOnline: boolean; isAppActive: boolean };

/** State that the services of one process share. */
export type ServiceContext = {
  database: Database;
  clock: PassClock;
  deviceStore: StoreApi<DeviceState>;
  tasks: BackgroundTasks;
  writeQueue: WriteQueue;
  /** Backs `Services.subscribeToChanges`. */
  dataChanges: Emitter;
  /** Ends the current JavaScript task, on a locked screen too. */
  yieldToEventLoop: () => Promise<void>;
};

export const createServiceContext = (
  database: Database,
  { clock, appStateSource }: Dependencies,
): ServiceContext => {
  const tasks = createBackgroundTasks();
  const deviceStore = createStore<DeviceState>(() => ({
    isOnline: true,
    isAppActive: appStateSource.isActive(),
  }));
  return {
    database,
    clock: createPassClock(clock, deviceStore),
    deviceStore,
    tasks,
    writeQueue: createWriteQueue(database, tasks),
    dataChanges: createEmitter(),
    yieldToEventLoop: createYield(database, deviceStore),
  };
};
