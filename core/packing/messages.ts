import { Refusal } from '../protocol/errors';
import type { SharedRow } from '../league/rows';
import {
  PROTOCOL,
  type Page,
  type PushAnswer,
  type PushRequest,
  type Verdict,
} from '../protocol/wire';
import { pack, type Packed } from './pack';
import { unpack } from './unpack';

// The app's own messages, as they travel. Whatever reads one throws unless it is ours and whole.

interface PackedPush extends Omit<PushRequest, 'changes'> {
  protocol: number;
  /** Not `changes`, so that a server that knows no versions takes nothing. */
  packed: Packed;
}

/** Every change up to `lastId` was accepted in `commit`, but for the exceptions. */
export interface PackedVerdicts {
  count: number;
  lastId?: string | null;
  commit?: string;
  exceptions: [place: number, verdict: Verdict][];
  serverTime: string;
}

export interface PackedPage extends Omit<Page, 'rows'> {
  protocol: number;
  packed: Packed;
}

function ensure(isOurs: boolean): void {
  if (!isOurs) throw new Refusal('invalid');
}

const isTime = (time: string): boolean => Number.isFinite(Date.parse(time));

export function packPush({ changes, ...rest }: PushRequest): PackedPush {
  return { protocol: PROTOCOL, ...rest, packed: pack(changes) };
}

export function packVerdicts({ results, serverTime }: PushAnswer): PackedVerdicts {
  const commit = results.find((verdict) => verdict.commit)?.commit;
  const exceptions: PackedVerdicts['exceptions'] = [];
  results.forEach((verdict, place) => {
    if (verdict.error || verdict.updatedAt || verdict.closedAt || verdict.commit !== commit) {
      exceptions.push([place, verdict]);
    }
  });
  return { count: results.length, lastId: results.at(-1)?.id, commit, exceptions, serverTime };
}

export function unpackVerdicts(answer: PackedVerdicts, { changes }: PushRequest): PushAnswer {
  const { count, lastId, commit, serverTime } = answer;
  const exceptions = new Map([...answer.exceptions]);
  ensure(count === changes.length && lastId === changes.at(-1)?.id && isTime(serverTime));
  const results = changes.map(({ id }, place) => {
    const verdict = exceptions.get(place) ?? { id, status: 200, commit };
    ensure(verdict.id === id && typeof (verdict.error?.code ?? verdict.commit) === 'string');
    return verdict;
  });
  return { results, serverTime };
}

export function packPage({ rows, ...page }: Page): PackedPage {
  return { protocol: PROTOCOL, packed: pack(rows), ...page };
}

export function unpackPage({ protocol, packed, ...page }: PackedPage): Page {
  ensure(typeof page.cursor === 'string' && isTime(page.serverTime));
  // Only the first release answers a pull without looking at its version.
  if (protocol !== PROTOCOL) throw new Refusal('server_outdated');
  return { ...page, rows: unpack<SharedRow>(packed) };
}
