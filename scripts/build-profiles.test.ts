import path from 'node:path';
import { EasJsonAccessor, EasJsonUtils, Platform } from '@expo/eas-json';
import { describe, expect, test } from 'vitest';

// Expo's own reader, which refuses a file that does not fit its schema.
const easJson = EasJsonAccessor.fromProjectPath(path.join(import.meta.dirname, '../app'));

function profileOf(platform: Platform, name: string) {
  return EasJsonUtils.getBuildProfileAsync(easJson, platform, name);
}

describe.each([Platform.ANDROID, Platform.IOS])('on %s', (platform) => {
  test('the development profile builds a client that loads its code from the bundler', async () => {
    expect(await profileOf(platform, 'development')).toMatchObject({ developmentClient: true });
  });

  test.each(['internal', 'store'])('the %s profile builds a signed release', async (name) => {
    const profile = await profileOf(platform, name);

    expect(profile).toMatchObject({ distribution: name, credentialsSource: 'remote' });
    expect(profile).not.toHaveProperty('developmentClient');
    expect(profile).not.toHaveProperty('withoutCredentials');
  });
});

test('an internal Android build is an APK, which installs from a link', async () => {
  expect(await profileOf(Platform.ANDROID, 'internal')).toMatchObject({ buildType: 'apk' });
});

test('the store profile uses nothing that is deprecated', async () => {
  const warnings = await EasJsonUtils.getBuildProfileDeprecationWarningsAsync(
    easJson,
    Platform.IOS,
    'store',
  );

  expect(warnings).toEqual([]);
});
