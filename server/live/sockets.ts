import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { livePage, type News } from '@/core/commit/news';
import { maySee } from '@/core/league/privacy';
import { packPage } from '@/core/packing/messages';
import { PROTOCOL } from '@/core/protocol/wire';
import { forgetCaller, forgetCallers } from '@/server/accounts/recentCallers';
import { authenticate } from '@/server/accounts/sessions';
import { commits } from '@/server/commit/committer';
import { problemFor } from '@/server/http/errors';
import { followChanges } from './changeFeed';
import { inTicks } from './ticks';

/** Devices send nothing but their token and receipts. */
const LARGEST_MESSAGE_BYTES = 4096;
/** About three seconds of a weak signal. A longer backlog would hold up the device's own requests. */
const MOST_UNCONFIRMED_CHARACTERS = 16_000;

function packedFor(userId: string, commits: readonly News[]): string | undefined {
  const page = livePage(commits, userId);
  return page && JSON.stringify(packPage(page));
}

/** Sends the page if the device can read it and has room for it, and otherwise word to pull. */
function tell(socket: Socket, leagueId: string, page?: string): void {
  const { data, handshake } = socket;
  const isCurrent = page && handshake.auth.protocol === PROTOCOL;
  if (!isCurrent || data.unconfirmed + page.length > MOST_UNCONFIRMED_CHARACTERS)
    return void socket.emit('moved', leagueId);
  data.unconfirmed += page.length;
  socket.emit('moved', leagueId, page, () => (data.unconfirmed -= page.length));
}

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
        socket.data = { ...caller, unconfirmed: 0 };
        next();
      },
      (error: unknown) => next(new Error(problemFor(error).code)),
    );
  });
  io.on('connection', (socket) => void socket.join([socket.data.userId, socket.data.sessionId]));

  const socketsOf = (userId: string): Socket[] =>
    [...(io.sockets.adapter.rooms.get(userId) ?? [])].map((id) => io.sockets.sockets.get(id)!);

  const tellMembers = inTicks((leagueId, news) => {
    const last = news.at(-1)!;
    // With private ratings among the rows, each member has a page of their own.
    const isForAll = news.every(({ rows = [] }) => rows.every((row) => maySee('', row, last)));
    const forAll = isForAll ? packedFor('', news) : undefined;
    for (const socket of last.memberIds.flatMap(socketsOf))
      tell(socket, leagueId, isForAll ? forAll : packedFor(socket.data.userId, news));
  });

  function onCommit(leagueId: string, news: News): void {
    tellMembers(leagueId, news);
    for (const socket of news.removedIds.flatMap(socketsOf)) tell(socket, leagueId);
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
