import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Alert, AppState, Linking, Platform } from 'react-native';
import type { Destination, Question, Stop } from '../device/device.ts';
import { directionsUrl } from './directions-url.ts';

export function onForeground(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Android's shade leaves the app active, and only takes its focus. iOS has no such event. */
export function onFocus(listener: () => void): Stop {
  if (Platform.OS !== 'android') return onForeground(listener);

  // With a sheet open, the focus returns to the sheet's window and not to the app's.
  const stopWatchingForeground = onForeground(listener);
  const subscription = AppState.addEventListener('focus', listener);
  return () => {
    stopWatchingForeground();
    subscription.remove();
  };
}

export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}

export function keepAwake(): Stop {
  void activateKeepAwakeAsync();
  return () => void deactivateKeepAwake();
}

export function confirm({
  title,
  message,
  confirmLabel,
  declineLabel,
}: Question): Promise<boolean> {
  const style = declineLabel === undefined ? 'destructive' : 'default';
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: declineLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style, onPress: () => resolve(true) },
    ]);
  });
}

export function openSettings(): void {
  void Linking.openSettings();
}

export function openDirections(destination: Destination): void {
  Linking.openURL(directionsUrl(destination, Platform.OS)).catch(() => {
    Alert.alert('No map app', 'Install a map app or a browser to get directions.');
  });
}

export function dial(url: string): void {
  Linking.openURL(url).catch(() => {
    Alert.alert('No phone app', 'This device cannot make calls.');
  });
}
