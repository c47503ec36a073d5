import type { NewChange } from '@/core/changes/change';
import { Client } from '@/sync/client';
import { memoryApi, testEnvironment } from '@/tests/support/environment';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import {
  enterLineup,
  jump,
  neighbour,
  setAgeGroup,
  setMode,
  setSort,
  setStation,
  show,
  start,
} from './place';
import { toggle, undo } from './ratings';
import { createScoringStore } from './store';

const frames: FrameRequestCallback[] = [];
globalThis.requestAnimationFrame = (callback) => frames.push(callback);

async function paint() {
  for (const frame of frames.splice(0)) frame(0);
  await new Promise((resolve) => setTimeout(resolve));
}

async function openStore() {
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
  const reopen = () => createScoringStore(view, league.tryoutId, client.preferences);
  const scoring = reopen();
  const submit = (changes: readonly NewChange[]) => {
    client.submit(league.leagueId, changes);
    return true;
  };
  const rate = (athlete: number, skill: number, value: number) =>
    toggle(
      scoring,
      submit,
      view.athlete(league.athleteIds[athlete])!,
      league.skillIds[skill],
      value,
    );
  return { ...league, client, view, scoring, reopen, submit, rate };
}

test('after a jump out of my age group, Next carries on where I left it', async () => {
  const { scoring, athleteIds } = await openStore();
  setAgeGroup(scoring, 'u10');
  show(scoring, athleteIds[0]);
  jump(scoring, athleteIds[1]);
  const now = scoring.getState();
  const names = [neighbour(now, 'previous'), now.athlete, neighbour(now, 'next')].map(
    (each) => each?.firstName,
  );
  expect(names).toEqual(['Mina', 'José', 'Tess']);
});

test('a filter leaves who is up alone, and a move to another age group brings up its first', async () => {
  const { scoring, athleteIds } = await openStore();
  show(scoring, athleteIds[0]);
  setAgeGroup(scoring, 'u12');
  expect(scoring.getState().athlete?.firstName).toBe('Mina');
  enterLineup(scoring);
  expect(scoring.getState().athlete?.firstName).toBe('José');
});

test('athletes whom a filter left out come back for a drill and at another station', async () => {
  const { scoring, view, athleteIds, eventId } = await openStore();
  for (const change of [() => setMode(scoring, 'skill'), () => setStation(scoring, [eventId])]) {
    start(scoring, [view.athlete(athleteIds[2])!], athleteIds[2]);
    expect(scoring.getState().lineup.athletes).toHaveLength(1);
    change();
    expect(scoring.getState().lineup.athletes).toHaveLength(3);
  }
});

test('undo passes over a skill that has been deleted', async () => {
  const { client, view, scoring, submit, rate, skillIds, athleteIds } = await openStore();
  rate(0, 0, 3);
  rate(0, 1, 4);
  await client.syncNow();
  submit([
    { entity: 'skill', op: 'delete', payload: { id: skillIds[1], confirmedAt: view.cursor } },
  ]);
  expect(undo(scoring, submit)?.what).toBe('Sprint 40m back to unrated');
  expect(scoring.getState().card(athleteIds[0]).isRatedByAnyone).toBe(false);
  expect(undo(scoring, submit)).toBeUndefined();
});

test('a rating shows at once, and the figures follow after the paint', async () => {
  const { scoring, rate, athleteIds } = await openStore();
  const shown = () => {
    const { card, figures, undoStep } = scoring.getState();
    return [card(athleteIds[0]).mine[0], figures.card(athleteIds[0]).average, undoStep?.who];
  };
  expect(shown()).toEqual([undefined, undefined, undefined]);
  rate(0, 0, 3);
  expect(shown()).toEqual([3, undefined, undefined]);
  await paint();
  expect(shown()).toEqual([3, 3, '#7 Mina Okoro']);
});

test('an order by average outlasts a restart, though the averages have moved', async () => {
  const { scoring, reopen, rate } = await openStore();
  rate(1, 0, 4);
  setSort(scoring, 'average');
  rate(2, 0, 5);
  const { athletes } = reopen().getState().lineup;
  expect(athletes.map(({ firstName }) => firstName)).toEqual(['José', 'Mina', 'Tess']);
});
