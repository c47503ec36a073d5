import { spawnSync } from 'node:child_process';

export const APP = 'youth-sports-tryout';

/** What `setup` works on. It reaches files only under `root`, and programs only through `env`. */
export interface Machine {
  root: string;
  env: NodeJS.ProcessEnv;
  /** The Node.js program that the service will run. */
  node: string;
}

/** Runs a command that changes nothing, and returns what it printed. A missing one prints nothing. */
export function ask({ env }: Machine, program: string, ...args: string[]): string {
  const { stdout } = spawnSync(program, args, { env: { ...env, LC_ALL: 'C' }, encoding: 'utf8' });
  return stdout?.trim() ?? '';
}
