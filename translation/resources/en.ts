import { backupTexts } from './en/backup';
import { boundaryTexts } from './en/boundary';
import { commonTexts } from './en/common';
import { eventsTexts } from './en/events';
import { exchangeTexts } from './en/exchange';
import { findsTexts } from './en/finds';
import { landsTexts } from './en/lands';
import { mapTexts } from './en/map';
import { recordingTexts } from './en/recording';
import { settingsTexts } from './en/settings';

/** `{{name}}` is the user's own text. It is the last placeholder of its string, so that i18next never rescans it. */
export const en = {
  appName: 'Swathmap',
  ...commonTexts,
  ...landsTexts,
  ...eventsTexts,
  ...recordingTexts,
  ...mapTexts,
  ...findsTexts,
  ...boundaryTexts,
  ...backupTexts,
  ...exchangeTexts,
  ...settingsTexts,
} as const;
