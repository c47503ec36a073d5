import { existsSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '@/server/config/settings';
import { isProcessorTooOld, linuxRelease, PROCESSOR_TOO_OLD } from '@/server/database/platform';
import { APP, ask, type Machine } from './machine';

const FREE_GB = 4;
/** The first releases that have Caddy among their packages. */
const OLDEST: Record<string, number> = { debian: 12, ubuntu: 24 };

/** Throws with every fault and its cure. Returns a doubt that only the host can settle, if any. */
export function checkMachine(
  name: string,
  settings: Settings,
  machine: Machine,
): string | undefined {
  const { root } = machine;
  const { id, release } = linuxRelease(root);
  const oldest = OLDEST[id];
  if (!oldest || release < oldest || !existsSync(join(root, 'run/systemd/system'))) {
    throw new Error('setup needs Debian 12 or Ubuntu 24.04, or a later one, started by systemd.');
  }
  if (ask(machine, 'id', '-u') !== '0') throw new Error('Run setup as root, or with sudo.');

  const faults: string[] = [];
  const own = ask(machine, 'hostname', '-I').split(/\s+/);
  const pointIt = `Where you manage the name, give it an A record with this machine's public address (it calls itself ${own.join(', ')}), and wait a few minutes.`;
  const addresses = new Set(ask(machine, 'getent', 'ahosts', name).match(/^\S+/gm));
  if (addresses.size === 0) faults.push(`${name} does not lead anywhere yet. ${pointIt}`);

  const isServing = ask(machine, 'systemctl', 'is-active', APP) === 'active';
  for (const port of isServing ? [80, 443] : [80, 443, settings.port]) {
    const listener = ask(machine, 'ss', '-Hltnp', `sport = :${port}`);
    const program = /"(.+?)"/.exec(listener)?.[1] ?? 'another program';
    if (!listener || (program === 'caddy' && port !== settings.port)) continue;
    const cure = port === settings.port ? 'set another PORT' : 'use a machine with no web server';
    faults.push(`Port ${port} is held by ${program}. Stop it for good, or ${cure}.`);
  }

  if (/^\/(root|home|snap)\//.test(machine.node)) {
    faults.push(`A service cannot use ${machine.node}. Install Node.js as docs/hosting.md says.`);
  }
  if (!settings.mongoUri && isProcessorTooOld(root)) faults.push(PROCESSOR_TOO_OLD);
  const { bavail, bsize } = statfsSync(join(root, 'var/lib'));
  if (bavail * bsize < FREE_GB * 1e9) {
    faults.push(`The disk has under ${FREE_GB} GB free. Make room, or rent a larger one.`);
  }
  if (faults.length > 0) throw new Error([...faults, 'Nothing was changed.'].join('\n'));

  // Some providers keep a machine's public address from it, so this alone stops nothing.
  const others = [...addresses].filter((one) => !own.includes(one) && !/^(127\.|::1$)/.test(one));
  if (others.length === 0) return undefined;
  return `${name} leads to ${others.join(', ')}. If that is not this machine, stop here. ${pointIt}`;
}
