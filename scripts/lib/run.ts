import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { ROOT } from './paths';

/** How many cores the tests use. There is a limit, since a container may be shown its host's. */
export const CORES = Number(process.env.TEST_CORES) || Math.min(availableParallelism(), 8);

/** Runs a program in the project's root, showing its output, and fails if it does. */
export async function run(program: string, args: string[], options?: SpawnOptions): Promise<void> {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw new Error(`${[program, ...args].join(' ')} ended with ${signal ?? code}.`);
}

/** Runs a dependency's command with this Node, which needs no shell on any system. */
export function runTool(
  packageName: string,
  args: string[],
  options?: SpawnOptions,
): Promise<void> {
  const manifest = join(ROOT, 'node_modules', packageName, 'package.json');
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { bin } = require(manifest) as { bin: string | Record<string, string> };
  const [entry = ''] = typeof bin === 'string' ? [bin] : Object.values(bin);
  return run(process.execPath, [join(dirname(manifest), entry), ...args], options);
}

export function runExpo(args: string[], options?: SpawnOptions): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options?.env };
  return runTool('expo', args, { ...options, env });
}
