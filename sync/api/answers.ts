import { z } from 'zod';

// Enough of each answer's shape to tell it from a portal's or a proxy's. They have a file of
// their own, which runs at the first answer, so that zod costs an offline start nothing.

const serverTime = z.iso.datetime();
const problem = z.looseObject({ code: z.string(), message: z.string() });
const user = z.looseObject({ id: z.string() });
const league = z.looseObject({ id: z.string(), name: z.string(), role: z.string() });
const invite = z.looseObject({ code: z.string(), expiresAt: z.string() });

export const answers = {
  error: z.object({ error: problem }),
  health: z.object({ status: z.literal('ok') }),
  session: z.object({ token: z.string(), user }),
  account: z.object({ user }),
  members: z.object({ members: z.array(z.looseObject({ userId: z.string() })) }),
  leagues: z.object({ leagues: z.array(league), displayName: z.string().optional(), serverTime }),
  league,
  invite,
  invites: z.object({ invites: z.array(invite) }),
  invitePreview: z.looseObject({ leagueName: z.string() }),
};
