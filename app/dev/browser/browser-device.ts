import axios from 'axios';
import { pictures } from '../../src/phone/adapters/pictures.tsx';
import { systemClock } from '../../src/phone/adapters/system-clock.ts';
import type { AppBuild, Device, Keychain, PictureSource } from '../../src/phone/device/device.ts';
import { standInDevice } from '../../testing/stand-ins/device.ts';
import type { World } from '../../testing/stand-ins/world.ts';
import { openBrowserPhotoFiles } from './browser-photo-files.ts';
import { openBrowserSqlite } from './browser-sqlite.ts';
import { DrawnCamera } from './drawn-camera.tsx';
import { DrawnDatePicker } from './drawn-date-picker.tsx';
import { withDrawnPicture } from './drawn-scanner.tsx';

const keychain: Keychain = {
  readToken: () => Promise.resolve(localStorage.getItem('token')),
  saveToken: (token) => Promise.resolve(localStorage.setItem('token', token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem('token')),
  readSignOuts: () => Promise.resolve(localStorage.getItem('signOuts')),
  saveSignOuts: (json) => Promise.resolve(localStorage.setItem('signOuts', json)),
};

export async function openBrowserDevice(world: World, build: AppBuild): Promise<Device> {
  const device = standInDevice(world, {
    build,
    cacheDb: await openBrowserSqlite('cache'),
    outboxDb: await openBrowserSqlite('queue'),
    photoFiles: await openBrowserPhotoFiles(),
    keychain,
    clock: systemClock,
    newId: () => crypto.randomUUID(),
    transport: axios.getAdapter('xhr'),
    confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  });
  return {
    ...device,
    camera: {
      ...device.camera,
      View: withDrawnPicture(device.camera.View),
      PhotoView: DrawnCamera,
    },
    DatePicker: DrawnDatePicker,
    pictures: { ...pictures, download: fetchPicture },
  };
}

/** In a browser, expo-image's prefetch sends no headers. */
async function fetchPicture({ uri, headers }: PictureSource): Promise<boolean> {
  return (await fetch(uri, { headers })).ok;
}
