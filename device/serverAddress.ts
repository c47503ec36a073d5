import Constants from 'expo-constants';
import { buildSettings } from './buildSettings';

/** The API's address, with no slash at the end. */
export function serverAddress(): string {
  const { serverUrl, apiPort } = buildSettings();
  if (serverUrl) return serverUrl;
  const metro = Constants.expoConfig?.hostUri;
  if (__DEV__ && metro) return `http://${new URL(`http://${metro}`).hostname}:${apiPort}`;
  throw new Error('This build has no server address. Set SERVER_URL and build it again.');
}
