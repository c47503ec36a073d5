import { deletionWarning, signOutWarning } from './warnings';

test('signing out warns only of waiting changes or a missing signal', () => {
  expect(signOutWarning({ waiting: 0, connection: 'online' })).toBe('');
  expect(signOutWarning({ waiting: 1, connection: 'online' })).toMatch(/^1 change waiting/);
  expect(signOutWarning({ waiting: 0, connection: 'offline' })).toMatch(/^You need a connection/);
  expect(signOutWarning({ waiting: 0, connection: 'online' }, true)).toMatch(
    /^This erases ratings/,
  );
});

test('deleting an account names every league that goes with it', () => {
  expect(deletionWarning([], 0)).not.toContain('will be deleted');
  expect(deletionWarning(['Spring', 'Fall'], 0)).toMatch(/^These leagues .*\n• Spring\n• Fall\n/);
});

test('deleting an account says how many changes the server lacks', () => {
  expect(deletionWarning([], 0)).not.toContain('discards');
  expect(deletionWarning([], 3)).toMatch(/^The server has not saved 3 changes .* discards them/);
});
