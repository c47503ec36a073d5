import { spawnSync } from 'node:child_process';
import { engines } from '@/package.json';
import lockfile from '@/package-lock.json';
import { ROOT } from './lib/paths';

test('engines admits the Node versions that Metro does', () => {
  const metro = lockfile.packages['node_modules/metro'].engines.node;
  expect(engines.node).toBe(metro.replace('>= ', '>='));
});

test.each(['20.19.3', '21.7.3', '22.12.0', '23.11.0', '24.2.0'])('Node %s is refused', (node) => {
  const pretend = `Object.defineProperty(process.versions, 'node', { value: '${node}' })`;
  const program = `${pretend}; require('./scripts/run.js')`;
  const { stderr } = spawnSync(process.execPath, ['-e', program], { cwd: ROOT, encoding: 'utf8' });
  expect(stderr).toMatch(/^This needs Node.js \^20.19.4 or /);
});
