import type { Job } from '../utils/job';
import { DETAIL_FIELDS } from '../fields/athlete';
import { valuesOf } from '../fields/field';
import type { AthleteRow } from '../league/rows';
import { LeagueState } from '../league/state';
import { athletesIn } from '../reading/athletes';
import { placesOf } from '../reading/places';
import { roundTo, scorecardOf, withPlaces, type Scorecard } from '../reading/scorecard';
import type { Setup } from '../reading/setup';
import { coachesOf, coachRatingsOf, isCounted, type CoachRatings } from '../reading/coaches';
import { fullName } from '../reading/names';
import { eventColumn, figureColumns, missedTryouts, rankedByText } from '../results/columns';
import { missingParts } from '../results/coverage';
import { DECIMALS } from '../results/ranks';
import { resultsOf, type AthleteResult } from '../results/results';
import { leagueExtras } from '../roster/extraColumns';
import { byBib } from '../scoring/athleteOrder';
import { csvCells, csvFile, LINE_END, timeWriter, type Cell } from './csv';
import { ratingCell, skillCell } from './skillCells';

export type ExportForm = 'averages' | 'ratings' | 'draft';

interface Layout {
  headings: string[];
  /** Each gives one athlete's lines. */
  writers: (() => string)[];
}

const ATHLETE_HEADINGS = Object.values(DETAIL_FIELDS).map(({ label }) => label);

function athleteCells(athlete: AthleteRow): Cell[] {
  const firstName = athlete.lastName ? athlete.firstName : fullName(athlete);
  return Object.values(valuesOf(DETAIL_FIELDS, { ...athlete, firstName }));
}

function skillHeadings({ events }: Setup): string[] {
  return events.flatMap((event) => event.skills.map((skill) => `${event.name}: ${skill.name}`));
}

function rounded(value: number | undefined): Cell {
  return value === undefined ? undefined : roundTo(value, DECIMALS);
}

function scoreHeadings({ tryout }: Setup): string[] {
  return tryout.total ? ['Average', 'Total'] : ['Average'];
}

function scoreCells({ tryout }: Setup, { average, total }: Scorecard): Cell[] {
  return (tryout.total ? [average, total?.points] : [average]).map(rounded);
}

function inBibOrder(
  state: LeagueState,
  { tryout }: Setup,
  lines: (athlete: AthleteRow, frozen: LeagueState) => string,
): Layout['writers'] {
  // Pulls go on changing `state` during the job's pauses.
  const frozen = new LeagueState(state.leagueId);
  for (const evaluation of state.under('evaluation', tryout.id)) frozen.put(evaluation);
  for (const kind of ['athlete', 'tryout', 'checkIn'] as const)
    for (const row of state.all(kind)) frozen.put(row);
  return athletesIn(state, tryout)
    .sort(byBib)
    .map((athlete) => () => lines(athlete, frozen));
}

function averagesLayout(state: LeagueState, setup: Setup): Layout {
  const coaches = coachesOf(state);
  const meansOf = (id: string): Scorecard['means'] =>
    scorecardOf(state, setup, coaches, id, '').means;
  const places = placesOf(setup, athletesIn(state, setup.tryout), meansOf);
  return {
    headings: [...ATHLETE_HEADINGS, ...skillHeadings(setup), ...scoreHeadings(setup)],
    writers: inBibOrder(state, setup, (athlete, frozen) => {
      const alone = scorecardOf(frozen, setup, coaches, athlete.id, '');
      const card = withPlaces(setup, alone, places.get(athlete.id));
      const means = setup.skills.map((skill) => skillCell(skill, card));
      return csvCells([...athleteCells(athlete), ...means, ...scoreCells(setup, card)]) + LINE_END;
    }),
  };
}

/** Text that many lines repeat is quoted once. */
function ratingsLayout(state: LeagueState, setup: Setup, onlyCoachId?: string): Layout {
  const coaches = coachesOf(state).filter(({ userId }) => !onlyCoachId || userId === onlyCoachId);
  const coachCells = new Map(coaches.map((coach) => [coach, csvCells([coach.displayName])]));
  const skillCells = setup.events.flatMap((event) =>
    event.skills.map((skill) => csvCells([event.name, skill.name])),
  );
  const hasAttempts = setup.skills.some(
    ({ skillKind, measure: { attempts = 1 } }) => skillKind === 'measure' && attempts > 1,
  );
  const timeOf = timeWriter();

  function coachLines({ coach, counted, note }: CoachRatings, start: string): string {
    const noteCell = note?.text.trim() ? csvCells([note.text]) : '';
    const end = (at: number, attempts?: readonly Cell[]): string =>
      `${coachCells.get(coach)},${timeOf(at)},${noteCell}` +
      (hasAttempts ? `,${csvCells([attempts?.join(' / ')])}` : '') +
      LINE_END;
    const lines: string[] = [];
    for (const rating of counted) {
      const { skill, stored } = rating;
      const cell = ratingCell(rating);
      lines[skill.index] =
        `${start},${skillCells[skill.index]},${cell},${end(stored.at, stored.attempts)}`;
    }
    // A note with no rating beside it gets a line of its own.
    return lines.length === 0 && note && noteCell ? `${start},,,,${end(note.at)}` : lines.join('');
  }

  const headings = [...ATHLETE_HEADINGS, 'Event', 'Skill', 'Rating', 'Coach', 'Time', 'Coach note'];
  return {
    headings: hasAttempts ? [...headings, 'Attempts'] : headings,
    writers: inBibOrder(state, setup, (athlete, frozen) => {
      const start = csvCells(athleteCells(athlete));
      return coachRatingsOf(frozen, setup, coaches, athlete.id)
        .map((given) => coachLines(given, start))
        .join('');
    }),
  };
}

/** These have their columns whichever way the tryout ranks. */
const IN_EVERY_SHEET = ['average', 'total', 'evened'];

function draftLayout(state: LeagueState, setup: Setup): Layout {
  const results = resultsOf(state, setup);
  const figures = figureColumns(results).filter(({ id }) => !IN_EVERY_SHEET.includes(id));
  const rankedBy = rankedByText(results);
  const events = setup.events.flatMap((event) => eventColumn(setup, event) ?? []);
  const facts = setup.skills.filter(({ skillKind }) => skillKind !== 'rating');
  const names = skillHeadings(setup);
  const extras = leagueExtras(state);

  function cellsOf(result: AthleteResult): Cell[] {
    const { athlete, card, byCoach, evened, rank } = result;
    const missed = missedTryouts(results, result).map(({ name }) => name);
    const missing = athlete.attendance === 'absent' ? ['Absent'] : missingParts(setup, card);
    return [
      rank,
      ...athleteCells(athlete),
      ...extras.map(({ cell }) => athlete[cell]),
      ...scoreCells(setup, card),
      rounded(evened?.average),
      ...[...figures, ...events].map(({ value }) => rounded(value(result))),
      ...facts.map((skill) => skillCell(skill, card)),
      byCoach.filter(isCounted).length,
      [...missed, ...missing].join(', '),
      byCoach
        .flatMap(({ coach, note }) =>
          note?.text.trim() ? `${coach.displayName}: ${note.text}` : [],
        )
        .join(' · '),
      ...(rankedBy ? [rankedBy] : []),
    ];
  }

  return {
    headings: [
      'Rank',
      ...ATHLETE_HEADINGS,
      ...extras.map(({ heading }) => heading),
      ...scoreHeadings(setup),
      'Evened average',
      ...[...figures, ...events].map(({ title }) => title),
      ...facts.map(({ index }) => names[index]!),
      'Coaches',
      'Missing',
      'Coach notes',
      ...(rankedBy ? ['Ranked by'] : []),
    ],
    writers: results.groups
      .flatMap(({ athletes }) => athletes)
      .map((result) => () => csvCells(cellsOf(result)) + LINE_END),
  };
}

const LAYOUTS = { averages: averagesLayout, ratings: ratingsLayout, draft: draftLayout };

/** A tryout's results as CSV text, as they stood when the job began. Ratings can be one coach's. */
export function* resultsCsv(
  state: LeagueState,
  setup: Setup,
  kind: ExportForm,
  onlyCoachId?: string,
): Job<string> {
  const { headings, writers } = LAYOUTS[kind](state, setup, onlyCoachId);
  const blocks: string[] = [];
  for (const write of writers) {
    blocks.push(write());
    yield { done: blocks.length, total: writers.length };
  }
  return csvFile(headings, blocks);
}
