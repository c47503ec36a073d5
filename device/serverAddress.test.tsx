import Constants from 'expo-constants';
import { serverAddress } from './serverAddress';

test('a development build finds the API on the computer that runs Metro', () => {
  Constants.expoConfig = { hostUri: '192.168.1.20:8081', extra: { apiPort: '4100' } };
  expect(serverAddress()).toBe('http://192.168.1.20:4100');
});

test('a set address wins', () => {
  Constants.expoConfig = { hostUri: '192.168.1.20:8081', extra: { serverUrl: 'https://a.test' } };
  expect(serverAddress()).toBe('https://a.test');
});

test('a build with neither names the setting', () => {
  Constants.expoConfig = { extra: {} };
  expect(serverAddress).toThrow('SERVER_URL');
});
