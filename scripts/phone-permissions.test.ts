import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { EXPO_CLI } from './expo-cli.ts';

const ROOT = path.join(import.meta.dirname, '..');
const LIBRARY_MANIFESTS = '{.,app}/node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';
const PERMISSION_NAME = /(?<=<uses-permission[^>]*android:name=")[^"]+/g;

interface XmlElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': XmlElement[]; application: [XmlElement] } };
  };
}

/** What a build would write into the native projects, once every plugin has run. */
function introspect(): NativeConfig {
  const args = [EXPO_CLI, 'config', '--type', 'introspect', '--json'];
  const json = execFileSync(process.execPath, args, {
    cwd: path.join(ROOT, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return (JSON.parse(json) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function permissionsOfLibraries(): string[] {
  return globSync(LIBRARY_MANIFESTS, { cwd: ROOT }).flatMap(
    (file) => readFileSync(path.join(ROOT, file), 'utf8').match(PERMISSION_NAME) ?? [],
  );
}

function namesOf(elements: XmlElement[]): string[] {
  return elements.flatMap((element) => element.$['android:name'] ?? []);
}

const { ios, android } = introspect();
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android asks only for the camera, the position, the network and vibration', () => {
  const declared = manifest['uses-permission'];
  const blocked = namesOf(declared.filter((element) => element.$['tools:node'] === 'remove'));
  const merged = new Set([...namesOf(declared), ...permissionsOfLibraries()]);

  const asked = [...merged].filter((name) => !blocked.includes(name));

  expect(asked.toSorted()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test("Android keeps the company's lists out of the user's backup", () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('an Android release does not opt in to plain http', () => {
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
});

test('iOS asks only for the camera, the local network and the position while in use', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

  expect(prompts.toSorted()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('iOS runs nothing in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS allows plain http on a local network only', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
