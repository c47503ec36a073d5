import { resolve } from 'node:path';
import { readSettings } from './settings';

test('with nothing set, the server is private: loopback, no CORS, no trusted proxy', () => {
  expect(readSettings({ PORT: '', TOKEN_SECRET: ' ' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    corsOrigins: [],
    trustProxy: 0,
    tokenSecret: undefined,
  });
});

test('origins are read as people type them', () => {
  const { corsOrigins } = readSettings({ CORS_ORIGINS: 'https://A.example.org/, http://b:81,' });
  expect(corsOrigins).toEqual(['https://a.example.org', 'http://b:81']);
});

test.each([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['MONGODB_URI', 'postgres://user:hunter2@db'],
  ['SMTP_URL', 'mail.example.org'],
  ['CORS_ORIGINS', '*'],
  ['TRUST_PROXY', 'true'],
  ['TOKEN_SECRET', 'hunter2'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});
