import type { MaybePoint, Point } from '@tracking/domain/distance';
import type { CalendarDate, Instant } from '@tracking/domain/time';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Sql } from './sql.ts';

/** Ends a subscription, a timer or a hold. */
export type Stop = () => void;

/** Everything that the app takes from the phone. The entry point hands it in. */
export interface Device {
  build: AppBuild;
  camera: Camera;
  gps: Gps;
  /** The copy of the company's lists. It can be thrown away and downloaded again. */
  cacheDb: Sql;
  /** The work done on this phone, in a file of its own so that clearing the lists cannot touch it. */
  outboxDb: Sql;
  photoFiles: PhotoFiles;
  pictures: Pictures;
  keychain: Keychain;
  network: Network;
  clock: Clock;
  newId: () => string;
  onForeground: (listener: () => void) => Stop;
  /** Fires on return to the app, and also when Android's quick settings close over it. */
  onFocus: (listener: () => void) => Stop;
  vibrate: (feedback: Feedback) => void;
  playSound: (feedback: Feedback) => void;
  /** Has the screen reader say this, if one is on. */
  announce: (words: string) => void;
  keepAwake: () => Stop;
  /** Asks a yes-or-no question. True when the user agrees. */
  confirm: (question: Question) => Promise<boolean>;
  openSettings: () => void;
  /** Hands over to the phone's own map app. */
  openDirections: (destination: Destination) => void;
  /** Opens the phone's dialer with a `tel:` link. */
  dial: (url: string) => void;
  /** The system's date picker, open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

export interface AppBuild {
  version: string;
  /** For development only, since the password then travels unencrypted. */
  allowsPlainHttp: boolean;
}

export interface Permission<Access> {
  readAccess(): Promise<Access>;
  /** Shows the system's prompt, if the system still allows one. */
  requestAccess(): Promise<Access>;
}

export type CameraAccess = 'granted' | 'denied';

export interface CameraViewProps {
  torch: boolean;
  /** Fires many times a second while a code is in view. */
  onCode: (code: string) => void;
  onFailure: () => void;
}

/** Takes a photo, and gives it as an upright JPEG of at most 1,600 px. */
export type Shutter = () => Promise<ArrayBuffer>;

export interface PhotoViewProps {
  torch: boolean;
  onReady: (shutter: Shutter) => void;
  onFailure: () => void;
}

/** Each view fills its parent. Only one of them can run at a time. */
export interface Camera extends Permission<CameraAccess> {
  View: ComponentType<CameraViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}

/** The app's own JPEG files, which the system never clears. */
export interface PhotoFiles {
  save(id: string, jpeg: ArrayBuffer): Promise<void>;
  /** Null when there is no such file. */
  read(id: string): Promise<ArrayBuffer | null>;
  delete(id: string): Promise<void>;
  listIds(): Promise<string[]>;
  /** For showing the file. It may differ at the next launch. */
  uriOf(id: string): string;
}

export interface PictureSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PictureViewProps {
  source: PictureSource;
  fit: 'cover' | 'contain';
  onFailure: () => void;
}

export interface Pictures {
  /** Fills its parent. It keeps what it downloads, and shows that again with no signal. */
  View: ComponentType<PictureViewProps>;
  /** Keeps a picture for `View` to show later. Gives false if it could not be loaded. */
  download(source: PictureSource): Promise<boolean>;
  clearCache(): Promise<void>;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'switchedOff';

export interface GpsReading extends Point {
  accuracyM: number | null;
  /** The platform says that an app made this position up. */
  mocked: boolean;
  /** An age and not a time, since the satellites, the phone and the app each have a clock. */
  ageMs: number;
}

/** A GPS reading, dated by the app's clock. */
export interface Fix extends Omit<GpsReading, 'ageMs'> {
  takenAt: Instant;
}

export interface Gps extends Permission<LocationAccess> {
  /** Never prompts. It may give an old reading first, or none at all. */
  watch(onReading: (reading: GpsReading) => void): Stop;
}

export interface Network {
  transport: AxiosAdapter;
  /** Reports whether the phone has a connection: once soon after the call, then on each change. */
  watch(listener: (isOnline: boolean) => void): Stop;
}

export interface Clock {
  now(): Instant;
  after(ms: number, callback: () => void): Stop;
}

/** Which vibration and sound a scan gets. */
export type Feedback = 'inPlace' | 'wrongPlace' | 'unknown' | 'saved';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** For a question whose "no" is an answer too, and whose "yes" destroys nothing. */
  declineLabel?: string;
}

export interface Destination extends MaybePoint {
  name: string;
  address: string | null;
}

export interface DatePickerProps {
  initial: CalendarDate;
  min?: CalendarDate | null;
  max?: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface Keychain {
  /** Rejects while the phone is locked. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** JSON that holds the tokens whose servers have yet to hear of a sign-out. */
  readSignOuts(): Promise<string | null>;
  saveSignOuts(json: string): Promise<void>;
}
