import { model, Schema } from 'mongoose';

/** The id of a sign-in whose account was deleted, so that its device can be told to wipe itself. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const DeletedSession = model('DeletedSession', schema);
