import { model, Schema } from 'mongoose';

export interface InstallationRecord {
  _id: string;
  formatVersion: number;
  tokenSecret: string;
}

/** A single document: what every API process on this database must agree on. */
const schema = new Schema<InstallationRecord>(
  {
    _id: String,
    formatVersion: { type: Number, required: true },
    tokenSecret: { type: String, required: true },
  },
  { versionKey: false },
);

export const Installation = model('Installation', schema);
