import { lastSaid, living, survivor, type Book, type Thing } from './book';
import { liveSkills, mean, ratingsOf, standingCells } from './ratings';
import { topOf } from './scales';
import type { Scale } from './tap';

/** Everything that a league's screens show to one coach, as a value for each named thing. */
export type Results = Map<string, unknown>;

export const nameOfScale = ({ kind, min, max, step, lowIsBest }: Scale) =>
  kind ?? [min, max, step, !lowIsBest].join();

const endsOf = ({ min, max, lowIsBest }: Scale) => (lowIsBest ? [max, min] : [min, max]);

/** What a skill's mean counts as on the tryout's scale, if it counts. */
function countsAs(tryout: Thing, skill: Thing, value: number) {
  const scale = topOf(skill.ladder!);
  const { measure = {} } = skill.fields;
  const [worst, best] = scale.kind ? [measure.worst, measure.best] : endsOf(scale);
  if (worst === undefined) return undefined;
  const held = [worst, best, value].sort((a, b) => a - b)[1];
  const [low, high] = endsOf(topOf(tryout.ladder!));
  return (low! * (best - held) + high! * (held - worst)) / (best - worst);
}

/** A child's bib and attendance in a tryout, or `undefined` if they are not on its list. */
function listing(book: Book, tryout: Thing, child: Thing, rows: Thing[], ratedIds: Set<string>) {
  const [bib, attendance] = lastSaid(book, tryout.id, rows);
  const { closedWith } = tryout;
  const known = [child, ...rows.sort((a, b) => (a.id < b.id ? -1 : 1))].find(
    ({ id }) => closedWith?.has(id) ?? true,
  );
  const came =
    attendance === 'here' ||
    rows.some(({ id, fields }) => ratedIds.has(id) || fields.walkedUpTo === tryout.id);
  if (!known && !came) return undefined;
  const closedBib = known ? closedWith?.get(known.id) : child.firstBib;
  const leaguesBib = closedWith ? closedBib : child.fields.bib;
  return [bib ?? leaguesBib, attendance].join();
}

export function expectedResults(book: Book, viewerId: string): Results {
  const results: Results = new Map([['members', [...book.members].sort().join()]]);
  const children = new Map(living(book, 'athlete').map((child) => [child, [] as Thing[]]));
  for (const thing of book.things.values()) {
    if (thing.kind === 'athlete') children.get(survivor(book, thing.id)!)?.push(thing);
  }
  for (const { id, fields } of children.keys()) {
    results.set(`athlete ${id}`, [fields.firstName, fields.lastName, fields.bib].join());
  }

  for (const tryout of living(book, 'tryout')) {
    const { name, status } = tryout.fields;
    results.set(`tryout ${tryout.id}`, [name, status, nameOfScale(topOf(tryout.ladder!))].join());
    const sums = new Map<string, [points: number, weights: number]>();
    for (const skill of liveSkills(book, tryout)) {
      const { id, fields, ladder } = skill;
      results.set(`skill ${id}`, [fields.name, fields.weight, nameOfScale(topOf(ladder!))].join());
      const ratings = ratingsOf(book, skill);
      for (const athleteId of new Set(ratings.map((rating) => rating.athleteId))) {
        const theirs = ratings.filter((rating) => rating.athleteId === athleteId);
        results.set(
          `my rating of ${athleteId} in ${id}`,
          theirs.find(({ coachId }) => coachId === viewerId)?.value,
        );
        if (topOf(ladder!).kind === 'choice') continue;
        const skillMean = mean(theirs.map(({ value }) => value));
        results.set(`mean of ${athleteId} in ${id}`, skillMean);
        const placed = countsAs(tryout, skill, skillMean);
        const [points, weights] = sums.get(athleteId) ?? [0, 0];
        if (placed !== undefined)
          sums.set(athleteId, [points + fields.weight * placed, weights + fields.weight]);
      }
    }
    for (const [athleteId, [points, weights]] of sums) {
      if (weights > 0) results.set(`average of ${athleteId} in ${tryout.id}`, points / weights);
    }
    for (const note of standingCells(
      book,
      (cell) => cell.tryoutId === tryout.id && !cell.skillId,
    )) {
      results.set(`note by ${note.coachId} on ${note.athleteId} in ${tryout.id}`, note.entered);
    }
    const filled = [...book.cells.values()].filter(
      ({ tryoutId, entered }) => tryoutId === tryout.id && entered !== null && entered !== '',
    );
    const ratedIds = new Set(filled.map(({ athleteId }) => athleteId));
    for (const [child, rows] of children)
      results.set(
        `listing of ${child.id} in ${tryout.id}`,
        listing(book, tryout, child, rows, ratedIds),
      );
  }
  return results;
}
