import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import appConfig from '../app.json';
import { startAuth } from '../src/phone/store/auth.ts';
import { openBrowserDevice } from './browser/browser-device.ts';
import { openBrowserWorld } from './browser/browser-world.ts';
import { Preview } from './preview.tsx';

const world = openBrowserWorld();
const build = { version: appConfig.expo.version, allowsPlainHttp: true };

void openBrowserDevice(world, build).then((device) => {
  const auth = startAuth(device, process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  registerRootComponent(() => <Preview world={world} device={device} auth={auth} />);
});
