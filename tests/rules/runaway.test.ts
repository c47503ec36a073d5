import { setTimeout as pause } from 'node:timers/promises';
import { checkingIn } from '@/core/checkIn/desk';
import { countsToSetAside, puttingBack, settingAside } from '@/core/editing/settingAside';
import { coachTallies } from '@/core/reading/tallies';
import { ratingsUnder } from '@/core/reading/deleted';
import { doublesIn } from '@/core/roster/doubles';
import { UNFINISHED } from '@/core/skills/skill';
import { upsert } from '@/scripts/lib/leaguePlan';
import { note, rating } from '@/sync/newChanges';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { draftSheet } from '@/tests/support/draftSheet';
import { submitSampleTryout } from '@/tests/support/sampleLeague';
import { DAY_MS, NONE, openPhone, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, coachId, tryoutId, mina, jose, tess, timeId;
  const view = () => day.view(owner);
  const tryout = () => view().setup(tryoutId).tryout;
  const sheet = (phone = owner) => draftSheet(day.view(phone), tryoutId);
  const asked = (withRatings) => ({ coachId, withRatings, tryouts: [tryout()] });

  /** The pause gives each step a later stamp than the one before, on whichever phone. */
  async function does(phone, ...changes) {
    await pause(4);
    day.submit(phone, ...changes);
    await pause(4);
  }
  async function syncBoth() {
    for (const phone of [owner, coach, owner, coach]) await phone.sync();
  }
  async function setAside(withRatings) {
    const { changes, undo } = settingAside(view().state, asked(withRatings));
    await does(owner, ...changes);
    return undo;
  }
  async function sheetOnServer() {
    const phone = await openPhone(backend.api, owner.session);
    await phone.sync();
    return sheet(phone);
  }
  const place = (athleteId) => ({ tryoutId, athleteId });
  const walkUp = (id, bib, name = '') => {
    const [firstName, lastName] = name.split(' ');
    return upsert('walkUp', { id, tryoutId, bib, firstName, lastName });
  };
  const newIds = (count) => Array.from({ length: count }, () => owner.client.newId());
  /** Each listed walk-up's bib, name and mean in the first skill. */
  const walkUps = () =>
    view()
      .athletesIn(tryoutId)
      .filter((one) => one.walkUp)
      .map(({ id, bib, firstName }) => `${bib} ${firstName} ${day.shown(owner, id)[0]}`)
      .sort();

  function flood() {
    const [rated, noted] = [coach.client.newId(), coach.client.newId()];
    return [
      ...[walkUp(rated, '90'), walkUp(noted, '91')],
      checkingIn(tryoutId, mina, { bib: '12' }),
      checkingIn(tryoutId, jose, { attendance: 'absent' }),
      checkingIn(tryoutId, tess, { attendance: 'here' }),
      ...[mina, tess, noted].map((id) => note(place(id), 'Noise')),
      ...[mina, tess, rated].map((id) => rating(place(id), day.skillIds[0], 1)),
      rating(place(mina), timeId, [9.5]),
    ];
  }

  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tryoutId } = day);
    [mina, jose, tess] = day.athleteIds;
    [coachId, timeId] = [coach.session.user.id, owner.client.newId()];
    const time = { name: 'Time', kind: 'measure', measure: { worst: 10, best: 5 } };
    await does(
      owner,
      upsert('skill', { id: timeId, eventId: day.eventId, ...time }),
      upsert('athlete', { id: tess, offRoster: true }),
      checkingIn(tryoutId, jose, { attendance: 'here', bib: '30' }),
      rating(place(mina), day.skillIds[0], 5),
    );
    await syncBoth();
  });

  test('Rule 24: one step, made offline, takes out all that a device sent, and Undo brings it back', async () => {
    const clean = sheet();
    coach.skew = 60 * DAY_MS;
    await does(coach, ...flood());
    await syncBoth();
    const flooded = sheet();
    expect(flooded).toMatch(/Lindqvist.*Noise/);
    expect(countsToSetAside(view().state, asked(true))).toEqual({
      ...{ 'walk-up': 2, 'check-in': 3, note: 3, rating: 4, 'late refusal': 0 },
    });

    owner.isOffline = true;
    const undo = await setAside(true);
    await owner.restart();
    expect(sheet()).toBe(clean);
    await syncBoth();
    expect([await sheetOnServer(), sheet(coach)]).toEqual([clean, clean]);
    expect(view().athleteIn(tryoutId, jose)).toMatchObject({ attendance: 'here', bib: '30' });

    await does(owner, ...undo);
    await owner.sync();
    expect(await sheetOnServer()).toBe(flooded);
  });

  test('Rule 24: a coach still sees a note that is set aside, and so cannot type over it unawares', async () => {
    await does(coach, note(place(mina), 'Strong left foot'));
    await syncBoth();
    await setAside(false);
    await syncBoth();
    expect(view().scorecard(tryoutId, mina).otherNotes).toEqual([]);
    expect(day.view(coach).scorecard(tryoutId, mina).myNote).toBe('Strong left foot');
  });

  test('Rule 24: no rating goes unasked, nor a walk-up whom anyone else has met', async () => {
    const [checkedIn, ratedByOwner] = [coach.client.newId(), coach.client.newId()];
    await does(coach, ...flood(), walkUp(checkedIn, '92'), walkUp(ratedByOwner, '93'));
    await syncBoth();
    await does(owner, checkingIn(tryoutId, checkedIn, { attendance: 'here' }));
    day.tap(owner, 0, 4, ratedByOwner);
    const bibs = () =>
      view()
        .athletesIn(tryoutId)
        .map(({ bib }) => bib)
        .sort();

    await setAside(false);
    expect(bibs()).toEqual(['15', '30', '7', '90', '92', '93']);
    expect(day.shown(owner)).toEqual([3, NONE, NONE, 9.5]);
    expect(sheet()).not.toMatch(/Noise/);
    await setAside(true);
    expect(bibs()).toEqual(['30', '7', '92', '93']);
  });

  test('Rule 24: a coach is told of ratings that are set aside, and can rate again', async () => {
    const [gone] = newIds(1);
    await does(coach, walkUp(gone, '61'), rating(place(gone), timeId, [UNFINISHED]));
    day.tap(coach, 0, 1);
    await syncBoth();
    await setAside(true);
    await syncBoth();
    expect(day.view(coach).scorecard(tryoutId, mina).mine[0]).toBe(NONE);
    expect(coach.client.uncounted()).toMatchObject([
      { athleteId: mina, words: '1' },
      { athleteId: gone, words: 'Did not finish' },
    ]);
    expect(coachTallies(view().state, tryout()).get(coachId)).toBe(NONE);

    day.tap(coach, 0, 1);
    await syncBoth();
    expect([day.shown(owner)[0], coach.client.uncounted().length]).toEqual([3, 1]);
  });

  test('Rule 24: a real child in a bib that the device used stays, whenever they arrive, without its name', async () => {
    const [junk, moved, named, real, inMoved] = newIds(5);
    await does(coach, walkUp(junk, '61', 'Zed Junk'), walkUp(moved, '62'), walkUp(named, '63'));
    await does(coach, checkingIn(tryoutId, moved, { bib: '99' }));
    await syncBoth();
    await does(owner, upsert('athlete', { id: named, firstName: 'Ann', lastName: 'Real' }));
    const second = await openPhone(backend.api, owner.session);
    await second.sync();
    second.isOffline = true;
    await does(second, walkUp(real, '61'), walkUp(inMoved, '62', 'Ben Real'));
    day.tap(second, 0, 4, real);
    day.tap(second, 0, 2, inMoved);

    await setAside(true);
    await second.sync();
    await syncBoth();
    expect(walkUps()).toEqual(['61  4', '62 Ben 2', '63 Ann undefined']);
  });

  test('Rule 24: a walk-up whom another has rated stays on the roster, and on every list in private scoring', async () => {
    const [ann] = newIds(1);
    await does(coach, walkUp(ann, '61', 'Ann Real'));
    await syncBoth();
    day.editTryout({ ownRatingsOnly: true });
    day.tap(owner, 0, 4, ann);
    await setAside(true);
    await syncBoth();
    for (const phone of [owner, coach]) {
      for (const list of [day.view(phone).athletes(), day.view(phone).athletesIn(tryoutId)])
        expect(list.find(({ id }) => id === ann)).toMatchObject({ firstName: 'Ann' });
    }
  });

  test('Rule 24: neither marking the rest absent nor an edit of a namesake in the bib brings junk back', async () => {
    const [junk, marked, real] = newIds(3);
    await does(coach, walkUp(junk, '61', 'Zed Junk'), walkUp(marked, '62'));
    await syncBoth();
    await does(owner, checkingIn(tryoutId, marked, { attendance: 'absent', isRest: true }));
    await setAside(true);
    await does(owner, walkUp(real, '61'), upsert('athlete', { id: junk, birthYear: 2017 }));
    expect(walkUps()).toEqual(['61  undefined']);
  });

  test('Rule 24: a walk-up who was kept for a rating goes with it, and stays gone if deleted and restored', async () => {
    const [junk] = newIds(1);
    const later = submitSampleTryout(owner.client, day.leagueId);
    await syncBoth();
    const there = { tryoutId: later.tryoutId, athleteId: junk };
    await does(coach, walkUp(junk, '61'), rating(there, later.skillId, 1));
    await syncBoth();
    await setAside(true);
    expect(walkUps()).toHaveLength(1);

    const tryouts = [view().setup(later.tryoutId).tryout];
    await does(owner, ...settingAside(view().state, { ...asked(true), tryouts }).changes);
    expect(walkUps()).toEqual([]);
    await does(owner, { entity: 'athlete', op: 'delete', payload: { id: junk } });
    await does(owner, upsert('athlete', { id: junk, restore: true }));
    expect(walkUps()).toEqual([]);
  });

  test('Rule 24: ratings that are set aside still count for what would hide or erase them', async () => {
    day.tap(coach, 1, 5, jose);
    await syncBoth();
    await setAside(true);
    expect([view().athlete(jose), tryout()].map((row) => view().read(ratingsUnder, row))).toEqual([
      1, 2,
    ]);
    const scale = { min: 1, max: 3, step: 1 };
    expect(() => day.submit(owner, upsert('skill', { id: day.skillIds[1], scale }))).toThrow(
      /rating/,
    );
  });

  test('Rule 24: two children never become one, and the owner is asked about any who were parted', async () => {
    const [first, second, ann, nameless, junk] = newIds(5);
    await does(owner, walkUp(first, '70'), walkUp(ann, '61', 'Ann Real'), walkUp(nameless, '61'));
    await syncBoth();
    await does(coach, checkingIn(tryoutId, first, { bib: '71' }), walkUp(junk, '61', 'Zed Junk'));
    await syncBoth();
    await does(owner, walkUp(second, '70'));
    [first, second, ann, nameless].forEach((id, nth) => day.tap(owner, 0, nth + 1, id));

    await setAside(true);
    expect(walkUps()).toEqual(['61  4', '61 Ann 3', '70  1', '70  2']);
    const asked = doublesIn(view().state).map(({ kept, extra }) => [kept.id, extra.id].sort());
    expect(asked).toContainEqual([ann, nameless].sort());
  });

  test('Rule 24: two of the owner’s devices each set a coach aside, and both stay so', async () => {
    const other = await openPhone(backend.api, await newAccount(backend.api));
    const { code } = await owner.client.online((server) => server.createInvite(day.leagueId));
    await other.client.online((server) => server.join(code));
    await other.sync();
    for (const phone of [coach, other]) day.tap(phone, 0, 1);
    const second = await openPhone(backend.api, owner.session);
    for (const phone of [coach, other, owner, second]) await phone.sync();

    second.isOffline = true;
    await setAside(true);
    const theirs = { ...asked(true), coachId: other.session.user.id };
    await does(second, ...settingAside(day.view(second).state, theirs).changes);
    for (const phone of [owner, second]) await phone.sync();
    expect((await day.onServer())[0]).toBe(5);
  });

  test('Rule 24: walk-ups who are set aside stay off the roster once their tryout is erased', async () => {
    const roster = () =>
      view()
        .athletes()
        .map(({ id }) => id);
    const before = roster();
    await does(coach, ...flood());
    await syncBoth();
    await setAside(true);
    await does(owner, { entity: 'tryout', op: 'delete', payload: { id: tryoutId } });
    await owner.client.online((server) => server.erase('tryout', tryoutId));
    await owner.sync();
    expect([view().state.row(tryoutId).kind, roster()]).toEqual(['tombstone', before]);
  });

  test('Rule 24: what the coach enters later counts, even if the server’s clock was ahead', async () => {
    await does(coach, checkingIn(tryoutId, mina, { bib: '12' }));
    day.tap(coach, 0, 1);
    await coach.sync();
    const realNow = Date.now;
    const ahead = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 60 * DAY_MS);
    await owner.sync();
    await setAside(true);
    await owner.sync();
    ahead.mockRestore();
    await does(coach, note(place(mina), 'Quick'), rating(place(mina), day.skillIds[1], 2));
    await syncBoth();
    expect(view().athleteIn(tryoutId, mina).bib).toBe('7');
    expect(day.shown(owner)).toEqual([5, 2, NONE, NONE]);
    expect(sheet()).toMatch(/Quick/);

    // A second step, without the ratings, does not bring the earlier ones back.
    await setAside(false);
    expect(day.shown(owner)).toEqual([5, 2, NONE, NONE]);
    await does(owner, ...puttingBack(tryout(), coachId).changes);
    expect(day.shown(owner)).toEqual([3, 2, NONE, NONE]);
  });

  test('Rule 24: late entries and refusals stop counting, and stay out when the tryout reopens', async () => {
    const clean = sheet();
    await does(coach, note(place(jose), 'Noise'), rating(place(jose), day.skillIds[0], 1));
    await does(owner, upsert('tryout', { id: tryoutId, status: 'closed' }));
    await owner.sync();
    await does(coach, note(place(mina), 'Noise'), rating(place(mina), day.skillIds[0], 1));
    await syncBoth();
    const tally = () => coachTallies(view().state, tryout()).get(coachId);
    expect(tally()).toMatchObject({ takenLate: 2, refusedLate: 2 });

    await setAside(true);
    expect(tally()).toBe(NONE);
    await does(owner, upsert('tryout', { id: tryoutId, status: 'open' }));
    await syncBoth();
    expect([coach.client.notSaved(), await sheetOnServer()]).toEqual([[], clean]);
  });

  test.each(['owner', 'coach'])(
    'Rule 24: it outlasts a restore, with the %s first',
    async (first) => {
      const [clean, restore] = [sheet(), await backend.backUp()];
      await does(coach, ...flood());
      await syncBoth();
      const flooded = sheet();
      const undo = await setAside(true);
      await syncBoth();

      await restore();
      await day[first].sync();
      await syncBoth();
      expect(await sheetOnServer()).toBe(clean);
      await does(owner, ...undo);
      await owner.sync();
      expect(await sheetOnServer()).toBe(flooded);
    },
  );
});
