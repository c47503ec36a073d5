import { commitOf } from '@/core/league/cursor';
import type { IdMaker } from '../ids';
import { ANY_USER, isIn } from '../storage/keys';
import { fromFile, toFiles } from '../storage/files';
import type { Storage } from '../storage/storage';
import type { AcceptedChange } from './queuedChange';

const REPLAY_MS = 7 * 24 * 60 * 60 * 1000;

/** Whether a change accepted at this time is too old to be sent to a restored server. */
export function isExpired(acceptedAt: number, now: number): boolean {
  return acceptedAt + REPLAY_MS < now;
}

/** Removes the expired files of every account on the device, signed in or not. */
export async function expireReplayLogs(storage: Storage, now: number): Promise<void> {
  const old = (await storage.keys(ANY_USER)).filter(
    (key) => isIn('replayLog', key) && isExpired(Number(key.split('/').pop()), now),
  );
  if (old.length > 0) await storage.remove(old);
}

export function latestCommit(commits: readonly string[]): string | undefined {
  return [...commits].sort((a, b) => commitOf(a) - commitOf(b)).pop();
}

/** How a file's key ends: with its latest commit and time, which are needed without reading it. */
export function logKeyEnding(changes: readonly AcceptedChange[]): string {
  const acceptedAt = Math.max(...changes.map((accepted) => accepted.acceptedAt));
  return `/${latestCommit(changes.map(({ commit }) => commit))}/${acceptedAt}`;
}

/** Accepted changes that have left the queue, held in case the server is restored from a backup. */
export class ReplayLog {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly ids: IdMaker,
  ) {}

  /** By league, the latest commit in the log. A server that does not know it has been restored. */
  async lastCommits(): Promise<Map<string, string>> {
    const commits = new Map<string, string>();
    for (const key of await this.storage.keys(this.prefix)) {
      const [leagueId = '', , commit = ''] = key.slice(this.prefix.length).split('/');
      commits.set(leagueId, latestCommit([commit, commits.get(leagueId) ?? commit])!);
    }
    return commits;
  }

  async add(leagueId: string, changes: readonly AcceptedChange[]): Promise<void> {
    for (const { items, text } of toFiles(changes)) {
      const ending = logKeyEnding(items);
      await this.storage.write(`${this.prefix}${leagueId}/${this.ids.next()}${ending}`, text);
    }
  }

  async read(leagueId: string): Promise<AcceptedChange[]> {
    return this.readFiles(await this.storage.keys(this.prefix + leagueId));
  }

  /** Replaces each change by what `edit` returns for it, if anything. */
  async rewrite(
    leagueId: string,
    edit: (accepted: AcceptedChange) => AcceptedChange | undefined,
  ): Promise<void> {
    const keys = await this.storage.keys(this.prefix + leagueId);
    const logged = await this.readFiles(keys);
    if (logged.every((accepted) => edit(accepted) === accepted)) return;
    await this.add(
      leagueId,
      logged.flatMap((accepted) => edit(accepted) ?? []),
    );
    await this.storage.remove(keys);
  }

  async wipe(leagueId: string): Promise<void> {
    await this.storage.remove(await this.storage.keys(this.prefix + leagueId));
  }

  /** After a kill, a change may be in two files. */
  private async readFiles(keys: readonly string[]): Promise<AcceptedChange[]> {
    const texts = await this.storage.read(keys);
    return texts.flatMap((text) => fromFile<AcceptedChange>(text) ?? []);
  }
}
