import { living, type Book } from './book';
import { cellKey } from './tap';

/** Everything that a league's screens show to one coach, as a value for each named thing. */
export type Results = Map<string, unknown>;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

export function expectedResults(book: Book, viewerId: string, coachIds: string[]): Results {
  const results: Results = new Map([['members', [...book.members].sort().join()]]);
  const athletes = living(book, 'athlete');
  for (const { id, fields } of athletes) {
    results.set(`athlete ${id}`, [fields.firstName, fields.lastName, fields.bib].join());
  }

  for (const tryout of living(book, 'tryout')) {
    const { min, max, step } = tryout.scales.at(-1)!;
    const { name, status } = tryout.fields;
    results.set(`tryout ${tryout.id}`, [name, status, min, max, step].join());
    const skills = living(book, 'skill', tryout.id);
    for (const { id, fields } of skills) {
      results.set(`skill ${id}`, [fields.name, fields.weight].join());
    }

    for (const athlete of athletes) {
      const valueOf = (coachId: string, skillId?: string) =>
        book.cells.get(cellKey(tryout.id, athlete.id, coachId, skillId))?.value ?? undefined;
      let points = 0;
      let weights = 0;
      for (const skill of skills) {
        const values = coachIds.flatMap((coachId) => valueOf(coachId, skill.id) ?? []) as number[];
        if (values.length === 0) continue;
        results.set(`my rating of ${athlete.id} in ${skill.id}`, valueOf(viewerId, skill.id));
        results.set(`mean of ${athlete.id} in ${skill.id}`, mean(values));
        points += skill.fields.weight * mean(values);
        weights += skill.fields.weight;
      }
      if (weights > 0) results.set(`average of ${athlete.id} in ${tryout.id}`, points / weights);
      for (const coachId of coachIds) {
        const text = valueOf(coachId);
        if (text) results.set(`note by ${coachId} on ${athlete.id} in ${tryout.id}`, text);
      }
    }
  }
  return results;
}
