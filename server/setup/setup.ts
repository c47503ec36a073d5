import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { report } from '@/server/command/report';
import { checkMachine } from './checks';
import type { Machine } from './machine';
import { planSetup, serviceSettings } from './plan';

/** Checks the machine, shows the plan, and applies it once `confirm` agrees. */
export async function setUp(
  typedName: string,
  dist: string,
  machine: Machine,
  confirm: () => Promise<boolean>,
): Promise<void> {
  const name = typedName.replace(/^https?:\/\/|\.?\/?$/gi, '');
  const host = /[/?#]/.test(name) ? '' : domainToASCII(name);
  if (!z.regexes.domain.test(host)) {
    throw new Error(`${typedName} is not a name of its own, such as tryouts.example.org.`);
  }
  const doubt = checkMachine(host, serviceSettings(machine), machine);
  const steps = planSetup(host, dist, machine);
  console.log(`To put the app at https://${host}, setup will:\n`);
  for (const { shown } of steps) console.log(`  - ${shown}`);
  if (doubt) console.log(`\n${doubt}`);
  if (!(await confirm())) throw new Error('Nothing was changed.');

  for (const { shown, cure, apply } of steps) {
    report(shown.split('\n')[0]!);
    try {
      await apply();
    } catch (error) {
      throw new Error(`${cure ?? (error as Error).message}\nMend that, and run setup again.`);
    }
  }
  console.log(`\nYouth Sports Tryout is at https://${host}, and starts with this machine.`);
}
