import { skillFields } from '../fields/schemas';
import { fold } from '../text/fold';
import { TEMPLATES, templatesFor } from './templates';

const areDistinct = (named) => new Set(named.map(({ name }) => fold(name))).size === named.length;

test.each(TEMPLATES)('$sport can be saved as it is', ({ events }) => {
  expect(events.length).toBeGreaterThanOrEqual(3);
  expect(events.length).toBeLessThanOrEqual(6);
  expect(areDistinct(events)).toBe(true);
  for (const { name, optional = false, skills } of events) {
    expect(optional).toBe(/^(Pitching|Goal|Profile)/.test(name));
    expect(areDistinct(skills)).toBe(true);
    for (const skill of skills) {
      expect(skillFields.safeParse(skill).error).toBeUndefined();
      if (skill.kind !== 'choice') expect(skill.guidance).toMatch(/^.{20,70}$/);
      if (!skill.kind) expect(skill.weight).toBe(optional ? 0 : 1);
    }
  }
});

test.each([
  ['Little League baseball', 'Baseball'],
  ['Little League Softball', 'Softball'],
  ['girls softball', 'Softball'],
  ['Hockey', 'Ice hockey'],
  ['fútbol', 'Soccer'],
  ['Fútbol americano', 'Flag football'],
  ['Football (soccer)', 'Soccer'],
  ['Flag', 'Flag football'],
  ['BASKETBALL', 'Basketball'],
  ['Beach volley', 'Volleyball'],
  ['Boys lax', 'Lacrosse'],
])('%s suggests %s first, and still offers every sport', (typed, sport) => {
  const offered = templatesFor(typed);
  expect(offered[0].sport).toBe(sport);
  expect(offered).toHaveLength(8);
});

test.each([null, undefined, '', 'Curling'])('%j keeps the usual order', (typed) => {
  expect(templatesFor(typed)).toEqual(TEMPLATES);
});
