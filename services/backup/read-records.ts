import { BackupError } from '../../formats/backup/backup-error';
import { parseRecord } from '../../formats/backup/parse-records';
import { RECORDS_FILE_NAME } from '../../formats/backup/version-1';
import type { BackupRecord } from '../../formats/backup/version-1';
import type { FileSystem, TaskOptions } from '../files/file-dependencies';
import { readTextSlices } from '../files/text-files';

const MAX_LINE_LENGTH = 1_000_000;

/** Streams the records file of the backup that was extracted to `directory`. */
export const readRecords = async (
  fileSystem: FileSystem,
  directory: string,
  onRecord: (record: BackupRecord, lineNumber: number) => void | Promise<void>,
  { isValidated, ...options }: TaskOptions & { isValidated: boolean },
): Promise<void> => {
  let lineNumber = 0;
  let partialLine = '';

  const consumeText = async (text: string): Promise<void> => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    if (lines[0].length > MAX_LINE_LENGTH) {
      throw new BackupError({
        code: 'invalid-record',
        fileName: RECORDS_FILE_NAME,
        lineNumber: lineNumber + 1,
        field: 'record.length',
      });
    }
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      lineNumber += 1;
      if (line.trim() !== '') {
        await onRecord(parseRecord(line, lineNumber, isValidated), lineNumber);
      }
    }
  };

  await readTextSlices(
    fileSystem,
    `${directory}/${RECORDS_FILE_NAME}`,
    consumeText,
    options,
  );
  await consumeText('\n');
};
