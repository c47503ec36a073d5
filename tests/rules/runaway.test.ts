import { setTimeout as pause } from 'node:timers/promises';
import { checkingIn } from '@/core/checkIn/desk';
import { countsToSetAside, settingAside, withTimes } from '@/core/editing/settingAside';
import { coachTallies } from '@/core/reading/tallies';
import { upsert } from '@/scripts/lib/leaguePlan';
import { note, rating } from '@/sync/newChanges';
import { onBothServers } from '@/tests/support/bothServers';
import { draftSheet } from '@/tests/support/draftSheet';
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
  const walkUp = (id, bib) => upsert('walkUp', { id, tryoutId, bib });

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
    await does(owner, withTimes(tryout(), coachId));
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
    expect(tally()).toMatchObject({ takenLate: 0, refusedLate: 0 });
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
