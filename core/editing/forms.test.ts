import { editedTryout } from '@/tests/support/editedTryout';
import { formCsv } from '../forms/formCsv';
import { readForm } from '../forms/readForm';
import { TEMPLATES } from '../templates/templates';
import { formOf, withFormAdded } from './forms';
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
          { name: 'Sprint', weight: 1, kind: 'measure', measure: { unit: 's', lowIsBest: true } },
        ],
      },
    ],
  });
  expect(tryout.ratings()).toHaveLength(1);
});
