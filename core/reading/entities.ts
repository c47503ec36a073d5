import { currentMembers, requireMember } from '../league/members';
import type { EntityRow, LeagueRow, Role, EvaluationRow, TryoutRow } from '../league/rows';
import { lastEditedAt } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { ratingsIn } from './ratings';
import { currentScale, skillsOfTryout } from './setup';

// Rows as the HTTP API shows them.

interface League extends Omit<LeagueRow, 'kind' | 'stamps'> {
  createdAt: string;
  updatedAt: string;
}

export interface LeagueSummary extends League {
  role: Role;
  tryoutCount: number;
}

export interface Rating {
  id: string;
  tryoutId: string;
  athleteId: string;
  skillId: string;
  coachId: string;
  value: number;
  updatedAt: string;
}

const UUID_LENGTH = 36;

export function isoTime(at: number): string {
  return new Date(at).toISOString();
}

export function leagueSummary(state: LeagueState, userId: string): LeagueSummary {
  const role = requireMember(state, userId);
  const league = state.get('league', state.leagueId)!;
  const { id, name, sport, season, ownerId, stamps } = league;
  const createdAt = isoTime(stamps.created[0]);
  const updatedAt = isoTime(lastEditedAt(league));
  const tryoutCount = state.all('tryout').length;
  return { id, name, sport, season, ownerId, createdAt, updatedAt, role, tryoutCount };
}

export function publicEntity(state: LeagueState, row: EntityRow, userId: string): object {
  const { leagueId } = state;
  switch (row.kind) {
    case 'league':
      return leagueSummary(state, userId);
    case 'athlete': {
      const { id, firstName, lastName, bib, birthYear, ageGroup, notes } = row;
      const createdAt = isoTime(row.stamps.created[0]);
      return { id, leagueId, firstName, lastName, bib, birthYear, ageGroup, notes, createdAt };
    }
    case 'tryout': {
      const { id, name, date, status, lowLabel, highLabel, stepLabels } = row;
      const { id: scaleId, min: scaleMin, max: scaleMax, step: scaleStep } = currentScale(row);
      const scale = { scaleId, scaleMin, scaleMax, scaleStep, lowLabel, highLabel, stepLabels };
      return { id, leagueId, name, date, status, ...scale };
    }
    case 'event': {
      const { id, tryoutId, name, position } = row;
      return { id, tryoutId, name, position };
    }
    case 'skill': {
      const { id, eventId, name, position, weight, guidance } = row;
      return { id, eventId, name, position, weight, guidance };
    }
  }
}

export function publicMembers(state: LeagueState): object[] {
  return currentMembers(state).map(({ userId, displayName, role, since }) => ({
    leagueId: state.leagueId,
    userId,
    displayName,
    role,
    joinedAt: isoTime(since),
  }));
}

/** A rating's id is that of the change that set it, with which its tie-breaker ends. */
export function publicRatings(
  state: LeagueState,
  tryout: TryoutRow,
  evaluations: readonly EvaluationRow[],
): Rating[] {
  return ratingsIn(state, evaluations, tryout, skillsOfTryout(state, tryout.id)).map(
    ({ athleteId, skillId, coachId, value, at, origin }) => ({
      id: origin![0].slice(-UUID_LENGTH),
      tryoutId: tryout.id,
      athleteId,
      skillId,
      coachId,
      value,
      updatedAt: isoTime(at),
    }),
  );
}
