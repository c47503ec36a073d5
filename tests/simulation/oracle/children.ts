import type { Said } from './book';
import { wordsAbout } from './desk';
import { groupBy, isAfter, lastOn, lastWords, type Entry, type Facts } from './said';

// Rules 1 to 3: who a child is.

/** Records that are one child without the owner's word. The first stands for them. */
interface Kin {
  records: Entry[];
  /** The owner's "same child" that holds for them. */
  merge?: { word: Said; into: Kin };
  /** Those who were merged into them, the earliest first. */
  merged: Kin[];
}

export interface Child {
  id: string;
  records: Entry[];
  details: Record<string, any>;
  isTakenBack?: boolean;
  /** By detail, the edit that gave it. */
  edits: Record<string, Said | undefined>;
}

const DETAILS = ['firstName', 'lastName', 'bib', 'birthYear', 'ageGroup', 'offRoster', 'notes'];

export const walkedUpTo = ({ made }: Entry) => made.entity === 'walkUp' && made.payload.tryoutId;

function sameChildWord({ said }: Entry) {
  const word = lastOn('mergedInto', said);
  return word?.payload.mergedInto ? word : undefined;
}

const matchOf = (record: Entry) => sameChildWord(record)?.payload.mergedInto;

/** A walk-up's bib is the desk's word at that tryout, and not the roster's. */
export const detailsAsAdded = (record: Entry) =>
  walkedUpTo(record) ? { ...record.made.payload, bib: undefined } : record.made.payload;

/** A bib passes to another child once its wearer has been deleted, or given a different one. */
function wearersInTurn(facts: Facts, walkUps: Entry[]) {
  const turns: Entry[][] = [];
  for (const newcomer of walkUps) {
    const { made } = newcomer;
    const stillWear = (wearers: Entry[]) => {
      if (wearers.some(({ deletion }) => deletion && isAfter(made, deletion))) return false;
      const matches = facts.entries.athlete.filter(({ id }) => wearers.map(matchOf).includes(id));
      // Setting aside never changes who is one child.
      const words = wordsAbout({ ...facts, asides: [] }, made.payload.tryoutId, [
        ...wearers,
        ...matches,
      ]);
      const byThen = words.filter((word) => !isAfter(word, made));
      return (lastOn('bib', byThen)?.payload.bib ?? made.payload.bib) === made.payload.bib;
    };
    if (!turns.find(stillWear)?.push(newcomer)) turns.push([newcomer]);
  }
  return turns;
}

function sharingBibs(records: Entry[]) {
  return groupBy(records, (record) => {
    const { tryoutId, bib, ageGroup } = record.made.payload;
    return walkedUpTo(record) ? [tryoutId, bib, ageGroup, record.turn].join() : record.id;
  }).values();
}

/** Each walk-up's turn in their bib, by the desk's words alone. */
export function turnsIn(facts: Facts, tryoutId: string) {
  const walkUps = facts.entries.athlete
    .filter((record) => walkedUpTo(record) === tryoutId)
    .map((record) => ({ ...record, deletion: undefined }));
  return [...sharingBibs(walkUps)].flatMap((same) =>
    wearersInTurn(facts, same).flatMap((wearers, turn) =>
      wearers.map(({ id }) => [id, turn] as const),
    ),
  );
}

/** Wearers of one bib are one child, unless their names or the owner say otherwise. */
function toldApart(wearers: Entry[], different: Said[]) {
  const ownerParts = (some: Entry[]) =>
    different.some(({ payload }) =>
      [payload.id, payload.otherId].every((id) => some.some((record) => record.id === id)),
    );
  const count = (values: string[]) => new Set(values.filter(Boolean)).size;
  const named = wearers.filter(({ fields }) => fields.firstName || fields.lastName);
  const disagree =
    count(named.map((record) => matchOf(record) ?? record.id)) > 1 &&
    ['firstName', 'lastName'].some((part) => count(named.map(({ fields }) => fields[part])) > 1);
  if (!disagree && !ownerParts(wearers)) return [wearers];
  const namesakes = groupBy(wearers, ({ id, fields: { firstName, lastName } }) =>
    firstName && lastName ? `${firstName} ${lastName}` : id,
  );
  return [...namesakes.values()].flatMap((same) =>
    ownerParts(same) ? same.map((record) => [record]) : [same],
  );
}

function headOf(kin: Kin, asOf?: Said): Kin {
  const { merge } = kin;
  return merge && !(asOf && isAfter(merge.word, asOf)) ? headOf(merge.into, asOf) : kin;
}

/** By record's id, its kin. */
export function kinOf(facts: Facts) {
  const different = lastWords(
    facts.said.filter(({ entity }) => entity === 'different'),
    ({ id, otherId }) => [id, otherId],
  ).filter(({ op, payload }) => op === 'upsert' && payload.id !== payload.otherId);
  const kins = new Map<string, Kin>();
  for (const sameBib of sharingBibs(facts.entries.athlete)) {
    for (const same of wearersInTurn(facts, sameBib).flatMap((all) => toldApart(all, different))) {
      const gaveWay = same.filter((record) => same.some(({ id }) => id === matchOf(record)));
      const records = [...same.filter((record) => !gaveWay.includes(record)), ...gaveWay];
      const kin = { records, merged: [] };
      for (const { id } of same) kins.set(id, kin);
    }
  }

  // The later word wins, so they are heard backwards, and each holds if the later ones allow it.
  const words = facts.entries.athlete.flatMap((record) => sameChildWord(record) ?? []);
  for (const word of lastWords(words, ({ id }) => [id]).reverse()) {
    const [kin, into] = [kins.get(word.payload.id)!, kins.get(word.payload.mergedInto)];
    if (!into || kin.merge || headOf(into) === kin) continue;
    const isDenied = different.some((denial) => {
      const pair = [kins.get(denial.payload.id), kins.get(denial.payload.otherId)];
      const heads = pair.map((one) => one && headOf(one));
      return isAfter(denial, word) && heads.includes(kin) && heads.includes(headOf(into));
    });
    if (isDenied) continue;
    kin.merge = { word, into };
    into.merged.unshift(kin);
  }
  return kins;
}

export const wereOneChild = (kins: Map<string, Kin>, ids: [string, string], asOf: Said) =>
  headOf(kins.get(ids[0])!, asOf) === headOf(kins.get(ids[1])!, asOf);

/** The ids that go when a record is erased. */
export const idsWithin = ({ records, merged }: Kin): string[] => [
  ...records.map(({ id }) => id),
  ...merged.flatMap(idsWithin),
];

function alone(record: Entry): Child {
  const edits = Object.fromEntries(DETAILS.map((name) => [name, lastOn(name, record.edits)]));
  const details = Object.fromEntries(
    DETAILS.map((name) => [name, (edits[name]?.payload ?? detailsAsAdded(record))[name]]),
  );
  return { id: record.id, records: [record], details, edits };
}

/** An edit since the merge is the owner's pick. Otherwise a detail comes from whichever has it. */
function joined(kept: Child, other: Child, merge?: Said): Child {
  const child = { ...kept, records: [...kept.records, ...other.records], details: {}, edits: {} };
  for (const name of DETAILS) {
    const [keptPick, otherPick] = [kept, other].map(({ edits: { [name]: edit } }) =>
      merge && edit && isAfter(merge, edit) ? undefined : edit,
    );
    const lacks = name === 'offRoster' ? kept.details.offRoster : !kept.details[name];
    const takesOther = keptPick ? otherPick && isAfter(otherPick, keptPick) : otherPick || lacks;
    const source = takesOther ? other : kept;
    child.details[name] = source.details[name];
    child.edits[name] = source.edits[name] ?? kept.edits[name];
  }
  const notes = [kept.details.notes, other.details.notes].filter(Boolean).join('\n');
  return { ...child, details: { ...child.details, notes } };
}

const isDeleted = ({ records }: Kin) => records.some(({ deletion }) => deletion);

function asChild({ records, merged }: Kin): Child {
  const [first, ...rest] = records;
  const own = (record: Entry) => {
    const one = alone(record);
    const isNameless =
      record.isUnadded &&
      !one.edits.firstName &&
      !one.edits.lastName &&
      records.some(({ isUnadded }) => !isUnadded);
    if (isNameless) one.details.firstName = one.details.lastName = undefined;
    return one;
  };
  let child = own(first!);
  for (const record of rest) child = joined(child, own(record), sameChildWord(record));
  for (const kin of merged)
    if (!isDeleted(kin)) child = joined(child, asChild(kin), kin.merge!.word);
  const isTakenBack = merged.length === 0 && child.records.every((record) => record.isTakenBack);
  return isTakenBack
    ? { ...child, isTakenBack, details: { ...child.details, offRoster: true } }
    : child;
}

export const childrenOf = (kins: Map<string, Kin>) =>
  [...new Set(kins.values())].filter((kin) => !kin.merge && !isDeleted(kin)).map(asChild);
