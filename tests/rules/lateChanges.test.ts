import { setTimeout as pause } from 'node:timers/promises';
import { coachTallies } from '@/core/reading/tallies';
import { onBothServers } from '@/tests/contract/bothServers';
import { upsert } from '@/tests/support/sampleLeague';
import { diskText, NONE, reasons, sendAllAgain, tryoutDay } from './phones';

const deletion = (entity, payload) => ({ entity, op: 'delete', payload });

onBothServers((backend) => {
  let day, owner, coach, tap, editTryout, onServer, submit, view;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, editTryout, onServer, submit, view } = day);
    coach.isOffline = true;
  });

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

  test('a scale changed before any coach has synced keeps what fits', async () => {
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
    submit(
      owner,
      upsert('athlete', { id, leagueId: day.leagueId, firstName: 'Walk', lastName: 'Up' }),
    );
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
});
