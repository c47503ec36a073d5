import type { Job } from '../job';
import { evaluationPrefix } from '../league/keys';
import type { AthleteRow, MemberRow, EvaluationRow } from '../league/rows';
import { LeagueState } from '../league/state';
import { athletesIn } from '../reading/athletes';
import { valueOf } from '../reading/ratings';
import { roundTo, scorecardOf } from '../reading/scorecard';
import type { Setup } from '../reading/setup';
import { byBib } from '../scoring/athleteOrder';
import { distinctNames } from './coachNames';
import { csvCells, csvFile, LINE_END, timeWriter } from './csv';

export type ExportForm = 'averages' | 'ratings';

interface Source {
  setup: Setup;
  members: readonly MemberRow[];
  evaluations: LeagueState;
}

interface Layout {
  headings: string[];
  /** The athlete's lines, each of which begins with `start`. */
  lines(athleteId: string, start: string): string;
}

const ATHLETE_HEADINGS = ['First name', 'Last name', 'Bib', 'Birth year', 'Age group', 'Notes'];

function athleteCells(athlete: AthleteRow): string {
  const { firstName, lastName, bib, birthYear, ageGroup, notes } = athlete;
  return csvCells([firstName, lastName, bib, birthYear, ageGroup, notes]);
}

function averagesLayout({ setup, members, evaluations }: Source): Layout {
  const skillHeadings = setup.events.flatMap((event) =>
    event.skills.map((skill) => `${event.name}: ${skill.name}`),
  );
  return {
    headings: [...skillHeadings, 'Average'],
    lines(athleteId, start) {
      const { means, average } = scorecardOf(evaluations, setup, members, athleteId, '');
      const numbers = [...means, average].map((mean) =>
        mean === undefined ? '' : roundTo(mean, 2),
      );
      return `${start},${numbers.join(',')}${LINE_END}`;
    },
  };
}

/** Text that many lines repeat is quoted once. */
function ratingsLayout({ setup, members, evaluations }: Source): Layout {
  const { tryout, events, skillsBySlot } = setup;
  const skillCells = events.flatMap((event) =>
    event.skills.map((skill) => csvCells([event.name, skill.name])),
  );
  const coachCells = distinctNames(members).map((name) => csvCells([name]));
  const timeOf = timeWriter();

  function evaluationLines({ ratings, note }: EvaluationRow, start: string, coach: string): string {
    const noteCell = note?.text.trim() ? csvCells([note.text]) : '';
    const lines: string[] = [];
    for (const stored of ratings) {
      const skill = skillsBySlot.get(stored.slot);
      const value = skill ? valueOf(skill, stored) : null;
      if (!skill || value === null) continue;
      const { index } = skill;
      const rating = `${skillCells[index]},${value},${coach},${timeOf(stored.at)}`;
      lines[index] = `${start},${rating},${noteCell}${LINE_END}`;
    }
    if (lines.length > 0 || !note || !noteCell) return lines.join('');
    // A note with no rating beside it gets a line of its own.
    return `${start},,,,${coach},${timeOf(note.at)},${noteCell}${LINE_END}`;
  }

  return {
    headings: ['Event', 'Skill', 'Rating', 'Coach', 'Time', 'Coach note'],
    lines(athleteId, start) {
      const prefix = evaluationPrefix(tryout.id, athleteId);
      return members
        .map(({ userId }, index) => {
          const evaluation = evaluations.get('evaluation', prefix + userId);
          return evaluation ? evaluationLines(evaluation, start, coachCells[index]!) : '';
        })
        .join('');
    },
  };
}

/** A tryout's results as CSV text, by bib, as they stood when the job began. */
export function* resultsCsv(state: LeagueState, setup: Setup, form: ExportForm): Job<string> {
  // Pulls go on changing `state` during the job's pauses.
  const evaluations = new LeagueState(state.leagueId);
  for (const evaluation of state.under('evaluation', setup.tryout.id)) evaluations.put(evaluation);
  for (const athlete of state.all('athlete')) evaluations.put(athlete);
  const athletes = athletesIn(state, setup.tryout).sort(byBib);
  // In an order that every device agrees on, so that namesakes get the same numbers.
  const members = state.all('member').sort((a, b) => a.since - b.since || (a.id < b.id ? -1 : 1));

  const layout = (form === 'averages' ? averagesLayout : ratingsLayout)({
    setup,
    members,
    evaluations,
  });
  const blocks: string[] = [];
  for (const athlete of athletes) {
    blocks.push(layout.lines(athlete.id, athleteCells(athlete)));
    yield { done: blocks.length, total: athletes.length };
  }
  return csvFile([...ATHLETE_HEADINGS, ...layout.headings], blocks);
}
