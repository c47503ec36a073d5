import { model, Schema } from 'mongoose';

/** The id of a sign-in that a deletion or a password reset ended, so that its device can be told to wipe itself. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    byReset: Boolean,
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const DeletedSession = model('DeletedSession', schema);
