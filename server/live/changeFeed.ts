import { setTimeout as sleep } from 'node:timers/promises';
import mongoose, { type mongo } from 'mongoose';
import type { News } from '@/core/commit/news';
import { WRITER } from '@/server/commit/save';
import { leagueRows } from '@/server/models/LeagueRow';
import { Session } from '@/server/models/Session';
import { logFault } from '@/server/utils/log';

const REOPEN_AFTER_MS = 1000;

export interface FeedListener {
  onCommit(leagueId: string, news: News): void;
  onSessionEnd(sessionId: string): void;
  /** The feed was down, so news may have been missed. */
  onGap(): void;
}

function openFeed(): mongo.ChangeStream {
  const othersCommits = {
    'ns.coll': leagueRows().collectionName,
    'fullDocument.kind': 'head',
    'fullDocument.writer': { $ne: WRITER },
  };
  const endedSessions = { 'ns.coll': Session.collection.name, operationType: 'delete' };
  return mongoose.connection.db!.watch([{ $match: { $or: [othersCommits, endedSessions] } }]);
}

/** Follows other API processes' commits, and every sign-out. Returns how to stop. */
export function followChanges(listener: FeedListener): () => Promise<void> {
  const stopping = new AbortController();
  let feed = openFeed();

  function handle(event: mongo.ChangeStreamDocument): void {
    if (event.operationType === 'delete') listener.onSessionEnd(String(event.documentKey._id));
    else if ('fullDocument' in event && typeof event.fullDocument?.news === 'string') {
      listener.onCommit(event.fullDocument.leagueId, JSON.parse(event.fullDocument.news));
    }
  }

  /** The driver resumes after a short outage. After a long one, or a restore, the feed ends. */
  async function follow(): Promise<void> {
    let wasDown = false;
    while (!stopping.signal.aborted) {
      try {
        const first = await feed.tryNext();
        if (wasDown) listener.onGap();
        wasDown = false;
        if (first) handle(first);
        for await (const event of feed) handle(event);
      } catch (error) {
        if (!wasDown && !stopping.signal.aborted) logFault('Live updates stopped.', error);
      }
      wasDown = true;
      await feed.close().catch(() => {});
      await sleep(REOPEN_AFTER_MS, undefined, stopping).catch(() => {});
      if (!stopping.signal.aborted) feed = openFeed();
    }
  }

  const following = follow();
  return async () => {
    stopping.abort();
    await feed.close().catch(() => {});
    await following;
  };
}
