import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { PROTOCOL } from '@/core/protocol/wire';
import { forgetCaller, forgetCallers } from '@/server/accounts/recentCallers';
import { authenticate } from '@/server/accounts/sessions';
import { commits } from '@/server/commit/committer';
import { problemFor } from '@/server/http/errors';
import type { News } from '@/server/models/LeagueRow';
import { followChanges } from './changeFeed';
import { Outbox } from './outbox';

/** Devices send nothing but their token and receipts. */
const LARGEST_MESSAGE_BYTES = 4096;

/**
 * Tells each member's devices that a league moved, with the page if it is small. A socket sits in its
 * user's room and each commit names its members, so a removed coach hears only that something
 * happened, once. Returns how to stop.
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
  /** Only a socket that speaks this protocol has one, and so gets pages. */
  const outboxes = new WeakMap<Socket, Outbox>();
  io.on('connection', (socket) => {
    if (socket.handshake.auth.protocol === PROTOCOL) outboxes.set(socket, new Outbox(socket));
    void socket.join([socket.data.userId, socket.data.sessionId]);
  });

  function tell(userId: string, leagueId: string, page?: string): void {
    for (const socketId of io.sockets.adapter.rooms.get(userId) ?? []) {
      const socket = io.sockets.sockets.get(socketId)!;
      const outbox = outboxes.get(socket);
      if (outbox) outbox.send(leagueId, page);
      else socket.emit('moved', leagueId);
    }
  }

  function onCommit(leagueId: string, news: News): void {
    for (const userId of news.memberIds) {
      const { page } = news.ownPages.find((own) => own.userId === userId) ?? news;
      tell(userId, leagueId, page ?? undefined);
    }
    for (const userId of news.removedIds) tell(userId, leagueId);
  }

  commits.on('stored', onCommit);
  const stopFollowing = followChanges({
    onCommit,
    onSessionEnd(sessionId) {
      forgetCaller(sessionId);
      io.in(sessionId).disconnectSockets(true);
    },
    onGap() {
      forgetCallers();
      // A device that loses its connection comes straight back, and pulls.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    },
  });

  return async () => {
    commits.off('stored', onCommit);
    io.engine.close();
    await stopFollowing();
  };
}
