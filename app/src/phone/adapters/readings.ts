import type { BarcodeScanningResult } from 'expo-camera';
import type { LocationObjectCoords, LocationPermissionResponse } from 'expo-location';
import type { NetworkState } from 'expo-network';
import type { GpsReading, LocationAccess } from '../device/device.ts';

/** On Android `data` is text for display, `raw` is what the barcode holds, and both can be null. */
export function codeOf({ raw, data }: Pick<BarcodeScanningResult, 'raw' | 'data'>): string {
  return raw ?? data ?? '';
}

interface PlatformLocation {
  coords: Pick<LocationObjectCoords, 'latitude' | 'longitude' | 'accuracy'>;
  mocked?: boolean;
}

/** Null for a negative accuracy, which is how iOS says that the coordinates are invalid. */
export function gpsReadingOf(
  { coords, mocked = false }: PlatformLocation,
  ageMs: number,
): GpsReading | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked, ageMs };
}

/** Approximate location counts as granted, though it can be kilometres off. */
export function locationAccessOf(
  permission: Pick<LocationPermissionResponse, 'granted' | 'ios' | 'android'>,
  isSwitchedOn: boolean,
): LocationAccess {
  if (!isSwitchedOn) return 'switchedOff';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

/** Not `isInternetReachable`: a company's server may be on a network with no internet. */
export function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

/** op-sqlite passes on SQLite's own words for SQLITE_NOTADB and SQLITE_CORRUPT. */
export function isDamagedFile(error: unknown): boolean {
  return /file is not a database|malformed/.test(String(error));
}
