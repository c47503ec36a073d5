import { editedTryout } from '@/tests/support/editedTryout';
import { formCsv } from '../forms/formCsv';
import { readForm } from '../forms/readForm';
import { TEMPLATES } from '../templates/templates';
import { additionWarnings, formOf, formProblem, withFormAdded } from './forms';
import { firstProblem } from './problems';

test.each(TEMPLATES)('$sport is saved, shared and read back as it is', ({ events }) => {
  const { open, changes } = editedTryout({ events });
  const opened = open();
  expect(firstProblem(opened, true)).toBeUndefined();
  expect(readForm(formCsv(formOf(opened))).form.events).toEqual(events);
  expect(changes(opened, open())).toEqual([]);
});

test('a form pasted in mid-tryout adds what is new, on its own scale, and changes nothing else', () => {
  const tryout = editedTryout({
    events: [{ name: 'Hitting', skills: [{ name: 'Contact', weight: 2 }] }],
  });
  tryout.rate('Contact', [4]);
  const { form } = readForm(
    'hitting\n  contact (1-10)\n  Power (1-10)\nRunning\n  Sprint (seconds)',
  );
  tryout.edit((draft) => withFormAdded(draft, form, tryout.newId));
  expect(formOf(tryout.open())).toEqual({
    scale: { min: 1, max: 5, step: 1 },
    events: [
      {
        name: 'Hitting',
        skills: [
          { name: 'Contact', weight: 2 },
          { name: 'Power', weight: 1, scale: { min: 1, max: 10, step: 1 } },
        ],
      },
      {
        name: 'Running',
        skills: [
          {
            name: 'Sprint',
            weight: 1,
            kind: 'measure',
            measure: { unit: 's', lowIsBest: true, byPlace: true },
          },
        ],
      },
    ],
  });
  expect(tryout.ratings()).toHaveLength(1);
});

test.each([
  ['Name: ____', /No skills/],
  ['Event,Skill', /No skills/],
  ['Speed\n'.repeat(301), /at most 50 events and 300 skills/],
  [`Drills\n- Speed\n- ${'long '.repeat(25)}`, /is over 120 characters/],
])('a form that no tryout can take, %#', (text, message) => {
  expect(formProblem(readForm(text).form)).toMatch(message);
});

test('adding a form says what it will not bring', () => {
  const { open } = editedTryout({
    events: [{ name: 'Jumps', skills: [{ name: 'Pike', weight: 1 }] }],
  });
  const { form } = readForm('Jumps\n- pike (10)\n- Tuck (5)');
  expect(additionWarnings(open(), form)).toEqual([
    expect.stringContaining('will not turn Points sheet on'),
    'Adding leaves these skills as the tryout has them: Pike.',
  ]);
  expect(additionWarnings({ ...open(), total: true, events: [] }, form)).toEqual([]);
});
