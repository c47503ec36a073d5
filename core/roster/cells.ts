/** Spreadsheets keep a value as text with `="007"` or `'007`, and exports guard formulas alike. */
const KEPT_AS_TEXT = /^="(.*)"$|^'([\d=+@-].*)$/s;
const PLAIN = /^(\w[ -~]*)?$/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const NO_VALUE = /^([-–—?.]+|#?n\/a|n\.a\.|tb[ad]|\\N|#[a-z/0]+[!?])$/i;
/** These can be somebody's name. */
const NO_VALUE_WORD = /^(na|nan|none|null|unknown|unassigned)$/i;

function unwrapped(cell: string): string {
  if (PLAIN.test(cell)) return cell;
  return cell.replace(KEPT_AS_TEXT, '$1$2').replace(INVISIBLE, '').normalize().trim();
}

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Gives 1021 for what a spreadsheet can make of it: 1021.0, 1,021, 1 021 or 1.021E+03. */
export function withoutNumberFormat(value: string): string {
  const text = PLAIN.test(value) ? value : value.normalize('NFKC');
  if (/^\d(\.\d+)?e\+0\d$/i.test(text)) return String(Number(text));
  const [, thousands = '', rest] =
    /^(?:([1-9]\d?)[,.'’ ](?=\d{3}))?(\d+)(?:[.,]0+)?$/.exec(text) ?? [];
  return rest ? thousands + rest : text;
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

/** "#7" is bib 7, or "Red 7" with a colour. Leading zeros stay. */
export function bibIn(cell: string, colorCell: string): string {
  const [bib, color] = [withoutNumberFormat(valueIn(cell).replace(/^# ?/, '')), valueIn(colorCell)];
  return !bib || bib.toLowerCase().startsWith(color.toLowerCase()) ? bib : `${color} ${bib}`;
}

export function notesIn(cell: string): string {
  return valueIn(cell) === '' ? '' : unwrapped(cell);
}
