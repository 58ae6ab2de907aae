import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Network } from '../../src/preview/net/network';

/** What every name resolves to. It passes the guard, and nothing ever connects to it. */
const PUBLIC_ADDRESS = '93.184.215.14';

/** HTML, or a handler for anything else. */
export type LoopbackPage = string | RequestListener;

/**
 * A web of our own for `createFetcher(web.network)`. Every http and https address leads to one
 * plain loopback server. Pages are keyed by address; a key without a query matches any query.
 */
export async function startLoopbackWeb(initial: Record<string, LoopbackPage> = {}) {
  const pages = new Map<string, LoopbackPage>();
  const requests: IncomingMessage[] = [];

  function serve(address: string, page: LoopbackPage): string {
    const { host, pathname, search } = new URL(address);
    pages.set(host + pathname + search, page);
    return address;
  }
  for (const [address, page] of Object.entries(initial)) serve(address, page);

  const server = createServer((request, response) => {
    requests.push(request);
    const address = `${request.headers.host}${request.url}`;
    const page = pages.get(address) ?? pages.get(address.replace(/\?.*/, '')) ?? reply(404);
    const html = { 'content-type': 'text/html; charset=utf-8' };
    (typeof page === 'string' ? reply(200, html, page) : page)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { network: loopbackNetwork(port), port, requests, serve, close };
}

/** Leads every address to one loopback port, without TLS. */
export function loopbackNetwork(port: number): Network {
  return {
    resolve: async () => [PUBLIC_ADDRESS],
    async dial() {
      const socket = connect({ port, host: '127.0.0.1', noDelay: true });
      await once(socket, 'connect');
      return socket;
    },
  };
}

export function reply(
  status: number,
  headers: Record<string, string | string[]> = {},
  body?: string | Buffer,
): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}
