import type { NewChange } from '@/core/changes/change';
import { movableNote, movableRatings, type RatingValue } from '@/core/scoring/edits';
import { progressOf } from '@/core/scoring/station';
import { upsert } from '@/scripts/lib/leaguePlan';
import { Client } from '@/sync/client';
import { memoryApi, testEnvironment } from '@/tests/support/environment';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import {
  enterLineup,
  jump,
  neighbour,
  nextUnscored,
  setAgeGroup,
  setMode,
  setSort,
  setStation,
  show,
  start,
} from './place';
import { makeEdits, rate as setRating, undo } from './ratings';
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
  const rate = (athlete: number, skill: number, value: RatingValue, group?: string) =>
    setRating(scoring, submit, {
      athlete: view.athlete(league.athleteIds[athlete])!,
      skill: scoring.now.setup.skills[skill],
      value,
      group,
    });
  return { ...league, client, view, scoring, reopen, submit, rate };
}

test('after a jump out of my age group, Next carries on where I left it', async () => {
  const { scoring, athleteIds } = await openStore();
  setAgeGroup(scoring, 'u10');
  show(scoring, athleteIds[0]);
  jump(scoring, athleteIds[1]);
  const now = scoring.now;
  const names = [neighbour(now, 'previous'), now.athlete, neighbour(now, 'next')].map(
    (each) => each?.firstName,
  );
  expect(names).toEqual(['Mina', 'José', 'Tess']);
});

test('a filter leaves who is up alone, and a move to another age group brings up its first', async () => {
  const { scoring, athleteIds } = await openStore();
  show(scoring, athleteIds[0]);
  setAgeGroup(scoring, 'u12');
  expect(scoring.now.athlete?.firstName).toBe('Mina');
  enterLineup(scoring);
  expect(scoring.now.athlete?.firstName).toBe('José');
});

test('athletes whom a filter left out come back for a drill and at another station', async () => {
  const { scoring, view, athleteIds, eventId } = await openStore();
  for (const change of [() => setMode(scoring, 'skill'), () => setStation(scoring, [eventId])]) {
    start(scoring, [view.athlete(athleteIds[2])!], athleteIds[2]);
    expect(scoring.now.lineup.athletes).toHaveLength(1);
    change();
    expect(scoring.now.lineup.athletes).toHaveLength(3);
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
  expect(scoring.now.card(athleteIds[0]).isRatedByAnyone).toBe(false);
  expect(undo(scoring, submit)).toBeUndefined();
});

test('a rating shows at once, and the figures follow after the paint', async () => {
  const { scoring, rate, athleteIds } = await openStore();
  const shown = () => {
    const { card, paintedCard, undoStep } = scoring.now;
    return [card(athleteIds[0]).mine[0], paintedCard(athleteIds[0]).average, undoStep?.who];
  };
  expect(shown()).toEqual([undefined, undefined, undefined]);
  rate(0, 0, 3);
  expect(shown()).toEqual([3, undefined, undefined]);
  await paint();
  expect(shown()).toEqual([3, 3, '#7 Mina Okoro']);
});

test('an order by average outlasts a restart, though the averages have moved', async () => {
  const { scoring, reopen, rate, athleteIds } = await openStore();
  show(scoring, athleteIds[1]);
  rate(1, 0, 4);
  setSort(scoring, 'average');
  rate(2, 0, 5);
  const { athletes } = reopen().now.lineup;
  expect(athletes.map(({ firstName }) => firstName)).toEqual(['José', 'Mina', 'Tess']);
});

const firstNames = (athletes: readonly ({ firstName: string } | undefined)[]) =>
  athletes.map((each) => each?.firstName);

test('where lowest is best, it comes first', async () => {
  const { scoring, submit, rate, tryoutId } = await openStore();
  submit([upsert('tryout', { id: tryoutId, lowIsBest: true })]);
  rate(1, 0, 4);
  rate(2, 0, 1);
  setSort(scoring, 'average');
  expect(firstNames(scoring.now.lineup.athletes)).toEqual(['Tess', 'José', 'Mina']);
});

test('Next passes over the absent and follows check-in’s bibs, while a drill’s rows stay put', async () => {
  const { scoring, submit, tryoutId, athleteIds } = await openStore();
  const checkIn = async (athlete: number, fields: object) => {
    submit([upsert('checkIn', { tryoutId, athleteId: athleteIds[athlete], ...fields })]);
    await paint();
    return scoring.now;
  };
  show(scoring, athleteIds[0]);
  const now = await checkIn(1, { attendance: 'absent' });
  expect(firstNames([neighbour(now, 'next'), nextUnscored(now)])).toEqual(['Tess', 'Tess']);
  const order = ['Tess', 'Mina', 'José'];
  expect(firstNames((await checkIn(2, { bib: '1' })).lineup.athletes)).toEqual(order);
  setMode(scoring, 'skill');
  expect(firstNames((await checkIn(2, { bib: '99' })).lineup.athletes)).toEqual(order);
});

test('who is up, and Undo, follow a merge', async () => {
  const { scoring, submit, rate, athleteIds } = await openStore();
  show(scoring, athleteIds[0]);
  rate(0, 0, 3);
  submit([upsert('athlete', { id: athleteIds[0], mergedInto: athleteIds[2] })]);
  const { athlete, card } = scoring.now;
  expect([athlete?.firstName, card(athleteIds[2]).mine[0]]).toEqual(['Tess', 3]);
  undo(scoring, submit);
  expect(card(athleteIds[2]).mine[0]).toBeUndefined();
});

test('an optional event counts toward progress once it is begun', async () => {
  const { client, scoring, submit, rate, tryoutId, athleteIds } = await openStore();
  const eventId = client.newId();
  submit([
    upsert('event', { id: eventId, tryoutId, name: 'Goalkeeping', optional: true }),
    ...['Hands', 'Diving'].map((name) => upsert('skill', { id: client.newId(), eventId, name })),
  ]);
  const { card, station } = scoring.now;
  expect(progressOf(card(athleteIds[0]), station.skills)).toEqual({ rated: 0, total: 3 });
  rate(0, 3, 2);
  expect(progressOf(card(athleteIds[0]), station.skills)).toEqual({ rated: 1, total: 5 });
});

test('attempts move and come back, and text written since the move is kept', async () => {
  const { scoring, submit, rate, tryoutId, skillIds, athleteIds } = await openStore();
  submit([upsert('skill', { id: skillIds[0], kind: 'measure', measure: { attempts: 2 } })]);
  const { card, setup } = scoring.now;
  const write = (athlete: number, text: string) =>
    submit([upsert('note', { tryoutId, athleteId: athleteIds[athlete], text })]);
  const held = () =>
    [0, 1].map((at) => [card(athleteIds[at]).myAttempts[0], card(athleteIds[at]).myNote]);
  for (const keyed of [[5], [5.1], [5.1, 4]]) rate(0, 0, keyed, 'one keypad');
  write(0, 'Fast');

  const [from, to] = athleteIds.map((athleteId) => ({ athleteId, card: card(athleteId) }));
  const moved = [...movableRatings(setup.skills, from, to), ...movableNote(from, to)];
  makeEdits(
    scoring,
    submit,
    moved.flatMap(({ edits }) => edits),
    { who: '', what: '' },
  );
  expect(held()).toEqual([
    [undefined, ''],
    [[5.1, 4], 'Fast'],
  ]);
  write(0, 'Shy');
  write(1, 'Fast and brave');
  undo(scoring, submit);
  expect(held()).toEqual([
    [[5.1, 4], 'Fast\nShy'],
    [undefined, 'and brave'],
  ]);
  undo(scoring, submit);
  expect(card(athleteIds[0]).mine[0]).toBeUndefined();
});
