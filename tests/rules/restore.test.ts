import { setTimeout as pause } from 'node:timers/promises';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { upsert } from '@/scripts/lib/leaguePlan';
import { recentlyDeleted } from '@/core/reading/deleted';
import { Client, tidyWhileSignedOut } from '@/sync/client';
import { note, rating } from '@/sync/newChanges';
import { draftSheet } from '@/tests/support/draftSheet';
import { testEnvironment } from '@/tests/support/environment';
import { eventually } from '@/tests/support/eventually';
import { submitSampleTryout } from '@/tests/support/sampleLeague';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { DAY_MS, diskText, NONE, noSignal, openPhone, reasons, tryoutDay } from './phones';

const realNow = Date.now;
/** For the server and the phones alike. */
const moveClock = (days) =>
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + days * DAY_MS);

async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

onBothServers((backend) => {
  test('Rule 19: an empty server gets a closed tryout back from those who sign up again', async () => {
    const { api } = backend;
    const empty = await backend.backUp();
    const { owner, coach, leagueId, tryoutId, tap, editTryout, view } = await tryoutDay(api);
    tap(coach, 0, 4);
    tap(owner, 0, 1);
    await coach.sync();
    editTryout({ scaleMin: 0, scaleMax: 10, scaleStep: 1, confirmScale: 'convert' });
    await pause(5);
    editTryout({ status: 'closed' });
    await syncAll(owner, coach);
    const sheet = draftSheet(view(owner), tryoutId);
    await empty();
    await pause(5);

    async function signUpAgain({ client, storage, session: { user } }) {
      const told = new Promise((resolve) => client.notices.subscribe(resolve));
      await client.syncNow();
      expect(await told).toMatchObject({ why: 'signInUnknown' });
      await client.leave('signInUnknown');
      await tidyWhileSignedOut(testEnvironment(api, { storage }));
      const phone = await openPhone(api, await api.signUp({ ...user, password: PASSWORD }), {
        storage,
      });
      expect(phone.client.leagues()).toEqual([]);
      await phone.client.answerOffer(true);
      await phone.sync();
      return phone;
    }
    const [newCoach, newOwner] = [await signUpAgain(coach), await signUpAgain(owner)];
    expect(newOwner.client.asItWas()).toMatchObject([{ tryouts: [{ count: 1 }] }]);
    const { code } = await newOwner.client.online((server) => server.createInvite(leagueId));
    await newCoach.client.online((server) => server.join(code));
    await syncAll(newCoach, newOwner);
    expect(draftSheet(view(newOwner), tryoutId)).toBe(sheet);
    expect([reasons(newCoach), reasons(newOwner), newOwner.client.asItWas()]).toEqual([[], [], []]);
  });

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

  test('Rule 19: a move waits for its skill, which another device gives back', async () => {
    const [eventId, id] = [owner.client.newId(), owner.client.newId()];
    submit(owner, upsert('event', { id: eventId, tryoutId: day.tryoutId, name: 'Game' }));
    await owner.sync();
    const restore = await backend.backUp();
    submit(owner, upsert('skill', { id, eventId: day.eventId, name: 'Vision' }));
    const tablet = await openPhone(backend.api, owner.session);
    await syncAll(owner, tablet);
    tablet.isOffline = true;
    submit(tablet, upsert('skill', { id, eventId }));
    await tablet.client.leave('signedOut');
    await restore();
    await tablet.restart();
    await tablet.sync();
    expect(reasons(tablet)).toEqual(['not_found']);
    await syncAll(owner, tablet, tablet, owner);
    expect(reasons(tablet)).toEqual([]);
    expect(day.view(owner).state.get('skill', id).eventId).toBe(eventId);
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
    await owner.client.leave('signInUnknown');
    await owner.restart();
    await owner.sync();
    await coach.sync();
    expect(coach.client.leagues()).toHaveLength(0);
    await invite(coach);
    await owner.sync();
    await coach.sync();
    expect(coach.client.leagues()).toHaveLength(1);
  });

  /** A phone that rated 4 under an account which the server has since lost. */
  async function loseAccount(whileOffline = (_phone) => {}) {
    const { api } = backend;
    const restore = await backend.backUp();
    const first = await openPhone(api, await newAccount(api));
    const { storage, session } = first;
    await invite(first);
    tap(first, 0, 4);
    await first.sync();
    first.isOffline = true;
    whileOffline(first);
    await restore();
    await first.client.leave('signInUnknown');
    const fields = { email: session.user.email, password: PASSWORD, displayName: 'Again' };
    const signUpAgain = async () => openPhone(api, await api.signUp(fields), { storage });
    return { storage, session, signUpAgain };
  }

  test.each(['before', 'after'])(
    'Rule 19: the ratings of an account that the backup lacks arrive, if taken %s joining again',
    async (when) => {
      const { api } = backend;
      const { storage, session, signUpAgain } = await loseAccount((phone) => tap(phone, 1, 3));
      const stranger = await openPhone(api, await newAccount(api), { storage });
      expect(stranger.client.offered()).toEqual([]);
      const again = await signUpAgain();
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

  test('Rule 19: an earlier account is wiped once the disk works again, even with no league to pull', async () => {
    const { storage, session, signUpAgain } = await loseAccount();
    const again = await signUpAgain();
    const full = jest.spyOn(storage, 'write').mockRejectedValue(new Error('No space left'));
    jest.spyOn(storage, 'isFull').mockReturnValue(true);
    await again.client.answerOffer(true);
    expect([...storage.values.keys()].join()).toContain(session.user.id);
    full.mockRestore();
    await again.sync();
    await eventually(() =>
      expect([...storage.values.keys()].join()).not.toContain(session.user.id),
    );
  });

  test('Rule 19: what was rated, cleared and made since a backup comes back after any time', async () => {
    tap(coach, 1, 3);
    await coach.sync();
    const restore = await backend.backUp();
    tap(coach, 0, 4);
    tap(coach, 1, NONE);
    const later = submitSampleTryout(owner.client, day.leagueId);
    await syncAll(coach, owner, coach);

    moveClock(8);
    await syncAll(coach, owner, coach, owner);
    const place = { tryoutId: later.tryoutId, athleteId: day.athleteIds[0] };
    submit(coach, rating(place, later.skillId, 2), note(place, 'Quick'));
    await syncAll(coach, owner);
    moveClock(60);
    for (const phone of [coach, owner]) await phone.restart();
    await restore();
    await syncAll(coach, owner, coach);

    const fresh = await openPhone(backend.api, owner.session);
    await fresh.sync();
    expect([day.shown(fresh), reasons(coach), reasons(owner)]).toEqual([[4, NONE, NONE], [], []]);
    expect(day.view(fresh).scorecard(later.tryoutId, place.athleteId)).toMatchObject({
      means: [2],
      otherNotes: [{ text: 'Quick' }],
    });
  });

  test('Rule 19: a tryout that closed long ago is given back, and leaves the queue again', async () => {
    const restore = await backend.backUp();
    tap(coach, 0, 4);
    await coach.sync();
    day.editTryout({ status: 'closed' });
    await syncAll(owner, coach);
    moveClock(60);
    await restore();
    // A start leaves an old tryout's ratings on disk.
    await coach.client.close();
    const env = testEnvironment(backend.api, {
      storage: coach.storage,
      now: () => Date.now(),
      setTimer: () => () => {},
    });
    const client = await Client.open(env, coach.session);
    await owner.sync();
    await client.syncNow();
    await eventually(() => expect(client['store'].queue.count('accepted')).toBe(0));
    await client.close();
    await owner.sync();
    expect([day.shown(owner)[0], owner.client.asItWas()]).toEqual([4, []]);
  });

  test('Rule 9: a delete that is undone under a clock 60 days ahead loses nothing in a restore', async () => {
    const restore = await backend.backUp();
    const id = owner.client.newId();
    const child = { id, leagueId: day.leagueId, firstName: 'Ada', lastName: 'Novak' };
    submit(owner, upsert('athlete', { ...child, notes: 'Left-footed' }));
    await syncAll(owner, coach);
    tap(coach, 0, 4, id);
    submit(coach, note({ tryoutId: day.tryoutId, athleteId: id }, 'Quick'));
    submit(owner, { entity: 'athlete', op: 'delete', payload: { id } });
    await syncAll(coach, owner, coach);
    for (const phone of [owner, coach]) {
      phone.skew = 60 * DAY_MS;
      await phone.restart();
    }
    submit(owner, upsert('athlete', { id, restore: true }));
    await syncAll(owner, coach);
    await restore();
    await syncAll(coach, owner, coach, owner);
    expect(day.view(owner).athlete(id)).toMatchObject({ notes: 'Left-footed' });
    expect(day.view(owner).scorecard(day.tryoutId, id).otherNotes).toMatchObject([
      { text: 'Quick' },
    ]);
    expect(await onServer(id)).toEqual([4, NONE, NONE]);
  });

  test('Rule 14: what was erased is erased again after a restore, even from a stale device', async () => {
    const [mina] = day.athleteIds;
    submit(coach, note({ tryoutId: day.tryoutId, athleteId: mina }, 'Sore ankle'));
    tap(coach, 1, 3, day.athleteIds[1]);
    await coach.sync();
    const restore = await backend.backUp();
    const id = coach.client.newId();
    const names = { firstName: 'Ada', lastName: 'Novak' };
    submit(coach, upsert('walkUp', { id, tryoutId: day.tryoutId, bib: '61', ...names }));
    await syncAll(coach, owner);
    for (const [entity, erasedId] of [
      ['athlete', mina],
      ['athlete', id],
      ['skill', day.skillIds[1]],
    ]) {
      submit(owner, { entity, op: 'delete', payload: { id: erasedId } });
      await owner.client.online((api) => api.erase(entity, erasedId));
    }
    await restore();
    await syncAll(owner, coach, owner);

    const fresh = await openPhone(backend.api, owner.session);
    await fresh.sync();
    expect([recentlyDeleted(day.view(fresh).state), reasons(coach)]).toEqual([[], []]);
    expect(day.shown(fresh, day.athleteIds[1])).toEqual([NONE, NONE]);
    for (const phone of [fresh, owner, coach]) {
      await phone.restart();
      expect(diskText(phone)).toMatch(/Lindqvist/);
      expect(diskText(phone)).not.toMatch(/Okoro|Novak|Sore ankle/);
    }
  });

  test('Rule 19: a walk-up comes back without their coach’s phone, even if their tryout is erased', async () => {
    const restore = await backend.backUp();
    const id = coach.client.newId();
    submit(coach, upsert('walkUp', { id, tryoutId: day.tryoutId, bib: '61', firstName: 'Ada' }));
    await coach.sync();
    submit(owner, { entity: 'tryout', op: 'delete', payload: { id: day.tryoutId } });
    await owner.client.online((api) => api.erase('tryout', day.tryoutId));
    await restore();
    await owner.sync();
    expect([day.view(owner).athlete(id).firstName, day.view(owner).tryouts()]).toEqual(['Ada', []]);
  });

  test('Rule 14: a league that was deleted is deleted again after a restore', async () => {
    const restore = await backend.backUp();
    await owner.client.online((api) => api.deleteLeague(day.leagueId));
    await restore();
    await owner.restart();
    await syncAll(owner, coach);
    expect([owner.client.leagues(), coach.client.leagues()]).toEqual([[], []]);
  });

  test('Rule 9: a removal under a wrong server clock voids the old code, and not a new one', async () => {
    for (const days of [60, -40]) {
      const { code } = await owner.client.online((api) => api.createInvite(day.leagueId));
      const clock = moveClock(days);
      await owner.client.online((api) => api.removeMember(day.leagueId, coach.session.user.id));
      clock.mockRestore();
      await expect(coach.client.online((api) => api.join(code))).rejects.toThrow(/were removed/);
      await invite(coach);
      await syncAll(owner, coach);
      expect(coach.client.leagues()).toHaveLength(1);
    }
  });

  test('Rule 9: a correction that a restored server pulls back stays on screen', async () => {
    const restore = await backend.backUp();
    const clock = moveClock(60);
    tap(coach, 0, 4);
    await coach.sync();
    clock.mockRestore();
    await restore();
    coach.intercept.pull = noSignal;
    tap(coach, 0, 2);
    await coach.sync();
    expect([day.shown(coach)[0], (await onServer())[0]]).toEqual([2, 2]);
  });

  test('Rule 9: a rating from a clock that was ahead, given back twice, does not beat its correction', async () => {
    const restore = await backend.backUp();
    const clock = moveClock(60);
    tap(coach, 0, 4);
    await coach.sync();
    const tablet = await openPhone(backend.api, coach.session);
    await tablet.sync();
    clock.mockRestore();
    await restore();
    await coach.sync();
    await pause(5);
    tap(coach, 0, 2);
    await coach.sync();
    await pause(5);
    await tablet.sync();
    expect((await onServer())[0]).toBe(2);
  });

  test('Rule 9: a rating that a slow server refused and pulled back is not given back over its correction', async () => {
    const phone = await openPhone(backend.api, await newAccount(backend.api));
    const restore = await backend.backUp();
    await invite(phone);
    tap(phone, 0, 4);
    await phone.sync();
    const tablet = await openPhone(backend.api, phone.session);
    await tablet.sync();
    tap(phone, 0, 2);
    await restore();
    const clock = moveClock(-40);
    await phone.sync();
    expect(reasons(phone)).toEqual(['not_member', 'not_member']);
    clock.mockRestore();
    await invite(phone);
    await syncAll(phone, tablet);
    expect((await onServer())[0]).toBe(2);
  });

  test('Rule 19: under a slow clock, the owner’s device that syncs last does not repeat a delete that was undone', async () => {
    const [id] = day.athleteIds;
    const restore = await backend.backUp();
    submit(owner, { entity: 'athlete', op: 'delete', payload: { id } });
    await owner.sync();
    const tablet = await openPhone(backend.api, owner.session);
    await tablet.sync();
    submit(owner, upsert('athlete', { id, restore: true }));
    await owner.sync();

    await restore();
    const clock = moveClock(-1);
    await syncAll(owner, tablet, owner);
    clock.mockRestore();
    expect(day.view(owner).athlete(id)).toMatchObject({ firstName: 'Mina' });
  });

  /** Signs the coach out and in, and lets the set-up arrive but none of their entries. */
  async function comeBackToSetUp() {
    await coach.client.leave('signedOut');
    await coach.restart();
    coach.intercept.pull = (_, id, request) =>
      day.view(coach)?.setup(day.tryoutId)
        ? noSignal()
        : backend.api.as(coach.session.token).pull(id, { ...request, size: 1 });
    await coach.sync();
    expect(day.view(coach).copy.hasMine(day.tryoutId)).toBe(false);
    coach.intercept = {};
    coach.isOffline = true;
  }

  test('Rule 9: having once heard a clock that was ahead does not make a later rating late', async () => {
    tap(coach, 0, 3);
    await coach.sync();
    const clock = moveClock(60);
    await coach.sync();
    clock.mockRestore();
    await coach.sync();
    await comeBackToSetUp();
    tap(coach, 1, 4);
    await pause(5);
    day.editTryout({ status: 'closed' });
    await syncAll(owner, coach);
    expect([reasons(coach), (await onServer())[1]]).toEqual([[], 4]);
  });

  test('Rule 9: a note that is retyped just after a sign-out beats one from a clock that was ahead', async () => {
    const { tryoutId, athleteIds } = day;
    const type = (text) => submit(coach, note({ tryoutId, athleteId: athleteIds[0] }, text));
    const clock = moveClock(60);
    type('Slow');
    await coach.sync();
    clock.mockRestore();
    await comeBackToSetUp();

    type('Quick');
    await coach.sync();
    expect(day.view(coach).scorecard(tryoutId, athleteIds[0]).myNote).toBe('Quick');
  });

  test('Rule 9: a correction is kept while it waits for a restored server to get its scale', async () => {
    const restore = await backend.backUp();
    const clock = moveClock(60);
    day.editTryout({ scaleMax: 10, confirmScale: 'clear' });
    await syncAll(owner, coach);
    tap(coach, 0, 4);
    await coach.sync();
    clock.mockRestore();
    await restore();
    tap(coach, 0, 9);
    await syncAll(coach, owner, coach, coach);
    expect([(await onServer())[0], reasons(coach)]).toEqual([9, []]);
  });

  test('Rule 9: restoring a skill brings back an event that was deleted under a clock that was ahead', async () => {
    const clock = moveClock(60);
    await owner.sync();
    submit(owner, { entity: 'event', op: 'delete', payload: { id: day.eventId } });
    await owner.sync();
    clock.mockRestore();
    await owner.sync();
    submit(owner, upsert('skill', { id: day.skillIds[0], restore: true }));
    await owner.sync();
    expect(recentlyDeleted(day.view(owner).state)).toEqual([]);
  });

  test('Rule 19: a skill’s scale that was undone after the closing is undone again', async () => {
    const [id] = day.skillIds;
    tap(owner, 0, 4);
    submit(
      owner,
      upsert('skill', { id, scale: { min: 1, max: 3, step: 1 }, confirmScale: 'clear' }),
    );
    await pause(5);
    day.editTryout({ status: 'closed' });
    await owner.sync();
    const restore = await backend.backUp();
    await pause(5);
    const undoScale = day.view(owner).state.get('skill', id).scales.at(-1).id;
    submit(owner, upsert('skill', { id, undoScale }));
    await owner.sync();
    await restore();
    await owner.sync();
    expect([(await onServer())[0], reasons(owner)]).toEqual([4, []]);
  });

  test('Rule 9: a join under a clock that is ahead is still before the closing', async () => {
    const joiner = await openPhone(backend.api, await newAccount(backend.api));
    const clock = moveClock(60);
    await invite(joiner);
    clock.mockRestore();
    await joiner.sync();
    tap(joiner, 0, 4);
    await pause(5);
    day.editTryout({ status: 'closed' });
    await syncAll(owner, joiner);
    expect([(await onServer())[0], reasons(joiner)]).toEqual([4, []]);
  });

  test('Rule 9: an invite that is made under a clock that is ahead does not last for months', async () => {
    const createInvite = () => owner.client.online((api) => api.createInvite(day.leagueId));
    const preview = ({ code }) => coach.client.online((api) => api.previewInvite(code));
    const before = await createInvite();
    const clock = moveClock(60);
    const meanwhile = await createInvite();
    clock.mockRestore();
    await expect(preview(meanwhile)).rejects.toThrow('Code expired');
    expect(await preview(before)).toMatchObject({ role: 'coach' });
  });

  test('Rule 19: ratings of a tryout that closed long ago outlast a sign-out', async () => {
    // Enough for a file of their own.
    const ids = Array.from({ length: 40 }, () => owner.client.newId());
    const child = { leagueId: day.leagueId, firstName: 'Ada', lastName: 'Novak' };
    submit(owner, ...ids.map((id) => upsert('athlete', { id, ...child })));
    await syncAll(owner, coach);
    const restore = await backend.backUp();
    for (const id of [day.athleteIds[0], ...ids]) tap(coach, 0, 4, id);
    await coach.sync();
    day.editTryout({ status: 'closed' });
    await syncAll(owner, coach);
    moveClock(60);
    await coach.client.close();
    // A start leaves an old tryout's ratings on disk.
    const env = testEnvironment(backend.api, { storage: coach.storage, now: () => Date.now() });
    await (await Client.open(env, coach.session)).leave('signedOut');
    await restore();
    await coach.restart();
    await syncAll(coach, owner);
    expect([day.shown(owner)[0], owner.client.asItWas()]).toEqual([4, []]);
  });

  test.each([
    ['removed', 'removed again before they give it back'],
    ['restored', 'invited back after the backup'],
  ])('Rule 18: a coach’s note goes only if they were %s: %s', async (why) => {
    const remove = () =>
      owner.client.online((api) => api.removeMember(day.leagueId, coach.session.user.id));
    if (why === 'restored') await remove();
    const restore = await backend.backUp();
    if (why === 'restored') await invite(coach);
    submit(coach, note({ tryoutId: day.tryoutId, athleteId: day.athleteIds[0] }, 'Sore ankle'));
    await coach.sync();
    if (why === 'removed') await remove();
    await restore();
    await syncAll(owner, owner);
    tap(coach, 0, 4);
    await syncAll(coach, coach);
    await coach.restart();
    await coach.sync();
    expect(coach.client.goneLeagues()).toMatchObject([{ why }]);
    expect(diskText(coach).includes('Sore ankle')).toBe(why === 'restored');
  });

  async function whyEnded({ client }) {
    const told = new Promise((resolve) => client.notices.subscribe(resolve));
    await client.syncNow();
    return (await told).why;
  }

  test('Rule 9: a server clock that jumps past a sign-in’s end wipes no copy', async () => {
    moveClock(181);
    coach.skew = -181 * DAY_MS;
    expect(await whyEnded(coach)).toBe('signInUnknown');
  });

  test('Rule 8: a sign-in that has expired wipes the copy, unless an old backup makes it seem so', async () => {
    const restore = await backend.backUp({ withSignIns: true });
    moveClock(100);
    await coach.sync();
    await restore();
    moveClock(181);
    expect([await whyEnded(owner), await whyEnded(coach)]).toEqual([
      'sessionEnded',
      'signInUnknown',
    ]);
  });

  test('Rule 19: the owner is told what only a missing phone holds, and can export it', async () => {
    const restore = await backend.backUp();
    day.editTryout({ ownRatingsOnly: true });
    tap(coach, 0, 4);
    await syncAll(coach, owner);
    const sheet = draftSheet(day.view(owner), day.tryoutId);
    await restore();
    await owner.sync();
    await owner.restart();
    const [kept] = owner.client.asItWas();
    expect(kept.leagueName).toBe(day.view(owner).league().name);
    expect(kept.tryouts).toMatchObject([{ id: day.tryoutId, count: 1, coaches: ['Coach'] }]);
    expect(draftSheet(day.view(owner), day.tryoutId)).not.toBe(sheet);
    expect(draftSheet(await owner.client.openAsItWas(kept), day.tryoutId)).toBe(sheet);

    const id = day.athleteIds[2];
    submit(owner, { entity: 'athlete', op: 'delete', payload: { id } });
    await owner.client.online((api) => api.erase('athlete', id));
    await owner.restart();
    expect(diskText(owner)).not.toMatch(/Lindqvist/);

    await syncAll(coach, owner);
    expect(owner.client.asItWas()).toEqual([]);
    expect([...owner.storage.values.keys()].join()).not.toMatch(/asItWas/);
  });
});
