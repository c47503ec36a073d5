import type { z } from 'zod';
import type { schemaParts } from '../changes/schemaParts';
import type { Fields } from '../fields/field';
import type { RowKind } from '../league/rows';
import type { LeagueState } from '../league/state';
import type { Edit } from '../rules/edit';

export type Op = 'upsert' | 'delete';

/** Makes the schema of each op's payload. An op without one does not exist. */
export type Schemas = (parts: typeof schemaParts) => Partial<Record<Op, z.ZodType<object>>>;

export type PayloadIn<S extends Schemas, O extends Op = Op> = O extends keyof ReturnType<S>
  ? Omit<z.output<NonNullable<ReturnType<S>[O]>>, 'updatedAt'>
  : never;

/** Everything that the server, the in-memory `Api` and a device know about one kind of change. */
export interface EntityRules<S extends Schemas> {
  schemas: S;
  /** Its declared fields, from which "Not saved" takes its words. */
  fields?: Fields;
  /** Who may write it. With "anyone", its own rules decide. */
  writer: 'owner' | 'member' | 'anyone';
  /** The field that names its parent, if it has REST routes. */
  parent?: 'id' | 'leagueId' | 'tryoutId' | 'eventId';
  /** The same for all changes to one thing. */
  key(payload: PayloadIn<S>): string;
  /** The entities that it names, those that tell its league first. Their rows are loaded. */
  names(payload: PayloadIn<S>): (string | null | undefined)[];
  /** The kinds of which its rules read every row. */
  readsAll?(payload: PayloadIn<S>): readonly RowKind[];
  /** The ids of any other rows that it may write. */
  alsoReads?(payload: PayloadIn<S>): string[];
  /** Whether its rules may count the ratings of its tryout. */
  readsRatings?(payload: PayloadIn<S, 'upsert'>): boolean;
  /** If it writes one row, which is no entity's: that row's id. It is loaded, and alone redrawn. */
  onlyRow?(payload: PayloadIn<S>, userId: string): string;
  /** Each change sets all that its key holds. So a repeat does nothing, and a newer one retires it. */
  setsWholeValue?: true;
  setsScale?(payload: PayloadIn<S, 'upsert'>): boolean;
  /** The latest stamp that it would replace, if that is not the latest on its row. */
  editedAt?(state: LeagueState, payload: PayloadIn<S>, userId: string): number;
  /** On a device: the payloads to queue for one that a screen made. It may refuse. */
  prepare?(state: LeagueState, payload: PayloadIn<S>, userId: string): PayloadIn<S>[];
  /** What it does. Each checks before it writes, and refuses by throwing. */
  upsert?(edit: Edit, payload: PayloadIn<S, 'upsert'>): void;
  delete?(edit: Edit, payload: PayloadIn<S, 'delete'>): void;
}

export const SETUP_KINDS = ['tryout', 'event', 'skill'] as const;
