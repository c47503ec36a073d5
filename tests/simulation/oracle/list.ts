import type { Said } from './book';
import { detailsAsAdded, walkedUpTo, type Child } from './children';
import { attendanceFrom, wordsAbout } from './desk';
import { lastOn, type Entry, type Facts } from './said';

// Rules 6 to 9: a tryout's list.

const KEPT = ['bib', 'birthYear', 'ageGroup'];

/** By record's id, the roster as the earliest closing saw it. */
export function keptRoster({ said }: Entry) {
  const closing = said.find(({ payload }) => payload.status === 'closed' && payload.list);
  return closing && new Map<string, any>(closing.payload.list.map((line) => [line.id, line]));
}

function asAtClosing(child: Child, tryoutId: string, roster: Map<string, any>) {
  const lines = child.records.flatMap(({ id }) => roster.get(id) ?? []);
  const unheardOf = child.records.filter(({ id }) => !roster.has(id));
  const walkUps = unheardOf.filter((record) => walkedUpTo(record) === tryoutId);
  const added = lines.length + walkUps.length > 0 ? walkUps : unheardOf;
  const known = [...lines, ...added.map(detailsAsAdded)];
  const details = { ...child.details, offRoster: lines.every(({ offRoster }) => offRoster) };
  for (const name of KEPT) details[name] = known.map((line) => line[name]).find(Boolean);
  // A walk-up's birth year is not asked for on the day.
  if (walkedUpTo(child.records.find(({ id }) => id === known[0].id)!))
    details.birthYear ??= child.details.birthYear;
  return details;
}

/** A child as a tryout lists them, if it does. `entered` is their ratings and notes there. */
export function listing(
  facts: Facts,
  tryoutId: string,
  roster: ReturnType<typeof keptRoster>,
  child: Child,
  entered: Said[],
) {
  const words = wordsAbout(facts, tryoutId, child.records);
  const attendance = attendanceFrom(
    words,
    entered.some(({ entity }) => entity === 'rating'),
  );
  const details = roster ? asAtClosing(child, tryoutId, roster) : { ...child.details };
  for (const name of KEPT) {
    const word = lastOn(name, words);
    if (word) details[name] = word.payload[name];
  }
  const isListed =
    (!details.offRoster && !child.isTakenBack) ||
    attendance === 'here' ||
    entered.length > 0 ||
    words.some(({ entity, payload }) =>
      entity === 'walkUp'
        ? payload.attendance
        : entity === 'listing' || (child.isTakenBack && !payload.isRest),
    );
  return isListed ? { ...details, attendance } : undefined;
}
