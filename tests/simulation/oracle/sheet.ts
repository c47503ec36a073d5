import type { Book } from './book';
import { DNF, type Card, type Tryout } from './cards';
import { endsOf, type Skill } from './form';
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

const isSameAge = (a: Card, b: Card) =>
  numberIn(a.listed!.ageGroup) === numberIn(b.listed!.ageGroup);

/** Rule 12: those with at least half the counted weight of their age group's median rated child. */
function wellRated({ cards }: Tryout) {
  const rated = cards.filter((card) => card.listed && card.countedWeight() > 0);
  return rated.filter((card) => {
    const weights = rated
      .filter((other) => isSameAge(card, other))
      .map((other) => other.countedWeight())
      .sort((a, b) => a - b);
    const twiceMedian = weights[weights.length >> 1]! + weights[(weights.length - 1) >> 1]!;
    return 4 * card.countedWeight() >= twiceMedian - 1e-9;
  });
}

/** Rule 19: each tryout that counts, with the averages of its ranked children on this one's scale. */
function sessionsOf(tryout: Tryout, all: Tryout[]) {
  const [low, high] = endsOf(tryout.scale) as number[];
  const sessions = ((tryout.tryout.fields.combine ?? []) as any[]).flatMap(
    ({ tryoutId, weight }) => {
      const session = all.find((one) => one.tryout.id === tryoutId);
      if (!session) return [];
      const [worst, best] = endsOf(session.scale) as number[];
      const placed = (value: number) =>
        (low * (best - value) + high * (value - worst)) / (best - worst);
      const averages = new Map(
        wellRated(session).map((card) => [card.child.id, placed(card.averageOf(session.skills)!)]),
      );
      const { name, date } = session.tryout.fields;
      return { name, date, weight, averageOf: ({ child }: Card) => averages.get(child.id) };
    },
  );
  return sessions.length > 1 ? sessions : [];
}

/** One more than the number in their age group who did better. */
function rankOf(sign: number, card: Card, ranked: Map<Card, number>) {
  if (!ranked.has(card)) return undefined;
  const better = [...ranked].filter(
    ([other, score]) => isSameAge(card, other) && sign * (score - ranked.get(card)!) > 0,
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
  if (card.listed!.attendance === 'absent') return ['Absent'];
  return events.flatMap(({ name, skills, isOptional }) => {
    const unrated = skills.filter((skill) => card.valuesOf(skill).length === 0);
    if (isOptional || unrated.length === 0) return [];
    // A choice alone is no turn at a station.
    const turns = skills.filter(({ scale }) => scale.kind !== 'choice');
    if ((turns[0] ? turns : skills).every((skill) => unrated.includes(skill))) return name;
    return unrated
      .filter(({ ends, weight }) => ends && weight)
      .map((one) => `${one.name} (${name})`);
  });
}

function notesOf({ coaches }: Book, { notes }: Card) {
  return [...coaches]
    .sort(([idA, a], [idB, b]) => a.firstJoinedAt - b.firstJoinedAt || compare(idA, idB))
    .flatMap(([id, { name }]) => (notes.has(id) ? `${name}: ${notes.get(id)}` : []))
    .join(' · ');
}

function sheetOf(book: Book, tryout: Tryout, all: Tryout[]) {
  const cards = tryout.cards.filter(({ listed }) => listed);
  const sessions = sessionsOf(tryout, all);
  const isCombined = sessions.length > 0;
  function figureOf(card: Card) {
    if (!isCombined) return scoreOf(tryout, card);
    const came = sessions.filter(({ averageOf }) => averageOf(card) !== undefined);
    const total = came.reduce((sum, { weight, averageOf }) => sum + weight * averageOf(card)!, 0);
    return came[0] && rounded(total / came.reduce((sum, { weight }) => sum + weight, 0));
  }
  const sign = tryout.scale.lowIsBest && (isCombined || !isPoints(tryout)) ? -1 : 1;
  const scores = (isCombined ? cards : wellRated(tryout)).map(
    (card) => [card, figureOf(card)!] as const,
  );
  const ranked = new Map(scores.filter(([, score]) => score !== undefined));
  const ranks = new Map(cards.map((card) => [card, rankOf(sign, card, ranked)]));
  const merit = (card: Card) => sign * (figureOf(card) ?? -sign * 1e12);
  const missed = (card: Card) =>
    sessions
      .filter(({ averageOf }) => ranks.get(card) && averageOf(card) === undefined)
      .map(({ name }) => name);
  const combined = sessions.map(({ name, date, averageOf }): Column => [
    sessions.filter((other) => other.name === name).length > 1 ? `${name} (${date})` : name,
    (card) => rounded(averageOf(card)),
  ]);
  const rankedBy = `combined average of ${sessions.map(({ name, weight }) => `${name} (weight ${weight})`).join(', ')}`;
  const nameOf = ({ listed, child }: Card) =>
    [listed!.lastName, listed!.firstName, child.id].join('\t').toLowerCase();
  cards.sort(
    (a, b) =>
      numberIn(a.listed!.ageGroup) - numberIn(b.listed!.ageGroup) ||
      (ranks.get(a) ?? 1e9) - (ranks.get(b) ?? 1e9) ||
      merit(b) - merit(a) ||
      numberIn(a.listed!.bib) - numberIn(b.listed!.bib) ||
      compare(nameOf(a), nameOf(b)),
  );

  const total: Column = ['Total', (card) => scoreOf(tryout, card)];
  const columns: Column[] = [
    ['Rank', (card) => ranks.get(card)],
    ...Object.entries(DETAILS).map(([heading, name]): Column => [
      heading,
      ({ listed }) =>
        name === 'firstName' && !listed!.firstName && !listed!.lastName ? 'Walk-up' : listed![name],
    ]),
    ['Average', (card) => rounded(card.averageOf(tryout.skills))],
    ...(isPoints(tryout) ? [total] : []),
    ['Evened average', () => undefined],
    ...(isCombined ? [...combined, ['Combined', figureOf] as Column] : []),
    ...eventColumns(tryout),
    ...measureAndChoiceColumns(tryout),
    ['Coaches', ({ counted }) => new Set(counted.map(({ coachId }) => coachId)).size],
    ['Missing', (card) => [...missed(card), ...missingOf(tryout, card)].join(', ')],
    ['Coach notes', (card) => notesOf(book, card)],
    ...(isCombined ? [['Ranked by', () => rankedBy] as Column] : []),
  ];
  return [
    columns.map(([heading]) => heading),
    ...cards.map((card) => columns.map(([, cellOf]) => cellOf(card))),
  ];
}

/** Each line of each tryout's Draft sheet. No simulated tryout is evened. */
export function expectedSheets(book: Book, tryouts: Tryout[]) {
  const lines = tryouts.flatMap((one, _, all) =>
    sheetOf(book, one, all).map(
      (cells, at) =>
        [`line ${at} of the Draft sheet of ${one.tryout.id}`, cells.join('|')] as const,
    ),
  );
  return new Map(lines);
}
