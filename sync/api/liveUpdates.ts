import { io } from 'socket.io-client';
import { unpackPage } from '@/core/packing/messages';
import { PROTOCOL } from '@/core/protocol/wire';
import type { LiveUpdates } from './api';

const RETRY_REFUSED_MS = 5_000;

export function listenOverSocket(address: string, token: string, updates: LiveUpdates): () => void {
  const socket = io(address, {
    auth: (give) => give({ token, protocol: PROTOCOL }),
    // Without polling, several API processes need no sticky sessions.
    transports: ['websocket'],
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;
  // socket.io gives up once the server has refused or dropped it, as it does while its database is down.
  const retryIfGivenUp = (): void => {
    clearTimeout(retry);
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_REFUSED_MS);
  };
  socket.on('connect', updates.onConnect);
  socket.on('moved', (leagueId: string, page?: string, confirm?: () => void) => {
    // The server holds pages back while too many are unconfirmed.
    confirm?.();
    updates.onMoved(leagueId, page ? unpackPage(JSON.parse(page)) : undefined);
  });
  socket.on('connect_error', retryIfGivenUp);
  socket.on('disconnect', (reason) => {
    retryIfGivenUp();
    if (reason === 'io server disconnect') updates.onDropped?.();
  });
  return () => {
    socket.off();
    socket.disconnect();
    clearTimeout(retry);
  };
}
