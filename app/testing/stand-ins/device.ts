import type { AxiosAdapter } from 'axios';
import type { Device, PhotoFiles } from '../../src/phone/device/device.ts';
import { standInCamera } from './camera.ts';
import { standInDatePicker } from './date-picker.ts';
import { standInGps } from './gps.ts';
import { standInNetwork } from './network.ts';
import { MemoryPhotoFiles } from './photo-files.ts';
import { standInPictures } from './pictures.ts';
import type { Surroundings, World } from './world.ts';

/** The parts that Node and a browser each provide in their own way. */
interface HostParts extends Pick<
  Device,
  'build' | 'cacheDb' | 'outboxDb' | 'keychain' | 'clock' | 'confirm' | 'newId'
> {
  transport: AxiosAdapter;
  photoFiles?: PhotoFiles;
}

export function standInDevice(world: World, { transport, ...parts }: HostParts): Device {
  return {
    photoFiles: new MemoryPhotoFiles(),
    ...parts,
    pictures: standInPictures(world),
    camera: standInCamera(world),
    DatePicker: standInDatePicker(world),
    gps: standInGps(world, parts.clock),
    network: standInNetwork(world, transport),
    onForeground(listener) {
      return world.subscribe((now, before) => {
        if (now.isInForeground && !before.isInForeground) listener();
      });
    },
    onFocus(listener) {
      return world.subscribe((now, before) => {
        if (hasFocus(now) && !hasFocus(before)) listener();
      });
    },
    vibrate(feedback) {
      world.setState(({ vibrations }) => ({ vibrations: [...vibrations, feedback] }));
    },
    playSound(feedback) {
      world.setState(({ sounds }) => ({ sounds: [...sounds, feedback] }));
    },
    announce(words) {
      world.setState(({ announcements }) => ({ announcements: [...announcements, words] }));
    },
    keepAwake() {
      world.setState({ isKeptAwake: true });
      return () => world.setState({ isKeptAwake: false });
    },
    openDirections(destination) {
      world.setState({ directionsTo: destination });
    },
    dial(url) {
      world.setState({ dialled: url });
    },
    openSettings() {
      world.setState({ hasOpenedSettings: true });
    },
  };
}

function hasFocus({ isInForeground, isShadeOpen }: Surroundings): boolean {
  return isInForeground && !isShadeOpen;
}
