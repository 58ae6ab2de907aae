import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { jwtVerify, type JWTVerifyOptions } from 'jose';

/** A server to play one of Apple's or Google's. It answers 503 to the paths in `outage`. */
export function createLoopback() {
  const app = fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 2048 } });
  const faults: { outage: RegExp | null } = { outage: null };
  app.register(formBody);
  app.addHook('onRequest', async (request, reply) => {
    if (faults.outage?.test(request.url)) return reply.code(503).send();
  });
  return { app, faults, listen: () => app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** A key as Apple (`ec`) or Google (`rsa`) issues one to a developer. */
export function issueKey(type: 'ec' | 'rsa') {
  return type === 'ec'
    ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
    : generateKeyPairSync('rsa', { modulusLength: 2048 });
}

/** Null unless the token was signed with the key and meets the rules. */
export async function claimsOf(token: string | undefined, key: KeyObject, rules: JWTVerifyOptions) {
  const verified = await jwtVerify(token ?? '', key, rules).catch(() => null);
  return verified?.payload ?? null;
}
