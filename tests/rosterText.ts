import { suggestMapping } from '@/core/roster/mapping';
import { candidatesIn } from '@/core/roster/matching';
import { planImport } from '@/core/roster/plan';
import { readRoster } from '@/core/roster/readRoster';
import { readTable } from '@/core/roster/table';

export const bytesOf = (...lines) => new TextEncoder().encode(lines.join('\n'));
export const tableOf = (...lines) => readTable(bytesOf(...lines));

/**
 * Plans an import with the suggested mapping, into a league's view or a list of its athletes.
 * `athletes` are the fields of those who are added.
 */
export function planOf(table, league = [], decisions = {}, extraColumns = []) {
  const said = Object.entries(decisions).map(([key, one]) => [Number(key) || key, [one].flat()]);
  const candidates = Array.isArray(league)
    ? league.map((one) => ({ stamps: {}, ...one })).map((record) => ({ record, child: record }))
    : league.read(candidatesIn);
  const roster = readRoster(table, suggestMapping(table), extraColumns);
  const plan = planImport(roster, candidates, new Map(said));
  return { ...plan, athletes: plan.added.map(({ athlete }) => athlete) };
}

export const HEADINGS = 'Name,Birth year,Bib,Age group,Notes';

/** A league's athletes, each written as a row under `HEADINGS`. Their ids are a0, a1 and so on. */
export function leagueOf(...rows) {
  return rows.map((row, at) => {
    const [name = '', year, bib, ageGroup, notes] = row.split(',').map((cell) => cell || undefined);
    const [firstName, lastName = ''] = name.split(' ');
    return {
      id: `a${at}`,
      firstName,
      lastName,
      birthYear: year && Number(year),
      bib,
      ageGroup,
      notes,
    };
  });
}
