import { createFetcher } from '../../apps/server/src/preview/net/create-fetcher';
import type { Fetcher } from '../../apps/server/src/preview/net/fetcher';
import type { Network } from '../../apps/server/src/preview/net/network';
import {
  reply,
  startLoopbackWeb,
  type LoopbackPage,
} from '../../apps/server/test/support/loopback-web';
import { toJpeg } from './art/shapes';
import { drawingAt, sampleAt } from './samples';

function samplePageAt(address: string): LoopbackPage | undefined {
  const drawing = drawingAt(address);
  if (drawing) {
    return async (request, response) =>
      reply(200, { 'content-type': 'image/jpeg' }, await toJpeg(drawing))(request, response);
  }

  const { pathname, searchParams } = new URL(address);
  if (!pathname.endsWith('/oembed')) return sampleAt(address)?.page;

  const subject = sampleAt(searchParams.get('url') ?? '');
  if (!subject?.oEmbed) return subject && reply(404);
  return reply(200, { 'content-type': 'application/json' }, JSON.stringify(subject.oEmbed));
}

/**
 * Fetches the samples from a loopback server and every other address from `outside`, both through
 * the real fetcher. It chooses by the whole address, since samples share hosts with real items.
 */
export async function startSampleFetcher(outside: Network): Promise<Fetcher> {
  const web = await startLoopbackWeb();
  const samples = createFetcher(web.network);
  const others = createFetcher(outside);
  return {
    visit(signal) {
      const [inside, elsewhere] = [samples.visit(signal), others.visit(signal)];
      return {
        get(url, accept) {
          const page = samplePageAt(url);
          return page ? inside.get(web.serve(url, page), accept) : elsewhere.get(url, accept);
        },
      };
    },
    async close() {
      await Promise.all([samples.close(), others.close(), web.close()]);
    },
  };
}
