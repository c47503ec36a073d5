/** ASCII that some file system or file address gives a meaning, and controls. */
const RESERVED = /[^\w &'()+,\-\u00a1-\uffff]/g;
/** Marks that hide or reverse text, and characters that are not text. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufff0-\uffff]/g;
const HALF_A_CHARACTER = /^[\ud800-\udfff]$/;

/** A name has at most 255 bytes. Two parts leave room for the date and a browser's suffixes. */
const PART_BYTES = 100;

function namePart(text: string, fallback: string): string {
  const plain = text.normalize().replace(INVISIBLE, '').replace(RESERVED, ' ');
  const encoder = new TextEncoder();
  let part = '';
  for (const character of plain.replace(/\s+/g, ' ').replace(/^[ +-]+/, '')) {
    if (HALF_A_CHARACTER.test(character)) continue;
    if (encoder.encode(part + character).length > PART_BYTES) break;
    part += character;
  }
  return part.trim() || fallback;
}

/** `<league>-<tryout>-<date>.csv`, safe on any system whatever the two are called. */
export function exportFileName(league: string, tryout: { name: string; date: string }): string {
  return `${namePart(league, 'League')}-${namePart(tryout.name, 'Tryout')}-${tryout.date}.csv`;
}

export function formFileName(tryoutName: string): string {
  return `${namePart(tryoutName, 'Tryout')}-form.csv`;
}
