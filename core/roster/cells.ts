/** Spreadsheets keep a value as text with `="007"` or `'007`, and exports guard formulas alike. */
const KEPT_AS_TEXT = /^="(.*)"$|^'([\d=+@-].*)$/s;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const NO_VALUE = /^([-–—?.]+|#?n\/a|n\.a\.|tb[ad]|\\N|#(ref|value)!)$/i;
/** These can be somebody's name. */
const NO_VALUE_WORD = /^(na|nan|none|null|unknown|unassigned)$/i;

function unwrapped(cell: string): string {
  return cell.replace(KEPT_AS_TEXT, '$1$2').replace(INVISIBLE, '').normalize().trim();
}

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function nameIn(cell: string): string {
  const name = oneLine(unwrapped(cell));
  return NO_VALUE.test(name) ? '' : name;
}

/** A placeholder such as "N/A" is empty: as a bib it would make its rows duplicates. */
export function valueIn(cell: string): string {
  const value = nameIn(cell);
  return NO_VALUE_WORD.test(value) ? '' : value;
}

/** "#7" and a number format's "7.0" are bib 7. Leading zeros stay. */
export function bibIn(cell: string): string {
  return valueIn(cell)
    .replace(/^# ?/, '')
    .replace(/^(\d+)[.,]0+$/, '$1');
}

export function notesIn(cell: string): string {
  return valueIn(cell) === '' ? '' : unwrapped(cell);
}
