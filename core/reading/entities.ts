import { ATHLETE_FIELDS } from '../fields/athlete';
import { valuesOf, type Fields } from '../fields/field';
import {
  EVENT_FIELDS,
  LEAGUE_FIELDS,
  SKILL_FIELDS,
  TRYOUT_FIELDS,
  TRYOUT_SETTINGS,
} from '../fields/setup';
import { splitEvaluationKey } from '../league/keys';
import { currentMembers, requireMember } from '../league/members';
import type { EntityRow, LeagueRow, Role, EvaluationRow, SkillRow } from '../league/rows';
import { lastEditedAt } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { toSent, UNFINISHED, type SentAttempt } from '../skills/skill';
import { attemptsOf, choicesIn, givenIn } from './ratings';
import { currentScale, indexOf, tryoutOf, tryoutsOf, type Setup } from './setup';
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
  /** `null` if the athlete did not finish. */
  value: number | null;
  attempts?: readonly SentAttempt[];
  values?: readonly number[];
  /** The athlete whom it was entered for, if they have since been merged into this one. */
  enteredFor?: string;
  updatedAt: string;
}

const UUID_LENGTH = 36;

export function isoTime(at: number): string {
  return new Date(at).toISOString();
}

function shown<F extends Fields, Row extends EntityRow>(
  fields: F,
  row: Row,
): Pick<Row, 'id' | (keyof F & keyof Row)> {
  const open = Object.entries(fields).filter(([, { isInternal }]) => !isInternal);
  return { ...valuesOf(Object.fromEntries(open) as F, row), id: row.id } as never;
}

export function leagueSummary(state: LeagueState, userId: string): LeagueSummary {
  const role = requireMember(state, userId);
  const league = state.get('league', state.leagueId)!;
  const { ownerId, stamps } = league;
  const createdAt = isoTime(stamps.created[0]);
  const updatedAt = isoTime(lastEditedAt(league));
  const tryoutCount = tryoutsOf(state).length;
  return { ...shown(LEAGUE_FIELDS, league), ownerId, createdAt, updatedAt, role, tryoutCount };
}

function publicSkill(state: LeagueState, row: SkillRow): object {
  const { eventId } = row;
  const skill = placeSkill(tryoutOf(state, row), state.get('event', eventId)!, row, 0);
  const { skillKind: kind, measure, choices, several, rubric } = skill;
  const { id: scaleId, min, max, step, lowIsBest } = skill.scale;
  const ownScale = !skill.isOnTryoutsScale && {
    scale: { min, max, step, lowIsBest },
    ...skill.labels,
  };
  const byKind = {
    rating: { ...ownScale, rubric: row.rubric && rubric },
    measure: { measure },
    choice: { choices, several },
  };
  const ofOneKind = { measure: undefined, choices: undefined, several: undefined };
  const ofAnyKind = { ...shown(SKILL_FIELDS, row), ...ofOneKind };
  return { ...ofAnyKind, eventId, position: indexOf(state, row), kind, scaleId, ...byKind[kind] };
}

export function publicEntity(state: LeagueState, row: EntityRow, userId: string): object {
  const { leagueId } = state;
  switch (row.kind) {
    case 'league':
      return leagueSummary(state, userId);
    case 'athlete': {
      const createdAt = isoTime(row.stamps.created[0]);
      return { ...shown(ATHLETE_FIELDS, row), leagueId, mergedInto: row.mergedInto, createdAt };
    }
    case 'tryout': {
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
      return {
        ...shown({ ...TRYOUT_FIELDS, ...TRYOUT_SETTINGS }, row),
        leagueId,
        status: row.status,
        ...scale,
      };
    }
    case 'event':
      return { ...shown(EVENT_FIELDS, row), tryoutId: row.tryoutId, position: indexOf(state, row) };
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
  setup: Setup,
  evaluations: readonly EvaluationRow[],
): Rating[] {
  return givenIn(state, setup, evaluations)
    .flatMap(({ counted }) => counted)
    .map(({ athleteId, skill, coachId, value, stored, evaluation }) => ({
      id: evaluation.ties![stored.slot]!.slice(-UUID_LENGTH),
      tryoutId: setup.tryout.id,
      athleteId,
      skillId: skill.id,
      coachId,
      value: value === UNFINISHED ? null : value,
      attempts: skill.skillKind === 'measure' ? attemptsOf(stored).map(toSent) : undefined,
      values: skill.skillKind === 'choice' ? choicesIn(skill, stored) : undefined,
      enteredFor: evaluation.id.includes(athleteId)
        ? undefined
        : splitEvaluationKey(evaluation.id)[1],
      updatedAt: isoTime(stored.at),
    }));
}
