import { model, Schema } from 'mongoose';

/** The id of a sign-in that the server has ended, so that its device can be told to wipe itself. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    byReset: Boolean,
    bySignOut: Boolean,
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const DeletedSession = model('DeletedSession', schema);
