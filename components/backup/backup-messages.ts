import { compact } from 'es-toolkit/array';
import { BackupError } from '../../formats/backup/backup-error';
import { MAX_PHOTO_COUNT } from '../../models/find';
import type {
  BackupContents,
  RestoreResult,
} from '../../services/backup/types';
import { i18n } from '../../translation';
import { formatDate } from '../../translation/locale-formats';
import { getFailureAdvice } from '../forms/failure-messages';

const NO_BREAK_SPACE = '\u00a0';

type DialogTexts = { title: string; message: string };

const joinSentences = (...sentences: (string | false)[]): string =>
  compact(sentences).join(' ');
export const joinParagraphs = (...paragraphs: (string | false)[]): string =>
  compact(paragraphs).join('\n\n');

/** "1 land, 2 events and 3 finds"; empty if every count is 0. */
const formatCounts = ({
  lands,
  boundaries,
  ...counts
}: RestoreResult['addedCounts']): string => {
  const items = compact([
    lands > 0 && i18n.t('backup.lands', { count: lands }),
    boundaries > 0 && i18n.t('backup.boundaries', { count: boundaries }),
    ...(['events', 'passes', 'finds', 'photos'] as const).map(
      name =>
        counts[name] > 0 && i18n.t(`counts.${name}`, { count: counts[name] }),
    ),
  ]).map(item => item.replace(' ', NO_BREAK_SPACE));
  const last = items.pop() ?? '';
  return items.length === 0
    ? last
    : i18n.t('backup.list', { first: items.join(', '), last });
};

const formatSize = (sizeBytes: number): string =>
  sizeBytes < 1e9
    ? i18n.t('backup.megabytes', { size: Math.ceil(sizeBytes / 1e6) })
    : i18n.t('backup.gigabytes', { size: Math.ceil(sizeBytes / 1e8) / 10 });

const describeContents = ({
  counts,
  missingPhotoCount,
}: BackupContents): string =>
  counts.lands === 0
    ? i18n.t('backup.onlySettings')
    : i18n.t('backup.contents', {
        list: formatCounts({
          ...counts,
          boundaries: 0,
          photos: counts.photos - missingPhotoCount,
        }),
      });

export const describeSavedBackup = (contents: BackupContents): string =>
  joinParagraphs(
    describeContents(contents),
    contents.counts.finds > 0 && i18n.t('backup.privacy'),
    contents.missingPhotoCount > 0 &&
      i18n.t('backup.unreadPhotos', { count: contents.missingPhotoCount }),
  );

export const describePickedBackup = (
  contents: BackupContents,
  isAppEmpty: boolean,
): string =>
  joinParagraphs(
    joinSentences(
      i18n.t('restore.createdAt', {
        time: formatDate(new Date(contents.createdAt), 'dateAndTime'),
      }),
      describeContents(contents),
    ),
    contents.missingPhotoCount > 0 &&
      i18n.t('restore.missingPhotos', { count: contents.missingPhotoCount }),
    !isAppEmpty && i18n.t('restore.mergeRule'),
  );

export const describeRestoreResult = ({
  addedCounts,
  divergedPassCount,
  missingPhotoCount,
  excessPhotoCount,
  duplicateNumberCount,
  areSettingsRestored,
}: RestoreResult): DialogTexts => {
  const list = formatCounts(addedCounts);
  const changes = joinSentences(
    list !== '' && i18n.t('restore.added', { list }),
    areSettingsRestored && i18n.t('restore.settingsRestored'),
    addedCounts.passes > 0 && i18n.t('restore.redrawing'),
  );
  return {
    title: i18n.t(
      changes === '' ? 'restore.nothingAddedTitle' : 'restore.doneTitle',
    ),
    message:
      joinParagraphs(
        changes,
        divergedPassCount > 0 &&
          i18n.t('restore.divergedPasses', { count: divergedPassCount }),
        missingPhotoCount > 0 &&
          i18n.t('restore.missingPhotos', { count: missingPhotoCount }),
        excessPhotoCount > 0 &&
          i18n.t('restore.excessPhotos', {
            count: excessPhotoCount,
            maxCount: MAX_PHOTO_COUNT,
          }),
        duplicateNumberCount > 0 &&
          i18n.t('restore.duplicateNumbers', { count: duplicateNumberCount }),
      ) || i18n.t('restore.nothingAdded'),
  };
};

/** The cause of `error`, and what the user can do about it. */
export const describeFailure = (error: unknown): string => {
  if (!(error instanceof BackupError)) {
    return getFailureAdvice(error);
  }
  const { failure } = error;
  switch (failure.code) {
    case 'unsafe-path':
      return i18n.t('restore.failures.unsafe-path', { name: failure.path });
    case 'invalid-record':
      return i18n.t('restore.failures.invalid-record', failure);
    case 'insufficient-space':
      return i18n.t('restore.failures.insufficient-space', {
        size: formatSize(failure.missingBytes),
      });
    default:
      return i18n.t(`restore.failures.${failure.code}`);
  }
};
