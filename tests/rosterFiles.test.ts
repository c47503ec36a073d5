import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readTable } from '@/core/roster/table';
import expected from './fixtures/rosters/expected.json';
import { planOf } from './rosterText';

const FOLDER = join(__dirname, 'fixtures/rosters');
const importFile = (name) => planOf(readTable(readFileSync(join(FOLDER, name))));
const filled = (athlete) =>
  Object.fromEntries(Object.entries(athlete).filter(([, v]) => v !== null));
const runCommand = (name) =>
  spawnSync('npm', ['run', '-s', 'roster', '--', name], { cwd: FOLDER, encoding: 'utf8' });

test.each(Object.entries(expected))('%s', (name, { athletes, skippedLines }) => {
  const plan = importFile(name);
  expect(plan.athletes.map(filled)).toEqual(athletes);
  expect(plan.leftOut.map(({ line }) => line)).toEqual(skippedLines);
});

test('the command prints the result for a file in the folder it is run from', () => {
  const { status, stdout } = runCommand('one-name-column.csv');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    athletes: expected['one-name-column.csv'].athletes,
    skipped: [{ line: 4, row: 4, name: 'Sol', reason: 'Last name is required.' }],
  });
}, 60_000);

test('the command fails with the message for a file that is refused', () => {
  expect(runCommand('windows-1252.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Save it as CSV UTF-8'),
  });
}, 60_000);
