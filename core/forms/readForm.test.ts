import fc from 'fast-check';
import { Refusal } from '../protocol/errors';
import { readForm, readFormFile } from './readForm';

const namesIn = (text) =>
  readForm(text)
    .form.events.map(
      ({ name, skills }) => `${name}: ${skills.map((skill) => skill.name).join(', ')}`,
    )
    .join(' | ');
const skillsIn = (text) => readForm(text).form.events.flatMap(({ skills }) => skills);
const upTo = (max, min = 0) => ({ min, max, step: 1 });
const worded = (first, ...labels) =>
  labels.map((label, index) => ({ value: first + index, label }));

test.each(
  Object.entries({
    tabs: 'Hitting\n\tContact\n\tPower\nFielding\n\tGrounders\n\tFly balls',
    'Word bullets':
      'Hitting\r\n\uf0b7\tContact\r\n\uf0b7\tPower\r\nFielding\r\n\uf0b7\tGrounders\r\n\uf0b7\tFly balls',
    'Word numbering':
      '1.\tHitting\na.\tContact\nb.\tPower\n2.\tFielding\na.\tGrounders\nb.\tFly balls',
    'bars around each line':
      '| Hitting |\n| Contact |\n| Power |\n|\nFielding |\nGrounders |\nFly balls |',
    'two bullets': '•\tHitting\no\tContact\no\tPower\n•\tFielding\no\tGrounders\no\tFly balls',
    'Roman numerals': 'I. Hitting\nA. Contact\nB. Power\nII. Fielding\nA. Grounders\nB. Fly balls',
    'legal numbering':
      '1. Hitting\n1.1 Contact\n1.2 Power\n2. Fielding\n2.1 Grounders\n2.2 Fly balls',
    'dashed numbers': '1 - Hitting\nContact\nPower\n2 - Fielding\nGrounders\nFly balls',
    'numbered skills': 'Hitting\n1) Contact\n2) Power\nFielding\n3) Grounders\n4) Fly balls',
    stations: 'Station 1: Hitting\nContact\nPower\nStation 2: Fielding\nGrounders\nFly balls',
    Markdown:
      '# Eagles\n## Hitting\n* Contact\n* Power\n\n## Fielding\n* **Grounders**\n* Fly balls',
    colons: 'Eagles\nHitting:\nContact\nPower\nFielding:\nGrounders\nFly balls',
    'blank lines': 'Eagles\n\nHitting\nContact\nPower\n\nFielding\nGrounders\nFly balls',
    'double spacing': 'Hitting\n\nContact\n\nPower\n\n\nFielding\n\nGrounders\n\nFly balls',
    'steps to circle':
      'Hitting\nContact 1 2 3 4 5\nPower 1 2 3 4 5\nFielding\nGrounders\n1 2 3 4 5\nFly balls\t1\t2\t3\t4\t5',
    'blanks to fill': 'Hitting\nContact: ____\nPower ____\nFielding\nGrounders____ Fly balls ____',
    'blanks in front': 'Hitting\n__ Contact __ Power\nFielding\n____ Grounders\n__ Fly balls',
    'a paragraph under each skill':
      'Hitting\nContact\nFinds the barrel on most swings.\nPower\nDrives it past the infield.\nFielding\nGrounders\nStays low and in front.\nFly balls\nCalls early and catches high.',
    'a table for each event':
      'Hitting\nSkill\tMax\nContact\t5\nPower\t5\nFielding\nSkill\tMax\nGrounders\t5\nFly balls\t5',
    'slashes between cells':
      'Event / Skill\nHitting / Contact\nHitting / Power\nFielding / Grounders\nFielding / Fly balls',
    'bullets on their own lines':
      'Hitting\n•\nContact\n•\nPower\nFielding\n•\nGrounders\n•\nFly balls',
    'points that add up':
      'Hitting (30)\nContact (20)\nPower (10)\nFielding (10)\nGrounders (5)\nFly balls (5)',
    'cells with no header': 'Hitting\tContact\n\tPower\nFielding\tGrounders\n\tFly balls',
    'CSV with no header': 'Hitting,Contact\nHitting,Power\nFielding,Grounders\nFielding,Fly balls',
    'stepped cells': 'Hitting,\n,Contact\n,Power\nFielding,\n,Grounders\n,Fly balls',
    semicolons:
      'sep=;\nEagles;;\n\nSKILL NAME;Station;Score\nContact;Hitting;\nGrounders;Fielding;\nPower;Hitting;\nFly balls;Fielding;',
    'events on their own rows':
      'Category\tSkill\nHitting\n\tContact\n\tPower\nCategory\tSkill\nFielding\n\tGrounders\n\tFly balls',
    'heading rows':
      'Skill\tPoints\nHitting\nContact\t5\nPower\t5\nFielding\nGrounders\t5\nFly balls\t5\nTotal\t20',
    'one filled column':
      'Skill\tScore\nHitting:\t\nContact\t\nPower\t\nFielding:\t\nGrounders\t\nFly balls\t',
    'a Markdown table':
      '| Event | Skill |\n|---|---|\n| Hitting | Contact |\n| | Power |\n| Fielding | Grounders |\n| | Fly balls |',
    'skills across':
      '\t\tHitting\t\tFielding\nPlayer name\t#\tContact\tPower\tGrounders\tFly balls\tTotal\nMina\t7\t3',
    'an export':
      'First name,Last name,Bib,Birth year,Age group,Notes,Hitting: Contact,Hitting: Power,Fielding: Grounders,Fielding: Fly balls,Average',
  }),
)('a form laid out with %s', (_, text) => {
  expect(namesIn(text)).toBe('Hitting: Contact, Power | Fielding: Grounders, Fly balls');
});

test.each([
  [
    'Speed\nAgility\n40-yard dash\n3-Point shot\n1v1',
    'Skills: Speed, Agility, 40-yard dash, 3-Point shot, 1v1',
  ],
  ['Free throws: of ten\nBats: L R Position: P / C', 'Skills: Free throws, Bats, Position'],
  ['Speed, Agility', 'Skills: Speed, Agility'],
  ['Throws: L R\nSpeed ___ Team player ___', 'Skills: Throws, Speed, Team player'],
  ['1 Mile run\n2 Mile run\n1.5 Mile walk', 'Skills: 1 Mile run, 2 Mile run, 1.5 Mile walk'],
  ['Skating: speed, edges, and stops.\nPassing: accuracy, pace.', 'Skills: Skating, Passing'],
  [
    'Passing\n- Moves in line with the ball.\n- Keeps the arms still and straight.',
    'Passing: Moves in line with the ball., Keeps the arms still and straight.',
  ],
  [
    'Puck\n  Passing\n    Forehand\n    Backhand\n  Handling\nSkating\n  Stride',
    'Puck: Passing – Forehand, Passing – Backhand, Handling | Skating: Stride',
  ],
  ['Event: Hitting\nSkill: Contact', 'Hitting: Contact'],
  ['1 - Speed\n2 - Agility', 'Skills: Speed, Agility'],
  ['OFFENSE\nLayups\nIQ\nDEFENSE\nSteals', 'OFFENSE: Layups, IQ | DEFENSE: Steals'],
  ['Hitting\n  Contact\nAttitude', 'Hitting: Contact | Attitude: Attitude'],
  [
    'Skating\n  Stride\nPuck\n  Passing\n    Backhand\n  Shooting\n    Backhand',
    'Skating: Stride | Puck: Passing – Backhand, Shooting – Backhand',
  ],
])('%j', (text, names) => expect(namesIn(text)).toBe(names));

const time = { kind: 'measure', measure: { unit: 's', lowIsBest: true, byPlace: true } };
const hand = { kind: 'choice', choices: worded(1, 'L', 'R', 'Both') };
const yesOrNo = { scale: upTo(1), stepLabels: worded(0, 'No', 'Yes'), wordsOnChips: true };

test.each([
  ['Jump ........ /10', { name: 'Jump', scale: upTo(10) }],
  ['Caught (out of 5)', { name: 'Caught', scale: upTo(5) }],
  ['Arm [1-10] x2', { name: 'Arm', scale: upTo(10, 1), weight: 2 }],
  ['Mile (min)', { name: 'Mile', ...time, measure: { ...time.measure, unit: 'min' } }],
  ['Reach (ft/in)', { name: 'Reach', kind: 'measure', measure: { unit: 'ft' } }],
  ['Dance – 25 points', { name: 'Dance', kind: 'measure', measure: { worst: 0, best: 25 } }],
  ['Home to first: ____ sec', { name: 'Home to first', ...time }],
  ['Sprint (40m) (seconds)', { name: 'Sprint (40m)', ...time }],
  [
    'Throw (mph, best of 3)',
    { name: 'Throw', kind: 'measure', measure: { unit: 'mph', attempts: 3 } },
  ],
  ['Throws: L / R / Both', { name: 'Throws', ...hand }],
  ['Bats (L, R, Both)', { name: 'Bats', ...hand }],
  ['Side ☐ L ☐ R ☐ Both', { name: 'Side', ...hand }],
  ['Can pitch? Y/N', { name: 'Can pitch?', ...yesOrNo }],
  [
    'Effort (A/B/C)',
    { name: 'Effort', scale: upTo(3, 1), stepLabels: worded(1, 'C', 'B', 'A'), wordsOnChips: true },
  ],
  [
    'Contact (5): ﬁnds the barrel, often',
    { name: 'Contact', scale: upTo(5), guidance: 'finds the barrel, often' },
  ],
  [
    'Stance: balanced, with the knees bent and the hands\nheld high',
    { name: 'Stance', guidance: 'balanced, with the knees bent and the hands held high' },
  ],
  [
    'Stance\nKnees are bent and hands are high.',
    { name: 'Stance', guidance: 'Knees are bent and hands are high.' },
  ],
  ...[
    'Crossovers (left/right)',
    'Shuttle 5-10-5',
    'Sprint 40',
    'Passing - Backhand',
    'First touch',
    'Reaction time',
    'Team play',
  ].map((name) => [name, { name }]),
])('the line %j', (line, skill) => {
  expect(skillsIn(`Drills\n- Other skill\n- ${line}`)[1]).toEqual({ weight: 1, ...skill });
});

test.each([
  [
    'Score with 6 as the top and 1 as the bottom.',
    { scale: upTo(6, 1), stepLabels: [...worded(1, 'bottom'), ...worded(6, 'top')] },
  ],
  ['Scale: 1-10', { scale: upTo(10, 1) }],
  [
    '1 = Poor, 2 = Fair, 3 = Good',
    { scale: upTo(3, 1), stepLabels: worded(1, 'Poor', 'Fair', 'Good') },
  ],
  [
    'Rating scale\n3 - Good\n2 - Fair\n1 - Poor',
    { scale: upTo(3, 1), stepLabels: worded(1, 'Poor', 'Fair', 'Good') },
  ],
  [
    'Rate each skill from 1 (excellent) to 2 (weak).',
    { scale: { ...upTo(2, 1), lowIsBest: true }, stepLabels: worded(1, 'excellent', 'weak') },
  ],
  ['Rate 1 to 4, where 1 is best', { scale: { ...upTo(4, 1), lowIsBest: true } }],
  [
    'Key: Exceeds / Meets / Developing',
    {
      scale: upTo(3, 1),
      stepLabels: worded(1, 'Developing', 'Meets', 'Exceeds'),
      wordsOnChips: true,
    },
  ],
])('the key %j, above or below', (key, scale) => {
  const outline = 'Running\n- Speed\n- Turns';
  const { events } = readForm(outline).form;
  for (const text of [`${key}\n\n${outline}`, `${outline}\n\n${key}`]) {
    expect(readForm(text).form).toEqual({ ...scale, events });
  }
});

test('bands under a skill are its rubric, and bands above them all are everyone’s', () => {
  const bands = '9–10: Wins every 1-on-1\n1–8: Loses some';
  const rubric = [
    { from: 1, to: 8, text: 'Loses some' },
    { from: 9, to: 10, text: 'Wins every 1-on-1' },
  ];
  expect(skillsIn(`Game\n- Duels\n${bands}\n- Effort`)).toEqual([
    { name: 'Duels', weight: 1, scale: upTo(10, 1), rubric },
    { name: 'Effort', weight: 1 },
  ]);
  expect(skillsIn(`${bands}\nGame\n- Duels\n- Effort`).map((skill) => skill.rubric)).toEqual([
    rubric,
    rubric,
  ]);
});

test('a rubric’s columns give the scale and its words', () => {
  const rubric = [
    { from: 1, to: 1, text: 'Drops it' },
    { from: 3, to: 3, text: 'Holds it,\nalways' },
  ];
  const form = {
    scale: upTo(3, 1),
    stepLabels: worded(1, 'Developing', 'Meets', 'Exceeds'),
    events: [{ name: 'Skills', skills: [{ name: 'Catch', weight: 1, rubric }] }],
  };
  const row = '\nCatch\t"Holds it,\nalways"\t\tDrops it';
  expect(readForm(`\t3 - Exceeds\t2 - Meets\t1 - Developing${row}`).form).toEqual(form);
  expect(readForm(`Criteria\tExceeds (3)\tMeets (2)\tDeveloping (1)${row}`).form).toEqual(form);
  expect(readForm(`Skill\tExceeds\tMeets\tDeveloping${row}`).form).toEqual({
    ...form,
    wordsOnChips: true,
  });
});

test('a heading gives its share, its points each, and whether it is optional', () => {
  const shares = 'Hitting 60%\nContact\nPower\nRunning (40%)\nSpeed';
  expect(skillsIn(shares).map(({ weight }) => weight)).toEqual([30, 30, 40]);
  expect(readForm('Jumps (10 points each) (optional)\n- Pike').form).toEqual({
    total: true,
    events: [
      { name: 'Jumps', optional: true, skills: [{ name: 'Pike', weight: 1, scale: upTo(10) }] },
    ],
  });
});

test('numbers under no heading are weights when one is too small for points', () => {
  expect(skillsIn('Speed\t2\nAgility\t1,5').map(({ weight }) => weight)).toEqual([2, 1.5]);
  expect(skillsIn('Speed\t10\nAgility\t5').map(({ scale }) => scale.max)).toEqual([10, 5]);
});

test('a rubric keeps plain numbers, and its columns may be called Worst and Best', () => {
  const { form } = readForm(
    'Skill\tWorst (1)\tFair (2)\tGood (3)\tBest (4)\nSit-ups\t5\t10\t15\t20+',
  );
  expect(form).toMatchObject({
    scale: upTo(4, 1),
    stepLabels: worded(1, 'Worst', 'Fair', 'Good', 'Best'),
  });
  expect(form.events[0].skills[0].rubric.map(({ text }) => text)).toEqual(['5', '10', '15', '20+']);
});

test('a row of numbers under a merged event is not taken for another header', () => {
  const table = 'Event,Skill,1,2,3\nDrills,Sit-ups,5,10,15\n,Push-ups,4,8,12';
  expect(namesIn(table)).toBe('Drills: Sit-ups, Push-ups');
});

test('columns give a range, a unit, attempts and choices', () => {
  const table =
    'Skill,Min,Max,Unit,Attempts,Choices\nArm,1,10\nThrow,,,mph,3\nBats,,,,,L / R / Both\nGrit';
  expect(skillsIn(table)).toEqual([
    { name: 'Arm', weight: 1, scale: upTo(10, 1) },
    { name: 'Throw', weight: 1, kind: 'measure', measure: { unit: 'mph', attempts: 3 } },
    { name: 'Bats', weight: 1, ...hand },
    { name: 'Grit', weight: 1 },
  ]);
});

test.each([
  ['Jumps (20)\n- Pike (10)\n- Tuck (5)', ['“Jumps” says 20 points, but the skills add up to 15.']],
  [
    'Jumps (25)\n- Pike\n- Tuck',
    ['“Jumps” says 25 points, but the skills have no points of their own.'],
  ],
  ['Pike (10)\nTuck (5)\nTotal: 100', ['The total says 100 points, but the skills add up to 15.']],
  [
    'Skill\tMax\nPike\t10\nTuck\t5\nTotal\t20',
    ['The total says 20 points, but the skills add up to 15.'],
  ],
  ['Jumps\n- Pike (10)\nTotal: 10\nDance\n- Rhythm (5)\nTotal: 5', []],
  ['Pike (10)\nTuck (10)\nTotal: 20 points (2027)', []],
])('the points of %j', (text, warnings) => expect(readForm(text).warnings).toEqual(warnings));

test('a shared form that was edited shows the cells that it cannot take', () => {
  const { form, lines } = readForm(
    'Event,Skill,Scored as,Weight,Cones\n,,tryout scale\nRun,Speed,rating,heavy,4\n,Turns',
  );
  expect(form.events).toEqual([
    { name: 'Run', skills: ['Speed', 'Turns'].map((name) => ({ name, weight: 1 })) },
  ]);
  const leftOut = lines.filter(({ part }) => part === 'leftOut').map(({ text }) => text);
  expect(leftOut).toEqual(['Weight: heavy', 'Cones: 4']);
});

test.each([
  ['%PDF-1.7', /copy the form/],
  ['PK\x03\x04\0', /copy the form/],
  ['a\n'.repeat(6000), /more than 5000 lines/],
  [' '.repeat(100_000) + 'a', /more than 2000 characters/],
  [`${'a '.repeat(500)}\n`.repeat(101), /more than 100,000 characters/],
  ['a'.repeat(5_000_000), /larger than 4 MB/],
])('refusal %#', (text, message) => {
  expect(() => readFormFile(new TextEncoder().encode(text))).toThrow(message);
});

test('any text gives named skills or a refusal', () => {
  const unit = fc.constantFrom(
    ...'\n\n\n\t,;|"-:=( )15•',
    'Skill',
    'Event',
    'Name',
    'Total',
    'Run',
    ' pts',
    '__',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
      let skills;
      try {
        skills = skillsIn(text);
      } catch (error) {
        return error instanceof Refusal;
      }
      return skills.every(({ name, weight }) => name !== '' && Number.isFinite(weight));
    }),
    { seed: 13, numRuns: 2000 },
  );
});

test.each(['Throws: L R Bats: L R', 'Throws: L / R    Bats: L / R'])(
  '%s is two choices',
  (text) => {
    const choice = { weight: 1, kind: 'choice', choices: worded(1, 'L', 'R') };
    expect(skillsIn(text)).toEqual([
      { name: 'Throws', ...choice },
      { name: 'Bats', ...choice },
    ]);
  },
);

test('lines such as "1 = Misses" are steps, though they count up in words that grade nothing', () => {
  expect(skillsIn('Contact\n1 = Misses\n2 = Fouls off\n3 = Lines it')).toMatchObject([
    { name: 'Contact', rubric: [{ text: 'Misses' }, { text: 'Fouls off' }, { text: 'Lines it' }] },
  ]);
});
