import { enteredText, skillText, subjectText } from './describe';

const entry = (entity, op, payload, label = {}) => ({ change: { entity, op, payload }, label });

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
])('%s %s %j reads “%s”', (entity, op, payload, words) => {
  expect(enteredText(entry(entity, op, payload))).toBe(words);
});

test('a change is named as the coach saw it, or by what is left after leaving the league', () => {
  const rating = (label) => entry('rating', 'upsert', { value: 4 }, label);
  expect(subjectText(rating({ bib: '7', name: 'Mina Okoro' }))).toBe('Mina Okoro');
  expect(subjectText(rating({ bib: '7' }))).toBe('Bib 7');
  expect(subjectText(rating({}))).toBe('Unnamed athlete');
  expect(skillText(rating({ skill: 'Sprint 40m' }))).toBe('Sprint 40m');
});
