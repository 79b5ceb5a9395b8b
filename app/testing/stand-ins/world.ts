import type { Point } from '@tracking/domain/distance';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  CameraAccess,
  CameraViewProps,
  DatePickerProps,
  Destination,
  Feedback,
  LocationAccess,
  PictureViewProps,
} from '../../src/phone/device/device.ts';

/** The phone's surroundings. A test or the preview's panel sets them, and the stand-ins obey. */
export interface Surroundings {
  isOnline: boolean;
  isInForeground: boolean;
  isShadeOpen: boolean;
  cameraAccess: CameraAccess;
  locationAccess: LocationAccess;
  position: Point;
  accuracyM: number;
  /** How old each fix is when GPS gives it. */
  fixAgeMs: number;
  isGpsMocked: boolean;
  isGpsHanging: boolean;
}

/** What the app has done to the phone. */
interface Effects {
  /** The props of the camera's view, while one is on screen. */
  runningCamera: CameraViewProps | null;
  shownPictures: PictureViewProps[];
  /** The pictures that were downloaded before any screen showed them. */
  downloadedUris: string[];
  hasCachedPictures: boolean;
  openDatePicker: DatePickerProps | null;
  /** Where the map app was last asked to lead. */
  directionsTo: Destination | null;
  /** The link that the dialer was last opened with. */
  dialled: string | null;
  isKeptAwake: boolean;
  hasAskedForLocation: boolean;
  gpsWatchCount: number;
  hasOpenedSettings: boolean;
  vibrations: Feedback[];
  sounds: Feedback[];
  announcements: string[];
}

export type World = StoreApi<Surroundings & Effects>;

export function createWorld(surroundings: Partial<Surroundings> & { position: Point }): World {
  return createStore<Surroundings & Effects>(() => ({
    isOnline: true,
    isInForeground: true,
    isShadeOpen: false,
    cameraAccess: 'granted',
    locationAccess: 'precise',
    accuracyM: 10,
    fixAgeMs: 0,
    isGpsMocked: false,
    isGpsHanging: false,
    ...surroundings,
    runningCamera: null,
    shownPictures: [],
    downloadedUris: [],
    hasCachedPictures: false,
    openDatePicker: null,
    directionsTo: null,
    dialled: null,
    isKeptAwake: false,
    hasAskedForLocation: false,
    gpsWatchCount: 0,
    hasOpenedSettings: false,
    vibrations: [],
    sounds: [],
    announcements: [],
  }));
}

/** The user leaves the app, perhaps changes something in Settings, and comes back. */
export function leaveAndReturn(world: World, changes: Partial<Surroundings> = {}): void {
  world.setState({ ...changes, isInForeground: false });
  world.setState({ isInForeground: true, hasOpenedSettings: false });
}
