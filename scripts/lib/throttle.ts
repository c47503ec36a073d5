import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface LinkSpeed {
  /** Each way, shared by all connections. */
  kbitPerSecond: number;
  roundTripMs: number;
}

export const WEAK: LinkSpeed = { kbitPerSecond: 40, roundTripMs: 1000 };
export const MOBILE: LinkSpeed = { kbitPerSecond: 2000, roundTripMs: 100 };

const PACKET_BYTES = 1400;

export interface ThrottledLink {
  url: string;
  /** So far, with HTTP's headers. */
  bytes: { up: number; down: number };
  close(): void;
}

export function msToCarry(bytes: number, { kbitPerSecond }: LinkSpeed): number {
  return (bytes * 8) / kbitPerSecond;
}

/** One device's slow link to a server on loopback. A new connection costs a round trip, as TCP's does. */
export async function throttle(serverUrl: string, speed: LinkSpeed): Promise<ThrottledLink> {
  const bytes = { up: 0, down: 0 };
  const freeAt = { up: 0, down: 0 };
  const sockets = new Set<Socket>();
  const arrive = (action: () => void): unknown => setTimeout(action, speed.roundTripMs / 2);

  /** A connection offers one packet at a time, so that connections share the link evenly. */
  async function carry(way: 'up' | 'down', from: Socket, to: Socket): Promise<void> {
    if (way === 'up') await sleep(speed.roundTripMs);
    for await (const chunk of from as AsyncIterable<Buffer>) {
      const offeredAt = performance.now();
      for (let start = 0; start < chunk.length && !to.destroyed; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        freeAt[way] = Math.max(freeAt[way], offeredAt) + msToCarry(packet.length, speed);
        await sleep(Math.max(0, freeAt[way] - performance.now()));
        bytes[way] += packet.length;
        arrive(() => to.write(packet));
      }
    }
  }

  const proxy = createServer({ noDelay: true }, (device) => {
    const server = connect({
      host: '127.0.0.1',
      port: Number(new URL(serverUrl).port),
      noDelay: true,
    });
    for (const [way, from, to] of [
      ['up', device, server],
      ['down', server, device],
    ] as const) {
      sockets.add(from.on('error', () => {}).on('close', () => sockets.delete(from)));
      const end = (): unknown => arrive(() => to.destroySoon());
      carry(way, from, to).then(end, end);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    bytes,
    close() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
