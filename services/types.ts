import type { StoreApi } from 'zustand/vanilla';
import type { Clock, Unsubscribe } from './dependencies';
import type { LandService } from './lands/types';
import type { EventService, PassService } from './events/types';
import type { FindService } from './finds/types';
import type { SettingsService } from './settings-service';
import type { RecordingService } from './recording/types';
import type { FootprintService } from './footprint/types';
import type { LocationService } from './location/types';
import type { DeviceState } from './service-context';
import type { BackupService } from './backup/types';
import type { BoundaryService } from './boundary/types';
import type { ExchangeService } from './exchange/types';

export type Services = {
  lands: LandService;
  events: EventService;
  passes: PassService;
  boundaries: BoundaryService;
  backup: BackupService;
  exchange: ExchangeService;
  finds: FindService;
  settings: SettingsService;
  recording: RecordingService;
  footprints: FootprintService;
  location: LocationService;
  deviceStore: StoreApi<DeviceState>;
  clock: Clock;
  /**
   * Calls `listener` whenever the result of a land, event or find read may have changed, before
   * the command that changed it resolves. Track points and the 5 s footprint update do not call it.
   */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
  /** Resolves when no fix, write attempt, rebuild, outline or file deletion is in progress. */
  waitForIdle: () => Promise<void>;
};
