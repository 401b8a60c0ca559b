import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { useAccessNotice } from '../location/LocationAccessBanner';
import {
  useAfterDriveNotice,
  useForegroundOnlyNotice,
  useInterruptionNotice,
  useMissedTimeNotice,
  useWriteErrorNotice,
} from './use-notices';

type Props = {
  /** The event whose map is open, which adds the notices about location access and drives. */
  openEventId?: string;
  bannerStyle: StyleProp<ViewStyle>;
};

/** One banner, for the most urgent of the reasons that a walk is not, or was not, recorded. */
export const RecordingNotices = ({
  openEventId,
  bannerStyle,
}: Props): ReactElement | null => {
  const { store } = useServices().recording;
  const interruption = useStore(store, state => state.interruption);
  const isRecording = useStore(store, state => state.activeRecording !== null);
  const interruptionNotice = useInterruptionNotice(interruption, openEventId);
  const accessNotice = useAccessNotice();
  const isOwnInterruption = interruption?.eventId === openEventId;
  const accessOrInterruptionNotice =
    openEventId !== undefined && accessNotice
      ? { ...accessNotice, ...(isOwnInterruption && interruptionNotice) }
      : interruptionNotice;
  const notice = compact([
    // "Saved up to" is true during a write error only if no point awaits its write.
    interruption?.isRestored && accessOrInterruptionNotice,
    useWriteErrorNotice(),
    !isRecording && accessOrInterruptionNotice,
    useMissedTimeNotice(),
    useAfterDriveNotice(openEventId),
    useForegroundOnlyNotice(openEventId),
    interruptionNotice,
  ]).at(0);
  return notice ? <Banner {...notice} style={bannerStyle} /> : null;
};
