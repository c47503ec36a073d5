import type { TextTable } from '../textTable';
import type { Change } from './change';

/** A rating in a fifth of its length. `null` clears it, and the last five are numbers in a table. */
type PackedRating = [
  id: string,
  time: string,
  value: number | null,
  league: number,
  tryout: number,
  athlete: number,
  skill: number,
  scale: number,
];

export type PackedChange = PackedRating | Change;

/** Only ratings come by the thousand, so any other change stays as it is. */
export function packChange(change: Change, table: TextTable): PackedChange {
  if (change.entity !== 'rating' || change.createdAt !== change.payload.updatedAt) return change;
  const { tryoutId, athleteId, skillId } = change.payload;
  const set = change.op === 'upsert' ? change.payload : undefined;
  // Packed, a rating that lacks its value would pass for a clear.
  if (set ? !Number.isFinite(set.value) || set.attempts : change.op !== 'delete') return change;
  return [
    change.id,
    change.createdAt,
    set?.value ?? null,
    table.numberOf(change.leagueId),
    table.numberOf(tryoutId),
    table.numberOf(athleteId),
    table.numberOf(skillId),
    table.numberOf(set?.scaleId),
  ];
}

export function unpackChange(packed: PackedChange, texts: readonly string[]): Change {
  if (!Array.isArray(packed)) return packed;
  const [id, time, value, league, tryout, athlete, skill, scale] = packed;
  const [tryoutId, athleteId, skillId] = [texts[tryout]!, texts[athlete]!, texts[skill]!];
  const payload =
    value === null
      ? { tryoutId, athleteId, skillId, updatedAt: time }
      : { tryoutId, athleteId, skillId, value, scaleId: texts[scale], updatedAt: time };
  const op = value === null ? 'delete' : 'upsert';
  return { id, entity: 'rating', op, createdAt: time, leagueId: texts[league], payload } as Change;
}

const UUID_LENGTH = 36;

/** Unpacks a request's changes, which are still to be checked. A broken one keeps only its id. */
export function unpackSent(sent: readonly unknown[], ids: readonly unknown[]): unknown[] {
  // A huge id would be read once for every change that names it.
  const texts = ids.map((id) => (typeof id === 'string' && id.length === UUID_LENGTH ? id : ''));
  const isInTable = (part: unknown): boolean =>
    typeof part === 'number' && (part === -1 || part in texts);
  return sent.map((input) => {
    if (!Array.isArray(input)) return input;
    const isWhole = input.length === 8 && input.slice(3).every(isInTable);
    return isWhole ? unpackChange(input as PackedRating, texts) : { id: input[0] };
  });
}
