import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import appConfig from '../app.json';
import { camera } from './phone/adapters/camera.tsx';
import { DatePicker } from './phone/adapters/date-picker.tsx';
import { gps } from './phone/adapters/gps.ts';
import { keychain } from './phone/adapters/keychain.ts';
import { network } from './phone/adapters/network.ts';
import { photoFiles } from './phone/adapters/photo-files.ts';
import { pictures } from './phone/adapters/pictures.tsx';
import { playSound } from './phone/adapters/sound.ts';
import { openReplaceableSqlite, openSqlite } from './phone/adapters/sqlite.ts';
import { systemClock } from './phone/adapters/system-clock.ts';
import {
  announce,
  confirm,
  dial,
  keepAwake,
  onFocus,
  onForeground,
  openDirections,
  openSettings,
} from './phone/adapters/system.ts';
import { vibrate } from './phone/adapters/vibration.ts';
import type { Device } from './phone/device/device.ts';
import { PhoneApp } from './phone/phone-app.tsx';
import { startAuth } from './phone/store/auth.ts';

const device: Device = {
  build: { version: Constants.expoConfig?.version ?? 'unknown', allowsPlainHttp: __DEV__ },
  camera,
  gps,
  cacheDb: openReplaceableSqlite('cache.sqlite'),
  // Installed phones have unsent work under this name.
  outboxDb: openSqlite('queue.sqlite'),
  photoFiles,
  pictures,
  keychain,
  network,
  clock: systemClock,
  newId: randomUUID,
  onForeground,
  onFocus,
  vibrate,
  playSound,
  announce,
  keepAwake,
  confirm,
  openSettings,
  openDirections,
  dial,
  DatePicker,
};
// `npm run dev` sets the variable, to point a development build at its own server.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? appConfig.expo.extra.serverUrl;
const auth = startAuth(device, serverUrl);
const routes = require.context('./phone/routes');

registerRootComponent(() => <PhoneApp device={device} auth={auth} routes={routes} />);
