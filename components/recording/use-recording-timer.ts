import type { ActiveRecording } from '../../services/recording/types';
import { formatTimer } from '../../translation/measurements';
import { useClockSelector } from '../app/live-state';

/** The running active duration of `recording`, or `idleDurationS` without one, as "0:42:17". */
export const useRecordingTimer = (
  recording: ActiveRecording | null,
  idleDurationS = 0,
): string =>
  useClockSelector(nowMs =>
    formatTimer(
      recording
        ? recording.activeDurationAtResumeS +
            Math.max(0, nowMs - recording.resumedAtMs) / 1000
        : idleDurationS,
    ),
  );
