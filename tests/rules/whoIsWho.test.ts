import { setTimeout as pause } from 'node:timers/promises';
import Papa from 'papaparse';
import { bibClashes } from '@/core/checkIn/clashes';
import { checkingIn, undoingCheckIn } from '@/core/checkIn/desk';
import { resultsCsv } from '@/core/export/results';
import { joinedSince } from '@/core/reading/athletes';
import { coachTallies } from '@/core/reading/tallies';
import { closedRanksMovedBy } from '@/core/results/closedRanks';
import { missedAStation } from '@/core/results/coverage';
import { doublesIn } from '@/core/roster/doubles';
import { differencesOf, merging, ratedTwice, separating } from '@/core/roster/merging';
import { missingBibs } from '@/core/scoring/bibs';
import { runJob } from '@/core/utils/job';
import { upsert } from '@/scripts/lib/leaguePlan';
import { note } from '@/sync/newChanges';
import { groupsOf } from '@/sync/steps/notSaved';
import { onBothServers } from '@/tests/support/bothServers';
import { diskText, openPhone, reasons, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, tryoutId, mina, jose, tess;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tryoutId } = day);
    [mina, jose, tess] = day.athleteIds;
    await coach.sync();
  });

  /** The pause gives each step a later stamp than the one before, on whichever phone. */
  async function does(phone, ...changes) {
    await pause(4);
    day.submit(phone, ...changes);
  }
  const edit = (id, fields, phone = owner) => does(phone, upsert('athlete', { id, ...fields }));
  const setStatus = (status) => does(owner, upsert('tryout', { id: tryoutId, status }));
  const rate = (phone, id, value, skill = 0) =>
    pause(4).then(() => day.tap(phone, skill, value, id));
  const remove = (entity, id) => ({ entity, op: 'delete', payload: { id } });
  async function add(fields, phone = owner) {
    const id = phone.client.newId();
    await edit(id, { leagueId: day.leagueId, lastName: 'New', ...fields }, phone);
    return id;
  }
  async function walkUp(phone, name = '') {
    const [id, [firstName, lastName]] = [phone.client.newId(), name.split(' ')];
    const payload = { id, tryoutId, bib: '61', ageGroup: 'U10', firstName, lastName };
    await does(phone, upsert('walkUp', payload));
    return id;
  }
  async function sync(...phones) {
    for (const phone of [...phones, owner, coach, owner]) await phone.sync();
  }
  const read = (query, ...keys) => day.view(owner).read(query, ...keys);
  const listed = (id, phone = owner) => day.view(phone).athleteIn(tryoutId, id);
  const tryout = () => day.view(owner).setup(tryoutId).tryout;

  async function draftRows(phone = owner) {
    const view = day.view(phone);
    const csv = await runJob(resultsCsv(view.state, view.setup(tryoutId), 'draft'), () => {});
    return Papa.parse(csv.trim(), { header: true }).data;
  }
  /** The ranked lines of the Draft sheet, which both phones must agree on. */
  async function ranked() {
    const rows = await draftRows();
    expect(await draftRows(coach)).toEqual(rows);
    const columns = ['Age group', 'Rank', 'First name', 'Bib', 'Average'];
    return rows.filter(({ Rank }) => Rank).map((row) => columns.map((name) => row[name]).join(' '));
  }

  describe.each(['owner', 'coach'])('when the %s syncs first', (first) => {
    test('Rule 1: walk-ups in one bib are one child, also once the owner has named theirs', async () => {
      const [mine, theirs] = [await walkUp(owner), await walkUp(coach)];
      await rate(owner, mine, 3);
      await rate(coach, theirs, 5);
      await edit(mine, { firstName: 'Sam', lastName: 'Lee' });
      await sync(day[first]);
      expect(await ranked()).toEqual(['U10 1 Sam 61 4']);
    });

    test('Rule 2: "same child" takes in the walk-ups who arrive later', async () => {
      const [theirs, mine] = [await walkUp(coach), await walkUp(owner)];
      await rate(owner, mine, 3);
      await rate(coach, theirs, 5);
      await does(owner, merging(mine, mina));
      await sync(day[first]);
      expect(await ranked()).toEqual(['U10 1 Mina 61 4']);
    });

    test('Rule 4: "Mark the rest absent" overrides neither a check-in nor a rating', async () => {
      await does(coach, checkingIn(tryoutId, mina, { attendance: 'here' }));
      await rate(coach, jose, 4);
      const rest = { attendance: 'absent', isRest: true } as const;
      await does(owner, ...day.athleteIds.map((id) => checkingIn(tryoutId, id, rest)));
      await sync(day[first]);
      expect(day.athleteIds.map((id) => listed(id).attendance)).toEqual(['here', 'here', 'absent']);
    });

    test('Rule 5: Undo takes back only my own word', async () => {
      await does(coach, checkingIn(tryoutId, mina, { attendance: 'here', bib: '30' }));
      const checkInId = owner.client.newId();
      await does(owner, checkingIn(tryoutId, mina, { attendance: 'here', bib: '7', checkInId }));
      await does(owner, undoingCheckIn(tryoutId, mina, checkInId));
      await sync(day[first]);
      expect(listed(mina)).toMatchObject({ attendance: 'here', bib: '30' });
    });
  });

  test('Rule 1: names that disagree are two children and a clash, and the owner is asked about a third', async () => {
    await rate(owner, await walkUp(owner, 'Sam Lee'), 3);
    await rate(coach, await walkUp(coach, 'Tom Ray'), 5);
    await rate(coach, await walkUp(coach, 'sam lee'), 4);
    await walkUp(coach);
    await sync();
    expect(await ranked()).toEqual(['U10 1 Tom 61 5', 'U10 2 Sam 61 3.5']);
    expect(bibClashes(day.view(owner).athletesIn(tryoutId)).map(({ length }) => length)).toEqual([
      3,
    ]);
    expect(
      read(doublesIn)
        .map(({ kept }) => kept.firstName)
        .sort(),
    ).toEqual(['Sam', 'Tom']);
  });

  test('Rule 1: two walk-ups who wore one bib in turn stay two once their tryout is erased', async () => {
    const first = await walkUp(owner, 'Sam Lee');
    await does(owner, checkingIn(tryoutId, first, { bib: '62' }));
    await sync();
    await Promise.all([walkUp(owner), walkUp(coach)]);
    await sync();
    await does(owner, remove('tryout', tryoutId));
    await sync();
    await owner.client.online((api) => api.erase('tryout', tryoutId));
    await sync();
    for (const phone of [owner, coach]) {
      const walkUps = day
        .view(phone)
        .athletes()
        .filter(({ walkUp }) => walkUp);
      expect(walkUps.map(({ firstName }) => firstName).sort()).toEqual(['', 'Sam']);
    }
  });

  test('Rule 1: correcting the name of a child who walked up twice keeps them one', async () => {
    const first = await walkUp(owner, 'Sma Lee');
    await rate(owner, first, 3);
    await rate(coach, await walkUp(coach, 'Sma Lee'), 5);
    await sync();
    await edit(first, { firstName: 'Sam' });
    await sync();
    expect(await ranked()).toEqual(['U10 1 Sam 61 4']);
  });

  test('Rule 2: the later word wins, and a separation leaves the others together', async () => {
    const ids = [await walkUp(owner), await walkUp(coach), await walkUp(coach)];
    await rate(owner, ids[0], 3);
    await rate(coach, ids[1], 5);
    await rate(coach, ids[2], 1, 1);
    await sync();
    const { changes, undo } = read(separating, ids[0], ids[2]);
    await does(owner, ...changes);
    await sync();
    expect(await ranked()).toEqual(['U10 1 Walk-up 61 4', 'U10 2 Walk-up 61 1']);
    await does(owner, ...undo);
    await does(owner, merging(ids[0], mina));
    await does(owner, merging(ids[1], tess));
    await sync();
    expect(await ranked()).toEqual(['U10 1 Tess 61 2.5']);
    await does(owner, upsert('different', { id: tess, otherId: ids[2] }));
    await sync();
    expect(await ranked()).toEqual(['U10 1 Mina 61 2.5']);
  });

  test('Rule 3: a merge loses no detail and no note, and the owner picks where two differ', async () => {
    await edit(jose, { notes: 'EpiPen in bag' });
    const bare = await add({ firstName: 'Jose', notes: 'Left-handed' });
    await sync();
    await rate(coach, jose, 2);
    await rate(coach, bare, 3);
    await does(coach, note({ tryoutId, athleteId: jose }, 'Quick'));
    await does(coach, note({ tryoutId, athleteId: bare }, 'Listens'));
    await sync();
    const pair = { extra: day.view(owner).athlete(jose), kept: day.view(owner).athlete(bare) };
    const [name, ...others] = differencesOf(pair);
    expect([name.label, others, read(ratedTwice, pair)]).toEqual(['Name', [], 1]);

    await does(owner, merging(jose, bare, name.picked));
    await sync();
    expect((await draftRows()).find(({ Rank }) => Rank)).toMatchObject({
      ...{ 'Last name': 'Peña', Bib: '12', 'Birth year': '2015', 'Age group': 'U12', Average: '3' },
      ...{ Notes: 'Left-handed\nEpiPen in bag', 'Coach notes': 'Coach: Quick\nListens' },
    });
    await edit(bare, { bib: null, notes: null });
    expect(listed(bare)).toMatchObject({ bib: undefined, notes: undefined, ageGroup: 'U12' });
  });

  test('Rule 3: undoing a separation keeps what the owner picked and whom they left out', async () => {
    await rate(coach, jose, 1);
    await rate(owner, mina, 5);
    await does(owner, merging(jose, mina, { ageGroup: 'U12' }));
    const coachId = coach.session.user.id;
    await does(owner, upsert('leaveOut', { tryoutId, coachId, athleteId: mina }));
    await sync();
    expect(await ranked()).toEqual(['U12 1 Mina 7 5']);
    const { changes, undo } = read(separating, mina, jose);
    await does(owner, ...changes);
    await does(owner, ...undo);
    await sync();
    expect(await ranked()).toEqual(['U12 1 Mina 7 5']);
  });

  test('Rule 3: a child who is separated has their note back, though the joint one was added to', async () => {
    await edit(mina, { notes: 'Left-handed' });
    await edit(tess, { notes: 'EpiPen in bag' });
    await does(owner, merging(tess, mina));
    const notes = `${listed(mina).notes}\nGlasses`;
    await edit(mina, { notes });
    expect(listed(mina).notes).toBe(notes);
    await does(owner, ...read(separating, mina, tess).changes);
    expect(listed(tess).notes).toBe('EpiPen in bag');
  });

  test('Rule 3: a child who is merged into an unnamed walk-up keeps their name', async () => {
    const unnamed = await walkUp(owner);
    await does(owner, merging(mina, unnamed));
    expect(listed(unnamed)).toMatchObject({ firstName: 'Mina', birthYear: 2016, bib: '61' });
  });

  test('Rule 4: a match that the owner has denied checks nobody in, whatever other records they have', async () => {
    const [first, second] = [await walkUp(owner), await walkUp(owner)];
    await does(owner, upsert('checkIn', { tryoutId, athleteId: first, attendance: 'absent' }));
    await edit(first, { mergedInto: mina });
    expect(listed(mina).attendance).toBe('here');
    await does(owner, upsert('different', { id: first, otherId: mina }));
    expect(listed(first)).toMatchObject({ mergedIds: [second], attendance: 'absent' });
  });

  test('Rule 4: a child who was marked absent and then rated is here, and can miss a station', async () => {
    const eventId = owner.client.newId();
    await does(owner, upsert('event', { id: eventId, tryoutId, name: 'Throwing' }));
    await does(owner, upsert('skill', { id: owner.client.newId(), eventId, name: 'Arm' }));
    await rate(coach, mina, 4);
    for (const id of [mina, jose])
      await does(owner, checkingIn(tryoutId, id, { attendance: 'absent' }));
    await sync();
    const view = day.view(owner);
    const missed = missedAStation(view.setup(tryoutId), (id) => view.scorecard(tryoutId, id));
    expect([listed(mina).attendance, missed(listed(mina)), missed(listed(jose))]).toEqual([
      'here',
      true,
      false,
    ]);
  });

  test('Rules 6 and 7: next season’s roster, a reopening and a second closing change no Draft sheet', async () => {
    const laptop = await openPhone(backend.api, owner.session);
    await laptop.sync();
    const unheardOf = await add({ firstName: 'Late', bib: '9', ageGroup: 'U10' }, laptop);
    await rate(laptop, unheardOf, 1);
    await rate(coach, mina, 5);
    await rate(coach, jose, 4);
    await setStatus('closed');
    for (const id of [mina, unheardOf]) await edit(id, { ageGroup: 'U12', bib: '40' }, laptop);
    const newcomer = await add({ firstName: 'Next' }, laptop);
    await sync(laptop, coach);
    const before = await draftRows();
    expect(await ranked()).toEqual(['U10 1 Mina 7 5', 'U10 2 Late 9 1', 'U12 1 José 12 4']);

    await setStatus('open');
    await sync();
    expect(read(joinedSince, tryout()).map(({ id }) => id)).toEqual([newcomer]);
    await setStatus('closed');
    await sync();
    expect(await draftRows()).toEqual(before);

    await does(owner, upsert('listing', { tryoutId, athleteId: newcomer }));
    expect([listed(newcomer).firstName, read(joinedSince, tryout())]).toEqual(['Next', []]);
  });

  test('Rule 6: a roster note that is cleared after the closing reaches no later phone', async () => {
    await edit(mina, { notes: 'Custody order' });
    await setStatus('closed');
    await edit(mina, { notes: null, bib: '8' });
    await sync();
    const later = await openPhone(backend.api, coach.session);
    await later.sync();
    await later.client.close();
    expect(diskText(later)).toContain('Okoro');
    expect(diskText(later)).not.toContain('Custody');
  });

  test('Rule 6: erasing a child takes their line off a closed tryout’s list', async () => {
    await setStatus('closed');
    await sync();
    await does(owner, remove('athlete', jose));
    await owner.client.online((api) => api.erase('athlete', jose));
    const later = await openPhone(backend.api, coach.session);
    await sync(later);
    for (const phone of [coach, later]) {
      const [{ athletes }] = day.view(phone).state.all('list');
      expect(athletes.map(({ id }) => id).sort()).toEqual([mina, tess].sort());
    }
  });

  test('Rule 8: the owner corrects an age group after the closing, a walk-up’s too, and a coach cannot', async () => {
    await edit(tess, { ageGroup: 'U01' });
    const unnamed = await walkUp(owner);
    for (const [id, value] of [
      [mina, 5],
      [tess, 3],
      [jose, 4],
      [unnamed, 2],
    ])
      await rate(owner, id, value);
    await setStatus('closed');
    await sync();
    const correction = (athleteId, fields) => upsert('listing', { tryoutId, athleteId, ...fields });
    await does(owner, correction(tess, { ageGroup: 'U10' }));
    await does(owner, correction(unnamed, { ageGroup: 'U12', bib: '16' }));
    await sync();
    expect(await ranked()).toEqual([
      'U10 1 Mina 7 5',
      'U10 2 Tess 15 3',
      'U12 1 José 12 4',
      'U12 2 Walk-up 16 2',
    ]);
    expect(() => day.submit(coach, correction(tess, { bib: '1' }))).toThrow('owner');
  });

  test('Rule 8: a corrected bib stands when a desk takes its own back on a make-up day', async () => {
    await setStatus('closed');
    await does(owner, upsert('listing', { tryoutId, athleteId: mina, bib: '70' }));
    await setStatus('open');
    await does(owner, checkingIn(tryoutId, mina, { attendance: 'here', bib: '70' }));
    await does(owner, checkingIn(tryoutId, mina, { attendance: null, bib: null }));
    expect(listed(mina).bib).toBe('70');
  });

  test('Rule 9: a child who is taken off the roster stays in past results, and is in no new list', async () => {
    await rate(coach, mina, 5);
    await edit(tess, { offRoster: true });
    await setStatus('closed');
    for (const id of [mina, jose]) await edit(id, { offRoster: true });
    await edit(tess, { offRoster: false });
    await sync();
    expect((await draftRows()).map((row) => row['First name'])).toEqual(['Mina', 'José']);
    const id = owner.client.newId();
    await does(
      owner,
      upsert('tryout', { id, leagueId: day.leagueId, name: 'B', date: '2028-03-01' }),
    );
    expect(
      day
        .view(owner)
        .athletesIn(id)
        .map(({ firstName }) => firstName),
    ).toEqual(['Tess']);
  });

  test('Rule 10: a delete, a restore or a merge is known to move a closed tryout’s ranks', async () => {
    await rate(owner, mina, 4);
    await rate(owner, tess, 3);
    await rate(owner, tess, 5, 1);
    await rate(owner, tess, 5, 2);
    const [, second, third] = day.skillIds;
    await does(owner, remove('skill', second), remove('skill', third));
    const moves = (change) => read(closedRanksMovedBy, [change], () => true).moved.length > 0;
    expect(moves(remove('athlete', mina))).toBe(false);
    await setStatus('closed');
    const restoring = (id) => upsert('skill', { id, restore: true });
    expect([remove('athlete', mina), restoring(second), merging(tess, mina)].map(moves)).toEqual([
      true,
      true,
      true,
    ]);
    expect([remove('athlete', jose), merging(jose, mina)].map(moves)).toEqual([false, false]);
    expect(read(closedRanksMovedBy, [remove('athlete', jose)], () => false).unknown).toHaveLength(
      1,
    );
  });

  test('leaving a coach out for a double spares their rating of the real child, after a merge too', async () => {
    const double = await add({ firstName: 'Mina', ageGroup: 'U10' });
    await sync();
    await rate(coach, mina, 5);
    await rate(coach, double, 1);
    await rate(owner, mina, 3);
    const coachId = coach.session.user.id;
    await does(owner, upsert('leaveOut', { tryoutId, coachId, athleteId: double }));
    await does(owner, merging(double, mina));
    await sync();
    expect(await ranked()).toEqual(['U10 1 Mina 7 4']);
    await does(owner, upsert('leaveOut', { tryoutId, coachId, athleteId: mina }));
    await sync();
    expect(await ranked()).toEqual(['U10 1 Mina 7 3']);
  });

  test('a double’s rating that is left out, and no longer fits, hides none of the real child’s', async () => {
    await rate(owner, mina, 2);
    await rate(owner, jose, 5);
    await does(
      owner,
      upsert('leaveOut', { tryoutId, coachId: owner.session.user.id, athleteId: jose }),
    );
    await edit(jose, { mergedInto: mina });
    await does(owner, upsert('tryout', { id: tryoutId, scaleMax: 3, confirmScale: 'clear' }));
    expect(day.shown(owner, mina)[0]).toBe(2);
  });

  test('numbering the athletes without a bib counts on from those given at check-in', async () => {
    for (const id of day.athleteIds) await edit(id, { bib: null });
    for (const firstName of 'ABC') await add({ firstName });
    await does(
      owner,
      ...day.athleteIds.map((id, at) =>
        checkingIn(tryoutId, id, { attendance: 'here', bib: `${at + 1}` }),
      ),
    );
    const view = day.view(owner);
    const bibs = missingBibs(view.athletes(), view.athletesIn(tryoutId));
    expect(bibs.map(({ bib }) => bib)).toEqual(['4', '5', '6']);
  });

  test('a walk-up who is rated after the closing is refused as late, counted, and taken on reopening', async () => {
    await setStatus('closed');
    await owner.sync();
    await pause(20);
    const late = await walkUp(coach);
    await rate(coach, late, 4);
    await rate(coach, late, 2, 1);
    await sync();
    expect(reasons(coach)).toEqual(Array(3).fill('tryout_closed'));
    expect(groupsOf(coach.client.notSaved())).toHaveLength(1);
    const refused = () => read(coachTallies, tryout()).get(coach.session.user.id).refusedLate;
    expect(refused()).toBe(2);

    await setStatus('open');
    await sync(owner, coach);
    expect([await ranked(), refused()]).toEqual([['U10 1 Walk-up 61 3'], 0]);
  });
});
