import { hostOf, platformOf, toWebUrl } from '@forelook/contract';
import { getDomain } from 'tldts';
import type { PageStructure } from '../preview';
import type { Page } from './page';

const SHOP_HOST =
  /(?:^|\.)(?:amazon|amzn|ebay|etsy|aliexpress|temu|walmart|bestbuy|awin1|shareasale|linksynergy|skimresources|redirectingat|rstyle|geni)\.[a-z.]{2,6}$/;
const AFFILIATE_LINK =
  /[?&](?:aff(?:iliate)?_?(?:id)?|ascsubtag|irclickid)=|\/(?:recommends|checkout|cart)\//i;
const GALLERY_PATH = /[/-](?:gallery|galleries|slideshows?|in-pictures)(?:\/|$)/;
const GALLERY_TYPE = /^(?:Image|Media)Gallery$/;
const PARAGRAPH_WORDS = 8;
const MAX_LINKS = 500;

function countLinks({ url, main }: Page) {
  const site = getDomain(url.hostname);
  const absolute = main.blocks
    .flatMap(({ links }) => links)
    .filter((href) => /^(?:https?:)?\/\//.test(href));
  let references = 0;
  let shopLinks = 0;
  for (const href of new Set(absolute.slice(0, MAX_LINKS))) {
    const target = toWebUrl(href, url.href);
    if (!target) continue;
    const host = hostOf(target);
    if ((SHOP_HOST.test(host) && !host.includes('aws.')) || AFFILIATE_LINK.test(href)) shopLinks++;
    else if (getDomain(host) !== site && !platformOf(target)) references++;
  }
  return { references, shopLinks };
}

export function structureOf(page: Page): PageStructure {
  const { url, tags, linked, main } = page;
  const count = (tag: RegExp) => main.boxes.filter((box) => tag.test(box.tag)).length;
  const blocksIn = (tag: RegExp) => main.blocks.filter(({ box }) => tag.test(box.tag));
  return {
    paragraphs: blocksIn(/^(?!h\d|li|pre)/).filter(({ words }) => words >= PARAGRAPH_WORDS).length,
    headings: count(/^h[2-6]$/),
    listItems: main.blocks.filter(({ box }) => box.tag === 'li' || box.parent?.tag === 'li').length,
    codeBlocks: count(/^pre$/),
    tables: count(/^table$/),
    images: main.boxes.reduce((sum, { images }) => sum + images, 0),
    ...countLinks(page),
    adSlots: tags.outline.adSlots,
    autoplay: tags.autoplay,
    endlessFeed: tags.outline.hasFeed,
    gallery:
      GALLERY_PATH.test(url.pathname) || linked.types.some((type) => GALLERY_TYPE.test(type)),
    declaredTypes: linked.types,
  };
}
