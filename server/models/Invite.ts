import { model, Schema } from 'mongoose';

export interface InviteRecord {
  /** The code. */
  _id: string;
  leagueId: string;
  createdBy: string;
  expiresAt: Date;
  revoked: boolean;
  madeAfter?: number;
  requestId?: string;
}

const schema = new Schema<InviteRecord>(
  {
    _id: String,
    leagueId: { type: String, required: true, index: true },
    createdBy: { type: String, required: true },
    expiresAt: { type: Date, required: true },
    revoked: { type: Boolean, required: true },
    madeAfter: Number,
    requestId: String,
  },
  { versionKey: false },
);

export const Invite = model('Invite', schema);
