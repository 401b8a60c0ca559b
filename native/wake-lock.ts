import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../services/dependencies';

export const wakeLock: WakeLock = {
  setHeld: isHeld => (isHeld ? activateKeepAwake() : deactivateKeepAwake()),
};
