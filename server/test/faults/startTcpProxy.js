import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Starts a loopback proxy to `target` that a test can slow down and interrupt.
 * @param {{host: string, port: number}} target
 * @param {{bitsPerSecond?: number}} [options] The bandwidth of each connection in each direction.
 */
export async function startTcpProxy(target, { bitsPerSecond } = {}) {
  const sockets = new Set();
  let isAvailable = true;

  async function* limitBandwidth(chunks) {
    for await (const chunk of chunks) {
      if (bitsPerSecond) await sleep((chunk.length * 8 * 1000) / bitsPerSecond);
      yield chunk;
    }
  }

  const server = createServer(async (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect(target);
    sockets.add(clientSocket).add(targetSocket);
    await Promise.allSettled([
      pipeline(clientSocket, limitBandwidth, targetSocket),
      pipeline(targetSocket, limitBandwidth, clientSocket),
    ]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Drops the open connections and refuses new ones. */
  function interrupt() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  return {
    port: server.address().port,
    interrupt,
    resume() {
      isAvailable = true;
    },
    async stop() {
      interrupt();
      await once(server.close(), 'close');
    },
  };
}
