import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Vibration } from '../device/device.ts';

const PLAY: Record<Vibration, () => Promise<void>> = {
  inPlace: () => notificationAsync(NotificationFeedbackType.Success),
  wrongPlace: () => notificationAsync(NotificationFeedbackType.Error),
  unknown: () => notificationAsync(NotificationFeedbackType.Warning),
  saved: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export function vibrate(vibration: Vibration): void {
  void PLAY[vibration]();
}
