import { setTimeout as pause } from 'node:timers/promises';
import { upsert } from '@/scripts/lib/leaguePlan';
import { note } from '@/sync/newChanges';
import { hasUnsentChanges, hasWaitingChanges } from '@/sync/queue/unsent';
import { onBothServers } from '@/tests/support/bothServers';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import { diskText, NONE, noSignal, reasons, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, tap, submit, view, mina;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, submit, view } = day);
    mina = { tryoutId: day.tryoutId, athleteId: day.athleteIds[0] };
    tap(coach, 0, 4);
    submit(coach, note(mina, 'Quick'));
    await coach.sync();
    coach.isOffline = true;
  });
  const removeCoach = (leagueId = day.leagueId) =>
    owner.client.online((api) => api.removeMember(leagueId, coach.session.user.id));
  async function ownersCard() {
    await owner.sync();
    return view(owner).scorecard(mina.tryoutId, mina.athleteId);
  }

  test('Rule 18: a deleted account leaves nothing on its device, and counts as "Former coach"', async () => {
    coach.isOffline = false;
    await backend.api.as(coach.session.token).deleteAccount();
    await coach.client.leave('accountDeleted');
    expect([...coach.storage.values.keys()]).toEqual([]);
    expect(await ownersCard()).toMatchObject({
      average: 4,
      otherNotes: [{ coachName: 'Former coach', text: 'Quick' }],
    });
  });

  test('Rule 18: a removed coach is refused and wiped, and their ratings still count', async () => {
    await removeCoach();
    tap(coach, 1, 3);
    const walkUp = { id: coach.client.newId(), bib: '61', firstName: 'Ada', lastName: 'Novak' };
    submit(coach, upsert('walkUp', { ...walkUp, tryoutId: day.tryoutId }));
    await coach.client.written();
    expect(diskText(coach)).toMatch(/Novak/);
    await coach.sync();
    await coach.restart();
    expect([reasons(coach), coach.client.leagues()]).toEqual([['not_member', 'not_member'], []]);
    expect(diskText(coach)).not.toMatch(/Okoro|Lindqvist|Novak|Quick/);
    expect(await ownersCard()).toMatchObject({
      means: [4, NONE, NONE],
      otherNotes: [{ coachName: 'Coach' }],
    });
  });

  test('Rule 18: a coach who lost two leagues while signed out is told of each, until dismissed', async () => {
    const other = submitSampleLeague(owner.client).leagueId;
    const { code } = await owner.client.online((api) => api.createInvite(other));
    await backend.api.as(coach.session.token).join(code);
    await coach.sync();
    await coach.client.leave('signedOut');
    await removeCoach(other);
    await owner.client.online((api) => api.deleteLeague(day.leagueId));
    async function told() {
      await coach.restart();
      await coach.sync();
      return coach.client
        .goneLeagues()
        .map(({ name, why }) => `${name} ${why}`)
        .sort();
    }
    expect(await told()).toEqual(['Spring U10 deleted', 'Spring U10 removed']);
    coach.client.dismissGoneLeague(day.leagueId);
    expect(await told()).toEqual(['Spring U10 removed']);
  });

  test('Rule 8: a session that the server ends leaves the queue, and no name or note', async () => {
    expect(await hasUnsentChanges(coach.storage)).toBe(false);
    expect(await hasWaitingChanges(coach.storage)).toBe(false);
    tap(coach, 1, 3, day.athleteIds[1]);
    await coach.client.leave('sessionEnded');
    expect(await hasUnsentChanges(coach.storage)).toBe(true);
    expect(await hasWaitingChanges(coach.storage)).toBe(true);
    expect(diskText(coach)).not.toMatch(/Okoro|Lindqvist|Quick/);
    await coach.restart();
    await coach.sync();
    expect((await day.onServer(day.athleteIds[1]))[1]).toBe(3);
  });

  test('Rule 8: after a sign-out only ratings are left, with no names', async () => {
    for (const phone of [coach, owner]) await phone.client.leave('signedOut');
    expect(diskText(coach) + diskText(owner)).not.toMatch(/Okoro|Lindqvist|Quick/);
    expect(diskText(coach)).toMatch(/Sprint 40m/);
  });

  describe.each(['was in Not saved', 'was still waiting'])('Rule 14: a note that %s', (when) => {
    test.each(['athlete', 'league'])('goes, with the name, when its %s does', async (kind) => {
      day.editTryout({ status: 'closed' });
      await owner.sync();
      await pause(50);
      tap(coach, 1, 3);
      submit(coach, note(mina, 'Sore ankle'));
      if (when === 'was in Not saved') await coach.sync();
      submit(owner, { entity: 'athlete', op: 'delete', payload: { id: mina.athleteId } });
      await owner.client.online((api) =>
        kind === 'league' ? api.deleteLeague(day.leagueId) : api.erase('athlete', mina.athleteId),
      );
      await coach.sync();
      await coach.restart();
      expect(diskText(coach)).not.toMatch(/Okoro|Quick|Sore ankle/);
      expect(coach.client.notSaved().map(({ change }) => change.payload.value)).toEqual([3]);
    });
  });

  test('Rule 18: what was saved before a removal is not called unsaved, though its answer was lost', async () => {
    coach.intercept.push = (call) => call().then(noSignal);
    tap(coach, 0, 2);
    submit(coach, note(mina, 'Sore ankle'), upsert('checkIn', { ...mina, attendance: 'here' }));
    await coach.sync();
    await coach.sync();
    await removeCoach();
    coach.intercept = {};
    await coach.sync();
    await coach.sync();
    expect([coach.client.leagues(), reasons(coach)]).toEqual([[], []]);
    const kept = coach.client.store.queue.in('accepted').map(({ change }) => change.payload.value);
    expect(kept).toEqual([2]);
    expect(diskText(coach)).not.toMatch(/ankle/);
  });

  test('Rule 14: a kill while an erased athlete’s name leaves Not saved does not leave it on disk', async () => {
    await coach.sync();
    day.editTryout({ status: 'closed' });
    await owner.sync();
    tap(coach, 1, 4);
    await coach.sync();
    const before = [...coach.storage.values].filter(([key]) => key.includes('/queue/'));
    submit(owner, { entity: 'athlete', op: 'delete', payload: { id: mina.athleteId } });
    await owner.client.online((api) => api.erase('athlete', mina.athleteId));
    await coach.sync();
    await coach.sync();
    await coach.client.close();
    for (const [key, text] of before) coach.storage.values.set(key, text);
    expect(diskText(coach)).toMatch(/Okoro/);

    await coach.restart();
    await coach.sync();
    await coach.restart();
    expect(reasons(coach)).toEqual(['deleted']);
    expect(diskText(coach)).not.toMatch(/Okoro/);
  });

  test('Rule 14: an erased athlete leaves the queue too', async () => {
    for (let count = 0; count < 120; count++) tap(coach, 0, 4);
    await coach.sync();
    submit(owner, { entity: 'athlete', op: 'delete', payload: { id: mina.athleteId } });
    await owner.client.online((api) => api.erase('athlete', mina.athleteId));
    for (const phone of [coach, owner]) {
      await phone.sync();
      await phone.restart();
      expect(diskText(phone)).not.toMatch(/Okoro|Quick/);
      expect(diskText(phone)).toMatch(/Lindqvist/);
    }
  });
});
