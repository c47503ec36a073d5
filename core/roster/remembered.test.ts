import { bytesOf } from '@/tests/rosterText';
import { openRoster, withChoice } from './remembered';

test('columns are remembered for the same headings, in any order or case', () => {
  const first = openRoster(bytesOf('Called,Kin,Notes', 'Mina,Okoro,Peanuts'));
  const mapping = { ...first.mapping, firstName: 0, lastName: 1, notes: null };
  const choices = withChoice([], { ...first, mapping });

  expect(openRoster(bytesOf('NOTES;kin;Called', 'x;Lind;Tess'), choices)).toMatchObject({
    isRemembered: true,
    mapping: { firstName: 2, lastName: 1, notes: null },
  });
  expect(openRoster(bytesOf('Called,Family,Notes', 'A,B,C'), choices).isRemembered).toBe(false);
});

test('the header row that was chosen last is found again', () => {
  const bytes = bytesOf('Spring,Girls', 'Called,Kin', 'Mina,Okoro', 'Tess,Lind');
  const wrong = withChoice([], openRoster(bytes, [], 1));
  const choices = withChoice(wrong, openRoster(bytes, wrong, 2));
  expect(openRoster(bytes).table.header.row).toBe(1);
  expect(openRoster(bytes, choices).table.headers).toEqual(['Called', 'Kin']);
});
