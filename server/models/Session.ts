import { model, Schema } from 'mongoose';

/** One sign-in. A token names it, so removing it revokes the token. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    userId: { type: String, required: true, index: true },
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const Session = model('Session', schema);
