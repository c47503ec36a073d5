import { z } from 'zod';

// Enough of each answer's shape to tell it from a portal's or a proxy's. Unknown fields and error
// codes pass, so that an older app keeps syncing with a newer server.

const serverTime = z.iso.datetime();
const problem = z.looseObject({ code: z.string(), message: z.string() });
const league = z.looseObject({ id: z.string(), name: z.string(), role: z.string() });
const invite = z.looseObject({ code: z.string(), expiresAt: z.string() });

function isRowList(rows: unknown): boolean {
  return (
    Array.isArray(rows) &&
    rows.every((row) => typeof row?.id === 'string' && typeof row.kind === 'string')
  );
}

export const answers = {
  error: z.object({ error: problem }),
  session: z.object({ token: z.string(), user: z.looseObject({ id: z.string() }) }),
  leagues: z.object({ leagues: z.array(league), serverTime }),
  league,
  invite,
  invites: z.object({ invites: z.array(invite) }),
  invitePreview: z.object({ leagueName: z.string() }),
  push: z.object({
    results: z.array(
      z.union([
        z.object({
          id: z.string(),
          status: z.literal(200),
          commit: z.string(),
          updatedAt: serverTime.optional(),
        }),
        z.object({
          id: z.string().nullable(),
          status: z.int().min(400).max(499),
          error: problem,
          updatedAt: serverTime.optional(),
        }),
      ]),
    ),
    serverTime,
  }),
  pull: z.object({
    rows: z.custom(isRowList),
    cursor: z.string(),
    more: z.boolean(),
    syncedAt: z.record(z.string(), z.number()),
    serverTime,
  }),
};
