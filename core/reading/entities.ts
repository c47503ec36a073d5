import { splitEvaluationKey } from '../league/keys';
import { currentMembers, requireMember } from '../league/members';
import type { EntityRow, LeagueRow, Role, EvaluationRow, SkillRow } from '../league/rows';
import { lastEditedAt } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { withMerged } from './merges';
import { attemptsOf, isLeftOut, ratingsIn } from './ratings';
import { currentScale, tryoutOf, tryoutsOf, type Setup } from './setup';
import { labelsOf, placeSkill } from './skills';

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
  attempts?: readonly number[];
  /** The athlete whom it was entered for, if they have since been merged into this one. */
  enteredFor?: string;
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
  const tryoutCount = tryoutsOf(state).length;
  return { id, name, sport, season, ownerId, createdAt, updatedAt, role, tryoutCount };
}

function publicSkill(state: LeagueState, row: SkillRow): object {
  const { id, eventId, name, position, weight, guidance } = row;
  const skill = placeSkill(tryoutOf(state, row), state.get('event', eventId)!, row, 0);
  const { skillKind: kind, measure, choices, rubric } = skill;
  const { id: scaleId, min, max, step, lowIsBest } = skill.scale;
  const ownScale = !skill.isOnTryoutsScale && {
    scale: { min, max, step, lowIsBest },
    ...skill.labels,
  };
  const byKind = {
    rating: { ...ownScale, rubric: row.rubric && rubric },
    measure: { measure },
    choice: { choices },
  };
  return { id, eventId, name, position, weight, guidance, kind, scaleId, ...byKind[kind] };
}

export function publicEntity(state: LeagueState, row: EntityRow, userId: string): object {
  const { leagueId } = state;
  switch (row.kind) {
    case 'league':
      return leagueSummary(state, userId);
    case 'athlete': {
      const { id, firstName, lastName, bib, birthYear, ageGroup, notes, mergedInto } = row;
      const createdAt = isoTime(row.stamps.created[0]);
      return {
        id,
        leagueId,
        firstName,
        lastName,
        bib,
        birthYear,
        ageGroup,
        notes,
        mergedInto,
        createdAt,
      };
    }
    case 'tryout': {
      const { id, name, date, status, total, ageGroups, athleteIds } = row;
      const {
        id: scaleId,
        min: scaleMin,
        max: scaleMax,
        step: scaleStep,
        lowIsBest,
      } = currentScale(row);
      const scale = {
        scaleId,
        scaleMin,
        scaleMax,
        scaleStep,
        lowIsBest,
        ...labelsOf(row, row.scales),
      };
      return { id, leagueId, name, date, status, ...scale, total, ageGroups, athleteIds };
    }
    case 'event': {
      const { id, tryoutId, name, position, optional } = row;
      return { id, tryoutId, name, position, optional };
    }
    case 'skill':
      return publicSkill(state, row);
  }
}

export interface Member {
  leagueId: string;
  userId: string;
  displayName: string;
  email?: string;
  role: string;
  joinedAt: string;
}

/** Only the owner is given the emails, to tell namesakes apart. */
export function publicMembers(
  state: LeagueState,
  askerId: string,
  emailOf: (userId: string) => string | undefined,
): Member[] {
  const isOwner = requireMember(state, askerId) === 'owner';
  return currentMembers(state).map(({ userId, displayName, role, since }) => ({
    leagueId: state.leagueId,
    userId,
    displayName,
    email: isOwner ? emailOf(userId) : undefined,
    role,
    joinedAt: isoTime(since),
  }));
}

/** A rating's id is that of the change that set it, with which its tie-breaker ends. */
export function publicRatings(
  state: LeagueState,
  { tryout, skills, skillsBySlot }: Setup,
  evaluations: readonly EvaluationRow[],
): Rating[] {
  return ratingsIn(state, evaluations, skills)
    .filter(
      ({ athleteId, coachId }) =>
        !tryout.leftOut || !isLeftOut(tryout, withMerged(state, athleteId), coachId),
    )
    .map(({ athleteId, skillId, coachId, value, stored, evaluation }) => ({
      id: evaluation.ties![stored.slot]!.slice(-UUID_LENGTH),
      tryoutId: tryout.id,
      athleteId,
      skillId,
      coachId,
      value,
      attempts:
        skillsBySlot.get(stored.slot)!.skillKind === 'measure' ? attemptsOf(stored) : undefined,
      enteredFor: evaluation.id.includes(athleteId)
        ? undefined
        : splitEvaluationKey(evaluation.id)[1],
      updatedAt: isoTime(stored.at),
    }));
}
