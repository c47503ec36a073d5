import { fold, foldMarks } from './fold';

test.each([
  ['  JOSÉ \u00a0 Peña\t', 'jose pena'],
  ['Jose\u0301', 'jose'],
  ['O’Brien', "o'brien"],
  ['Łukasz Sørensen-Weiß', 'lukasz sorensen-weiss'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['Mi\u200bna', 'mina'],
  ['王小明', '王小明'],
])('%j folds to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test.each([
  ['Spring – U10', 'spring - u10', true],
  ['Spring—U10', 'Spring--U10', true],
  ['The “Owls”', 'the "owls"', true],
  ['„Eulen“ «A»', '"Eulen" "A"', true],
  ['12″ softball', '12" softball', true],
  ['Spring – U10', 'Spring U10', false],
])('%j, typed as %j, is the same: %s', (name, typed, isSame) => {
  expect(foldMarks(name) === foldMarks(typed)).toBe(isSame);
});
