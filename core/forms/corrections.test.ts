import { correct, likeLines } from './corrections';
import { readForm } from './readForm';

const namesIn = ({ form }) =>
  form.events
    .map(({ name, skills }) => `${name}: ${skills.map((skill) => skill.name).join(', ')}`)
    .join(' | ');
const skillsIn = ({ form }) => form.events.flatMap(({ skills }) => skills);

/** Corrects the line that starts so and, with `ALIKE`, takes the offer for the lines like it. */
const ALIKE = true;
function corrected(text, ...corrections) {
  return corrections.reduce((reading, [start, correction, isForAll]) => {
    const at = reading.lines.findIndex((line) => line.text.startsWith(start));
    const others = isForAll ? likeLines(reading.lines, at, correction) : [];
    return correct(reading, [at, ...others], correction);
  }, readForm(text));
}

test.each(
  Object.entries({
    'lines that all look alike': [
      'Hitting\nContact\nPower\nFielding\nGrounders\nFly balls',
      ['Hitting', { part: 'event' }],
      ['Fielding', { part: 'event' }],
    ],
    'lists in a line': [
      'Hitting: Contact, Power, etc.\nFielding: Grounders; and Fly balls.',
      ['Hitting', { split: 'list' }, ALIKE],
    ],
    'lists in a description': [
      '1. Hitting:\nContact, Power, etc, etc.\n2. Fielding:\nGrounders, Fly balls, etc, etc.',
      ['Contact', { split: 'list' }, ALIKE],
    ],
    'repeated events': [
      'Hitting - Contact\nHitting - Power\nFielding - Grounders\nFielding - Fly balls',
      ['Hitting', { split: 'eventAndSkill' }, ALIKE],
    ],
    'two skills in a line, and one in two': [
      'Hitting\n- Contact Power\nFielding\n- Grounders\n- Fly\n- balls',
      ['Contact', { split: 1 }],
      ['balls', { action: 'join' }],
    ],
    'a page around the form': [
      'Bring\n- Water\nHitting\n- Contact\n- Power\nFielding\n- Grounders\n- Fly balls\nParking\n- Lot B',
      ['Water', { action: 'leaveOutAbove' }],
      ['Parking', { action: 'leaveOutBelow' }],
    ],
    'a column for each event': [
      'Hitting\tFielding\nContact\tGrounders\nPower\tFly balls',
      ['Power', { action: 'downColumns' }],
    ],
    'a column with an unknown heading': [
      'Skill\tMax\tWhere\nContact\t5\tHitting\nPower\t5\tHitting\nGrounders\t5\tFielding\nFly balls\t5\tFielding',
      ['Where', { part: 'event' }],
    ],
    'one cell to a line, some of them empty': [
      'Event\nSkill\nHitting\nContact\n\nPower\nFielding\nGrounders\n\nFly balls',
      ['Event', { width: 2 }],
    ],
  }),
)('corrects %s', (_, [text, ...corrections]) => {
  const names = 'Hitting: Contact, Power | Fielding: Grounders, Fly balls';
  expect(namesIn(readForm(text))).not.toBe(names);
  expect(namesIn(corrected(text, ...corrections))).toBe(names);
});

test('headings become the skills, of equal weight, and their lists describe them', () => {
  const reading = corrected(
    'Skating\n- Stride\n- Stops\n- Turns\nPassing\n- Aim',
    ['Stride', { part: 'description' }, ALIKE],
    ['Skating', { part: 'skill' }, ALIKE],
  );
  expect(skillsIn(reading)).toEqual([
    { name: 'Skating', weight: 1, guidance: 'Stride\nStops\nTurns' },
    { name: 'Passing', weight: 1, guidance: 'Aim' },
  ]);
});

test('a folded rubric gives the scale, and keeps the line above it as it was', () => {
  const cells = ['Skill', 'Poor (1)', 'Fair (2)', 'Good (3)', 'Sit-ups', '5', '10', '20+'];
  const reading = corrected(['Eagles tryout', ...cells].join('\n\n'), ['Skill', { width: 4 }]);
  expect(reading.form.scale).toEqual({ min: 1, max: 3, step: 1 });
  expect(skillsIn(reading)).toMatchObject([
    { name: 'Sit-ups', rubric: [{ text: '5' }, { text: '10' }, { text: '20+' }] },
  ]);
  expect(reading.lines.flatMap(({ leftOut }) => leftOut)).toEqual(['Eagles', 'tryout']);
});

test('steps with no numbers count up from the worst', () => {
  const reading = corrected('Serve\n- Excellent toss\n- Fair toss\n- Poor toss', [
    'Excellent',
    { part: 'step' },
    ALIKE,
  ]);
  expect(skillsIn(reading)[0].rubric.map(({ from, text }) => `${from} ${text}`)).toEqual([
    '1 Poor toss',
    '2 Fair toss',
    '3 Excellent toss',
  ]);
});

test('bare numbers become points, and a name parts from its description', () => {
  const points = corrected('Jumps 10\nChant 5', ['Jumps', { split: 'points' }, ALIKE]);
  expect(points.form.total).toBe(true);
  expect(skillsIn(points).map(({ scale }) => scale.max)).toEqual([10, 5]);
  const described = corrected('1. Work Ethic Never stops running.\n2. Speed Wins most races.', [
    'Work',
    { split: 'description' },
    ALIKE,
  ]);
  expect(skillsIn(described).map(({ name, guidance }) => [name, guidance])).toEqual([
    ['Work Ethic', 'Never stops running.'],
    ['Speed', 'Wins most races.'],
  ]);
});

test('a number that was taken for numbering is shown as left out, and can be kept', () => {
  const text = '1 Ball dribble\n2 Ball dribble';
  expect(readForm(text).lines.map(({ leftOut }) => leftOut)).toEqual([['1'], ['2']]);
  expect(namesIn(corrected(text, ['Ball', { action: 'keepNumber' }, ALIKE]))).toBe(
    'Skills: 1 Ball dribble, 2 Ball dribble',
  );
});

test('the offer is for lines of the same look and part, and the earlier reading stays as it was', () => {
  const reading = readForm('Hitting\n- Contact\n  * Early\n- Power\nRunning\n- Speed');
  const before = structuredClone(reading);
  const texts = likeLines(reading.lines, 3, { part: 'leftOut' }).map(
    (at) => reading.lines[at].text,
  );
  expect(texts).toEqual(['Speed']);
  correct(reading, [3], { width: 2 });
  correct(reading, [3], { part: 'event' });
  expect(reading).toEqual(before);
});

test.each([
  'Skill\tMax\nContact\t5\nPower\t10',
  'Max\tSkill\n5\tContact\n10\tPower',
  'Contact (5)\nPower\n10 pts\nDrives the ball to the gaps.\n1 = Weak\n10 = Strong',
])('a skill that is left out takes its points, description and steps with it, %#', (text) => {
  expect(skillsIn(corrected(text, ['Power', { part: 'leftOut' }]))).toEqual([
    { name: 'Contact', weight: 1, scale: { min: 0, max: 5, step: 1 } },
  ]);
});

test('a column of skills that is left out hands the other cells to the events', () => {
  const text = 'Event\tSkill\tMax\nHitting\tTee\t5\nRunning\tBases\t10';
  const reading = corrected(text, ['Skill', { part: 'leftOut' }]);
  expect(skillsIn(reading).map(({ name, scale }) => `${name} ${scale.max}`)).toEqual([
    'Hitting 5',
    'Running 10',
  ]);
});

test('what the owner left out stays out of a table that is folded or read down', () => {
  const reading = corrected(
    'Skill\nMax\nContact\n5\nTurn over\nPower\n10\nParking\nLot B',
    ['Turn', { part: 'leftOut' }],
    ['Parking', { action: 'leaveOutBelow' }],
    ['Skill', { width: 2 }],
  );
  expect(skillsIn(reading).map(({ name, scale }) => `${name} ${scale.max}`)).toEqual([
    'Contact 5',
    'Power 10',
  ]);
  expect(reading.lines.flatMap(({ leftOut }) => leftOut).join(' ')).toBe('Turn over Parking Lot B');
  const lists = corrected(
    'Hitting\tFielding\nContact\tGrounders\nParking\tLot B',
    ['Parking', { action: 'leaveOutBelow' }],
    ['Contact', { action: 'downColumns' }],
  );
  expect(namesIn(lists)).toBe('Hitting: Contact | Fielding: Grounders');
});
