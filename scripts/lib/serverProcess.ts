import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { SETTING_NAMES } from '@/server/config/settings';

const ADDRESS = /is running at (http:\S+)\n/;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Everything that it has printed so far. */
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Starts the server's command in `folder`, as an operator would, on a free port. Of this process's
 * settings it inherits none, so a test can never reach a real database or mail server.
 */
export function spawnServer(
  [program, ...args]: [string, ...string[]],
  folder: string,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const env = { ...machineEnvironment(), PORT: '0', ...settings } as unknown as NodeJS.ProcessEnv;
  const child = spawn(program, args, { cwd: folder, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  let output = '';

  async function stop(signal: NodeJS.Signals = 'SIGINT'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const url = ADDRESS.exec(output)?.[1];
        if (url) resolve({ url, child, output: () => output, stop });
      });
    }
    child.on('close', (code) => reject(new Error(`The server ended with ${code}:\n${output}`)));
    exited.catch(reject);
  });
}

export function machineEnvironment(): Record<string, string | undefined> {
  const isSetting = (name: string): boolean =>
    SETTING_NAMES.includes(name) && name !== 'MONGOD_PATH';
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => !isSetting(name)));
}
