import { fold } from './fold';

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
