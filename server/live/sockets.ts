import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { CommitWrites } from '@/core/commit/commit';
import { forgetCaller, forgetCallers } from '@/server/accounts/recentCallers';
import { authenticate } from '@/server/accounts/sessions';
import { commits } from '@/server/commit/committer';
import { problemFor } from '@/server/http/errors';
import { forgetCommits, recordCommit } from '@/server/leagues/recentCommits';
import { followChanges } from './changeFeed';
import { paced } from './pacing';

/** Devices send nothing but their token. */
const LARGEST_MESSAGE_BYTES = 4096;

/**
 * Tells each member's devices "league X moved". A socket sits in its user's room and each commit
 * names its audience, so a removed coach hears of their removal and of nothing after it.
 * Returns how to stop.
 */
export function startLiveUpdates(http: HttpServer, corsOrigins: string[]): () => Promise<void> {
  const io = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    ...(corsOrigins.length > 0 && { cors: { origin: corsOrigins } }),
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    authenticate(typeof token === 'string' ? token : '').then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => next(new Error(problemFor(error).code)),
    );
  });
  io.on('connection', (socket) => socket.join([socket.data.userId, socket.data.sessionId]));

  const nudge = paced((leagueId, userIds) => io.to(userIds).emit('moved', leagueId));

  /** A device that loses its connection comes straight back, and pulls. */
  function hangUp(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  // The record changes before the nudge, which brings the pulls that read it.
  function onOwnCommit(leagueId: string, follows: string, writes: CommitWrites): void {
    recordCommit(leagueId, follows, writes);
    nudge(leagueId, writes.audience);
  }

  commits.on('stored', onOwnCommit);
  const stopFollowing = followChanges({
    onCommit(leagueId, audience) {
      forgetCommits(leagueId);
      nudge(leagueId, audience);
    },
    onSessionEnd(sessionId) {
      forgetCaller(sessionId);
      io.in(sessionId).disconnectSockets(true);
    },
    onGap() {
      forgetCallers();
      hangUp();
    },
  });

  return async () => {
    commits.off('stored', onOwnCommit);
    io.engine.close();
    await stopFollowing();
  };
}
