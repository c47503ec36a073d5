import { once } from 'node:events';
import { request } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { LIMITS } from '@/core/fields/limits';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { type ServerProcess, startServerProcess } from '@/tests/support/serverProcess';

const MB = 1024 * 1024;
const GZIP = { 'content-encoding': 'gzip' };

let server: ServerProcess;
let token: string;
let calmMemoryMb: number;
beforeAll(async () => {
  server = await startServerProcess({}, ['--max-old-space-size=128']);
  ({ token } = await server.signUp());
  calmMemoryMb = await server.peakMemoryMb();
}, 60_000);
afterAll(() => server.kill());

const gzipBomb = () => Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(MB, ' '))));
const brotliBomb = () =>
  brotliCompressSync(Buffer.alloc(256 * MB, ' '), {
    params: { [constants.BROTLI_PARAM_QUALITY]: 2 },
  });
const codeOf = async (path, options) =>
  (await server.call('POST', path, { token, ...options })).body.error.code;

describe.each([
  ['/auth/login', 64 * 1024],
  ['/sync', LIMITS.bytesPerRequest],
])('%s', (path, limit) => {
  const fields = '"email":"a@example.org","password":"a guess","changes":[]';
  const half = limit / 2 - 100;

  test.each([
    ['a __proto__ key', `{${fields},"a":[{"__proto__":{"admin":true}}]}`, /__proto__/],
    ['an escaped __proto__ key', `{${fields},"\\u005f_proto__":{}}`, /__proto__/],
    ['deep nesting', `{${fields},"a":${'['.repeat(half)}${']'.repeat(half)}}`, /deeply/],
    ['cut-off JSON', `{${fields}`, /JSON/],
    ['bytes that are not UTF-8', Buffer.from(`{${fields},"a":"\xe9"}`, 'latin1'), /UTF-8/],
    ['a list for a body', '[]', /object/],
    ['null for a body', 'null', /object/],
  ])('refuses %s', async (_name, raw, reason) => {
    expect(await server.call('POST', path, { token, raw })).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid', message: expect.stringMatching(reason) } },
    });
  });

  test('refuses a body that is not in the encoding or type that it needs', async () => {
    const raw = `{${fields}}`;
    for (const headers of [GZIP, { 'content-encoding': 'zip' }, { 'content-type': 'text/xml' }]) {
      expect(await codeOf(path, { raw, headers })).toBe('invalid');
    }
  });

  test('refuses one byte too many, and bombs', async () => {
    expect(await codeOf(path, { raw: '{}'.padEnd(limit + 1) })).toBe('too_large');
    expect(await codeOf(path, { raw: '{}'.padEnd(limit) })).not.toBe('too_large');
    const small = gzipSync('{}'.padEnd(limit + 1));
    expect(await codeOf(path, { raw: small, headers: GZIP })).toBe('too_large');
    expect(await codeOf(path, { raw: gzipBomb(), headers: GZIP })).toBe('too_large');
    const headers = { 'content-encoding': 'br' };
    expect(await codeOf(path, { raw: brotliBomb(), headers })).toBe('too_large');
  });
});

/** Announces a body and never sends it: only a server that does not wait for it can answer. */
async function statusBeforeUpload(headers) {
  const upload = request(`${server.url}/sync`, { method: 'POST', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  return response.statusCode;
}

test('a huge body, or one with no token, is refused before it is sent', async () => {
  const authorization = `Bearer ${token}`;
  expect(await statusBeforeUpload({ authorization, 'content-length': 900 * MB })).toBe(413);
  expect(await statusBeforeUpload({ 'content-length': MB })).toBe(401);
});

test('a million tiny values are refused without being built', async () => {
  const raw = `{"changes":[${'{},'.repeat(1_300_000)}{}]}`;
  const codes = await Promise.all(Array.from({ length: 4 }, () => codeOf('/sync', { raw })));
  expect(codes).toEqual(Array(4).fill('too_large'));
});

test.each(['signup', 'login', 'forgot', 'reset'])('%s takes no query operators', async (route) => {
  const fields = { email: 'b@example.org', password: PASSWORD, code: 'X', displayName: 'Sample' };
  const body = { ...fields, email: { $gt: '' } };
  expect(await codeOf(`/auth/${route}`, { body })).toBe('invalid');
});

test('brackets, quotes and "__proto__" inside a text are only text', async () => {
  const displayName = `"\\"${'['.repeat(30)} __proto__ \\`;
  expect((await server.signUp(displayName)).user.displayName).toBe(displayName);
});

test('after all that, the server is well, has logged no fault and has grown little', async () => {
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect(server.output()).not.toContain('fault');
  expect((await server.peakMemoryMb()) - calmMemoryMb).toBeLessThan(200);
});
