import { Platform, Vibration } from 'react-native';
import type { Vibrator } from '../services/dependencies';

/** Android alternates delays and durations. iOS takes only the delays before 400 ms pulses. */
const PATTERNS_MS =
  Platform.OS === 'ios'
    ? { short: [0], long: [0, 500, 500] }
    : { short: [0, 80], long: [0, 600, 200, 600] };

export const vibrator: Vibrator = {
  vibrate: length => Vibration.vibrate(PATTERNS_MS[length]),
};
