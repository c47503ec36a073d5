import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { apiCaller, enter } from '@/scripts/lib/apiCaller';
import { readBackup } from '@/server/backup/file';
import { httpApi } from '@/sync/api/httpApi';
import { reasons, tryoutDay } from '@/tests/rules/phones';
import { resetCodeIn } from '@/tests/support/smtp';
import { ACCOUNT, command, realCopies } from './copies';
import { startWriters } from './writers';

const { newFolder, start } = realCopies();

test('a backup made under thirty writing coaches restores whole on an empty machine', async () => {
  const [folder, empty] = [newFolder(), newFolder()];
  const file = join(folder, 'day.gz');
  const first = await start(folder);
  const writers = await startWriters([first.url]);
  await writers.progress();
  const before = [...writers.accepted];
  await command(folder, `backup ${file}`);
  await writers.progress();
  await writers.expectNothingLost();
  expect(statSync(file).mode & 0o777).toBe(0o600);

  // Read at two moments, the file would hold rows that are newer than their league's head.
  const rows = [];
  for await (const [, document] of readBackup(file)) if (document.commit) rows.push(document);
  const head = rows.find(({ kind }) => kind === 'head');
  expect(rows.filter(({ commit }) => commit > head.commit)).toEqual([]);
  expect(rows.filter(({ commit }) => commit === head.commit).length).toBeGreaterThan(1);

  await Promise.all([first.stop(), command(empty, `restore ${file}`)]);
  await start(empty, { PORT: new URL(first.url).port });
  const ratings = await writers.league.ratings();
  const restored = new Set(ratings.map((r) => `${r.tryoutId}/${r.athleteId}/${r.coachId}`));
  expect(before.filter((id) => !restored.has(id))).toEqual([]);
  expect(restored.size).toBeLessThan(writers.accepted.size);
}, 300_000);

test('a restore waits for the server to stop, keeps what was there, and phones notice', async () => {
  const folder = newFolder();
  const { url, stop } = await start(folder);
  const { owner, coach, tap, onServer } = await tryoutDay(httpApi(url));
  await command(folder, 'backup morning.gz');
  await coach.sync();
  tap(coach, 0, 4);
  await coach.sync();
  await expect(command(folder, 'restore morning.gz')).rejects.toThrow('A server is running');

  await stop();
  const { stdout } = await command(folder, 'restore morning.gz');
  const [kept] = readdirSync(join(folder, 'data/backups'));
  expect(stdout).toContain(kept);
  await start(folder, { PORT: new URL(url).port });
  expect((await onServer())[0]).toBeUndefined();
  for (const phone of [coach, owner]) await phone.sync();
  expect([(await onServer())[0], reasons(coach)]).toEqual([4, []]);
});

test('reset-code prints a code that sets a new password', async () => {
  const folder = newFolder();
  const { url } = await start(folder);
  await enter(url, 'signup', ACCOUNT);
  const { stdout } = await command(folder, `reset-code ${ACCOUNT.email.toUpperCase()}`);
  const renewed = { ...ACCOUNT, password: 'a new password' };
  await apiCaller(url)('POST', '/auth/reset', { ...renewed, code: resetCodeIn(stdout) });
  await expect(enter(url, 'login', renewed)).resolves.toBeDefined();
  await expect(command(folder, 'reset-code nobody@example.org')).rejects.toThrow('No account');
});

test('a slip is named, and leaves nothing behind', async () => {
  const folder = newFolder();
  writeFileSync(join(folder, 'roster.csv'), 'First,Last');
  const slips = {
    'backup new.gz': 'Check DATA_DIR',
    'backup roster.csv': 'already exists',
    'restore roster.csv': 'is not a backup',
    'restore lost.gz': 'no such file',
    restore: 'is not a whole command',
  };
  for (const [words, message] of Object.entries(slips)) {
    await expect(command(folder, words)).rejects.toThrow(message);
  }
  expect(existsSync(join(folder, 'data'))).toBe(false);
});
