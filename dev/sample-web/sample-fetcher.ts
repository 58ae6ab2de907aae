import { parseLink } from '@forelook/contract';
import { createFetcher } from '../../apps/server/src/preview/net/create-fetcher';
import type { Fetcher } from '../../apps/server/src/preview/net/fetcher';
import type { Network } from '../../apps/server/src/preview/net/network';
import {
  reply,
  startLoopbackWeb,
  type LoopbackPage,
} from '../../apps/server/test/support/loopback-web';
import { toJpeg } from './art/shapes';
import { BACK_CATALOGUE } from './content/back-catalogue';
import type { Sample } from './sample';
import { SAMPLES } from './samples';

const ALL: Sample[] = [...Object.values(SAMPLES), ...BACK_CATALOGUE];
const ITEMS = new Map(ALL.map((sample) => [itemAt(sample.url), sample]));

/** One name for all of an item's addresses: a platform's aliases, or an article with any query. */
function itemAt(address: string): string | undefined {
  const link = parseLink(address);
  return link.ok ? link.key.replace(/\?.*/, '') : undefined;
}

function samplePageAt(address: string): LoopbackPage | undefined {
  const drawing = ALL.find(({ picture }) => picture?.url === address)?.picture?.drawing;
  if (drawing) {
    return async (request, response) =>
      reply(200, { 'content-type': 'image/jpeg' }, await toJpeg(drawing))(request, response);
  }

  const { pathname, searchParams } = new URL(address);
  if (!pathname.endsWith('/oembed')) return ITEMS.get(itemAt(address))?.page;

  const subject = ITEMS.get(itemAt(searchParams.get('url') ?? ''));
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
