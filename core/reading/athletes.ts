import { fold } from '../text/fold';
import { checkInKey, splitEvaluationKey } from '../league/keys';
import type { AthleteRow, CheckInRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { withMerged } from './merges';

/** An athlete as one tryout has them: with its bib and, once it is closed, their details of the day. */
export interface ListedAthlete extends AthleteRow {
  attendance?: CheckInRow['attendance'];
}

/** The league's roster. */
export function athletesOf(state: LeagueState): AthleteRow[] {
  return state.all('athlete').filter(({ deleted, mergedInto }) => !deleted && !mergedInto);
}

const wasInLeague = ({ addedAfter = 0 }: AthleteRow, { closing = Infinity }: TryoutRow): boolean =>
  addedAfter < closing;

/** A walk-up counts as checked in when they were added, and again when they were matched. */
function checkInsOf(state: LeagueState, tryout: TryoutRow, athlete: AthleteRow): CheckInRow[] {
  const { id, walkUp, stamps } = athlete;
  const row = state.get('checkIn', checkInKey(tryout.id, id));
  const checkIns = row ? [row] : [];
  if (walkUp?.tryoutId !== tryout.id) return checkIns;
  const { created, mergedInto: attendance = created } = stamps;
  const arrival = {
    attendance: 'here',
    bib: walkUp.bib,
    stamps: { created, attendance, bib: created },
  } as const;
  return [{ kind: 'checkIn', id, ...arrival }, ...checkIns];
}

function latest<Field extends 'attendance' | 'bib'>(
  checkIns: CheckInRow[],
  field: Field,
): CheckInRow[Field] | undefined {
  return checkIns
    .filter(({ stamps }) => stamps[field])
    .sort(
      (a, b) =>
        a.stamps[field]![0] - b.stamps[field]![0] || ((a[field] ?? '') < (b[field] ?? '') ? -1 : 1),
    )
    .at(-1)?.[field];
}

/** The bib that a tryout had last given an athlete at some time, if any. */
export function bibGivenBy(
  state: LeagueState,
  tryout: TryoutRow,
  athleteId: string,
  at: number,
): string | undefined {
  const checkIns = withMerged(state, athleteId).flatMap((row) => checkInsOf(state, tryout, row));
  return latest(
    checkIns.filter(({ stamps }) => stamps.bib && stamps.bib[0] <= at),
    'bib',
  );
}

/** The very same row, if the tryout has nothing of its own to say about them. */
export function athleteIn(
  state: LeagueState,
  tryout: TryoutRow,
  athlete: AthleteRow,
): ListedAthlete {
  const rows = athlete.mergedIds ? withMerged(state, athlete.id) : [athlete];
  const all = [athlete, ...rows.slice(1).sort((a, b) => (a.id < b.id ? -1 : 1))];
  const present =
    all.find((row) => wasInLeague(row, tryout)) ??
    all.find(({ walkUp }) => walkUp?.tryoutId === tryout.id) ??
    athlete;
  const { closing = Infinity } = tryout;
  const details = present.past?.find(({ closings }) => closings >= closing) ?? present;
  const checkIns = rows.flatMap((row) => checkInsOf(state, tryout, row));
  if (details === athlete && checkIns.length === 0) return athlete;
  const { birthYear, ageGroup, notes } = details;
  const bib = latest(checkIns, 'bib') ?? details.bib;
  // A walk-up has no birth year to stand still, so they take that of whom they turned out to be.
  const born = present.walkUp ? (birthYear ?? athlete.birthYear) : birthYear;
  return {
    ...athlete,
    bib,
    birthYear: born,
    ageGroup,
    notes,
    attendance: latest(checkIns, 'attendance'),
  };
}

/** A tryout's list. Whoever came or was rated is on it, so that narrowing it hides no rating. */
export function athletesIn(state: LeagueState, tryout: TryoutRow): ListedAthlete[] {
  const isNarrowed = (tryout.ageGroups ?? tryout.athleteIds) !== undefined;
  const ageGroups = new Set(tryout.ageGroups?.map(fold));
  const picked = new Set(tryout.athleteIds);
  let ratedIds: Set<string> | undefined;
  const isRated = ({ id }: AthleteRow): boolean => {
    ratedIds ??= new Set(
      state
        .under('evaluation', tryout.id)
        .filter(({ ratings, note }) => note?.text || ratings.some(({ value }) => value !== null))
        .map((evaluation) => splitEvaluationKey(evaluation.id)[1]),
    );
    return ratedIds.has(id);
  };

  return athletesOf(state)
    .map((athlete) => athleteIn(state, tryout, athlete))
    .filter((listed) => {
      const isInGroup =
        !isNarrowed || (ageGroups.size > 0 && ageGroups.has(fold(listed.ageGroup ?? '')));
      const belongs = (row: AthleteRow): boolean =>
        (wasInLeague(row, tryout) && (isInGroup || picked.has(row.id))) ||
        row.walkUp?.tryoutId === tryout.id ||
        isRated(row);
      return (
        listed.attendance === 'here' ||
        (listed.mergedIds ? withMerged(state, listed.id) : [listed]).some(belongs)
      );
    });
}
