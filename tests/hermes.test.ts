import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SCRATCH } from '@/scripts/lib/paths';

// Jest runs on Node, which has or will have all that Hermes lacks. So the checks must refuse it.

const run = (args: string[], input?: string) =>
  spawnSync(process.execPath, args, { input, encoding: 'utf8' }).stdout;

test('lint refuses toSorted and the v flag in app code', () => {
  const source = [
    '[1].toSorted();',
    '/a/v.test("");',
    'new RegExp("a", "gv").test("");',
    '[1].sort();',
  ];
  const eslint = ['node_modules/eslint/bin/eslint.js', '--format', 'json'];
  const [{ messages }] = JSON.parse(
    run([...eslint, '--stdin', '--stdin-filename', 'core/sample.ts'], source.join('\n')),
  );
  const refused = messages.filter(({ message }) => message.includes('Hermes'));
  expect(refused.map(({ line }) => line)).toEqual([1, 2, 3]);
});

test('the type check refuses groupBy, Array.fromAsync and iterator helpers', async () => {
  const source = [
    'Object.groupBy([1], String);',
    'Map.groupBy([1], String);',
    'Array.fromAsync([1]);',
    '[1].values().map(String);',
    '[...[1].values()].map(String);',
  ];
  await mkdir(SCRATCH, { recursive: true });
  const folder = await mkdtemp(join(SCRATCH, 'hermes-'));
  try {
    await writeFile(join(folder, 'sample.ts'), source.join('\n'));
    const project = { extends: '../../tsconfig.json', include: [], files: ['sample.ts'] };
    await writeFile(join(folder, 'tsconfig.json'), JSON.stringify(project));
    const errors = run(['node_modules/typescript/bin/tsc', '-p', folder]);
    expect(errors.match(/(?<=sample\.ts\()\d/g)).toEqual(['1', '2', '3', '4']);
  } finally {
    await rm(folder, { recursive: true });
  }
}, 120_000);
