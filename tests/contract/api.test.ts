import { setTimeout as pause } from 'node:timers/promises';
import { currentScale } from '@/core/reading/setup';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { pullWhole } from '@/scripts/lib/pullWhole';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { leaguePlan, newIds, outcomeOf, put, remove } from '@/tests/support/changes';
import { eventually } from '@/tests/support/eventually';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const refusalOf = (call) =>
  call.then(
    () => 'not refused',
    (error) => error.problem?.code ?? error,
  );
const push = async (who, ...changes) => (await who.push({ changes })).results.map(outcomeOf);

onBothServers((backend) => {
  const signUp = async (name?) => {
    const { token, user } = await newAccount(backend.api, name);
    return { ...backend.api.as(token), user };
  };
  async function joinedLeague() {
    const [owner, coach] = await Promise.all([signUp('Owner'), signUp()]);
    const plan = leaguePlan();
    await push(owner, ...plan.changes);
    const { code } = await owner.createInvite(plan.leagueId);
    await coach.join(code);
    const rows = async (kind) =>
      (await pullWhole(owner, plan.leagueId)).rows.filter((row) => row.kind === kind);
    const values = async () =>
      (await rows('evaluation')).flatMap(({ ratings }) => ratings.map(({ value }) => value));
    return { ...plan, owner, coach, code, rows, values };
  }

  test('an account signs in, out, and is deleted', async () => {
    const { api } = backend;
    const first = await signUp();
    const fields = { email: first.user.email.toUpperCase(), password: PASSWORD };
    expect(await refusalOf(api.signUp({ ...fields, displayName: 'B' }))).toBe('email_taken');
    expect(await refusalOf(api.signIn({ ...fields, password: 'no' }))).toBe('wrong_credentials');
    const second = api.as((await api.signIn(fields)).token);
    await first.signOut();
    expect(await refusalOf(first.listLeagues())).toBe('unauthorized');
    expect((await second.listLeagues()).leagues).toEqual([]);
    await second.deleteAccount();
    expect(await refusalOf(api.signIn(fields))).toBe('wrong_credentials');
  });

  test('an invite works however it is typed, until it is revoked or a week old', async () => {
    const { owner, coach, leagueId, code } = await joinedLeague();
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect(await coach.previewInvite(typed)).toEqual({
      leagueName: 'Spring U10',
      role: 'coach',
      leagueId,
    });
    expect(await coach.join(typed)).toMatchObject({ role: 'coach', tryoutCount: 1 });
    expect((await owner.join(code)).role).toBe('owner');
    expect(await refusalOf(coach.join('ZZZZZZZZ'))).toBe('unknown_code');

    const newer = await owner.createInvite(leagueId);
    await owner.revokeInvite(leagueId, code);
    expect(await owner.listInvites(leagueId)).toEqual([newer]);
    expect(await refusalOf(coach.join(code))).toBe('code_expired');
    const realNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + WEEK_MS);
    expect(await refusalOf(coach.previewInvite(newer.code))).toBe('code_expired');
  });

  test('an old code names its league to a member alone', async () => {
    const { owner, coach, leagueId, code } = await joinedLeague();
    const problem = () => coach.previewInvite(code).catch((error) => error.problem);
    const withdrawn = { code: 'code_expired', message: 'This code was withdrawn.' };
    await owner.revokeInvite(leagueId, code);
    expect(await problem()).toEqual({ ...withdrawn, leagueId });
    await coach.leaveLeague(leagueId);
    expect(await problem()).toEqual(withdrawn);

    const newer = await owner.createInvite(leagueId);
    expect(await coach.previewInvite(newer.code)).toEqual({ leagueName: 'Spring U10' });
  });

  test('only the owner manages the league, and a removed coach needs a new code', async () => {
    const { owner, coach, leagueId, athleteIds, code, rate } = await joinedLeague();
    expect(await refusalOf(coach.createInvite(leagueId))).toBe('not_owner');
    expect(await refusalOf(coach.deleteLeague(leagueId))).toBe('not_owner');
    expect(await refusalOf(owner.removeMember(leagueId, owner.user.id))).toBe('owner_stays');
    expect(await push(coach, remove('athlete', { id: athleteIds[0] }))).toEqual(['403 not_owner']);

    const realNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 1000);
    await owner.removeMember(leagueId, coach.user.id);
    expect(await push(coach, rate(0, 4))).toEqual(['403 not_member']);
    expect(await refusalOf(coach.join(code))).toBe('code_expired');
    await coach.join((await owner.createInvite(leagueId)).code);
    await owner.deleteAccount();
    expect(await refusalOf(coach.pull(leagueId, { after: '' }))).toBe('deleted');
  });

  test('a large league is pulled in pages, each row once', async () => {
    const { owner, leagueId } = await joinedLeague();
    const fields = { leagueId, firstName: 'A', lastName: 'B', notes: 'n'.repeat(1000) };
    for (const count of [2000, 100]) {
      await push(owner, ...newIds(count).map((id) => put('athlete', { id, ...fields })));
    }
    const pull = jest.fn((id, request) => owner.pull(id, { ...request, size: 500_000 }));
    const { rows, cursor } = await pullWhole({ pull }, leagueId);
    expect(pull.mock.calls.length).toBeGreaterThan(4);
    expect(rows.filter((row) => row.notes)).toHaveLength(2100);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
    expect((await owner.pull(leagueId, { after: cursor })).rows).toEqual([]);
  });

  test('Rule 9: future stamps are pulled back to arrival, in their own order', async () => {
    const { coach, rate, values } = await joinedLeague();
    const changes = [rate(0, 2, Date.now() + 2 * WEEK_MS), rate(0, 1, Date.now() + WEEK_MS)];
    const { results, serverTime } = await coach.push({ changes });
    expect(results.map(({ updatedAt }) => updatedAt <= serverTime)).toEqual([true, true]);
    expect(await values()).toEqual([2]);
  });

  test('Rule 11: a refused change is judged afresh, and fails no other coach’s request', async () => {
    const { owner, coach, tryoutId, rate } = await joinedLeague();
    const early = rate(0, 9);
    const together = [push(coach, early), push(owner, rate(0, 4))];
    expect(await Promise.all(together)).toEqual([['400 off_scale'], ['200']]);
    await push(owner, put('tryout', { id: tryoutId, scaleMax: 10, confirmScale: 'clear' }));
    expect(await push(coach, early)).toEqual(['200']);
  });

  test('Rule 11: each change gets its own verdict, and an accepted one counts once', async () => {
    const { coach, rate, values } = await joinedLeague();
    const future = rate(0, 5, Date.now() + WEEK_MS);
    expect(await push(coach, rate(1, 9), future)).toEqual(['400 off_scale', '200']);
    await push(coach, rate(0, 2, Date.now() + 2 * WEEK_MS));
    expect(await push(coach, future)).toEqual(['200']);
    expect(await values()).toEqual([2]);
  });

  test('Rule 12: the socket carries the page that a pull would bring, to current members only', async () => {
    const { owner, coach, leagueId, rate } = await joinedLeague();
    const heard = [];
    const stop = coach.listen({ onMoved: (_id, page) => heard.push(page), onConnect() {} });
    await eventually(async () => {
      await push(owner, rate(0, 4));
      expect(heard).not.toEqual([]);
    });
    const { cursor: after } = await coach.pull(leagueId, { after: '' });
    // Or the next commit might share a page with the last of those.
    await eventually(() => expect(heard.at(-1).cursor).toBe(after));
    const [{ commit }] = (await owner.push({ changes: [rate(3, 1)] })).results;
    const { cursor, rows } = await coach.pull(leagueId, { after });
    expect([cursor, rows]).toMatchObject([commit, [{ kind: 'evaluation' }]]);
    await eventually(() => expect(heard.at(-1)).toMatchObject({ after, cursor }));
    expect(heard.at(-1).rows).toEqual(rows);

    heard.length = 0;
    await owner.removeMember(leagueId, coach.user.id);
    await push(owner, rate(1, 2));
    // The socket keeps its order, so a page of the league would come before this one.
    await push(coach, put('league', { id: newIds(1)[0], name: 'Their own' }));
    await eventually(() => expect(heard.at(-1)?.after).toBe('')).finally(stop);
    expect(heard.slice(0, -1)).toEqual([undefined]);
  });

  test('Rule 13: the later updatedAt wins, per rating and per field', async () => {
    const { owner, coach, athleteIds, cell, rate, rows, values } = await joinedLeague();
    const at = Date.now() - 1000;
    const tied = [rate(0, 1, at), rate(0, 2, at)].sort((a, b) => (a.id > b.id ? -1 : 1));
    await push(coach, ...tied, rate(0, 5, at - 1));
    expect(await values()).toEqual([tied[0].payload.value]);
    await push(coach, remove('rating', cell(), at + 2), rate(0, 3, at + 1));
    expect(await values()).toEqual([null]);

    const [id] = athleteIds;
    await push(owner, put('athlete', { id, bib: '2' }, at));
    await push(owner, put('athlete', { id, bib: '1', ageGroup: 'U10' }, at - 1));
    expect((await rows('athlete')).find((row) => row.id === id)).toMatchObject({
      bib: '2',
      ageGroup: 'U10',
    });
  });

  test('Rule 13: each coach’s later note wins, and a scale is one field', async () => {
    const { owner, coach, tryoutId, cell, rows } = await joinedLeague();
    const at = Date.now() - 1000;
    const note = (text, stamp) => put('note', { ...cell(), text }, stamp);
    await push(coach, note('Later', at), note('Earlier', at - 1));
    await push(owner, note('The owner’s', at - 2));
    const texts = (await rows('evaluation')).map((evaluation) => evaluation.note.text);
    expect(texts.sort()).toEqual(['Later', 'The owner’s']);

    const rescale = (scale, stamp) => put('tryout', { id: tryoutId, ...scale }, stamp);
    await push(owner, rescale({ scaleMax: 10 }, at), rescale({ scaleMin: 0 }, at - 1));
    expect(currentScale((await rows('tryout'))[0])).toMatchObject({ min: 1, max: 10 });
  });

  test('Rule 14: erasing is final, and a tombstone keeps no name', async () => {
    const { owner, tryoutId, athleteIds, changes, cell, rows } = await joinedLeague();
    await push(owner, put('note', { ...cell(), text: 'Quick' }));
    await push(owner, remove('athlete', { id: athleteIds[0] }), remove('tryout', { id: tryoutId }));
    await owner.erase('athlete', athleteIds[0]);
    await owner.erase('tryout', tryoutId);
    const again = changes.slice(1, 7).map(({ entity, payload }) => put(entity, payload));
    expect(await push(owner, ...again)).toEqual(again.map(() => '404 deleted'));
    expect((await rows('tombstone')).map(({ skill, ...rest }) => rest)).toEqual(
      again.map(() => ({ kind: 'tombstone', id: expect.any(String) })),
    );
    expect(await rows('evaluation')).toEqual([]);
  });

  test('Rule 15: a Draft takes nothing, Open any stamp, and Closed those from before', async () => {
    const [owner, { tryoutId, changes, cell, rate }] = [await signUp(), leaguePlan()];
    const enter = (at) => push(owner, rate(0, 4, at), put('note', { ...cell(), text: 'A' }, at));
    await push(owner, ...changes.slice(0, -1));
    expect(await enter(Date.now())).toEqual(['403 tryout_draft', '403 tryout_draft']);
    await push(owner, changes.at(-1));
    expect(await enter(0)).toEqual(['200', '200']);
    const beforeClosing = Date.now() - 1;
    await push(owner, put('tryout', { id: tryoutId, status: 'closed' }, beforeClosing - 1000));
    expect(await enter(beforeClosing)).toEqual(['200', '200']);
    await pause(5);
    expect(await enter(Date.now())).toEqual(['403 tryout_closed', '403 tryout_closed']);
  });

  test('Rule 18: the coach is the token’s, whomever a change names', async () => {
    const { owner, coach, cell, rows } = await joinedLeague();
    const as = { coachId: owner.user.id, userId: owner.user.id };
    await push(coach, { ...put('rating', { ...cell(), value: 4, ...as }), ...as });
    expect(await rows('evaluation')).toMatchObject([
      { id: expect.stringContaining(coach.user.id) },
    ]);
  });
});
