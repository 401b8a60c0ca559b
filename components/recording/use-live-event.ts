import { useState } from 'react';
import { getEventMetrics } from '../../models/event-metrics';
import type { EventDetail } from '../../models/read-models';
import type { ActiveRecording } from '../../services/recording/types';
import { useServices } from '../app/app-context';
import { useVisibleStore } from '../app/live-state';

/** `event` with the recorder's current passes and metrics. */
export const useLiveEvent = (
  event: EventDetail,
): { event: EventDetail; recording: ActiveRecording | null } => {
  const { clock } = useServices();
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
  const { passes } = totals;
  return {
    event: { ...event, ...getEventMetrics(passes, clock.getTimeMs()), passes },
    recording,
  };
};
