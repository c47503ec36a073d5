import type { Book } from './book';
import { DNF, tryoutsOf, type Card, type Tryout } from './cards';
import type { Skill } from './form';
import { compare } from './said';

type Column = [heading: string, cellOf: (card: Card) => unknown];

const DETAILS = {
  'First name': 'firstName',
  'Last name': 'lastName',
  Bib: 'bib',
  'Birth year': 'birthYear',
  'Age group': 'ageGroup',
  Notes: 'notes',
};

export const detailsOf = (athlete: object) => Object.values(DETAILS).map((name) => athlete[name]);

/** To two decimals, with halves going up. */
const rounded = (value?: number) => value && Math.floor(value * 100 + 0.5 + 1e-9) / 100;

/** Bibs and age groups go by the number in them, and whoever has none comes last. */
const numberIn = (text?: string) => (text ? Number(text.replace(/\D/g, '')) : 1e9);

const isPoints = ({ tryout }: Tryout) => !!tryout.fields.total;

const scoreOf = (tryout: Tryout, card: Card, skills = tryout.skills) =>
  rounded(isPoints(tryout) ? card.totalOf(skills) : card.averageOf(skills));

/** One more than the number in their age group who did better. */
function rankOf(tryout: Tryout, card: Card, ranked: Map<Card, number>) {
  if (!ranked.has(card)) return undefined;
  const sign = tryout.scale.lowIsBest && !isPoints(tryout) ? -1 : 1;
  const better = [...ranked].filter(
    ([other, score]) =>
      numberIn(other.listed!.ageGroup) === numberIn(card.listed!.ageGroup) &&
      sign * (score - ranked.get(card)!) > 0,
  );
  return better.length + 1;
}

function eventColumns(tryout: Tryout) {
  return tryout.events.flatMap(({ name, skills }): Column[] => {
    const counting = skills.filter(({ ends }) => ends);
    // An event with no weight in the average still has a figure of its own.
    const hasWeight = counting.some(({ weight }) => weight > 0);
    const weighted = hasWeight ? counting : counting.map((skill) => ({ ...skill, weight: 1 }));
    return counting.length > 0 ? [[name, (card) => scoreOf(tryout, card, weighted)]] : [];
  });
}

function measureAndChoiceColumns({ events }: Tryout) {
  const cellOf = (skill: Skill) => (card: Card) => {
    if (skill.scale.kind === 'measure')
      return card.meanOf(skill) === DNF ? 'DNF' : rounded(card.meanOf(skill));
    const chosen = skill.choices.filter(({ value }) => card.valuesOf(skill).includes(value));
    return chosen.map(({ label }) => label).join(' / ');
  };
  return events.flatMap(({ name, skills }) =>
    skills
      .filter(({ scale }) => scale.kind)
      .map((skill): Column => [`${name}: ${skill.name}`, cellOf(skill)]),
  );
}

function missingOf({ events }: Tryout, card: Card) {
  if (card.listed!.attendance === 'absent') return 'Absent';
  const missing = events.flatMap(({ name, skills, isOptional }) => {
    const unrated = skills.filter((skill) => card.valuesOf(skill).length === 0);
    if (isOptional || unrated.length === 0) return [];
    if (unrated.length === skills.length) return name;
    return unrated
      .filter(({ ends, weight }) => ends && weight)
      .map((one) => `${one.name} (${name})`);
  });
  return missing.join(', ');
}

function notesOf({ coaches }: Book, { notes }: Card) {
  return [...coaches]
    .sort(([idA, a], [idB, b]) => a.firstJoinedAt - b.firstJoinedAt || compare(idA, idB))
    .flatMap(([id, { name }]) => (notes.has(id) ? `${name}: ${notes.get(id)}` : []))
    .join(' · ');
}

function sheetOf(book: Book, tryout: Tryout) {
  const cards = tryout.cards.filter(({ listed }) => listed);
  const scores = cards.map((card) => [card, scoreOf(tryout, card)!] as const);
  const ranked = new Map(scores.filter(([, score]) => score !== undefined));
  const ranks = new Map(cards.map((card) => [card, rankOf(tryout, card, ranked)]));
  const nameOf = ({ listed, child }: Card) =>
    [listed!.lastName, listed!.firstName, child.id].join('\t').toLowerCase();
  cards.sort(
    (a, b) =>
      numberIn(a.listed!.ageGroup) - numberIn(b.listed!.ageGroup) ||
      (ranks.get(a) ?? 1e9) - (ranks.get(b) ?? 1e9) ||
      numberIn(a.listed!.bib) - numberIn(b.listed!.bib) ||
      compare(nameOf(a), nameOf(b)),
  );

  const total: Column = ['Total', (card) => scoreOf(tryout, card)];
  const columns: Column[] = [
    ['Rank', (card) => ranks.get(card)],
    ...Object.entries(DETAILS).map(([heading, name]): Column => [
      heading,
      (card) => card.listed![name],
    ]),
    ['Average', (card) => rounded(card.averageOf(tryout.skills))],
    ...(isPoints(tryout) ? [total] : []),
    ...eventColumns(tryout),
    ...measureAndChoiceColumns(tryout),
    ['Coaches', ({ counted }) => new Set(counted.map(({ coachId }) => coachId)).size],
    ['Missing', (card) => missingOf(tryout, card)],
    ['Coach notes', (card) => notesOf(book, card)],
  ];
  return [
    columns.map(([heading]) => heading),
    ...cards.map((card) => columns.map(([, cellOf]) => cellOf(card))),
  ];
}

/** Each line of each tryout's Draft sheet, without `Evened average`. */
export function expectedSheets(book: Book) {
  const lines = tryoutsOf(book).flatMap((one) =>
    sheetOf(book, one).map(
      (cells, at) =>
        [`line ${at} of the Draft sheet of ${one.tryout.id}`, cells.join('|')] as const,
    ),
  );
  return new Map(lines);
}
