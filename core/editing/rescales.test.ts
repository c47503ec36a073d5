import { editedTryout } from '@/tests/support/editedTryout';
import { editSkill } from './edits';
import { formOf } from './forms';
import { outlookOf, rescalesOf, undoableOf, undoOf } from './rescales';
import { scaleOf, withPreset, withWordPreset, withWords, WORD_PRESETS } from './scaleDraft';

const GOOD = { value: 4, label: 'Good' };
const FORM = {
  scale: { min: 1, max: 5, step: 1 },
  stepLabels: [GOOD],
  events: [
    {
      name: 'Hitting',
      skills: [{ name: 'Contact', rubric: [{ from: 4, to: 5, text: 'Barrels it' }] }],
    },
  ],
};

const upTo = (scale, max) => ({ ...scale, steps: { ...scale.steps, max: `${max}` } });
const rescaled =
  (max, earlierRatings = 'undo') =>
  (draft) => ({ ...draft, earlierRatings, scale: upTo(draft.scale, max) });
const worded = (value, text) => (draft) => ({
  ...draft,
  scale: withWords(draft.scale, { ...draft, scale: scaleOf(draft.scale) }, value, text),
});
/** Gives Contact a scale of its own or, without `max`, the tryout's. */
const ownScale = (max?) => (draft) => {
  const [{ id, scoring }] = draft.events[0].skills;
  const own = max ? { method: 'own', scale: upTo(scoring.scale, max) } : { method: 'tryout' };
  return editSkill(draft, id, { scoring: { ...scoring, ...own } });
};

function rated(values) {
  const tryout = editedTryout(FORM);
  tryout.rate('Contact', values);
  return { ...tryout, values: () => tryout.ratings().map(({ value }) => value) };
}

test.each([
  ['the tryout’s scale', rescaled(3), rescaled(5)],
  [
    'a scale of letters',
    (draft) => ({
      ...draft,
      earlierRatings: 'clear',
      scale: withWordPreset(draft.scale, WORD_PRESETS['A, B, C']),
    }),
    (draft) => ({ ...draft, scale: withPreset(draft.scale, FORM.scale) }),
  ],
  ['a skill’s scale', ownScale(3), ownScale()],
])('1–5 → 1–3 → 1–5 on %s brings back all 100 ratings, and the words', (_, there, back) => {
  const hundred = Array.from({ length: 100 }, (_one, at) => 1 + (at % 5));
  const { edit, values, open, state } = rated(hundred);
  const form = formOf(open());
  edit(there);
  expect(values()).toHaveLength(60);

  const opened = open();
  const rescales = rescalesOf(state, { opened, draft: back(opened) });
  expect(outlookOf(state, rescales, 'undo')).toMatchObject({ returned: 40, cleared: 0 });
  edit(back);
  expect(values()).toEqual(hundred);
  expect(formOf(open())).toEqual(form);
});

test('an undo counts the later ratings that it clears, and can itself be undone', () => {
  const { edit, rate, values, state, stored, apply } = rated([4]);
  edit(rescaled(10));
  rate('Contact', [3, 9]);
  const undo = () => undoOf(state, stored().tryout, undoableOf(state, stored().tryout).at(-1)!);
  expect(undo().cleared).toBe(1);
  apply([undo().change]);
  expect(values()).toEqual([4, 3]);
  apply([undo().change]);
  expect(values()).toEqual([4, 3, 9]);
});

test('converting moves words and rubrics with the ratings, also beside a word just typed', () => {
  const { edit, values, open } = rated([4]);
  const change = (draft) => rescaled(10, 'convert')(worded(5, 'Par')(rescaled(10)(draft)));
  const preview = formOf(change(open()));
  edit(change);
  expect(values()).toEqual([8]);
  expect(preview.stepLabels).toEqual([
    { value: 5, label: 'Par' },
    { value: 8, label: 'Good' },
  ]);
  expect(preview.events[0].skills[0].rubric).toEqual([{ from: 8, to: 10, text: 'Barrels it' }]);
  expect(formOf(open())).toEqual(preview);
});

test('converting to “lowest is best” turns the ratings and the labels, and so does its undo', () => {
  const { edit, values, stored } = rated([5]);
  const turned = (lowIsBest, earlierRatings) => (draft) => ({
    ...draft,
    earlierRatings,
    scale: { ...draft.scale, lowIsBest },
  });
  edit(worded(5, 'Elite'));
  const { labels } = stored();
  edit(turned(true, 'convert'));
  expect([values(), stored().labels]).toEqual([
    [1],
    { lowLabel: 'Elite', stepLabels: [{ value: 2, label: 'Good' }] },
  ]);
  edit(turned(false, 'undo'));
  expect([values(), stored().labels]).toEqual([[5], labels]);
});

test('a skill that leaves or joins the tryout’s scale as it changes is carried once', () => {
  const { edit, values } = rated([5]);
  edit((draft) => ownScale(8)(rescaled(3)(draft)));
  expect(values()).toEqual([5]);
  edit((draft) => ownScale()(rescaled(6)(draft)));
  expect(values()).toEqual([5]);
});

describe('while the editor is open and another device saves', () => {
  test('untouched fields follow, and saving sends none of them', () => {
    const { edit, open, follow, changes } = rated([4]);
    const opened = open();
    const draft = { ...opened, name: 'Mine' };
    edit((theirs) => worded(2, 'Fair')(rescaled(10)(theirs)));
    expect(formOf(follow(opened, draft).draft)).toMatchObject({
      scale: { max: 10 },
      stepLabels: [{ value: 2, label: 'Fair' }, GOOD],
    });
    expect(changes(opened, draft).map(({ payload }) => payload)).toEqual([
      { id: opened.id, name: 'Mine' },
    ]);
  });

  test('each keeps the word that they typed, and mine go along with their conversion', () => {
    const { edit, open, apply, changes, stored } = rated([4]);
    const opened = open();
    edit((theirs) => rescaled(10, 'convert')(worded(2, 'Fair')(theirs)));
    apply(changes(opened, worded(4, 'Strong')(opened)));
    expect(stored().labels.stepLabels).toEqual([
      { value: 3, label: 'Fair' },
      { value: 8, label: 'Strong' },
    ]);
  });
});
