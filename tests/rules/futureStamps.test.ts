import { upsert } from '@/scripts/lib/leaguePlan';
import { note } from '@/sync/newChanges';
import { onBothServers } from '@/tests/support/bothServers';
import { openPhone, reasons, sendAllAgain, tryoutDay } from './phones';

const YEAR = 365 * 24 * 3_600_000;

onBothServers((backend) => {
  test('Rule 9: a replaced note that a failing disk brings back does not win', async () => {
    const { coach, owner, submit, view, tryoutId, athleteIds } = await tryoutDay(backend.api);
    const evaluation = { tryoutId, athleteId: athleteIds[0] };
    coach.skew = YEAR;
    submit(coach, note(evaluation, 'Slow'));
    await coach.client.written();
    jest.spyOn(coach.storage, 'write').mockRejectedValue(new Error('I/O'));
    submit(coach, note(evaluation, 'Slow to start, then quick'));
    await coach.sync();

    await coach.restart();
    expect(coach.client.status().waiting).toBe(1);
    await coach.sync();
    await owner.sync();
    expect(view(owner).state.under('evaluation', tryoutId)).toMatchObject([
      { note: { text: 'Slow to start, then quick' } },
    ]);
  });

  test('Rule 9: a refused edit keeps its place among the others when it is sent again', async () => {
    const { owner, editTryout, submit, view, tryoutId, skillIds } = await tryoutDay(backend.api);
    const tablet = await openPhone(backend.api, owner.session);
    await tablet.sync();
    const edit = (fields) => submit(tablet, upsert('skill', { id: skillIds[0], ...fields }));
    editTryout({ status: 'closed' });
    await owner.sync();

    tablet.skew = YEAR;
    edit({ name: 'Dash', weight: 3 });
    await tablet.sync();
    expect(reasons(tablet)).toEqual(['tryout_closed']);
    editTryout({ status: 'open' });
    await owner.sync();
    await tablet.sync();
    edit({ name: 'Sprint 30m' });
    await tablet.sync();

    sendAllAgain(tablet);
    await tablet.sync();
    expect(reasons(tablet)).toEqual([]);
    expect(view(tablet).setup(tryoutId).skills[0]).toMatchObject({ name: 'Sprint 30m', weight: 3 });
  });

  test('Rule 9: a rating beats a waiting one that a change of scale hides', async () => {
    const { owner, editTryout, tap, onServer } = await tryoutDay(backend.api);
    owner.isOffline = true;
    owner.skew = YEAR;
    tap(owner, 0, 5);
    owner.skew = 0;
    editTryout({ scaleMax: 3, confirmScale: 'clear' });
    tap(owner, 0, 2);
    const [hidden, later] = owner.client.store.queue.in('waiting').slice(-2);
    expect(later.change.payload.updatedAt > hidden.change.payload.updatedAt).toBe(true);
    await owner.sync();
    expect((await onServer())[0]).toBe(2);
  });

  test('Rule 11: a change is pulled back once, even if it first arrived while its coach was removed', async () => {
    const { coach, owner, leagueId, tap, onServer } = await tryoutDay(backend.api);
    await owner.client.online((api) => api.removeMember(leagueId, coach.session.user.id));
    let first;
    coach.intercept.push = (call, request) => ((first ??= request), call());
    coach.skew = YEAR;
    tap(coach, 0, 1);
    await coach.sync();
    const { code } = await owner.client.online((api) => api.createInvite(leagueId));
    await coach.client.online((api) => api.join(code));
    await coach.sync();
    tap(coach, 0, 5);
    await coach.sync();

    await backend.api.as(coach.session.token).push(first);
    expect((await onServer())[0]).toBe(5);
  });

  test('Rule 11: a refused change is pulled back once, however often it arrives', async () => {
    const day = await tryoutDay(backend.api);
    const { coach, owner, editTryout, tap, onServer } = day;
    editTryout({ status: 'closed' });
    await owner.sync();
    let first;
    coach.intercept.push = (call, request) => ((first ??= request), call());
    coach.skew = YEAR;
    tap(coach, 0, 1);
    await coach.sync();
    editTryout({ status: 'open' });
    await owner.sync();
    await coach.sync();
    tap(coach, 0, 5);
    await coach.sync();

    const { results } = await backend.api.as(coach.session.token).push(first);
    expect(results).toMatchObject([{ status: 200 }]);
    expect((await onServer())[0]).toBe(5);
  });
});
