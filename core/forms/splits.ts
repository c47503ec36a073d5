import { readLabel } from './label';
import type { Line, Part } from './lines';

/** Where to split a line. A number is the position of a word. */
export type Split = keyof typeof SPLITS | number;

const FIRST_BREAK = /^(.+?)(?::\s+|\s+[-–—>]\s+|\t)(.+)$/;
/** "Work ethic" with no sign before its description, which starts at the last capital. */
const NAME_THEN_SENTENCE =
  /^([A-Z][\w'’/-]*(?: (?:[A-Z&/][\w'’/-]*|of|the|and))*?) ([A-Z][a-z]* [a-z].+)$/;

type Piece = [text: string | undefined, part: Part];

function twoOf(pattern: RegExp, first: Part, second: Part): (text: string) => Piece[] {
  return (text) => {
    const [, head, rest] = pattern.exec(text) ?? [];
    return [
      [head, first],
      [rest, second],
    ];
  };
}

/** "Hitting: contact, power, etc." is an event and its skills. The last word stays, left out. */
function listed(text: string): Piece[] {
  const [, head, rest = text] = FIRST_BREAK.exec(text) ?? /^([^(]+) \((.+,.+)\)$/.exec(text) ?? [];
  const items = rest.replace(/\.$/, '').split(/ *[,;|•\t] *(?![^(]*\))/);
  if (items.length < 2) return [];
  const ending = /^(and|or) (.+)$/.exec(items.at(-1)!)?.slice(1) ?? items.slice(-1);
  const partOf = (item: string): Part => (/^(etc|and|or)$/.test(item) ? 'leftOut' : 'skill');
  return [
    [head, 'event'],
    ...[...items.slice(0, -1), ...ending].map((item): Piece => [item, partOf(item)]),
  ];
}

const SPLITS = {
  list: listed,
  eventAndSkill: twoOf(FIRST_BREAK, 'event', 'skill'),
  description: twoOf(NAME_THEN_SENTENCE, 'skill', 'description'),
  points: twoOf(/^(.+) (\d+)[ _]*$/, 'skill', 'scoring'),
};

export const READY_SPLITS = Object.keys(SPLITS) as Split[];

function atWord({ text, part }: Line, at: number): Piece[] {
  const words = text.split(/\s+/);
  const rest = words.slice(at).join(' ');
  const describes = /[.?]$/.test(rest) && readLabel(rest).name === rest;
  return [
    [words.slice(0, at).join(' '), describes ? 'skill' : part],
    [rest, describes ? 'description' : part === 'event' ? 'skill' : part],
  ];
}

/** The pieces of a line, or the line alone if it cannot be split that way. */
export function split(line: Line, way: Split): Line[] {
  const pieces = (typeof way === 'number' ? atWord(line, way) : SPLITS[way](line.text)).flatMap(
    ([text, part]) => (text?.trim() ? [{ ...line, text: text.trim(), part }] : []),
  );
  if (pieces.length < 2) return [line];
  return pieces.map((piece, at) =>
    at === 0 ? piece : { ...piece, marker: '', style: 'piece', gap: 0 },
  );
}
