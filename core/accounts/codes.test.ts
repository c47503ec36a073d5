import { inviteLink, opensOnlyHere } from './codes';

test.each([
  ['http://127.0.0.1:4000', true],
  ['http://localhost:4000', true],
  ['http://[::1]:4000', true],
  ['http://0.0.0.0:4000', true],
  ['http://192.168.1.20:4000', false],
  ['https://localhost.example.org', false],
])('an invite made at %s opens only on this computer: %s', (address, isOnlyHere) => {
  expect(opensOnlyHere(inviteLink(address, 'ABCDEFGH'))).toBe(isOnlyHere);
});
