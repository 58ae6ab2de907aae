import { isIP, isIPv4, isIPv6, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { CheckFailure, isPublicAddress } from '@forelook/contract';
import type { buildConnector } from 'undici';
import type { Endpoint, Network } from './network';

const ADDRESSES_PER_FAMILY = 3;
/** How long an address has to itself before the next one is tried beside it. */
const HEAD_START_MS = 400;

/**
 * Connects only to addresses that it has found to be public. The name is resolved once, here, so a
 * second answer from DNS cannot lead somewhere else.
 */
export function publicConnector(network: Network): buildConnector.connector {
  async function open({ hostname, port, protocol }: buildConnector.Options): Promise<Socket> {
    const addresses = isIP(hostname) ? [hostname] : await network.resolve(hostname);
    if (!addresses.every(isPublicAddress)) throw new CheckFailure('not_public');

    const secure = protocol === 'https:';
    const target = { hostname, secure, port: Number(port || (secure ? 443 : 80)) };
    const endpoints = [isIPv4, isIPv6]
      .flatMap((isOfFamily) => addresses.filter(isOfFamily).slice(0, ADDRESSES_PER_FAMILY))
      .map((address) => ({ ...target, address }));
    return firstToAnswer(network, endpoints);
  }

  return (options, callback) => {
    open(options).then(
      (socket) => callback(null, socket),
      (error: Error) => callback(error, null),
    );
  };
}

async function firstToAnswer(network: Network, endpoints: Endpoint[]): Promise<Socket> {
  const attempts: Promise<Socket>[] = [];
  for (const endpoint of endpoints) {
    attempts.push(network.dial(endpoint));
    const connected = Promise.any(attempts).catch(() => null);
    if (await Promise.race([connected, delay(HEAD_START_MS, null, { ref: false })])) break;
  }

  const winner = await Promise.any(attempts);
  for (const attempt of attempts) {
    attempt.then((socket) => socket === winner || socket.destroy()).catch(() => null);
  }
  return winner;
}
