import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startTestServer, type TestServer } from '@/tests/support/server';

const HASH = '0123456789abcdef'.repeat(2);
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const PACKED = `/scripts/shared-${HASH}.js`;
const FONT = `/assets/node_modules/.store/@fonts/Manrope.${HASH}.ttf`;

let folder: string;
let server: TestServer;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), '.tryout-web-'));
  const webDir = join(folder, 'web');
  for (const file of ['/index.html', '/sw.js', '/../outside.txt', SCRIPT, PACKED, FONT]) {
    await mkdir(dirname(join(webDir, file)), { recursive: true });
    await writeFile(join(webDir, file), file.padEnd(2000));
  }
  await writeFile(join(webDir, PACKED), 'plain');
  await writeFile(join(webDir, `${PACKED}.br`), brotliCompressSync('from the Brotli copy'));
  await writeFile(join(webDir, `${PACKED}.gzip`), gzipSync('from the gzip copy'));
  server = await startTestServer({ webDir });
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

test.each([
  ['/', '/index.html', 'no-cache'],
  ['/app', '/index.html', 'no-cache'],
  ['/app/leagues/7?tab=a.b', '/index.html', 'no-cache'],
  ['/sw.js', '/sw.js', 'no-cache'],
  [SCRIPT, SCRIPT, 'public, max-age=31536000, immutable'],
  [FONT, FONT, 'public, max-age=31536000, immutable'],
])('%s is served without a token', async (path, file, caching) => {
  const { body, headers } = await server.call('GET', path);
  expect([body.trim(), headers.get('cache-control')]).toEqual([file, caching]);
});

test('text is compressed', async () => {
  expect((await server.call('GET', SCRIPT)).headers.get('content-encoding')).toMatch(/gzip|br/);
});

test.each([
  ['gzip, deflate, br', 'from the Brotli copy'],
  ['gzip, br;q=0', 'from the gzip copy'],
  ['identity', 'plain'],
])(
  'a browser that accepts "%s" gets the copy that the build made for it',
  async (accepted, text) => {
    const { body, headers } = await server.call('GET', `${PACKED}?v=1`, {
      headers: { 'accept-encoding': accepted },
    });
    expect(body).toBe(text);
    expect(headers.get('content-type')).toMatch(/^text\/javascript/);
    expect(headers.get('cache-control')).toContain('immutable');
    expect(headers.get('vary')).toBe('Accept-Encoding');
  },
);

test.each([
  ['/assets/missing.js', 'not_found'],
  ['/no/such/route', 'not_found'],
  ['/..%2Foutside.txt', 'invalid'],
  ['/%E0%A4%A.js', 'invalid'],
])('%s gets the coded error %s', async (path, code) => {
  const { call } = await server.signUp();
  expect((await call('GET', path)).body).toEqual({ error: { code, message: expect.any(String) } });
});

test('answers are never cached, framed or shared with another site', async () => {
  const origin = 'https://example.com';
  const { status, headers } = await server.call('GET', '/health', { headers: { origin } });
  expect(status).toBe(200);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toMatch(
    /frame-ancestors 'self'.*script-src 'self';/,
  );
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  for (const name of ['etag', 'x-powered-by', 'access-control-allow-origin']) {
    expect(headers.has(name)).toBe(false);
  }
});

test('an empty body is fine where none is needed, and names the missing field elsewhere', async () => {
  const { token } = await server.signUp();
  expect((await server.call('POST', '/auth/logout', { token, raw: '' })).status).toBe(204);
  expect((await server.call('POST', '/auth/login')).body.error.message).toBe('Email is required.');
});
