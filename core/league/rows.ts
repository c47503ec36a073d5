import type { ScaleVersion } from '../scale';
import type { Stamps } from './stamps';

export type Role = 'owner' | 'coach';
export type TryoutStatus = 'draft' | 'open' | 'closed';

interface Stamped {
  id: string;
  stamps: Stamps;
}

export interface LeagueRow extends Stamped {
  kind: 'league';
  name: string;
  sport?: string;
  season?: string;
  ownerId: string;
}

/** A former member keeps a nameless row, so that their ratings still count. */
export interface MemberRow {
  kind: 'member';
  id: string;
  userId: string;
  role: Role | 'former';
  displayName: string;
  /** When they joined or, for a former member, left. */
  since: number;
}

export interface AthleteRow extends Stamped {
  kind: 'athlete';
  firstName: string;
  lastName: string;
  bib?: string;
  birthYear?: number;
  ageGroup?: string;
  notes?: string;
}

export interface StepLabel {
  value: number;
  label: string;
}

export interface TryoutRow extends Stamped {
  kind: 'tryout';
  name: string;
  date: string;
  status: TryoutStatus;
  /** When the server last closed it. */
  closedAt?: number;
  /** Every scale that it has had, the current one last. Never shortened: marks index it. */
  scales: readonly ScaleVersion[];
  lowLabel?: string;
  highLabel?: string;
  stepLabels?: readonly StepLabel[];
  /** How many skills it has ever had, and so the next skill's slot. */
  slots: number;
}

export interface EventRow extends Stamped {
  kind: 'event';
  tryoutId: string;
  name: string;
  position: number;
}

export interface SkillRow extends Stamped {
  kind: 'skill';
  tryoutId: string;
  eventId: string;
  name: string;
  position: number;
  weight: number;
  guidance?: string;
  /** A small number that stands for this skill in marks, in place of its long id. */
  slot: number;
}

/**
 * One coach's rating of one skill, as it was entered: `scale` indexes the tryout's history, and
 * readers follow the value from there. A `null` value marks a cleared rating.
 */
export type Mark = readonly [slot: number, value: number | null, at: number, scale: number];

/** Where a mark or note came from. */
export type Origin = readonly [tie: string, commit: number, deviceId: string];

/** The slot that stands for the note, in `origins` and `late`. */
export const NOTE_SLOT = -1;

/** Everything that one coach has entered for one athlete in one tryout. */
export interface EvaluationRow {
  kind: 'evaluation';
  id: string;
  marks: readonly Mark[];
  note?: { text: string; at: number };
  /** The slots that arrived after the closing at `closedAt`. */
  late?: { closedAt: number; taken: readonly number[]; refused: readonly number[] };
  /** By slot. Never pulled: only the server's judgement needs it. */
  origins?: Readonly<Partial<Record<number, Origin>>>;
}

/** What is left of a deleted entity: enough to refuse late edits, and no names. */
export interface DeletedRow {
  kind: 'deleted';
  id: string;
  /** A deleted skill's place in the evaluations. */
  marks?: { tryoutId: string; slot: number };
}

export type EntityRow = LeagueRow | AthleteRow | TryoutRow | EventRow | SkillRow;

/** The rows that devices copy. */
export type SharedRow = EntityRow | MemberRow | EvaluationRow | DeletedRow;

/** The league's counter: its latest commit. */
export interface HeadRow {
  kind: 'head';
  id: string;
  cursor: string;
  at: number;
  /** Who is told that the league moved. */
  memberIds: readonly string[];
  /** How many athletes, tryouts, events and skills the league has ever had. */
  entityCount: number;
}

/** Proof that a cursor came from this history, and not from one that a restore undid. */
export interface CommitRow {
  kind: 'commit';
  id: string;
  cursor: string;
}

/** Proof that a change has been judged, with the time that it was given. */
export interface ReceiptRow {
  kind: 'receipt';
  id: string;
  at: number;
  /** If it was refused: the rest of the stamp under which it will be judged again. */
  refusedTie?: string;
}

export type Row = SharedRow | HeadRow | CommitRow | ReceiptRow;
export type RowKind = Row['kind'];
export type RowOf<Kind extends RowKind> = Extract<Row, { kind: Kind }>;

export function isShared(row: Row): row is SharedRow {
  return row.kind !== 'head' && row.kind !== 'commit' && row.kind !== 'receipt';
}
