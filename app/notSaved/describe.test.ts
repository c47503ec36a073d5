import { enteredText, skillText, subjectText, summaryOf } from './describe';

const queued = (entity, op, payload, label = {}) => ({ change: { entity, op, payload }, label });

test.each([
  ['rating', 'upsert', { value: 0 }, '0'],
  ['rating', 'delete', {}, 'cleared'],
  ['note', 'upsert', { text: 'Quick' }, 'Quick'],
  ['skill', 'delete', {}, 'Delete skill'],
  [
    'athlete',
    'upsert',
    { leagueId: 'l', firstName: 'Mina', lastName: 'Okoro', bib: null },
    'Add athlete: first name “Mina”, last name “Okoro”',
  ],
  ['athlete', 'upsert', { bib: null, birthYear: 2016 }, 'Edit athlete: no bib, birth year “2016”'],
  ['tryout', 'upsert', { status: 'open' }, 'Edit tryout: status “open”'],
  [
    'tryout',
    'upsert',
    { scaleMin: 0, scaleMax: 5, scaleStep: 0.5, eventOrder: [] },
    'Edit tryout: scale 0–5 by halves, order of events',
  ],
  ['skill', 'upsert', { eventId: 'e' }, 'Edit skill: move to another event'],
  ['skill', 'upsert', { restore: true }, 'Restore skill'],
  [
    'skill',
    'upsert',
    { scale: { min: 0, max: 3, step: 1 }, confirmScale: 'convert', rubric: [] },
    'Edit skill: rubric, own scale 0–3, convert the ratings',
  ],
  ['tryout', 'upsert', { undoScale: 's' }, 'Edit tryout: undo the change of scale'],
  ['athlete', 'upsert', { mergedInto: 'a' }, 'Edit athlete: merge into another athlete'],
  ['rating', 'upsert', { attempts: [4.5, 4.4] }, '4.5, 4.4'],
  ['checkIn', 'upsert', { attendance: 'here', bib: '9' }, 'Check-in: here, bib “9”'],
  ['walkUp', 'upsert', { bib: '61', firstName: null }, 'Add walk-up: bib “61”'],
  ['leaveOut', 'delete', { athleteId: 'a' }, 'Count their ratings of one athlete again'],
])('%s %s %j reads “%s”', (entity, op, payload, words) => {
  expect(enteredText(queued(entity, op, payload))).toBe(words);
});

test('a change is named as the coach saw it, or by what is left after leaving the league', () => {
  const rating = (label) => queued('rating', 'upsert', { athleteId: 'a', value: 4 }, label);
  expect(subjectText(rating({ bib: '7', name: 'Mina Okoro' }))).toBe('Mina Okoro');
  expect(subjectText(rating({ bib: '7' }))).toBe('Bib 7');
  expect(subjectText(rating({}))).toBe('Unnamed athlete');
  expect(skillText(rating({ skill: 'Sprint 40m' }))).toBe('Sprint 40m');
});

test('a move and an import are each summed up on one card', () => {
  const skill = 'Sprint';
  const move = [
    queued(
      'rating',
      'upsert',
      { athleteId: 'b' },
      { name: 'José', bib: '12', skill, value: '4.5 s' },
    ),
    queued('rating', 'delete', { athleteId: 'a' }, { name: 'Mina', bib: '7', skill }),
  ];
  expect(summaryOf(move)).toEqual({
    title: 'Move from Mina to José',
    bib: '12',
    lines: ['Sprint: 4.5 s'],
  });
  const imported = Array.from({ length: 500 }, (_, id) =>
    queued('athlete', 'upsert', { id, leagueId: 'l', firstName: 'A' }, { name: 'A B' }),
  );
  const { title, lines } = summaryOf(imported);
  expect([title, lines.length, lines.at(-1)]).toEqual([
    '500 changes that belong together',
    7,
    'and 494 more',
  ]);
});
