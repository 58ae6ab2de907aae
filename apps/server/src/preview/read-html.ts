import { itemIdOf, platformOf, toWebUrl } from '@forelook/contract';
import { readArticle } from './html/article';
import { parsePage, type Page } from './html/page';
import { refreshTarget } from './net/refresh';
import { readFederatedPost, readPlatformPage } from './platforms/platform-page';
import type { Content } from './preview';
import { failureAt, type Wall } from './walls/failures';
import { causeOf, findWall } from './walls/find-wall';

export type HtmlAnswer =
  /** `original` is the page that this one is an AMP copy of. */
  { kind: 'page'; content: Content; original?: URL } | { kind: 'forward'; target: URL };

/** A page with this much text is there to be read, on any host and even if it forwards. */
const READABLE_WORDS = 150;

function contentOf(page: Page): Content | undefined {
  const platform = platformOf(page.url);
  if (!platform) return readFederatedPost(page) ?? readArticle(page);
  const isWriting = page.linked.isWriting || page.tags.meta('og:type') === 'article';
  const isPlatformArticle = isWriting && !itemIdOf(page.url) && page.main.words >= READABLE_WORDS;
  return isPlatformArticle ? readArticle(page) : readPlatformPage(page, platform);
}

/** Real pages hold a refresh too, for browsers without scripts, and so do login walls. */
function forwardOf({ url, tags: { refresh }, main }: Page, wall: Wall | undefined): URL | null {
  if (!refresh || itemIdOf(url)) return null;
  const onlyForwards = wall
    ? wall === 'empty' || wall === 'scripts'
    : !refresh.withoutScripts && main.words < READABLE_WORDS;
  return onlyForwards ? refreshTarget(refresh.content, url.href) : null;
}

export function readHtml(html: string, url: URL): HtmlAnswer {
  const page = parsePage(html, url);
  const content = contentOf(page);
  const wall = content ? findWall(page, content) : causeOf(page);

  const target = forwardOf(page, wall);
  if (target) return { kind: 'forward', target };
  if (wall || !content) throw failureAt(url, wall ?? 'empty');

  const { isAmp, canonical } = page.tags;
  const original = isAmp && canonical ? toWebUrl(canonical, url.href) : null;
  return {
    kind: 'page',
    content,
    original: original && original.href !== url.href ? original : undefined,
  };
}
