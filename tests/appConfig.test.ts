import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import eas from '../eas.json';
import withSafeStorage from '../plugins/withSafeStorage';

const SERVER_URL = 'https://tryouts.example.org';

/** The config, with the native files as a build of this profile would generate them. */
async function introspect(profile, serverUrl = '', privacyPolicyUrl = '') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        ...eas.build[profile].env,
        SERVER_URL: serverUrl,
        PRIVACY_POLICY_URL: privacyPolicyUrl,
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
    strings: android.strings.resources.string,
  };
}

describe('a production build', () => {
  let config, plist, manifest, gradle, strings;

  beforeAll(async () => {
    ({ config, plist, manifest, gradle, strings } = await introspect(
      'production',
      `${SERVER_URL}/`,
      `${SERVER_URL}/privacy`,
    ));
  });

  test('has its identifiers and its server', () => {
    expect(config.ios.bundleIdentifier).toBe('org.youthsportstryout.app');
    expect(config.android.package).toBe('org.youthsportstryout.app');
    expect(config.extra.serverUrl).toBe(SERVER_URL);
    expect(config.extra.privacyPolicyUrl).toBe(`${SERVER_URL}/privacy`);
  });

  test('has the scenes that Xcode 27 needs, and may send in the background', () => {
    expect(plist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
    expect(plist.UIBackgroundModes).toContain('processing');
  });

  test('is light, and rotates on phones and tablets', () => {
    expect(plist.UIUserInterfaceStyle).toBe('Light');
    expect(strings.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style')._).toBe(
      'light',
    );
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

test('a privacy policy needs an https address', async () => {
  await expect(introspect('production', SERVER_URL, 'example.org/privacy')).rejects.toThrow(
    'Set PRIVACY_POLICY_URL to the https address',
  );
});

test('Android: a database that fails to open is not deleted, and does not end the app', async () => {
  const source =
    'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';
  const projectRoot = await mkdtemp(join(tmpdir(), 'tryout-prebuild-'));
  const copy = join(projectRoot, source);
  const opening = async () =>
    /ensureDatabase\(\) \{[^]*?\n {2}\}/.exec(await readFile(copy, 'utf8'))![0];
  const prebuild = () =>
    withSafeStorage({}, { megabytes: 1 }).mods.android.dangerous({ modRequest: { projectRoot } });
  try {
    await cp(source, copy);
    expect(await opening()).toContain('deleteDatabase()');
    expect(await opening()).toMatch(/throw \w+;/);
    await prebuild();
    await prebuild();
    expect(await opening()).not.toContain('deleteDatabase()');
    expect(await opening()).not.toMatch(/throw \w+;/);
    expect(await opening()).toMatch(/isOpen\(\)\) return false;[^]*mDb\.setMaximumSize/);
    expect(await opening()).toMatch(/try \{\s+\/\/.*\s+mDb = getWritableDatabase\(\);/);

    await writeFile(copy, 'class OfALaterVersion {}');
    await expect(prebuild()).rejects.toThrow('AsyncStorage has changed');
  } finally {
    await rm(projectRoot, { recursive: true });
  }
});
