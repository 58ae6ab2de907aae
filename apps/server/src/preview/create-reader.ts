import {
  CheckFailure,
  hostOf,
  itemIdOf,
  sourceTypeOf,
  toWebUrl,
  type SourceType,
} from '@forelook/contract';
import { mergeContent } from './merge-content';
import type { Fetcher, Visit } from './net/fetcher';
import { askOEmbed, oEmbedAddressOf } from './platforms/oembed';
import type { Content, PreviewReader, Reading, ReadOptions } from './preview';
import { readResponse, type Answer } from './read-response';
import { withinLimits } from './text';
import { unwrapLink } from './unwrap-link';
import { wallAtAddress } from './walls/find-wall';

const ACCEPT = 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.8';
const MAX_FORWARDS = 4;
/** Once one source has described the item, the others get this long to add to it. */
const GRACE_MS = 3000;

type Arrival = Exclude<Answer, { kind: 'forward' }> & { url: URL };

/** The way from one link to its item, through wrappers, forwarding pages and AMP copies. */
class Trail {
  private readonly ending = new AbortController();
  private readonly visit: Visit;
  private grace: NodeJS.Timeout | undefined;
  /** The first video or post met on the way, and what its platform says of it. */
  private item: { url: URL; answer: Promise<Content | undefined> } | undefined;

  constructor(
    fetcher: Fetcher,
    private readonly options: ReadOptions,
  ) {
    this.visit = fetcher.visit(AbortSignal.any([options.signal, this.ending.signal]));
  }

  async read(link: URL): Promise<Reading> {
    const arrival = await this.follow(link).catch(asFailure);
    if (this.item && !(arrival instanceof CheckFailure)) this.endSoon();
    const embedded = await this.item?.answer;
    this.options.signal.throwIfAborted();

    if (arrival instanceof CheckFailure) {
      if (!this.item || !embedded) throw arrival;
      return pageAt(this.item.url, sourceTypeOf(this.item.url), embedded);
    }
    const { url } = arrival;
    if (arrival.kind === 'picture')
      return { kind: 'picture', host: hostOf(url), bytes: arrival.bytes };
    if (arrival.kind === 'file') return pageAt(url, 'other', arrival.content);

    // A Short can redirect to its watch page.
    const isShort = this.item && itemIdOf(url) && sourceTypeOf(this.item.url) === 'short';
    const content = mergeContent(embedded, arrival.content) ?? arrival.content;
    return pageAt(url, isShort ? 'short' : sourceTypeOf(url), content);
  }

  end(): void {
    clearTimeout(this.grace);
    this.ending.abort(new CheckFailure('timeout'));
  }

  private async follow(link: URL, forwardsLeft = MAX_FORWARDS): Promise<Arrival> {
    const target = unwrapLink(link);
    this.askPlatform(target);
    const response = await this.visit.get(target.href, ACCEPT);
    const url = new URL(response.url);
    this.askPlatform(addressBehind(url));

    const answer = await readResponse(response, this.options);
    if (answer.kind === 'forward') {
      if (forwardsLeft === 0) throw new CheckFailure('too_many_redirects');
      return this.follow(answer.target, forwardsLeft - 1);
    }
    if (answer.kind === 'page' && answer.original && forwardsLeft > 0) {
      this.endSoon();
      const original = await this.follow(answer.original, 0).catch(asFailure);
      if (!(original instanceof CheckFailure) && original.kind === 'page') return original;
    }
    return { ...answer, url };
  }

  private askPlatform(url: URL): void {
    const address = !this.item && oEmbedAddressOf(url);
    if (!address) return;
    const answer = askOEmbed(this.visit, address).then((content) => {
      if (content) this.endSoon();
      return content;
    });
    this.item = { url, answer };
  }

  private endSoon(): void {
    this.grace ??= setTimeout(() => this.end(), GRACE_MS);
  }
}

/** A consent or challenge page carries the address that it stands in front of. */
function addressBehind(url: URL): URL {
  const next = wallAtAddress(url) && url.searchParams.get('continue');
  return (next && toWebUrl(next)) || url;
}

function asFailure(error: unknown): CheckFailure {
  if (error instanceof CheckFailure) return error;
  throw error;
}

function pageAt(url: URL, sourceType: SourceType, content: Content): Reading {
  return { kind: 'page', preview: withinLimits({ ...content, sourceType, host: hostOf(url) }) };
}

export function createReader(fetcher: Fetcher): PreviewReader {
  return async (url, options) => {
    const trail = new Trail(fetcher, options);
    try {
      return await trail.read(new URL(url));
    } finally {
      trail.end();
    }
  };
}
