import { setTimeout as pause } from 'node:timers/promises';
import { coachTallies } from '@/core/reading/tallies';
import { upsert } from '@/scripts/lib/leaguePlan';
import { note } from '@/sync/newChanges';
import { onBothServers } from '@/tests/support/bothServers';
import { eventually } from '@/tests/support/eventually';
import { DAY_MS, diskText, NONE, reasons, sendAllAgain, tryoutDay } from './phones';

const deletion = (entity, payload) => ({ entity, op: 'delete', payload });

onBothServers((backend) => {
  let day, owner, coach, tap, editTryout, onServer, submit, view;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, editTryout, onServer, submit, view } = day);
    coach.isOffline = true;
  });
  const walkUp = (id) =>
    upsert('athlete', { id, leagueId: day.leagueId, firstName: 'Walk', lastName: 'Up' });

  test('Rule 6: a refused change goes to "Not saved", named, and blocks no other', async () => {
    const notices = [];
    coach.client.notices.subscribe((notice) => notices.push(notice.type));
    tap(coach, 0, 4);
    tap(coach, 1, 3);
    submit(owner, deletion('skill', { id: day.skillIds[0] }));
    await owner.sync();
    await coach.sync();
    await coach.restart();
    expect(notices).toEqual(['refused']);
    expect(coach.client.notSaved()).toMatchObject([
      {
        label: { bib: '7', name: 'Mina Okoro', skill: 'Sprint 40m' },
        problem: { code: 'deleted' },
      },
    ]);
    expect(await onServer()).toEqual([3, NONE]);
  });

  test('Rule 6: a refused rating goes again as it was made, unless replaced or discarded', async () => {
    editTryout({ status: 'closed' });
    await owner.sync();
    coach.skew = 60_000;
    for (const skill of [0, 1, 2]) tap(coach, skill, 4);
    await coach.sync();
    editTryout({ status: 'open' });
    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    await owner.sync();
    await coach.sync();

    const [kept, , discarded] = coach.client.notSaved().map(({ change }) => change);
    tap(coach, 1, 7);
    coach.client.discard([discarded.id]);
    expect(coach.client.notSaved().map(({ change }) => change)).toEqual([kept]);
    const sent = [];
    coach.intercept.push = (send, { changes }) => (sent.push(...changes), send());
    sendAllAgain(coach);
    await coach.sync();
    expect(sent).toContainEqual(kept);
    expect(await onServer()).toEqual([15, 7, NONE]);
  });

  test('Rule 6: the ratings of a refused athlete go with them, and come back in order', async () => {
    const id = owner.client.newId();
    owner.intercept.push = async (_send, { changes: [athlete, ...others], ...request }) => {
      owner.intercept = {};
      const spoilt = { ...athlete, payload: { ...athlete.payload, birthYear: 1900 } };
      return backend.api.as(owner.session.token).push({ ...request, changes: [spoilt, ...others] });
    };
    submit(owner, walkUp(id));
    tap(owner, 0, 4, id);
    await owner.sync();
    expect(reasons(owner)).toEqual(['invalid', 'not_found']);
    owner.client.sendAgain([owner.client.notSaved()[0].change.id]);
    await owner.sync();
    expect([reasons(owner), (await onServer(id))[0]]).toEqual([[], 4]);
  });

  test('Rule 15: closing loses nothing', async () => {
    tap(coach, 0, 4);
    await pause(20);
    editTryout({ status: 'closed' });
    await owner.sync();
    coach.skew = 60_000;
    tap(coach, 1, 3);
    await coach.sync();
    await owner.sync();
    expect(reasons(coach)).toEqual(['tryout_closed']);
    const { state } = view(owner);
    expect([...coachTallies(state, state.row(day.tryoutId)).values()]).toEqual([
      { ratings: 1, takenLate: 1, refusedLate: 1 },
    ]);

    editTryout({ status: 'open' });
    await owner.sync();
    sendAllAgain(coach);
    await coach.sync();
    expect(await onServer()).toEqual([4, 3, NONE]);
  });

  test('Rule 16: a late rating follows a scale converted twice', async () => {
    tap(coach, 0, 4);
    editTryout({ scaleMin: 0, scaleMax: 10, confirmScale: 'convert' });
    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    await owner.sync();
    await coach.sync();
    expect((await onServer())[0]).toBe(16);
  });

  test('Rule 16: a change of scale alters no stamp, so an earlier offline correction wins', async () => {
    tap(coach, 0, 1);
    await coach.sync();
    coach.isOffline = true;
    tap(coach, 0, 4);
    await pause(20);
    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    await owner.sync();
    await coach.sync();
    expect((await onServer())[0]).toBe(15);
  });

  test('Rule 16: a scale changed before any coach has synced keeps what fits', async () => {
    tap(coach, 0, 2);
    tap(coach, 1, 5);
    editTryout({ scaleMax: 3, confirmScale: 'clear' });
    await owner.sync();
    await coach.sync();
    expect(await onServer()).toEqual([2, NONE, NONE]);
    expect(reasons(coach)).toEqual(['scale_changed']);
  });

  test('Rule 17: a rescale covers only what the owner saw, and their ratings wait with it', async () => {
    owner.isOffline = true;
    editTryout({
      scaleMin: 6,
      scaleMax: 10,
      confirmScale: 'clear',
      confirmedAt: view(owner).cursor,
    });
    tap(owner, 1, 9);
    tap(coach, 0, 4);
    await coach.sync();
    await owner.sync();
    expect(reasons(owner)).toEqual(['confirm_again', 'unknown_scale']);
    expect(await onServer()).toEqual([4, NONE, NONE]);

    const [{ change, problem }] = owner.client.notSaved();
    expect(problem.ratings).toBe(1);
    owner.client.sendAgain([change.id]);
    await owner.sync();
    expect(await onServer()).toEqual([NONE, 9, NONE]);
  });

  test('Rule 17: a delete is asked again with the true count, and who has synced is known', async () => {
    owner.isOffline = true;
    submit(owner, deletion('athlete', { id: day.athleteIds[0], confirmedAt: view(owner).cursor }));
    tap(coach, 0, 4);
    tap(coach, 1, 3);
    await coach.sync();
    await owner.sync();
    expect(owner.client.notSaved()).toMatchObject([
      { problem: { code: 'confirm_again', ratings: 2 } },
    ]);
    expect(await onServer()).toEqual([4, 3, NONE]);
    await eventually(async () => {
      await owner.sync();
      expect(view(owner).syncedAt).toHaveProperty(coach.session.user.id);
    });
  });

  test('Rule 18: a deleted account’s ratings and notes stay, under "Former coach"', async () => {
    const { tryoutId, athleteIds } = day;
    tap(coach, 0, 4);
    submit(coach, note({ tryoutId, athleteId: athleteIds[0] }, 'Quick'));
    await coach.sync();
    await coach.client.deleteAccount();
    await owner.sync();
    expect(view(owner).scorecard(tryoutId, athleteIds[0])).toMatchObject({
      average: 4,
      otherNotes: [{ coachName: 'Former coach', text: 'Quick' }],
    });
  });

  test('Rule 18: a removed coach is refused and wiped, and their ratings still count', async () => {
    tap(coach, 0, 4);
    await coach.sync();
    await owner.client.online((api) => api.removeMember(day.leagueId, coach.session.user.id));
    tap(coach, 1, 3);
    await coach.sync();
    await coach.restart();
    expect([reasons(coach), coach.client.leagues()]).toEqual([['not_member'], []]);
    expect(diskText(coach)).not.toMatch(/Okoro|Lindqvist/);
    expect(await onServer()).toEqual([4, NONE, NONE]);
    expect(
      view(owner)
        .members()
        .map(({ displayName }) => displayName),
    ).toContain('Former coach');
  });

  test('Rule 19: a restored backup heals, even where the coach syncs first', async () => {
    const restore = await backend.backUp();
    const id = owner.client.newId();
    submit(owner, walkUp(id));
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

  // A few accepted changes stay in the queue; many are moved out of it.
  describe.each([1, 120])('Rule 19: %i accepted changes and a clear', (count) => {
    test.each([
      ['are put back within 7 days', 6.9, [4, NONE, NONE]],
      ['are forgotten after that', 7.1, [NONE, 3, NONE]],
    ])('%s', async (_title, days, healed) => {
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
      await coach.sync();
      await coach.restart();
      const kept = [...coach.storage.values.keys()].filter((key) => /\/(queue|kept)\//.test(key));
      expect(kept.length > 0).toBe(days < 7);
      await restore();
      await coach.sync();
      expect([await onServer(), day.shown(coach)]).toEqual([healed, healed]);
    });
  });
});
