import Papa from 'papaparse';
import { upsert } from '@/scripts/lib/leaguePlan';
import { editedTryout } from '@/tests/support/editedTryout';
import { resultsCsv } from '../export/results';
import { skillColumn } from '../results/columns';
import { bestFirst } from '../results/ranks';
import { resultsOf } from '../results/results';
import { publicRatings } from './entities';

const TIME = { unit: 's', lowIsBest: true };
const BANDS = [
  { limit: 630, value: 5 },
  { limit: 690, value: 3 },
];

/** One skill, and an athlete for each of `entered`: [what the coach sent, age group]. */
function day(skill, entered, form = {}) {
  const skills = [{ name: 'Run', kind: skill.measure ? 'measure' : 'choice', ...skill }];
  const tryout = editedTryout({ events: [{ name: 'Track', skills }], ...form });
  const { apply, state, stored, tryoutId } = tryout;
  const skillId = stored().skills[0]!.id;
  const ids = entered.map((one, at) => {
    const [given, ageGroup] = [one].flat();
    const athleteId = tryout.addAthlete();
    apply([upsert('athlete', { id: athleteId, bib: `${at}`, ageGroup })]);
    const sent = typeof given === 'object' ? given : { attempts: [given] };
    if (given) apply([upsert('rating', { tryoutId, athleteId, skillId, ...sent })]);
    return athleteId;
  });
  const results = () => {
    const all = resultsOf(state, stored()).groups.flatMap(({ athletes }) => athletes);
    return ids.map((id) => all.find(({ athlete }) => athlete.id === id)!);
  };
  function column(form, heading) {
    const job = resultsCsv(state, stored(), form);
    let step = job.next();
    while (!step.done) step = job.next();
    const { data } = Papa.parse<any>(step.value, { header: true, skipEmptyLines: true });
    return data.sort((a, b) => a.Bib - b.Bib).map((row) => row[heading]);
  }
  const answered = () => publicRatings(state, stored(), state.all('evaluation'));
  const averages = () => results().map(({ card }) => card.average);
  return { ...tryout, skillId, results, averages, column, answered };
}

test('by place, 4.1, 4.5, 4.5 and 9 seconds are 5, 3, 3 and 1, in results and both exports', () => {
  const entered = [
    [4.1, 'U8'],
    [4.5, 'u8'],
    [4.5, 'U8'],
    [9, 'U8'],
    [null, 'U8'],
    [3, 'U12'],
  ];
  const { averages, column } = day({ measure: { ...TIME, byPlace: true } }, entered);
  expect(averages()).toEqual([5, 3, 3, 1, undefined, 3]);
  for (const form of ['averages', 'draft'])
    expect(column(form, 'Average')).toEqual(['5', '3', '3', '1', '', '3']);
});

test('by place follows the directions of the measure and of the scale', () => {
  const scale = { min: 1, max: 5, step: 1, lowIsBest: true };
  expect(day({ measure: { byPlace: true } }, [40, 50, 60], { scale }).averages()).toEqual([
    5, 3, 1,
  ]);
});

test('in bands, 630 is 5, 631 is 3 and 700 is 1, and the bands follow a conversion', () => {
  const { averages, apply, tryoutId, stored } = day(
    { measure: { ...TIME, bands: BANDS } },
    [630, 631, 700],
  );
  expect(averages()).toEqual([5, 3, 1]);
  apply([upsert('tryout', { id: tryoutId, scaleMin: 0, scaleMax: 10, confirmScale: 'convert' })]);
  expect(averages()).toEqual([10, 5, 0]);
  apply([upsert('tryout', { id: tryoutId, undoScale: stored().scale.id })]);
  expect(averages()).toEqual([5, 3, 1]);
});

test('a measure counts in one way only', () => {
  const { apply, skillId } = day({ measure: TIME }, []);
  const measure = { byPlace: true, bands: BANDS };
  expect(() => apply([upsert('skill', { id: skillId, measure })])).toThrow('counts in one way');
});

describe('did not finish', () => {
  test.each([
    [{ ...TIME, byPlace: true }, [5, 1, 1]],
    [{ ...TIME, bands: BANDS }, [3, 1, 1]],
    [{ worst: 700, best: 500 }, [2, 1, 1]],
    [{ worst: 500, best: 700 }, [4, 1, 1]],
  ])('counts as the worst of %j', (measure, averages) => {
    expect(day({ measure }, [650, 'DNF', 'DNF']).averages()).toEqual(averages);
  });

  test('gives way to a finished attempt only where the best attempt counts', () => {
    const measure = { ...TIME, attempts: 2, bands: BANDS };
    const entered = [{ attempts: ['DNF', 600] }];
    expect(day({ measure }, entered).averages()).toEqual([5]);
    expect(day({ measure: { ...measure, take: 'mean' } }, entered).averages()).toEqual([1]);
  });

  test('is shown, sorted last of the results, exported and answered as such', () => {
    const { results, stored, column, answered } = day({ measure: { unit: 'mph' } }, [
      null,
      'DNF',
      41,
      52.5,
    ]);
    const { value, text, lowIsBest } = skillColumn(stored().skills[0]!);
    expect(bestFirst(results(), value, lowIsBest).map(text)).toEqual([
      '52.5 mph',
      '41.0 mph',
      'Did not finish',
      '–',
    ]);
    for (const form of ['averages', 'draft'])
      expect(column(form, 'Track: Run')).toEqual(['', 'DNF', '41', '52.5']);
    expect(column('ratings', 'Rating')).toEqual(['DNF', '41', '52.5']);
    expect(answered()[0]).toMatchObject({ value: null, attempts: ['DNF'] });
  });
});

test.each(['ft', 'min'])('a measure in %s is a number of that unit in every export', (unit) => {
  const { column } = day({ measure: { unit } }, [7.75]);
  for (const form of ['averages', 'draft']) expect(column(form, 'Track: Run')).toEqual(['7.75']);
  expect(column('ratings', 'Rating')).toEqual(['7.75']);
});

test('a total holds 220 to the 25 that its line is worth', () => {
  const { results } = day({ measure: { worst: 0, best: 25 } }, [220, -3], { total: true });
  expect(results().map(({ card }) => card.total)).toEqual([
    { points: 25, outOf: 25 },
    { points: 0, outOf: 25 },
  ]);
});

test('a choice takes several only where the skill allows, and they reach every export', () => {
  const choices = ['Pitcher', 'Catcher', 'Infield'].map((label, value) => ({ value, label }));
  expect(() => day({ choices }, [{ values: [2, 0] }])).toThrow('takes one choice');
  const { column, answered, results } = day({ choices, several: true }, [{ values: [2, 0] }]);
  expect(results()[0].card.chosen[0]).toEqual([0, 2]);
  expect(column('averages', 'Track: Run')).toEqual(['Pitcher / Infield']);
  expect(column('draft', 'Track: Run')).toEqual(['Pitcher / Infield']);
  expect(column('ratings', 'Rating')).toEqual(['Pitcher / Infield']);
  expect(answered()).toMatchObject([{ value: 0, values: [0, 2] }]);
});
