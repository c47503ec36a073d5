import { setTimeout as pause } from 'node:timers/promises';
import { leftOutField } from '@/core/league/keys';
import { upsert } from '@/scripts/lib/leaguePlan';
import { beforeAndAfterRefill } from '@/tests/simulation/checks/givenBack';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { DAY_MS, diskText, NONE, openPhone, reasons, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, submit, leagueId, tryoutId;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, submit, leagueId, tryoutId } = day);
  });
  async function erase(entity, id) {
    submit(owner, { entity, op: 'delete', payload: { id } });
    await owner.client.online((api) => api.erase(entity, id));
  }
  async function openTablet() {
    const tablet = await openPhone(backend.api, owner.session);
    await tablet.sync();
    return tablet;
  }
  /** The code with which the server refuses a change that no screen would make. */
  async function refusalOf({ session, client }, change, at = Date.now()) {
    const updatedAt = new Date(at).toISOString();
    const payload = { ...change.payload, updatedAt };
    const changes = [{ ...change, id: client.newId(), leagueId, createdAt: updatedAt, payload }];
    return (await backend.api.as(session.token).push({ changes })).results[0].error?.code;
  }

  test.each(['open', 'closed'])(
    'Rule 19: erasing an event again spares a skill that had left it, if the backup has it %s',
    async (status) => {
      day.tap(coach, 0, 4);
      await coach.sync();
      await pause(5);
      if (status === 'closed') day.editTryout({ status });
      await owner.sync();
      const restore = await backend.backUp();
      await pause(5);
      if (status === 'closed') day.editTryout({ status: 'open' });
      const eventId = owner.client.newId();
      submit(owner, upsert('event', { id: eventId, tryoutId, name: 'Game' }));
      submit(owner, upsert('skill', { id: day.skillIds[0], eventId }));
      await erase('event', day.eventId);
      await restore();
      await owner.sync();
      expect([await day.onServer(), reasons(owner)]).toEqual([[4], []]);
      expect(day.view(await openTablet()).state.row(day.eventId).kind).toBe('tombstone');
    },
  );

  test('Rule 19: edits that were pulled back to one time keep their order, whatever their ids', async () => {
    const [mina, jose] = day.athleteIds;
    day.tap(coach, 0, 2, jose);
    day.tap(owner, 0, 5);
    day.editTryout({ scaleMax: 10, confirmScale: 'convert' });
    const whose = { coachId: coach.session.user.id, athleteId: mina };
    submit(
      owner,
      upsert('athlete', { id: jose, mergedInto: mina }),
      upsert('leaveOut', { tryoutId, ...whose }),
    );
    for (const phone of [coach, owner, owner]) await phone.sync();

    const rows = day.view(owner).state.layer();
    const [tryout, merged] = [rows.get('tryout', tryoutId), rows.get('athlete', jose)];
    const [at, id] = tryout.stamps.created;
    const falling = (place) => `0${9 - place}${id.slice(2)}`;
    const arrived = (place) => [at + 50, `~${place}${falling(place)}`];
    const scales = tryout.scales.map((one, place) => ({ ...one, at: at + 50, id: falling(place) }));
    const stamps = {
      created: arrived(0),
      scale: arrived(1),
      status: arrived(2),
      [leftOutField(whose)]: arrived(4),
    };
    rows.put({ ...tryout, scales, stamps });
    rows.put({ ...merged, stamps: { ...merged.stamps, mergedInto: arrived(3) } });
    const { before, after, refused } = beforeAndAfterRefill(rows);
    expect([...before.values()].join()).toMatch(/Okoro.*,10,Owner/);
    expect([refused, after]).toEqual([[], before]);
  });

  test('Rule 24: only the owner can give the league’s time back', async () => {
    const updatedAt = new Date(Date.now() + DAY_MS).toISOString();
    const pulledBack = [];
    for (const { session, client } of [coach, owner]) {
      const change = upsert('checkIn', {
        tryoutId,
        athleteId: day.athleteIds[0],
        bib: '9',
        updatedAt,
      });
      const changes = [{ ...change, id: client.newId(), leagueId, createdAt: updatedAt }];
      const answer = await backend.api.as(session.token).push({ changes, givenBackAt: updatedAt });
      pulledBack.push(!!answer.results[0].updatedAt);
    }
    expect(pulledBack).toEqual([true, false]);
  });

  test('Rule 14: an erasure is repeated by a device that had signed out', async () => {
    const restore = await backend.backUp();
    await erase('athlete', day.athleteIds[0]);
    await owner.client.leave('signedOut');
    await restore();
    await owner.restart();
    await owner.sync();
    expect(day.view(await openTablet()).state.row(day.athleteIds[0]).kind).toBe('tombstone');
    await owner.restart();
    expect(diskText(owner)).not.toMatch(/Okoro/);
  });

  test('Rule 19: a device in a drawer does not delete a league that is in use again', async () => {
    const restore = await backend.backUp();
    await owner.client.online((api) => api.deleteLeague(leagueId));
    await restore();
    await pause(50);
    const tablet = await openTablet();
    submit(tablet, upsert('tryout', { id: tryoutId, name: 'Callback' }));
    day.tap(tablet, 0, 4);
    await tablet.sync();
    await owner.sync();
    expect(day.shown(owner)).toEqual([4, NONE, NONE]);
  });

  test('Rule 19: an extra column’s values come back under no other heading', async () => {
    const [mina, jose] = day.athleteIds;
    const keep = (phone, heading, id, extra1) => {
      submit(phone, upsert('league', { id: leagueId, extraColumns: [heading] }));
      submit(phone, upsert('athlete', { id, extra1 }));
    };
    const tablet = await openTablet();
    const restore = await backend.backUp();
    keep(owner, 'Allergies', mina, 'Nuts');
    await owner.sync();
    await restore();
    await pause(50);
    keep(tablet, 'Position', jose, 'Goal');
    await tablet.sync();
    await owner.sync();
    const view = day.view(owner);
    expect(view.league().extraColumns[0]).toBe('Position');
    expect([view.athlete(mina).extra1, view.athlete(jose).extra1]).toEqual([NONE, 'Goal']);
  });

  test('Rule 19: an extra column comes back with its values, and an erased one does not', async () => {
    const [mina] = day.athleteIds;
    const id = owner.client.newId();
    const columns = (extraColumns) => upsert('league', { id: leagueId, extraColumns });
    const restore = await backend.backUp();
    submit(owner, columns(['Allergies']));
    submit(owner, upsert('athlete', { id: mina, extra1: 'Nuts' }));
    await owner.sync();
    const tablet = await openTablet();
    submit(owner, upsert('athlete', { id: mina, extra1: null }), columns([null, 'Position']));
    const ada = { id, leagueId, firstName: 'Ada', lastName: 'Novak', extra2: 'Goal' };
    submit(owner, upsert('athlete', ada));
    await owner.sync();
    await restore();
    await owner.sync();
    await tablet.sync();
    const view = day.view(tablet);
    expect(view.league().extraColumns.slice(0, 2)).toEqual([null, 'Position']);
    expect([view.athlete(mina).extra1, view.athlete(id).extra2]).toEqual([NONE, 'Goal']);
  });

  test.each(['holds', 'lacks'])(
    'Rule 15: a closing that the backup %s takes nothing from those who join later',
    async (which) => {
      const whileOpen = Date.now();
      let restore = await backend.backUp();
      await pause(5);
      day.editTryout({ status: 'closed' });
      await owner.sync();
      if (which === 'holds') restore = await backend.backUp();
      submit(owner, upsert('league', { id: leagueId, name: 'Autumn' }));
      await owner.sync();
      await restore();
      await owner.sync();

      const newcomer = await openPhone(backend.api, await newAccount(backend.api));
      const { code } = await owner.client.online((api) => api.createInvite(leagueId));
      await newcomer.client.online((api) => api.join(code));
      const place = { tryoutId, athleteId: day.athleteIds[0], skillId: day.skillIds[0] };
      const rating = upsert('rating', { ...place, value: 5 });
      expect(await refusalOf(newcomer, rating, whileOpen)).toBe('tryout_closed');
      expect(await refusalOf(coach, rating, whileOpen)).toBe(NONE);
    },
  );

  test('Rule 18: only the owner adds a walk-up to a tryout that is erased', async () => {
    await erase('tryout', tryoutId);
    const walkUp = upsert('walkUp', { id: coach.client.newId(), tryoutId, bib: '61', turn: 0 });
    expect([await refusalOf(coach, walkUp), await refusalOf(owner, walkUp)]).toEqual([
      'deleted',
      NONE,
    ]);
  });
});
