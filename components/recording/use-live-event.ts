import { useState } from 'react';
import type { EventDetail } from '../../models/read-models';
import type { ActiveRecording } from '../../services/recording/types';
import { useServices } from '../app/app-context';
import { useVisibleStore } from '../app/live-state';

/** Adds what the recorder has measured since `event` was read to the event and its open pass. */
export const useLiveEvent = (
  event: EventDetail,
): { event: EventDetail; recording: ActiveRecording | null } => {
  const recording = useVisibleStore(
    useServices().recording.store,
    ({ activeRecording }) =>
      activeRecording?.eventId === event.id ? activeRecording : null,
  );
  // After Pause the recorder is idle before `event` is read again; its last totals cover that interval.
  const [lastRecording, setLastRecording] = useState(recording);
  const totals =
    recording ?? (event.status === 'recording' ? lastRecording : null);
  if (totals !== lastRecording) {
    setLastRecording(totals);
  }
  if (!totals) {
    return { event, recording };
  }
  const { distanceM, coveredAreaM2 } = totals;
  const passes = event.passes.map(pass =>
    pass.endedAt === null
      ? {
          ...pass,
          distanceM: pass.distanceM + distanceM - event.distanceM,
          addedAreaM2: pass.addedAreaM2 + coveredAreaM2 - event.coveredAreaM2,
        }
      : pass,
  );
  return { event: { ...event, distanceM, coveredAreaM2, passes }, recording };
};
