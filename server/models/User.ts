import { model, Schema } from 'mongoose';

export interface UserRecord {
  _id: string;
  /** In lower case. */
  email: string;
  displayName: string;
  passwordHash: string;
  createdAt: Date;
  /** Kept by the write path, so that finding a user's leagues never searches across leagues. */
  leagueIds: string[];
  /** Those that they have left, which still hold their name. */
  formerLeagueIds?: string[];
}

const schema = new Schema<UserRecord>(
  {
    _id: String,
    email: { type: String, required: true, unique: true },
    displayName: { type: String, required: true },
    passwordHash: { type: String, required: true },
    createdAt: { type: Date, required: true },
    leagueIds: [String],
    formerLeagueIds: [String],
  },
  { versionKey: false },
);

export const User = model('User', schema);
