import { commitOf } from '@/core/league/cursor';
import { isShared, type Row } from '@/core/league/rows';
import { LIMITS } from '@/core/fields/limits';
import { erasedAt } from '@/core/reading/deleted';
import type { RowDocument } from '@/server/models/LeagueRow';

/** One moment of what a majority has stored: nothing is judged by, or shown from, a write that could be undone. */
export const DURABLE_READ = { readConcern: { level: 'snapshot' }, batchSize: 10_000 } as const;

const RECEIPT_MS = LIMITS.receiptDays * 24 * 60 * 60 * 1000;

export function contentOf(row: Row): Pick<RowDocument, 'body' | 'ties'> {
  if (row.kind !== 'evaluation' || !row.ties) return { body: JSON.stringify(row) };
  const { ties, ...shared } = row;
  return { body: JSON.stringify(shared), ties: JSON.stringify(ties) };
}

export function toDocument(leagueId: string, row: Row, cursor: string): RowDocument {
  const place = (isShared(row) || row.kind === 'head') && { commit: commitOf(cursor), cursor };
  const expiry = row.kind === 'receipt' && { expiresAt: new Date(Date.now() + RECEIPT_MS) };
  const erasure = 'deleted' in row && row.deleted && { eraseAt: erasedAt(row), seenAt: Date.now() };
  return {
    _id: row.id,
    leagueId,
    kind: row.kind,
    ...contentOf(row),
    ...place,
    ...expiry,
    ...erasure,
  };
}

export function toRow({ body, ties }: Pick<RowDocument, 'body' | 'ties'>): Row {
  const row = JSON.parse(body);
  if (ties) row.ties = JSON.parse(ties);
  return row as Row;
}
