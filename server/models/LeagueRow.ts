import { model, Schema, type mongo } from 'mongoose';
import type { RowKind } from '@/core/league/rows';

export const BY_ID = { _id: 1 } as const;
export const BY_KIND = { leagueId: 1, kind: 1, commit: 1, _id: 1 } as const;

/**
 * One row of a league. Every kind shares this collection, so that a commit reads what it needs in
 * one query and a pull in one index scan. Each index that a query uses, but `_id`, begins
 * with the shard key.
 */
export interface RowDocument {
  _id: string;
  leagueId: string;
  kind: RowKind | 'syncTimes';
  /** The row as JSON. */
  body: string;
  /** An evaluation's ties as JSON, apart because no pull needs them. */
  ties?: string;
  /** On the head and the rows that devices copy: the number of the commit that last wrote it. */
  commit?: number;
  /** The cursor of that commit. */
  cursor?: string;
  /** On the head: the commit's news as JSON, and which process has already told its own. */
  news?: string;
  writer?: string;
  /** On the head of a deleted league whose rows are not all gone yet. */
  erasing?: true;
  /** On what is in Recently deleted: when its time is up. */
  eraseAt?: number;
  /** With that: when the server last looked at it, to the hour. */
  seenAt?: number;
  /** On a receipt. */
  expiresAt?: Date;
  /** On the one `syncTimes` document: when each coach last synced. */
  times?: Record<string, number>;
}

const schema = new Schema<RowDocument>(
  {
    _id: String,
    leagueId: { type: String, required: true },
    kind: { type: String, required: true },
    body: String,
    ties: String,
    commit: Number,
    cursor: String,
    news: String,
    writer: String,
    erasing: Boolean,
    eraseAt: Number,
    seenAt: Number,
    expiresAt: Date,
    times: Schema.Types.Mixed,
  },
  { versionKey: false },
);
schema.index(BY_KIND);
schema.index({ leagueId: 1, erasing: 1 }, { partialFilterExpression: { erasing: true } });
schema.index({ leagueId: 1, eraseAt: 1 }, { partialFilterExpression: { eraseAt: { $gt: 0 } } });
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0, sparse: true });

const LeagueRow = model('LeagueRow', schema);

/** The driver's own collection: casting thousands of rows through Mongoose would double a sync. */
export function leagueRows(): mongo.Collection<RowDocument> {
  return LeagueRow.db.db!.collection(LeagueRow.collection.name);
}
