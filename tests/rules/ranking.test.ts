import { setTimeout as pause } from 'node:timers/promises';
import Papa from 'papaparse';
import { resultsCsv } from '@/core/export/results';
import { closedRanksMovedBy } from '@/core/results/closedRanks';
import { runJob } from '@/core/utils/job';
import { planLeague, upsert } from '@/scripts/lib/leaguePlan';
import { rating } from '@/sync/newChanges';
import { onBothServers } from '@/tests/support/bothServers';
import { reasons, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, finalId, mina, jose, tess;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tryoutId: finalId } = day);
    [mina, jose, tess] = day.athleteIds;
    await coach.sync();
  });

  async function does(...changes) {
    await pause(4);
    day.submit(owner, ...changes);
  }
  const edit = (id, fields) => does(upsert('tryout', { id, ...fields }));
  const remove = (entity, id, more = {}) => ({ entity, op: 'delete', payload: { id, ...more } });
  const combining = (...pairs) => ({
    combine: pairs.map(([tryoutId, weight]) => ({ tryoutId, weight })),
  });

  /** A tryout on a scale of 0–10, with one skill. */
  async function session(name, ratings) {
    const tryout = { leagueId: day.leagueId, name, scaleMin: 0, scaleMax: 10 };
    const { changes, tryoutId, skillIds } = planLeague({
      athletes: [],
      events: { Game: ['Effort'] },
      tryout,
    });
    await does(...changes.slice(1));
    await does(
      ...ratings.map(([athleteId, value]) => rating({ tryoutId, athleteId }, skillIds[0], value)),
    );
    return tryoutId;
  }

  /** Some columns of the final's Draft sheet, which both phones must write alike. */
  async function sheet(...columns) {
    for (const phone of [coach, owner, coach]) await phone.sync();
    const [mine, theirs] = await Promise.all(
      [owner, coach].map(async (phone) => {
        const view = day.view(phone);
        for (const { id } of view.tryouts()) await view.copy.open(id);
        return runJob(resultsCsv(view.state, view.setup(finalId), 'draft'), () => {});
      }),
    );
    expect(theirs).toBe(mine);
    const { data } = Papa.parse(mine.trim(), { header: true });
    return data.map((row) =>
      ['Rank', 'First name', ...columns].map((name) => row[name] ?? '?').join(),
    );
  }

  test('Rule 13: how a closed tryout ranks is stored with it, and every device’s file says so', async () => {
    day.tap(coach, 0, 4, mina);
    await edit(finalId, { status: 'closed' });
    expect((await sheet('Evened average', 'Ranked by'))[0]).toBe('1,Mina,,?');
    await edit(finalId, { rankBy: 'evened' });
    expect((await sheet('Evened average', 'Ranked by'))[0]).toBe('1,Mina,4,evened average');
    expect(reasons(owner)).toEqual([]);
    expect(() => day.submit(coach, upsert('tryout', { id: finalId, rankBy: 'average' }))).toThrow(
      /owner/,
    );
  });

  describe('Rule 19: a final of weight 60 that counts a first day of weight 40', () => {
    let firstId;
    beforeEach(async () => {
      await does(upsert('athlete', { id: jose, ageGroup: 'U10' }));
      firstId = await session('First day', [
        [mina, 5],
        [tess, 10],
      ]);
      await edit(finalId, { athleteIds: [mina, jose] });
      for (const id of [mina, jose]) day.tap(owner, 0, 4, id);
      await edit(finalId, { status: 'closed' });
      await edit(finalId, combining([firstId, 40], [finalId, 60]));
    });
    const combined = () => sheet('First day', 'Combined');
    const COMBINED = ['1,José,,4', '2,Mina,3,3.6'];
    const ALONE = ['1,Mina,?,?', '1,José,?,?'];

    test('ranks its own list, and marks who missed the first day', async () => {
      expect(await combined()).toEqual(COMBINED);
      expect((await sheet('Missing')).map((row) => row.includes('First day'))).toEqual([
        true,
        false,
      ]);
      await edit(finalId, { combine: null });
      expect(await combined()).toEqual(ALONE);
    });

    test('takes the first day’s own ranks, whatever that combines', async () => {
      const trialId = await session('Trial', [
        [mina, 0],
        [jose, 0],
      ]);
      await edit(firstId, combining([trialId, 50], [firstId, 1], [finalId, 50]));
      expect(await combined()).toEqual(COMBINED);
    });

    test('turns the first day round where lowest is best', async () => {
      await does(upsert('tryout', { id: firstId, lowIsBest: true }));
      await edit(
        finalId,
        combining([await session('Trial', [[jose, 10]]), 20], [firstId, 20], [finalId, 60]),
      );
      await does(
        rating(
          { tryoutId: firstId, athleteId: mina },
          day.view(owner).setup(firstId).skills[0].id,
          0,
        ),
      );
      expect(await combined()).toEqual(['1,Mina,5,4.25', '1,José,,4.25']);
    });

    test('does without one that is deleted, erased or not of this league', async () => {
      await does(remove('tryout', firstId));
      expect(await combined()).toEqual(ALONE);
      await edit(firstId, { restore: true });
      expect(await combined()).toEqual(COMBINED);
      await does(remove('tryout', firstId), remove('tryout', firstId, { erase: true }));
      expect(await combined()).toEqual(ALONE);
      await edit(finalId, combining([(await tryoutDay(backend.api)).tryoutId, 40], [finalId, 60]));
      expect(await combined()).toEqual(ALONE);
      expect(reasons(owner)).toEqual([]);
    });

    test('is named before a delete or a restore of the first day moves its ranks', async () => {
      const moves = (change, isWhole = () => true) =>
        Object.values(day.view(owner).read(closedRanksMovedBy, [change], isWhole)).map((some) =>
          some.map(({ id }) => id),
        );
      expect(moves(remove('tryout', firstId))).toEqual([[finalId], []]);
      expect(moves(remove('athlete', tess))).toEqual([[], []]);
      expect(moves(remove('athlete', tess), (id) => id === finalId)).toEqual([[], [finalId]]);
      await does(remove('tryout', firstId));
      expect(moves(upsert('tryout', { id: firstId, restore: true }))).toEqual([[finalId], []]);
    });
  });
});
