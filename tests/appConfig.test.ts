import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import eas from '../eas.json';

const SERVER_URL = 'https://tryouts.example.org';

/** The config, with the native files as a build of this profile would generate them. */
async function introspect(profile, serverUrl = '') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        ...eas.build[profile].env,
        SERVER_URL: serverUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    plist: ios.infoPlist,
    manifest: android.manifest.manifest,
    gradle: android.gradleProperties,
  };
}

describe('a production build', () => {
  let config, plist, manifest, gradle;

  beforeAll(async () => {
    ({ config, plist, manifest, gradle } = await introspect('production', `${SERVER_URL}/`));
  });

  test('has its identifiers and its server', () => {
    expect(config.ios.bundleIdentifier).toBe('org.youthsportstryout.app');
    expect(config.android.package).toBe('org.youthsportstryout.app');
    expect(config.extra.serverUrl).toBe(SERVER_URL);
  });

  test('is light, and rotates on phones and tablets', () => {
    expect(plist.UIUserInterfaceStyle).toBe('Light');
    expect(config.ios.supportsTablet).toBe(true);
    expect(plist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('has room for large tryouts on Android, and keeps them out of backups', () => {
    expect(gradle.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value).toBe('512');
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('asks for nothing that it does not use', () => {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
    const usages = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
    // The dev launcher's build phase removes its own line from every release build.
    expect(usages.filter(([, text]) => !text.startsWith('Expo Dev Launcher'))).toEqual([]);
  });

  test('allows no plain http', () => {
    expect(plist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });
});

test('a development build needs no address, and reaches the local network', async () => {
  const { config, plist } = await introspect('development');
  expect(config.extra.serverUrl).toBeUndefined();
  expect(plist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test.each([
  ['preview', ''],
  ['production', 'http://tryouts.example.org'],
])('a %s build refuses the address "%s"', async (profile, address) => {
  await expect(introspect(profile, address)).rejects.toThrow('Set SERVER_URL to the https address');
});
