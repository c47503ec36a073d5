import { randomUUID } from 'node:crypto';
import { LIMITS } from '../limits';
import { parseDecimal } from './decimal';
import { blankDraft, newEvent } from './draft';
import { addEvent, duplicateEvent, typeNextSkill } from './edits';
import { firstProblem } from './problems';
import { withWords, wordsFor } from './scaleDraft';
import { rescaleOutlook } from './stakes';
import { shareText } from './weights';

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

test('copies of an event can be saved as they are, even with the longest name', () => {
  const original = event('x'.repeat(LIMITS.name), 'Speed');
  const once = duplicateEvent(draftWith(original), original, randomUUID);
  expect(firstProblem(duplicateEvent(once, original, randomUUID), true)).toBeUndefined();
});

test.each([
  ['Event name is required.', [event(' ', 'Speed')]],
  ['Skill name is required.', [event('Running', '')]],
  ['Skill name can have at most 60', [event('Running', 'x'.repeat(61))]],
  ['Weight must be a number from 0 to 100.', [event('Running', { name: 'Speed', weight: 'two' })]],
  ['Two skills are named “vélocité”', [event('Running', 'Velocite', 'vélocité')]],
  ['Two events are named “running”', [event('Running', 'Speed'), event('running ')]],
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
  const scale = withWords({ ...blank.scale, stepLabels: { 5: 'Left over' } }, 5, 'Elite');
  expect([scale.highLabel, scale.stepLabels, wordsFor(scale, 5)]).toEqual(['Elite', {}, 'Elite']);
});

test('kept values change meaning with the ends of the scale, not with its step', () => {
  const from = { min: 1, max: 5, step: 1 };
  expect(rescaleOutlook(from, { ...from, step: 0.5 }, [5]).shifted).toBeUndefined();
  expect(rescaleOutlook(from, { min: 2, max: 10, step: 1 }, [1, 1, 5])).toMatchObject({
    ratings: 3,
    fitting: 1,
    shifted: { value: 5, converted: 10 },
  });
});
