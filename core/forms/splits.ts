import type { Line, Part } from './lines';

/** Where to split a line. A number is the position of a word. */
export type Split = 'list' | keyof typeof HALVES | number;

/** Each pattern finds two halves, which then play these parts. */
const HALVES = {
  eventAndSkill: [/^(.+?)(?::\s+|\s+[-–—>]\s+|\t)(.+)$/, 'event', 'skill'],
  // "Work ethic" with no sign before its description, which starts at the last capital.
  description: [/^((?:[A-Z&]\S* )+?)([A-Z][a-z]* [a-z].+)$/, 'skill', 'description'],
  points: [/^(.+) (\d+)[ _]*$/, 'skill', 'scoring'],
} satisfies Record<string, [RegExp, Part, Part]>;

export const READY_SPLITS = ['list', ...Object.keys(HALVES)] as Split[];

function piecesOf({ text, part }: Line, way: Split): [string | undefined, Part][] {
  if (typeof way === 'number') {
    const words = text.split(/\s+/);
    return [words.slice(0, way), words.slice(way)].map((half) => [half.join(' '), part]);
  }
  const [pattern, first, second] = HALVES[way === 'list' ? 'eventAndSkill' : way];
  const [, head, rest = text] = pattern.exec(text) ?? [];
  if (way !== 'list') return [head, rest].map((half, at) => [half, at ? second : first]);
  // "Hitting: contact, power, and bunting" is an event and its skills.
  const items = rest.replace(/\.$/, '').split(/[,;|•\t] *(?![^(]*\))(and |or )?/);
  const partOf = (item = ''): Part => (/^(etc|and |or )$/.test(item) ? 'leftOut' : 'skill');
  return items.length > 1
    ? [head, ...items].map((item, at) => [item, at ? partOf(item) : first])
    : [];
}

/** The pieces of a line, or the line alone if it cannot be split that way. */
export function split(line: Line, way: Split): Line[] {
  const later = { ...line, marker: '', style: 'piece', gap: 0 };
  const pieces = piecesOf(line, way)
    .filter(([text]) => text?.trim())
    .map(([text, part], at) => ({ ...(at > 0 ? later : line), text: text!.trim(), part }));
  return pieces[1] ? pieces : [line];
}
