import { deletionWarning, signOutWarning } from './warnings';

test('signing out warns only of waiting changes or a missing signal', () => {
  expect(signOutWarning({ waiting: 0, connection: 'online' })).toBe('');
  expect(signOutWarning({ waiting: 1, connection: 'online' })).toMatch(/^1 change waiting/);
  expect(signOutWarning({ waiting: 0, connection: 'offline' })).toMatch(/^You need a connection/);
});

test('deleting an account names every league that goes with it', () => {
  expect(deletionWarning([])).not.toContain('will be deleted');
  expect(deletionWarning(['Spring', 'Fall'])).toMatch(/^These leagues .*\n• Spring\n• Fall\n/);
});
