import Constants from 'expo-constants';

/** What app.config.ts reads from the environment and bakes into a build. */
export interface BuildSettings {
  serverUrl?: string;
  /** Where the API listens on the computer that serves a development build. */
  apiPort?: string;
  sentryDsn?: string;
  privacyPolicyUrl?: string;
}

export function buildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}
