import { settingAside } from '@/core/editing/settingAside';
import { Refusal } from '@/core/protocol/errors';
import { newcomer } from '@/scripts/lib/apiCaller';
import { upsert } from '@/scripts/lib/leaguePlan';
import { Random } from '@/scripts/lib/random';
import { MemoryApi } from '@/sync/api/memoryApi';
import { Client } from '@/sync/client';
import { Moves } from '@/tests/simulation/moves';
import { draftSheet } from '@/tests/support/draftSheet';
import { testEnvironment } from '@/tests/support/environment';
import { backUpMemory } from '@/tests/support/memoryBackup';
import { openEveryTryout } from '@/tests/support/openEveryTryout';

// Nothing is painted here, so no frame ever comes.
globalThis.requestAnimationFrame ??= () => 0;

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const TURNS = 100;

/** Two devices of the owner's and two coaches', on an Open tryout. The seed fixes every id and stamp. */
async function league(seed: number) {
  const random = new Random(Math.imul(seed, 0x9e3779b1));
  const ids = new Random(seed);
  let time = Date.parse('2027-03-14T09:00:00Z');
  const chance = { now: () => time, randomBytes: ids.bytes };
  const api = new MemoryApi(chance);
  const faults: unknown[] = [];
  const reportFault = (fault: unknown) => faults.push(fault);
  const open = (session) =>
    Client.open(
      testEnvironment(api, { ...chance, setTimer: () => () => {}, reportFault }),
      session,
    );
  const [owner, ...coaches] = await Promise.all(
    ['Owner', 'Coach A', 'Coach B'].map((name) => api.signUp(newcomer(name))),
  );
  const devices: Client[] = [];
  for (const session of [owner, owner, ...coaches]) devices.push(await open(session));

  const leagueId = devices[0].newId();
  const movesOn = (device: Client) => new Moves(random, device, device.league(leagueId)!, 'Sample');
  async function sync(device: Client) {
    time += 1000;
    await device.syncNow();
    await openEveryTryout(device);
  }
  devices[0].submit(leagueId, [upsert('league', { id: leagueId, name: 'Sample league' })]);
  const first = movesOn(devices[0]);
  const form = first.newTryout(true);
  const { id: tryoutId } = form[0].payload;
  devices[0].submit(leagueId, [...Array.from({ length: 4 }, () => first.newAthlete()), ...form]);
  await sync(devices[0]);
  const { code } = await api.as(owner.token).createInvite(leagueId);
  for (const { token } of coaches) await api.as(token).join(code);
  for (const device of devices) await sync(device);

  function setAside(device: Client) {
    const view = device.league(leagueId)!;
    const coachId = random.pick(coaches).user.id;
    const asked = { coachId, tryouts: view.tryouts(), withRatings: random.chance(0.5) };
    return settingAside(view.state, asked)[random.chance(0.8) ? 'changes' : 'undo'];
  }

  function takeTurn() {
    time += 1000;
    const device = random.pick(devices);
    const moves = movesOn(device);
    const owns = device.user.id === owner.user.id ? 1 : 0;
    const changes = moves.choose([
      [5, () => moves.score()],
      [3, () => moves.atDesk()],
      [owns, () => setAside(device)],
      [10 * owns, () => moves.choose(moves.aboutChildren(tryoutId))],
      [10 * owns, () => moves.choose(moves.aboutForm(tryoutId))],
    ]);
    try {
      if (changes) device.submit(leagueId, changes);
    } catch (error) {
      // The screen's own rules may say no.
      if (!(error instanceof Refusal)) throw error;
    }
  }

  return {
    ...{ api, random, devices, takeTurn },
    async takeTurnOrSync() {
      if (random.chance(0.2)) await sync(random.pick(devices));
      takeTurn();
    },
    /** Syncs in this order until nothing moves, and gives the sheet that every device then exports. */
    async sheetAfter(order: Client[]) {
      const cursors = () => devices.map((device) => device.league(leagueId)!.cursor).join();
      for (let before; before !== cursors();) {
        before = cursors();
        for (const device of order) await sync(device);
      }
      const newDevice = await open(owner);
      await sync(newDevice);
      const [sheet, ...others] = [newDevice, ...devices].map((device) =>
        draftSheet(device.league(leagueId)!, tryoutId),
      );
      expect([others, faults]).toEqual([devices.map(() => sheet), []]);
      return sheet;
    },
  };
}

test.each(SEEDS)(
  'the same changes give the same Draft sheet, whoever syncs first (seed %i)',
  async (seed) => {
    const someOrder = new Random(seed).shuffled([0, 1, 2, 3]);
    const sheets: string[] = [];
    for (const order of [someOrder, [...someOrder].reverse()]) {
      const day = await league(seed);
      // A morning with some signal gives the devices walk-ups, merges and deletes in common.
      const morning = [0, 10, TURNS / 2][seed % 3];
      for (let turn = 0; turn < morning; turn++) await day.takeTurnOrSync();
      for (let turn = morning; turn < TURNS; turn++) day.takeTurn();
      sheets.push(await day.sheetAfter(order.map((index) => day.devices[index])));
      expect(sheets.at(-1)).toBe(sheets[0]);
    }
  },
);

test.each(SEEDS)(
  'a backup from any point in the day, once restored, gives the same Draft sheet (seed %i)',
  async (seed) => {
    const day = await league(seed);
    const { api, random, devices } = day;
    const backUpAt = random.between(0, TURNS - 1);
    let restore;
    for (let turn = 0; turn < TURNS; turn++) {
      if (turn === backUpAt) restore = backUpMemory(api);
      await day.takeTurnOrSync();
    }
    const sheet = await day.sheetAfter(devices);

    restore();
    expect(await day.sheetAfter(random.shuffled(devices))).toBe(sheet);
  },
);
