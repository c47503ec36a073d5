import { setTimeout as pause } from 'node:timers/promises';
import { coachTallies } from '@/core/reading/tallies';
import { upsert } from '@/scripts/lib/leaguePlan';
import { note, rating } from '@/sync/newChanges';
import { groupsOf } from '@/sync/steps/notSaved';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { put } from '@/tests/support/changes';
import { NONE, openPhone, reasons, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, tap, editTryout, onServer, submit, view, mina, jose;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, editTryout, onServer, submit, view } = day);
    [mina, jose] = day.athleteIds.map((athleteId) => ({ tryoutId: day.tryoutId, athleteId }));
    coach.isOffline = true;
  });
  const cards = (phone) => groupsOf(phone.client.notSaved()).map(({ length }) => length);
  const firstId = (phone) => [phone.client.notSaved()[0].change.id];
  /** The pauses keep the stamps on either side apart from the server's. */
  async function setStatus(status) {
    await pause(20);
    editTryout({ status });
    await owner.sync();
    await pause(20);
  }
  async function ownersTally() {
    await owner.sync();
    const { state } = view(owner);
    return coachTallies(state, state.row(day.tryoutId)).get(coach.session.user.id);
  }
  async function erase(entity, id) {
    submit(owner, { entity, op: 'delete', payload: { id } });
    await owner.client.online((api) => api.erase(entity, id));
  }

  test('Rule 6: a refused change goes to "Not saved", named as it was seen, and blocks no other', async () => {
    const notices = [];
    coach.client.notices.subscribe((notice) => notices.push(notice.type));
    submit(coach, upsert('checkIn', { ...mina, bib: '71' }));
    tap(coach, 0, 4);
    tap(coach, 1, 3);
    await erase('skill', day.skillIds[0]);
    await coach.sync();
    await coach.restart();
    expect(notices).toEqual(['refused']);
    expect(coach.client.notSaved()).toMatchObject([
      {
        label: { bib: '71', name: 'Mina Okoro', skill: 'Sprint 40m' },
        problem: { code: 'deleted' },
      },
    ]);
    expect(await onServer()).toEqual([3, NONE]);
  });

  test('Rule 6: on reopening, a rating goes again as it was made, unless replaced or discarded', async () => {
    await setStatus('closed');
    for (const skill of [0, 1, 2]) tap(coach, skill, 4);
    await coach.sync();
    const [made, , discarded] = coach.client.notSaved().map(({ change }) => change);
    coach.client.discard([discarded.id]);
    await coach.sync();
    expect(await ownersTally()).toMatchObject({ refusedLate: 2 });

    await setStatus('open');
    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    await owner.sync();
    const tablet = await openPhone(backend.api, coach.session);
    await tablet.sync();
    tap(tablet, 1, 7);
    await tablet.sync();
    await coach.restart();
    const sent = [];
    coach.intercept.push = (send, { changes }) => (sent.push(...changes), send());
    await coach.sync();
    expect([sent, reasons(coach)]).toEqual([[made], []]);
    expect(await onServer()).toEqual([15, 7, NONE]);
    expect(await ownersTally()).toMatchObject({ refusedLate: 0 });
  });

  test('Rule 6: it goes again even if the tryout has been closed once more', async () => {
    await setStatus('closed');
    tap(coach, 0, 4);
    await coach.sync();
    await setStatus('open');
    await setStatus('closed');
    expect(await ownersTally()).toEqual({ ratings: 0, takenLate: 0, refusedLate: 1 });
    await coach.sync();
    expect(reasons(coach)).toEqual([]);
    expect(await ownersTally()).toEqual({ ratings: 1, takenLate: 1, refusedLate: 0 });
  });

  test('Rule 6: it goes again when the coach is invited back', async () => {
    await owner.client.online((api) => api.removeMember(day.leagueId, coach.session.user.id));
    tap(coach, 0, 4);
    await coach.sync();
    expect(reasons(coach)).toEqual(['not_member']);
    await pause(20);
    const { code } = await owner.client.online((api) => api.createInvite(day.leagueId));
    await coach.client.online((api) => api.join(code));
    await coach.sync();
    expect([reasons(coach), coach.client.goneLeagues()]).toEqual([[], []]);
    expect((await onServer())[0]).toBe(4);
  });

  test('Rule 6: the ratings of a refused athlete go with them, and come back in order', async () => {
    const id = owner.client.newId();
    owner.intercept.push = async (_send, { changes: [athlete, ...others], ...request }) => {
      owner.intercept = {};
      const spoilt = { ...athlete, payload: { ...athlete.payload, birthYear: 1900 } };
      return backend.api.as(owner.session.token).push({ ...request, changes: [spoilt, ...others] });
    };
    submit(owner, upsert('athlete', { id, leagueId: day.leagueId, firstName: 'A', lastName: 'B' }));
    tap(owner, 0, 4, id);
    await owner.sync();
    expect([reasons(owner), cards(owner)]).toEqual([['invalid', 'not_found'], [2]]);
    owner.client.sendAgain(firstId(owner));
    await owner.sync();
    expect([reasons(owner), (await onServer(id))[0]]).toEqual([[], 4]);
  });

  test('Rule 6: a refused move is one card, and discarding it leaves the rating where it was', async () => {
    const [skillId] = day.skillIds;
    tap(coach, 0, 4);
    await setStatus('closed');
    submit(coach, rating(jose, skillId, 4), rating(mina, skillId, NONE));
    tap(coach, 1, 2);
    await coach.sync();
    await coach.restart();
    expect(cards(coach)).toEqual([2, 1]);
    coach.client.discard(firstId(coach));
    await setStatus('open');
    await coach.sync();
    expect(await onServer()).toEqual([4, 2, NONE]);
    expect(await onServer(jose.athleteId)).toEqual([NONE, NONE, NONE]);
  });

  test('Rule 6: a later rating of a merged athlete does not retire a refused one', async () => {
    await setStatus('closed');
    tap(coach, 0, 4);
    await coach.sync();
    await setStatus('open');
    const tablet = await openPhone(backend.api, coach.session);
    await tablet.sync();
    tap(tablet, 0, 2, jose.athleteId);
    await tablet.sync();
    for (const mergedInto of [mina.athleteId, null]) {
      submit(owner, upsert('athlete', { id: jose.athleteId, mergedInto }));
      await owner.sync();
      await coach.sync();
    }
    expect((await onServer())[0]).toBe(4);
  });

  test('Rule 15: closing loses nothing', async () => {
    tap(coach, 0, 4);
    await setStatus('closed');
    tap(coach, 1, 3);
    await coach.sync();
    expect(reasons(coach)).toEqual(['tryout_closed']);
    expect(await ownersTally()).toEqual({ ratings: 1, takenLate: 1, refusedLate: 1 });
  });

  test('Rule 15: a note arrives as it stood at the closing, without a change for each letter', async () => {
    let text = '';
    const type = (more) => [...more].forEach((key) => submit(coach, note(mina, (text += key))));
    const ownersNote = async () => {
      await coach.sync();
      await owner.sync();
      return view(owner).scorecard(mina.tryoutId, mina.athleteId).otherNotes[0]?.text;
    };
    type('Quick feet');
    await setStatus('closed');
    type(' but tires');
    const sent = [];
    coach.intercept.push = (send, { changes }) => (sent.push(...changes), send());
    expect(coach.client.status().waiting).toBe(1);
    expect(await ownersNote()).toBe('Quick feet');
    expect([sent.length, reasons(coach)]).toEqual([4, ['tryout_closed']]);
    await setStatus('open');
    expect(await ownersNote()).toBe('Quick feet but tires');
  });

  test('Rule 15: a coach who joined after the closing cannot backdate a rating', async () => {
    await setStatus('closed');
    const { code } = await owner.client.online((api) => api.createInvite(day.leagueId));
    const newcomer = backend.api.as((await newAccount(backend.api)).token);
    await newcomer.join(code);
    const payload = { ...mina, skillId: day.skillIds[0], value: 5 };
    const change = { ...put('rating', payload, Date.UTC(2001, 0)), leagueId: day.leagueId };
    const { results } = await newcomer.push({ changes: [change] });
    expect(results).toMatchObject([{ error: { code: 'tryout_closed' } }]);
    expect((await onServer())[0]).toBe(NONE);
  });
});
