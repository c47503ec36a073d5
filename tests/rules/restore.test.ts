import { setTimeout as pause } from 'node:timers/promises';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { upsert } from '@/scripts/lib/leaguePlan';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { DAY_MS, NONE, openPhone, reasons, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, tap, onServer, submit;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, onServer, submit } = day);
  });
  async function invite(phone) {
    await pause(5);
    const { code } = await owner.client.online((api) => api.createInvite(day.leagueId));
    await phone.client.online((api) => api.join(code));
    await phone.sync();
  }

  test('Rule 19: a restored backup heals, even where the coach syncs first', async () => {
    const restore = await backend.backUp();
    const id = owner.client.newId();
    submit(owner, upsert('walkUp', { id, tryoutId: day.tryoutId, bib: '61' }));
    await owner.sync();
    await coach.sync();
    tap(coach, 0, 4);
    tap(coach, 1, 2, id);
    await coach.sync();
    await restore();
    expect((await onServer())[0]).toBe(NONE);

    for (const phone of [coach, owner, coach]) await phone.sync();
    expect([(await onServer())[0], (await onServer(id))[1], reasons(coach)]).toEqual([4, 2, []]);
  });

  test.each(['coach', 'owner'])(
    'Rule 19: what a closing refused stays out after a restore from before it, if the %s syncs first',
    async (first) => {
      const restore = await backend.backUp();
      tap(coach, 0, 4);
      await coach.sync();
      day.editTryout({ status: 'closed' });
      await owner.sync();
      await pause(50);
      tap(coach, 0, 1);
      await coach.sync();
      expect(reasons(coach)).toEqual(['tryout_closed']);
      await restore();
      await pause(50);
      for (const phone of [owner, coach]) await phone.restart();
      for (const phone of [day[first], owner, coach]) await phone.sync();
      expect([(await onServer())[0], reasons(coach)]).toEqual([4, ['tryout_closed']]);

      day.editTryout({ status: 'open' });
      for (const phone of [owner, coach]) await phone.sync();
      expect([(await onServer())[0], reasons(coach)]).toEqual([1, []]);
    },
  );

  test('Rule 19: ratings are put back by a device that had signed out', async () => {
    const restore = await backend.backUp();
    tap(coach, 0, 4);
    await coach.sync();
    await coach.client.leave('signedOut');
    await restore();
    await coach.restart();
    await coach.sync();
    expect((await onServer())[0]).toBe(4);
  });

  test('Rule 19: the owner is told which deletes were repeated, and can restore them', async () => {
    const [mina, jose] = day.athleteIds;
    const remove = (id) => submit(owner, { entity: 'athlete', op: 'delete', payload: { id } });
    remove(jose);
    await owner.sync();
    const restore = await backend.backUp();
    remove(mina);
    await owner.sync();
    await restore();
    await pause(5);
    tap(coach, 0, 4);
    await coach.sync();
    await owner.sync();
    await owner.restart();
    expect(owner.client.repeatedDeletes()).toMatchObject([{ kind: 'athlete', id: mina }]);
    submit(owner, upsert('athlete', { id: mina, restore: true }));
    await owner.sync();
    expect([owner.client.repeatedDeletes(), (await onServer())[0]]).toEqual([[], 4]);
  });

  test('Rule 19: the owner’s device removes a removed coach again, but only once', async () => {
    const restore = await backend.backUp();
    await pause(5);
    await owner.client.online((api) => api.removeMember(day.leagueId, coach.session.user.id));
    await owner.sync();
    await restore();
    await owner.client.leave('sessionEnded');
    await owner.restart();
    await owner.sync();
    await coach.sync();
    expect(coach.client.leagues()).toHaveLength(0);
    await invite(coach);
    await owner.sync();
    await coach.sync();
    expect(coach.client.leagues()).toHaveLength(1);
  });

  test.each(['before', 'after'])(
    'Rule 19: the ratings of an account that the backup lacks arrive, if taken %s joining again',
    async (when) => {
      const { api } = backend;
      const restore = await backend.backUp();
      const first = await openPhone(api, await newAccount(api));
      const { storage, session } = first;
      await invite(first);
      tap(first, 0, 4);
      await first.sync();
      first.isOffline = true;
      tap(first, 1, 3);
      await restore();
      await first.client.leave('sessionEnded');

      const stranger = await openPhone(api, await newAccount(api), { storage });
      expect(stranger.client.offered()).toEqual([]);
      const fields = { email: session.user.email, password: PASSWORD, displayName: 'Again' };
      const again = await openPhone(api, await api.signUp(fields), { storage });
      await again.restart();
      expect(again.client.offered()).toHaveLength(2);
      if (when === 'after') await invite(again);
      await again.client.answerOffer(true);
      await again.sync();
      if (when === 'before') await invite(again);
      await again.restart();
      expect([await onServer(), reasons(again)]).toEqual([[4, 3, NONE], []]);
      expect(again.client.offered()).toEqual([]);
      expect([...storage.values.keys()].join()).not.toContain(session.user.id);
    },
  );

  // A few accepted changes stay in the queue; many are moved to the replay log.
  describe.each([1, 120])('Rule 19: %i accepted changes and a clear', (count) => {
    test.each([
      ['are put back within 7 days', 6.9, [4, NONE, NONE]],
      ['are forgotten after that', 7.1, [NONE, 3, NONE]],
    ])('%s', async (_title, days, replayed) => {
      tap(coach, 1, 3);
      await coach.sync();
      const restore = await backend.backUp();
      for (let left = count; left > 0; left--) tap(coach, 0, 4);
      tap(coach, 1, NONE);
      await coach.sync();
      await coach.restart();

      coach.intercept.listLeagues = coach.intercept.pull = async (call) => ({
        ...(await call()),
        serverTime: new Date(Date.now() + days * DAY_MS).toISOString(),
      });
      // The first learns the time, and the second tidies by it.
      await coach.sync();
      await coach.sync();
      await coach.restart();
      const held = [...coach.storage.values.keys()].filter((key) =>
        /\/(queue|replayLog)\//.test(key),
      );
      expect(held.length > 0).toBe(days < 7);
      await restore();
      await coach.sync();
      expect([await onServer(), day.shown(coach)]).toEqual([replayed, replayed]);
    });
  });
});
