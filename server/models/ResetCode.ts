import { model, Schema } from 'mongoose';

/** The latest reset code of an email address, whose fingerprint is the `_id`. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    codeHash: { type: String, required: true },
    requestId: String,
    triesLeft: { type: Number, required: true },
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const ResetCode = model('ResetCode', schema);
