import { commitOf } from '@/core/league/cursor';
import { isShared, type Row } from '@/core/league/rows';
import { LIMITS } from '@/core/limits';
import type { RowDocument } from '@/server/models/LeagueRow';

/** One moment of what a majority has stored: nothing is judged by, or shown from, a write that could be undone. */
export const DURABLE_READ = { readConcern: { level: 'snapshot' }, batchSize: 10_000 } as const;

const RECEIPT_MS = LIMITS.receiptDays * 24 * 60 * 60 * 1000;

export function contentOf(row: Row): Pick<RowDocument, 'body' | 'origins'> {
  if (row.kind !== 'evaluation' || !row.origins) return { body: JSON.stringify(row) };
  const { origins, ...shared } = row;
  return { body: JSON.stringify(shared), origins: JSON.stringify(origins) };
}

export function toDocument(leagueId: string, row: Row, cursor: string): RowDocument {
  const place = (isShared(row) || row.kind === 'head') && { commit: commitOf(cursor), cursor };
  const expiry = row.kind === 'receipt' && { expiresAt: new Date(Date.now() + RECEIPT_MS) };
  return { _id: row.id, leagueId, kind: row.kind, ...contentOf(row), ...place, ...expiry };
}

export function toRow({ body, origins }: Pick<RowDocument, 'body' | 'origins'>): Row {
  const row = JSON.parse(body);
  if (origins) row.origins = JSON.parse(origins);
  return row as Row;
}
