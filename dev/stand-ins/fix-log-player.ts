import { createStore } from 'zustand';
import { parseFixLog } from '../replay/fix-log';
import type { FixLogRow } from '../replay/fix-log';
import type { FixGenerator } from './fix-generator';

type FixRow = Extract<FixLogRow, { type: 'fix' }>;

export const fixLogStore = createStore(() => ({
  rows: [] as FixRow[],
  nextIndex: 0,
  logTimeMs: 0,
}));

/** Keeps the log's fixes; the user gives the commands. */
export const loadFixLog = (text: string): void => {
  const rows = parseFixLog(text).filter(row => row.type === 'fix');
  fixLogStore.setState({
    rows,
    nextIndex: 0,
    logTimeMs: rows[0]?.receivedAtMs ?? 0,
  });
};

/** Plays the log while recording, shifted to the present; otherwise waits at its next fix. */
export const generateLogFixes: FixGenerator = (timeMs, isRecording) => {
  const { rows, nextIndex, logTimeMs } = fixLogStore.getState();
  if (!isRecording) {
    const row = rows[nextIndex] ?? rows.at(-1);
    return row ? [{ ...row.fix, timestampMs: timeMs }] : [];
  }
  let endIndex = nextIndex;
  while (endIndex < rows.length && rows[endIndex].receivedAtMs <= logTimeMs) {
    endIndex += 1;
  }
  fixLogStore.setState({ nextIndex: endIndex, logTimeMs: logTimeMs + 1000 });
  return rows.slice(nextIndex, endIndex).map(({ fix }) => ({
    ...fix,
    timestampMs: fix.timestampMs - logTimeMs + timeMs,
  }));
};
