import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback relay to PostgreSQL that can be cut and mended while PostgreSQL itself runs on. */
export async function startProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;

  const relay = createServer((socket) => {
    if (isCut) return socket.resetAndDestroy();
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.resetAndDestroy();
    },
    mend: () => void (isCut = false),
    close: () => void relay.close(),
  };
}
