import { randomUUID } from 'node:crypto';
import { LIMITS } from '../fields/limits';
import { parseDecimal } from './decimal';
import { allSkills, blankDraft, newEvent } from './draft';
import { addEvent, duplicateEvent, typeNextSkill } from './edits';
import { firstProblem } from './problems';
import { withWords, wordsFor, wordsOf } from './scaleDraft';
import { mostShifted } from './rescales';
import { withDirection } from './measureDraft';
import { shareInName, withShare } from './shares';
import { shareText, wholeOf, worthText } from './weights';

const blank = blankDraft([], '2027-03-14', randomUUID);
const event = (name, ...skills) =>
  newEvent(
    { name, skills: skills.map((skill) => (skill.name === undefined ? { name: skill } : skill)) },
    randomUUID,
  );
const draftWith = (...events) => ({ ...blank, events });

test('a number may have a point or a comma, and nothing else', () => {
  expect(['1,5', ' 2.25 ', '.5', '3,', '1e-7'].map(parseDecimal)).toEqual([
    1.5, 2.25, 0.5, 3, 1e-7,
  ]);
  expect(['', '-1', '1,2,3', '0x10', '2 kg', '.'].map(parseDecimal)).toEqual(Array(6).fill(NaN));
});

test('a new tryout takes a number that no other has', () => {
  expect(blankDraft([{ name: 'tryout 2' }], '2027-03-14', randomUUID).name).toBe('Tryout 3');
});

test('a pasted list loses its bullets, numbering and blank lines, but not a name’s own digits', () => {
  const list = '• Stance\r\n\r\n 2) Swing\t\n- Eye\n40 yard dash\n1.5 mile run\n5-10-5 shuttle';
  const [{ skills, next }] = typeNextSkill(blank, blank.events[0].id, list, randomUUID).events;
  expect(skills.map(({ name }) => name)).toEqual([
    'Stance',
    'Swing',
    'Eye',
    '40 yard dash',
    '1.5 mile run',
    '5-10-5 shuttle',
  ]);
  expect(next.name).toBe('');
});

test('the limits are refused in the form, however long the list', () => {
  const full = draftWith(...Array.from({ length: LIMITS.eventsPerTryout }, () => event('Drills')));
  expect(() => addEvent(full, event('More'))).toThrow('at most 50 events');
  expect(() => duplicateEvent(full, full.events[0], randomUUID)).toThrow('at most 50 events');
  const list = 'Drill\n'.repeat(100_000);
  expect(() => typeNextSkill(blank, blank.events[0].id, list, randomUUID)).toThrow(
    'at most 300 skills',
  );
});

test('copies of an event get names of their own, and no name is cut to fit', () => {
  const original = event('Running', 'Speed');
  const once = duplicateEvent(draftWith(original), original, randomUUID);
  expect(firstProblem(duplicateEvent(once, original, randomUUID), true)).toBeUndefined();
  const long = event('x'.repeat(LIMITS.skillName), 'Speed');
  expect(duplicateEvent(draftWith(long), long, randomUUID).events[1].name).toBe(`${long.name} 2`);
});

const speed = (fields) => [event('Running', { name: 'Speed', ...fields })];
const measured = (measure) => speed({ kind: 'measure', measure });
const chosen = (...labels) =>
  speed({ kind: 'choice', choices: labels.map((label, value) => ({ value, label })) });
const scale = (min, max) => ({ min, max, step: 1 });

test.each([
  ['Event name is required.', [event(' ', 'Speed')]],
  ['Skill name is required.', [event('Running', '')]],
  ['Skill name can have at most 120', [event('Running', 'x'.repeat(121))]],
  ['Weight must be a number from 0 to 100.', [event('Running', { name: 'Speed', weight: 'two' })]],
  ['Two skills are named “vélocité”', [event('Running', 'Velocite', 'vélocité')]],
  ['Two events are named “running”', [event('Running', 'Speed'), event('running ')]],
  ['What to look for can have at most 1000', speed({ guidance: 'x'.repeat(1001) })],
  ['text can have at most 500', speed({ rubric: [{ from: 1, to: 2, text: 'x'.repeat(501) }] })],
  [
    'label can have at most 40',
    speed({ scale: scale(1, 3), stepLabels: [{ value: 2, label: 'x'.repeat(41) }] }),
  ],
  ['Speed: 1–25 is 24 steps', speed({ scale: scale(1, 25) })],
  ['Unit can have at most 12', measured({ unit: 'x'.repeat(13) })],
  ['Worst and best must differ.', measured({ worst: 4, best: 4 })],
  ['Add the words to choose from.', chosen()],
  ['A choice is empty.', chosen('Left', ' ')],
  ['“left” is listed twice.', chosen('Left', 'left')],
  ['An open tryout needs at least one skill.', [event('Running')]],
])('Save is held back by: %s', (message, events) => {
  expect(firstProblem(draftWith(...events), true)?.message).toContain(message);
});

test('one skill name may be used in two events', () => {
  const draft = draftWith(event('Passing', 'Accuracy'), event('Shooting', 'Accuracy'));
  expect(firstProblem(draft, true)).toBeUndefined();
});

test('a share is never rounded to nothing or to everything', () => {
  const shares = [0, 1, 100, 299, 300].map((weight) => shareText(weight, 300));
  expect(shares).toEqual(['Not counted', '<1%', '33%', '>99%', '100%']);
});

test('the words of an end step are its label', () => {
  const placing = { scale: scale(1, 5), earlierRatings: 'clear' } as const;
  const words = [{ from: 5, to: 5, text: 'Left over', on: placing.scale }];
  const draft = withWords({ ...blank.scale, words }, placing, 5, 'Elite');
  expect(wordsOf(draft, 'clear')).toEqual({ highLabel: 'Elite' });
  expect(wordsFor(draft, placing, 5)).toBe('Elite');
});

test('kept values change meaning with the ends of the scale, not with its step', () => {
  expect(mostShifted(scale(1, 5), { ...scale(1, 5), step: 0.5 })).toBeUndefined();
  expect(mostShifted(scale(1, 5), scale(2, 10))).toBe(5);
});

test('a points sheet refuses a skill that is better when low, but only if it counts', () => {
  const problem = (events) => firstProblem({ ...blank, total: true, events }, true)?.message;
  expect(problem(measured({ worst: 6, best: 4 }))).toContain('cannot count “Speed”');
  expect(problem(speed({ scale: { ...scale(1, 3), lowIsBest: true } }))).toContain('cannot count');
  expect(problem(measured({ lowIsBest: true }))).toBeUndefined();
});

test('worst and best change places with the direction', () => {
  const { measure } = measured({ unit: 's', worst: 65.3, best: 50 })[0].skills[0].scoring;
  expect(withDirection(measure, false)).toMatchObject({ worst: '50', best: '1:05.3' });
});

describe('typing an event’s share', () => {
  const start = draftWith(
    event('Hitting', 'Contact', { name: 'Power', weight: 2 }),
    event('Fielding', 'Infield', { name: 'Throw', kind: 'measure' }),
    event('Running', 'Speed'),
    event('Hustle', 'Effort'),
  );
  const typed = (...shares) =>
    shares.reduce((draft, share, at) => withShare(draft, draft, start.events[at].id, share), start);
  const sharesOf = (draft) => draft.events.map(({ skills }) => worthText(skills, wholeOf(draft)));
  const weightsOf = (draft) => allSkills(draft).map(({ weight }) => Number(weight));

  test('scales its counted skills in proportion, and no others', () => {
    expect(weightsOf(typed(40))).toEqual([0.6667, 1.333, 1, 1, 1, 1]);
  });

  test('leaves the shares that were typed before', () => {
    expect(sharesOf(typed(40, 30, 20, 10))).toEqual(['40%', '30%', '20%', '10%']);
  });

  test('keeps every weight within its limit, and ignores what is no share', () => {
    expect(sharesOf(typed(99))[0]).toBe('99%');
    expect(Math.max(...weightsOf(typed(99)))).toBe(LIMITS.weight);
    for (const share of [0, 100, NaN]) expect(weightsOf(typed(share))).toEqual(weightsOf(start));
  });

  test('is offered for a name that ends in one', () => {
    expect(shareInName('Hitting 40%')).toEqual({ name: 'Hitting', percent: 40 });
    expect(shareInName('Sprint 40')).toBeUndefined();
  });
});
