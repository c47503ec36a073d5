import fc from 'fast-check';
import { correct, likeLines } from './corrections';
import { readForm } from './readForm';
import { READY_SPLITS } from './splits';

const leftOutOf = (text) =>
  readForm(text).lines.flatMap(({ leftOut }) => (leftOut[0] ? leftOut.join(' ') : []));

test('a page shows every word that the form lacks', () => {
  const page = [
    'Eagles Tryout 2027',
    'Player name: ________  Date: ______',
    'Rate each skill (1 = weak; 5 = strong).',
    'Station 1: Hitting - off the tee',
    '- Contact (best of 3)',
    'Page 1 of 2',
    '- Bat speed (mph)',
    '3 = Quick hands',
  ];
  expect(leftOutOf(page.join('\n'))).toEqual([
    'Eagles Tryout 2027',
    'Player name Date',
    'Rate each skill',
    'Station 1 off the tee',
    'best of 3',
    'Page 1 of 2',
    '3 Quick hands',
  ]);
  expect(leftOutOf('Event,Skill,Weight,Cones\nRun,Speed,heavy,4')).toEqual(['Cones', 'heavy', '4']);
});

// In a template, each W becomes a word and each N a number that stands nowhere else in the text.
const LINES = [
  ...['W', 'W W', 'W:', '  W', '    W W', '- W', '1. W', 'a) W', 'Station 2: W', '__ W __ W', ''],
  ...['W W W W W.', '(W W W', 'W W)', 'W: W, W, W.', 'W - W W W', 'W (W W W W)', 'W (W)'],
  ...['W (10)', 'W (seconds) x2', 'W 40%', 'W 1 2 3 4 5', 'W: Y/N', 'Throws: W / W', 'W (W one)'],
  ...['N Mile W', 'N point', 'W N', 'W (1 = W, 5 = W)', '1 = W', '2 = W W', '2 = W', '9-10: W W'],
  ...['0 W W W W.', '1 W W W W.', 'Scale: 1-4 W', 'Rate W 1 (W) to 5 (W).', 'Total W', 'Name: W'],
];
const HEADERS = [
  ['Event', 'Skill', 'Weight', 'Max'],
  ['Skill', 'W (1)', 'W (2)', 'Best (3)'],
  ['', '1', '2', '2', 'Score'],
  ['Name', 'W', 'W: W'],
  [],
];
const cell = fc.constantFrom('W', 'W W', 'W W W W W.', 'N W', 'W (W)', 'N+', '', '5', 'Total');
const template = fc.oneof(
  fc.array(fc.constantFrom(...LINES), { maxLength: 12 }).map((lines) => lines.join('\n')),
  fc
    .tuple(
      fc.constantFrom(...HEADERS),
      fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 5 }),
      fc.constantFrom('\t', ',', ' | '),
    )
    .map(([header, rows, between]) => [header, ...rows].map((row) => row.join(between)).join('\n')),
);
const PARTS = 'event group skill description step scoring weight key total leftOut'.split(' ');
const ACTIONS = ['join', 'keepNumber', 'leaveOutAbove', 'leaveOutBelow', 'downColumns'];
const correction = fc.constantFrom(
  ...PARTS.map((part) => ({ part })),
  ...ACTIONS.map((action) => ({ action })),
  ...[...READY_SPLITS, 1, 2].map((split) => ({ split })),
  ...[2, 3].map((width) => ({ width })),
);

test('every pasted word is in the form or shown as left out, whatever is corrected', () => {
  const corrections = fc.array(fc.tuple(fc.nat(), correction, fc.boolean()), { maxLength: 4 });
  const property = fc.property(template, corrections, (shape, made) => {
    const words = [];
    const text = shape.replace(/\b[WN]\b/g, (kind) => {
      const letters = String(words.length).replace(/\d/g, (digit) => 'bcdfghjklm'[digit]);
      words.push(kind === 'W' ? `Zu${letters}z` : `${words.length + 11}.25`);
      return words.at(-1);
    });
    let reading = readForm(text);
    for (const [place, change, isForAll] of reading.lines[0] ? made : []) {
      const at = place % reading.lines.length;
      const others = isForAll ? likeLines(reading.lines, at, change) : [];
      reading = correct(reading, [at, ...others], change);
    }
    // The heading of a column that holds no steps is shown as that column's name.
    const shown = reading.lines.map(({ leftOut, isHeading, part, text: heading }) =>
      isHeading && part !== 'step' ? heading : leftOut,
    );
    const found = JSON.stringify([reading.form, shown]);
    expect(words.filter((word) => !found.includes(word))).toEqual([]);
  });
  fc.assert(property, { seed: 23, numRuns: 600 });
});
