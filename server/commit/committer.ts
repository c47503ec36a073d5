import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Commit } from '@/core/commit/commit';
import type { Needs } from '@/core/commit/needs';
import { newsOf, type News } from '@/core/commit/news';
import { Refusal } from '@/core/protocol/errors';
import { LIMITS } from '@/core/fields/limits';
import { eraseLeague } from './erase';
import { findForeign, loadLeague } from './load';
import { AccountGone, saveCommit } from './save';
import { readUsageElsewhere } from './usage';

const MOST_TRIES = 100;

export interface Committed<Result> {
  result: Result;
  /** The league's cursor once the work is durable. */
  cursor: string;
}

interface Request {
  needs: Needs;
  work(commit: Commit): unknown;
  resolve(committed: Committed<unknown>): void;
  reject(error: unknown): void;
}

/** Announces each commit that this process makes. */
export const commits = new EventEmitter<{
  stored: [leagueId: string, news: News];
}>();

/** By league, the requests that will share its next commit. A league is here while one is running. */
const lines = new Map<string, Request[]>();

/** Refuses a deleted account's requests, and returns the others. */
function withoutAccount(requests: Request[], userId: string): Request[] {
  const isTheirs = (request: Request): boolean => request.needs.userId === userId;
  for (const request of requests.filter(isTheirs)) request.reject(new Refusal('unauthorized'));
  return requests.filter((request) => !isTheirs(request));
}

/** Judges and stores a group, and answers its requests. Returns those that must be tried again. */
async function tryCommit(leagueId: string, requests: Request[]): Promise<Request[]> {
  const allNeeds = requests.map(({ needs }) => needs);
  const stored = await loadLeague(leagueId, allNeeds);
  const foreign = await findForeign(stored, allNeeds);
  const elsewhere = await readUsageElsewhere(stored, allNeeds);
  const commit = new Commit(stored, Date.now(), (id) => foreign.has(id), elsewhere);

  const answers: ((cursor: string) => void)[] = [];
  for (const request of requests) {
    try {
      const result = request.work(commit);
      answers.push((cursor) => request.resolve({ result, cursor }));
    } catch (error) {
      if (error instanceof Refusal) {
        answers.push(() => request.reject(error));
        continue;
      }
      // A fault may have left half a change behind, so the others start again without it.
      request.reject(error);
      return requests.filter((other) => other !== request);
    }
  }

  const writes = commit.finish(randomBytes(6).toString('hex'));
  if (writes) {
    const news = newsOf(commit.startCursor, writes);
    try {
      if (!(await saveCommit(stored, writes, news))) return requests;
    } catch (error) {
      if (error instanceof AccountGone) return withoutAccount(requests, error.userId);
      throw error;
    }
    commits.emit('stored', leagueId, news);
    if (commit.state.get('tombstone', leagueId)) await eraseLeague(leagueId);
  }
  for (const answer of answers) answer(writes?.head.cursor ?? commit.startCursor);
  return [];
}

/** The first in line, and as many more as keep the transaction near the size of one full request. */
function nextGroup(line: Request[]): Request[] {
  let changes = 0;
  const end = line.findIndex(({ needs }, index) => {
    // An erasure goes alone: what it must load depends on merges that have been stored.
    changes += needs.erases ? Infinity : (needs.changes?.length ?? 1);
    return index > 0 && changes > LIMITS.changesPerRequest;
  });
  return line.splice(0, end < 0 ? line.length : end);
}

async function serve(leagueId: string, line: Request[]): Promise<void> {
  while (line.length > 0) {
    let requests = nextGroup(line);
    try {
      for (let tries = 0; requests.length > 0; tries++) {
        if (tries === MOST_TRIES) throw new Refusal('unavailable');
        if (tries > 1) await sleep(Math.random() * tries * 2);
        requests = await tryCommit(leagueId, requests);
      }
    } catch (error) {
      for (const request of requests) request.reject(error);
    }
  }
  lines.delete(leagueId);
}

/**
 * The one write path. Runs `work` in the league's next commit, and resolves once that is durable.
 * It may run more than once, if another process gets there first, so it must touch only the commit.
 */
export function commitTo<Result>(
  leagueId: string,
  needs: Needs,
  work: (commit: Commit) => Result,
): Promise<Committed<Result>> {
  return new Promise((resolve, reject) => {
    const request = { needs, work, resolve, reject } as Request;
    if (lines.get(leagueId)?.push(request)) return;
    const line = [request];
    lines.set(leagueId, line);
    void serve(leagueId, line);
  });
}
