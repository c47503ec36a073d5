import type { ExpoConfig } from 'expo/config';
import type { BuildSettings } from './device/buildSettings';

const ORANGE = '#FF4000';
const IDENTIFIER = 'org.youthsportstryout.app';

/** Set by each profile in eas.json. Without it, the config is as strict as a release. */
const variant = process.env.APP_VARIANT;
const development = variant === 'development';
const identifier = development ? `${IDENTIFIER}.dev` : IDENTIFIER;

function serverUrl(): string | undefined {
  const address = process.env.SERVER_URL?.trim().replace(/\/+$/, '');
  if (!address && (development || !variant)) return undefined;
  const allowed = development ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!address || !allowed.test(address) || !URL.canParse(address)) {
    throw new Error(
      'Set SERVER_URL to the https address of your server, such as https://tryouts.example.org.',
    );
  }
  return address;
}

function privacyPolicyUrl(): string | undefined {
  const address = process.env.PRIVACY_POLICY_URL?.trim() || undefined;
  if (address && !(/^https:\/\/\S+$/.test(address) && URL.canParse(address))) {
    throw new Error('Set PRIVACY_POLICY_URL to the https address of your privacy policy.');
  }
  return address;
}

const extra: BuildSettings & ExpoConfig['extra'] = {
  serverUrl: serverUrl(),
  apiPort: process.env.PORT || '4000',
  sentryDsn: process.env.SENTRY_DSN || undefined,
  privacyPolicyUrl: privacyPolicyUrl(),
};

const config: ExpoConfig = {
  name: 'Youth Sports Tryout',
  slug: 'youth-sports-tryout',
  version: '3.0.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: development,
      },
    },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ORANGE,
    },
    // A backup would copy children's names and ratings to the user's cloud account.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: {
    output: 'single',
    lang: 'en',
    themeColor: ORANGE,
    favicon: './assets/favicon.png',
    description: 'Rate athletes at youth sports tryouts, with or without signal.',
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 140, backgroundColor: ORANGE },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-dev-client', { addGeneratedScheme: development }],
    'expo-background-task',
    // Without it, Android's own dialogs follow the system into dark mode.
    'expo-system-ui',
    // A build from Xcode 27 does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['./plugins/withSafeStorage', { megabytes: 512 }],
  ],
  experiments: { reactCompiler: true },
  extra,
};

export default config;
