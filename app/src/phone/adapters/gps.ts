import * as Location from 'expo-location';
import type { Gps } from '../device/device.ts';
import { createFixAgeEstimator } from './fix-age.ts';
import { gpsReadingOf, locationAccessOf } from './readings.ts';

const WATCH_OPTIONS: Location.LocationOptions = {
  // The default aims at 100 m, which is exactly where a fix stops being good.
  accuracy: Location.Accuracy.High,
  // Without this, an Android phone that is held still gets no updates.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

// Shared by all watches, so that the scanner starts with what Home has learned about the clocks.
const ageOf = createFixAgeEstimator();

export const gps: Gps = {
  async readAccess() {
    const permission = await Location.getForegroundPermissionsAsync();
    return locationAccessOf(permission, await Location.hasServicesEnabledAsync());
  },
  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    return locationAccessOf(permission, await Location.hasServicesEnabledAsync());
  },
  watch(onReading) {
    const started = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
      const ageMs = ageOf({ stampedMs: location.timestamp, arrivedMs: Date.now() });
      const reading = ageMs === null ? null : gpsReadingOf(location, ageMs);
      if (reading) onReading(reading);
    });
    // A watch is refused without access. It then gives no fix, and `readAccess` says why.
    const subscription = started.catch(() => null);
    return () => void subscription.then((watch) => watch?.remove());
  },
};
