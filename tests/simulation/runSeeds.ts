import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { build, type Plugin } from 'esbuild';
import { ROOT } from '@/scripts/lib/paths';

export interface Job {
  seeds: number[];
  traces?: boolean;
}

export interface Outcome {
  seed: number;
  failure?: string;
  counts: Record<string, number>;
}

/** A fault planted in the product's source, in the bundle only. */
export interface Sabotage {
  file: string;
  replace: string;
  with: string;
}

interface Options extends Job {
  workers?: number;
  sabotage?: Sabotage;
  /** Return `true` to stop early. */
  onOutcome?(outcome: Outcome): boolean | void;
}

export function seedsUpTo(last: number): number[] {
  return Array.from({ length: last }, (_, index) => index + 1);
}

function planting(sabotage: Sabotage): Plugin {
  return {
    name: 'sabotage',
    async setup(bundler) {
      const target = join(ROOT, sabotage.file);
      const source = await readFile(target, 'utf8');
      const contents = source.replace(sabotage.replace, sabotage.with);
      if (contents === source) throw new Error(`${sabotage.file} has no "${sabotage.replace}".`);
      bundler.onLoad({ filter: /\.ts$/ }, ({ path }) =>
        path === target ? { contents, loader: 'ts' } : undefined,
      );
    },
  };
}

/** Plays a day for each seed on the in-memory `Api`, bundled, which is far quicker than in Jest. */
export async function runSeeds(options: Options): Promise<Outcome[]> {
  const { seeds, traces, workers = 1, sabotage, onOutcome } = options;
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['tests/simulation/worker.ts'],
    bundle: true,
    platform: 'node',
    write: false,
    plugins: sabotage ? [planting(sabotage)] : [],
  });

  const outcomes: Outcome[] = [];
  const threads = Array.from({ length: Math.min(workers, seeds.length) }, (_, share) => {
    const job: Job = { seeds: seeds.filter((_seed, index) => index % workers === share), traces };
    return new Worker(outputFiles[0]!.text, { eval: true, workerData: job });
  });
  const stop = (): Promise<unknown> => Promise.all(threads.map((thread) => thread.terminate()));
  for (const thread of threads) {
    thread.on('message', (outcome: Outcome) => {
      outcomes.push(outcome);
      if (onOutcome?.(outcome)) void stop();
    });
  }
  await Promise.all(threads.map((thread) => once(thread, 'exit'))).finally(stop);
  return outcomes.sort((a, b) => a.seed - b.seed);
}

export function totalCounts(outcomes: readonly Outcome[]): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const { counts } of outcomes) {
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}
