import type { Dependencies } from './dependencies';
import type { EventEditor } from './events/event-editor';
import type { EventImporter } from './events/event-importer';
import type { EventStore } from './events/event-store';
import type { EventService, PassService } from './events/types';
import type { PhotoFiles } from './finds/photo-files';
import type { DerivedData } from './footprint/derived-data';
import type { FootprintService } from './footprint/types';
import type { SettingsService } from './settings-service';

/** The services on which the boundary, backup and exchange services build. */
export type Collaborators = {
  dependencies: Dependencies;
  settings: SettingsService;
  eventStore: EventStore;
  landChanges: EventEditor['landChanges'];
  events: EventService;
  passes: PassService;
  importer: EventImporter;
  footprints: FootprintService;
  derivedData: DerivedData;
  photoFiles: PhotoFiles;
};
