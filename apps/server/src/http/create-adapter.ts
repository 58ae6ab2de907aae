import rateLimit from '@fastify/rate-limit';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { ApiError } from './api-error';
import { sendError } from './error.filter';

const MAX_JSON_BYTES = 64 * 1024;
const UPLOAD_TIMEOUT_MS = 60_000;

const HEADERS = {
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Many clients name JSON as the content type even when they send no body. */
function acceptEmptyJson(adapter: FastifyAdapter): void {
  const parse = adapter.getInstance<FastifyInstance>().getDefaultJsonParser('error', 'error');
  adapter.useBodyParser('application/json', false, {}, (request, body, done) =>
    body.length > 0 ? parse(request, body.toString(), done) : done(null, undefined),
  );
}

export async function createAdapter(settings: Settings, log: Logger): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    // While draining, a request on an open connection is still answered.
    return503OnClosing: false,
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, new ApiError('invalid_request')),
    skipMiddie: true,
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  acceptEmptyJson(adapter);

  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
  // Fastify's own log is left off: it quotes URLs, which hold search words, and callers' addresses.
  fastify.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });

  // Each copy counts floods by itself. The limits that must be exact are in `RateLimiter`.
  await fastify.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    allowList: (request) => request.url === '/health',
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  return adapter;
}
