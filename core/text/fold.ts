const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200f]/g;

/** Characters that Unicode does not split into a plain one and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '‘': "'",
  '’': "'",
  ʼ: "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/**
 * Text as it is compared and searched: lower case, without accents, trimmed, and with single
 * spaces. A phone's curly apostrophe equals a keyboard's straight one.
 */
export function fold(text: string): string {
  // Most names, bibs and age groups are one plain word.
  if (/^\w*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(UNSPLIT, (character) => PLAIN[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The same, with every dash and quotation mark as a keyboard types it. A phone makes — of two. */
export function foldMarks(text: string): string {
  return fold(text)
    .replace(/[-\u2010-\u2015\u2212]+/g, '-')
    .replace(/['"«»‹›\u2018-\u201f\u2032]+/g, "'");
}
