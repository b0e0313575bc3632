import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** TCP's initial window of ten segments: what one connection can queue ahead of another. */
const WINDOW_BYTES = 14_600;

interface LinkOptions {
  bitsPerSecond: number;
  roundTripMs: number;
}

/** A TCP proxy to `serverUrl`. All connections, in both directions, share one FIFO queue of `bitsPerSecond`. */
export async function startThrottledLink(
  serverUrl: string,
  { bitsPerSecond, roundTripMs }: LinkOptions,
) {
  const { hostname, port } = new URL(serverUrl);
  const sockets: Socket[] = [];
  let busyUntilMs = 0;

  function transmitBytes(byteCount: number): Promise<void> {
    const nowMs = performance.now();
    busyUntilMs =
      Math.max(busyUntilMs, nowMs) + (byteCount * 8_000) / bitsPerSecond;
    return sleep(busyUntilMs - nowMs);
  }

  async function relayData(source: Socket, target: Socket): Promise<void> {
    for await (const chunk of source as AsyncIterable<Buffer>) {
      for (
        let offset = 0;
        offset < chunk.length && !target.destroyed;
        offset += WINDOW_BYTES
      ) {
        const window = chunk.subarray(offset, offset + WINDOW_BYTES);
        await transmitBytes(window.length);
        setTimeout(() => target.write(window), roundTripMs / 2);
      }
    }
  }

  async function relayConnection(client: Socket): Promise<void> {
    const upstream = connect({
      host: hostname,
      port: Number(port),
      noDelay: true,
    });
    const closeConnection = () =>
      [client, upstream].forEach(socket => socket.destroy());
    sockets.push(
      client.on('error', closeConnection),
      upstream.on('error', closeConnection),
    );
    // The TCP and TLS 1.3 handshakes take one round trip each.
    await sleep(2 * roundTripMs);
    await Promise.race([
      relayData(client, upstream),
      relayData(upstream, client),
    ]).catch(closeConnection);
    setTimeout(closeConnection, roundTripMs);
  }

  const proxy = createServer({ noDelay: true }, relayConnection);
  await once(proxy.listen(0, hostname), 'listening');

  return {
    url: `http://${hostname}:${(proxy.address() as AddressInfo).port}`,
    close(): void {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
