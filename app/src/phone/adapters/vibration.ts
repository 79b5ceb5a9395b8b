import { Platform, Vibration } from 'react-native';
import type { Feedback } from '../device/device.ts';
import { vibrationPattern } from './vibration-patterns.ts';

/** Not haptics: they are faint on Android, and an iPhone plays none while its camera is on. */
export function vibrate(feedback: Feedback): void {
  // iOS ignores a new pattern while the last one is still playing.
  Vibration.cancel();
  Vibration.vibrate(vibrationPattern(feedback, Platform.OS));
}
