import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { report } from '@/server/command/report';
import { findMongod } from '@/server/database/binary';
import { runSeeds, seedsUpTo, totalCounts, type Outcome } from '@/tests/simulation/runSeeds';
import { runTool } from './lib/run';

const GROUPS = {
  fault: 'Faults injected',
  tap: 'Taps made',
  owner: 'Owners’ calls to the server',
  refusal: 'Refusals, each predicted',
  ending: 'Where the taps ended',
};

function wholeNumber(text: string, option: string): number {
  if (!/^[1-9]\d{0,6}$/.test(text)) throw new Error(`--${option} takes a whole number above 0.`);
  return Number(text);
}

function printSummary(outcomes: readonly Outcome[]): void {
  const totals = totalCounts(outcomes);
  for (const [group, title] of Object.entries(GROUPS)) {
    const lines = Object.entries(totals).filter(([name]) => name.startsWith(`${group}: `));
    console.log(`${title}: ${lines.reduce((sum, [, count]) => sum + count, 0)}`);
    for (const [name, count] of lines.sort((a, b) => b[1] - a[1])) {
      console.log(`${String(count).padStart(10)}  ${name.slice(group.length + 2)}`);
    }
  }
  const failed = outcomes.filter(({ failure }) => failure);
  console.log(`Seeds run: ${outcomes.length}, failed: ${failed.length}`);
  console.log(`Ratings, notes and edits lost: ${totals['ending: lost'] ?? 0}`);
  console.log(`Replay a seed, step by step: npm run soak -- --seed ${failed[0]?.seed ?? 1}`);
}

/** Many simulated tryout days, then the slow tests on real processes and browsers. */
export default async function soak(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string' },
      seeds: { type: 'string' },
      workers: { type: 'string', default: String(availableParallelism()) },
    },
  });
  const seeds = values.seed
    ? [wholeNumber(values.seed, 'seed')]
    : seedsUpTo(wholeNumber(values.seeds ?? '10000', 'seeds'));

  let done = 0;
  const outcomes = await runSeeds({
    seeds,
    workers: wholeNumber(values.workers, 'workers'),
    traces: values.seed !== undefined,
    onOutcome: ({ seed, failure }) => {
      if (failure) console.log(`Seed ${seed}: ${failure}`);
      if (++done % 1000 === 0) report(`${done} of ${seeds.length} days`);
    },
  });
  printSummary(outcomes);
  if (outcomes.length < seeds.length || outcomes.some(({ failure }) => failure)) {
    process.exitCode = 1;
  }
  if (values.seed ?? values.seeds) return;

  await findMongod(process.env.MONGOD_PATH, report);
  await runTool('jest', ['--ci', '--runInBand', '--config', 'jest.soak.config.js']);
  await runTool('@playwright/test', ['test', '--config', 'playwright.soak.config.ts']);
}
