import { model, Schema } from 'mongoose';

export interface InstallationRecord {
  _id: string;
  formatVersion: number;
  /** Set while some rows may still be in an earlier format: the earliest of those. */
  migratingFrom?: number;
  /** How format 2 said that some rows may still be in format 1. */
  isMigrating?: boolean;
  tokenSecret: string;
}

/** A single document: what every API process on this database must agree on. */
const schema = new Schema<InstallationRecord>(
  {
    _id: String,
    formatVersion: { type: Number, required: true },
    migratingFrom: Number,
    isMigrating: Boolean,
    tokenSecret: { type: String, required: true },
  },
  { versionKey: false },
);

export const Installation = model('Installation', schema);
