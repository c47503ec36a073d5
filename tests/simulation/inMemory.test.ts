import { CORES } from '@/scripts/lib/run';
import { runSeeds, seedsUpTo, totalCounts } from './runSeeds';
import { LINKS, MISHAPS, PAGE_MISHAPS } from './world/network';

const MINUTES = 60_000;

const MUST_OCCUR = [
  ...[...MISHAPS, 'no signal', 'portal page', 'expired token', 'account switch', 'kill'],
  ...[...PAGE_MISHAPS, ...Object.keys(LINKS), 'page after removal'],
  ...['slow storage', 'failing storage', 'full storage', 'wrong clock', 'restore from backup'],
  ...['dead storage', 'cleared storage', 'lost account', 'deleted account'],
  ...['old backup', 'empty server', 'wrong server clock'],
].map((kind) => `fault: ${kind}`);
MUST_OCCUR.push(
  'rating: measure',
  'rating: choice',
  ...['byPlace', 'bands', 'unfinished', 'several'].map((shape) => `rating: ${shape}`),
  'tap: checkIn',
  'tap: walkUp',
  'owner: erase',
  'offer: taken',
  'given back: rating',
  'given back: erasure',
  'privacy: kept from a coach',
  'undo: exact after undoing the day',
);

test(
  '300 simulated days end as the oracle predicts (replay one with `npm run soak -- --seed N`)',
  async () => {
    const outcomes = await runSeeds({ seeds: seedsUpTo(300), workers: CORES });

    const failures = outcomes.flatMap(({ seed, failure }) => (failure ? { seed, failure } : []));
    expect(failures).toEqual([]);
    expect(outcomes).toHaveLength(300);
    expect(Object.keys(totalCounts(outcomes))).toEqual(expect.arrayContaining(MUST_OCCUR));
  },
  45 * MINUTES,
);

test(
  'a seed replays exactly, whatever ran before it',
  async () => {
    const [, afterAnother] = await runSeeds({ seeds: [1, 2] });
    expect(await runSeeds({ seeds: [2] })).toEqual([afterAnother]);
  },
  2 * MINUTES,
);
