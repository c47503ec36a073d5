import { surprisesIn, undoing } from '@/app/deleted/surprises';
import { namesakeOf } from '@/app/deleted/namesakes';
import { surpriseWords } from '@/app/deleted/words';
import { ratingsUnder } from '@/core/reading/deleted';
import { allSkills, blankDraft } from '@/core/editing/draft';
import * as edits from '@/core/editing/edits';
import { formOf, withForm, withFormAdded, withoutAdded } from '@/core/editing/forms';
import { firstProblem } from '@/core/editing/problems';
import { deletedWith } from '@/core/editing/removal';
import { rescalesOf, withChoice } from '@/core/editing/rescales';
import { scaleName, withWordPreset, WORD_PRESETS } from '@/core/editing/scaleDraft';
import { freshChoiceValue, withMethod } from '@/core/editing/scoringDraft';
import { savedWords, undoOfSave } from '@/core/editing/undoSave';
import { ratingText } from '@/core/results/columns';
import { scaleChips } from '@/core/scoring/chips';
import { TEMPLATES } from '@/core/templates/templates';
import { upsert } from '@/scripts/lib/leaguePlan';
import { IdMaker } from '@/sync/ids';
import { editedTryout, removed } from '@/tests/support/editedTryout';

const HANDS = ['Left', 'Right'].map((label, at) => ({ value: at + 1, label }));

function tryoutOf(...skills) {
  const events = [
    { name: 'Drills', skills },
    { name: 'Games', skills: [{ name: 'Effort' }] },
  ];
  const tryout = editedTryout({ events });
  const { apply, tryoutId, stored, state } = tryout;
  return {
    ...tryout,
    words: () => tryout.ratings().map(({ skill, value }) => ratingText(skill, value)),
    told: () => surprisesIn(state).map(surpriseWords),
    /** Rates the first skill as it is now. The returned function lets that arrive. */
    rateOffline(value) {
      const [{ id: skillId, scale }] = stored().skills;
      const payload = {
        tryoutId,
        athleteId: tryout.addAthlete(),
        skillId,
        value,
        scaleId: scale.id,
      };
      return () => apply([upsert('rating', payload)]);
    },
  };
}

const scored =
  (change, at = 0) =>
  (draft) => {
    const { id, scoring } = allSkills(draft)[at]!;
    return edits.editSkill(draft, id, { scoring: { ...scoring, ...change(scoring) } });
  };

test('a new time counts by place, and a saved one keeps what it has', () => {
  const saved = { name: 'Mile', kind: 'measure', measure: { unit: 's', lowIsBest: true } };
  const { edit, stored } = tryoutOf({ name: 'Dash' }, saved);
  edit(scored((scoring) => withMethod(scoring, 'time')));
  edit(scored(({ measure }) => ({ measure: { ...measure, attempts: 2 } }), 1));
  expect(stored().skills.map(({ measure }) => measure.byPlace)).toEqual([
    true,
    undefined,
    undefined,
  ]);
});

test.each(TEMPLATES)('$sport counts its measures, and says what its ends mean', (template) => {
  const { skills, labels } = editedTryout(template).stored();
  expect(skills.filter(({ skillKind, range }) => skillKind === 'measure' && !range)).toEqual([]);
  expect(labels).toMatchObject({ lowLabel: 'Just starting', highLabel: 'Top of age' });
});

test('bands are typed as times, and a better step must be harder to reach', () => {
  const { edit, open, stored } = tryoutOf({
    name: 'Mile',
    kind: 'measure',
    measure: { unit: 's', lowIsBest: true },
  });
  const on = { min: 1, max: 5, step: 1 };
  const banded = (limits) =>
    scored(({ measure }) => ({ measure: { ...measure, way: 'bands', bands: { on, limits } } }));
  const problem = (bands) => firstProblem(banded(bands)(open()), true)?.message;
  expect(problem({})).toBe('Mile: Give at least one step a limit.');
  expect(problem({ 4: 'soon' })).toContain('Enter a time');
  expect(problem({ 4: '11:30', 3: '10:30' })).toContain('The limit for 4 must be harder');
  edit(banded({ 4: '10:30', 3: '11:30', 2: '' }));
  expect(stored().skills[0]!.measure.bands).toEqual([
    { limit: 630, value: 4 },
    { limit: 690, value: 3 },
  ]);
});

test('bands that were left alone convert with the scale, even as their measure is edited', () => {
  const measure = { bands: [{ limit: 50, value: 5 }] };
  const { edit, stored } = tryoutOf({ name: 'Radar', kind: 'measure', measure });
  edit((draft) => ({
    ...scored((scoring) => ({ measure: { ...scoring.measure, attempts: 2 } }))(draft),
    scale: { ...draft.scale, steps: { ...draft.scale.steps, max: '10' } },
    earlierRatings: 'convert',
  }));
  expect(stored().skills[0]!.measure).toMatchObject({
    attempts: 2,
    bands: [{ limit: 50, value: 10 }],
  });
});

describe('the fastest keep the best step', () => {
  const measure = {
    unit: 's',
    lowIsBest: true,
    bands: [
      { limit: 630, value: 5 },
      { limit: 690, value: 4 },
    ],
  };
  const mile = { name: 'Mile', weight: 1, kind: 'measure', measure };
  const steps = ({ stored }) =>
    stored()
      .skills.find(({ name }) => name === 'Mile')
      .measure.bands.toSorted((a, b) => a.limit - b.limit)
      .map(({ value }) => value);

  test.each(['clear', 'convert'])('when the scale is turned round, with %s', (earlierRatings) => {
    const [edited, patched] = [tryoutOf(mile), tryoutOf(mile)];
    const [before, opened] = [edited.stored(), edited.open()];
    const draft = {
      ...opened,
      scale: { ...opened.scale, lowIsBest: true },
      earlierRatings,
    };
    expect(firstProblem(draft, true)).toBeUndefined();
    const changes = edited.changes(opened, draft);
    edited.apply(changes);
    patched.apply([
      upsert('tryout', { id: patched.tryoutId, lowIsBest: true, confirmScale: earlierRatings }),
    ]);
    expect([edited, patched].map(steps)).toEqual([
      [1, 2],
      [1, 2],
    ]);
    edited.apply(undoOfSave(edited.state, before, changes));
    expect(steps(edited)).toEqual([5, 4]);
  });

  test('when a form is shared, or a new one saved, just after a conversion', () => {
    const { open, newId } = tryoutOf(mile);
    const blank = withForm(blankDraft([], '2027-03-14', newId), formOf(open()), newId);
    const scale = { ...blank.scale, steps: { min: '0', max: '20', step: 1 } };
    const form = formOf({ ...blank, scale, earlierRatings: 'convert' });
    expect(steps(editedTryout(form))).toEqual([20, 15]);
  });

  test('when their form is added to a tryout of another scale', () => {
    const tryout = editedTryout({
      scale: { min: 0, max: 20, step: 1 },
      events: [{ name: 'Games', skills: [{ name: 'Effort' }] }],
    });
    const form = {
      scale: { min: 1, max: 5, step: 1 },
      events: [{ name: 'Track', skills: [mile] }],
    };
    tryout.edit((draft) => withFormAdded(draft, form, tryout.newId));
    expect(steps(tryout)).toEqual([20, 15]);
  });
});

test('an offline coach’s choice never becomes another word', () => {
  const ids = new IdMaker({
    now: () => 1_800_000_000_000,
    randomBytes: (count) => new Uint8Array(count),
  });
  const { edit, rateOffline, words, stored, newId } = tryoutOf({
    name: 'Throws',
    kind: 'choice',
    choices: HANDS,
  });
  const adding = (label) =>
    scored(() => ({ choices: [...HANDS, { value: freshChoiceValue(ids.next()), label }] }));
  edit(adding('Both'));
  const both = rateOffline(stored().skills[0]!.choices[2]!.value);
  const left = rateOffline(1);
  edit(adding('Neither'));
  both();
  expect(words()).toEqual([]);

  const [model] = allSkills(withForm(blankDraft([], '', newId), TEMPLATES[0]!, newId)).slice(-1);
  edit((draft) => edits.scoreAs(draft, [stored().skills[0]!.id], model!, newId));
  left();
  expect(words()).toEqual([]);
});

test.each([
  [
    { kind: 'choice', choices: HANDS },
    () => ({ choices: [HANDS[0]] }),
    'Removing “Right” from Throws',
    'Right',
  ],
  [{}, (scoring) => withMethod(scoring, 'time'), 'Making Throws a measure', '2'],
])(
  'an edit of %j that hides an offline rating is told, and can be undone',
  (fields, change, told, word) => {
    const tryout = tryoutOf({ name: 'Throws', ...fields });
    const arrive = tryout.rateOffline(2);
    tryout.edit(scored(change));
    expect(tryout.told()).toEqual([]);
    arrive();
    expect(tryout.told()).toEqual([`${told} hid 1 rating that you were not shown.`]);
    tryout.apply(surprisesIn(tryout.state).map(undoing));
    expect([tryout.words(), tryout.told()]).toEqual([[word], []]);
  },
);

test('60 mph cannot be scored as a time, and Undo takes back a changed measure', () => {
  const measured = (name, unit) => ({ name, kind: 'measure', measure: { unit } });
  const tryout = tryoutOf(measured('Radar', 'mph'), measured('Dash', 's'));
  tryout.rate('Radar', [60]);
  const [before, opened] = [tryout.stored(), tryout.open()];
  const [radar, dash] = allSkills(opened);
  expect(edits.canScoreAs(radar!, dash!)).toBe(false);

  const changes = tryout.changes(opened, edits.scoreAs(opened, [radar!.id], dash!, tryout.newId));
  tryout.apply(changes);
  expect(savedWords(before, changes)).toBe('Measure changed');
  tryout.apply(undoOfSave(tryout.state, before, changes));
  expect(tryout.words()).toEqual(['60 mph']);
});

test('with “Lowest is best”, A stays best, keeps its ratings, and its chip says so', () => {
  const { edit, rate, words, stored } = tryoutOf({ name: 'Serve' });
  const chips = () => scaleChips(stored().scale, stored().labels);
  edit((draft) => ({ ...draft, scale: withWordPreset(draft.scale, WORD_PRESETS['A, B, C']!) }));
  expect(chips().at(-1)).toEqual({ value: 3, label: 'A', word: 'Best' });
  rate('Serve', [3, 1]);
  edit((draft) => ({ ...draft, scale: { ...draft.scale, lowIsBest: true } }));
  expect(chips()).toEqual([
    { value: 1, label: 'A', word: 'Best' },
    { value: 2, label: 'B' },
    { value: 3, label: 'C' },
  ]);
  expect(words()).toEqual(['A', 'C']);
});

test('a change to “Yes or no” and back is put in those words, and keeps the meaning', () => {
  const { edit, rate, words, open, state } = tryoutOf({ name: 'Serve' });
  rate('Serve', [1, 5]);
  const [opened, yesNo] = [open(), scored(() => ({ method: 'yesNo' }))];
  const [{ to, toWords }] = rescalesOf(state, { opened, draft: yesNo(opened) });
  expect(scaleName(to, toWords)).toBe('No / Yes');
  edit(yesNo);
  expect(words()).toEqual(['No', 'Yes']);
  edit(
    scored(({ scale }) => ({
      method: 'outOf',
      scale: { ...scale, steps: { ...scale.steps, max: '10' } },
    })),
  );
  expect(words()).toEqual(['0', '10']);
});

test('one skill keeps its numbers while another converts', () => {
  const own = { scale: { min: 0, max: 5, step: 1 } };
  const { edit, rate, words, state } = tryoutOf(
    { name: 'Serve', ...own },
    { name: 'Pass', ...own },
  );
  rate('Serve', [4]);
  rate('Pass', [4]);
  const toTen = ({ scale }) => ({ scale: { ...scale, steps: { ...scale.steps, max: '10' } } });
  edit((opened) => {
    const draft = scored(toTen, 1)(scored(toTen)(opened));
    const [serve, pass] = rescalesOf(state, { opened, draft });
    return withChoice(withChoice(draft, serve!, 'clear'), pass!, 'convert');
  });
  expect(words()).toEqual(['4', '8']);
});

test('undoing a paste keeps a weight that was edited since', () => {
  const { open, newId } = tryoutOf({ name: 'Serve' });
  const events = ['Drills', 'Fitness'].map((name) => ({
    name,
    skills: [{ name: 'Jump', weight: 1 }],
  }));
  const before = open();
  const after = withFormAdded(before, { events }, newId);
  const weighed = (draft) => edits.editSkill(draft, allSkills(before)[0]!.id, { weight: '3' });
  expect(withoutAdded(weighed(after), before, after)).toEqual(weighed(before));
});

test('an event that is deleted with a skill just moved into it comes back with all 3 ratings', () => {
  const { open, rate, apply, changes, state, words } = tryoutOf({ name: 'Serve' });
  rate('Serve', [1, 2]);
  rate('Effort', [3]);
  const opened = open();
  const [drills, games] = opened.events;
  const draft = edits.moveSkillToEvent(
    opened,
    { eventId: drills!.id, skillId: drills!.skills[0]!.id },
    games!.id,
  );
  expect(deletedWith({ opened, draft }, games!.id).get(games!.id)).toHaveLength(2);
  apply(changes(opened, removed({ opened, draft }, games!.id)));
  expect(ratingsUnder(state, state.get('event', games!.id)!)).toBe(3);
  apply([upsert('event', { id: games!.id, restore: true })]);
  expect(words()).toHaveLength(3);
});

test('restoring a skill whose name has been taken asks, and gives it a name of its own', () => {
  const { edit, apply, state, stored, newId } = tryoutOf({ name: 'Serve' });
  const [{ id, eventId }] = stored().skills;
  const asked = () => namesakeOf(state, state.get('skill', id)!);
  edit((opened) => removed({ opened, draft: opened }, id));
  expect(asked()).toBeUndefined();
  edit((draft) => edits.typeNextSkill(draft, eventId, 'serve', newId));
  expect(asked()!.message).toContain('comes back as “Serve (restored)”');
  apply([upsert('skill', { id, restore: true }), ...asked()!.changes]);
  expect(stored().skills.map(({ name }) => name)).toEqual(['Serve (restored)', 'serve', 'Effort']);
});
