import { problem, type Problem } from '@/core/protocol/errors';
import { commitOf, START } from '@/core/league/cursor';
import type { SharedRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { sweep } from '@/core/league/sweep';
import { fromFormat1, type Format1Row } from '@/core/migrations/format1';
import type { LeagueChange, QueuedChange } from '../queue/queuedChange';

// A page of format 1 is a JSON list: a table of texts, then items that name those by number.

type PackedRating = [id: string, time: string, value: number | null, ...texts: number[]];
type PackedQueued = [change: PackedRating | LeagueChange, ...textsThenAcceptedAt: number[]];
type PackedEvaluation = [tryout: number, athlete: number, coach: number, ratings: unknown];

/** Refusals that the server no longer makes. */
const RETIRED: Record<string, Problem> = {
  confirm_again: problem(
    'invalid',
    'This would have hidden ratings that you had not seen. If you send it again, it can be undone.',
  ),
  scale_changed: problem('off_scale', 'The scale had changed, and this value no longer fitted.'),
};

/** `undefined` if the page is damaged. */
function readPage<Packed, Item>(
  text: string,
  unpack: (packed: Packed, texts: string[]) => Item,
): Item[] | undefined {
  try {
    const [texts, ...items] = JSON.parse(text) as [string[], ...Packed[]];
    return items.map((packed) => unpack(packed, texts));
  } catch {
    return undefined;
  }
}

function unpackChange(packed: PackedRating | LeagueChange, texts: string[]): LeagueChange {
  if (!Array.isArray(packed)) {
    delete (packed.payload as { confirmedAt?: string }).confirmedAt;
    return packed;
  }
  const [id, time, value, ...numbers] = packed;
  const [leagueId, tryoutId, athleteId, skillId, scaleId] = numbers.map((number) => texts[number]);
  const set = value !== null && { value, scaleId };
  const payload = { tryoutId, athleteId, skillId, ...set, updatedAt: time };
  const op = set ? 'upsert' : 'delete';
  return { id, entity: 'rating', op, createdAt: time, leagueId, payload } as LeagueChange;
}

function unpackQueued(packed: PackedQueued | QueuedChange, texts: string[]): QueuedChange {
  if (!Array.isArray(packed)) {
    if (packed.state === 'refused') packed.problem = RETIRED[packed.problem.code] ?? packed.problem;
    return { ...packed, change: unpackChange(packed.change, texts) };
  }
  const [packedChange, ...numbers] = packed;
  const [bib, name, skill, commit] = numbers.slice(0, 4).map((number) => texts[number]);
  const common = { change: unpackChange(packedChange, texts), label: { bib, name, skill } };
  return commit === undefined
    ? { state: 'waiting', ...common }
    : { state: 'accepted', ...common, commit };
}

/** A page of the queue or of the replay log. */
export function readChanges(text: string): QueuedChange[] | undefined {
  return readPage(text, unpackQueued);
}

function unpackRow(packed: PackedEvaluation | Format1Row, texts: string[]): SharedRow {
  if (!Array.isArray(packed)) return fromFormat1(packed) as SharedRow;
  const [tryout, athlete, coach, marks] = packed;
  const id = [tryout, athlete, coach].map((number) => texts[number]).join('/');
  return fromFormat1({ kind: 'sheet', id, marks } as Format1Row) as SharedRow;
}

/**
 * A league's copy, from its pages by "segment/part". The last part's key goes on with
 * "/from/cursor", and says that the segment takes a copy from that commit up to that cursor.
 */
export function readCopy(
  leagueId: string,
  pages: ReadonlyMap<string, string>,
): { rows: SharedRow[]; cursor: string } {
  const segments = [...pages.keys()].flatMap((key) => {
    const [id, last, from, cursor] = key.split('/');
    if (cursor === undefined) return [];
    const keys = [...Array.from({ length: Number(last) }, (_, part) => `${id}/${part}`), key];
    const parts = keys.map((one) => readPage(pages.get(one) ?? '', unpackRow));
    if (parts.includes(undefined)) return [];
    return { from: Number(from), cursor, rows: parts.flat() as SharedRow[] };
  });
  segments.sort((a, b) => commitOf(b.cursor) - commitOf(a.cursor));

  const state = new LeagueState(leagueId);
  let cursor = START;
  for (;;) {
    const next = segments.find(({ from }) => from <= commitOf(cursor));
    if (!next || commitOf(next.cursor) <= commitOf(cursor)) break;
    for (const row of next.rows) state.put(row);
    cursor = next.cursor;
  }
  sweep(state, state.all('tombstone'));
  return { rows: state.written() as SharedRow[], cursor };
}
