import { model, Schema } from 'mongoose';

/** One limit's count for one caller, shared by every API process. */
const schema = new Schema(
  {
    _id: { type: String, required: true },
    count: { type: Number, required: true },
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const AttemptCounter = model('AttemptCounter', schema);
