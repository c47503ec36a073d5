import { z } from 'zod';
import { idsNamedBy, type Change } from '../changes/change';
import { parseChange } from '../changes/parseChange';
import { cursor, time, uuid } from '../changes/schemaParts';
import { problem, Refusal, statusOf, type Problem } from '../protocol/errors';
import type { Person } from '../league/members';
import { LIMITS } from '../fields/limits';
import { packVerdicts, type PackedVerdicts } from '../packing/messages';
import { unpack } from '../packing/unpack';
import { parseOrRefuse } from '../fields/parse';
import { isoTime } from '../reading/entities';
import { requireProtocol, type PushAnswer, type Verdict } from '../protocol/wire';
import { wasRestored, type Commit } from './commit';
import { judgeQueued, type Outcome } from './judge';

const MOST_KNOWN_CURSORS = 2;
const LONGEST_ECHOED_ID = 100;
/** Unpacking counts each value and each text more than JSON does. */
const ROOM_TO_UNPACK = 2 * LIMITS.bytesPerRequest;

const pushBody = z.object({
  changes: z.custom<unknown[]>(Array.isArray, 'must be a list'),
  known: z.record(uuid, z.array(cursor).max(MOST_KNOWN_CURSORS)).default({}),
  givenBackAt: time.optional(),
});

/** One league's share of a request. */
export interface LeaguePush {
  leagueId: string;
  known: string[];
  givenBackAt?: string;
  changes: Change[];
}

/** Where leagues are kept: MongoDB, or memory. */
export interface PushTarget {
  now(): number;
  /** The league of each of these entities that exists. */
  findLeagues(ids: string[]): Promise<ReadonlyMap<string, string>>;
  /** Runs `judgePush` in the league's next commit, and resolves once that is durable. */
  commit(push: LeaguePush): Promise<{ result: Outcome[]; cursor: string }>;
}

export function judgePush(commit: Commit, sender: Person, push: LeaguePush): Outcome[] {
  // Nothing is judged against a restored league until the device has put its earlier changes back.
  if (wasRestored(commit.state, push.known)) {
    return push.changes.map(() => ({ problem: problem('unknown_cursor') }));
  }
  // Pulling these back under a slow clock would order the owner's devices by who syncs last.
  const league = commit.state.get('league', push.leagueId);
  const isOwner = league
    ? league.ownerId === sender.userId
    : push.changes.some(({ entity }) => entity === 'league');
  if (push.givenBackAt && isOwner)
    commit.arrivedAt = Math.max(commit.arrivedAt, Date.parse(push.givenBackAt));
  return judgeQueued(commit, sender, push.changes);
}

/** The league that a change names outright. */
function statedLeagueOf(change: Change): string | undefined {
  if (change.leagueId) return change.leagueId;
  if (change.entity === 'league') return change.payload.id;
  return 'leagueId' in change.payload ? change.payload.leagueId : undefined;
}

function idAsSent(input: unknown): string | null {
  const id = (input as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id.slice(0, LONGEST_ECHOED_ID) : null;
}

function refused(id: string | null, error: Problem): Verdict {
  return { id, status: statusOf(error.code), error };
}

/** Sorts changes by league. A change may hang from an entity made earlier in the same request. */
async function groupByLeague(
  changes: ReadonlyMap<number, Change>,
  target: PushTarget,
): Promise<Map<string, number[]>> {
  const unstated = [...changes.values()].filter((change) => !statedLeagueOf(change));
  const ids = [...new Set(unstated.flatMap((change) => idsNamedBy(change).slice(0, 3)))];
  const leagueOf = new Map(ids.length > 0 ? await target.findLeagues(ids) : []);

  const groups = new Map<string, number[]>();
  for (const [index, change] of changes) {
    const leagueId =
      statedLeagueOf(change) ??
      idsNamedBy(change)
        .map((id) => leagueOf.get(id))
        .find(Boolean);
    if (!leagueId) continue;
    if ('id' in change.payload && !leagueOf.has(change.payload.id)) {
      leagueOf.set(change.payload.id, leagueId);
    }
    if (!groups.get(leagueId)?.push(index)) groups.set(leagueId, [index]);
  }
  return groups;
}

async function judgeAll(body: unknown, target: PushTarget): Promise<Verdict[]> {
  const { changes: sent, known, givenBackAt } = parseOrRefuse(pushBody, body);
  if (sent.length > LIMITS.changesPerRequest) {
    throw new Refusal('too_large', `A request holds at most ${LIMITS.changesPerRequest} changes.`);
  }

  const changes = new Map<number, Change>();
  const notFound = problem('not_found');
  const verdicts = sent.map((input, index) => {
    try {
      changes.set(index, parseChange(input));
      return refused(idAsSent(input), notFound);
    } catch (error) {
      if (error instanceof Refusal) return refused(idAsSent(input), error.problem);
      throw error;
    }
  });

  const groups = await groupByLeague(changes, target);
  if (groups.size > LIMITS.leaguesPerRequest) {
    throw new Refusal('too_large', `A request covers at most ${LIMITS.leaguesPerRequest} leagues.`);
  }
  for (const [leagueId, indexes] of groups) {
    const { result, cursor: commit } = await target.commit({
      leagueId,
      known: known[leagueId] ?? [],
      givenBackAt,
      changes: indexes.map((index) => changes.get(index)!),
    });
    result.forEach(({ problem: error, pulledBackTo, closedAt }, place) => {
      const index = indexes[place]!;
      const { id } = verdicts[index]!;
      const updatedAt = pulledBackTo === undefined ? undefined : isoTime(pulledBackTo);
      verdicts[index] = error
        ? { ...refused(id, error), updatedAt }
        : { id, status: 200, commit, updatedAt, closedAt };
    });
  }
  return verdicts;
}

/** Answers the body of a `POST /sync`, plain or packed: a verdict for each change, in order. */
export async function answerPush(
  body: Record<string, unknown>,
  target: PushTarget,
): Promise<PushAnswer | PackedVerdicts> {
  const { protocol, packed, known, givenBackAt, ids } = body;
  // The first release packed each rating as a list. Refused whole, it keeps its queue.
  const isFirstRelease = ids && Array.isArray(body.changes) && body.changes.some(Array.isArray);
  if (protocol !== undefined || packed || isFirstRelease) requireProtocol(protocol);

  const changes = packed ? unpack(packed, ROOM_TO_UNPACK) : body.changes;
  const results = await judgeAll({ changes, known, givenBackAt }, target);
  const answer = { results, serverTime: isoTime(target.now()) };
  return packed ? packVerdicts(answer) : answer;
}
