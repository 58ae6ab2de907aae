import { platformOf, toWebUrl } from '@forelook/contract';
import { readArticle } from './html/article';
import { parsePage } from './html/page';
import { refreshTarget } from './net/refresh';
import { readPlatformPage } from './platforms/platform-page';
import type { Content } from './preview';
import { failureAt } from './walls/failures';
import { causeOf, findWall } from './walls/find-wall';

export type HtmlAnswer =
  /** `original` is the page that this one is an AMP copy of. */
  { kind: 'page'; content: Content; original?: URL } | { kind: 'forward'; target: URL };

/** A page with more text than this is there to be read, even if it forwards afterwards. */
const FORWARDING_WORDS = 100;

export function readHtml(html: string, url: URL): HtmlAnswer {
  const page = parsePage(html, url);
  const { refresh, isAmp, canonical } = page.tags;
  const platform = platformOf(url);
  const content = platform ? readPlatformPage(page, platform) : readArticle(page);
  const wall = content && findWall(page, content);

  const target = refresh && refreshTarget(refresh.content, url.href);
  const onlyForwards = !refresh?.withoutScripts && !platform && page.main.words < FORWARDING_WORDS;
  if (target && (!content || wall || onlyForwards)) return { kind: 'forward', target };
  if (!content || wall) throw failureAt(url, wall ?? causeOf(page));

  const original = isAmp && canonical ? toWebUrl(canonical, url.href) : null;
  return {
    kind: 'page',
    content,
    original: original && original.href !== url.href ? original : undefined,
  };
}
