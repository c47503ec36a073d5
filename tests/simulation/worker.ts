import { parentPort, workerData } from 'node:worker_threads';
import { simulateDay } from './day';
import type { Job, Outcome } from './runSeeds';
import { memoryServer } from './world/server';
import { World } from './world/world';

const DAWN = Date.parse('2027-03-14T09:00:00Z');

async function work({ seeds, traces }: Job) {
  for (const seed of seeds) {
    const world = new World(seed, DAWN, traces ? (line) => console.log(line) : undefined);
    const failure = await simulateDay(world, memoryServer(world)).then(
      () => undefined,
      (error: Error) => world.failures[0] ?? error.stack,
    );
    parentPort!.postMessage({ seed, failure, counts: world.counts } satisfies Outcome);
  }
}

void work(workerData);
