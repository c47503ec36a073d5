import type { ScaleVersion, SkillScaleVersion } from '../skills/scaleHistory';
import type { Choice, Measure, RubricBand, StepLabel } from '../skills/skill';
import type { FieldEdits, Stamps } from './stamps';

export type Role = 'owner' | 'coach';
export type TryoutStatus = 'draft' | 'open' | 'closed';

interface Stamped {
  id: string;
  stamps: Stamps;
}

interface Deletable extends Stamped {
  /** Set on what the owner deleted, and not on what lies under it. `at` is the server's time. */
  deleted?: { at: number; ratingsShown?: number };
}

export interface LeagueRow extends Stamped {
  kind: 'league';
  name: string;
  sport?: string;
  season?: string;
  ownerId: string;
  /** How often a tryout has been closed. It orders closings and edits of the roster. */
  closings?: number;
  /** The import's columns, latest first, by a hash of a file's headings. */
  columnChoices?: readonly { headings: number; columns: readonly (number | null)[] }[];
}

/** A former member keeps a row, so that their ratings still count. */
export interface MemberRow {
  kind: 'member';
  id: string;
  userId: string;
  role: Role | 'former';
  displayName: string;
  /** When they joined or, for a former member, left. */
  since: number;
  /** When they first joined, if that is not `since`. */
  firstJoinedAt?: number;
  /** Set on a former member who went by their own choice. */
  hasLeft?: true;
}

/** What changes about an athlete from season to season. */
export interface AthleteDetails {
  bib?: string;
  birthYear?: number;
  ageGroup?: string;
  notes?: string;
}

export interface AthleteRow extends Deletable, AthleteDetails {
  kind: 'athlete';
  /** Both names may be empty for a walk-up. */
  firstName: string;
  lastName: string;
  /** The league's count of closings when they were added. */
  addedAfter?: number;
  /** Earlier details, oldest first, each as it stood up to that count of closings. */
  past?: readonly (AthleteDetails & { closings: number })[];
  /** Where a coach added them, and under which bib and age group. */
  walkUp?: { tryoutId: string; bib: string; ageGroup?: string };
  /** The athlete whom this one turned out to be, and the other end of that link. */
  mergedInto?: string;
  mergedIds?: readonly string[];
}

/** Words follow changes of scale as ratings do, so `…On` is the place of the scale that they name. */
export interface ScaleWords {
  /** A tryout's alone. They stay with the ends of the scale. */
  lowLabel?: string;
  highLabel?: string;
  stepLabels?: readonly StepLabel[];
  stepLabelsOn?: number;
  wordsOnChips?: boolean;
  rubric?: readonly RubricBand[];
  rubricOn?: number;
}

interface Worded extends ScaleWords {
  /** The words that the latest changes of scale replaced, for their undo. */
  replacedWords?: readonly { scaleId: string; words: FieldEdits<ScaleWords> }[];
}

/** A coach whose ratings do not count: of one athlete, or of all. */
export interface LeftOut {
  coachId: string;
  athleteId?: string;
}

export interface TryoutRow extends Deletable, Worded {
  kind: 'tryout';
  name: string;
  date: string;
  status: TryoutStatus;
  /** While it is closed: when the server closed it, and which of the league's closings that was. */
  closedAt?: number;
  closing?: number;
  /** Every scale that it has had. Never shortened: ratings hold places in it. */
  scales: readonly ScaleVersion[];
  /** Whether it is a points sheet. */
  total?: boolean;
  /** With either of these, its list is narrowed to the athletes that they name. */
  ageGroups?: readonly string[];
  athleteIds?: readonly string[];
  leftOut?: readonly LeftOut[];
  /** How many skills it has ever had, and so the next skill's slot. */
  slots: number;
}

export interface EventRow extends Deletable {
  kind: 'event';
  tryoutId: string;
  name: string;
  position: number;
  optional?: boolean;
}

export interface SkillRow extends Deletable, Worded {
  kind: 'skill';
  tryoutId: string;
  eventId: string;
  name: string;
  position: number;
  weight: number;
  guidance?: string;
  /** A small number that stands for this skill in ratings, in place of its long id. */
  slot: number;
  /** Each change of its kind or scale. Without any, it is a rating on the tryout's scale. */
  scales?: readonly SkillScaleVersion[];
  measure?: Measure;
  choices?: readonly Choice[];
  /** The value of every choice that it has offered, which an offline coach may still send. */
  offered?: readonly number[];
}

/** One coach's rating of one skill, as it was entered. */
export interface StoredRating {
  slot: number;
  /** A step, a choice's value or a measure's first attempt. `null` once cleared. */
  value: number | null;
  at: number;
  /** The place, in the skill's history, of the scale that it was made on. */
  scale: number;
  /** A measure's attempts, if there are several. */
  attempts?: readonly number[];
}

/** The slot that stands for the note, in `ties` and `late`. */
export const NOTE_SLOT = -1;

/** Everything that one coach has entered for one athlete in one tryout. */
export interface EvaluationRow {
  kind: 'evaluation';
  id: string;
  ratings: readonly StoredRating[];
  note?: { text: string; at: number };
  /** What arrived while the tryout was closed: the slots taken, and those that are still refused. */
  late?: { taken: readonly number[]; refused: readonly { slot: number; at: number }[] };
  /** By slot, the second half of its stamp. Never pulled: only the server's judgement needs it. */
  ties?: Readonly<Partial<Record<number, string>>>;
}

/** Whether an athlete came to one tryout, and the bib that they were given there. */
export interface CheckInRow extends Stamped {
  kind: 'checkIn';
  attendance?: 'here' | 'absent';
  bib?: string;
}

/** What is left of an erased entity: enough to refuse late edits, and no names. */
export interface TombstoneRow {
  kind: 'tombstone';
  id: string;
  /** An erased skill's place in the evaluations. */
  skill?: { tryoutId: string; slot: number };
}

export type DeletableRow = AthleteRow | TryoutRow | EventRow | SkillRow;
export type EntityRow = LeagueRow | DeletableRow;

/** The rows that devices copy. */
export type SharedRow = EntityRow | MemberRow | EvaluationRow | CheckInRow | TombstoneRow;

/** About how many bytes a league stores. */
export interface Usage {
  setup: number;
  /** With notes and check-ins. */
  ratings: number;
}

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
  usage?: Usage;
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
