import { Resolver } from 'node:dns/promises';
import { isIP, type Socket } from 'node:net';
import { buildConnector } from 'undici';

export interface Endpoint {
  /** The IP address to connect to, already checked. */
  address: string;
  port: number;
  /** The host of the link, which a certificate must match. */
  hostname: string;
  secure: boolean;
}

/** All that the fetcher needs from the outside world. */
export interface Network {
  /** Every IP address of a name, or none if the name is unknown. */
  resolve(hostname: string): Promise<string[]>;
  /** A socket that is ready for HTTP: for a secure endpoint, after the TLS handshake. */
  dial(endpoint: Endpoint): Promise<Socket>;
}

// `dns.lookup` would let a few slow names fill the thread pool that the whole process shares.
const resolver = new Resolver({ timeout: 1500, tries: 2 });
const connect = buildConnector({ timeout: 8000 });

export const systemNetwork: Network = {
  async resolve(hostname) {
    const answers = await Promise.allSettled([
      resolver.resolve4(hostname),
      resolver.resolve6(hostname),
    ]);
    return answers.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value : []));
  },

  dial: ({ address, port, hostname, secure }) =>
    new Promise((resolve, reject) => {
      const target = {
        hostname: address,
        port: String(port),
        protocol: secure ? 'https:' : 'http:',
        servername: isIP(hostname) ? undefined : hostname,
      };
      connect(target, (error, socket) => (error ? reject(error) : resolve(socket)));
    }),
};
