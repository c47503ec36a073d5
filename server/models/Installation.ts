import { model, Schema } from 'mongoose';

export interface InstallationRecord {
  _id: string;
  formatVersion: number;
  /** Set while some rows may still be in the format before. */
  isMigrating?: boolean;
  tokenSecret: string;
}

/** A single document: what every API process on this database must agree on. */
const schema = new Schema<InstallationRecord>(
  {
    _id: String,
    formatVersion: { type: Number, required: true },
    isMigrating: Boolean,
    tokenSecret: { type: String, required: true },
  },
  { versionKey: false },
);

export const Installation = model('Installation', schema);
