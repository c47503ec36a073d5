import type { NewChange } from '@/core/changes/change';
import { Client } from '@/sync/client';
import { memoryApi, testEnvironment } from '@/tests/support/environment';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import { ScorePad } from './scorePad';
import { ScoredTally } from './scoredTally';

async function openPad() {
  const api = memoryApi();
  const account = {
    email: 'owner@example.org',
    password: 'orange cones',
    displayName: 'Sample Owner',
  };
  const environment = testEnvironment(api, { setTimer: () => () => {} });
  const client = await Client.open(environment, await api.signUp(account));
  const league = submitSampleLeague(client);
  await client.syncNow();
  const view = client.league(league.leagueId)!;
  const pad = new ScorePad(view, league.tryoutId, client.preferences);
  const submit = (changes: readonly NewChange[]) => {
    client.submit(league.leagueId, changes);
    return true;
  };
  const tap = (athlete: number, skill: number, value: number) =>
    pad.marker.tap(
      view.athlete(league.athleteIds[athlete])!,
      league.skillIds[skill],
      value,
      submit,
    );
  return { ...league, client, view, pad, submit, tap };
}

test('after a jump out of my age group, Next carries on where I left it', async () => {
  const { pad, athleteIds } = await openPad();
  pad.setAgeGroup('u10');
  pad.show(athleteIds[0]);
  pad.jump(athleteIds[1]);
  const names = [pad.previous(), pad.athlete(), pad.next()].map((each) => each?.firstName);
  expect(names).toEqual(['Mina', 'José', 'Tess']);
});

test('a change of age group brings up an athlete of that group', async () => {
  const { pad, athleteIds } = await openPad();
  pad.show(athleteIds[0]);
  pad.setAgeGroup('u12');
  expect(pad.athlete()?.firstName).toBe('José');
});

test('athletes whom a filter left out come back for a drill and at another station', async () => {
  const { pad, view, athleteIds, eventId } = await openPad();
  for (const change of [() => pad.setMode('skill'), () => pad.setStation([eventId])]) {
    pad.start([view.athlete(athleteIds[2])!], athleteIds[2]);
    expect(pad.lineup().athletes).toHaveLength(1);
    change();
    expect(pad.lineup().athletes).toHaveLength(3);
  }
});

test('undo passes over a skill that has been deleted', async () => {
  const { client, view, pad, submit, tap, skillIds, athleteIds } = await openPad();
  tap(0, 0, 3);
  tap(0, 1, 4);
  await client.syncNow();
  submit([
    { entity: 'skill', op: 'delete', payload: { id: skillIds[1], confirmedAt: view.cursor } },
  ]);
  expect(pad.marker.undo(submit)?.what).toBe('Sprint 40m back to unrated');
  expect(pad.card(athleteIds[0]).isRatedByAnyone).toBe(false);
  expect(pad.marker.lastStep()).toBeUndefined();
});

test('the count of scored athletes reads one scorecard per tap, and catches up after a gap', async () => {
  const { pad, tap } = await openPad();
  const tally = new ScoredTally(pad, pad.lineup(), pad.station().skills);
  expect(tally.count()).toBe(0);
  tap(0, 0, 3);
  const card = jest.spyOn(pad, 'card');
  expect(tally.count()).toBe(1);
  expect(card).toHaveBeenCalledTimes(1);
  tap(1, 0, 3);
  tap(2, 0, 3);
  tap(0, 0, 3);
  expect(tally.count()).toBe(2);
});
