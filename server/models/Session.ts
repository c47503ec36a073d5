import { model, Schema } from 'mongoose';

/** One sign-in. A token names it, so removing it revokes the token. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    userId: { type: String, required: true, index: true },
    /** To within a day. Earlier releases left it out, and ended a sign-in at `expiresAt`. */
    usedAt: Number,
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const Session = model('Session', schema);
