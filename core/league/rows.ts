import type { ATHLETE_FIELDS, KeptDetails } from '../fields/athlete';
import type { Stored } from '../fields/field';
import type {
  EVENT_FIELDS,
  LEAGUE_FIELDS,
  SKILL_FIELDS,
  TRYOUT_FIELDS,
  TRYOUT_SETTINGS,
} from '../fields/setup';
import type { ScaleVersion, SkillScaleVersion } from '../skills/scaleHistory';
import type { Choice, RubricBand, SentAttempt, StepLabel } from '../skills/skill';
import type { FieldEdits, Stamp, Stamps } from './stamps';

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

export interface LeagueRow extends Stamped, Stored<typeof LEAGUE_FIELDS> {
  kind: 'league';
  ownerId: string;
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
  /** The commit after which they last left. Unlike a time, no wrong clock can misorder it. */
  leftAfter?: number;
  /** Set on a former member who went by their own choice. */
  hasLeft?: true;
}

/** One record of a child. Both names may be empty for a walk-up. */
export interface AthleteRow extends Deletable, Stored<typeof ATHLETE_FIELDS> {
  kind: 'athlete';
  /** Where a coach added them, and under which bib. `turn` is set when that tryout is erased. */
  walkUp?: { tryoutId: string; bib: string; ageGroup?: string; turn?: number };
  /** The coach who added a walk-up, and whether they have undone that. */
  addedBy?: string;
  isTakenBack?: true;
  /** Set once those details have been edited. It serves a closing that had not heard of them. */
  asAdded?: KeptDetails;
  /** The owner's "same child" and "different children". */
  mergedInto?: string;
  differentFrom?: readonly string[];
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

/** A coach's ratings up to `ratingsUntil` do not count, nor their other entries up to `until`. */
export interface SetAside {
  coachId: string;
  until: number;
  ratingsUntil?: number;
  /** Walk-ups who stay, because something else stood of them. Not every device can see that. */
  keeps?: string[];
}

/** From its first closing on, `stamps.list` is that closing's stamp. */
export interface TryoutRow
  extends Deletable, Worded, Stored<typeof TRYOUT_FIELDS & typeof TRYOUT_SETTINGS> {
  kind: 'tryout';
  status: TryoutStatus;
  /** While it is closed: when the server closed it. */
  closedAt?: number;
  /** And who had joined by then. Unset if a restored server lacks one, who may be back under a new id. */
  membersThen?: readonly string[];
  /** The latest closing time that devices have given back after a restore, in whatever order. */
  givenBackClosedAt?: number;
  /** Every scale that it has had. Never shortened: ratings hold places in it. */
  scales: readonly ScaleVersion[];
  leftOut?: readonly LeftOut[];
  setAside?: readonly SetAside[];
  /** Its events, as the latest reorder named them. */
  order?: readonly string[];
  /** How many skills it has ever had, and so the next skill's slot. */
  slots: number;
}

export interface EventRow extends Deletable, Stored<typeof EVENT_FIELDS> {
  kind: 'event';
  tryoutId: string;
  position: number;
  /** Its skills, as the latest reorder named them. */
  order?: readonly string[];
}

export interface SkillRow extends Deletable, Worded, Stored<typeof SKILL_FIELDS> {
  kind: 'skill';
  tryoutId: string;
  eventId: string;
  position: number;
  weight: number;
  /** A small number that stands for this skill in ratings, in place of its long id. */
  slot: number;
  /** Each change of its kind or scale. Without any, it is a rating on the tryout's scale. */
  scales?: readonly SkillScaleVersion[];
  /** The tryout's scale that its measure's bands were written for. */
  bandsScaleId?: string;
  /** The value of every choice that it has offered, which an offline coach may still send. */
  offered?: readonly number[];
  /** The words of those that it no longer has, so that one can be put back. */
  removedChoices?: readonly Choice[];
}

/** One coach's rating of one skill, as it was entered. */
export interface StoredRating {
  slot: number;
  /** A step, a choice's value or a measure's first attempt. `null` once cleared. */
  value: number | null;
  at: number;
  /** The place, in the skill's history, of the scale that it was made on. */
  scale: number;
  /** A measure's attempts, if there are several or one was not finished. */
  attempts?: readonly SentAttempt[];
  /** A choice's values, if there are several. */
  values?: readonly number[];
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

export type Attendance = 'here' | 'absent';

/** One thing that one coach said of an athlete at a tryout. `null` empties a field. */
export interface CheckIn extends FieldEdits<KeptDetails> {
  id: string;
  coachId: string;
  stamp: Stamp;
  attendance?: Attendance | null;
  /** Said of everyone who had not come yet, and not of this athlete alone. */
  isRest?: true;
  /** Said by the owner, to put them on the list or to correct their details there. */
  isListing?: true;
  /** Taken back. It stays, emptied, so that a repeat does not revive it. */
  isUndone?: true;
}

export interface CheckInRow {
  kind: 'checkIn';
  id: string;
  said: readonly CheckIn[];
}

export interface ListLine extends KeptDetails {
  id: string;
  offRoster?: boolean;
}

/** The roster as the owner had it when a tryout first closed. It holds no names or notes. */
export interface ListRow {
  kind: 'list';
  id: string;
  athletes: readonly ListLine[];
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
export type SharedRow = EntityRow | MemberRow | EvaluationRow | CheckInRow | ListRow | TombstoneRow;

/** About how many bytes a league stores, by `setup/<who>` and `ratings/<who>`: a user's id, or `coaches`. */
export type Usage = Record<string, number>;

/** The league's counter: its latest commit. */
export interface HeadRow {
  kind: 'head';
  id: string;
  cursor: string;
  at: number;
  /** Who is told that the league moved. */
  memberIds: readonly string[];
  /** The tryouts that have `ownRatingsOnly`. */
  privateIds?: readonly string[];
  /** How many athletes, tryouts, events and skills the owner has ever made. */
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
